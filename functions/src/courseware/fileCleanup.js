import { CoursewareStatus, getCoursewarePrefix } from '../../shared/courseware.js';
import { getUploadPrefix } from '../../shared/coursewareUploads.js';
import { runForEach } from '../concurrency.js';
import { readDocuments } from '../documents.js';
import { removePrefix } from '../files/prefixes.js';
import { getCoursewareRef } from './records.js';

// Longer than any upload, copy or conversion that can still be writing files.
export const CLEANUP_DELAY_MS = 24 * 60 * 60_000;

const getCleanups = firestore => firestore.collection('coursewareCleanups');

/**
 * Returns `{ref, data}` of the document that makes the sweep remove the files of the address that no
 * record needs. It precedes every write of files, so none outlives an abandoned operation.
 */
export function createCleanup(firestore, { roomId, coursewareId }) {
  return {
    ref: getCleanups(firestore).doc(`${roomId}_${coursewareId}`),
    data: { roomId, coursewareId, dueAtMs: Date.now() + CLEANUP_DELAY_MS },
  };
}

export async function scheduleCleanup(firestore, address) {
  const { ref, data } = createCleanup(firestore, address);
  await ref.set(data);
}

export function removeCoursewareFiles(fileStore, address) {
  const prefixes = [getUploadPrefix(address), getCoursewarePrefix(address)];
  return runForEach(prefixes, prefix => removePrefix(fileStore, prefix));
}

async function runCleanup({ firestore, fileStore }, cleanup) {
  const address = cleanup.data();
  const [record] = await readDocuments(firestore, getCoursewareRef(firestore, address));
  if (!record || record.status === CoursewareStatus.FAILED) {
    await removeCoursewareFiles(fileStore, address);
  } else if (record.status === CoursewareStatus.READY) {
    await removePrefix(fileStore, getUploadPrefix(address));
  } else {
    await scheduleCleanup(firestore, address);
    return;
  }
  await cleanup.ref.delete({ lastUpdateTime: cleanup.updateTime });
}

/** The sweep step. */
export async function resumeCoursewareCleanups(services) {
  const cleanups = await getCleanups(services.firestore).where('dueAtMs', '<=', Date.now()).get();
  await runForEach(cleanups.docs, cleanup => runCleanup(services, cleanup));
}
