// The contract is tested in tests/servers. These tests control the timing of the server's responses.
import { ClientError } from '@chalkbell/client/errors';

import { createFakeLiveMedia } from './createFakeLiveMedia.js';

const TOKEN = { lifetimeMs: 60_000, mediaRoomId: 'room' };
const VIDEO = { audio: true, video: true, facing: 'front' };
const VOICE = { audio: true, video: false };
const NO_CAPTURE = { audio: false, video: null };

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function joinLiveMedia() {
  const requests = [];
  const stopTone = jest.fn();
  const unpublishFeed = jest.fn(async () => {});
  const liveMedia = createFakeLiveMedia({
    publishFeed: () => new Promise((resolve, reject) => requests.push({ resolve, reject })),
    unpublishFeed,
    audioOutput: { play: () => stopTone },
  });
  await liveMedia.join('K7M29QXD', TOKEN);

  async function startPublishing(settings) {
    const result = liveMedia.publish(settings);
    await flushPromises();
    return { result };
  }
  return { liveMedia, requests, unpublishFeed, stopTone, startPublishing };
}

test('sends a new offer only after the superseded one is answered', async () => {
  const { requests, startPublishing } = await joinLiveMedia();
  await startPublishing(VIDEO);
  await startPublishing(VOICE);
  expect(requests).toHaveLength(1);

  requests[0].resolve({ feedId: 'superseded' });
  await flushPromises();
  expect(requests).toHaveLength(2);
});

test('a superseded publish resolves without its response', async () => {
  const { liveMedia, startPublishing } = await joinLiveMedia();
  const { result } = await startPublishing(VIDEO);
  liveMedia.unpublish();
  await expect(result).resolves.toBeUndefined();
});

test('a refused publish stops the capture', async () => {
  const { liveMedia, requests, startPublishing } = await joinLiveMedia();
  const { result } = await startPublishing(VIDEO);
  requests[0].reject(new ClientError('not-on-stage', 'Refused'));
  await expect(result).rejects.toMatchObject({ reason: 'not-on-stage' });
  expect(liveMedia.getCapture()).toEqual(NO_CAPTURE);
});

test('a feed that could not be cut offline is cut after the next join', async () => {
  const { liveMedia, requests, unpublishFeed, startPublishing } = await joinLiveMedia();
  const { result } = await startPublishing(VOICE);
  requests[0].resolve({ feedId: 'stale' });
  await result;
  unpublishFeed.mockRejectedValueOnce(new ClientError('network-unavailable', 'Offline'));
  liveMedia.leave();
  await flushPromises();

  await liveMedia.join('K7M29QXD', TOKEN);
  expect(unpublishFeed.mock.calls).toEqual([['stale'], ['stale']]);
});

test('the camera stays open from the preview to the publication', async () => {
  const { liveMedia, startPublishing } = await joinLiveMedia();
  const onLocalVideo = jest.fn();
  liveMedia.onLocalVideo(onLocalVideo);
  await liveMedia.setPreviewEnabled(true);
  await startPublishing(VIDEO);
  await liveMedia.setPreviewEnabled(false);
  expect(onLocalVideo).toHaveBeenCalledTimes(1);
});

test("a speaker's tone stops when they mute", async () => {
  const { liveMedia, stopTone } = await joinLiveMedia();
  const feed = { feedId: 'feed', participantId: 'speaker', hasAudio: true };
  liveMedia.setFeeds([feed]);
  liveMedia.setFeeds([{ ...feed, isMuted: true }]);
  expect(stopTone).toHaveBeenCalledTimes(1);
});
