import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount, useIsOnline } from '../../context';
import { useIsForeground } from '../../utils/useIsForeground';

/**
 * Checks the account with the server whenever the screen comes into view online. If the school has
 * revoked the session, the account is signed out and `onRevoked(error)` says why.
 */
export function useAccountRefresh(onRevoked) {
  const { refreshAccount } = useAccount();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const shouldRefresh = isFocused && isForeground && isOnline;
  const handleRevoked = useEffectEvent(onRevoked);

  useEffect(() => {
    if (!shouldRefresh) return;
    refreshAccount().then(error => {
      if (error) handleRevoked(error);
    });
  }, [refreshAccount, shouldRefresh]);
}
