import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

// By default NetInfo probes a third party's URL, which a school's network may block.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True unless the device reports that it has no network. */
export function useIsOnline() {
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => NetInfo.addEventListener(state => setIsOnline(state.isConnected !== false)), []);
  return isOnline;
}
