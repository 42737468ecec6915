import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const DAYS_PER_WEEK = 7;

export function formatJoinDate(joinedAtMs, nowMs = Date.now()) {
  const dayCount = differenceInCalendarDays(nowMs, joinedAtMs);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  const options =
    dayCount < DAYS_PER_WEEK ? { weekday: 'long' } : { month: 'short', day: 'numeric' };
  return new Date(joinedAtMs).toLocaleDateString('en-US', options);
}
