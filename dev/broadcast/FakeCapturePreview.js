import { CameraView } from 'expo-camera';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../src/theme/index.js';

/** expo-camera has no filter, so a warm tint stands in for it. */
export default function FakeCapturePreview({ capture, style }) {
  const { settings, failedPart } = useStore(capture.store);
  const { video, facing, isFlashOn, isBeautyOn } = settings;

  // For the console and the screenshots, which have no other way to cause a failure.
  useEffect(() => {
    globalThis.reportCaptureFailure = capture.reportFailure;
  }, [capture]);

  if (!video || failedPart === 'camera') return null;
  return (
    <View testID="broadcast-preview" style={style}>
      <CameraView
        key={facing}
        testID="broadcast-camera"
        facing={facing}
        enableTorch={isFlashOn}
        onMountError={() => capture.reportFailure('camera')}
        style={StyleSheet.absoluteFill}
      />
      {isBeautyOn && <View style={[StyleSheet.absoluteFill, styles.tint]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { backgroundColor: colors.accentInspectionTint, opacity: 0.16 },
});
