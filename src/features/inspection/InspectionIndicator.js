import { Pressable, StyleSheet, View } from 'react-native';

import { AppText, controlStyles, Icon } from '../../components';
import { borderWidths, colors, radii, sizes, spacing, useLayout } from '../../theme';
import { useInspectionView } from './InspectionContext';

const LABEL = 'Photo inspection on';

export default function InspectionIndicator({ style }) {
  const [, setViewName] = useInspectionView();
  const { isPhone } = useLayout();

  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      accessibilityHint="Says who sees the photos and when they are deleted"
      onPress={() => setViewName('explanation')}
      style={({ pressed }) => [styles.target, pressed && controlStyles.flatPressed, style]}
    >
      <View style={[styles.pill, isPhone && styles.smallPill]}>
        <Icon name="camera" size={isPhone ? sizes.iconBadge : sizes.iconSmall} />
        <AppText
          variant={isPhone ? 'labelStrong' : 'captionStrong'}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {LABEL}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.accentInspection,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  smallPill: { minHeight: 28, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
