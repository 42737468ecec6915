import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';

export function requireClassroom(classroom) {
  if (!classroom)
    throw new Refusal(ErrorReason.CLASSROOM_NOT_FOUND, 'No classroom has this roomId.');
}

export function requireSameSchool(classroom, caller) {
  requireClassroom(classroom);
  if (classroom.schoolId !== caller.schoolId) {
    throw new Refusal(ErrorReason.OTHER_SCHOOL, 'The classroom belongs to another school.');
  }
}

export function requireLead(classroom, caller) {
  if (classroom.leadTeacherId !== caller.id) {
    throw new Refusal(ErrorReason.LEAD_REQUIRED, "The caller is not the classroom's lead.");
  }
}

/** False for a missing participant, and for one that a finished lesson's cleanup has yet to delete. */
export function isInCurrentLesson(participant, classroom) {
  return participant !== undefined && participant.lessonId === classroom.lessonId;
}

/** The account's other device can read `sessionId`, so the sign-in has to match as well. */
export function isCurrentSession(participant, sessionId, caller) {
  return participant?.sessionId === sessionId && participant.authTime === caller.authTime;
}
