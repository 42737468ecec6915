import { isTrackOn } from '@chalkbell/client/media/remoteTracks';

const TONE_LEVEL = 0.3;

const CODEC_BY_KIND = {
  audio: { payloadType: 111, encoding: 'opus/48000/2' },
  video: { payloadType: 96, encoding: 'VP8/90000' },
};

function createOfferSdp(kinds) {
  const mediaLines = Object.entries(CODEC_BY_KIND)
    .filter(([kind]) => kinds[kind])
    .flatMap(([kind, { payloadType, encoding }], mid) => [
      `m=${kind} 9 UDP/TLS/RTP/SAVPF ${payloadType}`,
      'c=IN IP4 0.0.0.0',
      `a=mid:${mid}`,
      'a=sendonly',
      `a=rtpmap:${payloadType} ${encoding}`,
    ]);
  return ['v=0', 'o=- 1 1 IN IP4 127.0.0.1', 's=-', 't=0 0', ...mediaLines, ''].join('\r\n');
}

/** A link that carries no media: each feed's tracks count as received once it is open. */
export function createFakeLink(token, listeners) {
  const sourcesByFeedId = new Map();
  let feeds = [];
  let isOpen = false;
  let isSendingAudio = false;

  function reportAudioLevels() {
    if (!isOpen) return;
    const speakers = feeds.filter(feed => isTrackOn(feed, 'audio'));
    listeners.onAudioLevels({
      localLevel: isSendingAudio ? TONE_LEVEL : 0,
      remoteLevels: Object.fromEntries(speakers.map(feed => [feed.participantId, TONE_LEVEL])),
    });
  }

  function setSources({ audio }) {
    isSendingAudio = Boolean(audio);
    reportAudioLevels();
  }

  return {
    async open() {
      if (!token.mediaRoomId) throw new Error('token.mediaRoomId is missing.');
      isOpen = true;
      listeners.onSourcesChange();
      listeners.onQualityChange('good');
      reportAudioLevels();
    },
    renewToken() {},
    setFeeds(nextFeeds) {
      feeds = nextFeeds;
      reportAudioLevels();
    },
    getSource({ feedId, participantId }) {
      if (!isOpen) return null;
      if (!sourcesByFeedId.has(feedId)) sourcesByFeedId.set(feedId, { participantId });
      return sourcesByFeedId.get(feedId);
    },
    createPublication: kinds => ({
      setSources,
      createOffer: async () => createOfferSdp(kinds),
      acceptAnswer: async () => {},
      close: () => setSources({ audio: null }),
    }),
    close() {
      isOpen = false;
    },
    setQuality(quality) {
      if (isOpen) listeners.onQualityChange(quality);
    },
    drop() {
      if (!isOpen) return;
      isOpen = false;
      listeners.onSourcesChange();
      listeners.onLost(new Error('The fake link was dropped.'));
    },
  };
}
