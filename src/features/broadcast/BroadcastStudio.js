import { selectIsLive } from '@chalkbell/client/classroom/selectors';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ConfirmDialog, OfflineBanner, ScreenContent } from '../../components';
import { useIsOnline, useServices } from '../../context';
import { colors, sizes, spacing } from '../../theme';
import { useAndroidBack } from '../../utils/useAndroidBack';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import ReconnectOverlay from '../connection/ReconnectOverlay';
import BroadcastTopBar from './BroadcastTopBar';
import CaptureState, { selectCaptureState } from './CaptureState';
import ControlPanel from './ControlPanel';
import MicrophoneHint from './MicrophoneHint';
import StartActions from './StartActions';

const DIALOG_STYLE = { tint: colors.accentBroadcastTint, accent: colors.accentBroadcast };

/** The preview with everything above it, before and after going live. */
export default function BroadcastStudio({ summary, capture, leadName, onGoLive }) {
  const { BroadcastPreview } = useServices();
  const session = useSession();
  const isOnline = useIsOnline();
  const isLive = useClassroom(selectIsLive);
  const hasPicture = useClassroom(state => selectCaptureState(state) === null);
  const [openDialog, setOpenDialog] = useState(null);
  // A takeover is confirmed for one teacher, so its dialog closes if the lead changes.
  const [replacedName, setReplacedName] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const askToEnd = () => setOpenDialog('end');
  useAndroidBack(isLive ? askToEnd : session.leave);

  if (openDialog === 'takeOver' && replacedName !== leadName) closeDialog();

  function askToTakeOver() {
    setReplacedName(leadName);
    setOpenDialog('takeOver');
  }

  function takeOver() {
    closeDialog();
    onGoLive({ shouldReplaceLead: true });
  }

  return (
    <View style={styles.screen}>
      <BroadcastPreview capture={capture} style={StyleSheet.absoluteFill} />
      <ScreenContent style={!hasPicture && styles.cover}>
        <SafeAreaView style={styles.fill}>
          <View style={styles.layout}>
            <BroadcastTopBar title={summary.title} isLive={isLive} />
            <CaptureState />
            <View style={styles.hints}>
              {isOnline || isLive ? <MicrophoneHint /> : <OfflineBanner />}
            </View>
            <ControlPanel onEnd={isLive ? askToEnd : undefined}>
              {!isLive && (
                <StartActions
                  roomId={summary.roomId}
                  leadName={leadName}
                  onGoLive={() => onGoLive()}
                  onTakeOver={askToTakeOver}
                />
              )}
            </ControlPanel>
          </View>
        </SafeAreaView>
      </ScreenContent>
      <ConfirmDialog
        {...DIALOG_STYLE}
        isVisible={openDialog === 'end'}
        icon="radio"
        title="End the broadcast?"
        message="The stream stops for everyone who is watching."
        cancelLabel="Stay live"
        confirmLabel="End"
        onConfirm={session.leave}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        {...DIALOG_STYLE}
        isVisible={openDialog === 'takeOver'}
        icon="repeat"
        title="Take over the broadcast?"
        message={`${replacedName}’s stream stops, and everyone who is watching sees and hears you.`}
        confirmLabel="Take over"
        onConfirm={takeOver}
        onCancel={closeDialog}
      />
      <ReconnectOverlay />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.stageRaised },
  fill: { flex: 1 },
  // Hides a WebView's own error page.
  cover: { backgroundColor: colors.stageRaised },
  layout: { flex: 1, gap: spacing.xs, padding: spacing.classroomPhoneInset },
  hints: { width: '100%', maxWidth: sizes.joinColumn, alignSelf: 'center' },
});
