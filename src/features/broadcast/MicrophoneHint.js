import { Banner, Button, PermissionHint } from '../../components';
import { useClassroom, useSession } from '../classroom/ClassroomContext';

const MESSAGE = 'Viewers can’t hear you.';
const TITLE_BY_STATE = {
  failed: 'The microphone didn’t start',
  interrupted: 'The microphone is paused',
};

// With the camera denied as well, CaptureState explains both.
const selectIsDenied = ({ systemAccess }) =>
  Boolean(systemAccess?.hasCameraAccess) && !systemAccess.hasMicrophoneAccess;

export default function MicrophoneHint() {
  const session = useSession();
  const isDenied = useClassroom(selectIsDenied);
  const title = useClassroom(state => TITLE_BY_STATE[state.captureStatus.microphone]);

  if (isDenied) {
    return <PermissionHint icon="mic" title="Microphone access is off" message={MESSAGE} />;
  }
  if (!title) return null;
  return (
    <Banner role="alert" icon="mic" title={title} message={MESSAGE}>
      <Button variant="secondary" size="small" label="Try again" onPress={session.restartCapture} />
    </Banner>
  );
}
