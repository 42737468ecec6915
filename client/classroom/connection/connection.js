import { RECONNECT_TIMEOUT_MS } from '@chalkbell/functions/shared/limits';

import { logError } from '../../logger.js';
import { ConnectionEvent, ConnectionState, getNextConnectionState } from './connectionMachine.js';

export const RECONNECT_ATTEMPT_DELAY_MS = 1_000;

// Longer than the 15 s that a peer connection takes to report that it never connected.
const OUTAGE_CONTINUATION_MS = 30_000;

/**
 * Runs the connection state machine and its timers. While reconnecting it calls `restore(signal)`
 * until that resolves; `signal` aborts when the attempt is superseded. `suspend()` runs on entering
 * FAILED or CLOSED.
 */
export function createConnection({ store, restore, suspend }) {
  let deadlineTimer = null;
  let lastDeadlineMs = -Infinity;
  let attemptTimer = null;
  let attemptController = null;

  function cancelAttempt() {
    clearTimeout(attemptTimer);
    attemptController?.abort();
  }

  function scheduleAttempt(delayMs) {
    cancelAttempt();
    attemptTimer = setTimeout(runAttempt, delayMs);
  }

  async function runAttempt() {
    attemptController = new AbortController();
    const { signal } = attemptController;
    try {
      await restore(signal);
      if (!signal.aborted) dispatchEvent(ConnectionEvent.CONNECTION_RESTORED);
    } catch (error) {
      if (!signal.aborted) reportLoss(error);
    }
  }

  /** Applies `event` together with the store `fields`. Returns false if the state ignores it. */
  function dispatchEvent(event, { reconnectDeadlineMs, ...fields } = {}) {
    const nextState = getNextConnectionState(store.getState().connectionState, event);
    if (!nextState) return false;

    clearTimeout(deadlineTimer);
    cancelAttempt();
    const isReconnecting = nextState === ConnectionState.RECONNECTING;
    if (isReconnecting) {
      lastDeadlineMs = reconnectDeadlineMs ?? Date.now() + RECONNECT_TIMEOUT_MS;
      deadlineTimer = setTimeout(
        () => dispatchEvent(ConnectionEvent.RECONNECT_TIMED_OUT),
        lastDeadlineMs - Date.now()
      );
      scheduleAttempt(0);
    }
    if (nextState === ConnectionState.FAILED || nextState === ConnectionState.CLOSED) suspend();

    store.setState({
      ...fields,
      connectionState: nextState,
      reconnectDeadlineMs: isReconnecting ? lastDeadlineMs : null,
    });
    return true;
  }

  function getIsReconnecting() {
    return store.getState().connectionState === ConnectionState.RECONNECTING;
  }

  /** A loss during an attempt voids that attempt and keeps the deadline. */
  function reportLoss(error) {
    if (getIsReconnecting()) {
      scheduleAttempt(RECONNECT_ATTEMPT_DELAY_MS);
      return;
    }
    // A network that passes signalling but no media lets every attempt succeed and then fail.
    const isSameOutage =
      error.hasNeverConnected && Date.now() < lastDeadlineMs + OUTAGE_CONTINUATION_MS;
    const reconnectDeadlineMs = isSameOutage ? lastDeadlineMs : undefined;
    if (dispatchEvent(ConnectionEvent.CONNECTION_LOST, { reconnectDeadlineMs })) {
      logError('Classroom connection lost', error);
    }
  }

  function reportNetworkAvailable() {
    if (getIsReconnecting()) scheduleAttempt(0);
  }

  return { dispatchEvent, reportLoss, reportNetworkAvailable };
}
