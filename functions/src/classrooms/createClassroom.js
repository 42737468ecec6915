import { randomInt, randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ROOM_ID_LENGTH } from '../../shared/roomCode.js';
import { parseInput, roomIdSchema } from '../calls/schemas.js';
import { getClassroomRefs } from '../references.js';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const DEFAULT_INSPECTION_INTERVAL_SEC = 120;

function generateRoomId() {
  const pickCharacter = () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)];
  return Array.from({ length: ROOM_ID_LENGTH }, pickCharacter).join('');
}

const classroomSchema = z.object({
  roomId: roomIdSchema.default(generateRoomId),
  title: z.string().trim().min(1).max(200),
  mode: z.enum(['interactive', 'broadcast']),
});

/**
 * Creates a scheduled classroom that the account `owner` owns, and resolves to it with its `roomId`.
 * Rejects, and overwrites nothing, if the `roomId` is in use.
 */
export async function createClassroom({ firestore }, owner, fields) {
  const { roomId, title, mode } = parseInput(classroomSchema, fields);
  const classroom = {
    title,
    mode,
    schoolId: owner.schoolId,
    ownerTeacherId: owner.id,
    ownerName: owner.displayName,
    state: 'scheduled',
    leadTeacherId: null,
    handsAllowed: true,
    chatAllowed: true,
    inspectionOn: false,
    inspectionIntervalSec: DEFAULT_INSPECTION_INTERVAL_SEC,
    lessonId: randomUUID(),
    startedAt: null,
  };
  await getClassroomRefs(firestore, roomId).classroom.create({
    ...classroom,
    createdAt: FieldValue.serverTimestamp(),
  });
  return { ...classroom, roomId };
}
