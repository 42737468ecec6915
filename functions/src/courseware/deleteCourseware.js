import { runBestEffort } from '../concurrency.js';
import { stopPlaybackOf } from '../playback/playbackDocument.js';
import { getClassroomRefs } from '../references.js';
import { createCleanup, removeCoursewareFiles } from './fileCleanup.js';
import { getCoursewareRef, readAsOwner } from './records.js';
import { addressSchema } from './schemas.js';

/** Also withdraws an upload that has no record yet. */
export const deleteCourseware = {
  schema: addressSchema,

  async handle({ firestore, fileStore }, address, caller) {
    await firestore.runTransaction(async transaction => {
      await readAsOwner(firestore, transaction, address, caller);
      const refs = getClassroomRefs(firestore, address.roomId);
      await stopPlaybackOf(transaction, refs, address.coursewareId);
      const cleanup = createCleanup(firestore, address);
      transaction.set(cleanup.ref, cleanup.data);
      transaction.delete(getCoursewareRef(firestore, address));
    });
    await runBestEffort(`remove the files of courseware ${address.coursewareId}`, () =>
      removeCoursewareFiles(fileStore, address)
    );
  },
};
