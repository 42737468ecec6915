import { z } from 'zod';

import { ErrorReason } from '../../shared/errorReasons.js';
import { PASSWORD_LENGTH } from '../../shared/limits.js';
import { Refusal } from '../calls/refusals.js';
import { readDocuments } from '../documents.js';
import { hashKey } from '../hashKey.js';
import { getCollections } from '../references.js';
import { getCredentialRef, loginIdSchema } from './credentials.js';
import { UNMATCHABLE_PASSWORD_HASH, verifyPassword } from './passwords.js';
import { countSignInAttempt, getThrottleRef } from './signInThrottle.js';

const MAX_KNOWN_DEVICE_COUNT = 10;

// An unknown loginId takes the same reads, write and hash as a wrong password.
const UNKNOWN_CREDENTIAL = { passwordHash: UNMATCHABLE_PASSWORD_HASH, deviceHashes: [] };

function addKnownDevice(deviceHashes, deviceHash) {
  const otherHashes = deviceHashes.filter(hash => hash !== deviceHash);
  return [deviceHash, ...otherHashes].slice(0, MAX_KNOWN_DEVICE_COUNT);
}

/** Resolves to the id of the account that `loginId` and `password` belong to. */
async function verifyCredentials(firestore, { loginId, password, deviceId }) {
  const credentialRef = getCredentialRef(firestore, loginId);
  const [credential = UNKNOWN_CREDENTIAL] = await readDocuments(firestore, credentialRef);
  const deviceHash = hashKey(credentialRef.id, deviceId);
  const knownDeviceHash = credential.deviceHashes.includes(deviceHash) ? deviceHash : null;
  const throttleRef = getThrottleRef(firestore, credentialRef.id, knownDeviceHash);

  await countSignInAttempt(firestore, throttleRef);
  if (!(await verifyPassword(password, credential.passwordHash))) {
    throw new Refusal(ErrorReason.WRONG_CREDENTIALS, 'loginId and password do not match.');
  }
  await firestore
    .batch()
    .delete(throttleRef)
    .update(credentialRef, { deviceHashes: addKnownDevice(credential.deviceHashes, deviceHash) })
    .commit();
  return credential.accountId;
}

export const schoolSignIn = {
  isPublic: true,
  schema: z.object({
    loginId: loginIdSchema,
    password: z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max),
    deviceId: z.string().min(16).max(64),
  }),

  async handle({ firestore, auth }, input) {
    const id = await verifyCredentials(firestore, input);
    const [account] = await readDocuments(firestore, getCollections(firestore).accounts.doc(id));
    if (account.disabled)
      throw new Refusal(ErrorReason.ACCOUNT_DISABLED, 'The account is disabled.');

    const { schoolId, loginId, displayName, role } = account;
    return {
      customToken: await auth.createCustomToken(id),
      account: { id, schoolId, loginId, displayName, role },
    };
  },
};
