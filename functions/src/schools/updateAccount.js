import { ErrorReason } from '../../shared/errorReasons.js';
import { createLoginIdRefusal } from '../accounts/createAccount.js';
import { getCredentialRef } from '../accounts/credentials.js';
import { getRevocationFields } from '../accounts/revocations.js';
import { createProfileSchema } from '../accounts/schemas.js';
import { Refusal } from '../calls/refusals.js';
import { idSchema } from '../calls/schemas.js';
import { readDocuments } from '../documents.js';
import { requireOtherAccounts, runAdminTransaction } from './adminAccess.js';
import { setClassroomOwner, transferClassrooms } from './classroomOwnership.js';

/** Resolves to `{oldRef, newRef, credential}`, or to null if `loginId` keeps the credential's id. */
async function readCredentialMove(firestore, transaction, account, loginId) {
  const oldRef = getCredentialRef(firestore, account.loginId);
  const newRef = getCredentialRef(firestore, loginId);
  if (newRef.isEqual(oldRef)) return null;

  const [credential, otherCredential] = await readDocuments(transaction, oldRef, newRef);
  if (otherCredential) throw createLoginIdRefusal(loginId);
  return { oldRef, newRef, credential };
}

export const updateAccount = {
  schema: createProfileSchema({ accountId: idSchema, newOwnerId: idSchema.nullish() }),

  handle(services, { accountId, newOwnerId, ...profile }, caller) {
    const { firestore } = services;

    async function update({ transaction, accounts, recordRevocation }) {
      const [account] = accounts;
      if (!account) throw new Refusal(ErrorReason.ACCOUNT_NOT_FOUND, 'accountId does not exist.');
      if (!profile.isSchoolAdmin) requireOtherAccounts([accountId], caller);

      const move = await readCredentialMove(firestore, transaction, account, profile.loginId);
      let transferredClassroomCount = 0;
      if (account.role === 'teacher' && profile.role === 'student') {
        const transfer = { accounts, newOwnerId, caller };
        transferredClassroomCount = await transferClassrooms(firestore, transaction, transfer);
      } else if (profile.displayName !== account.displayName) {
        await setClassroomOwner(firestore, transaction, accounts, { ...profile, id: accountId });
      }

      if (move) transaction.delete(move.oldRef).create(move.newRef, move.credential);
      transaction.update(account.ref, profile);
      if (profile.role !== account.role) {
        transaction.update(account.ref, getRevocationFields(account, ErrorReason.ROLE_CHANGED));
        recordRevocation(transaction, accounts);
      }
      return { transferredClassroomCount };
    }

    return runAdminTransaction(services, caller, [accountId], update);
  },
};
