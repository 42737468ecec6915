import { runBestEffort } from '../concurrency.js';
import { createCleanup, removeCoursewareFiles } from './fileCleanup.js';
import { getCoursewareRef, readAsOwner } from './records.js';
import { addressSchema } from './schemas.js';

/** Also withdraws an upload that has no record yet. */
export const deleteCourseware = {
  schema: addressSchema,

  async handle({ firestore, fileStore }, address, caller) {
    await firestore.runTransaction(async transaction => {
      await readAsOwner(firestore, transaction, address, caller);
      const cleanup = createCleanup(firestore, address);
      transaction.set(cleanup.ref, cleanup.data);
      transaction.delete(getCoursewareRef(firestore, address));
    });
    await runBestEffort(`remove the files of courseware ${address.coursewareId}`, () =>
      removeCoursewareFiles(fileStore, address)
    );
  },
};
