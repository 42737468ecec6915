import { CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';

import { createPreviewRef } from '../inspection/FakeVideoStill.js';
import StaticFrame from './StaticFrame.js';

// CameraView mirrors the front camera's preview and no other by itself, so isMirrored is not read.
export default function FakeVideoView({ source, fit = 'cover', style }) {
  if (source.facing) {
    return (
      <View testID={`camera-preview-${source.facing}`} style={[styles.frame, style]}>
        <CameraView
          key={source.facing}
          ref={createPreviewRef(source)}
          animateShutter={false}
          facing={source.facing}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return (
    <View testID={`video-frame-${source.participantId}`} style={[styles.frame, style]}>
      <StaticFrame participantId={source.participantId} fit={fit} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
