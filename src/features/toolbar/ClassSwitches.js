import { SwitchTile } from '../../components';
import { colors, useLayout } from '../../theme';
import { useIsConnected, useSession } from '../classroom/ClassroomContext';
import InspectionSwitch from '../inspection/InspectionSwitch';
import { useClassSetting } from './useClassSetting';

function PermissionSwitch({ settingName, ...tileProps }) {
  const session = useSession();
  const [isAllowed, setIsAllowed] = useClassSetting(settingName, value =>
    session.updateSettings({ [settingName]: value })
  );
  const isConnected = useIsConnected();

  return (
    <SwitchTile
      status={isAllowed ? 'Allowed' : 'Blocked'}
      value={isAllowed}
      onValueChange={setIsAllowed}
      isDisabled={!isConnected}
      {...tileProps}
    />
  );
}

export default function ClassSwitches({ switchStyle }) {
  const isInToolbar = useLayout().breakpoint === 'expanded';

  return (
    <>
      <InspectionSwitch isBrief={isInToolbar} style={switchStyle} />
      <PermissionSwitch settingName="handsAllowed" title="Hands" icon="hand" style={switchStyle} />
      <PermissionSwitch
        settingName="chatAllowed"
        title="Chat"
        icon="message-circle"
        accent={colors.accentCourseware}
        tint={colors.accentCoursewareTint}
        style={switchStyle}
      />
    </>
  );
}
