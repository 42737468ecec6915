import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../components';
import { colors, radii, spacing } from '../../theme';

/** A tinted note in a sheet. `children` follow the text. */
export default function StatusNote({ icon, title, message, fill = colors.surfaceMuted, children }) {
  return (
    <View style={[styles.note, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} />}
      <View accessible style={styles.texts}>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption" isTabular numberOfLines={3}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
  },
  texts: { flex: 1, gap: 2 },
});
