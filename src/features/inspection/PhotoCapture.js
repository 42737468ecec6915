import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context';
import { useLayout } from '../../theme';
import { useSession } from '../classroom/ClassroomContext';
import { createPhotoCamera } from './createPhotoCamera';

/** Gives the session a camera, and mounts it for the moment of each photo. It shows nothing. */
export default function PhotoCapture() {
  const session = useSession();
  const { consumeImageFile } = useServices();
  const [camera] = useState(() => createPhotoCamera(consumeImageFile));
  const request = useStore(camera.store, state => state.request);
  useEffect(() => session.attachPhotoCamera(camera.takePhoto), [session, camera]);
  if (!request) return null;

  return (
    <View aria-hidden style={styles.host}>
      {request.videoSource ? <VideoSurface {...request} /> : <CameraSurface {...request} />}
    </View>
  );
}

function CameraSurface({ onReady, onError }) {
  const cameraRef = useRef(null);
  const { isLandscape } = useLayout();

  return (
    <CameraView
      ref={cameraRef}
      testID="inspection-camera"
      facing="front"
      animateShutter={false}
      mute
      onCameraReady={() => onReady(cameraRef)}
      onMountError={({ message }) => onError(new Error(`The camera did not open: ${message}`))}
      style={isLandscape ? styles.landscapeCamera : styles.portraitCamera}
    />
  );
}

function VideoSurface({ videoSource, onReady }) {
  const { VideoStill } = useServices();
  const stillRef = useRef(null);
  useEffect(() => {
    onReady(stillRef);
  }, [onReady]);

  return <VideoStill ref={stillRef} source={videoSource} />;
}

// Android starts no camera for a transparent or empty preview, so this one lies under the classroom.
// iOS crops the picture to the preview's shape, so that shape is the sensor's.
const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  portraitCamera: { width: 12, height: 16 },
  landscapeCamera: { width: 16, height: 12 },
});
