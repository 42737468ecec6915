import { createJanusLiveMedia } from '@chalkbell/client/media/janus/janusLiveMedia';
import { mediaDevices, MediaStream, RTCPeerConnection } from 'react-native-webrtc';

import { createPhoneAudioSession } from './phoneAudioSession';
import PhoneVideoView from './PhoneVideoView';

export function getPhoneMediaServices() {
  const webrtc = {
    WebSocket,
    RTCPeerConnection,
    MediaStream,
    getUserMedia: constraints => mediaDevices.getUserMedia(constraints),
    // track.stop() only disables a native track. release() frees it and its capturer.
    releaseLocalStream: stream => stream.release(),
    // A remote track belongs to its connection, which may reuse it for the next feed.
    releaseRemoteStream: stream => stream.release(false),
  };
  const audioSession = createPhoneAudioSession();
  return {
    createLiveMedia: feedActions => createJanusLiveMedia({ ...feedActions, webrtc, audioSession }),
    VideoView: PhoneVideoView,
  };
}
