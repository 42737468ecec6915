import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

import { publishFeed, unpublishFeed } from '../../callables.js';
import { selectIsLive, selectPublication } from '../selectors.js';
import { watchStore } from '../watchStore.js';
import { bindMediaEvents } from './mediaEvents.js';
import { openMediaLink } from './mediaLink.js';

function selectIsPreviewEnabled({ stageNotice, permissions }) {
  const isVideoNoticeRunning = stageNotice?.stage === 'video' && stageNotice.deadlineMs !== null;
  return isVideoNoticeRunning && Boolean(permissions?.hasCameraAccess);
}

/**
 * Makes `LiveMedia` follow the store: linked while the lesson is live, and publishing what
 * `selectPublication` allows. After `onLoss(error)` it stays disconnected until `connect()`.
 */
export function createMediaController(context, { createLiveMedia, onLoss, onCaptureError }) {
  const { backend, roomId, sessionId, store } = context;
  const liveMedia = createLiveMedia({
    publishFeed: offerSdp => publishFeed(backend, { roomId, sessionId, offerSdp }),
    unpublishFeed: feedId => unpublishFeed(backend, { roomId, sessionId, feedId }),
  });
  let isEnabled = false;
  let link = null;

  function disconnect() {
    isEnabled = false;
    if (!link) return;
    link.close();
    link = null;
    store.setState(({ closedLinkCount }) => ({ closedLinkCount: closedLinkCount + 1 }));
  }

  function handleLoss(error) {
    disconnect();
    onLoss(error);
  }

  /** Turns the failed device off, so that the other one is still published. */
  function handleCaptureError(error) {
    const isCamera = error.details.kind === 'video';
    store.setState(isCamera ? { isCameraOff: true } : { isMuted: true });
    onCaptureError(error);
  }

  async function synchronize() {
    if (!isEnabled || !selectIsLive(store.getState())) return;
    link ??= openMediaLink(context, liveMedia);
    const currentLink = link;
    try {
      await currentLink.opening;
      if (link !== currentLink) return;
      const publication = selectPublication(store.getState());
      const publishing = publication ? liveMedia.publish(publication) : liveMedia.unpublish();
      // After publish, so that the camera stays open from the preview to the publication.
      liveMedia.setPreviewEnabled(selectIsPreviewEnabled(store.getState()));
      await publishing;
    } catch (error) {
      if (link !== currentLink) return;
      // NOT_ON_STAGE means that the grant changed. Its snapshot triggers the next synchronization.
      if (error.reason === ErrorReason.NOT_ON_STAGE) return;
      if (error.reason === ErrorReason.CAPTURE_FAILED) handleCaptureError(error);
      else handleLoss(error);
    }
  }

  /** Resolves when the link and the publication are up, or after `onLoss`. */
  function connect() {
    isEnabled = true;
    return synchronize();
  }

  /** For when the server may have cut the user's feed. */
  function restartPublication() {
    if (!link) return;
    liveMedia.unpublish();
    synchronize();
  }

  /** The server replaces the media room when it removes an account from the class. */
  function reopenLink() {
    if (!link) return;
    disconnect();
    connect();
  }

  bindMediaEvents(context, liveMedia);
  [
    liveMedia.onLinkLost(error => handleLoss(error ?? new Error('Media link lost'))),
    // Before selectIsLive, so that the first snapshot of the classroom finds no link to reopen.
    watchStore(store, state => state.classroom?.mediaRoomVersion, reopenLink),
    watchStore(store, selectIsLive, synchronize),
    watchStore(store, selectPublication, synchronize),
    watchStore(store, selectIsPreviewEnabled, synchronize),
    watchStore(store, state => state.self?.stageStartedAtMs, restartPublication),
  ].forEach(context.onClose);

  return { connect, disconnect, restartPublication };
}
