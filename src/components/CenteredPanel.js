import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import Card from './Card';

const INITIAL_SCALE = 0.95;

/** The card of a dialog, or of a sheet on a wide window. It shrinks to fit the safe area. */
export default function CenteredPanel({ progress, width, style, children }) {
  const insets = useSafeAreaInsets();
  const initialScale = useReducedMotion() ? 1 : INITIAL_SCALE;
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: initialScale + (1 - initialScale) * progress.get() }],
  }));

  return (
    <View
      style={[
        styles.area,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.sm },
      ]}
    >
      <Animated.View style={[styles.panel, { maxWidth: width }, transitionStyle]}>
        <Card style={[styles.card, style]}>{children}</Card>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screenInset,
    pointerEvents: 'box-none',
  },
  panel: { width: '100%', flexShrink: 1 },
  card: { flexShrink: 1, padding: 0, overflow: 'hidden' },
});
