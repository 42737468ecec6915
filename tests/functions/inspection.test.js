import { getClassroomPrefix, MAX_KEYS_PER_BATCH } from '@chalkbell/functions/shared/fileKeys';
import { getPhotoKey, MAX_PHOTO_BYTES } from '@chalkbell/functions/shared/inspection';
import { TEACHER_ABSENCE_TIMEOUT_MS } from '@chalkbell/functions/shared/limits';
import { LATE_UPLOAD_WINDOW_MS } from '@chalkbell/functions/src/inspection/photoCleanup';
import { getPhotoCleanups, getPhotoRecords } from '@chalkbell/functions/src/inspection/references';
import { runSweep } from '@chalkbell/functions/src/tasks/sweep';

import {
  AUTH_TIME,
  createLiveRoom,
  disconnect,
  expectRefusal,
  freezeClock,
  readAll,
} from './harness.js';

// The failures that these tests cause would fill the output.
jest.mock('firebase-functions/logger');

const PHOTO = 'photo';

let room;

const setInspection = (visit, inspectionOn) => room.call('setInspection', visit, { inspectionOn });
const getKey = ({ id, lessonId }) =>
  getPhotoKey({ roomId: room.roomId, lessonId, participantId: id });
const requestDownload = (visit, keys = [getKey(room.student)]) =>
  room.call('createDownloadUrls', visit, { keys });
const listFiles = () => room.services.fileStore.list(getClassroomPrefix(room.roomId));
const readRecords = () => readAll(getPhotoRecords(room.firestore, room.roomId));
const readCleanups = () => readAll(getPhotoCleanups(room.firestore));
const advanceClock = durationMs => jest.setSystemTime(Date.now() + durationMs);

function requestUpload(visit, overrides) {
  const upload = { key: getKey(visit), contentType: 'image/jpeg', size: PHOTO.length };
  return room.call('createUploadUrl', visit, { ...upload, ...overrides });
}

async function sendPhoto({ url }) {
  const headers = { 'content-type': 'image/jpeg' };
  const response = await fetch(url, { method: 'PUT', headers, body: PHOTO });
  expect(response.status).toBe(200);
}

async function storePhoto(visit) {
  await sendPhoto(await requestUpload(visit));
  const record = { lessonId: visit.lessonId, fileKey: getKey(visit) };
  await getPhotoRecords(room.firestore, room.roomId).doc(visit.id).set(record);
}

beforeEach(async () => {
  freezeClock();
  room = await createLiveRoom();
  await setInspection(room.lead, true);
});

test('inspection turns off when the lead leaves', async () => {
  await room.call('leaveClassroom', room.lead);
  await expectRefusal(requestUpload(room.student), 'inspection-off');
});

test('inspection turns off when the lead joins again as an observer', async () => {
  await room.join(room.teacher, 'observer');
  await expectRefusal(requestUpload(room.student), 'inspection-off');
});

describe('setInspection', () => {
  test('refuses a student', async () => {
    await expectRefusal(setInspection(room.student, false), 'lead-required');
  });

  test('keeps inspectionStartedAt when it is repeated', async () => {
    const startedAtMs = Date.now();
    advanceClock(1_000);
    await setInspection(room.lead, true);
    expect((await room.readClassroom()).inspectionStartedAt.toMillis()).toBe(startedAtMs);
  });
});

describe('createUploadUrl', () => {
  test('keeps only the latest photo of a student', async () => {
    await storePhoto(room.student);
    await storePhoto(room.student);
    expect(await listFiles()).toHaveLength(1);
  });

  test("refuses a classmate's key", async () => {
    const key = getKey(await room.joinStudent());
    await expectRefusal(requestUpload(room.student, { key }), 'file-access-denied');
  });

  test('refuses an observer', async () => {
    await expectRefusal(requestUpload(await room.joinTeacher('observer')), 'file-access-denied');
  });

  test('refuses once inspection is off', async () => {
    await setInspection(room.lead, false);
    await expectRefusal(requestUpload(room.student), 'inspection-off');
  });

  test('refuses a student who has left', async () => {
    await room.call('leaveClassroom', room.student);
    await expectRefusal(requestUpload(room.student), 'not-connected');
  });

  test('refuses a disconnected student', async () => {
    await disconnect(room, room.student);
    await expectRefusal(requestUpload(room.student), 'not-connected');
  });

  test.each([
    ['another type', { contentType: 'image/png' }],
    ['too many bytes', { size: MAX_PHOTO_BYTES + 1 }],
    ['no bytes', { size: 0 }],
    ['an unknown kind', { key: 'classrooms/K7M29QXD/notes/a.jpg' }],
    ['a parent segment in its key', { key: 'classrooms/K7M29QXD/photos/../a.jpg' }],
  ])('refuses an upload with %s', async (_description, overrides) => {
    await expectRefusal(requestUpload(room.student, overrides), 'invalid-input');
  });
});

describe('createDownloadUrls', () => {
  test('gives the lead a URL whose response no cache may keep', async () => {
    await storePhoto(room.student);
    const { urls } = await requestDownload(room.lead);

    const response = await fetch(urls[0]);
    expect(await response.text()).toBe(PHOTO);
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  test('refuses a student their own photo', async () => {
    await expectRefusal(requestDownload(room.student), 'lead-required');
  });

  test('refuses an observer', async () => {
    await expectRefusal(requestDownload(await room.joinTeacher('observer')), 'lead-required');
  });

  test("refuses a former lead, although they are the classroom's owner", async () => {
    await room.joinTeacher('lead', { shouldReplaceLead: true });
    await expectRefusal(requestDownload(room.lead), 'lead-required');
  });

  test("refuses the lead's account on a sign-in that has not joined", async () => {
    await expectRefusal(
      requestDownload({ ...room.lead, authTime: AUTH_TIME + 1 }),
      'not-connected'
    );
  });

  test('refuses a teacher of another school', async () => {
    await expectRefusal(
      requestDownload(await room.createOtherSchool().addTeacher()),
      'other-school'
    );
  });

  test("refuses a batch with another lesson's key", async () => {
    const keys = [getKey(room.student), getKey({ ...room.student, lessonId: 'previous' })];
    await expectRefusal(requestDownload(room.lead, keys), 'file-access-denied');
  });

  test("refuses a batch with another classroom's key", async () => {
    const keys = [getKey(room.student), getKey(room.student).replace(room.roomId, 'K7M29QXD')];
    await expectRefusal(requestDownload(room.lead, keys), 'invalid-input');
  });

  test('refuses a batch above MAX_KEYS_PER_BATCH', async () => {
    const keys = Array(MAX_KEYS_PER_BATCH + 1).fill(getKey(room.student));
    await expectRefusal(requestDownload(room.lead, keys), 'invalid-input');
  });
});

describe('removeFile', () => {
  test("deletes the caller's photo and its record", async () => {
    await storePhoto(room.student);
    await room.call('removeFile', room.student, { key: getKey(room.student) });
    expect([await listFiles(), await readRecords()]).toEqual([[], []]);
  });

  test("refuses a classmate's photo", async () => {
    const removal = room.call('removeFile', await room.joinStudent(), {
      key: getKey(room.student),
    });
    await expectRefusal(removal, 'file-access-denied');
  });
});

describe('cleanup', () => {
  async function abandonLesson() {
    await room.call('leaveClassroom', room.lead);
    advanceClock(TEACHER_ABSENCE_TIMEOUT_MS);
    await room.runLatestTask();
  }

  test.each([
    ['the lead finishes the lesson', () => room.finishLesson(room.lead)],
    ['the owner ends the classroom', () => room.call('endClassroom', room.teacher)],
    ['the lesson finishes by itself', abandonLesson],
  ])('leaves no photo or record when %s', async (_description, finish) => {
    await storePhoto(room.student);
    await storePhoto(await room.joinStudent());
    await finish();
    expect([await listFiles(), await readRecords()]).toEqual([[], []]);
  });

  test('deletes the photos although inspection was turned off earlier', async () => {
    await storePhoto(room.student);
    await setInspection(room.lead, false);
    await room.finishLesson(room.lead);
    expect(await listFiles()).toEqual([]);
  });

  test('a task deletes an upload that was in flight', async () => {
    const upload = await requestUpload(room.student);
    await room.finishLesson(room.lead);
    await sendPhoto(upload);

    expect(room.tasks.at(-1).dueAtMs).toBe(Date.now() + LATE_UPLOAD_WINDOW_MS);
    await room.runLatestTask();
    expect(await listFiles()).toEqual([]);
  });

  test('the sweep deletes an upload that was in flight if the task is lost', async () => {
    const upload = await requestUpload(room.student);
    await room.finishLesson(room.lead);
    await runSweep(room.services);
    await sendPhoto(upload);

    advanceClock(LATE_UPLOAD_WINDOW_MS);
    await runSweep(room.services);
    expect(await listFiles()).toEqual([]);
  });

  test('stays pending until a listing is empty', async () => {
    const upload = await requestUpload(room.student);
    await room.finishLesson(room.lead);
    await sendPhoto(upload);

    await room.runLatestTask();
    expect(await readCleanups()).toHaveLength(1);
    await room.runLatestTask();
    expect(await readCleanups()).toEqual([]);
  });

  test('the sweep retries a failed deletion', async () => {
    await storePhoto(room.student);
    jest.spyOn(room.services.fileStore, 'remove').mockRejectedValueOnce(new Error('Unavailable.'));
    await room.finishLesson(room.lead);
    expect(await listFiles()).toHaveLength(1);

    await runSweep(room.services);
    expect(await listFiles()).toEqual([]);
  });

  test("a late cleanup keeps the next lesson's photos", async () => {
    jest.spyOn(room.services.fileStore, 'list').mockRejectedValueOnce(new Error('Unavailable.'));
    await room.finishLesson(room.lead);
    await setInspection(await room.join(room.teacher, 'lead'), true);
    await storePhoto(await room.join(room.student, 'student'));

    advanceClock(LATE_UPLOAD_WINDOW_MS);
    await runSweep(room.services);
    expect(await listFiles()).toHaveLength(1);
    expect(await readRecords()).toHaveLength(1);
  });
});
