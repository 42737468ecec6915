import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { roomIdSchema } from '../calls/schemas.js';
import { closeLesson } from '../lessons/lessonLifecycle.js';
import { getClassroomRefs } from '../references.js';
import { requireOwner } from './ownerAccess.js';
import { detailsSchema } from './schemas.js';

export const updateClassroom = {
  schema: detailsSchema.extend({ roomId: roomIdSchema }),

  handle(services, { roomId, ...details }, caller) {
    function saveDetails(classroom, transaction) {
      requireOwner(classroom, caller);
      if (classroom.state === 'ended') {
        throw new Refusal(ErrorReason.CLASSROOM_ENDED, 'The classroom has ended.');
      }
      const hasModeChanged = details.mode !== classroom.mode;
      if (hasModeChanged && classroom.state === 'live') {
        throw new Refusal(ErrorReason.CLASSROOM_LIVE, 'mode cannot change during a lesson.');
      }
      transaction.update(getClassroomRefs(services.firestore, roomId).classroom, details);
      // Students who are waiting for a lesson of the other mode would wait for ever.
      return hasModeChanged;
    }
    return closeLesson(services, { roomId, nextState: 'scheduled', shouldClose: saveDetails });
  },
};
