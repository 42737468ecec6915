import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { colors, sizes, spacing } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';

const APPEARANCE_BY_TONE = {
  hint: { icon: 'maximize', fill: colors.stage, color: colors.textOnStage },
  loading: { fill: colors.accentBrand, color: colors.textPrimary },
  info: { icon: 'info', fill: colors.accentCourseware, color: colors.textPrimary },
  error: { icon: 'alert-circle', fill: colors.accentBroadcast, color: colors.textPrimary },
};

export default function ScanPill({ message, tone }) {
  const { icon, fill, color } = APPEARANCE_BY_TONE[tone];
  useAnnouncement(tone === 'hint' ? null : message);

  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.pill, { backgroundColor: fill }]}
    >
      {icon ? (
        <Icon name={icon} size={sizes.iconSmall} color={color} />
      ) : (
        <ActivityIndicator aria-hidden color={color} />
      )}
      <AppText variant="buttonSmall" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
  },
  message: { flexShrink: 1 },
});
