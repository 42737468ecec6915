import { chooseLayer, createLayerPolicy, Layer } from './layerPolicy.js';

const GOOD = { lossRatio: 0, roundTripMs: 50 };
const WEAK = { lossRatio: 0.05, roundTripMs: 50 };
const SLOW = { lossRatio: 0, roundTripMs: 1_000 };
const SEVERE = { lossRatio: 0.3, roundTripMs: 50 };

const repeatSample = (sample, count) => Array(count).fill(sample);

function getMaxLayerAfter(samples, requestedLayer = Layer.HIGH) {
  const policy = createLayerPolicy();
  for (const sample of samples) policy.addSample(sample, requestedLayer);
  return policy.getMaxLayer();
}

test('a small tile uses the low layer on any link', () => {
  expect(chooseLayer({ videoSize: 'small' }, Layer.HIGH)).toBe(Layer.LOW);
});

test('a large tile uses the highest layer that the link carries', () => {
  expect(chooseLayer({ videoSize: 'large' }, Layer.MEDIUM)).toBe(Layer.MEDIUM);
});

test.each([
  ['starts at the medium layer', [], Layer.MEDIUM],
  ['rises after two good samples', [GOOD, GOOD], Layer.HIGH],
  ['never rises above the high layer', repeatSample(GOOD, 20), Layer.HIGH],
  ['steps down one layer on light loss', [GOOD, GOOD, WEAK], Layer.MEDIUM],
  ['steps down on a long round trip', [SLOW], Layer.LOW],
  ['keeps the video on light loss', repeatSample(WEAK, 10), Layer.LOW],
  ['drops to the low layer on severe loss', [GOOD, GOOD, SEVERE], Layer.LOW],
  ['pauses the video on severe loss at the low layer', [SEVERE, SEVERE], Layer.OFF],
  ['stays paused on light loss', [SEVERE, SEVERE, WEAK], Layer.OFF],
  ['resumes the video after two good samples', [SEVERE, SEVERE, GOOD, GOOD], Layer.LOW],
])('%s', (_title, samples, expectedLayer) => {
  expect(getMaxLayerAfter(samples)).toBe(expectedLayer);
});

test('waits twice as long after a failed upgrade', () => {
  const failedUpgrade = [SEVERE, SEVERE, GOOD, GOOD, SEVERE];
  expect(getMaxLayerAfter([...failedUpgrade, ...repeatSample(GOOD, 3)])).toBe(Layer.OFF);
  expect(getMaxLayerAfter([...failedUpgrade, ...repeatSample(GOOD, 4)])).toBe(Layer.LOW);
});

test('pauses at once on severe loss when every tile is small', () => {
  expect(getMaxLayerAfter([SEVERE], Layer.LOW)).toBe(Layer.OFF);
});
