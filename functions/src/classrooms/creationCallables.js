import { GrpcStatus } from 'firebase-admin/firestore';

import { idSchema, roomIdSchema } from '../calls/schemas.js';
import { copyAllCourseware } from '../courseware/copyCourseware.js';
import { readDocuments } from '../documents.js';
import { hashKey } from '../hashKey.js';
import { getClassroomRefs } from '../references.js';
import { createClassroom as storeClassroom, encodeRoomId } from './createClassroom.js';
import { requireOwner, requireTeacher } from './ownerAccess.js';
import { detailsSchema } from './schemas.js';
import { updateClassroom } from './updateClassroom.js';

/**
 * Creates one classroom for each `requestId` of the caller, and resolves to its roomId. The roomId is
 * derived from the `requestId`, so a retry finds the classroom that the first attempt made.
 */
async function createClassroomOnce(services, caller, { requestId, details }, collisionCount = 0) {
  const roomId = encodeRoomId(Buffer.from(hashKey(caller.id, requestId, collisionCount), 'hex'));
  try {
    await storeClassroom(services, caller, { ...details, roomId });
    return roomId;
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }

  const { firestore } = services;
  const [classroom] = await readDocuments(firestore, getClassroomRefs(firestore, roomId).classroom);
  if (classroom?.ownerTeacherId !== caller.id) {
    return createClassroomOnce(services, caller, { requestId, details }, collisionCount + 1);
  }
  // The teacher may have changed the form after the first response was lost.
  await updateClassroom.handle(services, { ...details, roomId }, caller);
  return roomId;
}

export const createClassroom = {
  schema: detailsSchema.extend({ requestId: idSchema }),

  async handle(services, { requestId, ...details }, caller) {
    requireTeacher(caller);
    return { roomId: await createClassroomOnce(services, caller, { requestId, details }) };
  },
};

export const duplicateClassroom = {
  // Each page of each courseware file is copied. A retry continues where a timeout stopped it.
  options: { timeoutSeconds: 300 },
  schema: detailsSchema.pick({ title: true }).extend({ roomId: roomIdSchema, requestId: idSchema }),

  async handle(services, { roomId: sourceRoomId, requestId, title }, caller) {
    const { firestore } = services;
    const sourceRef = getClassroomRefs(firestore, sourceRoomId).classroom;
    const [source] = await readDocuments(firestore, sourceRef);
    requireOwner(source, caller);

    const details = {
      title,
      mode: source.mode,
      inspectionIntervalSec: source.inspectionIntervalSec,
    };
    const roomId = await createClassroomOnce(services, caller, { requestId, details });
    await copyAllCourseware(services, sourceRoomId, roomId);
    return { roomId };
  },
};
