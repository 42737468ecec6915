import { Timestamp } from 'firebase-admin/firestore';

import { VIEWER_TOKEN_LIFETIME_MS } from '../../shared/broadcast.js';
import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { readDocuments } from '../documents.js';

// A lease expires with the media token that it was granted for, and no client can release it. So
// the unexpired leases are the accounts that are able to watch, whatever their clients report.

export function getViewerLeases(refs, lessonId) {
  return refs.lessons.doc(lessonId).collection('viewerLeases');
}

export async function countViewers(leases) {
  const snapshot = await leases.where('expiresAt', '>', Timestamp.now()).count().get();
  return snapshot.data().count;
}

function createLease({ isGranted }) {
  return { isGranted, expiresAt: Timestamp.fromMillis(Date.now() + VIEWER_TOKEN_LIFETIME_MS) };
}

function isActive(lease) {
  return Boolean(lease?.isGranted) && lease.expiresAt.toMillis() > Date.now();
}

/** Runs `write(transaction)` unless another call of the same account has been granted the lease. */
function writeUnlessActive(leaseRef, write) {
  return leaseRef.firestore.runTransaction(async transaction => {
    const [lease] = await readDocuments(transaction, leaseRef);
    if (!isActive(lease)) write(transaction);
  });
}

/**
 * Resolves if the account holds a lease or has reserved one, and otherwise refuses. A reservation
 * is written before it is counted, so concurrent callers never exceed `viewerLimit` and lock no
 * shared document. Callers who race for the last leases can all be refused, and try again.
 */
export async function reserveLease(leaseRef, viewerLimit) {
  const [lease] = await readDocuments(leaseRef.firestore, leaseRef);
  if (isActive(lease)) return;

  const hasReservation = lease !== undefined && lease.expiresAt.toMillis() > Date.now();
  if (hasReservation || (await countViewers(leaseRef.parent)) < viewerLimit) {
    const reservation = createLease({ isGranted: false });
    await writeUnlessActive(leaseRef, transaction => transaction.set(leaseRef, reservation));
    if ((await countViewers(leaseRef.parent)) <= viewerLimit) return;
    await cancelReservation(leaseRef);
  }
  throw new Refusal(ErrorReason.CLASSROOM_FULL, `The viewer limit of ${viewerLimit} is reached.`);
}

export function cancelReservation(leaseRef) {
  return writeUnlessActive(leaseRef, transaction => transaction.delete(leaseRef));
}

export function grantLease(leaseRef) {
  return leaseRef.set(createLease({ isGranted: true }));
}
