import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { createNanoEvents } from 'nanoevents';

import { ClientError } from '../errors.js';
import { createFeedRegistry } from './feedRegistry.js';
import { createPublisher } from './publisher.js';
import { createRemoteTracks } from './remoteTracks.js';

/**
 * The part of LiveMedia that does not depend on the media server. docs/media.md describes its
 * members and the `createLink`, `devices`, `audioOutput` and `audioSession` that it is given.
 */
export function createLiveMedia({
  publishFeed,
  unpublishFeed,
  createLink,
  devices,
  audioOutput,
  audioSession,
}) {
  const emitter = createNanoEvents();
  const createEmit = eventName => value => emitter.emit(eventName, value);
  const createSubscribe = eventName => listener => emitter.on(eventName, listener);

  const feedRegistry = createFeedRegistry({ publishFeed, unpublishFeed });
  const publisher = createPublisher({
    devices,
    feedRegistry,
    onLocalVideo: createEmit('localVideo'),
  });
  const remoteTracks = createRemoteTracks({
    audioOutput,
    onRemoteTrack: createEmit('remoteTrack'),
  });
  let feeds = [];
  let link = null;
  let stopAudioSession = null;

  function updateRemoteTracks() {
    remoteTracks.update(feeds, (feed, kind) => link?.getSource(feed, kind));
  }

  function closeLink() {
    const closedLink = link;
    link = null;
    closedLink.close();
    updateRemoteTracks();
    stopAudioSession?.();
    emitter.emit('audioLevels', { localLevel: 0, remoteLevels: {} });
  }

  function leave() {
    publisher.stop();
    if (link) closeLink();
  }

  async function join(roomId, token) {
    if (!token) {
      throw new ClientError(ErrorReason.MEDIA_UNAVAILABLE, `No media token for room ${roomId}.`);
    }
    if (link) leave();
    const ownLink = createLink(token, {
      onSourcesChange: updateRemoteTracks,
      onAudioLevels: createEmit('audioLevels'),
      onQualityChange: createEmit('quality'),
      onLost: createEmit('linkLost'),
    });
    link = ownLink;
    stopAudioSession = audioSession?.start(createEmit('interruption'));
    ownLink.setFeeds(feeds);
    try {
      await ownLink.open();
    } catch (error) {
      if (link !== ownLink) return;
      leave();
      throw new ClientError(ErrorReason.MEDIA_UNAVAILABLE, `Cannot join room ${roomId}.`, {
        cause: error,
      });
    }
    feedRegistry.retryFailedCuts();
  }

  function setFeeds(nextFeeds) {
    feeds = nextFeeds;
    link?.setFeeds(feeds);
    updateRemoteTracks();
  }

  async function publish(settings) {
    if (!link) throw new ClientError(ErrorReason.MEDIA_UNAVAILABLE, 'publish() requires join().');
    await publisher.publish(link, settings);
  }

  return {
    join,
    renewToken: token => link?.renewToken(token),
    setFeeds,
    publish,
    unpublish: publisher.unpublish,
    setPreviewEnabled: publisher.setPreviewEnabled,
    leave,
    onRemoteTrack: createSubscribe('remoteTrack'),
    onLocalVideo: createSubscribe('localVideo'),
    onAudioLevels: createSubscribe('audioLevels'),
    onQualityChange: createSubscribe('quality'),
    onInterruptionChange: createSubscribe('interruption'),
    onLinkLost: createSubscribe('linkLost'),
  };
}
