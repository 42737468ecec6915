import { ErrorReason } from '../../shared/errorReasons.js';
import { MAX_CONNECTED_PARTICIPANTS } from '../../shared/limits.js';
import { Refusal } from '../calls/refusals.js';
import { isCurrentSession, isInCurrentLesson, requireSameSchool } from '../classrooms/access.js';

export function requireJoinable(classroom, caller) {
  requireSameSchool(classroom, caller);
  if (classroom.state === 'ended') {
    throw new Refusal(ErrorReason.CLASSROOM_ENDED, 'The classroom has ended.');
  }
}

/** `mode` is what the caller expects. A broadcast's only participant is its broadcaster, the lead. */
export function requireMode(classroom, { mode, classRole }) {
  if (classroom.mode === 'broadcast' && (mode !== 'broadcast' || classRole !== 'lead')) {
    throw new Refusal(ErrorReason.BROADCAST_CLASSROOM, 'A broadcast admits only its broadcaster.');
  }
  if (classroom.mode !== 'broadcast' && mode === 'broadcast') {
    throw new Refusal(ErrorReason.INTERACTIVE_CLASSROOM, 'The classroom is not a broadcast.');
  }
}

export function requireClassRole(classRole, caller) {
  if (caller.role === 'student' && classRole !== 'student') {
    throw new Refusal(ErrorReason.TEACHER_REQUIRED, `classRole "${classRole}" needs a teacher.`);
  }
  if (caller.role === 'teacher' && classRole === 'student') {
    throw new Refusal(ErrorReason.INVALID_INPUT, 'classRole of a teacher is "lead" or "observer".');
  }
}

/** True if the caller has already joined the current lesson with `sessionId`. */
export function isSameVisit({ classroom, participant }, sessionId, caller) {
  return (
    isInCurrentLesson(participant, classroom) && isCurrentSession(participant, sessionId, caller)
  );
}

export function requireResumable(presence, { sessionId, resumeLessonId }, caller) {
  if (presence.classroom.lessonId !== resumeLessonId) {
    throw new Refusal(ErrorReason.LESSON_FINISHED, 'The lesson of resumeLessonId has finished.');
  }
  if (!isSameVisit(presence, sessionId, caller)) {
    throw new Refusal(ErrorReason.SESSION_REPLACED, 'sessionId is not the current session.');
  }
}

/** Teachers are exempt, so that a full waiting room cannot keep its own lesson from starting. */
export function requireCapacity({ participant }, connectedCount, caller) {
  if (caller.role === 'teacher' || participant?.connected) return;
  if (connectedCount >= MAX_CONNECTED_PARTICIPANTS) {
    throw new Refusal(ErrorReason.CLASSROOM_FULL, `${connectedCount} participants are connected.`);
  }
}
