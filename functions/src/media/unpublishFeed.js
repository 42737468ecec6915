import { idSchema, sessionSchema } from '../calls/schemas.js';
import { isCurrentSession } from '../classrooms/access.js';
import { readDocuments } from '../documents.js';
import { getClassroomRefs } from '../references.js';
import { destroyCutSessions } from './mediaSessions.js';

export const unpublishFeed = {
  schema: sessionSchema.extend({ feedId: idSchema }),

  async handle(services, { roomId, sessionId, feedId }, caller) {
    const refs = getClassroomRefs(services.firestore, roomId);
    const feedRef = refs.feeds.doc(caller.id);

    const hasCutFeed = await services.firestore.runTransaction(async transaction => {
      const [participant, feed] = await readDocuments(
        transaction,
        refs.participants.doc(caller.id),
        feedRef
      );
      const isCurrent = isCurrentSession(participant, sessionId, caller) && feed?.feedId === feedId;
      if (isCurrent) transaction.delete(feedRef);
      return isCurrent;
    });

    if (hasCutFeed) await destroyCutSessions(services, roomId);
  },
};
