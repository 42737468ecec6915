import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, EmptyState, SkeletonRows } from '../../components';
import { colors, spacing } from '../../theme';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { useAction } from '../classroom/useAction';
import MessageBubble from './MessageBubble';

// As a fraction of the visible height. A reader further up than this is left where they are.
const BOTTOM_THRESHOLD = 0.25;

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function selectChat({ messages, outbox, hasOlderMessages }) {
  return { messages, outbox, hasOlderMessages };
}

/** The outbox keeps a stored message until just after `messages` has received it. */
function appendOutbox(messages, outbox) {
  return [...messages, ...outbox.filter(entry => !messages.some(({ id }) => id === entry.id))];
}

function renderMessage({ item }) {
  return <MessageBubble message={item} />;
}

export default function MessageList({ listRef }) {
  const session = useSession();
  const { messages, outbox, hasOlderMessages } = useClassroom(selectChat);
  const items = useMemo(() => messages && appendOutbox(messages, outbox), [messages, outbox]);
  const [loadOlderMessages, isLoadingOlder] = useAction(session.loadOlderMessages);
  // The newest message at the moment the reader scrolled up, or null while they follow the chat.
  const [lastSeenId, setLastSeenId] = useState(null);

  if (!items) return <SkeletonRows style={styles.skeleton} />;
  if (items.length === 0) {
    return (
      <EmptyState
        title="No messages yet"
        message="Everyone in the class can read what’s written here."
        style={styles.list}
      />
    );
  }

  const newestId = items.at(-1).id;

  function trackScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isFollowing = distanceToEnd <= layoutMeasurement.height * BOTTOM_THRESHOLD;
    setLastSeenId(currentId => (isFollowing ? null : (currentId ?? newestId)));
  }

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        renderItem={renderMessage}
        keyExtractor={message => message.id}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
        onStartReached={hasOlderMessages ? () => loadOlderMessages() : undefined}
        onScroll={trackScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isLoadingOlder && (
        <ActivityIndicator
          aria-label="Loading earlier messages"
          color={colors.textPrimary}
          style={styles.olderIndicator}
        />
      )}
      {lastSeenId !== null && lastSeenId !== newestId && (
        <Button
          size="small"
          label="New messages"
          icon="arrow-down"
          accent={colors.accentCourseware}
          onPress={() => listRef.current.scrollToEnd()}
          style={styles.newMessages}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  skeleton: { flex: 1, padding: spacing.xs, paddingTop: spacing.md, overflow: 'hidden' },
  olderIndicator: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
  newMessages: { position: 'absolute', bottom: spacing.xs, alignSelf: 'center' },
});
