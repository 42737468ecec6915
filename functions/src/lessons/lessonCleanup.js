import { closeLessonActivities } from '../activities/closeActivity.js';
import { runForEach } from '../concurrency.js';
import { deleteLessonPhotos } from '../inspection/photoCleanup.js';
import { destroyLessonMedia } from '../media/mediaRooms.js';
import { getCollections } from '../references.js';
import { deleteLessonParticipants } from './deleteLessonParticipants.js';

// Each step is `(services, {roomId, lessonId, endedAt})`. Steps run concurrently, may run while the
// next lesson is live, and all run again until none of them rejects.
const CLEANUP_STEPS = [
  closeLessonActivities,
  deleteLessonParticipants,
  deleteLessonPhotos,
  destroyLessonMedia,
];

export async function cleanUpLesson(services, cleanup) {
  await runForEach(CLEANUP_STEPS, step => step(services, cleanup));
  await getCollections(services.firestore).lessonCleanups.doc(cleanup.lessonId).delete();
}

export async function resumeLessonCleanups(services) {
  const cleanups = await getCollections(services.firestore).lessonCleanups.get();
  await runForEach(cleanups.docs, snapshot => cleanUpLesson(services, snapshot.data()));
}
