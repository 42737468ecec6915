import { MAX_CONNECTED_PARTICIPANTS } from '@chalkbell/functions/shared/limits';

import {
  AUTH_TIME,
  createLiveRoom,
  createRoom,
  disconnect,
  expectRefusal,
  readAll,
} from './harness.js';

const CHANGED_DEVICE_FIELDS = { isMuted: true, isCameraOff: true, hasCameraAccess: false };

async function fillClassroom(room, connectedCount) {
  const batch = room.firestore.batch();
  for (let index = connectedCount; index < MAX_CONNECTED_PARTICIPANTS; index += 1) {
    batch.create(room.refs.participants.doc(), { connected: true });
  }
  await batch.commit();
}

describe('a first join', () => {
  test('stores a connected participant who is off stage with the hand down', async () => {
    const room = await createRoom();
    const student = await room.joinStudent({ displayName: '李小龍' });

    expect(await room.readParticipant(student)).toMatchObject({
      classroomId: room.roomId,
      accountId: student.id,
      displayName: '李小龍',
      lessonId: room.lessonId,
      classRole: 'student',
      connected: true,
      sessionId: student.sessionId,
      authTime: AUTH_TIME,
      stage: 'none',
      handRaised: false,
      isMuted: false,
      isCameraOff: false,
      hasMicrophoneAccess: true,
      hasCameraAccess: true,
    });
  });

  test("returns the lesson and the server's time", async () => {
    const room = await createRoom();
    const startMs = Date.now();
    const student = await room.joinStudent();

    expect(student).toMatchObject({
      lessonId: room.lessonId,
      classRole: 'student',
      hasFeed: false,
    });
    expect(student.serverTimeMs).toBeGreaterThanOrEqual(startMs);
  });

  test('of an observer leaves the classroom scheduled', async () => {
    const room = await createRoom();
    await room.join(room.teacher, 'observer');
    expect(await room.readClassroom()).toMatchObject({ state: 'scheduled', leadTeacherId: null });
  });

  test('of a lead starts the lesson that waiting students belong to', async () => {
    const room = await createRoom();
    const student = await room.joinStudent();
    await room.join(room.teacher, 'lead');

    expect(await room.readClassroom()).toMatchObject({
      state: 'live',
      leadTeacherId: room.teacher.id,
      lessonId: student.lessonId,
      startedAt: expect.objectContaining({ seconds: expect.any(Number) }),
    });
  });

  test('from a second device resets the stage and device fields, and cuts the feed', async () => {
    const room = await createLiveRoom();
    await room.setStage(room.lead, room.student, 'voice');
    await room.publish(room.student, 'audio');
    await room.updateParticipant(room.student, CHANGED_DEVICE_FIELDS);
    const { sessionId } = await room.join(room.student, 'student');

    expect(await room.readParticipant(room.student)).toMatchObject({
      sessionId,
      stage: 'none',
      isMuted: false,
      hasCameraAccess: true,
    });
    expect(await room.readMediaServerSessions()).toEqual([]);
  });

  test.each([
    ['classroom-ended', { state: 'ended' }],
    ['broadcast-classroom', { mode: 'broadcast' }],
    ['other-school', { schoolId: 'other' }],
  ])('is refused with %s', async (reason, classroomFields) => {
    const room = await createRoom(classroomFields);
    await expectRefusal(room.joinStudent(), reason);
  });

  test('is refused for an unknown roomId', async () => {
    const room = await createRoom();
    await expectRefusal(
      room.join(room.teacher, 'lead', { roomId: '00000000' }),
      'classroom-not-found'
    );
  });

  test.each(['lead', 'observer'])('is refused for a student who asks to be %s', async classRole => {
    const room = await createRoom();
    await expectRefusal(room.join(await room.school.addStudent(), classRole), 'teacher-required');
  });

  test('is refused for a teacher who asks to be a student', async () => {
    const room = await createRoom();
    await expectRefusal(room.join(room.teacher, 'student'), 'invalid-input');
  });
});

describe('capacity', () => {
  test('admits MAX_CONNECTED_PARTICIPANTS and refuses the next', async () => {
    const room = await createRoom();
    await fillClassroom(room, 1);
    await room.joinStudent();
    await expectRefusal(room.joinStudent(), 'classroom-full');
  });

  test('admits a teacher to a full classroom', async () => {
    const room = await createRoom();
    await fillClassroom(room, 0);
    await expect(room.join(room.teacher, 'lead')).resolves.toMatchObject({ classRole: 'lead' });
  });

  test('lets a connected participant rejoin a full classroom', async () => {
    const room = await createLiveRoom();
    await fillClassroom(room, 2);
    await expect(room.rejoin(room.student)).resolves.toMatchObject({ classRole: 'student' });
  });
});

describe('the lead', () => {
  let room;

  beforeEach(async () => {
    room = await createLiveRoom();
  });

  test('is not replaced without shouldReplaceLead', async () => {
    await expectRefusal(room.joinTeacher('lead'), 'lead-taken', { leadName: 'Ms. Nadia' });
  });

  test('becomes an observer when replaced, and the lesson continues', async () => {
    const { startedAt } = await room.readClassroom();
    const newLead = await room.joinTeacher('lead', { shouldReplaceLead: true });

    expect(await room.readParticipant(room.lead)).toMatchObject({
      classRole: 'observer',
      connected: true,
    });
    expect(await room.readClassroom()).toMatchObject({
      leadTeacherId: newLead.id,
      lessonId: room.lessonId,
      startedAt,
    });
  });

  test('loses their feed when replaced', async () => {
    await room.publish(room.lead, 'audio', 'video');
    await room.joinTeacher('lead', { shouldReplaceLead: true });

    expect(await room.readFeed(room.lead)).toBeUndefined();
    expect(await room.readMediaServerSessions()).toEqual([]);
  });

  test('is replaced without confirmation while disconnected, and rejoins as an observer', async () => {
    await disconnect(room, room.lead);
    await room.joinTeacher('lead');
    await expect(room.rejoin(room.lead)).resolves.toMatchObject({ classRole: 'observer' });
  });

  test('is not taken back by a retry of the first join', async () => {
    const newLead = await room.joinTeacher('lead', { shouldReplaceLead: true });
    await room.call('joinClassroom', room.lead, { classRole: 'lead', shouldReplaceLead: true });
    expect(await room.readClassroom()).toMatchObject({ leadTeacherId: newLead.id });
  });

  test('gives up the lead by joining again as an observer', async () => {
    await room.join(room.teacher, 'observer');
    expect(await room.readClassroom()).toMatchObject({ state: 'live', leadTeacherId: null });
  });
});

test.each([false, true])(
  'two teachers taking the lead at once leave one lead (shouldReplaceLead: %s)',
  async shouldReplaceLead => {
    const room = await createRoom();
    const teachers = [room.teacher, await room.school.addTeacher()];
    const results = await Promise.allSettled(
      teachers.map(teacher => room.join(teacher, 'lead', { shouldReplaceLead }))
    );

    const { leadTeacherId } = await room.readClassroom();
    expect(await readAll(room.refs.participants.where('classRole', '==', 'lead'))).toMatchObject([
      { accountId: leadTeacherId },
    ]);
    const reasons = results
      .filter(result => result.reason)
      .map(result => result.reason.details.reason);
    expect(reasons).toEqual(shouldReplaceLead ? [] : ['lead-taken']);
  }
);

describe('a rejoin', () => {
  let room;

  beforeEach(async () => {
    room = await createLiveRoom();
  });

  test('keeps the stage, feed and device fields', async () => {
    await room.setStage(room.lead, room.student, 'voice');
    await room.publish(room.student, 'audio');
    await room.updateParticipant(room.student, CHANGED_DEVICE_FIELDS);

    expect(await room.rejoin(room.student)).toMatchObject({ hasFeed: true });
    expect(await room.readParticipant(room.student)).toMatchObject({
      stage: 'voice',
      ...CHANGED_DEVICE_FIELDS,
    });
  });

  test('keeps a raised hand', async () => {
    await room.raiseHand(room.student);
    await room.rejoin(room.student);
    expect(await room.readParticipant(room.student)).toMatchObject({ handRaised: true });
  });

  test('reconnects a disconnected lead as lead', async () => {
    await disconnect(room, room.lead);
    await room.rejoin(room.lead);
    expect(await room.readParticipant(room.lead)).toMatchObject({
      connected: true,
      classRole: 'lead',
    });
  });

  test('is refused after another device has joined', async () => {
    await room.join(room.student, 'student');
    await expectRefusal(room.rejoin(room.student), 'session-replaced');
  });

  test('is refused for a token with another auth_time', async () => {
    await expectRefusal(
      room.rejoin({ ...room.student, authTime: AUTH_TIME + 1 }),
      'session-replaced'
    );
  });

  test('is refused after leaving', async () => {
    await room.call('leaveClassroom', room.student);
    await expectRefusal(room.rejoin(room.student), 'session-replaced');
  });

  test('is refused after the lesson has finished', async () => {
    await room.finishLesson(room.lead);
    await expectRefusal(room.rejoin(room.student), 'lesson-finished');
  });
});

describe('leaveClassroom', () => {
  let room;

  beforeEach(async () => {
    room = await createLiveRoom();
  });

  test('disconnects the caller and ends their read access', async () => {
    await room.call('leaveClassroom', room.student);
    expect(await room.readParticipant(room.student)).toMatchObject({
      connected: false,
      sessionId: null,
      authTime: null,
    });
  });

  test('gives up the lead and cuts the feed, and the lesson stays live', async () => {
    await room.publish(room.lead, 'audio');
    await room.call('leaveClassroom', room.lead);

    expect(await room.readClassroom()).toMatchObject({ state: 'live', leadTeacherId: null });
    expect(await room.readParticipant(room.lead)).toMatchObject({ classRole: 'observer' });
    expect(await room.readMediaServerSessions()).toEqual([]);
  });

  test('does nothing for a replaced session', async () => {
    await room.join(room.student, 'student');
    await room.call('leaveClassroom', room.student);
    expect(await room.readParticipant(room.student)).toMatchObject({ connected: true });
  });
});
