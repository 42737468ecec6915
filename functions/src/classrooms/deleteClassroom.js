import { z } from 'zod';

import { roomIdSchema } from '../calls/schemas.js';
import { runBestEffort } from '../concurrency.js';
import { closeLesson } from '../lessons/lessonLifecycle.js';
import { purgeClassroom, recordDeletion } from './classroomDeletion.js';
import { requireOwner, requireTeacher } from './ownerAccess.js';

export const deleteClassroom = {
  schema: z.object({ roomId: roomIdSchema }),

  async handle(services, { roomId }, caller) {
    requireTeacher(caller);
    let isRecorded = false;

    // Ending it in the same transaction dismisses the class and keeps anyone from joining.
    function beginDeletion(classroom, transaction) {
      // A retry finds no classroom.
      isRecorded = classroom !== undefined;
      if (!isRecorded) return false;
      requireOwner(classroom, caller);
      recordDeletion(services.firestore, transaction, roomId);
      return classroom.state !== 'ended';
    }
    await closeLesson(services, { roomId, nextState: 'ended', shouldClose: beginDeletion });

    if (isRecorded) {
      await runBestEffort(`delete classroom ${roomId}`, () => purgeClassroom(services, roomId));
    }
  },
};
