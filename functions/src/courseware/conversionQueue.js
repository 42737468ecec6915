import { randomUUID } from 'node:crypto';

import { GrpcStatus } from 'firebase-admin/firestore';

import { CoursewareStatus } from '../../shared/courseware.js';
import { FailureReason } from '../../shared/coursewareUploads.js';
import { runForEach } from '../concurrency.js';
import { readDocuments } from '../documents.js';

// The records are the queue. A converter holds a job, `{ref, address, record}`, under a lease.

export const LEASE_DURATION_MS = 45_000;
export const MAX_ATTEMPT_COUNT = 3;
export const CONVERTER_ABSENCE_TIMEOUT_MS = 3 * 60_000;

const NO_LEASE = { leaseId: null, leaseExpiresAtMs: null };

const getHeartbeatRef = firestore => firestore.doc('converters/heartbeat');

function queryByStatus(firestore, status) {
  return firestore.collectionGroup('courseware').where('status', '==', status);
}

/** Updates the record at `ref` with `getFields(record)`, unless that is null. Resolves to whether it did. */
function updateRecord(ref, getFields) {
  return ref.firestore.runTransaction(async transaction => {
    const [record] = await readDocuments(transaction, ref);
    const fields = record && getFields(record);
    if (!fields) return false;
    transaction.update(ref, fields);
    return true;
  });
}

/** Resolves to false, and writes nothing, if the record is deleted or the job has lost its lease. */
function updateJob({ ref, record: { leaseId } }, fields) {
  return updateRecord(ref, record => (record.leaseId === leaseId ? fields : null));
}

function getFailureFields(failureReason) {
  return { ...NO_LEASE, status: CoursewareStatus.FAILED, failureReason };
}

function getRetryFields({ attemptCount }) {
  return attemptCount < MAX_ATTEMPT_COUNT
    ? { ...NO_LEASE, status: CoursewareStatus.QUEUED }
    : getFailureFields(FailureReason.CONVERSION_FAILED);
}

/** The queued record of one of `kinds` that has waited longest. */
export function queryNextQueued(firestore, kinds) {
  return queryByStatus(firestore, CoursewareStatus.QUEUED)
    .where('kind', 'in', kinds)
    .orderBy('createdAt')
    .limit(1);
}

/**
 * Resolves to a job, or to null if the queued record has changed since `snapshot`. Idle converters all
 * claim at once. Their transactions would deadlock and back off, so this uses a precondition.
 */
export async function claimJob(snapshot) {
  const { ref, updateTime } = snapshot;
  const fields = {
    status: CoursewareStatus.CONVERTING,
    attemptCount: snapshot.get('attemptCount') + 1,
    leaseId: randomUUID(),
    leaseExpiresAtMs: Date.now() + LEASE_DURATION_MS,
  };
  try {
    await ref.update(fields, { lastUpdateTime: updateTime });
  } catch (error) {
    if ([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) return null;
    throw error;
  }
  const record = { ...snapshot.data(), ...fields };
  return { ref, record, address: { roomId: record.classroomId, coursewareId: ref.id } };
}

export function renewLease(job) {
  return updateJob(job, { leaseExpiresAtMs: Date.now() + LEASE_DURATION_MS });
}

/** `result` is `{kind, pageCount, width, height, durationSec}`. */
export function completeJob(job, result) {
  return updateJob(job, { ...result, ...NO_LEASE, status: CoursewareStatus.READY });
}

/** For a failure that another attempt would repeat. */
export function failJob(job, failureReason) {
  return updateJob(job, getFailureFields(failureReason));
}

export function retryJob(job) {
  return updateJob(job, getRetryFields(job.record));
}

/** For a converter that is shutting down. The attempt does not count. */
export function releaseJob(job) {
  const attemptCount = job.record.attemptCount - 1;
  return updateJob(job, { ...NO_LEASE, status: CoursewareStatus.QUEUED, attemptCount });
}

export async function recordConverterHeartbeat(firestore) {
  await getHeartbeatRef(firestore).set({ lastSeenAtMs: Date.now() });
}

/** A sweep step, which converters run as well. */
export async function recoverExpiredLeases({ firestore }) {
  const isExpired = ({ leaseExpiresAtMs }) =>
    leaseExpiresAtMs !== null && leaseExpiresAtMs <= Date.now();
  const { docs } = await queryByStatus(firestore, CoursewareStatus.CONVERTING).get();
  await runForEach(
    docs.filter(snapshot => isExpired(snapshot.data())),
    ({ ref }) => updateRecord(ref, record => (isExpired(record) ? getRetryFields(record) : null))
  );
}

/** A sweep step. While a converter is alive, a queued record waits for its turn. */
export async function failUnservedConversions({ firestore }) {
  const cutoffMs = Date.now() - CONVERTER_ABSENCE_TIMEOUT_MS;
  const [heartbeat] = await readDocuments(firestore, getHeartbeatRef(firestore));
  if (heartbeat?.lastSeenAtMs > cutoffMs) return;

  const { docs } = await queryByStatus(firestore, CoursewareStatus.QUEUED).get();
  const fields = getFailureFields(FailureReason.CONVERTER_UNAVAILABLE);
  await runForEach(docs, ({ ref }) =>
    updateRecord(ref, ({ status }) => (status === CoursewareStatus.QUEUED ? fields : null))
  );
}
