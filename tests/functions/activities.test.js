import { randomUUID } from 'node:crypto';

import { MAX_OPTION_LENGTH, MAX_QUESTION_LENGTH } from '@chalkbell/functions/shared/activityRules';
import { closeExpiredActivities } from '@chalkbell/functions/src/activities/closeActivity';
import { runSweep } from '@chalkbell/functions/src/tasks/sweep';

import { UNUSUAL_TEXT_QUIZ, WATER_QUIZ } from '../support/quizzes.js';
import { createLiveRoom, expectRefusal, freezeClock, readAll } from './harness.js';

jest.mock('firebase-functions/logger');

const QUIZ = {
  collectionName: 'quizzes',
  startName: 'startQuiz',
  closeName: 'closeQuiz',
  input: { ...WATER_QUIZ, limitSec: 30 },
};
const CHECK_IN = {
  collectionName: 'checkins',
  startName: 'startCheckIn',
  closeName: 'closeCheckIn',
  input: { durationSec: 30 },
};
const DURATION_MS = 30_000;

let room;

beforeEach(async () => {
  room = await createLiveRoom();
});

const getCollection = kind => room.refs.classroom.collection(kind.collectionName);
const readActivity = async (kind, id) => (await getCollection(kind).doc(id).get()).data();
const readStates = async kind => (await readAll(getCollection(kind))).map(({ state }) => state);
const close = (kind, activityId, caller = room.lead) =>
  room.call(kind.closeName, caller, { activityId });

/** Resolves to the activity's id. */
async function start(kind, { caller = room.lead, activityId = randomUUID(), ...overrides } = {}) {
  await room.call(kind.startName, caller, { ...kind.input, ...overrides, activityId });
  return activityId;
}

describe.each([QUIZ, CHECK_IN])('$collectionName', kind => {
  test('a start schedules the close for the deadline', async () => {
    const startMs = freezeClock();
    const activity = await readActivity(kind, await start(kind));
    expect(activity.closesAt.toMillis()).toBe(startMs + DURATION_MS);
    expect(room.tasks.at(-1)).toMatchObject({ dueAtMs: startMs + DURATION_MS });
  });

  test('only the lead can start one', async () => {
    await expectRefusal(start(kind, { caller: room.student }), 'lead-required');
    await expectRefusal(
      start(kind, { caller: await room.joinTeacher('observer') }),
      'lead-required'
    );
  });

  test('only the lead can close one', async () => {
    await expectRefusal(close(kind, await start(kind), room.student), 'lead-required');
  });

  test('two concurrent starts open one', async () => {
    const results = await Promise.allSettled([start(kind), start(kind)]);
    const reasons = results.map(({ reason }) => reason?.details.reason).filter(Boolean);
    expect(reasons).toEqual(['activity-open']);
    expect(await readStates(kind)).toEqual(['open']);
  });

  test('a retried start succeeds and opens nothing more', async () => {
    await start(kind, { activityId: await start(kind) });
    expect(await readStates(kind)).toEqual(['open']);
  });

  test('a start that is retried after the close does not reopen it', async () => {
    const activityId = await start(kind);
    await close(kind, activityId);
    await start(kind, { activityId });
    expect(await readStates(kind)).toEqual(['closed']);
  });

  test('a late task closes it at the deadline', async () => {
    const startMs = freezeClock();
    const activityId = await start(kind);
    jest.setSystemTime(startMs + DURATION_MS + 5_000);
    await room.runLatestTask();
    const { state, closedAt } = await readActivity(kind, activityId);
    expect([state, closedAt.toMillis()]).toEqual(['closed', startMs + DURATION_MS]);
  });

  test('the task and an early end can run at once', async () => {
    const activityId = await start(kind);
    await Promise.all([room.runLatestTask(), close(kind, activityId)]);
    expect(await readStates(kind)).toEqual(['closed']);
  });

  test('closing it again leaves the next one open', async () => {
    const firstId = await start(kind);
    await close(kind, firstId);
    await start(kind);
    await close(kind, firstId);
    await expectRefusal(start(kind), 'activity-open');
  });

  test('a start first closes an expired one', async () => {
    const startMs = freezeClock();
    const firstId = await start(kind);
    jest.setSystemTime(startMs + DURATION_MS);
    const secondId = await start(kind);
    expect(await readActivity(kind, firstId)).toMatchObject({ state: 'closed' });
    expect(await readActivity(kind, secondId)).toMatchObject({ state: 'open' });
  });

  test('the sweep closes one whose task could not be scheduled', async () => {
    const startMs = freezeClock();
    jest.spyOn(room.services.scheduler, 'schedule').mockRejectedValueOnce(new Error('UNAVAILABLE'));
    await start(kind);
    jest.setSystemTime(startMs + DURATION_MS);
    await runSweep(room.services);
    expect(await readStates(kind)).toEqual(['closed']);
  });

  test('the sweep leaves it open before the deadline', async () => {
    freezeClock();
    await start(kind);
    await closeExpiredActivities(room.services);
    expect(await readStates(kind)).toEqual(['open']);
  });

  test('finishing the lesson closes it', async () => {
    await start(kind);
    await room.finishLesson(room.lead);
    expect(await readStates(kind)).toEqual(['closed']);
  });

  test('a new lead can close it', async () => {
    const activityId = await start(kind);
    await close(kind, activityId, await room.joinTeacher('lead', { shouldReplaceLead: true }));
    expect(await readStates(kind)).toEqual(['closed']);
  });
});

test('a quiz and a check-in can be open together', async () => {
  await Promise.all([start(QUIZ), start(CHECK_IN)]);
  expect([await readStates(QUIZ), await readStates(CHECK_IN)]).toEqual([['open'], ['open']]);
});

test('a quiz has no correctIndex until it closes', async () => {
  const quizId = await start(QUIZ);
  expect(await readActivity(QUIZ, quizId)).not.toHaveProperty('correctIndex');
  await close(QUIZ, quizId);
  expect(await readActivity(QUIZ, quizId)).toHaveProperty('correctIndex', WATER_QUIZ.correctIndex);
});

test('a quiz stores its text as typed', async () => {
  const { question, options } = UNUSUAL_TEXT_QUIZ;
  const quizId = await start(QUIZ, { question, options });
  expect(await readActivity(QUIZ, quizId)).toMatchObject({ question, options });
});

test.each([
  ['a blank question', QUIZ, { question: ' \n' }],
  ['a long question', QUIZ, { question: 'a'.repeat(MAX_QUESTION_LENGTH + 1) }],
  ['1 option', QUIZ, { options: ['a'], correctIndex: 0 }],
  ['7 options', QUIZ, { options: [...'abcdefg'] }],
  ['a blank option', QUIZ, { options: ['a', ' '] }],
  ['a long option', QUIZ, { options: ['a', 'b'.repeat(MAX_OPTION_LENGTH + 1)] }],
  ['an option that is no string', QUIZ, { options: ['a', 2] }],
  ['equal options', QUIZ, { options: ['a', 'a '] }],
  ['a correctIndex past the options', QUIZ, { correctIndex: 4 }],
  ['a fractional correctIndex', QUIZ, { correctIndex: 0.5 }],
  ['a limitSec of 9', QUIZ, { limitSec: 9 }],
  ['a limitSec of 601', QUIZ, { limitSec: 601 }],
  ['a durationSec of 29', CHECK_IN, { durationSec: 29 }],
  ['a durationSec of 601', CHECK_IN, { durationSec: 601 }],
])('a start with %s is refused', async (_description, kind, overrides) => {
  await expectRefusal(start(kind, overrides), 'invalid-input');
});

describe('the stored roster', () => {
  const leave = visit => room.call('leaveClassroom', visit);
  const toEntry = ({ id, displayName }) => ({ id, displayName });

  async function readRoster(checkInId) {
    const roster = await getCollection(CHECK_IN).doc(`${checkInId}/roster/final`).get();
    return roster.data().students;
  }

  async function closeAndReadRoster(checkInId) {
    await close(CHECK_IN, checkInId);
    return readRoster(checkInId);
  }

  test('names the students and no teacher', async () => {
    await room.joinTeacher('observer');
    expect(await closeAndReadRoster(await start(CHECK_IN))).toEqual([toEntry(room.student)]);
  });

  test('includes a student who joined and left while it was open', async () => {
    const checkInId = await start(CHECK_IN);
    const visitor = await room.joinStudent();
    await leave(visitor);
    expect(await closeAndReadRoster(checkInId)).toContainEqual(toEntry(visitor));
  });

  test('lists a student who left and came back once', async () => {
    const checkInId = await start(CHECK_IN);
    await leave(room.student);
    await room.join(room.student, 'student');
    expect(await closeAndReadRoster(checkInId)).toEqual([toEntry(room.student)]);
  });

  test('omits a student who left before it opened', async () => {
    await leave(room.student);
    expect(await closeAndReadRoster(await start(CHECK_IN))).toEqual([]);
  });

  test('omits a student who joined between the deadline and a late close', async () => {
    const startMs = freezeClock();
    const checkInId = await start(CHECK_IN);
    jest.setSystemTime(startMs + DURATION_MS + 1_000);
    await room.joinStudent();
    expect(await closeAndReadRoster(checkInId)).toEqual([toEntry(room.student)]);
  });

  test('is complete when finishing the lesson closes the activity', async () => {
    const checkInId = await start(CHECK_IN);
    await room.finishLesson(room.lead);
    expect(await readRoster(checkInId)).toEqual([toEntry(room.student)]);
  });
});
