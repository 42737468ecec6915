import { useClassroom } from './ClassroomContext';
import { useCurrentTime } from './useCurrentTime';

/** Returns the server's time in ms, renewed every `intervalMs`. */
export function useServerTime(intervalMs) {
  return useCurrentTime(intervalMs) + useClassroom(state => state.clockOffsetMs);
}
