import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { requireSameSchool } from './access.js';

export function requireTeacher(caller) {
  if (caller.role !== 'teacher') {
    throw new Refusal(ErrorReason.TEACHER_REQUIRED, 'The caller is not a teacher.');
  }
}

export function requireOwner(classroom, caller) {
  requireSameSchool(classroom, caller);
  if (classroom.ownerTeacherId !== caller.id) {
    throw new Refusal(ErrorReason.OWNER_REQUIRED, "The caller is not the classroom's owner.");
  }
}
