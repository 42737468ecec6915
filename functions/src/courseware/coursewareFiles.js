import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { isInCurrentLesson, requireSameSchool } from '../classrooms/access.js';
import { readDocuments } from '../documents.js';
import { getPlaybackRef } from '../playback/playbackDocument.js';
import { getClassroomRefs } from '../references.js';

// A client reuses a URL for half of this, so a player's first URL lasts a whole 60-minute lesson.
const DOWNLOAD_LIFETIME_SEC = 2 * 60 * 60;

function refuseWrite() {
  throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, 'Only the converter writes these files.');
}

function isPlayingFile(playback, keys) {
  return Boolean(playback?.fileKey) && keys.every(key => key.startsWith(playback.fileKey));
}

/** The FileStore policy for converted courseware. */
export const coursewareFiles = {
  downloadLifetimeSec: DOWNLOAD_LIFETIME_SEC,
  cacheControl: `private, max-age=${DOWNLOAD_LIFETIME_SEC}`,
  authorizeUpload: refuseWrite,
  remove: refuseWrite,

  /** The owner and the lead get any file. Other participants get only the one that is playing. */
  async authorizeDownload({ firestore }, { roomId, keys }, caller) {
    const refs = getClassroomRefs(firestore, roomId);
    const [classroom, participant, playback] = await readDocuments(
      firestore,
      refs.classroom,
      refs.participants.doc(caller.id),
      getPlaybackRef(refs)
    );
    requireSameSchool(classroom, caller);
    if ([classroom.ownerTeacherId, classroom.leadTeacherId].includes(caller.id)) return;

    if (!isInCurrentLesson(participant, classroom) || participant.authTime !== caller.authTime) {
      throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, 'The caller has not joined this lesson.');
    }
    if (!isPlayingFile(playback, keys)) {
      throw new Refusal(ErrorReason.FILE_ACCESS_DENIED, 'keys name a file that is not playing.');
    }
  },
};
