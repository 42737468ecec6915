import {
  getSourceKey,
  MAX_MEDIA_BYTES,
  SOURCE_CONTENT_TYPE,
} from '../../shared/coursewareUploads.js';
import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { idSchema, parseInput } from '../calls/schemas.js';
import { scheduleCleanup } from './fileCleanup.js';
import { readAsOwner, requireCapacity } from './records.js';

function refuseAccess() {
  throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, 'Only the converter uses an uploaded source.');
}

/** The FileStore policy for a teacher's original file, which its owner can write and nobody read. */
export const uploadFiles = {
  // The upload only has to begin in this time.
  uploadLifetimeSec: 5 * 60,
  authorizeDownload: refuseAccess,
  remove: refuseAccess,

  async authorizeUpload({ firestore }, { roomId, key, contentType, size }, caller) {
    const address = { roomId, coursewareId: parseInput(idSchema, key.split('/').at(-2)) };
    if (key !== getSourceKey(address)) {
      throw new Refusal(ErrorReason.INVALID_INPUT, 'key must end with "<coursewareId>/source".');
    }
    if (contentType !== SOURCE_CONTENT_TYPE || size > MAX_MEDIA_BYTES) {
      const message = `A source must be ${SOURCE_CONTENT_TYPE} of at most ${MAX_MEDIA_BYTES} bytes.`;
      throw new Refusal(ErrorReason.INVALID_INPUT, message);
    }
    const { classroom, record } = await readAsOwner(firestore, firestore, address, caller);
    if (record) throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, 'coursewareId is in use.');
    await requireCapacity(firestore, roomId, classroom);
    await scheduleCleanup(firestore, address);
  },
};
