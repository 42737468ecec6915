import { z } from 'zod';

import { roomIdSchema } from '../calls/schemas.js';
import { closeLesson } from '../lessons/lessonLifecycle.js';
import { requireOwner } from './ownerAccess.js';

export const endClassroom = {
  schema: z.object({ roomId: roomIdSchema }),

  handle(services, { roomId }, caller) {
    function shouldClose(classroom) {
      requireOwner(classroom, caller);
      return classroom.state !== 'ended';
    }
    return closeLesson(services, { roomId, nextState: 'ended', shouldClose });
  },
};
