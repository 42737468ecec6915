import { RECONNECT_TIMEOUT_MS } from '@chalkbell/functions/shared/limits';

import { createClassroomStore } from '../classroomStore.js';
import { createConnection, RECONNECT_ATTEMPT_DELAY_MS } from './connection.js';
import { ConnectionEvent, ConnectionState } from './connectionMachine.js';

const failAttempt = () => Promise.reject(new Error('The server is unreachable'));
const stallAttempt = () => new Promise(() => {});

function createLostConnection(restoreImplementation) {
  const store = createClassroomStore({ accountId: 'student' });
  const restore = jest.fn(restoreImplementation);
  const suspend = jest.fn();
  const connection = createConnection({ store, restore, suspend });
  connection.dispatchEvent(ConnectionEvent.JOIN_REQUESTED);
  connection.dispatchEvent(ConnectionEvent.JOIN_SUCCEEDED);
  connection.reportLoss(new Error('The network dropped'));
  return { connection, restore, suspend, getState: () => store.getState().connectionState };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('is connected again when an attempt succeeds', async () => {
  const { getState } = createLostConnection(async () => {});
  await jest.advanceTimersByTimeAsync(0);
  expect(getState()).toBe(ConnectionState.CONNECTED);
});

test('waits RECONNECT_ATTEMPT_DELAY_MS between failed attempts', async () => {
  const { restore } = createLostConnection(failAttempt);
  await jest.advanceTimersByTimeAsync(2.5 * RECONNECT_ATTEMPT_DELAY_MS);
  expect(restore).toHaveBeenCalledTimes(3);
});

test('keeps reconnecting until just before RECONNECT_TIMEOUT_MS', async () => {
  const { getState } = createLostConnection(failAttempt);
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS - 1);
  expect(getState()).toBe(ConnectionState.RECONNECTING);
});

test('fails at RECONNECT_TIMEOUT_MS even while an attempt is stalled', async () => {
  const { getState, suspend } = createLostConnection(stallAttempt);
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);
  expect(getState()).toBe(ConnectionState.FAILED);
  expect(suspend).toHaveBeenCalledTimes(1);
});

test('makes no attempt after failing, even when the network returns', async () => {
  const { connection, restore } = createLostConnection(stallAttempt);
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);
  connection.reportNetworkAvailable();
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);
  expect(restore).toHaveBeenCalledTimes(1);
});

test('gives a retry the full RECONNECT_TIMEOUT_MS', async () => {
  const { connection, getState } = createLostConnection(failAttempt);
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS);
  connection.dispatchEvent(ConnectionEvent.RETRY_REQUESTED);
  await jest.advanceTimersByTimeAsync(RECONNECT_TIMEOUT_MS - 1);
  expect(getState()).toBe(ConnectionState.RECONNECTING);
});

test('replaces a stalled attempt as soon as the network returns', async () => {
  const { connection, getState, restore } = createLostConnection(stallAttempt);
  await jest.advanceTimersByTimeAsync(0);
  restore.mockResolvedValue();
  connection.reportNetworkAvailable();
  await jest.advanceTimersByTimeAsync(0);
  expect(getState()).toBe(ConnectionState.CONNECTED);
});

test('ignores the success of an attempt during which another loss was reported', async () => {
  const { connection, getState } = createLostConnection(
    () => new Promise(resolve => setTimeout(resolve, 100))
  );
  await jest.advanceTimersByTimeAsync(50);
  connection.reportLoss(new Error('The media link dropped'));
  await jest.advanceTimersByTimeAsync(100);
  expect(getState()).toBe(ConnectionState.RECONNECTING);
});

describe('losses that follow a successful attempt every 15 s', () => {
  async function getStateAfterRepeatedLoss(error) {
    const { connection, getState } = createLostConnection(async () => {});
    for (let lossCount = 0; lossCount < 5; lossCount += 1) {
      await jest.advanceTimersByTimeAsync(15_000);
      connection.reportLoss(error);
    }
    await jest.advanceTimersByTimeAsync(0);
    return getState();
  }

  test('end in FAILED when the media never connected', async () => {
    const error = Object.assign(new Error('No media arrived'), { hasNeverConnected: true });
    expect(await getStateAfterRepeatedLoss(error)).toBe(ConnectionState.FAILED);
  });

  test('each get a new deadline when the connection did work in between', async () => {
    const error = new Error('The network dropped');
    expect(await getStateAfterRepeatedLoss(error)).toBe(ConnectionState.CONNECTED);
  });
});

test('leaves no timer running once closed', async () => {
  const { connection } = createLostConnection(failAttempt);
  await jest.advanceTimersByTimeAsync(0);
  connection.dispatchEvent(ConnectionEvent.CLOSE_REQUESTED);
  expect(jest.getTimerCount()).toBe(0);
});

test.each(Object.values(ConnectionEvent))('ignores %s once closed', event => {
  const { connection } = createLostConnection(failAttempt);
  connection.dispatchEvent(ConnectionEvent.CLOSE_REQUESTED);
  expect(connection.dispatchEvent(event)).toBe(false);
});
