import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({
  label,
  icon,
  isIconOff = false,
  fill = colors.surfaceMuted,
  color = colors.textPrimary,
  isOutlined = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[styles.badge, { backgroundColor: fill }, isOutlined && styles.outlined, style]}
      {...viewProps}
    >
      {icon && <Icon name={icon} size={sizes.iconBadge} color={color} isOff={isIconOff} />}
      <AppText variant="labelStrong" color={color} isTabular numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: borderWidths.regular, borderColor: colors.border },
  label: { flexShrink: 1 },
});
