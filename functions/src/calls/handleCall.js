import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ErrorReason } from '../../shared/errorReasons.js';
import { getRevocationReason, REVOCATION_REASONS } from '../../shared/revocation.js';
import { readDocuments } from '../documents.js';
import { getCollections } from '../references.js';
import { Refusal } from './refusals.js';
import { parseInput } from './schemas.js';

export const MAX_CALLS_PER_MINUTE = 600;

// Per account and per instance: it stops a runaway client at no cost in Firestore writes.
const rateLimiter = new RateLimiterMemory({ points: MAX_CALLS_PER_MINUTE, duration: 60 });

async function consumeRateLimit(uid) {
  try {
    await rateLimiter.consume(uid);
  } catch {
    throw new Refusal(ErrorReason.RATE_LIMITED, `Over ${MAX_CALLS_PER_MINUTE} calls a minute.`);
  }
}

async function authenticate({ firestore }, auth) {
  if (!auth) throw new Refusal(ErrorReason.SIGN_IN_REQUIRED, 'The call carries no ID token.');
  await consumeRateLimit(auth.uid);

  const [account] = await readDocuments(
    firestore,
    getCollections(firestore).accounts.doc(auth.uid)
  );
  const reason = getRevocationReason(account, auth.token);
  if (reason) throw new Refusal(reason, 'The ID token has been revoked.');
  return { ...account, id: auth.uid, authTime: auth.token.auth_time };
}

async function authenticateIfPossible(services, auth) {
  try {
    return await authenticate(services, auth);
  } catch (error) {
    if (REVOCATION_REASONS.includes(error.details?.reason)) return null;
    throw error;
  }
}

/**
 * Runs one request of `callable`, which is `{schema, isPublic?, handle(services, input, caller)}`.
 * `caller` is the account with its `id` and the token's `authTime`. A public callable gets null
 * in place of a missing, disabled or revoked account.
 */
export async function handleCall(services, callable, request) {
  const caller = callable.isPublic
    ? await authenticateIfPossible(services, request.auth)
    : await authenticate(services, request.auth);
  return callable.handle(services, parseInput(callable.schema, request.data), caller);
}
