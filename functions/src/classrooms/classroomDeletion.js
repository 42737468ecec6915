import { getClassroomPrefix } from '../../shared/fileKeys.js';
import { runForEach } from '../concurrency.js';
import { readDocuments } from '../documents.js';
import { removePrefix } from '../files/prefixes.js';
import { cleanUpLesson } from '../lessons/lessonCleanup.js';
import { destroyLessonMedia } from '../media/mediaRooms.js';
import { getClassroomRefs, getCollections } from '../references.js';

// An upload or a conversion that began before the deletion can store its file after it. So the sweep
// deletes everything once more, this long after the first complete pass.
export const LATE_WRITE_WINDOW_MS = 6 * 60 * 60_000;

const getDeletions = firestore => firestore.collection('classroomDeletions');

/** Hides the classroom from its owner, and makes the sweep responsible for deleting it. */
export function recordDeletion(firestore, transaction, roomId) {
  transaction.update(getClassroomRefs(firestore, roomId).classroom, { isDeleted: true });
  transaction.set(getDeletions(firestore).doc(roomId), { dueAtMs: Date.now(), isPurged: false });
}

/** Only the classroom's documents name its rooms and sessions on the media server. */
async function releaseMedia(services, roomId) {
  const { firestore } = services;
  const { lessonCleanups } = getCollections(firestore);
  const cleanups = await lessonCleanups.where('roomId', '==', roomId).get();
  await runForEach(cleanups.docs, snapshot => cleanUpLesson(services, snapshot.data()));

  // A call that raced with its lesson's cleanup can have left a room or a session behind.
  const refs = getClassroomRefs(firestore, roomId);
  const [rooms, sessions] = await Promise.all([refs.mediaRooms.get(), refs.mediaSessions.get()]);
  const lessonIds = new Set([
    ...rooms.docs.map(snapshot => snapshot.id),
    ...sessions.docs.map(snapshot => snapshot.get('lessonId')),
  ]);
  await runForEach(lessonIds, lessonId => destroyLessonMedia(services, { roomId, lessonId }));
}

async function deleteDocuments(services, roomId) {
  await releaseMedia(services, roomId);
  const { classroom, presenceCheck } = getClassroomRefs(services.firestore, roomId);
  await Promise.all([services.firestore.recursiveDelete(classroom), presenceCheck.delete()]);
}

function deleteFiles({ fileStore }, roomId) {
  return removePrefix(fileStore, getClassroomPrefix(roomId));
}

function deleteStoredData(services, roomId) {
  return runForEach([deleteDocuments, deleteFiles], step => step(services, roomId));
}

/** Deletes every document and file of a classroom whose deletion is recorded. Safe to retry. */
export async function purgeClassroom(services, roomId) {
  await deleteStoredData(services, roomId);
  await getDeletions(services.firestore)
    .doc(roomId)
    .set({ dueAtMs: Date.now() + LATE_WRITE_WINDOW_MS, isPurged: true });
}

async function resumeDeletion(services, deletion) {
  const { firestore } = services;
  const roomId = deletion.id;
  const [classroom] = await readDocuments(firestore, getClassroomRefs(firestore, roomId).classroom);

  if (classroom && !classroom.isDeleted) {
    // A new classroom has been given the roomId.
    await deletion.ref.delete();
  } else if (deletion.get('isPurged')) {
    await deleteStoredData(services, roomId);
    await deletion.ref.delete();
  } else {
    await purgeClassroom(services, roomId);
  }
}

/** The sweep step. */
export async function resumeClassroomDeletions(services) {
  const deletions = await getDeletions(services.firestore).where('dueAtMs', '<=', Date.now()).get();
  await runForEach(deletions.docs, deletion => resumeDeletion(services, deletion));
}
