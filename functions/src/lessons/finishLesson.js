import { z } from 'zod';

import { idSchema, roomIdSchema } from '../calls/schemas.js';
import { requireLead, requireSameSchool } from '../classrooms/access.js';
import { closeLesson } from './lessonLifecycle.js';

export const finishLesson = {
  schema: z.object({ roomId: roomIdSchema, lessonId: idSchema }),

  handle(services, { roomId, lessonId }, caller) {
    function shouldClose(classroom) {
      requireSameSchool(classroom, caller);
      if (classroom.lessonId !== lessonId) return false;
      requireLead(classroom, caller);
      return true;
    }
    return closeLesson(services, { roomId, nextState: 'scheduled', shouldClose });
  },
};
