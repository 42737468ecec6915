import { useState } from 'react';

import { useClassroom } from '../classroom/ClassroomContext';
import { showErrorToast } from '../classroom/showErrorToast';

/** Shows the requested value at once, and the server's again if `saveValue(value)` rejects. */
export function useClassSetting(name, saveValue) {
  const serverValue = useClassroom(state => state.classroom[name]);
  // `{value, isAccepted}` for the latest tap.
  const [request, setRequest] = useState(null);
  if (request?.isAccepted && request.value === serverValue) setRequest(null);

  async function setValue(value) {
    const ownRequest = { value, isAccepted: false };
    const settleRequest = result => setRequest(latest => (latest === ownRequest ? result : latest));
    setRequest(ownRequest);
    try {
      await saveValue(value);
      settleRequest({ value, isAccepted: true });
    } catch (error) {
      settleRequest(null);
      showErrorToast(error);
    }
  }

  return [request?.value ?? serverValue, setValue];
}
