import pTimeout from 'p-timeout';

import { requestMediaToken } from '../../callables.js';
import { logError } from '../../logger.js';

const OPEN_TIMEOUT_MS = 15_000;
const RENEWAL_RETRY_DELAY_MS = 10_000;

/**
 * One connection of `liveMedia` to the media server, with its token renewed at half its lifetime.
 * `opening` resolves when the link is open.
 */
export function openMediaLink(
  { backend, roomId, sessionId },
  liveMedia,
  requestToken = () => requestMediaToken(backend, { roomId, sessionId })
) {
  let isClosed = false;
  let renewalTimer = null;

  function scheduleRenewal(delayMs) {
    if (!isClosed) renewalTimer = setTimeout(renewToken, delayMs);
  }

  async function renewToken() {
    try {
      const token = await requestToken();
      if (!isClosed) liveMedia.renewToken(token);
      scheduleRenewal(token.lifetimeMs / 2);
    } catch (error) {
      logError('Renewing the media token failed', error);
      scheduleRenewal(RENEWAL_RETRY_DELAY_MS);
    }
  }

  async function joinWithToken() {
    const token = await requestToken();
    if (isClosed) return;
    await liveMedia.join(roomId, token);
    scheduleRenewal(token.lifetimeMs / 2);
  }

  function close() {
    isClosed = true;
    clearTimeout(renewalTimer);
    liveMedia.leave();
  }

  const opening = pTimeout(joinWithToken(), {
    milliseconds: OPEN_TIMEOUT_MS,
    message: `Media link did not open within ${OPEN_TIMEOUT_MS} ms`,
  });
  return { opening, close };
}
