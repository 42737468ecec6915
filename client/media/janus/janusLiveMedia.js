import { createLiveMedia } from '../liveMedia.js';
import { createJanusLink } from './link.js';

const FACING_MODES = { front: 'user', back: 'environment' };
const MICROPHONE_CONSTRAINTS = {
  echoCancellation: true,
  noiseSuppression: true,
  autoGainControl: true,
};
// WebRTC drops the third simulcast layer below 960 x 540.
const CAMERA_CONSTRAINTS = { width: 1280, height: 720, frameRate: 24 };

export function createDevices(webrtc) {
  return {
    open(kind, facing) {
      return webrtc.getUserMedia(
        kind === 'audio'
          ? { audio: MICROPHONE_CONSTRAINTS }
          : { video: { ...CAMERA_CONSTRAINTS, facingMode: FACING_MODES[facing] } }
      );
    },
    close(stream) {
      for (const track of stream.getTracks()) track.stop();
      webrtc.releaseLocalStream?.(stream);
    },
  };
}

/**
 * LiveMedia on Janus VideoRoom. Every source is a MediaStream with one track. `webrtc` has
 * `WebSocket`, `RTCPeerConnection`, `MediaStream` and `getUserMedia`, and where streams hold native
 * memory, `releaseLocalStream` and `releaseRemoteStream`. `devices` replaces the microphone and
 * the camera.
 */
export function createJanusLiveMedia({ webrtc, devices = createDevices(webrtc), ...dependencies }) {
  return createLiveMedia({
    ...dependencies,
    devices,
    createLink: (token, listeners) => createJanusLink({ webrtc, token, listeners }),
  });
}
