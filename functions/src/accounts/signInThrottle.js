import { Timestamp } from 'firebase-admin/firestore';

import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { readDocuments } from '../documents.js';
import { hashKey } from '../hashKey.js';
import { getCollections } from '../references.js';

export const UNTHROTTLED_ATTEMPT_COUNT = 5;
const MAX_DELAY_SEC = 60;
const THROTTLE_LIFETIME_MS = 60 * 60_000;

/**
 * A device that has signed in to the account before has its own counter, so that guesses from
 * other devices cannot lock it out. `knownDeviceHash` is null for all the others, which share one.
 */
export function getThrottleRef(firestore, credentialId, knownDeviceHash) {
  return getCollections(firestore).signInThrottles.doc(hashKey(credentialId, knownDeviceHash));
}

function getDelaySec(failureCount) {
  if (failureCount < UNTHROTTLED_ATTEMPT_COUNT) return 0;
  return Math.min(2 ** (failureCount - UNTHROTTLED_ATTEMPT_COUNT), MAX_DELAY_SEC);
}

function requireUnblocked(throttle) {
  const remainingMs = throttle?.blockedUntil ? throttle.blockedUntil.toMillis() - Date.now() : 0;
  if (remainingMs <= 0) return;
  const retryAfterSec = Math.ceil(remainingMs / 1000);
  throw new Refusal(ErrorReason.SIGN_IN_THROTTLED, `Retry after ${retryAfterSec} s.`, {
    retryAfterSec,
  });
}

/**
 * Refuses a throttled attempt, and counts any other as a failure before its password is checked,
 * so that concurrent guesses cannot all pass. A correct password deletes the counter.
 */
export function countSignInAttempt(firestore, throttleRef) {
  return firestore.runTransaction(async transaction => {
    const [throttle] = await readDocuments(transaction, throttleRef);
    requireUnblocked(throttle);

    const nowMs = Date.now();
    const isCurrent = throttle && throttle.expiresAt.toMillis() > nowMs;
    const failureCount = isCurrent ? throttle.failureCount + 1 : 1;
    const delaySec = getDelaySec(failureCount);
    transaction.set(throttleRef, {
      failureCount,
      blockedUntil: delaySec > 0 ? Timestamp.fromMillis(nowMs + delaySec * 1000) : null,
      expiresAt: Timestamp.fromMillis(nowMs + THROTTLE_LIFETIME_MS),
    });
  });
}
