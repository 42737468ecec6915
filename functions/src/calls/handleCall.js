import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ErrorReason } from '../../shared/errorReasons.js';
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
  if (account?.disabled)
    throw new Refusal(ErrorReason.ACCOUNT_DISABLED, 'The account is disabled.');

  const authTime = auth.token.auth_time;
  if (!account || authTime < account.tokensValidAfter.seconds) {
    throw new Refusal(ErrorReason.SIGN_IN_REQUIRED, 'The ID token has been revoked.');
  }
  return { ...account, id: auth.uid, authTime };
}

async function authenticateIfPossible(services, auth) {
  try {
    return await authenticate(services, auth);
  } catch (error) {
    const reason = error.details?.reason;
    if (reason === ErrorReason.SIGN_IN_REQUIRED || reason === ErrorReason.ACCOUNT_DISABLED) {
      return null;
    }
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
