import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, sizes, spacing, useLayout } from '../../theme';
import { useClassroom } from './ClassroomContext';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useTransitionProgress } from './useTransitionProgress';

const SWIPE_ACTIVATION_DISTANCE = 24;
const SWIPE_VERTICAL_TOLERANCE = 20;
const STAGE_HEIGHT_PER_WIDTH = 0.68;
// With it, a 16:9 slide fills the stage's width above the courseware's controls.
const COURSEWARE_EXTRA_HEIGHT = 56;

/** The stage's height above the panel. With the keyboard open, the chat needs most of the rest. */
function getStackedStageHeight({ breakpoint, width, height }, isKeyboardVisible, hasCourseware) {
  const heightFraction = breakpoint === 'compact' ? 0.33 : 0.46;
  const maxHeight = height * heightFraction * (isKeyboardVisible ? 0.55 : 1);
  const extraHeight = hasCourseware && !isKeyboardVisible ? COURSEWARE_EXTRA_HEIGHT : 0;
  return Math.round(Math.min(width * STAGE_HEIGHT_PER_WIDTH, maxHeight)) + extraHeight;
}

/** A swipe to the right slides the panel away and the stage takes its space. Left brings it back. */
export default function StageAndPanel({ layoutState, stage, panel }) {
  const { isFullScreen, isPanelVisible, isSwipeEnabled, setPanelOpen } = layoutState;
  const layout = useLayout();
  const hasCourseware = useClassroom(state => state.playback !== null);
  const stageHeight = getStackedStageHeight(layout, useIsKeyboardVisible(), hasCourseware);
  const hiddenProgress = useTransitionProgress(!isPanelVisible);
  const isStacked = layout.breakpoint === 'compact' || !layout.isLandscape;
  const hasRail = layout.breakpoint === 'compactHeight';
  const panelWidth = hasRail ? Math.min(sizes.sidePanel, layout.width * 0.4) : sizes.sidePanel;
  const gap = layout.isPhone ? spacing.xs : spacing.md;
  const slideDistance = isStacked ? layout.width : panelWidth + gap;

  const stageStyle = useAnimatedStyle(() => ({
    flexGrow: isStacked ? hiddenProgress.get() : 1,
    marginRight: isStacked ? 0 : slideDistance * (1 - hiddenProgress.get()),
  }));
  const panelStyle = useAnimatedStyle(() => {
    const progress = hiddenProgress.get();
    // The hidden panel rests inside the screen, where focus cannot scroll the layout sideways.
    const translateX = progress === 1 ? 0 : slideDistance * progress;
    return { opacity: 1 - progress, transform: [{ translateX }] };
  });

  const swipe = Gesture.Pan()
    .withTestId('panel-swipe')
    .enabled(isSwipeEnabled && !isFullScreen)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_VERTICAL_TOLERANCE, SWIPE_VERTICAL_TOLERANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, hasSucceeded) => {
      if (hasSucceeded) setPanelOpen(translationX < 0);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        <Animated.View style={[{ flexBasis: isStacked ? stageHeight : 0 }, stageStyle]}>
          {stage}
        </Animated.View>
        <Animated.View
          aria-hidden={!isPanelVisible}
          style={[
            styles.panel,
            isStacked ? { top: stageHeight + gap, left: 0 } : { top: 0, width: panelWidth },
            !isPanelVisible && styles.hiddenPanel,
            panelStyle,
          ]}
        >
          {!isStacked && !hasRail && <View style={styles.grip} />}
          {panel}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  panel: { position: 'absolute', right: 0, bottom: 0 },
  hiddenPanel: { pointerEvents: 'none' },
  grip: {
    position: 'absolute',
    top: '50%',
    left: -10,
    width: 4,
    height: 40,
    marginTop: -20,
    backgroundColor: colors.borderMuted,
    borderRadius: radii.pill,
  },
});
