import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, controlStyles, Icon, IconTile } from '../../components';
import { borderWidths, colors, radii, shadows, spacing, useLayout } from '../../theme';

// Below this window height, both options fit only in their smaller size.
const MIN_HEIGHT_FOR_FULL_SIZE = 720;

export default function RoleOption({
  icon,
  fill,
  title,
  description,
  isSelected,
  onSelect,
  children,
}) {
  const isShort = useLayout().height < MIN_HEIGHT_FOR_FULL_SIZE;

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selectedOption,
        pressed && controlStyles.flatPressed,
      ]}
    >
      <View style={[styles.content, isShort && styles.shortContent]}>
        <View style={styles.header}>
          <IconTile icon={icon} fill={fill} size={isShort ? 36 : 44} isOutlined />
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
            {isSelected && <Icon name="check" size={16} color={colors.textOnStage} />}
          </View>
        </View>
        <AppText variant={isShort ? 'caption' : 'body'} color={colors.textSecondary}>
          {description}
        </AppText>
        {children}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The padding gives way to the thicker border, so that selecting does not move the text.
  option: {
    padding: borderWidths.thick - borderWidths.regular,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.regular,
    borderColor: colors.borderMuted,
    borderRadius: radii.large,
  },
  selectedOption: {
    padding: 0,
    backgroundColor: colors.accentBrandTint,
    borderWidth: borderWidths.thick,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  content: { gap: spacing.sm, padding: spacing.md },
  shortContent: { gap: spacing.xxs, padding: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  indicator: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.border },
});
