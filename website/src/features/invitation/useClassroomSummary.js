import { getClassroomSummary } from '@chalkbell/client/callables';
import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { useCallback } from 'react';

import { useServices } from '../../session/ServicesContext.js';
import { useSubscription } from '../../utils/useSubscription.js';

async function findSummary(backend, roomId) {
  if (roomId === null) return null;
  try {
    return await getClassroomSummary(backend, { roomId });
  } catch (error) {
    if (error.reason === ErrorReason.CLASSROOM_NOT_FOUND) return null;
    throw error;
  }
}

/** Needs no account. `data` is null when `roomId` is null or names no classroom. */
export function useClassroomSummary(roomId) {
  const { backend } = useServices();
  return useSubscription(
    useCallback(
      (onData, onError) => {
        findSummary(backend, roomId).then(onData, onError);
      },
      [backend, roomId]
    )
  );
}
