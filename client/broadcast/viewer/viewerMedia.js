import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

import { openMediaLink } from '../../classroom/media/mediaLink.js';
import { selectIsLive } from '../../classroom/selectors.js';
import { watchStore } from '../../classroom/watchStore.js';
import { watchBroadcast } from '../callables.js';
import { selectBroadcastFeed } from './viewerStatus.js';

// Each viewer waits between one and two times this, so that those who were refused together spread out.
const FULL_RETRY_DELAY_MS = 15_000;

// The broadcast finished during the call. The classroom's next snapshot says so.
const FINISHED_REASONS = [ErrorReason.LESSON_NOT_LIVE, ErrorReason.NOT_CONNECTED];

/** Identifies the room on the media server, or is null while the broadcast is not live. */
function selectMediaRoom(state) {
  if (!selectIsLive(state)) return null;
  return { lessonId: state.classroom.lessonId, version: state.classroom.mediaRoomVersion };
}

/** Receives the broadcast while it is live. After `onLoss(error)` it waits for `connect()`. */
export function createViewerMedia(context, { liveMedia, onLoss }) {
  const { backend, roomId, store } = context;
  let isEnabled = false;
  let link = null;
  let retryTimer = null;

  function closeLink() {
    clearTimeout(retryTimer);
    link?.close();
    link = null;
  }

  function handleRefusal(error) {
    closeLink();
    if (error.reason === ErrorReason.CLASSROOM_FULL) {
      store.setState({ isFull: true });
      retryTimer = setTimeout(reopenLink, FULL_RETRY_DELAY_MS * (1 + Math.random()));
    } else if (!FINISHED_REASONS.includes(error.reason)) {
      onLoss(error);
    }
  }

  async function reopenLink() {
    closeLink();
    if (!isEnabled || !selectIsLive(store.getState())) return;
    const ownLink = openMediaLink(context, liveMedia, () => watchBroadcast(backend, { roomId }));
    link = ownLink;
    try {
      await ownLink.opening;
      if (link === ownLink) store.setState({ isFull: false });
    } catch (error) {
      if (link === ownLink) handleRefusal(error);
    }
  }

  function setFeed(feed) {
    if (!feed) {
      liveMedia.setFeeds([]);
      return;
    }
    const { id: participantId, feedId, hasAudio, hasVideo } = feed;
    liveMedia.setFeeds([{ participantId, feedId, hasAudio, hasVideo, videoSize: 'large' }]);
  }

  liveMedia.onLinkLost(onLoss);
  liveMedia.onQualityChange(mediaQuality => store.setState({ mediaQuality }));
  liveMedia.onRemoteTrack(({ kind, source }) =>
    store.setState(({ sources, hasReceivedMedia }) => ({
      sources: { ...sources, [kind]: source },
      hasReceivedMedia: hasReceivedMedia || source !== null,
    }))
  );
  watchStore(store, selectBroadcastFeed, setFeed);
  watchStore(store, selectMediaRoom, () => {
    store.setState({ isFull: false, hasReceivedMedia: false });
    reopenLink();
  });

  return {
    /** Resolves when the link is open or not needed, or after `onLoss`. */
    connect() {
      isEnabled = true;
      return reopenLink();
    },
    disconnect() {
      isEnabled = false;
      closeLink();
    },
  };
}
