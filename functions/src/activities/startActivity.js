import { Timestamp } from 'firebase-admin/firestore';

import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { requireLead, requireSameSchool } from '../classrooms/access.js';
import { runBestEffort } from '../concurrency.js';
import { readDocuments } from '../documents.js';
import { closeActivity } from './closeActivity.js';
import { getActivityRefs } from './references.js';

/** Resolves to `{closesAt}`, or to `{staleRecord}` for an activity that has to be closed first. */
async function openActivity(transaction, refs, { target, durationSec, fields, answerKey }, caller) {
  const [classroom, existingActivity, openRecord] = await readDocuments(
    transaction,
    refs.classroom,
    refs.activity,
    refs.openRecord
  );
  requireSameSchool(classroom, caller);
  requireLead(classroom, caller);
  if (existingActivity) return { closesAt: existingActivity.closesAt };

  const { lessonId } = classroom;
  const openedAt = Timestamp.now();
  if (openRecord) {
    const hasExpired = openRecord.closesAt.toMillis() <= openedAt.toMillis();
    if (hasExpired || openRecord.lessonId !== lessonId) return { staleRecord: openRecord };
    throw new Refusal(
      ErrorReason.ACTIVITY_OPEN,
      `${target.kind}/${openRecord.activityId} is still open.`
    );
  }

  const closesAt = Timestamp.fromMillis(openedAt.toMillis() + durationSec * 1_000);
  transaction.create(refs.activity, {
    ...fields,
    classroomId: target.roomId,
    lessonId,
    leadName: caller.displayName,
    state: 'open',
    openedAt,
    closesAt,
    closedAt: null,
  });
  if (answerKey) transaction.create(refs.answerKey, answerKey);
  transaction.create(refs.openRecord, { ...target, lessonId, closesAt });
  return { closesAt };
}

/**
 * `request` is `{target, durationSec, fields, answerKey?}`, and `target` is
 * `{roomId, kind, activityId}`. The client chooses `activityId`, so a retried start opens nothing.
 */
export async function startActivity(services, request, caller) {
  const { firestore, scheduler } = services;
  const { target } = request;
  const refs = getActivityRefs(firestore, target);

  const { closesAt, staleRecord } = await firestore.runTransaction(transaction =>
    openActivity(transaction, refs, request, caller)
  );
  if (staleRecord) {
    await closeActivity(services, staleRecord);
    await startActivity(services, request, caller);
    return;
  }
  await runBestEffort(`schedule the close of ${target.kind}/${target.activityId}`, () =>
    scheduler.schedule({ name: 'closeActivity', payload: target, dueAtMs: closesAt.toMillis() })
  );
}
