import { ErrorReason } from '../../shared/errorReasons.js';
import { runRevocation } from '../accounts/revocations.js';
import { Refusal } from '../calls/refusals.js';
import { readDocuments } from '../documents.js';
import { getCollections } from '../references.js';

export function requireAdmin(account) {
  if (!account?.isSchoolAdmin || account.disabled) {
    throw new Refusal(ErrorReason.ADMIN_REQUIRED, 'The caller is not a school admin.');
  }
}

/** Together with runAdminTransaction, this keeps a school from losing its last enabled admin. */
export function requireOtherAccounts(accountIds, caller) {
  if (accountIds.includes(caller.id)) {
    throw new Refusal(ErrorReason.OWN_ACCOUNT, 'An admin cannot remove their own access.');
  }
}

/**
 * Resolves to the result of `update({transaction, accounts, recordRevocation})`. `accounts` are
 * those of `accountIds` that exist, each with its `id` and `ref`. The caller's account is read
 * again in the transaction, so that two admins cannot disable each other at the same moment.
 */
export function runAdminTransaction(services, caller, accountIds, update) {
  requireAdmin(caller);
  const { firestore } = services;
  const refs = [caller.id, ...accountIds].map(id => getCollections(firestore).accounts.doc(id));

  return runRevocation(services, recordRevocation =>
    firestore.runTransaction(async transaction => {
      const documents = await readDocuments(transaction, ...refs);
      const [admin, ...targets] = documents.map(
        (account, index) => account && { ...account, id: refs[index].id, ref: refs[index] }
      );
      requireAdmin(admin);
      const accounts = targets.filter(Boolean);
      if (accounts.some(account => account.schoolId !== admin.schoolId)) {
        throw new Refusal(ErrorReason.OTHER_SCHOOL, 'An account belongs to another school.');
      }
      return update({ transaction, accounts, recordRevocation });
    })
  );
}
