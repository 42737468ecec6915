import { getNextPhotoAtMs, MAX_ROUND_SPREAD_MS } from './photoSchedule.js';

const START_MS = 1_800_000_000_000;
const INTERVAL_MS = 120_000;
const SCHEDULE = { inspectionStartedAtMs: START_MS, inspectionIntervalSec: 120 };
const STUDENT_IDS = Array.from({ length: 300 }, (_, index) => `student${index}-school`);

const getFirstOffsetsMs = () =>
  STUDENT_IDS.map(id => START_MS + INTERVAL_MS - getNextPhotoAtMs(SCHEDULE, id, START_MS));

test('every first photo is taken in the last seconds of the first interval', () => {
  expect(Math.min(...getFirstOffsetsMs())).toBeGreaterThanOrEqual(0);
  expect(Math.max(...getFirstOffsetsMs())).toBeLessThan(MAX_ROUND_SPREAD_MS);
});

test('no second holds more than 15% of a class', () => {
  const seconds = getFirstOffsetsMs().map(offsetMs => Math.floor(offsetMs / 1000));
  const counts = seconds.map(second => seconds.filter(other => other === second).length);
  expect(Math.max(...counts)).toBeLessThanOrEqual(STUDENT_IDS.length * 0.15);
});

test("a student's photos are one interval apart", () => {
  const firstAtMs = getNextPhotoAtMs(SCHEDULE, 'amara', START_MS);
  expect(getNextPhotoAtMs(SCHEDULE, 'amara', firstAtMs)).toBe(firstAtMs + INTERVAL_MS);
});

test('a student who missed rounds waits for the next one', () => {
  const firstAtMs = getNextPhotoAtMs(SCHEDULE, 'amara', START_MS);
  const returnAtMs = firstAtMs + 3.5 * INTERVAL_MS;
  expect(getNextPhotoAtMs(SCHEDULE, 'amara', returnAtMs)).toBe(firstAtMs + 4 * INTERVAL_MS);
});
