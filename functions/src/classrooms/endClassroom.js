import { z } from 'zod';

import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { roomIdSchema } from '../calls/schemas.js';
import { closeLesson } from '../lessons/lessonLifecycle.js';
import { requireSameSchool } from './access.js';

export const endClassroom = {
  schema: z.object({ roomId: roomIdSchema }),

  handle(services, { roomId }, caller) {
    function shouldClose(classroom) {
      requireSameSchool(classroom, caller);
      if (classroom.ownerTeacherId !== caller.id) {
        throw new Refusal(ErrorReason.OWNER_REQUIRED, "The caller is not the classroom's owner.");
      }
      return classroom.state !== 'ended';
    }
    return closeLesson(services, { roomId, nextState: 'ended', shouldClose });
  },
};
