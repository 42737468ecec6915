import { useState } from 'react';

import { SwitchTile } from '../../components';
import { colors } from '../../theme';
import { useClassroom, useIsConnected, useSession } from '../classroom/ClassroomContext';
import { showErrorToast } from '../classroom/showErrorToast';

/** Shows the requested value at once, and the server's again if the request is refused. */
function useClassSetting(name) {
  const session = useSession();
  const serverValue = useClassroom(state => state.classroom[name]);
  // `{value, isAccepted}` for the latest tap.
  const [request, setRequest] = useState(null);
  if (request?.isAccepted && request.value === serverValue) setRequest(null);

  async function setValue(value) {
    const ownRequest = { value, isAccepted: false };
    const settleRequest = result => setRequest(latest => (latest === ownRequest ? result : latest));
    setRequest(ownRequest);
    try {
      await session.updateSettings({ [name]: value });
      settleRequest({ value, isAccepted: true });
    } catch (error) {
      settleRequest(null);
      showErrorToast(error);
    }
  }

  return [request?.value ?? serverValue, setValue];
}

function PermissionSwitch({ settingName, ...tileProps }) {
  const [isAllowed, setIsAllowed] = useClassSetting(settingName);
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
  return (
    <>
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
