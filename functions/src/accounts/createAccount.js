import { randomUUID } from 'node:crypto';

import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { idSchema, parseInput } from '../calls/schemas.js';
import { getCollections } from '../references.js';
import { getCredentialRef, loginIdSchema } from './credentials.js';

const accountSchema = z.object({
  id: idSchema.default(() => randomUUID()),
  schoolId: idSchema,
  loginId: loginIdSchema,
  displayName: z.string().trim().min(1).max(100),
  role: z.enum(['teacher', 'student']),
  disabled: z.boolean().default(false),
  isSchoolAdmin: z.boolean().default(false),
});

/**
 * Creates an account and resolves to it with its `id`, which is random unless it is given.
 * `passwordHash` comes from hashPassword. The first sign-in creates the Authentication user.
 */
export async function createAccount({ firestore }, { passwordHash, ...fields }) {
  const { id, ...account } = parseInput(accountSchema, fields);
  const accountRef = getCollections(firestore).accounts.doc(id);
  const credential = { accountId: id, passwordHash, deviceHashes: [] };
  try {
    await firestore
      .batch()
      .create(accountRef, { ...account, tokensValidAfter: Timestamp.fromMillis(0) })
      .create(getCredentialRef(firestore, account.loginId), credential)
      .commit();
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    throw new Refusal(ErrorReason.INVALID_INPUT, `loginId "${account.loginId}" is already in use.`);
  }
  return { ...account, id };
}
