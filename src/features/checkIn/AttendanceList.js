import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Badge, EmptyState } from '../../components';
import { borderWidths, colors, spacing, useLayout } from '../../theme';
import { formatClockTime } from '../classroom/formatClockTime';

const ROW_HEIGHT = 54;
const HEADING_HEIGHT = 32;

// Rows move between sections all the time, and the list must not follow them.
const KEEP_SCROLL_OFFSET = { disabled: true };

const BADGES_BY_STATUS = {
  waiting: { label: 'Not yet', icon: 'clock', fill: colors.surfaceMuted },
  absent: { label: 'Absent', icon: 'x', fill: colors.accentBroadcastTint },
  present: { label: 'Present', icon: 'check', fill: colors.accentCheckInTint },
};

function createSectionItems({ status, students }) {
  if (students.length === 0) return [];
  const heading = `${BADGES_BY_STATUS[status].label} · ${students.length}`;
  return [
    { type: 'heading', key: status, heading },
    ...students.map(({ id, displayName, markedAtMs }) => ({
      type: 'student',
      key: id,
      rowProps: { id, displayName, markedAtMs, status },
    })),
  ];
}

function renderItem({ item }) {
  if (item.type === 'student') return <MemoizedStudentRow {...item.rowProps} />;
  return (
    <AppText variant="overline" role="heading" color={colors.textSecondary} style={styles.heading}>
      {item.heading}
    </AppText>
  );
}

/** Each section is `{status, students}`, and `status` is a key of BADGES_BY_STATUS. */
export default function AttendanceList({ sections }) {
  const windowHeight = useLayout().height;
  const items = sections.flatMap(createSectionItems);
  if (items.length === 0) {
    return (
      <EmptyState
        icon="users"
        fill={colors.accentCheckInTint}
        title="No students"
        message="Students who are in class during the check-in are listed here."
      />
    );
  }

  // A virtualized list has no height of its own. Both headings count, so the sheet keeps still.
  const studentCount = items.filter(({ type }) => type === 'student').length;
  const contentHeight = studentCount * ROW_HEIGHT + sections.length * HEADING_HEIGHT;

  return (
    <View style={[styles.list, { height: Math.min(contentHeight, windowHeight / 2) }]}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      />
    </View>
  );
}

function StudentRow({ id, displayName, markedAtMs, status }) {
  const badge = BADGES_BY_STATUS[status];

  return (
    <View accessible role="group" aria-label={`${displayName}: ${badge.label}`} style={styles.row}>
      <Avatar accountId={id} name={displayName} />
      <AppText variant="buttonSmall" numberOfLines={1} style={styles.name}>
        {displayName}
      </AppText>
      {markedAtMs ? (
        <AppText variant="caption" color={colors.textSecondary} isTabular>
          {formatClockTime(markedAtMs)}
        </AppText>
      ) : null}
      <Badge {...badge} />
    </View>
  );
}

const MemoizedStudentRow = memo(StudentRow);

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  heading: { minHeight: HEADING_HEIGHT, paddingTop: spacing.sm },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: borderWidths.thin,
    borderBottomColor: colors.divider,
  },
  name: { flex: 1 },
});
