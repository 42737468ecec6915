import { ErrorReason } from './errorReasons.js';

/** After a refusal for one of these reasons, the client says why and signs out. */
export const REVOCATION_REASONS = [
  ErrorReason.ACCOUNT_DELETED,
  ErrorReason.ACCOUNT_DISABLED,
  ErrorReason.PASSWORD_CHANGED,
  ErrorReason.ROLE_CHANGED,
  ErrorReason.SIGN_IN_REQUIRED,
];

/**
 * The claims of a custom token for `account`. `auth_time` cannot order a sign-in and a revocation
 * within one second, and a custom token can be exchanged for a new `auth_time` for an hour.
 */
export function createTokenClaims(account) {
  return { validAfter: account.tokensValidAfter.seconds };
}

/**
 * Returns why an ID token with `claims` no longer gives access to `account` (undefined once it is
 * deleted), or null. hasValidAccount() in firestore.rules makes the same comparison.
 */
export function getRevocationReason(account, claims) {
  if (!account) return ErrorReason.ACCOUNT_DELETED;
  if (account.disabled) return ErrorReason.ACCOUNT_DISABLED;
  if (Number(claims.validAfter ?? claims.auth_time) >= account.tokensValidAfter.seconds)
    return null;
  return account.revocationReason ?? ErrorReason.SIGN_IN_REQUIRED;
}
