import { isTrackOn } from '../remoteTracks.js';

/** LOW, MEDIUM and HIGH are Janus's substream numbers: 180p, 360p and 720p. */
export const Layer = Object.freeze({ OFF: -1, LOW: 0, MEDIUM: 1, HIGH: 2 });

const WEAK_LOSS_RATIO = 0.03;
const SEVERE_LOSS_RATIO = 0.1;
const WEAK_ROUND_TRIP_MS = 800;
const UPGRADE_SAMPLE_COUNT = { initial: 2, max: 16 };

export function chooseLayer(feed, maxLayer) {
  return Math.min(feed.videoSize === 'large' ? Layer.HIGH : Layer.LOW, maxLayer);
}

/** The highest layer that any feed would use on a perfect link. */
export function getRequestedLayer(feeds) {
  const videoFeeds = feeds.filter(feed => isTrackOn(feed, 'video'));
  return Math.max(Layer.LOW, ...videoFeeds.map(feed => chooseLayer(feed, Layer.HIGH)));
}

export function isWeakSample({ lossRatio, roundTripMs }) {
  return lossRatio >= WEAK_LOSS_RATIO || roundTripMs >= WEAK_ROUND_TRIP_MS;
}

/**
 * Finds the highest layer that this device's downlink carries. Janus does not estimate a
 * subscriber's bandwidth, so the policy steps down on loss and tries the next layer up later.
 */
export function createLayerPolicy() {
  let maxLayer = Layer.MEDIUM;
  let goodSampleCount = 0;
  let upgradeSampleCount = UPGRADE_SAMPLE_COUNT.initial;
  let isTestingUpgrade = false;

  function downgrade(sample, requestedLayer) {
    const activeLayer = Math.min(maxLayer, requestedLayer);
    if (sample.lossRatio >= SEVERE_LOSS_RATIO) {
      maxLayer = activeLayer > Layer.LOW ? Layer.LOW : Layer.OFF;
    } else if (activeLayer >= Layer.LOW) {
      maxLayer = Math.max(activeLayer - 1, Layer.LOW);
    }
    // Each failed upgrade disturbs the audio, so the next attempt waits twice as long.
    if (isTestingUpgrade) {
      upgradeSampleCount = Math.min(upgradeSampleCount * 2, UPGRADE_SAMPLE_COUNT.max);
    }
    isTestingUpgrade = false;
    goodSampleCount = 0;
  }

  function countGoodSample(requestedLayer) {
    goodSampleCount += 1;
    if (goodSampleCount < upgradeSampleCount) return;
    if (isTestingUpgrade) upgradeSampleCount = UPGRADE_SAMPLE_COUNT.initial;
    // A layer that no tile uses cannot be tested, so HIGH waits for a large tile.
    isTestingUpgrade = maxLayer < Math.max(requestedLayer, Layer.MEDIUM);
    if (isTestingUpgrade) maxLayer += 1;
    goodSampleCount = 0;
  }

  /** `sample` is the downlink's `{lossRatio, roundTripMs}` since the previous sample. */
  function addSample(sample, requestedLayer) {
    if (isWeakSample(sample)) downgrade(sample, requestedLayer);
    else countGoodSample(requestedLayer);
  }

  return { addSample, getMaxLayer: () => maxLayer };
}
