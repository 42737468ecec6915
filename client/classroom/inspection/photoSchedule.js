// A round's photos are spread over this time before the round is due, so that a class does not upload
// at once and a slow device is still on time.
export const MAX_ROUND_SPREAD_MS = 15_000;

function hashText(text) {
  return [...text].reduce((hash, letter) => (hash * 7919 + letter.codePointAt(0)) % 1_000_003, 0);
}

/**
 * When the first round after `afterMs` is due, on the server's clock. Round n is due n intervals
 * after inspection was turned on, for everyone: joining late or reconnecting adds no photo.
 */
export function getNextRoundAtMs({ inspectionStartedAtMs, inspectionIntervalSec }, afterMs) {
  const intervalMs = inspectionIntervalSec * 1000;
  const pastRoundCount = Math.floor(Math.max(afterMs - inspectionStartedAtMs, 0) / intervalMs);
  return inspectionStartedAtMs + (pastRoundCount + 1) * intervalMs;
}

/** The time of the first photo of `accountId` after `afterMs`. Its offset in a round is constant. */
export function getNextPhotoAtMs(schedule, accountId, afterMs) {
  const spreadMs = Math.min(MAX_ROUND_SPREAD_MS, (schedule.inspectionIntervalSec * 1000) / 4);
  const offsetMs = hashText(accountId) % spreadMs;
  return getNextRoundAtMs(schedule, afterMs + offsetMs) - offsetMs;
}
