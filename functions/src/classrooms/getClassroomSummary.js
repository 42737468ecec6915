import { z } from 'zod';

import { roomIdSchema } from '../calls/schemas.js';
import { readDocuments } from '../documents.js';
import { readOtherLead } from '../presence/lead.js';
import { getClassroomRefs } from '../references.js';
import { requireClassroom } from './access.js';

export const getClassroomSummary = {
  isPublic: true,
  schema: z.object({ roomId: roomIdSchema }),

  async handle({ firestore }, { roomId }, caller) {
    const refs = getClassroomRefs(firestore, roomId);
    const [classroom] = await readDocuments(firestore, refs.classroom);
    requireClassroom(classroom);

    const { title, mode, state, ownerName } = classroom;
    const summary = { roomId, title, mode, state };
    if (caller?.schoolId !== classroom.schoolId) return summary;
    if (caller.role !== 'teacher') return { ...summary, ownerName };

    const lead = await readOtherLead(firestore, refs, classroom, caller);
    return { ...summary, ownerName, leadName: lead?.connected ? lead.displayName : null };
  },
};
