import { encodeRoomId } from '@chalkbell/functions/src/classrooms/createClassroom';
import { hashKey } from '@chalkbell/functions/src/hashKey';

import { createRoom, expectRefusal, readAll } from './harness.js';

const DETAILS = { title: 'Biology 8C', mode: 'interactive', inspectionIntervalSec: 300 };

let room;

beforeEach(async () => {
  room = await createRoom();
});

const readClassroom = async roomId =>
  (await room.firestore.doc(`classrooms/${roomId}`).get()).data();
const countClassrooms = async () => (await readAll(room.firestore.collection('classrooms'))).length;

const callWithDetails = (name, caller, fields) =>
  room.call(name, caller, { ...DETAILS, requestId: 'request', ...fields });

describe('createClassroom', () => {
  const create = (caller, fields) => callWithDetails('createClassroom', caller, fields);

  test("creates a scheduled classroom in the caller's school", async () => {
    const { roomId } = await create(room.teacher);

    expect(await readClassroom(roomId)).toMatchObject({
      ...DETAILS,
      state: 'scheduled',
      schoolId: room.teacher.schoolId,
      ownerTeacherId: room.teacher.id,
      ownerName: 'Ms. Nadia',
    });
  });

  test('ignores fields that the server sets', async () => {
    const fields = { roomId: 'AAAAAAAA', schoolId: 'other', state: 'live' };

    const { roomId } = await create(room.teacher, fields);

    expect(roomId).not.toBe('AAAAAAAA');
    expect(await readClassroom(roomId)).toMatchObject({
      schoolId: room.teacher.schoolId,
      state: 'scheduled',
    });
  });

  test('stores a title as typed, without its surrounding spaces', async () => {
    const { roomId } = await create(room.teacher, { title: '  x < 3 & 数学 <b>  ' });

    expect((await readClassroom(roomId)).title).toBe('x < 3 & 数学 <b>');
  });

  test('creates one classroom for concurrent calls with one requestId', async () => {
    const results = await Promise.all([create(room.teacher), create(room.teacher)]);

    expect(results[0]).toEqual(results[1]);
    expect(await countClassrooms()).toBe(2);
  });

  test("applies a retry's changed details to the first attempt's classroom", async () => {
    const { roomId } = await create(room.teacher);

    await create(room.teacher, { title: 'Biology 8D' });

    expect((await readClassroom(roomId)).title).toBe('Biology 8D');
  });

  test("chooses another roomId when the derived one is another teacher's", async () => {
    const roomId = encodeRoomId(Buffer.from(hashKey(room.teacher.id, 'request', 0), 'hex'));
    await room.createOtherSchool().addClassroom({ roomId, title: 'Existing' });

    const result = await create(room.teacher);

    expect((await readClassroom(result.roomId)).title).toBe(DETAILS.title);
    expect((await readClassroom(roomId)).title).toBe('Existing');
  });

  test.each([
    ['a blank title', { title: '  ' }],
    ['a title of 201 characters', { title: 'x'.repeat(201) }],
    ['an unknown mode', { mode: 'lecture' }],
    ['an interval below 30 s', { inspectionIntervalSec: 29 }],
    ['an interval above 1800 s', { inspectionIntervalSec: 1801 }],
    ['a fractional interval', { inspectionIntervalSec: 60.5 }],
  ])('refuses %s', async (_case, fields) => {
    await expectRefusal(create(room.teacher, fields), 'invalid-input');
  });

  test('refuses a student', async () => {
    await expectRefusal(create(await room.school.addStudent()), 'teacher-required');
  });
});

describe('duplicateClassroom', () => {
  const duplicate = () =>
    room.call('duplicateClassroom', room.teacher, { title: 'Science 7C', requestId: 'request' });

  test('copies the settings to a new roomId', async () => {
    await room.refs.classroom.update({ mode: 'broadcast', inspectionIntervalSec: 60 });

    const { roomId } = await duplicate();

    expect(roomId).not.toBe(room.roomId);
    expect(await readClassroom(roomId)).toMatchObject({
      title: 'Science 7C',
      mode: 'broadcast',
      inspectionIntervalSec: 60,
    });
  });

  test("copies nothing of a live classroom's lesson", async () => {
    await room.join(room.teacher, 'lead');

    const { roomId } = await duplicate();

    expect(await readClassroom(roomId)).toMatchObject({ state: 'scheduled', leadTeacherId: null });
    expect(await room.firestore.doc(`classrooms/${roomId}`).listCollections()).toEqual([]);
  });

  test('makes a scheduled copy of an ended classroom', async () => {
    await room.call('endClassroom', room.teacher);

    const { roomId } = await duplicate();

    expect((await readClassroom(roomId)).state).toBe('scheduled');
  });

  test('makes no second copy on a retry', async () => {
    await duplicate();
    await duplicate();

    expect(await countClassrooms()).toBe(2);
  });
});

describe('updateClassroom', () => {
  const update = fields => callWithDetails('updateClassroom', room.teacher, fields);

  test('changes the details of a live classroom and keeps its lesson', async () => {
    await room.join(room.teacher, 'lead');

    await update();

    expect(await room.readClassroom()).toMatchObject({
      ...DETAILS,
      state: 'live',
      lessonId: room.lessonId,
    });
  });

  test('refuses to change the mode of a live classroom', async () => {
    await room.join(room.teacher, 'lead');

    await expectRefusal(update({ mode: 'broadcast' }), 'classroom-live');
  });

  test('dismisses the waiting students when the mode changes', async () => {
    const student = await room.joinStudent();

    await update({ mode: 'broadcast' });

    expect(await room.readClassroom()).toMatchObject({ mode: 'broadcast', state: 'scheduled' });
    expect(await room.readParticipant(student)).toBeUndefined();
  });

  test('refuses an ended classroom', async () => {
    await room.call('endClassroom', room.teacher);

    await expectRefusal(update(), 'classroom-ended');
  });
});

describe.each(['duplicateClassroom', 'updateClassroom', 'deleteClassroom'])('%s', name => {
  async function expectNoChange(caller, reason) {
    const classroom = await room.readClassroom();

    await expectRefusal(callWithDetails(name, caller), reason);

    expect(await readAll(room.firestore.collection('classrooms'))).toEqual([classroom]);
  }

  test('refuses a signed-out caller', () => expectNoChange(null, 'sign-in-required'));

  test('refuses a student', async () => {
    const reason = name === 'deleteClassroom' ? 'teacher-required' : 'owner-required';
    await expectNoChange(await room.school.addStudent(), reason);
  });

  test('refuses another teacher of the school', async () => {
    await expectNoChange(await room.school.addTeacher(), 'owner-required');
  });

  test("refuses another school's admin", async () => {
    const admin = await room.createOtherSchool().addTeacher({ isSchoolAdmin: true });
    await expectNoChange(admin, 'other-school');
  });
});
