import { countConnectedStudents } from '@chalkbell/client/classrooms/ownClassrooms';
import { useCallback } from 'react';

import { useServices } from '../../session/ServicesContext.js';
import { useSubscription } from '../../utils/useSubscription.js';
import { formatClockTime } from './formatting.js';
import { MODES } from './modes.js';

// Counting costs one read. A listener would cost one for each change of each student.
const COUNT_INTERVAL_MS = 10_000;

function useStudentCount({ roomId, mode }) {
  const { backend } = useServices();
  const subscribe = useCallback(
    (onData, onError) => {
      // A broadcast's viewers are not participants.
      if (mode !== 'interactive') return undefined;
      const updateCount = () => countConnectedStudents(backend, roomId).then(onData, onError);
      updateCount();
      const timer = setInterval(updateCount, COUNT_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [backend, roomId, mode]
  );
  return useSubscription(subscribe).data;
}

/** One line about a live classroom. The number of students is left out while it is unknown. */
export default function LiveSummary({ classroom }) {
  const studentCount = useStudentCount(classroom);
  const facts = [
    MODES[classroom.mode].label,
    studentCount !== undefined &&
      `${studentCount} ${studentCount === 1 ? 'student' : 'students'} in class`,
    `started at ${formatClockTime(classroom.startedAtMs)}`,
  ];

  // With no-break spaces, the line wraps only between two facts.
  const unbreakableFacts = facts.filter(Boolean).map(fact => fact.replaceAll(' ', '\u00A0'));

  return <p className="text-text-secondary">{unbreakableFacts.join(' · ')}</p>;
}
