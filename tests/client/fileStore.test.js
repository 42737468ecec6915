import { createFileStore } from '@chalkbell/client/files/fileStore';
import { MAX_KEYS_PER_BATCH } from '@chalkbell/functions/shared/fileKeys';
import { getPhotoKey, PHOTO_URL_LIFETIME_SEC } from '@chalkbell/functions/shared/inspection';

import { waitUntil } from '../support/index.js';
import { listClassroomFiles } from '../support/photos.js';
import { closeSessionsAfterEach, startLesson } from './support.js';

const BYTES = Uint8Array.of(1, 2, 3);

closeSessionsAfterEach();

async function openFileStores() {
  const { classroom, lead, joinStudent } = await startLesson();
  const student = await joinStudent();
  await lead.setInspectionOn(true);
  const getKey = participantId => getPhotoKey({ ...classroom, participantId });
  return {
    classroom,
    getKey,
    key: getKey(student.id),
    leadStore: createFileStore(lead.backend),
    studentStore: createFileStore(student.backend),
  };
}

/** Returns a function that counts the createDownloadUrls calls. `lifetimeMs` replaces the server's. */
function watchUrlRequests({ lifetimeMs } = {}) {
  const { fetch } = globalThis;
  let requestCount = 0;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await fetch(url, options);
    if (!String(url).endsWith('/createDownloadUrls')) return response;
    requestCount += 1;
    if (!lifetimeMs) return response;
    const { result } = await response.json();
    return Response.json({ result: { ...result, lifetimeMs } });
  });
  return () => requestCount;
}

test.each([
  ['a Uint8Array', BYTES],
  ['a Blob', new Blob([BYTES])],
])('get returns what put stored from %s', async (_description, bytes) => {
  const { key, leadStore, studentStore } = await openFileStores();
  await studentStore.put(key, bytes, 'image/jpeg');
  expect([...(await leadStore.get(key))]).toEqual([...BYTES]);
});

test('get rejects with file-unavailable after remove', async () => {
  const { key, leadStore, studentStore } = await openFileStores();
  await studentStore.put(key, BYTES, 'image/jpeg');
  await studentStore.remove(key);
  await expect(leadStore.get(key)).rejects.toMatchObject({ reason: 'file-unavailable' });
});

test('a cancelled put stores nothing', async () => {
  const { classroom, key, studentStore } = await openFileStores();
  const controller = new AbortController();
  const upload = studentStore.put(key, BYTES, 'image/jpeg', { signal: controller.signal });
  controller.abort();

  await expect(upload).rejects.toMatchObject({ reason: 'transfer-cancelled' });
  expect(await listClassroomFiles(classroom)).toEqual([]);
});

test('url requests 150 keys in two calls, and gives each its own URL', async () => {
  const { getKey, leadStore } = await openFileStores();
  const getRequestCount = watchUrlRequests();
  const keys = Array.from({ length: MAX_KEYS_PER_BATCH * 1.5 }, (_, index) => getKey(index));
  const urls = await Promise.all(keys.map(leadStore.url));

  expect(urls.map(url => new URL(url).pathname.slice(1))).toEqual(keys);
  expect(getRequestCount()).toBe(2);
});

test('url reuses a fresh URL', async () => {
  const { key, leadStore } = await openFileStores();
  expect(await leadStore.url(key)).toBe(await leadStore.url(key));
});

test('url replaces a URL that has used half of its lifetime', async () => {
  const { key, leadStore } = await openFileStores();
  const firstUrl = await leadStore.url(key);
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + PHOTO_URL_LIFETIME_SEC * 500);
  expect(await leadStore.url(key)).not.toBe(firstUrl);
});

test('url does not remember a failure', async () => {
  const { key, leadStore } = await openFileStores();
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed'));
  await expect(leadStore.url(key)).rejects.toMatchObject({ reason: 'network-unavailable' });
  await expect(leadStore.url(key)).resolves.toContain(key);
});

test('watchUrl renews the URL without being asked', async () => {
  const { key, leadStore } = await openFileStores();
  watchUrlRequests({ lifetimeMs: 400 });
  const urls = new Set();
  const stop = leadStore.watchUrl(key, { onUrl: url => urls.add(url), onError() {} });

  await expect(waitUntil(() => urls.size >= 2).finally(stop)).resolves.toBe(true);
});

test('watchUrl reports a failure and then tries again', async () => {
  const { key, leadStore } = await openFileStores();
  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed'));
  const events = [];
  const stop = leadStore.watchUrl(key, {
    onUrl: () => events.push('url'),
    onError: error => events.push(error.reason),
  });
  await waitUntil(() => events.length === 2).finally(stop);

  expect(events).toEqual(['network-unavailable', 'url']);
});
