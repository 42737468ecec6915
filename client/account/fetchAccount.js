import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { getIdTokenResult } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';

import { ClientError, convertError } from '../errors.js';

/**
 * Reads the signed-in account from the server. Rejects with `account-disabled` or `sign-in-required`
 * when the school has revoked the session, which the ID token alone hides for up to an hour.
 */
export async function fetchAccount({ auth, firestore }) {
  const user = auth.currentUser;
  const [snapshot, token] = await Promise.all([
    getDocFromServer(doc(firestore, 'accounts', user.uid)),
    getIdTokenResult(user),
  ]).catch(error => {
    throw convertError(error);
  });

  if (!snapshot.exists()) {
    throw new ClientError(ErrorReason.SIGN_IN_REQUIRED, `accounts/${user.uid} does not exist`);
  }
  const { schoolId, loginId, displayName, role, disabled, tokensValidAfter } = snapshot.data();
  if (disabled) {
    throw new ClientError(ErrorReason.ACCOUNT_DISABLED, `accounts/${user.uid} is disabled`);
  }
  if (tokensValidAfter && Number(token.claims.auth_time) < tokensValidAfter.seconds) {
    throw new ClientError(ErrorReason.SIGN_IN_REQUIRED, 'auth_time precedes tokensValidAfter');
  }
  return { id: user.uid, schoolId, loginId, displayName, role };
}
