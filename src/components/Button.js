import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import { controlStyles, getPressStyle } from './controlStyles';
import Icon from './Icon';

/** `variant` is `primary`, `secondary` or `text`. `accent` is the fill of a primary button. */
export default function Button({
  label,
  icon,
  isIconOff = false,
  onPress,
  accent = colors.accentBrand,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const isSmall = size === 'small' || variant === 'text';
  const isRaised = variant === 'primary';
  const contentColor = isDisabled ? colors.textSecondary : colors.textPrimary;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isSmall && styles.small,
        isRaised ? { backgroundColor: accent } : styles[variant],
        isDisabled && variant !== 'text' && controlStyles.disabled,
        !isDisabled && !isLoading && getPressStyle({ isRaised, isSmall, isPressed: pressed }),
        style,
      ]}
      {...pressableProps}
    >
      {/* The label stays in the layout while loading, so that the button keeps its width. */}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && (
          <Icon
            name={icon}
            size={isSmall ? sizes.iconSmall : sizes.icon}
            color={contentColor}
            isOff={isIconOff}
          />
        )}
        <AppText
          variant={isSmall ? 'buttonSmall' : 'button'}
          color={contentColor}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={contentColor} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderWidth: borderWidths.thick,
    borderColor: colors.border,
    borderRadius: radii.medium,
  },
  small: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    borderWidth: borderWidths.regular,
    borderRadius: radii.small,
  },
  secondary: { backgroundColor: colors.surface },
  text: { borderWidth: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
