import { CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '../../src/theme/index.js';

/** expo-camera has no filter, so a warm tint stands in for it. */
export default function FakeCapturePreview({ capture, style }) {
  const { settings, hasCameraFailed } = useStore(capture.store);
  const { video, facing, isFlashOn, isBeautyOn } = settings;
  if (!video || hasCameraFailed) return null;

  return (
    <View style={style}>
      <CameraView
        key={facing}
        testID="broadcast-camera"
        facing={facing}
        enableTorch={isFlashOn}
        onMountError={capture.reportCameraFailure}
        style={StyleSheet.absoluteFill}
      />
      {isBeautyOn && <View style={[StyleSheet.absoluteFill, styles.tint]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { backgroundColor: colors.accentInspectionTint, opacity: 0.16 },
});
