import { AppText } from '../../components';
import { useClassroom } from './ClassroomContext';
import { formatDuration } from './formatDuration';
import { useServerTime } from './useServerTime';

/** The time since the lesson went live. Props go to AppText. */
export default function ElapsedTime(textProps) {
  const startedAtMs = useClassroom(state => state.classroom.startedAtMs);
  const serverTimeMs = useServerTime(1_000);

  return (
    <AppText isTabular role="timer" {...textProps}>
      {startedAtMs ? formatDuration((serverTimeMs - startedAtMs) / 1_000) : 'Not started'}
    </AppText>
  );
}
