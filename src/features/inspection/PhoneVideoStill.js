import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useServices } from '../../context';
import { useLayout } from '../../theme';

const LONG_SIDE = 320;
const SHORT_SIDE = 240;

// A data URI leaves no file. Android draws video in a SurfaceView, which is skipped by default.
const CAPTURE_OPTIONS = { format: 'jpg', result: 'data-uri', handleGLSurfaceViewOnAndroid: true };

/**
 * react-native-webrtc cannot return a frame, so this draws `source` a second time, off screen, and
 * its `takePictureAsync` takes a snapshot of that view. The track and its senders are not touched.
 */
export default function PhoneVideoStill({ source, ref }) {
  const { VideoView } = useServices();
  const { isLandscape } = useLayout();
  const frameRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePictureAsync: () => captureRef(frameRef, CAPTURE_OPTIONS),
  }));

  return (
    <View
      ref={frameRef}
      collapsable={false}
      style={[styles.frame, isLandscape ? styles.landscape : styles.portrait]}
    >
      <VideoView source={source} fit="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: -2 * LONG_SIDE },
  landscape: { width: LONG_SIDE, height: SHORT_SIDE },
  portrait: { width: SHORT_SIDE, height: LONG_SIDE },
});
