import { isTrackOn } from '../remoteTracks.js';
import { createLayerPolicy, getRequestedLayer, isWeakSample, Layer } from './layerPolicy.js';
import { getDownlinkSample, getLocalLevel, getRemoteLevel, getUplinkSample } from './statistics.js';

const POLL_INTERVAL_MS = 400;
const POLLS_PER_QUALITY_SAMPLE = 5;

/** Polls WebRTC's statistics for audio levels, connection quality and the highest usable layer. */
export function createLinkMonitor({ subscription, getPublication, getFeeds, listeners }) {
  const layerPolicy = createLayerPolicy();
  let previousPoll = {};
  let previousQualityPoll = {};
  let pollCount = 0;
  let quality = null;
  let timer = null;
  let isRunning = false;

  function reportAudioLevels({ inbound, outbound }) {
    const remoteLevels = {};
    for (const { feedId, kind, mid } of subscription.getStreams()) {
      const feed = getFeeds().find(entry => entry.feedId === feedId);
      if (kind !== 'audio' || !feed || !isTrackOn(feed, kind)) continue;
      remoteLevels[feed.participantId] = getRemoteLevel(inbound, previousPoll.inbound, mid);
    }
    const localLevel = getLocalLevel(outbound, previousPoll.outbound);
    listeners.onAudioLevels({ localLevel, remoteLevels });
  }

  function setQuality(nextQuality) {
    if (nextQuality === quality) return;
    quality = nextQuality;
    listeners.onQualityChange(quality);
  }

  function sampleQuality({ inbound, outbound }) {
    const streams = subscription.getStreams();
    const downlink = getDownlinkSample(inbound, previousQualityPoll.inbound, streams);
    const uplink = getUplinkSample(outbound, previousQualityPoll.outbound);
    layerPolicy.addSample(downlink, getRequestedLayer(getFeeds()));
    const maxLayer = layerPolicy.getMaxLayer();
    subscription.setMaxLayer(maxLayer);
    const isWeak = maxLayer < Layer.MEDIUM || isWeakSample(downlink) || isWeakSample(uplink);
    setQuality(isWeak ? 'weak' : 'good');
  }

  async function pollStatistics() {
    // getStats rejects when its connection closes meanwhile, which only leaves that report out.
    const [inbound, outbound] = await Promise.all(
      [subscription, getPublication()].map(owner => owner?.getStats()?.catch(() => undefined))
    );
    if (!isRunning) return;
    timer = setTimeout(pollStatistics, POLL_INTERVAL_MS);
    const poll = { inbound, outbound };
    reportAudioLevels(poll);
    previousPoll = poll;
    pollCount += 1;
    if (pollCount % POLLS_PER_QUALITY_SAMPLE !== 0) return;
    sampleQuality(poll);
    previousQualityPoll = poll;
  }

  function start() {
    isRunning = true;
    timer = setTimeout(pollStatistics, POLL_INTERVAL_MS);
    subscription.setMaxLayer(layerPolicy.getMaxLayer());
    setQuality('good');
  }

  function stop() {
    isRunning = false;
    clearTimeout(timer);
  }

  return { start, stop };
}
