import { serverTimestamp, updateDoc } from 'firebase/firestore';
import pTimeout from 'p-timeout';

import { HEARTBEAT_INTERVAL_MS } from '@chalkbell/functions/shared/limits';

import { getOwnReference } from '../documents.js';

// Silent packet loss raises no listener error. With the 5 s interval, it is noticed within 10 s.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 4_500;

/**
 * Every HEARTBEAT_INTERVAL_MS, calls `onInterval()` and writes the heartbeat. Calls `onLoss(error)`
 * when a write fails.
 */
export function createHeartbeat(context, { onInterval, onLoss }) {
  let intervalTimer = null;
  let pendingWrite = null;

  /** Shares an unacknowledged write, so that an outage queues one heartbeat at most. */
  function send(timeoutMs = ACKNOWLEDGEMENT_TIMEOUT_MS) {
    pendingWrite ??= updateDoc(getOwnReference(context, 'heartbeats'), {
      sessionId: context.sessionId,
      lastSeenAt: serverTimestamp(),
    }).finally(() => {
      pendingWrite = null;
    });
    return pTimeout(pendingWrite, {
      milliseconds: timeoutMs,
      message: `Heartbeat not acknowledged within ${timeoutMs} ms`,
    });
  }

  function stop() {
    clearInterval(intervalTimer);
    intervalTimer = null;
  }

  function start() {
    stop();
    const timer = setInterval(() => {
      onInterval();
      send().catch(error => {
        if (intervalTimer === timer) onLoss(error);
      });
    }, HEARTBEAT_INTERVAL_MS);
    intervalTimer = timer;
  }

  return { send, start, stop, getIsRunning: () => intervalTimer !== null };
}
