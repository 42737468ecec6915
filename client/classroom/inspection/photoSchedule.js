// A round's photos are spread over this time. With the camera's start and the upload, the last one
// still reaches the lead within 10 s.
export const MAX_ROUND_SPREAD_MS = 5_000;

function hashText(text) {
  return [...text].reduce((hash, letter) => (hash * 7919 + letter.codePointAt(0)) % 1_000_003, 0);
}

/**
 * The start of the first round after `afterMs`, on the server's clock. Round n starts n intervals
 * after inspection was turned on, for everyone: joining late or reconnecting adds no photo.
 */
export function getNextRoundAtMs({ inspectionStartedAtMs, inspectionIntervalSec }, afterMs) {
  const intervalMs = inspectionIntervalSec * 1000;
  const startedRoundCount = Math.floor(Math.max(afterMs - inspectionStartedAtMs, 0) / intervalMs);
  return inspectionStartedAtMs + (startedRoundCount + 1) * intervalMs;
}

/** The time of the first photo of `accountId` after `afterMs`. Its offset in a round is constant. */
export function getNextPhotoAtMs(schedule, accountId, afterMs) {
  const spreadMs = Math.min(MAX_ROUND_SPREAD_MS, (schedule.inspectionIntervalSec * 1000) / 4);
  const offsetMs = hashText(accountId) % spreadMs;
  return getNextRoundAtMs(schedule, afterMs - offsetMs) + offsetMs;
}
