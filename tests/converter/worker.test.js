import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { getSourceKey, SOURCE_CONTENT_TYPE } from '@chalkbell/functions/shared/coursewareUploads';
import { recoverExpiredLeases } from '@chalkbell/functions/src/courseware/conversionQueue';
import { queueCourseware } from '@chalkbell/functions/src/courseware/queueCourseware';
import { getCoursewareRef } from '@chalkbell/functions/src/courseware/records';
import { getFirestore } from 'firebase-admin/firestore';

import { startConverter } from '../../dev/converter/startConverter.js';
import { createDevFileStore } from '../../dev/fileStore/diskFileStore.js';
import { getAdminApp } from '../../dev/functions/adminApp.js';
import { createPdf, createWithFfmpeg } from '../support/coursewareFixtures.js';
import { createTestSchool, waitUntil } from '../support/index.js';
import { createDirectory } from './support.js';

const TIMEOUT_MS = 120_000;

/** A classroom in an emulator project of its own, so that a converter sees only this test's queue. */
async function createProject(context) {
  const projectId = `demo-${randomBytes(6).toString('hex')}`;
  const firestore = getFirestore(getAdminApp(projectId));
  const services = { firestore, fileStore: createDevFileStore() };
  const school = createTestSchool({ firestore });
  const teacher = await school.addTeacher();
  const { roomId } = await school.addClassroom();

  const stopFunctions = [];
  context.after(() => Promise.all(stopFunctions.map(stop => stop())));
  // A killed converter leaves its working directory behind.
  const temporaryDirectory = await createDirectory(context);

  function startWorker() {
    const stop = startConverter({ GCLOUD_PROJECT: projectId, TMPDIR: temporaryDirectory });
    stopFunctions.push(stop);
    return stop;
  }

  async function queueFile(name, body) {
    const address = { roomId, coursewareId: randomUUID() };
    const key = getSourceKey(address);
    await services.fileStore.write({
      key,
      body,
      contentType: SOURCE_CONTENT_TYPE,
      size: body.length,
    });
    await queueCourseware.handle(services, { ...address, name }, teacher);

    const ref = getCoursewareRef(firestore, address);
    const readRecord = async () => (await ref.get()).data();
    async function waitForStatus(status) {
      await waitUntil(async () => (await readRecord()).status === status, {
        timeoutMs: TIMEOUT_MS,
      });
      return readRecord();
    }
    return { key, ref, readRecord, waitForStatus };
  }

  return { services, startWorker, queueFile };
}

async function createPdfBytes(context, pageCount) {
  return readFile(await createPdf(await createDirectory(context), { pageCount }));
}

/** A few kilobytes that take much longer to convert than a test takes to interrupt them. */
async function createSlowVideoBytes(context) {
  const sources = ['color=size=32x32:rate=1/600:d=36000'];
  return readFile(await createWithFfmpeg(await createDirectory(context), 'a.mp4', sources));
}

test('a queued PDF becomes ready, with its pages in the store', async t => {
  const { services, startWorker, queueFile } = await createProject(t);
  startWorker();
  const upload = await queueFile('a.pdf', await createPdfBytes(t, 2));
  const { fileKey, pageCount, height } = await upload.waitForStatus('ready');
  const files = await services.fileStore.list(fileKey);
  assert.deepEqual({ pageCount, height }, { pageCount: 2, height: 1920 });
  assert.deepEqual(
    files.map(({ key }) => key),
    [`${fileKey}page-1.jpg`, `${fileKey}page-2.jpg`]
  );
});

test('a damaged file fails at its first attempt', async t => {
  const { startWorker, queueFile } = await createProject(t);
  startWorker();
  const upload = await queueFile('a.pdf', Buffer.from('Homework'));
  const { failureReason, attemptCount } = await upload.waitForStatus('failed');
  assert.deepEqual({ failureReason, attemptCount }, { failureReason: 'damaged', attemptCount: 1 });
});

test('a source that cannot be read fails at the third attempt', async t => {
  const { services, startWorker, queueFile } = await createProject(t);
  const upload = await queueFile('a.pdf', Buffer.from('Homework'));
  await services.fileStore.remove(upload.key);
  startWorker();
  const { failureReason, attemptCount } = await upload.waitForStatus('failed');
  assert.deepEqual([failureReason, attemptCount], ['conversion-failed', 3]);
});

test('a document does not wait for a video', async t => {
  const { startWorker, queueFile } = await createProject(t);
  const video = await queueFile('a.mp4', await createSlowVideoBytes(t));
  const pdf = await queueFile('a.pdf', await createPdfBytes(t, 1));
  startWorker();
  await pdf.waitForStatus('ready');
  assert.equal((await video.readRecord()).status, 'converting');
});

test('a converter that is stopped returns its job without using an attempt', async t => {
  const { startWorker, queueFile } = await createProject(t);
  const stopWorker = startWorker();
  const upload = await queueFile('a.mp4', await createSlowVideoBytes(t));
  await upload.waitForStatus('converting');
  await stopWorker();
  const { status, attemptCount } = await upload.readRecord();
  assert.deepEqual({ status, attemptCount }, { status: 'queued', attemptCount: 0 });
});

test('the job of a killed converter is finished by the next one', async t => {
  const { services, startWorker, queueFile } = await createProject(t);
  const stopWorker = startWorker();
  const upload = await queueFile('a.pdf', await createPdfBytes(t, 100));
  await upload.waitForStatus('converting');
  await stopWorker('SIGKILL');
  await upload.ref.update({ leaseExpiresAtMs: Date.now() });
  await recoverExpiredLeases(services);
  startWorker();
  assert.equal((await upload.waitForStatus('ready')).attemptCount, 2);
});

test('a converter renews its lease while it works', async t => {
  const { startWorker, queueFile } = await createProject(t);
  startWorker();
  const upload = await queueFile('a.mp4', await createSlowVideoBytes(t));
  const { leaseExpiresAtMs } = await upload.waitForStatus('converting');
  const isRenewed = async () => (await upload.readRecord()).leaseExpiresAtMs > leaseExpiresAtMs;
  assert.ok(await waitUntil(isRenewed, { timeoutMs: TIMEOUT_MS }));
});
