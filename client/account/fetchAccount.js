import { getRevocationReason } from '@chalkbell/functions/shared/revocation';
import { getIdTokenResult } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';

import { ClientError, convertError } from '../errors.js';

/**
 * Reads the signed-in account from the server. Rejects with one of REVOCATION_REASONS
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

  const reason = getRevocationReason(snapshot.data(), token.claims);
  if (reason) throw new ClientError(reason, `The ID token of accounts/${user.uid} is revoked`);

  const { schoolId, loginId, displayName, role } = snapshot.data();
  return { id: user.uid, schoolId, loginId, displayName, role };
}
