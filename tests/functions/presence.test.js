import { PRESENCE_TIMEOUT_MS } from '@chalkbell/functions/shared/limits';
import { OVERDUE_THRESHOLD_MS } from '@chalkbell/functions/src/presence/presenceChecks';
import { runSweep } from '@chalkbell/functions/src/tasks/sweep';
import { handleTask } from '@chalkbell/functions/src/tasks/tasks';

import {
  createLiveRoom,
  createRoom,
  disconnect,
  freezeClock,
  getTimeAgo,
  readAll,
} from './harness.js';

// The failures that these tests cause would fill the output.
jest.mock('firebase-functions/logger');

// Heartbeats age only when a test advances the clock, however slow the machine is.
let nowMs;

beforeEach(() => {
  nowMs = freezeClock();
});

const readConnected = async (room, visit) => (await room.readParticipant(visit)).connected;

describe('a stale participant', () => {
  test('is disconnected once the heartbeat is PRESENCE_TIMEOUT_MS old, and not before', async () => {
    const room = await createLiveRoom();
    await room.setLastSeenAt(room.student, getTimeAgo(PRESENCE_TIMEOUT_MS));
    await room.setLastSeenAt(room.lead, getTimeAgo(PRESENCE_TIMEOUT_MS - 1));
    await room.runLatestTask();

    expect(await readConnected(room, room.student)).toBe(false);
    expect(await readConnected(room, room.lead)).toBe(true);
  });

  test('loses the stage slot and the feed', async () => {
    const room = await createLiveRoom();
    await room.setStage(room.lead, room.student, 'video');
    await room.publish(room.student, 'video');
    await disconnect(room, room.student);

    expect(await room.readParticipant(room.student)).toMatchObject({ stage: 'none' });
    expect(await room.readFeed(room.student)).toBeUndefined();
    expect(await room.readMediaServerSessions()).toEqual([]);
  });

  test('has the hand lowered', async () => {
    const room = await createLiveRoom();
    await room.raiseHand(room.student);
    await disconnect(room, room.student);
    expect(await room.readParticipant(room.student)).toMatchObject({ handRaised: false });
  });

  test('stays connected if they rejoin after the check has found them', async () => {
    const room = await createLiveRoom();
    await room.setLastSeenAt(room.student, getTimeAgo(PRESENCE_TIMEOUT_MS));
    // The check's first transaction follows its query for stale heartbeats.
    jest.spyOn(room.firestore, 'runTransaction').mockImplementationOnce(async updateFunction => {
      await room.rejoin(room.student);
      return room.firestore.runTransaction(updateFunction);
    });
    await room.runLatestTask();

    expect(await readConnected(room, room.student)).toBe(true);
  });

  test('ends up connected with a heartbeat when the check and a rejoin run at once', async () => {
    const room = await createLiveRoom();
    await room.setLastSeenAt(room.student, getTimeAgo(PRESENCE_TIMEOUT_MS));
    await Promise.all([room.runLatestTask(), room.rejoin(room.student)]);

    expect(await readConnected(room, room.student)).toBe(true);
    expect(await readAll(room.refs.heartbeats)).toHaveLength(2);
  });
});

describe('the chain of checks', () => {
  test('is started once by concurrent joins', async () => {
    const room = await createRoom();
    await Promise.all(Array.from({ length: 10 }, () => room.joinStudent()));
    expect(room.tasks).toHaveLength(1);
  });

  test('is next due when the oldest heartbeat expires', async () => {
    const room = await createLiveRoom();
    await room.setLastSeenAt(room.student, getTimeAgo(4_000));
    await room.runLatestTask();
    expect(room.tasks.at(-1).dueAtMs).toBe(nowMs - 4_000 + PRESENCE_TIMEOUT_MS);
  });

  test('does not fork when a task runs twice at once', async () => {
    const room = await createLiveRoom();
    await Promise.all([room.runLatestTask(), room.runLatestTask()]);
    expect(room.tasks).toHaveLength(2);
  });

  test('does not fork when an earlier task runs again', async () => {
    const room = await createLiveRoom();
    await room.runLatestTask();
    await handleTask(room.services, room.tasks[0]);
    expect(room.tasks).toHaveLength(2);
  });

  test('ends when a scheduled classroom is empty, and the next join starts it again', async () => {
    const room = await createRoom();
    await disconnect(room, await room.joinStudent());
    expect(room.tasks).toHaveLength(1);

    await room.joinStudent();
    expect(room.tasks).toHaveLength(2);
  });

  test('continues while an empty classroom is live', async () => {
    const room = await createRoom();
    await disconnect(room, await room.join(room.teacher, 'lead'));
    expect(room.tasks).toHaveLength(2);
  });

  test('is restarted by the sweep after its task is lost', async () => {
    const room = await createRoom();
    const student = await room.joinStudent();
    await room.setLastSeenAt(student, getTimeAgo(0));
    jest.setSystemTime(room.tasks.pop().dueAtMs + OVERDUE_THRESHOLD_MS + 1);
    await runSweep(room.services);
    await room.runLatestTask();

    expect(await readConnected(room, student)).toBe(false);
  });

  test('is left alone by the sweep while it is on time', async () => {
    const room = await createLiveRoom();
    await runSweep(room.services);
    expect(room.tasks).toHaveLength(1);
  });

  test('is started by the sweep for a live classroom that has none', async () => {
    const room = await createRoom({ state: 'live' });
    await runSweep(room.services);
    expect(room.tasks).toMatchObject([{ payload: { roomId: room.roomId } }]);
  });

  test('does not fail a join when the scheduler is down', async () => {
    const room = await createRoom();
    jest.spyOn(room.services.scheduler, 'schedule').mockRejectedValue(new Error('Unavailable.'));
    await expect(room.joinStudent()).resolves.toMatchObject({ classRole: 'student' });
  });
});
