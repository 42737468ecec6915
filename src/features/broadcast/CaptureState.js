import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState } from '../../components';
import { colors, useLayout } from '../../theme';
import { openSettings } from '../../utils/openSettings';
import { useClassroom, useSession } from '../classroom/ClassroomContext';

const PROBLEMS = {
  noAccess: {
    icon: 'lock',
    title: 'Camera and microphone access are off',
    message: 'Chalkbell needs at least one of them to broadcast. Allow them in Settings.',
    needsSettings: true,
  },
  noCameraAccess: {
    icon: 'camera-off',
    title: 'Camera access is off',
    message: 'You can broadcast your voice only. To be seen, allow the camera in Settings.',
    needsSettings: true,
  },
  pageFailed: {
    icon: 'cloud-off',
    title: 'Couldn’t set up the broadcast',
    message: 'Your school’s Chalkbell website didn’t load. Check your Wi-Fi. We’ll keep trying.',
  },
  cameraInterrupted: {
    icon: 'pause',
    title: 'The camera is paused',
    message: 'A call or another app is using it. Viewers get no picture until it’s free again.',
  },
  cameraFailed: {
    icon: 'camera-off',
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Until it starts, viewers get no picture.',
  },
};

/** A key of PROBLEMS, `starting`, or null while the preview shows. */
export function selectCaptureState({ systemAccess, captureStatus }) {
  if (!systemAccess) return 'starting';
  if (!systemAccess.hasCameraAccess && !systemAccess.hasMicrophoneAccess) return 'noAccess';
  if (captureStatus.hasPageFailed) return 'pageFailed';
  if (!systemAccess.hasCameraAccess) return 'noCameraAccess';
  if (captureStatus.camera === 'failed') return 'cameraFailed';
  if (captureStatus.camera === 'interrupted') return 'cameraInterrupted';
  return captureStatus.camera === 'on' ? null : 'starting';
}

function Problem({ icon, title, message, needsSettings }) {
  const session = useSession();
  const { breakpoint, isPhone } = useLayout();
  const action = needsSettings
    ? { icon: 'settings', label: 'Open Settings', onPress: openSettings }
    : { icon: 'refresh-cw', label: 'Try again', onPress: session.restartCapture };

  return (
    <EmptyState
      isOnStage
      size={isPhone ? 'regular' : 'large'}
      icon={breakpoint === 'compactHeight' ? undefined : icon}
      title={title}
      message={message}
    >
      <Button variant="secondary" size="small" {...action} />
    </EmptyState>
  );
}

/** Fills the space between the bars, and explains why there is no picture when there is none. */
export default function CaptureState() {
  const captureState = useClassroom(selectCaptureState);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {captureState === 'starting' && (
        <ActivityIndicator
          aria-label="Starting the camera"
          size="large"
          color={colors.textOnStage}
        />
      )}
      {PROBLEMS[captureState] && <Problem {...PROBLEMS[captureState]} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
