import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { sessionSchema } from '../calls/schemas.js';
import { readDocuments } from '../documents.js';
import { getClassroomRefs } from '../references.js';
import { callMediaServer, readLiveParticipant } from './mediaAccess.js';
import { ensureMediaRoom } from './mediaRooms.js';

/** Resolves to a subscriber's token. `tokenOptions` are `participantId` and an optional `lifetimeMs`. */
export async function issueLessonToken(services, { roomId, lessonId, ...tokenOptions }) {
  const { firestore, mediaServer } = services;
  const refs = getClassroomRefs(firestore, roomId);
  const room = await ensureMediaRoom(services, { roomId, lessonId });
  const token = await callMediaServer(() => mediaServer.issueToken({ room, ...tokenOptions }));

  const [classroom] = await readDocuments(firestore, refs.classroom);
  if (classroom?.lessonId === lessonId) return token;

  // The lesson finished meanwhile, and issueToken may have created the room again after its cleanup.
  await callMediaServer(() => mediaServer.destroyRoom(room));
  await refs.mediaRooms.doc(lessonId).delete();
  throw new Refusal(ErrorReason.NOT_CONNECTED, 'The lesson finished during the call.');
}

export const mediaToken = {
  schema: sessionSchema,

  async handle(services, { roomId, sessionId }, caller) {
    const refs = getClassroomRefs(services.firestore, roomId);
    const { lessonId } = await readLiveParticipant(services.firestore, refs, sessionId, caller);
    return issueLessonToken(services, { roomId, lessonId, participantId: caller.id });
  },
};
