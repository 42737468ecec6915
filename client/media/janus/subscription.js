import pLimit from 'p-limit';

import { chooseLayer, Layer } from './layerPolicy.js';
import { createReceiver } from './receiver.js';

// Janus returns 428 until the publisher's DTLS handshake completes, and for a feed that it lost.
const NO_SUCH_FEED = 428;
const RETRY_DELAY_MS = { initial: 40, max: 2_000, factor: 1.4 };
// Janus requests one keyframe a second at most, and a switch that gets none stalls the video.
const MIN_LAYER_SWITCH_INTERVAL_MS = 1_300;

/** Keeps the streams that Janus sends, and their simulcast layers, matching the feeds. */
export function createSubscription({ webrtc, socket, getToken, onSourcesChange, onLost }) {
  const serialize = pLimit(1);
  const layerByFeedId = new Map();
  let feeds = [];
  let maxLayer = Layer.OFF;
  let receiver = null;
  let isRunning = false;
  let retryDelayMs = RETRY_DELAY_MS.initial;
  let retryTimer = null;
  let layerSwitchTimer = null;

  const getStreams = () => receiver?.getStreams() ?? [];
  const isReceived = feed => getStreams().some(stream => stream.feedId === feed.feedId);
  const getMissingFeeds = () => feeds.filter(feed => !isReceived(feed));

  async function negotiate(request) {
    const { data, jsep } = await socket.sendMessage(request);
    if (!jsep || !isRunning) return;
    receiver ??= createReceiver({ webrtc, iceServers: getToken().iceServers, onLost });
    const answer = await receiver.acceptOffer(jsep, data.streams);
    if (!isRunning) return;
    receiver.enableAudibleTracks(feeds);
    onSourcesChange();
    await socket.sendMessage({ request: 'start' }, answer);
  }

  function createSubscribeRequest(streams) {
    if (receiver) return { request: 'subscribe', streams };
    // Janus refuses a join with no streams, so the first feed joins the room. Without autoupdate it
    // sends an offer only in response to a request, so negotiations never overlap.
    const { mediaRoomId: room, roomToken: token } = getToken();
    return { request: 'join', ptype: 'subscriber', room, token, streams, autoupdate: false };
  }

  async function subscribeFeeds(newFeeds) {
    const streams = newFeeds.map(feed => ({
      feed: feed.feedId,
      substream: Math.max(chooseLayer(feed, maxLayer), Layer.LOW),
    }));
    try {
      await negotiate(createSubscribeRequest(streams));
      for (const { feed, substream } of streams) layerByFeedId.set(feed, substream);
    } catch (error) {
      if (error.janusCode !== NO_SUCH_FEED) throw error;
      // One missing feed fails the whole request, and must not hold back the others.
      if (newFeeds.length > 1) for (const feed of newFeeds) await subscribeFeeds([feed]);
    }
  }

  async function unsubscribeEndedFeeds() {
    const receivedFeedIds = new Set(getStreams().map(stream => stream.feedId));
    for (const { feedId } of feeds) receivedFeedIds.delete(feedId);
    const endedFeedIds = [...receivedFeedIds];
    if (endedFeedIds.length === 0) return;
    await negotiate({ request: 'unsubscribe', streams: endedFeedIds.map(feed => ({ feed })) });
    receiver.removeFeeds(endedFeedIds);
  }

  async function switchLayers() {
    if (layerSwitchTimer) return;
    const streams = [];
    for (const feed of feeds) {
      const mid = receiver?.findStream(feed.feedId, 'video')?.mid;
      const layer = chooseLayer(feed, maxLayer);
      if (mid === undefined || layer === layerByFeedId.get(feed.feedId)) continue;
      layerByFeedId.set(feed.feedId, layer);
      streams.push({ mid, send: layer !== Layer.OFF, substream: Math.max(layer, Layer.LOW) });
    }
    if (streams.length === 0) return;
    layerSwitchTimer = setTimeout(() => {
      layerSwitchTimer = null;
      requestUpdate();
    }, MIN_LAYER_SWITCH_INTERVAL_MS);
    await socket.sendMessage({ request: 'configure', streams });
  }

  async function update() {
    if (!isRunning) return;
    clearTimeout(retryTimer);
    const missingFeeds = getMissingFeeds();
    if (missingFeeds.length > 0) await subscribeFeeds(missingFeeds);
    await unsubscribeEndedFeeds();
    await switchLayers();
    if (!isRunning || getMissingFeeds().length === 0) return;
    retryTimer = setTimeout(requestUpdate, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * RETRY_DELAY_MS.factor, RETRY_DELAY_MS.max);
  }

  function requestUpdate() {
    // An update that is still queued will read the latest state.
    if (serialize.pendingCount === 0) serialize(update).catch(onLost);
  }

  function setFeeds(nextFeeds) {
    const hasNewFeed = nextFeeds.some(next => !feeds.some(feed => feed.feedId === next.feedId));
    if (hasNewFeed) retryDelayMs = RETRY_DELAY_MS.initial;
    feeds = nextFeeds;
    receiver?.enableAudibleTracks(feeds);
    requestUpdate();
  }

  function setMaxLayer(layer) {
    if (layer === maxLayer) return;
    maxLayer = layer;
    onSourcesChange();
    requestUpdate();
  }

  function getSource({ feedId }, kind) {
    if (kind === 'video' && maxLayer === Layer.OFF) return null;
    return receiver?.findStream(feedId, kind)?.source ?? null;
  }

  function start() {
    isRunning = true;
    requestUpdate();
  }

  function close() {
    isRunning = false;
    clearTimeout(retryTimer);
    clearTimeout(layerSwitchTimer);
    receiver?.close();
  }

  return {
    start,
    setFeeds,
    setMaxLayer,
    getSource,
    getStreams,
    getStats: () => receiver?.getStats(),
    close,
  };
}
