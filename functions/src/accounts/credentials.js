import { normalizeLoginId } from '../../shared/accounts.js';
import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { readDocuments } from '../documents.js';
import { hashKey } from '../hashKey.js';
import { getCollections } from '../references.js';
import { UNMATCHABLE_PASSWORD_HASH, verifyPassword } from './passwords.js';
import { countSignInAttempt, getThrottleRef } from './signInThrottle.js';

const MAX_KNOWN_DEVICE_COUNT = 10;

// An unknown loginId takes the same reads, write and hash as a wrong password.
const UNKNOWN_CREDENTIAL = { passwordHash: UNMATCHABLE_PASSWORD_HASH, deviceHashes: [] };

/** The id is a hash, because a `loginId` may contain characters that a document id cannot. */
export function getCredentialRef(firestore, loginId) {
  return getCollections(firestore).credentials.doc(hashKey(normalizeLoginId(loginId)));
}

function createMismatchRefusal() {
  return new Refusal(ErrorReason.WRONG_CREDENTIALS, 'loginId and password do not match.');
}

function addKnownDevice(deviceHashes, deviceHash) {
  const otherHashes = deviceHashes.filter(hash => hash !== deviceHash);
  return [deviceHash, ...otherHashes].slice(0, MAX_KNOWN_DEVICE_COUNT);
}

/** Checks the password under the sign-in throttle. Pass the result to commitVerification. */
export async function verifyCredentials(firestore, { loginId, password, deviceId }) {
  const credentialRef = getCredentialRef(firestore, loginId);
  const [credential = UNKNOWN_CREDENTIAL] = await readDocuments(firestore, credentialRef);
  const deviceHash = hashKey(credentialRef.id, deviceId);
  const knownDeviceHash = credential.deviceHashes.includes(deviceHash) ? deviceHash : null;
  const throttleRef = getThrottleRef(firestore, credentialRef.id, knownDeviceHash);

  await countSignInAttempt(firestore, throttleRef);
  if (!(await verifyPassword(password, credential.passwordHash))) throw createMismatchRefusal();
  return { credential, credentialRef, deviceHash, throttleRef };
}

/**
 * Resets the throttle and resolves to the result of `update(transaction, account, credentialRef)`.
 * Refuses if the password was replaced or the account deleted while the hash was being computed.
 */
export function commitVerification(firestore, verification, update) {
  const { credentialRef, deviceHash, throttleRef } = verification;
  const { accountId, passwordHash } = verification.credential;
  const accountRef = getCollections(firestore).accounts.doc(accountId);

  return firestore.runTransaction(async transaction => {
    const [credential, account] = await readDocuments(transaction, credentialRef, accountRef);
    if (credential?.passwordHash.key !== passwordHash.key) throw createMismatchRefusal();

    transaction.delete(throttleRef);
    transaction.update(credentialRef, {
      deviceHashes: addKnownDevice(credential.deviceHashes, deviceHash),
    });
    return update(transaction, { ...account, id: accountId, ref: accountRef }, credentialRef);
  });
}
