import { z } from 'zod';

import { idSchema } from '../calls/schemas.js';
import { getCollections } from '../references.js';
import { requireAdmin } from './adminAccess.js';

const PAGE_SIZE = 500;

/** Records that the passwords which `batchId` generated have been downloaded, printed or copied. */
export async function markPasswordsSaved({ firestore }, schoolId, batchId) {
  const query = getCollections(firestore)
    .accounts.where('schoolId', '==', schoolId)
    .where('unsavedPasswordBatchId', '==', batchId)
    .select()
    .limit(PAGE_SIZE);

  async function markPage(transaction) {
    const page = await transaction.get(query);
    page.docs.forEach(({ ref }) => transaction.update(ref, { unsavedPasswordBatchId: null }));
    return page.size;
  }

  let markedCount;
  do {
    markedCount = await firestore.runTransaction(markPage);
  } while (markedCount === PAGE_SIZE);
}

export const confirmPasswordsSaved = {
  schema: z.object({ batchId: idSchema }),

  handle(services, { batchId }, caller) {
    requireAdmin(caller);
    return markPasswordsSaved(services, caller.schoolId, batchId);
  },
};
