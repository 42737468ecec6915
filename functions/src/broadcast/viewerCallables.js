import { z } from 'zod';

import { VIEWER_TOKEN_LIFETIME_MS } from '../../shared/broadcast.js';
import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { roomIdSchema } from '../calls/schemas.js';
import { requireSameSchool } from '../classrooms/access.js';
import { readDocuments } from '../documents.js';
import { issueLessonToken } from '../media/mediaToken.js';
import { getClassroomRefs } from '../references.js';
import {
  cancelReservation,
  countViewers,
  getViewerLeases,
  grantLease,
  reserveLease,
} from './viewerLeases.js';

const schema = z.object({ roomId: roomIdSchema });

async function readBroadcast(firestore, roomId, caller) {
  const refs = getClassroomRefs(firestore, roomId);
  const [classroom] = await readDocuments(firestore, refs.classroom);
  requireSameSchool(classroom, caller);
  if (classroom.mode !== 'broadcast') {
    throw new Refusal(ErrorReason.INTERACTIVE_CLASSROOM, 'The classroom is not a broadcast.');
  }
  return { ...classroom, leases: getViewerLeases(refs, classroom.lessonId) };
}

export const watchBroadcast = {
  schema,

  async handle(services, { roomId }, caller) {
    const { state, lessonId, leases } = await readBroadcast(services.firestore, roomId, caller);
    if (state !== 'live') {
      throw new Refusal(ErrorReason.LESSON_NOT_LIVE, `The classroom is ${state}.`);
    }

    const leaseRef = leases.doc(caller.id);
    await reserveLease(leaseRef, services.getViewerLimit());
    try {
      const token = await issueLessonToken(services, {
        roomId,
        lessonId,
        participantId: caller.id,
        lifetimeMs: VIEWER_TOKEN_LIFETIME_MS,
      });
      await grantLease(leaseRef);
      return token;
    } catch (error) {
      await cancelReservation(leaseRef);
      throw error;
    }
  },
};

export const getViewerCount = {
  schema,

  async handle({ firestore }, { roomId }, caller) {
    if (caller.role !== 'teacher') {
      throw new Refusal(ErrorReason.TEACHER_REQUIRED, 'Only a teacher may count the viewers.');
    }
    const { leases } = await readBroadcast(firestore, roomId, caller);
    return { viewerCount: await countViewers(leases) };
  },
};
