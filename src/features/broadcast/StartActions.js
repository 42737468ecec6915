import { ConnectionState } from '@chalkbell/client/classroom/connection/connectionMachine';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '../../components';
import { useIsOnline } from '../../context';
import { colors, spacing } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { useClassroom } from '../classroom/ClassroomContext';
import { useOpenViewer } from './useOpenViewer';

function selectIsCaptureReady({ captureStatus: { camera, microphone } }) {
  const states = [camera, microphone];
  return states.includes('on') && !states.includes('starting');
}

/** "Go live", or the choice between watching and taking over while `leadName` is live. */
export default function StartActions({ roomId, leadName, onGoLive, onTakeOver, style }) {
  const isOnline = useIsOnline();
  const openViewer = useOpenViewer(roomId);
  const isCaptureReady = useClassroom(selectIsCaptureReady);
  const isStarting = useClassroom(state => state.connectionState !== ConnectionState.IDLE);
  const startProps = {
    accent: colors.accentBroadcast,
    isDisabled: !isOnline || !isCaptureReady,
    isLoading: isStarting,
  };
  const leadMessage = leadName && `${leadName} is live now`;
  useAnnouncement(leadMessage);

  if (!leadName) {
    return (
      <View style={[styles.actions, style]}>
        <Button {...startProps} icon="radio" label="Go live" onPress={onGoLive} />
      </View>
    );
  }
  return (
    <View style={[styles.actions, style]}>
      <AppText variant="bodyStrong" color={colors.textOnStage} style={styles.message}>
        {leadMessage}
      </AppText>
      <View style={styles.choices}>
        <Button
          variant="secondary"
          label="Watch instead"
          onPress={openViewer}
          style={styles.choice}
        />
        <Button {...startProps} label="Take over" onPress={onTakeOver} style={styles.choice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xxs },
  message: { textAlign: 'center' },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  choice: { flexGrow: 1, minWidth: '45%' },
});
