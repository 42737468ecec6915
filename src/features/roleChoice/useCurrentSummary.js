import { getClassroomSummary } from '@chalkbell/client/callables';
import { logError } from '@chalkbell/client/logger';
import { useEffect, useState } from 'react';

import { useIsOnline, useServices } from '../../context';
import { useIsForeground } from '../../utils/useIsForeground';

/**
 * Returns `initialSummary` until the server has answered, and asks again after the app was offline
 * or in the background. A stale summary is safe: `joinClassroom` refuses with `lead-taken`.
 */
export function useCurrentSummary(initialSummary) {
  const { backend } = useServices();
  const [summary, setSummary] = useState(initialSummary);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { roomId } = initialSummary;

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    let isCurrent = true;
    getClassroomSummary(backend, { roomId }).then(
      currentSummary => isCurrent && setSummary(currentSummary),
      error => isCurrent && logError(`Refreshing the summary of ${roomId} failed`, error)
    );
    return () => {
      isCurrent = false;
    };
  }, [backend, isForeground, isOnline, roomId]);

  return summary;
}
