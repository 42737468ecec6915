import { z } from 'zod';

import { accountIdsSchema } from '../accounts/schemas.js';
import { idSchema } from '../calls/schemas.js';
import { getCollections } from '../references.js';
import { requireAdmin } from './adminAccess.js';

/** Records that the passwords which `batchId` gave `accountIds` were downloaded, printed or copied. */
export function markPasswordsSaved({ firestore }, schoolId, { batchId, accountIds }) {
  const refs = accountIds.map(id => getCollections(firestore).accounts.doc(id));
  return firestore.runTransaction(async transaction => {
    for (const snapshot of await transaction.getAll(...refs)) {
      const account = snapshot.data();
      if (account?.schoolId === schoolId && account.unsavedPasswordBatchId === batchId) {
        transaction.update(snapshot.ref, { unsavedPasswordBatchId: null });
      }
    }
  });
}

export const confirmPasswordsSaved = {
  schema: z.object({ batchId: idSchema, accountIds: accountIdsSchema }),

  handle(services, input, caller) {
    requireAdmin(caller);
    return markPasswordsSaved(services, caller.schoolId, input);
  },
};
