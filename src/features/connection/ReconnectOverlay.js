import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { ConnectionState } from '@chalkbell/client/classroom/connection/connectionMachine';
import { RECONNECT_TIMEOUT_MS } from '@chalkbell/functions/shared/limits';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Dialog, Icon, IconTile, ProgressRing } from '../../components';
import { colors, spacing, useLayout } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import { useCurrentTime } from '../classroom/useCurrentTime';

const STUDENT_MESSAGE = 'Your connection dropped. We’re getting you back into class.';
const LEAD_MESSAGE = 'Your connection dropped. Students may still see and hear you.';

export default function ReconnectOverlay() {
  const connectionState = useClassroom(state => state.connectionState);
  const hasFailed = connectionState === ConnectionState.FAILED;
  const isVisible = hasFailed || connectionState === ConnectionState.RECONNECTING;
  const title = hasFailed ? 'Couldn’t reconnect' : 'Reconnecting…';
  useAnnouncement(isVisible ? title : null);

  return (
    <Dialog
      isVisible={isVisible}
      label={title}
      scrimColor={colors.scrimStrong}
      contentStyle={styles.content}
    >
      {hasFailed ? <RetryChoice title={title} /> : <ReconnectProgress title={title} />}
    </Dialog>
  );
}

function Explanation({ title, message }) {
  return (
    <View style={styles.explanation}>
      <AppText variant="title" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

function ReconnectProgress({ title }) {
  const session = useSession();
  const deadlineMs = useClassroom(state => state.reconnectDeadlineMs);
  const isLead = useClassroom(selectIsLead);
  const currentTimeMs = useCurrentTime(250);
  const remainingMs = Math.min(RECONNECT_TIMEOUT_MS, (deadlineMs ?? Infinity) - currentTimeMs);
  const remainingSec = Math.max(1, Math.ceil(remainingMs / 1_000));

  return (
    <>
      <ProgressRing progress={1 - remainingMs / RECONNECT_TIMEOUT_MS}>
        <Icon name="wifi" size={32} />
      </ProgressRing>
      <Explanation title={title} message={isLead ? LEAD_MESSAGE : STUDENT_MESSAGE} />
      <Badge
        icon="clock"
        label={`Trying for ${remainingSec} more ${remainingSec === 1 ? 'second' : 'seconds'}`}
        style={styles.countdown}
      />
      {isLead && (
        <Button variant="text" label="Stop and leave" icon="log-out" onPress={session.leave} />
      )}
    </>
  );
}

function RetryChoice({ title }) {
  const session = useSession();
  const isShort = useLayout().breakpoint === 'compactHeight';

  return (
    <>
      <IconTile
        icon="wifi-off"
        size={isShort ? 56 : 88}
        fill={colors.accentBroadcastTint}
        isOutlined
      />
      <Explanation title={title} message="Check your Wi-Fi or mobile data, then try again." />
      <View style={styles.actions}>
        <Button label="Retry" icon="refresh-cw" onPress={session.retryConnection} />
        <Button variant="secondary" label="Leave" icon="log-out" onPress={session.leave} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.md },
  explanation: { gap: spacing.xs },
  text: { textAlign: 'center' },
  countdown: { minHeight: 34, paddingHorizontal: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});
