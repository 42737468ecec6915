import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Button } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { formatClockTime } from '../classroom/formatClockTime';
import { showErrorToast } from '../classroom/showErrorToast';

const OUTBOX_STATUS_TEXTS = { pending: 'Sending…', failed: 'Not sent' };

/** `message` is a stored message, or an outbox entry, which has a `status`. */
function MessageBubble({ message }) {
  const isOwn = useClassroom(state => state.accountId === message.senderId);
  return isOwn || message.status ? (
    <OwnMessage message={message} />
  ) : (
    <ReceivedMessage message={message} />
  );
}

export default memo(MessageBubble);

function ReceivedMessage({ message }) {
  const { senderId, senderName, senderRole, sentAtMs, text } = message;
  const isTeacher = senderRole !== 'student';

  return (
    <View style={styles.receivedRow}>
      <View style={styles.avatar}>
        <Avatar accountId={senderId} name={senderName} isLead={senderRole === 'lead'} size={32} />
      </View>
      <View style={styles.receivedColumn}>
        <View style={styles.byline}>
          <AppText variant="labelStrong" numberOfLines={1} style={styles.name}>
            {senderName}
          </AppText>
          <AppText variant="label" color={colors.textSecondary} style={styles.details}>
            {`${isTeacher ? ' · Teacher' : ''} · ${formatClockTime(sentAtMs)}`}
          </AppText>
        </View>
        <View style={[styles.bubble, styles.receivedBubble, isTeacher && styles.teacherBubble]}>
          <AppText>{text}</AppText>
        </View>
      </View>
    </View>
  );
}

function OwnMessage({ message }) {
  const session = useSession();
  const { id, status, sentAtMs, text } = message;
  const hasFailed = status === 'failed';

  return (
    <View style={styles.ownColumn}>
      <AppText variant="label" color={hasFailed ? colors.textError : colors.textSecondary}>
        {`You · ${OUTBOX_STATUS_TEXTS[status] ?? formatClockTime(sentAtMs)}`}
      </AppText>
      <View style={[styles.bubble, styles.ownBubble, hasFailed && styles.failedBubble]}>
        <AppText>{text}</AppText>
      </View>
      {hasFailed && (
        <View style={styles.byline}>
          <Button variant="text" label="Delete" onPress={() => session.discardChatMessage(id)} />
          <Button
            variant="text"
            label="Retry"
            icon="refresh-cw"
            onPress={() => session.retryChatMessage(id).catch(showErrorToast)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  receivedRow: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingTop: 10,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.xl,
  },
  avatar: { paddingTop: spacing.xxs },
  receivedColumn: { flex: 1, alignItems: 'flex-start', gap: 3 },
  ownColumn: {
    alignItems: 'flex-end',
    gap: 3,
    paddingTop: 10,
    paddingLeft: 64,
    paddingRight: spacing.xxs,
  },
  byline: { maxWidth: '100%', flexDirection: 'row' },
  name: { flexShrink: 1 },
  details: { flexShrink: 0 },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.video,
  },
  receivedBubble: { backgroundColor: colors.surfaceMuted, borderTopLeftRadius: spacing.xxs },
  teacherBubble: { backgroundColor: colors.accentBrandTint },
  ownBubble: { backgroundColor: colors.accentCoursewareTint, borderTopRightRadius: spacing.xxs },
  failedBubble: { backgroundColor: colors.accentBroadcastTint },
});
