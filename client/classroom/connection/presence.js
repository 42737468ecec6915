import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { REVOCATION_REASONS } from '@chalkbell/functions/shared/revocation';

import { joinClassroom, leaveClassroom } from '../../callables.js';
import { convertError } from '../../errors.js';
import { logError } from '../../logger.js';
import { createHeartbeat } from './heartbeat.js';

// Long enough for a new handshake and one write on a slow link.
const RESTORE_TIMEOUT_MS = 10_000;

const MAX_CLOCK_JUMP_MS = 1_000;

/** Constant unless the device's clock is set, or the device sleeps. */
function getClockOriginMs() {
  return Date.now() - performance.now();
}

// A rejoin that is refused for one of these reasons can never succeed.
const FINAL_REASONS = [
  ...REVOCATION_REASONS,
  ErrorReason.CLASSROOM_ENDED,
  ErrorReason.CLASSROOM_NOT_FOUND,
  ErrorReason.LESSON_FINISHED,
  ErrorReason.OTHER_SCHOOL,
  ErrorReason.SESSION_REPLACED,
];

/**
 * Keeps the user's participant connected on the server. `onRejoin(response)` follows an automatic
 * rejoin, and `onDismissal(reason)` a rejoin that is refused for good.
 */
export function createPresence(context, { onLoss, onRejoin, onDismissal }) {
  const { backend, roomId, sessionId, store } = context;
  const heartbeat = createHeartbeat(context, { onLoss, onInterval: checkClock });
  let clockOriginMs = null;
  let joinRequest = null;

  async function requestJoin(input, options) {
    const response = await joinClassroom(backend, { roomId, sessionId, ...input }, options);
    // Only the response's transit time skews this offset; a cold start before it does not.
    const clockOffsetMs = response.serverTimeMs - Date.now();
    clockOriginMs = getClockOriginMs();
    store.setState({ lessonId: response.lessonId, clockOffsetMs });
    return response;
  }

  function join({ classRole, mode = 'interactive', shouldReplaceLead = false }) {
    joinRequest = requestJoin({ classRole, mode, shouldReplaceLead });
    return joinRequest;
  }

  async function rejoin() {
    try {
      const resumeLessonId = store.getState().lessonId;
      onRejoin(await requestJoin({ resumeLessonId }, { timeoutMs: RESTORE_TIMEOUT_MS }));
    } catch (error) {
      if (FINAL_REASONS.includes(error.reason)) onDismissal(error.reason);
      throw error;
    }
  }

  /** A rejoin measures the offset to the server's clock again. */
  function checkClock() {
    if (Math.abs(getClockOriginMs() - clockOriginMs) <= MAX_CLOCK_JUMP_MS) return;
    rejoin().catch(error => logError('Measuring the clock offset failed', error));
  }

  /** After a short outage the heartbeat is still accepted, and no function needs to be called. */
  async function restore(signal) {
    if (heartbeat.getIsRunning()) return;

    // Without this, the SDK waits out its own backoff, which can exceed 20 s.
    await disableNetwork(backend.firestore);
    await enableNetwork(backend.firestore);
    try {
      await heartbeat.send(RESTORE_TIMEOUT_MS);
    } catch (error) {
      if (signal.aborted || convertError(error).reason !== ErrorReason.WRITE_REFUSED) throw error;
      await rejoin();
    }
    if (!signal.aborted) heartbeat.start();
  }

  /** Never rejects: if the call fails, the server disconnects the participant after 15 s. */
  async function leave() {
    if (!joinRequest) return;
    await Promise.allSettled([joinRequest]);
    await leaveClassroom(backend, { roomId, sessionId }).catch(error =>
      logError('leaveClassroom failed', error)
    );
  }

  return { join, restore, leave, startHeartbeat: heartbeat.start, stopHeartbeat: heartbeat.stop };
}
