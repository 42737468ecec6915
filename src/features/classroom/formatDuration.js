function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. A negative `durationSec` counts as zero. */
export function formatDuration(durationSec) {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
