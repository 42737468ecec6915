import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAccount } from '../../context';
import { readRecentClasses, removeRecentClass } from './recentClasses';

export function useRecentClasses() {
  const accountId = useAccount().account?.id;
  // Keyed by account, so that the next user of a shared device never sees the previous list.
  const [classesByAccountId, setClassesByAccountId] = useState({});

  const reloadClasses = useCallback(async () => {
    setClassesByAccountId(accountId ? { [accountId]: await readRecentClasses(accountId) } : {});
  }, [accountId]);

  useFocusEffect(
    useCallback(() => {
      reloadClasses();
    }, [reloadClasses])
  );

  async function removeClass(roomId) {
    if (!accountId) return;
    await removeRecentClass(accountId, roomId);
    await reloadClasses();
  }

  return { recentClasses: classesByAccountId[accountId] ?? [], removeClass };
}
