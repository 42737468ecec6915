import { sessionSchema } from '../calls/schemas.js';
import { isCurrentSession } from '../classrooms/access.js';
import { destroyCutSessions } from '../media/mediaSessions.js';
import { getClassroomRefs } from '../references.js';
import { readPresence, removeParticipant } from './disconnect.js';

export const leaveClassroom = {
  schema: sessionSchema,

  async handle(services, { roomId, sessionId }, caller) {
    const refs = getClassroomRefs(services.firestore, roomId);

    const hasCutFeed = await services.firestore.runTransaction(async transaction => {
      const presence = await readPresence(transaction, refs, caller.id);
      if (!isCurrentSession(presence.participant, sessionId, caller)) return false;

      await removeParticipant(transaction, refs, presence);
      return presence.feed !== undefined;
    });

    if (hasCutFeed) await destroyCutSessions(services, roomId);
  },
};
