import { Banner, Button, PermissionHint } from '../../components';
import { useClassroom, useSession } from '../classroom/ClassroomContext';

const MESSAGE = 'Viewers can’t hear you.';

// With the camera denied as well, CaptureState explains both.
const selectIsDenied = ({ systemAccess }) =>
  Boolean(systemAccess?.hasCameraAccess) && !systemAccess.hasMicrophoneAccess;

export default function MicrophoneHint() {
  const session = useSession();
  const isDenied = useClassroom(selectIsDenied);
  const hasFailed = useClassroom(state => state.captureStatus.microphone === 'failed');

  if (isDenied) {
    return <PermissionHint icon="mic" title="Microphone access is off" message={MESSAGE} />;
  }
  if (!hasFailed) return null;
  return (
    <Banner role="alert" icon="mic" title="The microphone didn’t start" message={MESSAGE}>
      <Button variant="secondary" size="small" label="Try again" onPress={session.restartCapture} />
    </Banner>
  );
}
