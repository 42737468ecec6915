import { MenuRow, ToolbarButton } from '../../components';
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

/** With `isRow`, it is a row of the More sheet that also names the camera in use. */
export function SwitchCameraButton({ isRow = false, style }) {
  const session = useSession();
  const isCameraOff = useClassroom(state => state.isCameraOff);
  const isFront = useClassroom(state => state.facing === 'front');
  const hasAccess = useClassroom(state => state.permissions?.hasCameraAccess);
  if (hasAccess === false) return null;

  const buttonProps = {
    icon: 'camera-switch',
    label: 'Switch camera',
    isDisabled: isCameraOff,
    onPress: session.switchCamera,
  };
  if (isRow) return <MenuRow {...buttonProps} value={isFront ? 'Front' : 'Rear'} />;
  return <ToolbarButton {...buttonProps} style={style} />;
}
