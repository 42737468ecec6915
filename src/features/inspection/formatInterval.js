/** Returns a phrase such as "every 2 minutes". */
export function formatInterval(intervalSec) {
  const [count, unit] =
    intervalSec % 60 === 0 ? [intervalSec / 60, 'minute'] : [intervalSec, 'second'];
  return count === 1 ? `every ${unit}` : `every ${count} ${unit}s`;
}
