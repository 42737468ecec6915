import { createCoursewareRoom } from './coursewareSupport.js';
import { expectRefusal } from './harness.js';

let room;

beforeEach(async () => {
  room = await createCoursewareRoom();
});

describe('copyCourseware', () => {
  let targetRoomId;

  beforeEach(async () => {
    ({ roomId: targetRoomId } = await room.school.addClassroom());
  });

  const copyToTarget = coursewareId =>
    room.call('copyCourseware', room.teacher, { coursewareId, targetRoomId });

  test('gives the target a ready record with files of its own', async () => {
    const { id, name } = await room.addSample('document');
    await copyToTarget(id);
    const fileKey = `classrooms/${targetRoomId}/courseware/${id}/`;
    expect(await room.readRecords(targetRoomId)).toMatchObject([
      { name, status: 'ready', pageCount: 2, classroomId: targetRoomId, fileKey },
    ]);
    expect(await room.listFiles(targetRoomId)).toEqual(await room.listFiles());
  });

  test('makes one copy however often it is called', async () => {
    const { id } = await room.addSample('audio');
    await Promise.all([copyToTarget(id), copyToTarget(id)]);
    await copyToTarget(id);
    expect(await room.readRecords(targetRoomId)).toHaveLength(1);
  });

  test('queues the source of a record that is still converting', async () => {
    const id = await room.queueFile();
    await room.getRef(id).update({ status: 'converting', leaseId: 'lease', attemptCount: 1 });
    await copyToTarget(id);
    expect(await room.readRecords(targetRoomId)).toMatchObject([
      { status: 'queued', leaseId: null, attemptCount: 0 },
    ]);
    expect(await room.listFiles(targetRoomId)).toEqual([`uploads/${id}/source`]);
  });

  test('refuses a failed record', async () => {
    const { id } = await room.addSample('audio', { status: 'failed' });
    await expectRefusal(copyToTarget(id), 'courseware-not-found');
  });

  test('makes no record of courseware that is deleted during the copy', async () => {
    const { id } = await room.addSample('audio');
    jest.spyOn(room.services.fileStore, 'copy').mockImplementation(() => room.getRef(id).delete());
    await expectRefusal(copyToTarget(id), 'courseware-not-found');
    expect(await room.readRecords(targetRoomId)).toEqual([]);
  });

  test('makes no record when the source classroom is being deleted during the copy', async () => {
    const { id } = await room.addSample('audio');
    jest
      .spyOn(room.services.fileStore, 'copy')
      .mockImplementation(() => room.refs.classroom.update({ isDeleted: true }));
    await expectRefusal(copyToTarget(id), 'classroom-not-found');
    expect(await room.readRecords(targetRoomId)).toEqual([]);
  });

  test("refuses another teacher's classroom as the target", async () => {
    const { id } = await room.addSample('audio');
    const owner = await room.school.addTeacher();
    ({ roomId: targetRoomId } = await room.school.addClassroom({ owner }));
    await expectRefusal(copyToTarget(id), 'owner-required');
  });
});

describe('duplicateClassroom', () => {
  async function duplicateRoom() {
    const input = { title: 'Science 7C', requestId: 'request' };
    return (await room.call('duplicateClassroom', room.teacher, input)).roomId;
  }

  test('keeps the courseware when the original is deleted', async () => {
    await room.addSample('slides');
    const originalFiles = await room.listFiles();
    const copyRoomId = await duplicateRoom();
    await room.call('deleteClassroom', room.teacher);
    expect(await room.readRecords(copyRoomId)).toMatchObject([{ status: 'ready', pageCount: 5 }]);
    expect(await room.listFiles(copyRoomId)).toEqual(originalFiles);
  });

  test('keeps the order, and leaves failed files out', async () => {
    await room.addSample('slides');
    await room.addSample('video', { status: 'failed' });
    await room.addSample('audio');
    const records = await room.readRecords(await duplicateRoom());
    expect(records.map(({ kind }) => kind)).toEqual(['slides', 'audio']);
  });

  test('completes the copy when it is retried after an outage of the file store', async () => {
    await room.addSample('slides');
    jest.spyOn(room.services.fileStore, 'copy').mockRejectedValueOnce(new Error('ECONNRESET'));
    await expect(duplicateRoom()).rejects.toThrow('ECONNRESET');
    expect(await room.listFiles(await duplicateRoom())).toEqual(await room.listFiles());
  });
});
