function getDayPeriod(hour) {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function formatGreeting({ displayName }) {
  return `Good ${getDayPeriod(new Date().getHours())}, ${displayName}`;
}
