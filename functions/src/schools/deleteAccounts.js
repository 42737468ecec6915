import { z } from 'zod';

import { getCredentialRef } from '../accounts/credentials.js';
import { accountIdsSchema } from '../accounts/schemas.js';
import { idSchema } from '../calls/schemas.js';
import { requireOtherAccounts, runAdminTransaction } from './adminAccess.js';
import { transferClassrooms } from './classroomOwnership.js';

export const deleteAccounts = {
  schema: z.object({ accountIds: accountIdsSchema, newOwnerId: idSchema.nullish() }),

  handle(services, { accountIds, newOwnerId }, caller) {
    const { firestore } = services;

    async function update({ transaction, accounts, recordRevocation }) {
      requireOtherAccounts(accountIds, caller);
      const transfer = { accounts, newOwnerId, caller };
      const transferredClassroomCount = await transferClassrooms(firestore, transaction, transfer);
      for (const account of accounts) {
        transaction.delete(account.ref).delete(getCredentialRef(firestore, account.loginId));
      }
      recordRevocation(transaction, accounts);
      return { transferredClassroomCount };
    }

    return runAdminTransaction(services, caller, accountIds, update);
  },
};
