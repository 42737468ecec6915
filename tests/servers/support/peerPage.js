import { getBrowserWebRtc } from '@chalkbell/client/media/janus/browserWebRtc';
import { createJanusLiveMedia } from '@chalkbell/client/media/janus/janusLiveMedia';

import { browserAudioOutput } from '../../../dev/janus/browserWebRtc.js';
import { createFakeLiveMedia } from '../../../dev/liveMedia/createFakeLiveMedia.js';

function createJanusPeer(feedActions) {
  const webrtc = getBrowserWebRtc();
  return {
    ...createJanusLiveMedia({ ...feedActions, webrtc, audioOutput: browserAudioOutput }),
    getCapture: window.probe.getCapture,
    setDeviceAvailable(kind, isAvailable) {
      window.probe.unavailableKinds = isAvailable ? [] : [kind];
    },
  };
}

/** Creates `window.liveMedia`, and records what it reports in `window.mediaState`. */
window.createPeer = implementation => {
  const feedActions = { publishFeed: window.publishFeed, unpublishFeed: window.unpublishFeed };
  const liveMedia =
    implementation === 'janus' ? createJanusPeer(feedActions) : createFakeLiveMedia(feedActions);
  const state = {
    remoteTracks: [],
    hasLocalVideo: false,
    localLevel: 0,
    remoteLevels: {},
    quality: null,
    lossMessages: [],
  };

  liveMedia.onRemoteTrack(({ participantId, kind, source }) => {
    const trackName = `${participantId}/${kind}`;
    const otherTracks = state.remoteTracks.filter(name => name !== trackName);
    state.remoteTracks = source ? [...otherTracks, trackName].sort() : otherTracks;
  });
  liveMedia.onLocalVideo(source => Object.assign(state, { hasLocalVideo: Boolean(source) }));
  liveMedia.onAudioLevels(levels => Object.assign(state, levels));
  liveMedia.onQualityChange(quality => Object.assign(state, { quality }));
  liveMedia.onLinkLost(error => state.lossMessages.push(error.message));
  Object.assign(window, { liveMedia, mediaState: state });
};
