import { runBestEffort, runForEach } from '../concurrency.js';
import { getClassroomRefs } from '../references.js';

// mediaSessions/{feedId} is written before its negotiation and deleted after its session is
// destroyed. A committed session may live only while its participant's feed has that feedId. So a
// transaction cuts a feed by deleting the feed's document, and no crash can lose track of a session.

// Twice a function's 60 s timeout: the call that negotiates the session has certainly ended.
export const NEGOTIATION_TIMEOUT_MS = 120_000;

export async function destroyMediaSession({ mediaServer }, mediaSessionRef, session) {
  await mediaServer.destroySession(session);
  await mediaSessionRef.delete();
}

// The feed is read after the session. A feedId is never reused, so a mismatch is final.
async function isOrphaned({ firestore }, snapshot) {
  const { classroomId, participantId, isPending, createdAt } = snapshot.data();
  if (isPending) return createdAt.toMillis() + NEGOTIATION_TIMEOUT_MS <= Date.now();
  const feed = await getClassroomRefs(firestore, classroomId).feeds.doc(participantId).get();
  return feed.get('feedId') !== snapshot.id;
}

async function destroyOrphanedSessions(services, query) {
  const sessions = await query.get();
  await runForEach(sessions.docs, async snapshot => {
    if (await isOrphaned(services, snapshot)) {
      await destroyMediaSession(services, snapshot.ref, snapshot.get('session'));
    }
  });
}

/** Call after a commit that deleted or replaced a feed in the classroom. It never rejects. */
export function destroyCutSessions(services, roomId) {
  const { mediaSessions } = getClassroomRefs(services.firestore, roomId);
  return runBestEffort(`destroy media sessions in ${roomId}`, () =>
    destroyOrphanedSessions(services, mediaSessions)
  );
}

export function sweepMediaSessions(services) {
  return destroyOrphanedSessions(services, services.firestore.collectionGroup('mediaSessions'));
}
