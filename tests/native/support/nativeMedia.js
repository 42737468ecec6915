// Stand-ins for the native halves of react-native-webrtc and react-native-incall-manager, so that
// their real JavaScript runs. They read NativeModules when they load: import this file first.
import { NativeModules } from 'react-native';

const RTP_PARAMETERS = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };
const DESCRIPTION_RESULT = { sdpInfo: {}, transceiversInfo: [] };

const JANUS_STREAMS = ['audio', 'video'].map((type, index) => ({
  type,
  mid: String(index),
  feed_id: 'teacher-feed',
  active: true,
}));

function describeTransceiver(peerConnectionId, kind, mid) {
  const common = { peerConnectionId, rtpParameters: RTP_PARAMETERS };
  const track = { id: `remote-${kind}`, kind, remote: true, enabled: true, peerConnectionId };
  return {
    transceiverOrder: kind === 'audio' ? 0 : 1,
    transceiver: {
      peerConnectionId,
      mid,
      sender: { ...common, id: `${kind}-sender` },
      receiver: { ...common, id: `${kind}-receiver`, track },
    },
  };
}

function createMocks(names) {
  return Object.fromEntries(names.map(name => [name, jest.fn()]));
}

export const webRtcModule = {
  ...createMocks([
    'addListener',
    'removeListeners',
    'mediaStreamAddTrack',
    'mediaStreamCreate',
    'mediaStreamRelease',
    'mediaStreamRemoveTrack',
    'mediaStreamTrackRelease',
    'mediaStreamTrackSetEnabled',
    'peerConnectionClose',
    'senderReplaceTrack',
  ]),
  requestPermission: async () => true,
  getUserMedia: jest.fn(({ video }, resolve) => {
    const id = video ? `${video.facingMode}-camera` : 'microphone';
    const kind = video ? 'video' : 'audio';
    resolve(`${id}-stream`, [{ id, kind, enabled: true, remote: false, readyState: 'live' }]);
  }),
  peerConnectionInit: jest.fn(() => true),
  peerConnectionAddTransceiver: jest.fn((id, { type }) => describeTransceiver(id, type)),
  peerConnectionCreateOffer: async () => ({
    ...DESCRIPTION_RESULT,
    sdpInfo: { type: 'offer', sdp: 'a=fmtp:111 useinbandfec=1' },
  }),
  peerConnectionCreateAnswer: async () => ({ ...DESCRIPTION_RESULT, sdpInfo: { type: 'answer' } }),
  peerConnectionSetLocalDescription: async () => DESCRIPTION_RESULT,
  peerConnectionSetRemoteDescription: async (id, { type }) => ({
    ...DESCRIPTION_RESULT,
    newTransceivers:
      type === 'offer'
        ? JANUS_STREAMS.map(item => describeTransceiver(id, item.type, item.mid))
        : [],
  }),
  peerConnectionGetStats: jest.fn(async () => '[]'),
};

export const inCallModule = {
  ...createMocks(['start', 'stop', 'abandonAudioFocusJS']),
  requestAudioFocusJS: jest.fn(async () => 'AUDIOFOCUS_REQUEST_GRANTED'),
};

export const callKeepModule = {
  ...createMocks(['addListener', 'removeListeners']),
  getCalls: jest.fn(async () => []),
};

/** A Janus that accepts every request and offers JANUS_STREAMS to a subscriber. */
export class JanusWebSocket {
  constructor() {
    Promise.resolve().then(() => this.onopen());
  }

  send(text) {
    const { transaction, body } = JSON.parse(text);
    const data = JSON.stringify({
      janus: 'success',
      transaction,
      data: { id: 1 },
      plugindata: { data: { streams: JANUS_STREAMS } },
      jsep: body?.request === 'join' ? { type: 'offer', sdp: 'v=0' } : undefined,
    });
    Promise.resolve().then(() => this.onmessage?.({ data }));
  }

  close() {}
}

Object.assign(NativeModules, {
  WebRTCModule: webRtcModule,
  InCallManager: inCallModule,
  RNCallKeep: callKeepModule,
});
