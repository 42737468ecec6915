import { formatInterval } from './formatInterval';

test.each([
  [120, 'every 2 minutes'],
  [60, 'every minute'],
  [90, 'every 90 seconds'],
])('an interval of %d s reads "%s"', (intervalSec, expectedText) => {
  expect(formatInterval(intervalSec)).toBe(expectedText);
});
