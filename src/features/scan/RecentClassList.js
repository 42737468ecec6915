import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { AppText, controlStyles, Icon } from '../../components';
import { borderWidths, colors, spacing } from '../../theme';
import ClassroomLabel from '../joining/ClassroomLabel';
import { formatJoinDate } from './formatJoinDate';

export default function RecentClassList({ recentClasses, pendingRoomId, onSelect }) {
  if (recentClasses.length === 0) {
    return (
      <AppText variant="caption" color={colors.textSecondary} style={styles.emptyMessage}>
        Your teacher has the code. Classes that you join will show up here.
      </AppText>
    );
  }

  return (
    <View style={styles.list}>
      <AppText
        variant="overline"
        role="heading"
        color={colors.textSecondary}
        style={styles.heading}
      >
        Recent classes
      </AppText>
      {recentClasses.map(({ roomId, title, ownerName, joinedAtMs }, index) => {
        const details = [ownerName, formatJoinDate(joinedAtMs)].filter(Boolean);
        const isPending = roomId === pendingRoomId;
        return (
          <Pressable
            key={roomId}
            role="button"
            aria-label={[title, ...details].join(', ')}
            aria-busy={isPending}
            disabled={isPending}
            onPress={() => onSelect(roomId)}
            style={({ pressed }) => [
              styles.row,
              index > 0 && styles.dividedRow,
              pressed && controlStyles.flatPressed,
            ]}
          >
            <ClassroomLabel roomId={roomId} title={title} detail={details.join(' · ')} />
            {isPending ? (
              <ActivityIndicator aria-hidden color={colors.textSecondary} />
            ) : (
              <Icon name="chevron-right" color={colors.textSecondary} />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  emptyMessage: { paddingHorizontal: spacing.xxxl, paddingTop: spacing.xxs, textAlign: 'center' },
  heading: { marginBottom: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  dividedRow: { borderTopWidth: borderWidths.thin, borderColor: colors.divider },
});
