import { format, formatDuration, isThisYear, isToday, isYesterday } from 'date-fns';

export function formatDay(timeMs) {
  if (isToday(timeMs)) return 'today';
  if (isYesterday(timeMs)) return 'yesterday';
  return format(timeMs, isThisYear(timeMs) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatClockTime(timeMs) {
  return new Date(timeMs).toLocaleTimeString([], { timeStyle: 'short' });
}

export function formatInterval(intervalSec) {
  const duration = { minutes: Math.floor(intervalSec / 60), seconds: intervalSec % 60 };
  return intervalSec === 60 ? 'Every minute' : `Every ${formatDuration(duration)}`;
}
