import { ToolbarButton } from '../../components';
import { useClassroom, useSession } from '../classroom/ClassroomContext';

// Each button is absent while its device's permission is denied.

export function MicrophoneButton({ style }) {
  const session = useSession();
  const isMuted = useClassroom(state => state.isMuted);
  const hasAccess = useClassroom(state => state.permissions?.hasMicrophoneAccess);
  if (hasAccess === false) return null;

  return (
    <ToolbarButton
      icon="mic"
      label={isMuted ? 'Muted' : 'Mic on'}
      isOff={isMuted}
      onPress={() => session.setMuted(!isMuted)}
      style={style}
    />
  );
}

export function CameraButton({ style }) {
  const session = useSession();
  const isCameraOff = useClassroom(state => state.isCameraOff);
  const hasAccess = useClassroom(state => state.permissions?.hasCameraAccess);
  if (hasAccess === false) return null;

  return (
    <ToolbarButton
      icon="video"
      label={isCameraOff ? 'Camera off' : 'Camera on'}
      isOff={isCameraOff}
      onPress={() => session.setCameraOff(!isCameraOff)}
      style={style}
    />
  );
}

export function SwitchCameraButton({ style }) {
  const session = useSession();
  const isCameraOff = useClassroom(state => state.isCameraOff);
  const hasAccess = useClassroom(state => state.permissions?.hasCameraAccess);
  if (hasAccess === false) return null;

  return (
    <ToolbarButton
      icon="camera-switch"
      label="Switch camera"
      isDisabled={isCameraOff}
      onPress={session.switchCamera}
      style={style}
    />
  );
}
