import { ErrorReason } from '../../shared/errorReasons.js';
import {
  getLessonPhotoPrefix,
  getPhotoKey,
  MAX_PHOTO_BYTES,
  PHOTO_CONTENT_TYPE,
  PHOTO_URL_LIFETIME_SEC,
} from '../../shared/inspection.js';
import { Refusal } from '../calls/refusals.js';
import { isInCurrentLesson, requireLead, requireSameSchool } from '../classrooms/access.js';
import { readDocuments } from '../documents.js';
import { getClassroomRefs } from '../references.js';
import { getPhotoRecords } from './references.js';

/** Resolves to the classroom and the caller's participant, who joined with this sign-in. */
async function readMembership({ firestore }, roomId, caller) {
  const refs = getClassroomRefs(firestore, roomId);
  const [classroom, participant] = await readDocuments(
    firestore,
    refs.classroom,
    refs.participants.doc(caller.id)
  );
  requireSameSchool(classroom, caller);
  if (!isInCurrentLesson(participant, classroom) || participant.authTime !== caller.authTime) {
    throw new Refusal(ErrorReason.NOT_CONNECTED, 'The caller has not joined this lesson.');
  }
  return { classroom, participant };
}

function requireOwnPhotoKey(key, { roomId, lessonId }, caller) {
  if (key !== getPhotoKey({ roomId, lessonId, participantId: caller.id })) {
    throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, "key is not the caller's photo key.");
  }
}

/** The FileStore policy for inspection photos: a student writes their own, and the lead reads. */
export const photoFiles = {
  uploadLifetimeSec: PHOTO_URL_LIFETIME_SEC,
  downloadLifetimeSec: PHOTO_URL_LIFETIME_SEC,
  cacheControl: 'no-store',

  async authorizeUpload(services, { roomId, key, contentType, size }, caller) {
    if (contentType !== PHOTO_CONTENT_TYPE || size > MAX_PHOTO_BYTES) {
      const message = `A photo must be ${PHOTO_CONTENT_TYPE} of at most ${MAX_PHOTO_BYTES} bytes.`;
      throw new Refusal(ErrorReason.INVALID_INPUT, message);
    }
    const { classroom, participant } = await readMembership(services, roomId, caller);
    requireOwnPhotoKey(key, { roomId, lessonId: classroom.lessonId }, caller);
    if (participant.classRole !== 'student') {
      throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, 'Only students are photographed.');
    }
    if (!participant.connected) {
      throw new Refusal(ErrorReason.NOT_CONNECTED, 'The caller is not connected to this lesson.');
    }
    if (!classroom.inspectionOn) {
      throw new Refusal(ErrorReason.INSPECTION_OFF, 'inspectionOn is false.');
    }
  },

  async authorizeDownload(services, { roomId, keys }, caller) {
    const { classroom } = await readMembership(services, roomId, caller);
    requireLead(classroom, caller);
    const prefix = getLessonPhotoPrefix({ roomId, lessonId: classroom.lessonId });
    if (!keys.every(key => key.startsWith(prefix))) {
      throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, 'keys must belong to the current lesson.');
    }
  },

  /** Needs no membership: a student withdraws an upload that completed as they left the lesson. */
  async remove({ firestore, fileStore }, { roomId, key }, caller) {
    requireOwnPhotoKey(key, { roomId, lessonId: key.split('/').at(-2) }, caller);
    const recordRef = getPhotoRecords(firestore, roomId).doc(caller.id);
    await Promise.all([
      fileStore.remove(key),
      firestore.runTransaction(async transaction => {
        const [record] = await readDocuments(transaction, recordRef);
        if (record?.fileKey === key) transaction.delete(recordRef);
      }),
    ]);
  },
};
