import {
  MAX_CONNECTED_PARTICIPANTS,
  PRESENCE_TIMEOUT_MS,
  TEACHER_ABSENCE_TIMEOUT_MS,
} from '@chalkbell/functions/shared/limits';
import { runSweep } from '@chalkbell/functions/src/tasks/sweep';

import {
  breakMediaServer,
  createLiveRoom,
  createRoom,
  expectRefusal,
  freezeClock,
  getTimeAgo,
  readAll,
} from './harness.js';

// The failures that these tests cause would fill the output.
jest.mock('firebase-functions/logger');

const MINUTE_MS = 60_000;

let startMs;

/** Sets the handlers' clock to `elapsedMs` after the test's start, when `visits` send a heartbeat. */
async function setElapsedTime(room, elapsedMs, visits = []) {
  jest.setSystemTime(startMs + elapsedMs);
  await Promise.all(visits.map(visit => room.setLastSeenAt(visit, getTimeAgo(0))));
}

/** Resolves to the visit's connected intervals as `[start, end]`, in ms since the test's start. */
async function readIntervals(room, visit) {
  const { intervals } = await room.readAttendance(visit);
  return intervals.map(({ startedAt, endedAt }) =>
    [startedAt, endedAt].map(time => time.toMillis() - startMs)
  );
}

/** Finishes the lesson, but its cleanup cannot reach the participants until the sweep resumes it. */
async function finishLessonWithoutCleanup(room) {
  const runTransaction = room.firestore.runTransaction.bind(room.firestore);
  const spy = jest
    .spyOn(room.firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValue(new Error('Unavailable.'));
  await room.finishLesson(room.lead);
  spy.mockRestore();
}

beforeEach(() => {
  startMs = freezeClock();
});

describe('finishLesson', () => {
  test('returns the classroom to scheduled with a new lessonId', async () => {
    const room = await createLiveRoom();
    await room.finishLesson(room.lead);

    const classroom = await room.readClassroom();
    expect(classroom).toMatchObject({ state: 'scheduled', leadTeacherId: null, startedAt: null });
    expect(classroom.lessonId).not.toBe(room.lessonId);
  });

  test("records the lesson's times and leads", async () => {
    const room = await createLiveRoom();
    const newLead = await room.joinTeacher('lead', { shouldReplaceLead: true });
    await setElapsedTime(room, MINUTE_MS);
    await room.finishLesson(newLead);

    expect(await readAll(room.refs.lessons)).toEqual([
      {
        startedAt: getTimeAgo(MINUTE_MS),
        endedAt: getTimeAgo(0),
        leadTeacherIds: [room.lead.id, newLead.id],
      },
    ]);
  });

  test('leaves no participant, heartbeat, feed or media behind', async () => {
    const room = await createLiveRoom();
    await room.publish(room.lead, 'audio');
    await room.finishLesson(room.lead);

    const collections = await room.refs.classroom.listCollections();
    expect(collections.map(collection => collection.id)).toEqual(['lessons']);
    expect(await room.readMediaServerSessions()).toEqual([]);
    expect(await readAll(room.firestore.collection('fakeMediaRooms'))).toEqual([
      { isDestroyed: true },
    ]);
  });

  test('dismisses MAX_CONNECTED_PARTICIPANTS and records their attendance', async () => {
    const room = await createLiveRoom();
    const participant = await room.readParticipant(room.student);
    const batch = room.firestore.batch();
    for (let index = 2; index < MAX_CONNECTED_PARTICIPANTS; index += 1) {
      const accountId = `student-${index}`;
      batch.create(room.refs.participants.doc(accountId), { ...participant, accountId });
      batch.create(room.refs.heartbeats.doc(accountId), { lastSeenAt: getTimeAgo(0) });
    }
    await batch.commit();
    await room.finishLesson(room.lead);

    expect(await readAll(room.refs.participants)).toEqual([]);
    expect(await readAll(room.refs.getAttendance(room.lessonId))).toHaveLength(
      MAX_CONNECTED_PARTICIPANTS
    );
  });

  test('does not finish the next lesson when it is repeated late', async () => {
    const room = await createLiveRoom();
    await room.finishLesson(room.lead);
    await room.join(room.teacher, 'lead');
    await room.finishLesson(room.lead);
    expect(await room.readClassroom()).toMatchObject({ state: 'live' });
  });

  test('refuses an observer', async () => {
    const room = await createLiveRoom();
    await expectRefusal(room.finishLesson(await room.joinTeacher('observer')), 'lead-required');
  });
});

describe('an unfinished cleanup', () => {
  test('dismisses participants although the media server is down', async () => {
    const room = await createLiveRoom();
    await room.publish(room.lead, 'audio');
    breakMediaServer(room, 'destroySession');
    await room.finishLesson(room.lead);
    expect(await readAll(room.refs.participants)).toEqual([]);
  });

  test('is completed by the sweep once the media server is back', async () => {
    const room = await createLiveRoom();
    await room.call('mediaToken', room.lead);
    const restoreMediaServer = breakMediaServer(room, 'destroyRoom');
    await room.finishLesson(room.lead);
    restoreMediaServer();
    await runSweep(room.services);

    expect(await readAll(room.firestore.collection('fakeMediaRooms'))).toEqual([
      { isDestroyed: true },
    ]);
    expect(await readAll(room.firestore.collection('lessonCleanups'))).toEqual([]);
  });

  test("does not touch the next lesson's participants or feeds", async () => {
    const room = await createLiveRoom();
    await finishLessonWithoutCleanup(room);
    const nextLead = await room.join(room.teacher, 'lead');
    const { feedId } = await room.publish(nextLead, 'audio');
    await runSweep(room.services);

    expect(await readAll(room.refs.participants)).toMatchObject([{ accountId: nextLead.id }]);
    expect(await room.readMediaServerSessions()).toMatchObject([{ feedId }]);
  });

  test('loses no attendance of a student who joins the next lesson first', async () => {
    const room = await createLiveRoom();
    await setElapsedTime(room, MINUTE_MS, [room.student]);
    await finishLessonWithoutCleanup(room);
    await setElapsedTime(room, 2 * MINUTE_MS);
    await room.join(room.student, 'student');

    expect(await readIntervals(room, room.student)).toEqual([[0, MINUTE_MS]]);
  });
});

describe('attendance', () => {
  test('runs from joining to leaving', async () => {
    const room = await createLiveRoom();
    await setElapsedTime(room, MINUTE_MS, [room.student]);
    await room.call('leaveClassroom', room.student);
    expect(await readIntervals(room, room.student)).toEqual([[0, MINUTE_MS]]);
  });

  test('starts when the lesson does for a student who waited', async () => {
    const room = await createRoom();
    const student = await room.joinStudent();
    await setElapsedTime(room, MINUTE_MS);
    const lead = await room.join(room.teacher, 'lead');
    await setElapsedTime(room, 2 * MINUTE_MS, [student]);
    await room.finishLesson(lead);

    expect(await readIntervals(room, student)).toEqual([[MINUTE_MS, 2 * MINUTE_MS]]);
  });

  test('is not recorded for a student who left before the lesson', async () => {
    const room = await createRoom();
    const student = await room.joinStudent();
    await room.call('leaveClassroom', student);
    await room.finishLesson(await room.join(room.teacher, 'lead'));
    expect(await room.readAttendance(student)).toBeUndefined();
  });

  test('is one interval across a rejoin within the presence timeout', async () => {
    const room = await createLiveRoom();
    await setElapsedTime(room, PRESENCE_TIMEOUT_MS - 1);
    await room.rejoin(room.student);
    await setElapsedTime(room, MINUTE_MS, [room.student]);
    await room.finishLesson(room.lead);

    expect(await readIntervals(room, room.student)).toEqual([[0, MINUTE_MS]]);
  });

  test.each([
    ['ran', room => room.runLatestTask()],
    ['was lost', () => {}],
  ])(
    'has a gap from the last heartbeat to the rejoin when the check %s',
    async (_description, runCheck) => {
      const room = await createLiveRoom();
      await setElapsedTime(room, MINUTE_MS, [room.student]);
      await setElapsedTime(room, 2 * MINUTE_MS, [room.lead]);
      await runCheck(room);
      await room.rejoin(room.student);
      await setElapsedTime(room, 3 * MINUTE_MS, [room.student]);
      await room.finishLesson(room.lead);

      expect(await readIntervals(room, room.student)).toEqual([
        [0, MINUTE_MS],
        [2 * MINUTE_MS, 3 * MINUTE_MS],
      ]);
    }
  );
});

describe('a lesson without a teacher', () => {
  let room;

  async function readStateAt(elapsedMs, connectedVisits) {
    await setElapsedTime(room, elapsedMs, connectedVisits);
    await room.runLatestTask();
    return (await room.readClassroom()).state;
  }

  beforeEach(async () => {
    room = await createLiveRoom();
    await setElapsedTime(room, MINUTE_MS, [room.lead]);
  });

  test("finishes TEACHER_ABSENCE_TIMEOUT_MS after the teacher's last heartbeat, and not before", async () => {
    const timeoutMs = MINUTE_MS + TEACHER_ABSENCE_TIMEOUT_MS;
    expect(await readStateAt(timeoutMs - 1, [room.student])).toBe('live');
    expect(await readStateAt(timeoutMs, [room.student])).toBe('scheduled');
  });

  test('stays live while an observer is connected', async () => {
    const observer = await room.joinTeacher('observer');
    expect(await readStateAt(2 * TEACHER_ABSENCE_TIMEOUT_MS, [observer])).toBe('live');
  });

  test('counts from the last teacher to leave', async () => {
    const observer = await room.joinTeacher('observer');
    await setElapsedTime(room, 10 * MINUTE_MS, [observer]);
    await room.call('leaveClassroom', observer);
    expect(await readStateAt(MINUTE_MS + TEACHER_ABSENCE_TIMEOUT_MS)).toBe('live');
  });
});
