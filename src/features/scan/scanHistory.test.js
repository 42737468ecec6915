import { createScanHistory, OUT_OF_VIEW_TIMEOUT_MS } from './scanHistory';

let history;

beforeEach(() => {
  jest.useFakeTimers();
  history = createScanHistory();
  history.recordPayload('code');
});

afterEach(() => jest.useRealTimers());

test('a code expires once it has been out of view', () => {
  jest.advanceTimersByTime(OUT_OF_VIEW_TIMEOUT_MS);
  expect(history.hasPayload('code')).toBe(false);
});

test('a code does not expire while it stays in view', () => {
  jest.advanceTimersByTime(OUT_OF_VIEW_TIMEOUT_MS - 1);
  history.recordPayload('code');
  jest.advanceTimersByTime(OUT_OF_VIEW_TIMEOUT_MS - 1);
  expect(history.hasPayload('code')).toBe(true);
});

test('a code does not expire during a class, while the camera is off', () => {
  history.pauseExpiry();
  jest.advanceTimersByTime(45 * 60_000);
  history.resumeExpiry();
  expect(history.hasPayload('code')).toBe(true);
});

test('a second code in view does not displace the first', () => {
  history.recordPayload('other code');
  expect(history.hasPayload('code')).toBe(true);
});
