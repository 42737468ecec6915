import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { roomIdSchema } from '../calls/schemas.js';
import { requireLead, requireSameSchool } from '../classrooms/access.js';
import { readDocuments } from '../documents.js';
import { getClassroomRefs } from '../references.js';
import { getPhotoCleanups } from './references.js';

export const setInspection = {
  schema: z.object({ roomId: roomIdSchema, inspectionOn: z.boolean() }),

  async handle({ firestore }, { roomId, inspectionOn }, caller) {
    const refs = getClassroomRefs(firestore, roomId);

    await firestore.runTransaction(async transaction => {
      const [classroom] = await readDocuments(transaction, refs.classroom);
      requireSameSchool(classroom, caller);
      requireLead(classroom, caller);
      // A repeated call must not restart the students' timers.
      if (classroom.inspectionOn === inspectionOn) return;

      const inspectionStartedAt = inspectionOn ? Timestamp.now() : null;
      transaction.update(refs.classroom, { inspectionOn, inspectionStartedAt });
      // Recorded before any upload URL exists, so that no photo is ever without its cleanup.
      const { lessonId } = classroom;
      const cleanupRef = getPhotoCleanups(firestore).doc(lessonId);
      if (inspectionOn) transaction.set(cleanupRef, { roomId, lessonId, dueAtMs: null });
    });
  },
};
