import { createJanusLiveMedia } from './janusLiveMedia.js';

/** The `webrtc` of createJanusLiveMedia in a browser or a WebView. */
export function getBrowserWebRtc() {
  return {
    WebSocket,
    RTCPeerConnection,
    MediaStream,
    getUserMedia: constraints => navigator.mediaDevices.getUserMedia(constraints),
  };
}

/** LiveMedia on the browser's own WebRTC. `dependencies` go to createJanusLiveMedia. */
export function createBrowserLiveMedia(dependencies) {
  return createJanusLiveMedia({ ...dependencies, webrtc: getBrowserWebRtc() });
}
