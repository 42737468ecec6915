import { serverTimestamp, setDoc } from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import {
  getPhotoKey,
  PHOTO_CONTENT_TYPE,
  PHOTO_UPLOAD_TIMEOUT_MS,
} from '@chalkbell/functions/shared/inspection';

import { convertError } from '../../errors.js';
import { createWriteDeadline, getOwnReference } from '../documents.js';

/** True if the file may be stored although the student could no longer be photographed. */
function shouldWithdrawPhoto({ reason, details }) {
  return (
    reason === ErrorReason.WRITE_REFUSED ||
    (reason === ErrorReason.TRANSFER_CANCELLED && details.hasStarted)
  );
}

/** Stores `bytes` as the user's latest photo, then its record. `signal` cancels the upload. */
export async function uploadPhoto(context, fileStore, { bytes, signal }) {
  const { accountId: participantId, roomId, store } = context;
  const { lessonId } = store.getState();
  const fileKey = getPhotoKey({ roomId, lessonId, participantId });

  try {
    await pTimeout(fileStore.put(fileKey, bytes, PHOTO_CONTENT_TYPE, { signal }), {
      milliseconds: PHOTO_UPLOAD_TIMEOUT_MS,
    });
    await setDoc(getOwnReference(context, 'inspectionPhotos'), {
      classroomId: roomId,
      lessonId,
      participantId,
      fileKey,
      takenAt: serverTimestamp(),
      writeDeadline: createWriteDeadline(store),
    });
  } catch (error) {
    if (shouldWithdrawPhoto(convertError(error))) await fileStore.remove(fileKey);
    throw error;
  }
}
