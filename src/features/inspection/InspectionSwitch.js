import { SwitchTile } from '../../components';
import { colors } from '../../theme';
import { useClassroom, useIsConnected, useSession } from '../classroom/ClassroomContext';
import { useClassSetting } from '../toolbar/useClassSetting';
import { formatInterval } from './formatInterval';

/** `isBrief` leaves the interval out, for the toolbar. */
export default function InspectionSwitch({ isBrief = false, style }) {
  const [isOn, setIsOn] = useClassSetting('inspectionOn', useSession().setInspectionOn);
  const intervalSec = useClassroom(state => state.classroom.inspectionIntervalSec);
  const isConnected = useIsConnected();
  const onStatus = isBrief ? 'On' : `On · ${formatInterval(intervalSec)}`;

  return (
    <SwitchTile
      icon="camera"
      title="Photo inspection"
      status={isOn ? onStatus : 'Off'}
      value={isOn}
      onValueChange={setIsOn}
      accent={colors.accentInspection}
      tint={colors.accentInspectionTint}
      isDisabled={!isConnected}
      style={style}
    />
  );
}
