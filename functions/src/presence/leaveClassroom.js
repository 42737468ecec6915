import { finishBroadcast } from '../broadcast/finishBroadcast.js';
import { sessionSchema } from '../calls/schemas.js';
import { isCurrentSession } from '../classrooms/access.js';
import { destroyCutSessions } from '../media/mediaSessions.js';
import { getClassroomRefs } from '../references.js';
import { readPresence, removeParticipant } from './disconnect.js';

export const leaveClassroom = {
  schema: sessionSchema,

  async handle(services, { roomId, sessionId }, caller) {
    const refs = getClassroomRefs(services.firestore, roomId);

    const presence = await services.firestore.runTransaction(async transaction => {
      const result = await readPresence(transaction, refs, caller.id);
      if (!isCurrentSession(result.participant, sessionId, caller)) return null;

      await removeParticipant(transaction, refs, result);
      return result;
    });
    if (!presence) return;

    const { mode, leadTeacherId, lessonId } = presence.classroom;
    if (presence.feed) await destroyCutSessions(services, roomId);
    if (mode === 'broadcast' && leadTeacherId === caller.id) {
      await finishBroadcast(services, { roomId, lessonId });
    }
  },
};
