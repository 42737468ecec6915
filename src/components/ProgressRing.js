import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '../theme';

/** Draws `progress`, from 0 to 1, clockwise from the top. Text beside it states the value. */
export default function ProgressRing({
  progress,
  size = 88,
  color = colors.accentBrand,
  trackColor = colors.divider,
  children,
}) {
  const strokeWidth = Math.max(5, Math.round(size * 0.075));
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const clampedProgress = Math.min(1, Math.max(0, progress));
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circleProps} stroke={trackColor} />
        {clampedProgress > 0 && (
          <Circle
            {...circleProps}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={`${circumference * clampedProgress} ${circumference}`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
