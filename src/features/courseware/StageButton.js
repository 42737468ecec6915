import { Pressable, StyleSheet } from 'react-native';

import { AppText, controlStyles, Icon } from '../../components';
import { colors, radii, sizes, spacing } from '../../theme';

const MAX_LABEL_FONT_SCALE = 1.3;

/** A flat button on the dark stage. `label` names it for screen readers even when `isLabelHidden`. */
export default function StageButton({
  icon,
  label,
  onPress,
  isLabelHidden = false,
  isAccented = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const color = isAccented ? colors.textPrimary : colors.textOnStage;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        !isLabelHidden && styles.labeled,
        isAccented && styles.accented,
        isDisabled && styles.disabled,
        pressed && controlStyles.flatPressed,
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={isLabelHidden ? 20 : sizes.iconSmall} color={color} />}
      {!isLabelHidden && (
        <AppText
          variant="buttonSmall"
          color={color}
          isTabular
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.stageRaised,
    borderRadius: radii.small,
  },
  labeled: { paddingHorizontal: spacing.sm },
  accented: { backgroundColor: colors.accentCourseware },
  disabled: { opacity: 0.35 },
});
