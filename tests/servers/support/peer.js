import { expect } from '@playwright/test';

import { installWebRtcProbe } from './webRtcProbe.js';

export const VIDEO = { audio: true, video: true, facing: 'front' };
export const VOICE = { audio: true, video: false };
export const NO_CAPTURE = { audio: false, video: null };

export function getOfferedKinds(offerSdp) {
  return { hasAudio: /^m=audio/m.test(offerSdp), hasVideo: /^m=video/m.test(offerSdp) };
}

/**
 * Loads one participant's LiveMedia into `page`. `peer.feed` is its current feed, as `setFeeds`
 * takes it, and `peer.beforeAnswer(feed)` can delay publishFeed's response. `server` has
 * `issueToken()`, `publishFeed(offerSdp)` and `unpublishFeed(feedId)`.
 */
export async function createPeer(
  page,
  pageUrl,
  { implementation = 'janus', participantId, server }
) {
  const getState = field => page.evaluate(name => window.mediaState[name], field);

  /** Calls a LiveMedia member. Resolves to `{value}`, or to `{error}` if it rejects. */
  const attempt = (memberName, ...args) =>
    page.evaluate(
      async ([name, memberArguments]) => {
        try {
          return { value: await window.liveMedia[name](...memberArguments) };
        } catch ({ reason, details, message, cause }) {
          return { error: { reason, details, message, cause: cause?.message } };
        }
      },
      [memberName, args]
    );

  async function call(memberName, ...args) {
    const { value, error } = await attempt(memberName, ...args);
    if (error) throw new Error(`${participantId}.${memberName} failed: ${JSON.stringify(error)}`);
    return value;
  }

  const peer = {
    page,
    participantId,
    feed: null,
    call,
    getError: async (...args) => (await attempt(...args)).error,
    getState,
    issueToken: server.issueToken,
    join: async () => call('join', 'K7M29QXD', await server.issueToken()),
    pollState: (field, options) =>
      expect.poll(() => getState(field), { message: field, ...options }),
  };

  async function publishFeed(offerSdp) {
    const response = await server.publishFeed(offerSdp);
    const { feedId } = response;
    const feed = { feedId, participantId, videoSize: 'small', ...getOfferedKinds(offerSdp) };
    await peer.beforeAnswer?.(feed);
    peer.feed = feed;
    return response;
  }

  function unpublishFeed(feedId) {
    if (peer.feed?.feedId === feedId) peer.feed = null;
    return server.unpublishFeed(feedId);
  }

  await page.exposeFunction('publishFeed', publishFeed);
  await page.exposeFunction('unpublishFeed', unpublishFeed);
  await page.addInitScript(installWebRtcProbe);
  await page.goto(pageUrl);
  await page.evaluate(name => window.createPeer(name), implementation);
  return peer;
}
