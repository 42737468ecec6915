import { CoursewareStatus } from '@chalkbell/functions/shared/courseware';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { AppText, Badge, controlStyles, IconTile } from '../../components';
import { colors, radii, sizes, spacing } from '../../theme';
import { describeCourseware } from './describeCourseware';
import { KIND_STYLES } from './kindStyles';

function getAppearance(record, isPlaying) {
  if (record.status === CoursewareStatus.FAILED) {
    const detail = 'Couldn’t convert. Upload it again.';
    return { icon: 'alert-triangle', fill: colors.accentBroadcastTint, detail };
  }
  const { icon, tint } = KIND_STYLES[record.kind];
  if (record.status !== CoursewareStatus.READY) {
    return { icon, fill: colors.surfaceMuted, detail: 'Converting… ready soon' };
  }
  const fill = isPlaying ? colors.accentCourseware : tint;
  return { icon, fill, detail: describeCourseware(record) };
}

/** One file of the picker. Only a converted file can be chosen. */
export default function CoursewareRow({ record, isPlaying, onSelect }) {
  const { icon, fill, detail } = getAppearance(record, isPlaying);
  const isReady = record.status === CoursewareStatus.READY;
  const hasFailed = record.status === CoursewareStatus.FAILED;

  return (
    <Pressable
      role="button"
      aria-label={`${record.name}, ${isPlaying ? 'playing' : detail}`}
      disabled={!isReady}
      onPress={() => onSelect(record)}
      style={({ pressed }) => [
        styles.row,
        isPlaying && styles.playingRow,
        pressed && controlStyles.flatPressed,
      ]}
    >
      <IconTile icon={icon} fill={fill} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {record.name}
        </AppText>
        <AppText variant="caption" color={hasFailed ? colors.textError : colors.textSecondary}>
          {detail}
        </AppText>
      </View>
      {isPlaying && <Badge label="Playing" icon="play" fill={colors.surface} isOutlined />}
      {isReady && !isPlaying && <IconTile icon="play" fill={colors.surfaceMuted} />}
      {!isReady && !hasFailed && (
        <ActivityIndicator aria-hidden color={colors.textPrimary} style={styles.spinner} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.medium,
  },
  playingRow: { backgroundColor: colors.accentCoursewareTint },
  texts: { flex: 1 },
  spinner: { width: sizes.touchTarget },
});
