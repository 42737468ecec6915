import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, useLayout } from '../../theme';
import CollapsibleBar from './CollapsibleBar';
import OnStageBadge from './OnStageBadge';
import StageAndPanel from './StageAndPanel';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useTransitionProgress } from './useTransitionProgress';

const SCREEN_INSET_BY_BREAKPOINT = {
  compactHeight: spacing.xs,
  compact: spacing.classroomPhoneInset,
  medium: spacing.screenInset,
  expanded: spacing.screenInset,
};

/**
 * Arranges the classroom's parts. Every layout uses the same tree, so rotating the device or going
 * full screen restarts no video and loses no typed text.
 */
export default function ClassroomLayout({ layoutState, topBar, stage, panel, toolbar }) {
  const { isFullScreen } = layoutState;
  const { breakpoint } = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const fullScreenProgress = useTransitionProgress(isFullScreen);
  const hasRail = breakpoint === 'compactHeight';
  const isToolbarCollapsed = isFullScreen || isKeyboardVisible;
  const inset = SCREEN_INSET_BY_BREAKPOINT[breakpoint];
  const bottomInset = isKeyboardVisible ? spacing.xs : Math.max(insets.bottom, inset);

  // The safe area stays in full screen, so that no control ends up under a cutout.
  const paddingStyle = useAnimatedStyle(() => {
    const sideInset = inset * (1 - fullScreenProgress.get());
    return {
      paddingLeft: Math.max(insets.left, sideInset),
      paddingRight: Math.max(insets.right, sideInset),
    };
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, (hasRail || isFullScreen) && styles.darkScreen]}
    >
      <StatusBar hidden={isFullScreen} style={hasRail ? 'light' : 'dark'} />
      <Animated.View
        style={[
          styles.content,
          hasRail && styles.railContent,
          { paddingTop: Math.max(insets.top, spacing.xs), paddingBottom: bottomInset },
          paddingStyle,
        ]}
      >
        {!hasRail && (
          <CollapsibleBar edge="top" isCollapsed={isFullScreen} style={styles.topBar}>
            {topBar}
          </CollapsibleBar>
        )}
        <View style={styles.body}>
          <StageAndPanel layoutState={layoutState} stage={stage} panel={panel} />
          {isToolbarCollapsed && <OnStageBadge />}
        </View>
        <CollapsibleBar
          key={hasRail ? 'rail' : 'bar'}
          edge={hasRail ? 'right' : 'bottom'}
          isCollapsed={isToolbarCollapsed}
          style={hasRail ? styles.rail : { paddingTop: inset }}
        >
          {toolbar}
        </CollapsibleBar>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  darkScreen: { backgroundColor: colors.stage },
  content: { flex: 1 },
  railContent: { flexDirection: 'row' },
  topBar: { paddingTop: spacing.xxs, paddingBottom: spacing.xs },
  body: { flex: 1 },
  rail: { paddingLeft: spacing.xs },
});
