import { selectIsLead } from '@chalkbell/client/classroom/selectors';

import { PermissionHint, ToolbarButton } from '../../components';
import { openSettings } from '../../utils/openSettings';
import { useClassroom } from '../classroom/ClassroomContext';

const MICROPHONE_HINT = {
  icon: 'mic',
  title: 'Microphone access is off',
  message: 'Allow it to speak in class.',
  shortLabel: 'Allow mic',
};
const CAMERA_HINT = {
  icon: 'video',
  title: 'Camera access is off',
  message: 'You can speak by voice only.',
  shortLabel: 'Allow camera',
};

function selectHint(state) {
  if (!state.permissions) return null;
  if (!state.permissions.hasMicrophoneAccess) return MICROPHONE_HINT;
  const isSpeaker = selectIsLead(state) || state.self.stage !== 'none';
  return isSpeaker && !state.permissions.hasCameraAccess ? CAMERA_HINT : null;
}

/** Names a denied permission and leads to Settings. `isButton` is the form that fits the rail. */
export default function AccessHint({ isButton = false, style }) {
  const hint = useClassroom(selectHint);
  if (!hint) return null;

  const { icon, title, message, shortLabel } = hint;
  if (isButton) {
    return (
      <ToolbarButton icon={icon} label={shortLabel} isOff onPress={openSettings} style={style} />
    );
  }
  return <PermissionHint icon={icon} title={title} message={message} style={style} />;
}
