import { getClassroomPrefix } from '@chalkbell/functions/shared/fileKeys';
import { LATE_WRITE_WINDOW_MS } from '@chalkbell/functions/src/classrooms/classroomDeletion';
import { runSweep } from '@chalkbell/functions/src/tasks/sweep';

import {
  breakMediaServer,
  createLiveRoom,
  expectRefusal,
  freezeClock,
  readAll,
} from './harness.js';

let room;

beforeEach(async () => {
  room = await createLiveRoom();
});

const deleteClassroom = () => room.call('deleteClassroom', room.teacher);
const listFiles = (roomId = room.roomId) =>
  room.services.fileStore.list(getClassroomPrefix(roomId));
const readDeletions = () => readAll(room.firestore.collection('classroomDeletions'));

function storeFile(roomId = room.roomId) {
  const key = `${getClassroomPrefix(roomId)}courseware/deck/1.webp`;
  const body = Buffer.from('page');
  return room.services.fileStore.write({ key, body, contentType: 'image/webp', size: body.length });
}

async function expectNothingStored() {
  expect(await room.readClassroom()).toBeUndefined();
  expect(await room.refs.classroom.listCollections()).toEqual([]);
  expect((await room.refs.presenceCheck.get()).exists).toBe(false);
  expect(await readAll(room.firestore.collection('lessonCleanups'))).toEqual([]);
  expect(await room.readMediaServerSessions()).toEqual([]);
  expect(await listFiles()).toEqual([]);
}

function sweepAfterLateWriteWindow() {
  jest.setSystemTime(freezeClock() + LATE_WRITE_WINDOW_MS);
  return runSweep(room.services);
}

test('deletes the documents, files and media sessions of a live classroom', async () => {
  await room.publish(room.lead, 'audio', 'video');
  await room.refs.classroom.collection('quizzes').doc('quiz').collection('answers').add({});
  await storeFile();

  await deleteClassroom();

  await expectNothingStored();
});

test('deletes an ended classroom with its attendance', async () => {
  await room.call('endClassroom', room.teacher);

  await deleteClassroom();

  await expectNothingStored();
});

test("keeps another classroom's documents and files", async () => {
  const { roomId } = await room.school.addClassroom();
  await storeFile(roomId);

  await deleteClassroom();

  expect(await room.call('getClassroomSummary', null, { roomId })).toMatchObject({ roomId });
  expect(await listFiles(roomId)).toHaveLength(1);
});

test('succeeds on a retry', async () => {
  await deleteClassroom();

  await expect(deleteClassroom()).resolves.toBeUndefined();
});

test("refuses a participant's rejoin afterwards", async () => {
  await deleteClassroom();

  await expectRefusal(room.rejoin(room.student), 'classroom-not-found');
});

test("stores nothing for a participant's late leave or a late presence task", async () => {
  await deleteClassroom();

  await room.call('leaveClassroom', room.student);
  await room.runLatestTask();

  await expectNothingStored();
});

describe('while the media server is down', () => {
  let restoreMediaServer;

  beforeEach(async () => {
    await room.publish(room.lead, 'audio');
    restoreMediaServer = breakMediaServer(room, 'destroySession');
    await deleteClassroom();
  });

  test('dismisses the class and hides the classroom', async () => {
    expect(await room.readClassroom()).toMatchObject({ state: 'ended', isDeleted: true });
    await expectRefusal(room.joinStudent(), 'classroom-ended');
  });

  test('the sweep finishes the deletion once it is back', async () => {
    restoreMediaServer();

    await runSweep(room.services);

    await expectNothingStored();
  });
});

test('the sweep deletes the files that a failing FileStore kept', async () => {
  await storeFile();
  const spy = jest.spyOn(room.services.fileStore, 'remove').mockRejectedValue(new Error('503'));
  await deleteClassroom();
  spy.mockRestore();

  await runSweep(room.services);

  await expectNothingStored();
});

test('the sweep deletes a file whose upload finished after the deletion', async () => {
  await deleteClassroom();
  await storeFile();

  await sweepAfterLateWriteWindow();

  await expectNothingStored();
  expect(await readDeletions()).toEqual([]);
});

test('the sweep keeps a new classroom that has the deleted roomId', async () => {
  await deleteClassroom();
  await room.school.addClassroom({ roomId: room.roomId });

  await sweepAfterLateWriteWindow();

  expect(await room.readClassroom()).toMatchObject({ state: 'scheduled' });
  expect(await readDeletions()).toEqual([]);
});
