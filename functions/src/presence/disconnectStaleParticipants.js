import { Timestamp } from 'firebase-admin/firestore';

import { PRESENCE_TIMEOUT_MS } from '../../shared/limits.js';
import { runForEach } from '../concurrency.js';
import { readDocuments } from '../documents.js';
import { finishLessonIfAbandoned } from '../lessons/teacherAbsence.js';
import { destroyCutSessions } from '../media/mediaSessions.js';
import { getClassroomRefs } from '../references.js';
import { disconnectParticipant, readPresence } from './disconnect.js';
import { isHeartbeatStale } from './heartbeats.js';
import { advancePresenceCheck } from './presenceChecks.js';

async function disconnectIfStale(services, roomId, participantId) {
  const refs = getClassroomRefs(services.firestore, roomId);
  const hasCutFeed = await services.firestore.runTransaction(async transaction => {
    const presence = await readPresence(transaction, refs, participantId);
    // A heartbeat or a rejoin may have arrived since the query.
    if (!presence.heartbeat || !isHeartbeatStale(presence.heartbeat)) return false;
    await disconnectParticipant(transaction, refs, presence);
    return presence.feed !== undefined;
  });
  if (hasCutFeed) await destroyCutSessions(services, roomId);
}

/** The task of the classroom's presence check that is due at `dueAtMs`. */
export async function disconnectStaleParticipants(services, { roomId, dueAtMs }) {
  const refs = getClassroomRefs(services.firestore, roomId);
  const staleBefore = Timestamp.fromMillis(Date.now() - PRESENCE_TIMEOUT_MS);
  const [[check], staleHeartbeats] = await Promise.all([
    readDocuments(services.firestore, refs.presenceCheck),
    refs.heartbeats.where('lastSeenAt', '<=', staleBefore).get(),
  ]);
  if (check?.dueAtMs !== dueAtMs) return;

  await runForEach(staleHeartbeats.docs, ({ id }) => disconnectIfStale(services, roomId, id));
  await finishLessonIfAbandoned(services, roomId);
  await advancePresenceCheck(services, { roomId, dueAtMs });
}
