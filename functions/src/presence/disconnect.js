import { readDocuments } from '../documents.js';
import { closeConnectedInterval } from '../lessons/attendance.js';
import { NO_LEAD } from './lead.js';
import { LOWERED_HAND, OFF_STAGE } from './participantFields.js';

/** Reads everything that joining and disconnecting decide on, in one round trip. */
export async function readPresence(transaction, refs, participantId) {
  const [classroom, participant, heartbeat, feed] = await readDocuments(
    transaction,
    refs.classroom,
    refs.participants.doc(participantId),
    refs.heartbeats.doc(participantId),
    refs.feeds.doc(participantId)
  );
  return { classroom, participant, heartbeat, feed };
}

/** Resolves to the times of `participant`'s own lesson, or to undefined if that never went live. */
export async function readLessonTimes(transaction, refs, { classroom, participant }) {
  if (participant.lessonId === classroom.lessonId) {
    return classroom.startedAt ? { startedAt: classroom.startedAt, endedAt: null } : undefined;
  }
  const [lesson] = await readDocuments(transaction, refs.lessons.doc(participant.lessonId));
  return lesson;
}

/**
 * Records the attendance, lowers the hand, frees the stage slot, and deletes the heartbeat and the
 * feed. `presence` comes from readPresence; `extraFields` are also written to the participant.
 */
export async function disconnectParticipant(transaction, refs, presence, extraFields = {}) {
  const lesson = await readLessonTimes(transaction, refs, presence);
  closeConnectedInterval(transaction, refs, { ...presence, lesson });

  const { accountId } = presence.participant;
  transaction.update(refs.participants.doc(accountId), {
    connected: false,
    connectedAt: null,
    ...LOWERED_HAND,
    ...OFF_STAGE,
    ...extraFields,
  });
  transaction.delete(refs.heartbeats.doc(accountId));
  transaction.delete(refs.feeds.doc(accountId));
}

/** Disconnects the participant, ends their session and read access, and gives up their lead. */
export async function removeParticipant(transaction, refs, presence) {
  const { accountId, classRole } = presence.participant;
  const isLead = presence.classroom.leadTeacherId === accountId;
  await disconnectParticipant(transaction, refs, presence, {
    sessionId: null,
    authTime: null,
    classRole: isLead ? 'observer' : classRole,
  });
  if (isLead) transaction.update(refs.classroom, NO_LEAD);
}
