import { error as logError } from 'firebase-functions/logger';

import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { isCurrentSession, isInCurrentLesson, requireSameSchool } from '../classrooms/access.js';
import { readDocuments } from '../documents.js';

/** Resolves to the caller's participant, who must be connected to a live lesson as `sessionId`. */
export async function readLiveParticipant(reader, refs, sessionId, caller) {
  const [classroom, participant] = await readDocuments(
    reader,
    refs.classroom,
    refs.participants.doc(caller.id)
  );
  requireSameSchool(classroom, caller);
  const hasSession = isInCurrentLesson(participant, classroom) && participant.sessionId !== null;
  if (hasSession && !isCurrentSession(participant, sessionId, caller)) {
    throw new Refusal(ErrorReason.SESSION_REPLACED, 'sessionId is not the current session.');
  }
  if (!hasSession || !participant.connected) {
    throw new Refusal(ErrorReason.NOT_CONNECTED, 'The caller is not connected to this lesson.');
  }
  if (classroom.state !== 'live') {
    throw new Refusal(ErrorReason.LESSON_NOT_LIVE, `The classroom is ${classroom.state}.`);
  }
  return participant;
}

/** Awaits a MediaServer `request`. Its error is logged, not returned: it may name a secret id. */
export async function callMediaServer(request) {
  try {
    return await request();
  } catch (error) {
    if (error.isInvalidOffer) {
      throw new Refusal(ErrorReason.INVALID_OFFER, 'The media server refused offerSdp.');
    }
    logError('The media server failed.', error);
    throw new Refusal(ErrorReason.MEDIA_UNAVAILABLE, 'The media server failed.');
  }
}
