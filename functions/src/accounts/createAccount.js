import { randomUUID } from 'node:crypto';

import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { idSchema, parseInput } from '../calls/schemas.js';
import { getCollections } from '../references.js';
import { getCredentialRef } from './credentials.js';
import { createProfileSchema } from './schemas.js';

const accountSchema = createProfileSchema({
  id: idSchema.default(() => randomUUID()),
  schoolId: idSchema,
  disabled: z.boolean().default(false),
  unsavedPasswordBatchId: idSchema.nullable().default(null),
});

export function createLoginIdRefusal(loginId) {
  return new Refusal(ErrorReason.LOGIN_ID_TAKEN, `loginId "${loginId}" is already in use.`);
}

/**
 * Creates an account and resolves to it with its `id`, which is random unless it is given.
 * `passwordHash` comes from hashPassword. The first sign-in creates the Authentication user.
 * Writes that are already in `writeBatch` are committed with the account, or not at all.
 */
export async function createAccount(
  { firestore },
  { passwordHash, batchId = null, ...fields },
  writeBatch = firestore.batch()
) {
  const { id, ...account } = parseInput(accountSchema, fields);
  const accountRef = getCollections(firestore).accounts.doc(id);
  const credential = { accountId: id, passwordHash, batchId, deviceHashes: [] };
  try {
    await writeBatch
      .create(accountRef, {
        ...account,
        lastSignInAt: null,
        tokensValidAfter: Timestamp.fromMillis(0),
      })
      .create(getCredentialRef(firestore, account.loginId), credential)
      .commit();
  } catch (error) {
    throw error.code === GrpcStatus.ALREADY_EXISTS ? createLoginIdRefusal(account.loginId) : error;
  }
  return { ...account, id };
}
