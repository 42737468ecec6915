import {
  claimJob,
  completeJob,
  CONVERTER_ABSENCE_TIMEOUT_MS,
  LEASE_DURATION_MS,
  MAX_ATTEMPT_COUNT,
  recordConverterHeartbeat,
  renewLease,
} from '@chalkbell/functions/src/courseware/conversionQueue';

import { createCoursewareRoom } from './coursewareSupport.js';
import { freezeClock } from './harness.js';

let room;
let ref;

const readRecord = () => room.readRecord(ref.id);
const claimRecord = async () => claimJob(await ref.get());

beforeEach(async () => {
  freezeClock();
  room = await createCoursewareRoom();
  ref = room.getRef(await room.queueFile());
  await recordConverterHeartbeat(room.firestore);
});

test('only one of two converters claims a record', async () => {
  const snapshot = await ref.get();
  const jobs = await Promise.all([claimJob(snapshot), claimJob(snapshot)]);
  expect(jobs.filter(Boolean)).toHaveLength(1);
});

test('an expired lease returns the record to the queue', async () => {
  await claimRecord();
  await room.sweepAfter(LEASE_DURATION_MS);
  expect(await readRecord()).toMatchObject({ status: 'queued', attemptCount: 1 });
});

test('a renewed lease outlasts its first duration', async () => {
  const job = await claimRecord();
  await room.sweepAfter(LEASE_DURATION_MS - 1);
  await renewLease(job);
  await room.sweepAfter(LEASE_DURATION_MS - 1);
  expect(await readRecord()).toMatchObject({ status: 'converting' });
});

test('the third expired lease is final', async () => {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    await claimRecord();
    await room.sweepAfter(LEASE_DURATION_MS);
  }
  expect(await readRecord()).toMatchObject({
    status: 'failed',
    failureReason: 'conversion-failed',
    attemptCount: 3,
  });
});

test('a converter that has lost its lease cannot complete the record', async () => {
  const staleJob = await claimRecord();
  await room.sweepAfter(LEASE_DURATION_MS);
  await claimRecord();
  await completeJob(staleJob, { pageCount: 1 });
  expect(await readRecord()).toMatchObject({ status: 'converting', pageCount: null });
});

test('completing a deleted record does not bring it back', async () => {
  const job = await claimRecord();
  await room.call('deleteCourseware', room.teacher, { coursewareId: ref.id });
  await completeJob(job, { pageCount: 1 });
  expect(await readRecord()).toBeUndefined();
});

test('a queued record fails when no converter is running', async () => {
  await room.sweepAfter(CONVERTER_ABSENCE_TIMEOUT_MS);
  expect(await readRecord()).toMatchObject({
    status: 'failed',
    failureReason: 'converter-unavailable',
  });
});

test('a queued record waits for a converter that is busy', async () => {
  jest.setSystemTime(Date.now() + 10 * CONVERTER_ABSENCE_TIMEOUT_MS);
  await recordConverterHeartbeat(room.firestore);
  await room.sweepAfter(CONVERTER_ABSENCE_TIMEOUT_MS - 1);
  expect(await readRecord()).toMatchObject({ status: 'queued' });
});
