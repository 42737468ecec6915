import { z } from 'zod';

import { AccountStatus, MAX_PASSWORDS_PER_CALL } from '../../shared/accounts.js';
import { ErrorReason } from '../../shared/errorReasons.js';
import { getCredentialRef } from '../accounts/credentials.js';
import { HASHING_FUNCTION_OPTIONS, hashPassword } from '../accounts/passwords.js';
import { getRevocationFields } from '../accounts/revocations.js';
import { passwordSchema } from '../accounts/schemas.js';
import { getThrottleRef } from '../accounts/signInThrottle.js';
import { idSchema } from '../calls/schemas.js';
import { requireAdmin, requireOtherAccounts, runAdminTransaction } from './adminAccess.js';

export const resetPasswords = {
  options: HASHING_FUNCTION_OPTIONS,
  schema: z.object({
    batchId: idSchema,
    accounts: z
      .array(z.object({ id: idSchema, password: passwordSchema }))
      .min(1)
      .max(MAX_PASSWORDS_PER_CALL),
  }),

  async handle(services, { batchId, accounts: requests }, caller) {
    const { firestore } = services;
    const accountIds = requests.map(({ id }) => id);
    requireAdmin(caller);
    requireOtherAccounts(accountIds, caller);
    const passwordHashes = await Promise.all(
      requests.map(({ password }) => hashPassword(password))
    );

    function update({ transaction, accounts, recordRevocation }) {
      for (const account of accounts) {
        const credentialRef = getCredentialRef(firestore, account.loginId);
        const passwordHash = passwordHashes[accountIds.indexOf(account.id)];
        transaction.update(credentialRef, { passwordHash, batchId, deviceHashes: [] });
        transaction.delete(getThrottleRef(firestore, credentialRef.id, null));
        transaction.update(account.ref, {
          ...getRevocationFields(account, ErrorReason.PASSWORD_CHANGED),
          unsavedPasswordBatchId: batchId,
        });
      }
      recordRevocation(transaction, accounts);
      return accounts.map(({ id }) => id);
    }

    const resetIds = await runAdminTransaction(services, caller, accountIds, update);
    return accountIds.map(id => ({
      status: resetIds.includes(id) ? AccountStatus.RESET : AccountStatus.NOT_FOUND,
    }));
  },
};
