import { formatDuration } from './formatDuration';

test.each([
  [-3, '0:00'],
  [9.9, '0:09'],
  [1448, '24:08'],
  [3600, '1:00:00'],
  [11_045, '3:04:05'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});
