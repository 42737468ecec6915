import { randomUUID } from 'node:crypto';

import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { runBestEffort } from '../concurrency.js';
import { readDocuments } from '../documents.js';
import { assignPlaybackOwner, getPlaybackRef } from '../playback/playbackDocument.js';
import { getClassroomRefs, getCollections } from '../references.js';
import { cleanUpLesson } from './lessonCleanup.js';

/** Makes `teacherId` the classroom's lead, and starts the lesson unless it is already live. */
export function assignLessonLead(transaction, refs, classroom, teacherId) {
  const lessonRef = refs.lessons.doc(classroom.lessonId);
  assignPlaybackOwner(transaction, refs, teacherId);
  if (classroom.state === 'live') {
    transaction.update(refs.classroom, { leadTeacherId: teacherId });
    transaction.update(lessonRef, { leadTeacherIds: FieldValue.arrayUnion(teacherId) });
    return;
  }
  const startedAt = Timestamp.now();
  transaction.update(refs.classroom, { leadTeacherId: teacherId, state: 'live', startedAt });
  transaction.create(lessonRef, { leadTeacherIds: [teacherId], startedAt, endedAt: null });
}

/**
 * Finishes the classroom's current lesson if `shouldClose(classroom, transaction)` resolves to true.
 * One small transaction replaces `lessonId`, which dismisses everyone whatever the class size, and
 * records the cleanup that follows.
 */
export async function closeLesson(services, { roomId, nextState, shouldClose }) {
  const { firestore } = services;
  const refs = getClassroomRefs(firestore, roomId);

  const cleanup = await firestore.runTransaction(async transaction => {
    const [classroom] = await readDocuments(transaction, refs.classroom);
    if (!(await shouldClose(classroom, transaction))) return null;

    const { lessonId } = classroom;
    const record = { roomId, lessonId, endedAt: Timestamp.now() };
    transaction.update(refs.classroom, {
      state: nextState,
      lessonId: randomUUID(),
      leadTeacherId: null,
      startedAt: null,
      inspectionOn: false,
    });
    transaction.delete(getPlaybackRef(refs));
    if (classroom.state === 'live') {
      transaction.update(refs.lessons.doc(lessonId), { endedAt: record.endedAt });
    }
    transaction.create(getCollections(firestore).lessonCleanups.doc(lessonId), record);
    return record;
  });

  if (cleanup) {
    await runBestEffort(`clean up lesson ${cleanup.lessonId}`, () =>
      cleanUpLesson(services, cleanup)
    );
  }
}
