import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { borderWidths, colors, durations, radii, spacing } from '../theme';
import { playSelectionHaptic } from '../utils/haptics';
import AppText from './AppText';
import { controlStyles } from './controlStyles';
import Icon from './Icon';

const THUMB_SIZE = 18;
const THUMB_TRAVEL = 16;

export default function SwitchTile({
  icon,
  title,
  status,
  value,
  onValueChange,
  accent = colors.accentBrand,
  tint = colors.accentBrandTint,
  isDisabled = false,
  style,
}) {
  const contentColor = isDisabled ? colors.textSecondary : colors.textPrimary;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.toggle }) },
    ],
  }));

  function toggleValue() {
    playSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={toggleValue}
      style={({ pressed }) => [
        styles.tile,
        value && !isDisabled && { backgroundColor: tint },
        pressed && controlStyles.flatPressed,
        style,
      ]}
    >
      <Icon name={icon} isOff={!value} color={contentColor} />
      <View style={styles.text}>
        <AppText variant="buttonSmall" color={contentColor}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {status}
        </AppText>
      </View>
      <View
        style={[
          styles.track,
          value && { backgroundColor: accent },
          isDisabled && controlStyles.disabled,
        ]}
      >
        <Animated.View style={[styles.thumb, isDisabled && styles.disabledThumb, thumbStyle]}>
          <Icon name={value ? 'check' : 'x'} size={12} color={colors.textOnStage} />
        </Animated.View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.medium,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: 42,
    padding: 2,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
    borderRadius: radii.pill,
  },
  disabledThumb: { backgroundColor: colors.borderMuted },
});
