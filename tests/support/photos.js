import { buffer } from 'node:stream/consumers';

import { getClassroomPrefix } from '@chalkbell/functions/shared/fileKeys';
import { getPhotoKey } from '@chalkbell/functions/shared/inspection';
import { Timestamp } from 'firebase-admin/firestore';

import { createDevFileStore } from '../../dev/fileStore/diskFileStore.js';
import { firestore } from './admin.js';

const fileStore = createDevFileStore();

const getKey = ({ roomId, lessonId }, { id }) =>
  getPhotoKey({ roomId, lessonId, participantId: id });

export function listClassroomFiles({ roomId }) {
  return fileStore.list(getClassroomPrefix(roomId));
}

/** Resolves to the bytes of the student's stored photo, or to null. */
export function readStoredPhoto(classroom, student) {
  return fileStore.read(getKey(classroom, student)).then(buffer, () => null);
}

export function setInspectionInterval({ roomId }, inspectionIntervalSec) {
  return firestore.doc(`classrooms/${roomId}`).update({ inspectionIntervalSec });
}

/** Moves the start of the running inspection back, as if its first round had passed. */
export function skipFirstRound({ roomId }) {
  const inspectionStartedAt = Timestamp.fromMillis(Date.now() - 150_000);
  return firestore.doc(`classrooms/${roomId}`).update({ inspectionStartedAt });
}

/** Stores a photo's record as the student's device would. With null `bytes`, its file is missing. */
export async function storePhoto(classroom, student, bytes) {
  const key = getKey(classroom, student);
  if (bytes)
    await fileStore.write({ key, body: bytes, contentType: 'image/jpeg', size: bytes.length });
  await firestore.doc(`classrooms/${classroom.roomId}/inspectionPhotos/${student.id}`).set({
    classroomId: classroom.roomId,
    lessonId: classroom.lessonId,
    participantId: student.id,
    fileKey: key,
    takenAt: Timestamp.now(),
  });
}

/** Stores a connected student who has no device, and so no heartbeat that could go stale. */
export async function storeStudent({ roomId, lessonId }, { id, displayName, ...fields }) {
  await firestore.doc(`classrooms/${roomId}/participants/${id}`).set({
    accountId: id,
    displayName,
    lessonId,
    classRole: 'student',
    connected: true,
    connectedAt: Timestamp.now(),
    stage: 'none',
    handRaised: false,
    hasCameraAccess: true,
    hasMicrophoneAccess: true,
    ...fields,
  });
  return { id, displayName };
}
