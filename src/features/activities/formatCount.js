/** Returns "1 student" or "2 students". `noun` must form its plural with "s". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns a duration in words, such as "1 minute 30 seconds". Screen readers misread "1:30". */
export function describeDuration(durationSec) {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  if (minutes === 0) return formatCount(seconds, 'second');
  if (seconds === 0) return formatCount(minutes, 'minute');
  return `${formatCount(minutes, 'minute')} ${formatCount(seconds, 'second')}`;
}
