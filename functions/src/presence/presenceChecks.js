import { PRESENCE_TIMEOUT_MS } from '../../shared/limits.js';
import { runForEach } from '../concurrency.js';
import { createIfAbsent, readDocuments } from '../documents.js';
import { getClassroomRefs, getCollections } from '../references.js';
import { getHeartbeatExpiryMs } from './heartbeats.js';

// presenceChecks/{roomId}.dueAtMs identifies the classroom's one valid task. A task with any other
// dueAtMs is a duplicate or has been replaced, so the chain of tasks never forks.

// Heartbeats that expire close together are handled by one task.
const MIN_CHECK_INTERVAL_MS = 1_000;
// A task this far past its due time is presumed lost.
export const OVERDUE_THRESHOLD_MS = 30_000;

function scheduleCheck({ scheduler }, roomId, dueAtMs) {
  const payload = { roomId, dueAtMs };
  return scheduler.schedule({ name: 'disconnectStaleParticipants', payload, dueAtMs });
}

/** Resolves to when the next check is due, or to null if the classroom is empty and not live. */
async function findNextDueTime(refs, runQuery) {
  const oldestHeartbeats = await runQuery(refs.heartbeats.orderBy('lastSeenAt').limit(1));
  if (!oldestHeartbeats.empty) {
    const expiryMs = getHeartbeatExpiryMs(oldestHeartbeats.docs[0].data());
    return Math.max(expiryMs, Date.now() + MIN_CHECK_INTERVAL_MS);
  }
  const classroom = await runQuery(refs.classroom);
  return classroom.get('state') === 'live' ? Date.now() + PRESENCE_TIMEOUT_MS : null;
}

/** Replaces the check that was due at `dueAtMs` with the next one, or ends the chain. */
export async function advancePresenceCheck(services, { roomId, dueAtMs }) {
  const refs = getClassroomRefs(services.firestore, roomId);
  const unlockedDueAtMs = await findNextDueTime(refs, query => query.get());

  const nextDueAtMs = await services.firestore.runTransaction(async transaction => {
    const [check] = await readDocuments(transaction, refs.presenceCheck);
    if (check?.dueAtMs !== dueAtMs) return null;

    // Only ending the chain locks the heartbeats: a concurrent join relies on the chain continuing.
    const result =
      unlockedDueAtMs ?? (await findNextDueTime(refs, query => transaction.get(query)));
    if (result === null) transaction.delete(refs.presenceCheck);
    else transaction.update(refs.presenceCheck, { dueAtMs: result });
    return result;
  });

  if (nextDueAtMs !== null) await scheduleCheck(services, roomId, nextDueAtMs);
}

/** Starts the classroom's chain of checks, or replaces its lost task. Otherwise it only reads. */
export async function ensurePresenceCheck(services, roomId) {
  const { presenceCheck } = getClassroomRefs(services.firestore, roomId);
  const [check] = await readDocuments(services.firestore, presenceCheck);

  if (!check) {
    // Soon, because a chain that failed to start may have left stale heartbeats behind.
    const dueAtMs = Date.now() + MIN_CHECK_INTERVAL_MS;
    const isCreated = await createIfAbsent(presenceCheck, { dueAtMs });
    if (isCreated) await scheduleCheck(services, roomId, dueAtMs);
  } else if (check.dueAtMs < Date.now() - OVERDUE_THRESHOLD_MS) {
    await advancePresenceCheck(services, { roomId, dueAtMs: check.dueAtMs });
  }
}

/** Live classrooms are included in case a join crashed before it could start the chain. */
export async function restartPresenceChecks(services) {
  const { classrooms, presenceChecks } = getCollections(services.firestore);
  const results = await Promise.all([
    presenceChecks.where('dueAtMs', '<', Date.now() - OVERDUE_THRESHOLD_MS).get(),
    classrooms.where('state', '==', 'live').select().get(),
  ]);
  const roomIds = new Set(results.flatMap(result => result.docs.map(snapshot => snapshot.id)));
  await runForEach(roomIds, roomId => ensurePresenceCheck(services, roomId));
}
