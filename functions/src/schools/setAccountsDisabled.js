import { z } from 'zod';

import { ErrorReason } from '../../shared/errorReasons.js';
import { getRevocationFields } from '../accounts/revocations.js';
import { accountIdsSchema } from '../accounts/schemas.js';
import { requireOtherAccounts, runAdminTransaction } from './adminAccess.js';

export const setAccountsDisabled = {
  schema: z.object({ accountIds: accountIdsSchema, disabled: z.boolean() }),

  handle(services, { accountIds, disabled }, caller) {
    function update({ transaction, accounts, recordRevocation }) {
      if (!disabled) {
        accounts.forEach(account => transaction.update(account.ref, { disabled }));
        return;
      }
      requireOtherAccounts(accountIds, caller);
      for (const account of accounts) {
        // The tokens are revoked too, so that enabling the account signs no device back in.
        const revocationFields = getRevocationFields(account, ErrorReason.SIGN_IN_REQUIRED);
        transaction.update(account.ref, { disabled, ...revocationFields });
      }
      recordRevocation(transaction, accounts);
    }

    return runAdminTransaction(services, caller, accountIds, update);
  },
};
