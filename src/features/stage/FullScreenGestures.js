import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SPREAD_SCALE = 1.15;
const PINCH_SCALE = 0.85;
const MAX_TAP_DISTANCE = 12;

/** A tap toggles full screen. Spreading two fingers enters it, and pinching exits. */
export default function FullScreenGestures({ isFullScreen, onChange, children }) {
  const tap = Gesture.Tap()
    .withTestId('large-video-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onEnd((_event, hasSucceeded) => {
      if (hasSucceeded) onChange(!isFullScreen);
    });
  const pinch = Gesture.Pinch()
    .withTestId('large-video-pinch')
    .runOnJS(true)
    .onEnd(({ scale }) => {
      if (scale >= SPREAD_SCALE) onChange(true);
      if (scale <= PINCH_SCALE) onChange(false);
    });

  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <View testID="large-video" collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
