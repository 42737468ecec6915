import { Pressable, StyleSheet } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import { controlStyles } from './controlStyles';
import Icon from './Icon';

/** An action in a sheet. `value` is the state that it changes or leads to. */
export default function MenuRow({ icon, label, value, onPress, isDisabled = false }) {
  const contentColor = isDisabled ? colors.textSecondary : colors.textPrimary;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.row,
        isDisabled && controlStyles.disabled,
        pressed && controlStyles.flatPressed,
      ]}
    >
      <Icon name={icon} color={contentColor} />
      <AppText variant="buttonSmall" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} isTabular>
        {value}
      </AppText>
      <Icon name="chevron-right" size={sizes.iconSmall} color={contentColor} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    borderRadius: radii.medium,
  },
  label: { flex: 1 },
});
