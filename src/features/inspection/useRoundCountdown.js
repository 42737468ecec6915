import { getNextRoundAtMs } from '@chalkbell/client/classroom/inspection/photoSchedule';
import { selectInspectionSchedule } from '@chalkbell/client/classroom/inspection/selectors';

import { useClassroom } from '../classroom/ClassroomContext';
import { formatDuration } from '../classroom/formatDuration';
import { useServerTime } from '../classroom/useServerTime';

// The last photo of a round is taken when the round is due, and still has to be uploaded.
const ARRIVAL_DURATION_MS = 10_000;

/**
 * While inspection is on, returns the time to the next round as `m:ss`, and the `phase` of the first
 * round: `pending`, `arriving` or `finished`.
 */
export function useRoundCountdown() {
  const schedule = useClassroom(selectInspectionSchedule);
  const nowMs = useServerTime(1_000);
  const remainingSec = Math.min(
    Math.ceil((getNextRoundAtMs(schedule, nowMs) - nowMs) / 1000),
    schedule.inspectionIntervalSec
  );
  const firstRoundAtMs = getNextRoundAtMs(schedule, 0);
  const startedPhase = nowMs < firstRoundAtMs + ARRIVAL_DURATION_MS ? 'arriving' : 'finished';
  return {
    remainingText: formatDuration(remainingSec),
    phase: nowMs < firstRoundAtMs ? 'pending' : startedPhase,
  };
}
