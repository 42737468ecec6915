import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { createNanoEvents } from 'nanoevents';

import { ClientError } from '../../errors.js';
import { logError } from '../../logger.js';
import { IDLE_CAPTURE_STATUS } from './captureStatus.js';
import { createChannel, deserializeError } from './channel.js';

export const PAGE_LOAD_TIMEOUT_MS = 20_000;
export const PAGE_RETRY_DELAY_MS = 3_000;

const createPageError = message => new ClientError(ErrorReason.MEDIA_UNAVAILABLE, message);
const ignoreListener = () => () => {};

/**
 * The app's side of the capture page; docs/broadcast.md lists a capture's members. The view that
 * hosts the page calls `attachPage(send)` for each load, and loads it again on `onRestart`.
 */
export function createPageCapture() {
  const emitter = createNanoEvents();
  let settings = null;
  let feedActions = null;
  // The channel to the page, from its "ready" until it is lost.
  let channel = null;

  function dropChannel(error) {
    if (!channel) return;
    channel.rejectPendingCalls(error);
    channel = null;
    emitter.emit('status', IDLE_CAPTURE_STATUS);
    emitter.emit('linkLost', error);
  }

  function attachPage(send) {
    let isAttached = true;
    let timer = setTimeout(
      () => reportFailure(new Error(`No "ready" within ${PAGE_LOAD_TIMEOUT_MS} ms.`)),
      PAGE_LOAD_TIMEOUT_MS
    );

    const pageChannel = createChannel({
      send: text => isAttached && send(text),
      methods: {
        ready() {
          clearTimeout(timer);
          dropChannel(createPageError('The capture page reloaded itself.'));
          channel = pageChannel;
          emitter.emit('status', IDLE_CAPTURE_STATUS);
          if (settings) channel.notify('configure', settings);
        },
        reportStatus: status => emitter.emit('status', { ...IDLE_CAPTURE_STATUS, ...status }),
        reportQuality: quality => emitter.emit('quality', quality),
        reportLinkLost: error => emitter.emit('linkLost', deserializeError(error)),
        publishFeed: offerSdp => feedActions.publishFeed(offerSdp),
        unpublishFeed: feedId => feedActions.unpublishFeed(feedId),
      },
    });

    function detach() {
      isAttached = false;
      clearTimeout(timer);
      if (channel === pageChannel) dropChannel(createPageError('The capture page closed.'));
    }

    /** The page did not load. It is loaded again until it does. */
    function reportFailure(error) {
      if (!isAttached) return;
      logError('The capture page failed', error);
      detach();
      emitter.emit('status', { ...IDLE_CAPTURE_STATUS, hasPageFailed: true });
      timer = setTimeout(() => emitter.emit('restart'), PAGE_RETRY_DELAY_MS);
    }

    return { receive: text => isAttached && pageChannel.receive(text), reportFailure, detach };
  }

  async function callPage(method, ...parameters) {
    if (!channel) throw createPageError(`Cannot call "${method}": the capture page is not ready.`);
    await channel.call(method, ...parameters);
  }

  /** A LiveMedia that only sends. The page decides what its tracks carry. */
  function createLiveMedia(actions) {
    feedActions = actions;
    return {
      join: (roomId, token) => callPage('join', roomId, token),
      renewToken: token => channel?.notify('renewToken', token),
      publish: ({ audio, video }) => callPage('publish', { audio, video }),
      unpublish: async () => channel?.notify('unpublish'),
      leave: () => channel?.notify('leave'),
      setFeeds() {},
      setPreviewEnabled() {},
      onQualityChange: listener => emitter.on('quality', listener),
      onLinkLost: listener => emitter.on('linkLost', listener),
      onRemoteTrack: ignoreListener,
      onLocalVideo: ignoreListener,
      onAudioLevels: ignoreListener,
      onInterruptionChange: ignoreListener,
    };
  }

  return {
    configure(nextSettings) {
      settings = nextSettings;
      channel?.notify('configure', settings);
    },
    restart() {
      dropChannel(createPageError('The capture page is restarting.'));
      emitter.emit('status', IDLE_CAPTURE_STATUS);
      emitter.emit('restart');
    },
    createLiveMedia,
    attachPage,
    onStatusChange: listener => emitter.on('status', listener),
    onRestart: listener => emitter.on('restart', listener),
  };
}
