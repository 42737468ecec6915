import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  AccountStatus,
  getGroupsProblem,
  MAX_PASSWORDS_PER_CALL,
  normalizeLoginId,
} from '../../shared/accounts.js';
import { ErrorReason } from '../../shared/errorReasons.js';
import { createAccount } from '../accounts/createAccount.js';
import { getCredentialRef } from '../accounts/credentials.js';
import { HASHING_FUNCTION_OPTIONS, hashPassword } from '../accounts/passwords.js';
import { createProfileSchema, passwordSchema } from '../accounts/schemas.js';
import { idSchema } from '../calls/schemas.js';
import { readDocuments } from '../documents.js';
import { getCollections } from '../references.js';
import { requireAdmin } from './adminAccess.js';

/** Resolves to the result for an id that is in use, or to null for a free one. */
async function resolveExisting(firestore, request, { schoolId, batchId }) {
  const [credential] = await readDocuments(firestore, getCredentialRef(firestore, request.loginId));
  if (!credential) return null;

  const accountRef = getCollections(firestore).accounts.doc(credential.accountId);
  const [account] = await readDocuments(firestore, accountRef);
  if (!account) return null;
  if (account.schoolId !== schoolId) return { status: AccountStatus.OTHER_SCHOOL };
  // An earlier attempt of this call created the account, with this password.
  if (credential.batchId === batchId) return { status: AccountStatus.CREATED, id: accountRef.id };

  // A school that imports one file per class lists the same person in several files.
  const { displayName, role, groups } = account;
  const newGroups = request.groups.filter(group => !groups.includes(group));
  const isSamePerson = displayName === request.displayName && role === request.role;
  if (isSamePerson && newGroups.length > 0 && !getGroupsProblem([...groups, ...newGroups])) {
    await accountRef.update({ groups: FieldValue.arrayUnion(...newGroups) });
  }
  return { status: AccountStatus.EXISTS, existingAccount: { displayName, role } };
}

async function createIfMissing(services, request, batch) {
  const existingResult = await resolveExisting(services.firestore, request, batch);
  if (existingResult) return existingResult;

  const { password, isPasswordGenerated, ...profile } = request;
  try {
    const { id } = await createAccount(services, {
      ...profile,
      ...batch,
      passwordHash: await hashPassword(password),
      unsavedPasswordBatchId: isPasswordGenerated ? batch.batchId : null,
    });
    return { status: AccountStatus.CREATED, id };
  } catch (error) {
    if (error.details?.reason !== ErrorReason.LOGIN_ID_TAKEN) throw error;
    // A concurrent call took the id while the password was being hashed.
    const concurrentResult = await resolveExisting(services.firestore, request, batch);
    if (!concurrentResult) throw error;
    return concurrentResult;
  }
}

/** Creates each of `accounts` in `schoolId` unless its id is in use. Resolves to a result for each. */
export async function createSchoolAccounts(services, schoolId, { batchId, accounts }) {
  const creations = accounts.map(request =>
    createIfMissing(services, request, { schoolId, batchId })
  );
  // A failure must not end the call while other writes are in flight.
  await Promise.allSettled(creations);
  return Promise.all(creations);
}

function hasDistinctLoginIds(accounts) {
  return new Set(accounts.map(({ loginId }) => normalizeLoginId(loginId))).size === accounts.length;
}

const requestSchema = createProfileSchema({
  password: passwordSchema,
  isPasswordGenerated: z.boolean(),
});

export const createAccounts = {
  options: HASHING_FUNCTION_OPTIONS,
  schema: z.object({
    batchId: idSchema,
    accounts: z
      .array(requestSchema)
      .min(1)
      .max(MAX_PASSWORDS_PER_CALL)
      .refine(hasDistinctLoginIds, { message: 'accounts repeats a loginId.' }),
  }),

  handle(services, input, caller) {
    requireAdmin(caller);
    return createSchoolAccounts(services, caller.schoolId, input);
  },
};
