import { Timestamp } from 'firebase-admin/firestore';

import { runBestEffort, runForEach } from '../concurrency.js';
import { removeFromClassrooms } from './removeFromClassrooms.js';

// Twice a function's 60 s timeout: a join that was authenticated before the revocation has ended.
export const REVOCATION_LIFETIME_MS = 120_000;

const getRevocations = firestore => firestore.collection('accountRevocations');

/** The update that revokes every token of `account`. Its devices show the ErrorReason `reason`. */
export function getRevocationFields(account, reason) {
  const seconds = Math.max(Timestamp.now().seconds, account.tokensValidAfter.seconds) + 1;
  return { tokensValidAfter: new Timestamp(seconds, 0), revocationReason: reason };
}

/**
 * Resolves to the result of `commit(recordRevocation)`, whose transaction passes the accounts that
 * it revokes to `recordRevocation(transaction, accounts, options)`. Then removes them from their
 * classes, and replaces those classes' media rooms unless `options.shouldReplaceMediaRooms` is false.
 */
export async function runRevocation(services, commit) {
  const revocationRef = getRevocations(services.firestore).doc();
  const result = await commit((transaction, accounts, { shouldReplaceMediaRooms = true } = {}) => {
    if (accounts.length === 0) return;
    const accountIds = accounts.map(account => account.id);
    transaction.set(revocationRef, {
      accountIds,
      revokedAt: Timestamp.now(),
      shouldReplaceMediaRooms,
    });
  });

  await runBestEffort(`apply revocation ${revocationRef.id}`, async () => {
    const snapshot = await revocationRef.get();
    if (snapshot.exists) await removeFromClassrooms(services, snapshot);
  });
  return result;
}

/** Applies each revocation again, to catch a call that failed and a join that was in flight. */
export async function sweepRevocations(services) {
  const revocations = await getRevocations(services.firestore).get();
  await runForEach(revocations.docs, async snapshot => {
    const isExpired = snapshot.get('revokedAt').toMillis() + REVOCATION_LIFETIME_MS <= Date.now();
    await removeFromClassrooms(services, snapshot);
    if (isExpired) await snapshot.ref.delete();
  });
}
