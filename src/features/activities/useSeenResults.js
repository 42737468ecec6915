import { getAccountKey, readJson } from '@chalkbell/client/account/accountStorage';
import { logError } from '@chalkbell/client/logger';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useClassroom } from '../classroom/ClassroomContext';

/** Remembers the last result of each kind that the user saw, so that a restart does not repeat it. */
export function useSeenResults() {
  const storageKey = useClassroom(state => getAccountKey(state.accountId, 'seenResults'));
  // Activity ids by kind, or null until they have been read.
  const [seenIds, setSeenIds] = useState(null);

  useEffect(() => {
    readJson(AsyncStorage, storageKey)
      .catch(error => logError('Reading the seen results failed', error))
      .then(storedIds => setSeenIds(storedIds ?? {}));
  }, [storageKey]);

  useEffect(() => {
    if (!seenIds || Object.keys(seenIds).length === 0) return;
    AsyncStorage.setItem(storageKey, JSON.stringify(seenIds)).catch(error =>
      logError('Saving the seen results failed', error)
    );
  }, [seenIds, storageKey]);

  return {
    isResultUnseen: (kind, activity) =>
      activity?.phase === 'closed' && seenIds !== null && seenIds[kind] !== activity.id,
    markResultSeen: (kind, activityId) => setSeenIds(ids => ({ ...ids, [kind]: activityId })),
  };
}
