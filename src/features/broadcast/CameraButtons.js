import { colors } from '../../theme';
import { useClassroom, useSession } from '../classroom/ClassroomContext';
import StageButton from './StageButton';

function getFlashLabel({ hasTorch, isFlashOn }) {
  if (!hasTorch) return 'No flash';
  return isFlashOn ? 'Flash on' : 'Flash off';
}

export default function CameraButtons() {
  const session = useSession();
  const controls = useClassroom(state => state.controls);
  const { hasTorch, isFlashOn, isBeautyOn } = controls;

  return (
    <>
      <StageButton icon="camera-switch" label="Switch camera" onPress={session.switchCamera} />
      <StageButton
        icon="zap"
        label={getFlashLabel(controls)}
        accent={isFlashOn ? colors.accentBrand : undefined}
        isOff={!isFlashOn}
        isDisabled={!hasTorch}
        onPress={session.toggleFlash}
      />
      <StageButton
        icon="beauty"
        label={isBeautyOn ? 'Beauty on' : 'Beauty off'}
        accent={isBeautyOn ? colors.accentBrand : undefined}
        isOff={!isBeautyOn}
        onPress={session.toggleBeauty}
      />
    </>
  );
}
