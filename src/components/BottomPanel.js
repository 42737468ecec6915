import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { borderWidths, colors, durations, radii, spacing, useLayout } from '../theme';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** The panel of a sheet on a narrow window. Dragging its `header` down calls `onClose`. */
export default function BottomPanel({ progress, header, onClose, children }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const panelHeight = useSharedValue(useLayout().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .enabled(Boolean(onClose))
    .activeOffsetY(spacing.xs)
    .onUpdate(event => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event, isCompleted) => {
      const isPastThreshold =
        event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      if (isCompleted && isPastThreshold) scheduleOnRN(onClose);
      // Also after onClose, which may keep the sheet open to ask about unsaved input.
      dragOffset.set(withTiming(0, { duration: durations.transition }));
    });

  const transitionStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - progress.get()) * panelHeight.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return (
    <View style={[styles.area, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View
        testID="bottom-panel"
        onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
        style={[
          styles.panel,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
          transitionStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            {header}
            {onClose && <View style={styles.handle} />}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  // The negative margin moves the side and bottom borders off the screen.
  panel: {
    flexShrink: 1,
    margin: -borderWidths.thick,
    backgroundColor: colors.background,
    borderWidth: borderWidths.thick,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    width: 40,
    height: 4,
    backgroundColor: colors.borderMuted,
    borderRadius: radii.pill,
  },
});
