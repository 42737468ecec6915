import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, EmptyState, SkeletonRows } from '../../components';
import { colors, spacing } from '../../theme';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { createRosterItems } from './createRosterItems';
import RosterRow from './RosterRow';

// A new raised hand must appear at the top, not above the visible rows.
const KEEP_SCROLL_OFFSET = { disabled: true };

function selectLists({ speakers, raisedHands, rosterPage, hasMoreParticipants }) {
  return { speakers, raisedHands, rosterPage, hasMoreParticipants };
}

function renderItem({ item }) {
  if (item.type === 'participant') {
    const { participant, isHandQueue, isFirstHand, isLastHand } = item;
    return <RosterRow {...{ participant, isHandQueue, isFirstHand, isLastHand }} />;
  }
  return (
    <AppText variant="overline" role="heading" color={colors.textSecondary} style={styles.heading}>
      {item.heading}
    </AppText>
  );
}

export default function RosterList() {
  const session = useSession();
  const lists = useClassroom(selectLists);
  const roomId = useClassroom(state => state.classroom.id);
  const items = useMemo(() => (lists.rosterPage ? createRosterItems(lists) : null), [lists]);

  if (!items) return <SkeletonRows style={styles.skeleton} />;

  const hasNoStudent = lists.rosterPage.every(({ classRole }) => classRole !== 'student');
  return (
    <View testID="roster" style={styles.list}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        onEndReached={session.loadMoreParticipants}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          hasNoStudent ? (
            <EmptyState
              icon="users"
              fill={colors.accentCoursewareTint}
              title="No students yet"
              message={`They join with the QR code, or with the room code ${formatRoomCode(roomId)}.`}
            />
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.xs },
  skeleton: { padding: spacing.xs, paddingTop: spacing.md },
  heading: { paddingTop: 10, paddingBottom: spacing.xxs, paddingHorizontal: spacing.xs },
});
