import { Pressable, StyleSheet } from 'react-native';

import { borderWidths, colors, radii, sizes } from '../theme';
import { controlStyles, getPressStyle } from './controlStyles';
import Icon from './Icon';

/** `variant` is `outlined`, `muted`, `onStage` or `plain`. An `accent` fills and raises the button. */
export default function IconButton({
  icon,
  label,
  onPress,
  accent,
  variant = 'outlined',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const enabledColor = variant === 'onStage' ? colors.textOnStage : colors.textPrimary;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        accent && { backgroundColor: accent },
        isDisabled
          ? controlStyles.disabled
          : getPressStyle({ isRaised: Boolean(accent), isSmall: true, isPressed: pressed }),
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={20} color={isDisabled ? colors.textSecondary : enabledColor} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  onStage: { backgroundColor: colors.stage },
  plain: { backgroundColor: 'transparent' },
});
