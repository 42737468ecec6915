import { render, screen } from '@testing-library/react-native';
import { PermissionsAndroid } from 'react-native';

import { JanusWebSocket, webRtcModule } from '../../tests/native/support/nativeMedia';
import { getPhoneMediaServices } from './phoneMediaServices';

const TOKEN = { iceServers: [{ urls: ['turn:media.test'], username: '1:a', credential: 'Ab=' }] };
const VIDEO = { audio: true, video: true, facing: 'front' };
const TEACHER_FEED = {
  feedId: 'teacher-feed',
  participantId: 'teacher',
  hasAudio: true,
  hasVideo: true,
};

let liveMedia;
let VideoView;

const getCallArguments = (mock, index) => mock.mock.calls.map(call => call[index]);
const waitForEvent = (subscribe, predicate) =>
  new Promise(resolve => subscribe(event => predicate(event) && resolve(event)));

function receiveTeacherVideo() {
  const track = waitForEvent(liveMedia.onRemoteTrack, ({ kind }) => kind === 'video');
  liveMedia.setFeeds([TEACHER_FEED]);
  return track;
}

beforeEach(async () => {
  globalThis.WebSocket = JanusWebSocket;
  // react-native-webrtc logs each call.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  const services = getPhoneMediaServices();
  ({ VideoView } = services);
  liveMedia = services.createLiveMedia({
    publishFeed: async () => ({ feedId: 'own-feed', answerSdp: 'v=0' }),
    unpublishFeed: async () => {},
  });
  await liveMedia.join('K7M29QXD', TOKEN);
});

afterEach(() => liveMedia.leave());

describe('publishing', () => {
  beforeEach(() => liveMedia.publish(VIDEO));

  test('passes the TURN credentials to the native connection', () => {
    const [{ iceServers }] = getCallArguments(webRtcModule.peerConnectionInit, 0);
    expect(iceServers).toEqual([{ urls: ['turn:media.test'], username: '1:a', credential: 'Ab=' }]);
  });

  test('adds a video transceiver with three simulcast layers', () => {
    const [, { init }] = getCallArguments(webRtcModule.peerConnectionAddTransceiver, 1);
    expect(init.sendEncodings.map(encoding => encoding.rid)).toEqual(['l', 'm', 'h']);
  });

  test('sends the microphone and the front camera', () => {
    const trackIds = getCallArguments(webRtcModule.senderReplaceTrack, 2);
    expect(trackIds).toEqual(['microphone', 'user-camera']);
  });

  test('releases the front camera before it opens the back one', async () => {
    await liveMedia.publish({ ...VIDEO, facing: 'back' });
    const [releaseOrder] = webRtcModule.mediaStreamTrackRelease.mock.invocationCallOrder;
    expect(releaseOrder).toBeLessThan(webRtcModule.getUserMedia.mock.invocationCallOrder.at(-1));
    expect(getCallArguments(webRtcModule.senderReplaceTrack, 2).at(-1)).toBe('environment-camera');
  });

  test('detaches a track from its sender before it releases the track', async () => {
    await liveMedia.publish({ ...VIDEO, isCameraOff: true });
    const [releaseOrder] = webRtcModule.mediaStreamTrackRelease.mock.invocationCallOrder;
    expect(getCallArguments(webRtcModule.senderReplaceTrack, 2).at(-1)).toBeNull();
    expect(webRtcModule.senderReplaceTrack.mock.invocationCallOrder.at(-1)).toBeLessThan(
      releaseOrder
    );
  });

  test('leave releases both native tracks', () => {
    liveMedia.leave();
    const trackIds = getCallArguments(webRtcModule.mediaStreamTrackRelease, 0);
    expect(trackIds).toEqual(['microphone', 'user-camera']);
  });
});

describe('subscribing', () => {
  test("draws a remote video from a native stream that holds the feed's track", async () => {
    const { source } = await receiveTeacherVideo();
    render(<VideoView source={source} isOverlay />);
    const [streamUrl] = webRtcModule.mediaStreamAddTrack.mock.calls.find(call =>
      call.includes('remote-video')
    );
    expect(screen.root.props).toMatchObject({ streamURL: streamUrl, mirror: false, zOrder: 1 });
  });

  test('disables the audio track of a feed that is shown as muted', async () => {
    await receiveTeacherVideo();
    liveMedia.setFeeds([{ ...TEACHER_FEED, isMuted: true }]);
    expect(webRtcModule.mediaStreamTrackSetEnabled).toHaveBeenLastCalledWith(
      expect.any(Number),
      'remote-audio',
      false
    );
  });

  test("reads audio levels from the native statistics' JSON", async () => {
    await receiveTeacherVideo();
    const entry = { type: 'inbound-rtp', mid: '0', totalAudioEnergy: 1, totalSamplesDuration: 4 };
    webRtcModule.peerConnectionGetStats.mockResolvedValueOnce(JSON.stringify([['in', entry]]));
    const levels = await waitForEvent(liveMedia.onAudioLevels, event => event.remoteLevels.teacher);
    expect(levels.remoteLevels).toEqual({ teacher: 0.5 });
  });

  test('leave releases the remote streams before it closes their connection', async () => {
    await receiveTeacherVideo();
    liveMedia.leave();
    expect(webRtcModule.mediaStreamRelease).toHaveBeenCalledTimes(2);
    expect(webRtcModule.mediaStreamRelease.mock.invocationCallOrder.at(-1)).toBeLessThan(
      webRtcModule.peerConnectionClose.mock.invocationCallOrder[0]
    );
  });
});
