import {
  BROADCASTER_ABSENCE_TIMEOUT_MS,
  VIEWER_TOKEN_LIFETIME_MS,
} from '@chalkbell/functions/shared/broadcast';

import {
  breakMediaServer,
  createRoom,
  expectRefusal,
  freezeClock,
  interleaveMediaServer,
  readAll,
} from './harness.js';

async function createBroadcastRoom({ viewerLimit = 10, mode = 'broadcast' } = {}) {
  const room = await createRoom({ mode });
  room.services.getViewerLimit = () => viewerLimit;
  return {
    ...room,
    goLive: (account, options) => room.join(account, 'lead', { mode: 'broadcast', ...options }),
    watch: account => room.call('watchBroadcast', account),
    countViewers: async () => (await room.call('getViewerCount', room.teacher)).viewerCount,
  };
}

async function createLiveBroadcast(options) {
  const room = await createBroadcastRoom(options);
  const broadcaster = await room.goLive(room.teacher);
  await room.publish(broadcaster, 'audio', 'video');
  return { ...room, broadcaster, student: await room.school.addStudent() };
}

const getFulfilled = results => results.filter(({ status }) => status === 'fulfilled');

describe('going live', () => {
  test('a teacher of the school who is not the owner makes the classroom live', async () => {
    const room = await createBroadcastRoom();
    const { id } = await room.goLive(await room.school.addTeacher());
    expect(await room.readClassroom()).toMatchObject({ state: 'live', leadTeacherId: id });
  });

  test('a student cannot broadcast', async () => {
    const room = await createBroadcastRoom();
    await expectRefusal(room.goLive(await room.school.addStudent()), 'teacher-required');
  });

  test('a teacher of another school cannot broadcast', async () => {
    const room = await createBroadcastRoom();
    await expectRefusal(room.goLive(await room.createOtherSchool().addTeacher()), 'other-school');
  });

  test('a student cannot become a participant by naming the mode', async () => {
    const room = await createLiveBroadcast();
    const joining = room.join(room.student, 'student', { mode: 'broadcast' });
    await expectRefusal(joining, 'broadcast-classroom');
  });

  test('a classroom that has become interactive is not broadcast to', async () => {
    const room = await createBroadcastRoom({ mode: 'interactive' });
    await expectRefusal(room.goLive(room.teacher), 'interactive-classroom');
  });

  test('of two teachers who go live at once, one is refused', async () => {
    const room = await createBroadcastRoom();
    const teachers = [room.teacher, await room.school.addTeacher()];
    const results = await Promise.allSettled(teachers.map(teacher => room.goLive(teacher)));
    expect(results.flatMap(({ reason }) => reason?.details.reason ?? [])).toEqual(['lead-taken']);
  });
});

describe('taking over', () => {
  async function takeOver() {
    const room = await createLiveBroadcast();
    const successor = await room.goLive(await room.school.addTeacher(), {
      shouldReplaceLead: true,
    });
    return { ...room, successor };
  }

  test("cuts the former broadcaster's media session", async () => {
    const room = await takeOver();
    expect(await room.readMediaServerSessions()).toEqual([]);
  });

  test('keeps the former broadcaster from publishing again', async () => {
    const room = await takeOver();
    await expectRefusal(room.publish(room.broadcaster, 'audio'), 'not-on-stage');
  });

  test("is not ended by the former broadcaster's End", async () => {
    const room = await takeOver();
    await room.call('leaveClassroom', room.broadcaster);
    expect(await room.readClassroom()).toMatchObject({
      state: 'live',
      leadTeacherId: room.successor.id,
    });
  });

  test('during an End keeps the classroom live', async () => {
    const room = await createLiveBroadcast();
    const successor = await room.school.addTeacher();
    interleaveMediaServer(room, 'destroySession', () => room.goLive(successor));
    await room.call('leaveClassroom', room.broadcaster);
    expect(await room.readClassroom()).toMatchObject({
      state: 'live',
      leadTeacherId: successor.id,
    });
  });
});

describe('ending', () => {
  test("the broadcaster's leaving finishes the lesson and stops the stream", async () => {
    const room = await createLiveBroadcast();
    await room.call('leaveClassroom', room.broadcaster);
    expect(await room.readClassroom()).toMatchObject({ state: 'scheduled', startedAt: null });
    expect(await room.readMediaServerSessions()).toEqual([]);
  });

  test("a replaced device cannot end the same teacher's broadcast", async () => {
    const room = await createLiveBroadcast();
    await room.goLive(room.teacher);
    await room.call('leaveClassroom', room.broadcaster);
    expect((await room.readClassroom()).state).toBe('live');
  });

  test.each([
    ['stays live within', -30_000, 'live'],
    ['finishes after', 30_000, 'scheduled'],
  ])('without its broadcaster, it %s the absence timeout', async (_case, offsetMs, state) => {
    const room = await createLiveBroadcast();
    jest.setSystemTime(freezeClock() + BROADCASTER_ABSENCE_TIMEOUT_MS + offsetMs);
    await room.runLatestTask();
    expect((await room.readClassroom()).state).toBe(state);
  });
});

describe('watching', () => {
  test('gives a short-lived token and makes the viewer no participant', async () => {
    const room = await createLiveBroadcast();
    expect(await room.watch(room.student)).toMatchObject({ lifetimeMs: VIEWER_TOKEN_LIFETIME_MS });
    expect(await room.readParticipant(room.student)).toBeUndefined();
    expect(await readAll(room.refs.heartbeats)).toHaveLength(1);
  });

  test.each([
    ['other-school', room => room.createOtherSchool().addStudent()],
    ['account-disabled', room => room.school.addStudent({ disabled: true })],
    ['sign-in-required', () => null],
  ])('refuses with %s', async (reason, createAccount) => {
    const room = await createLiveBroadcast();
    await expectRefusal(room.watch(await createAccount(room)), reason);
  });

  test('is refused before the broadcast is live', async () => {
    const room = await createBroadcastRoom();
    await expectRefusal(room.watch(room.teacher), 'lesson-not-live');
  });

  test('gives no token for an interactive class', async () => {
    const room = await createBroadcastRoom({ mode: 'interactive' });
    await room.join(room.teacher, 'lead');
    await expectRefusal(room.watch(await room.school.addStudent()), 'interactive-classroom');
  });

  test('gives no token when the broadcast ends during the call', async () => {
    const room = await createLiveBroadcast();
    interleaveMediaServer(room, 'issueToken', () => room.call('leaveClassroom', room.broadcaster));
    await expectRefusal(room.watch(room.student), 'not-connected');
  });
});

describe('the viewer count', () => {
  test('counts an account once, however often it asks', async () => {
    const room = await createLiveBroadcast();
    await Promise.all([room.watch(room.student), room.watch(room.student)]);
    expect(await room.countViewers()).toBe(1);
  });

  test('drops a viewer whose token has expired', async () => {
    const room = await createLiveBroadcast();
    await room.watch(room.student);
    jest.setSystemTime(freezeClock() + VIEWER_TOKEN_LIFETIME_MS);
    expect(await room.countViewers()).toBe(0);
  });

  test('leaves out a viewer who got no token', async () => {
    const room = await createLiveBroadcast();
    breakMediaServer(room, 'issueToken');
    await expectRefusal(room.watch(room.student), 'media-unavailable');
    expect(await room.countViewers()).toBe(0);
  });

  test('starts at zero in the next broadcast', async () => {
    const room = await createLiveBroadcast();
    await room.watch(room.student);
    await room.call('leaveClassroom', room.broadcaster);
    await room.goLive(room.teacher);
    expect(await room.countViewers()).toBe(0);
  });

  test('is refused to a student', async () => {
    const room = await createLiveBroadcast();
    await expectRefusal(room.call('getViewerCount', room.student), 'teacher-required');
  });
});

describe('the viewer limit', () => {
  async function createFullBroadcast() {
    const room = await createLiveBroadcast({ viewerLimit: 1 });
    await room.watch(room.student);
    return { ...room, latecomer: await room.school.addStudent() };
  }

  test('refuses one more account', async () => {
    const room = await createFullBroadcast();
    await expectRefusal(room.watch(room.latecomer), 'classroom-full');
  });

  test('lets a viewer renew', async () => {
    const room = await createFullBroadcast();
    expect(await room.watch(room.student)).toHaveProperty('mediaRoomId');
  });

  test('gives an expired lease to the next account, and refuses its former holder', async () => {
    const room = await createFullBroadcast();
    jest.setSystemTime(freezeClock() + VIEWER_TOKEN_LIFETIME_MS);
    await room.watch(room.latecomer);
    await expectRefusal(room.watch(room.student), 'classroom-full');
  });

  test('holds when more accounts than it allows ask at once', async () => {
    const room = await createLiveBroadcast({ viewerLimit: 3 });
    const students = await Promise.all(Array.from({ length: 8 }, () => room.school.addStudent()));
    const admissions = getFulfilled(await Promise.allSettled(students.map(room.watch)));
    expect(admissions.length).toBeLessThanOrEqual(3);
    expect(await room.countViewers()).toBe(admissions.length);
  });

  test('admits all who ask at once when they fit', async () => {
    const room = await createLiveBroadcast({ viewerLimit: 8 });
    const students = await Promise.all(Array.from({ length: 8 }, () => room.school.addStudent()));
    await Promise.all(students.map(room.watch));
    expect(await room.countViewers()).toBe(8);
  });
});
