import { Timestamp } from 'firebase-admin/firestore';

import { requireLead, requireSameSchool } from '../classrooms/access.js';
import { runForEach } from '../concurrency.js';
import { readDocuments } from '../documents.js';
import { readExpectedStudents } from './readExpectedStudents.js';
import { getActivityRefs, getOpenActivities } from './references.js';

/**
 * Closes the activity at `endedAt` or its deadline, whichever is earlier, publishes its answer key
 * and stores who was expected. It does nothing for a closed or missing activity.
 */
export async function closeActivity(
  { firestore },
  { roomId, kind, activityId, endedAt = Timestamp.now() }
) {
  const refs = getActivityRefs(firestore, { roomId, kind, activityId });
  const [activity, answerKey] = await readDocuments(firestore, refs.activity, refs.answerKey);
  if (activity?.state !== 'open') return;

  const { lessonId, openedAt, closesAt } = activity;
  const closedAt = endedAt.toMillis() < closesAt.toMillis() ? endedAt : closesAt;
  // Outside the transaction, which would otherwise lock every participant.
  const students = await readExpectedStudents(firestore, { roomId, lessonId, openedAt, closedAt });

  await firestore.runTransaction(async transaction => {
    const [currentActivity] = await readDocuments(transaction, refs.activity);
    if (currentActivity.state !== 'open') return;
    transaction.update(refs.activity, { ...answerKey, state: 'closed', closedAt });
    transaction.create(refs.roster, { students });
    transaction.delete(refs.openRecord);
  });
}

/** `target` is `{roomId, kind, activityId}`. */
export async function closeActivityAsLead(services, target, caller) {
  const refs = getActivityRefs(services.firestore, target);
  const [classroom] = await readDocuments(services.firestore, refs.classroom);
  requireSameSchool(classroom, caller);
  requireLead(classroom, caller);
  await closeActivity(services, target);
}

/** The sweep step: closes each activity whose task is late or lost. */
export async function closeExpiredActivities(services) {
  const records = await getOpenActivities(services.firestore)
    .where('closesAt', '<=', Timestamp.now())
    .get();
  await runForEach(records.docs, record => closeActivity(services, record.data()));
}

/** The lesson cleanup step. */
export async function closeLessonActivities(services, { lessonId, endedAt }) {
  const records = await getOpenActivities(services.firestore)
    .where('lessonId', '==', lessonId)
    .get();
  await runForEach(records.docs, record => closeActivity(services, { ...record.data(), endedAt }));
}
