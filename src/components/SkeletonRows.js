import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durations, radii, sizes, spacing } from '../theme';

const TITLE_WIDTHS = ['64%', '48%', '56%'];

export default function SkeletonRows({ rowCount = 3, style }) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    opacity.set(withRepeat(withTiming(0.5, { duration: durations.skeletonPulse / 2 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.rows, style, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.avatar} />
          <View style={styles.lines}>
            <View style={[styles.title, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
            <View style={styles.subtitle} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    backgroundColor: colors.divider,
    borderRadius: radii.pill,
  },
  lines: { flex: 1, gap: spacing.xs },
  title: { height: 12, backgroundColor: colors.divider, borderRadius: radii.pill },
  subtitle: {
    width: '32%',
    height: 10,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.pill,
  },
});
