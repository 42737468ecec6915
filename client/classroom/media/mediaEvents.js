import { shallow } from 'zustand/vanilla/shallow';

import { selectLead } from '../selectors.js';
import { watchStore } from '../watchStore.js';

const SPEAKING_LEVEL = 0.02;

function selectFeedInputs({ feeds, speakers, largeVideoParticipantId }) {
  return { feeds, speakers, largeVideoParticipantId };
}

/** The argument of `LiveMedia.setFeeds`: the feeds of the current speakers, except the user's. */
function getRemoteFeeds(state) {
  const largeVideoParticipantId = state.largeVideoParticipantId ?? selectLead(state)?.id;
  return state.feeds.flatMap(({ id: participantId, feedId, hasAudio, hasVideo }) => {
    const speaker = state.speakers.find(({ id }) => id === participantId);
    if (!speaker || participantId === state.accountId) return [];
    const { isMuted, isCameraOff } = speaker;
    const videoSize = participantId === largeVideoParticipantId ? 'large' : 'small';
    return { feedId, participantId, hasAudio, hasVideo, isMuted, isCameraOff, videoSize };
  });
}

/** Tells `liveMedia` which feeds to receive, and copies what it reports into the store. */
export function bindMediaEvents(context, liveMedia) {
  const { accountId, store } = context;

  function applyRemoteTrack({ participantId, kind, source }) {
    if (kind !== 'video') return;
    const { [participantId]: previousSource, ...otherVideos } = store.getState().remoteVideos;
    store.setState({
      remoteVideos: source ? { ...otherVideos, [participantId]: source } : otherVideos,
    });
  }

  function applyAudioLevels({ localLevel, remoteLevels }) {
    const levels = { ...remoteLevels, [accountId]: localLevel };
    const speakingIds = Object.keys(levels).filter(id => levels[id] >= SPEAKING_LEVEL);
    if (!shallow(speakingIds, store.getState().speakingIds)) store.setState({ speakingIds });
  }

  [
    watchStore(store, selectFeedInputs, () => liveMedia.setFeeds(getRemoteFeeds(store.getState()))),
    liveMedia.onRemoteTrack(applyRemoteTrack),
    liveMedia.onAudioLevels(applyAudioLevels),
    liveMedia.onLocalVideo(localVideo => store.setState({ localVideo })),
    liveMedia.onQualityChange(mediaQuality => store.setState({ mediaQuality })),
    liveMedia.onInterruptionChange(isInterrupted => store.setState({ isInterrupted })),
  ].forEach(context.onClose);
}
