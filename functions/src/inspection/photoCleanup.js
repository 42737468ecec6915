import {
  getLessonPhotoPrefix,
  PHOTO_UPLOAD_TIMEOUT_MS,
  PHOTO_URL_LIFETIME_SEC,
} from '../../shared/inspection.js';
import { runForEach } from '../concurrency.js';
import { readDocuments } from '../documents.js';
import { removePrefix } from '../files/prefixes.js';
import { getPhotoCleanups, getPhotoRecords } from './references.js';

// An upload can begin until its URL expires. The second timeout allows for clock skew and buffers.
export const LATE_UPLOAD_WINDOW_MS = PHOTO_URL_LIFETIME_SEC * 1000 + 2 * PHOTO_UPLOAD_TIMEOUT_MS;

/** A transaction, because a student may overwrite their record in the next lesson meanwhile. */
function deletePhotoRecords({ firestore }, { roomId, lessonId }) {
  const query = getPhotoRecords(firestore, roomId).where('lessonId', '==', lessonId);
  return firestore.runTransaction(async transaction => {
    const records = await transaction.get(query);
    records.forEach(({ ref }) => transaction.delete(ref));
  });
}

/** The lesson cleanup step. Deletes the photos now, and again when no upload can be in flight. */
export async function deleteLessonPhotos(services, { roomId, lessonId, endedAt }) {
  const { firestore, fileStore, scheduler } = services;
  const cleanupRef = getPhotoCleanups(firestore).doc(lessonId);
  const [cleanup] = await readDocuments(firestore, cleanupRef);
  if (!cleanup) return;

  const payload = { roomId, lessonId };
  const dueAtMs = endedAt.toMillis() + LATE_UPLOAD_WINDOW_MS;
  await Promise.all([
    removePrefix(fileStore, getLessonPhotoPrefix(payload)),
    deletePhotoRecords(services, payload),
    cleanupRef.set({ ...payload, dueAtMs }),
    scheduler.schedule({ name: 'deleteLatePhotos', payload, dueAtMs }),
  ]);
}

/** The task. The cleanup stays pending, for the sweep, until a listing finds no photo. */
export async function deleteLatePhotos({ firestore, fileStore }, { roomId, lessonId }) {
  const removedCount = await removePrefix(fileStore, getLessonPhotoPrefix({ roomId, lessonId }));
  if (removedCount === 0) await getPhotoCleanups(firestore).doc(lessonId).delete();
}

/** The sweep step. The query skips a running lesson, whose `dueAtMs` is null. */
export async function resumePhotoCleanups(services) {
  const dueQuery = getPhotoCleanups(services.firestore).where('dueAtMs', '<=', Date.now());
  const cleanups = await dueQuery.get();
  await runForEach(cleanups.docs, snapshot => deleteLatePhotos(services, snapshot.data()));
}
