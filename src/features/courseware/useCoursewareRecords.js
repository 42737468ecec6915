import { watchCourseware } from '@chalkbell/client/courseware/watchCourseware';
import { useEffect, useState } from 'react';

import { useServices } from '../../context';
import { useClassroom } from '../classroom/ClassroomContext';

const LOADING = { records: null, error: null };

/** Listens to the classroom's courseware while mounted. `records` is null until it has loaded. */
export function useCoursewareRecords() {
  const { backend } = useServices();
  const roomId = useClassroom(state => state.classroom.id);
  const [result, setResult] = useState(LOADING);
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(
    () =>
      watchCourseware(backend, roomId, {
        onData: records => setResult({ records, error: null }),
        onError: error => setResult({ records: null, error }),
      }),
    [attemptNumber, backend, roomId]
  );

  function retry() {
    setResult(LOADING);
    setAttemptNumber(attemptNumber + 1);
  }

  return { ...result, retry };
}
