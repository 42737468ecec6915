import { randomBytes, randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { INSPECTION_INTERVAL_SEC } from '../../shared/classrooms.js';
import { ROOM_ID_LENGTH } from '../../shared/roomCode.js';
import { parseInput, roomIdSchema } from '../calls/schemas.js';
import { getClassroomRefs } from '../references.js';
import { detailsSchema } from './schemas.js';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** `bytes` must be uniformly distributed. 256 is a multiple of 32, so the result is too. */
export function encodeRoomId(bytes) {
  const encodeByte = byte => CROCKFORD_ALPHABET[byte % CROCKFORD_ALPHABET.length];
  return Array.from(bytes.subarray(0, ROOM_ID_LENGTH), encodeByte).join('');
}

const classroomSchema = detailsSchema.extend({
  roomId: roomIdSchema.default(() => encodeRoomId(randomBytes(ROOM_ID_LENGTH))),
  inspectionIntervalSec: detailsSchema.shape.inspectionIntervalSec.default(
    INSPECTION_INTERVAL_SEC.default
  ),
});

/**
 * Creates a scheduled classroom that the account `owner` owns, and resolves to it with its `roomId`.
 * Rejects, and overwrites nothing, if the `roomId` is in use.
 */
export async function createClassroom({ firestore }, owner, fields) {
  const { roomId, ...details } = parseInput(classroomSchema, fields);
  const classroom = {
    ...details,
    schoolId: owner.schoolId,
    ownerTeacherId: owner.id,
    ownerName: owner.displayName,
    state: 'scheduled',
    leadTeacherId: null,
    handsAllowed: true,
    chatAllowed: true,
    inspectionOn: false,
    lessonId: randomUUID(),
    startedAt: null,
  };
  await getClassroomRefs(firestore, roomId).classroom.create({
    ...classroom,
    createdAt: FieldValue.serverTimestamp(),
  });
  return { ...classroom, roomId };
}
