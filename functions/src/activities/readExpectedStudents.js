import { getClassroomRefs } from '../references.js';

/**
 * Resolves to `{id, displayName}` for each student who was connected at any time from `openedAt` to
 * `closedAt`. It reads the lesson's intervals, so the result is the same however late it runs.
 */
export async function readExpectedStudents(firestore, { roomId, lessonId, openedAt, closedAt }) {
  const refs = getClassroomRefs(firestore, roomId);
  // In this order: an interval that closes between the two reads moves to the attendance.
  const participants = await refs.participants.where('lessonId', '==', lessonId).get();
  const attendance = await refs.getAttendance(lessonId).get();

  const overlapsActivity = ({ startedAt, endedAt }) =>
    startedAt.toMillis() <= closedAt.toMillis() && endedAt.toMillis() >= openedAt.toMillis();

  const connectedStudents = participants.docs
    .map(snapshot => snapshot.data())
    .filter(({ classRole, connected }) => classRole === 'student' && connected)
    .filter(({ connectedAt }) => overlapsActivity({ startedAt: connectedAt, endedAt: closedAt }));
  const earlierStudents = attendance.docs
    .map(snapshot => snapshot.data())
    .filter(({ role, intervals }) => role === 'student' && intervals.some(overlapsActivity));

  const studentsById = new Map(
    [...earlierStudents, ...connectedStudents].map(({ accountId, displayName }) => [
      accountId,
      { id: accountId, displayName },
    ])
  );
  return [...studentsById.values()];
}
