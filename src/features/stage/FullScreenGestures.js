import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SPREAD_SCALE = 1.15;
const PINCH_SCALE = 0.85;
const MAX_TAP_DISTANCE = 12;

/**
 * A tap toggles full screen. Spreading two fingers enters it, and pinching exits. With an enabled
 * `zoom` from useZoom, spreading zooms, dragging pans, and only a pinch from fit scale exits.
 */
export default function FullScreenGestures({ isFullScreen, onChange, zoom, children }) {
  const hasStartedZoomed = useSharedValue(false);
  const { getIsZoomed, zoomBy, panBy } = zoom ?? {};
  const canZoom = Boolean(zoom?.isEnabled);

  const tap = Gesture.Tap()
    .withTestId('large-video-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onEnd((_event, hasSucceeded) => {
      if (hasSucceeded) onChange(!isFullScreen);
    });
  const pinch = Gesture.Pinch()
    .withTestId('large-video-pinch')
    .onStart(() => {
      hasStartedZoomed.set(canZoom && getIsZoomed());
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (canZoom) zoomBy(scaleChange, { x: focalX, y: focalY });
    })
    .onEnd(({ scale }) => {
      if (scale >= SPREAD_SCALE) scheduleOnRN(onChange, true);
      if (scale <= PINCH_SCALE && !hasStartedZoomed.get()) scheduleOnRN(onChange, false);
    });
  const pan = Gesture.Pan()
    .withTestId('large-video-pan')
    .enabled(canZoom)
    .minDistance(MAX_TAP_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (canZoom) panBy({ x: changeX, y: changeY });
    });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
      <View testID="large-video" collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
