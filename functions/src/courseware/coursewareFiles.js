import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { requireSameSchool } from '../classrooms/access.js';
import { readDocuments } from '../documents.js';
import { getClassroomRefs } from '../references.js';

const DOWNLOAD_LIFETIME_SEC = 4 * 60 * 60;

function refuseWrite() {
  throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, 'Only the converter writes these files.');
}

/** The FileStore policy for converted courseware. */
export const coursewareFiles = {
  downloadLifetimeSec: DOWNLOAD_LIFETIME_SEC,
  cacheControl: `private, max-age=${DOWNLOAD_LIFETIME_SEC}`,
  authorizeUpload: refuseWrite,
  remove: refuseWrite,

  async authorizeDownload({ firestore }, { roomId }, caller) {
    const [classroom] = await readDocuments(
      firestore,
      getClassroomRefs(firestore, roomId).classroom
    );
    requireSameSchool(classroom, caller);
    if (![classroom.ownerTeacherId, classroom.leadTeacherId].includes(caller.id)) {
      throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, 'The caller is neither owner nor lead.');
    }
  },
};
