import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { isHeartbeatStale } from '../presence/heartbeats.js';

/**
 * Appends the interval since `participant.connectedAt` to their attendance, clipped to `lesson`.
 * It ends at the last heartbeat if that is stale. `lesson` is undefined until the lesson is live,
 * and waiting for the teacher is not attendance.
 */
export function closeConnectedInterval(transaction, refs, { participant, heartbeat, lesson }) {
  if (!participant.connected || !lesson) return;

  const latestEndMs = lesson.endedAt?.toMillis() ?? Date.now();
  const isStale = heartbeat && isHeartbeatStale(heartbeat, latestEndMs);
  const startMs = Math.max(participant.connectedAt.toMillis(), lesson.startedAt.toMillis());
  const endMs = isStale ? heartbeat.lastSeenAt.toMillis() : latestEndMs;
  if (endMs < startMs) return;

  const { accountId, displayName, classRole, lessonId } = participant;
  const interval = {
    startedAt: Timestamp.fromMillis(startMs),
    endedAt: Timestamp.fromMillis(endMs),
  };
  transaction.set(
    refs.getAttendance(lessonId).doc(accountId),
    {
      accountId,
      displayName,
      role: classRole === 'student' ? 'student' : 'teacher',
      intervals: FieldValue.arrayUnion(interval),
    },
    { merge: true }
  );
}
