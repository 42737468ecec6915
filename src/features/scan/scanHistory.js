export const OUT_OF_VIEW_TIMEOUT_MS = 5_000;

/**
 * The camera reports a code several times a second. A code that has been handled stays in this
 * history until it has been out of view for OUT_OF_VIEW_TIMEOUT_MS of running camera, so the code
 * of a class that the user has just left does not join it again.
 */
export function createScanHistory() {
  const lastSeenAtByPayload = new Map();
  let isRunning = true;

  function removeExpiredPayloads() {
    if (!isRunning) return;
    for (const [payload, lastSeenAtMs] of lastSeenAtByPayload) {
      if (Date.now() - lastSeenAtMs >= OUT_OF_VIEW_TIMEOUT_MS) lastSeenAtByPayload.delete(payload);
    }
  }

  function hasPayload(payload) {
    removeExpiredPayloads();
    return lastSeenAtByPayload.has(payload);
  }

  function recordPayload(payload) {
    lastSeenAtByPayload.set(payload, Date.now());
  }

  function pauseExpiry() {
    removeExpiredPayloads();
    isRunning = false;
  }

  function resumeExpiry() {
    for (const payload of lastSeenAtByPayload.keys()) recordPayload(payload);
    isRunning = true;
  }

  return { hasPayload, recordPayload, pauseExpiry, resumeExpiry };
}
