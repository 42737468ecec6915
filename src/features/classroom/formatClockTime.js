const clockTimeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** Returns the time of day in the device's locale and time zone. */
export function formatClockTime(timeMs) {
  return clockTimeFormat.format(timeMs);
}
