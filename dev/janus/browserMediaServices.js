import { createPageCapture } from '@chalkbell/client/broadcast/capture/createPageCapture';
import { getBrowserWebRtc } from '@chalkbell/client/media/janus/browserWebRtc';
import { createJanusLiveMedia } from '@chalkbell/client/media/janus/janusLiveMedia';

import BrowserCapturePreview from '../broadcast/BrowserCapturePreview.js';
import BrowserVideoStill from '../inspection/BrowserVideoStill.js';
import BrowserVideoView from './BrowserVideoView.js';
import { browserAudioOutput } from './browserWebRtc.js';

export function getBrowserMediaServices() {
  const webrtc = getBrowserWebRtc();
  return {
    createLiveMedia: feedActions =>
      createJanusLiveMedia({ ...feedActions, webrtc, audioOutput: browserAudioOutput }),
    VideoView: BrowserVideoView,
    VideoStill: BrowserVideoStill,
    createBroadcastCapture: createPageCapture,
    BroadcastPreview: BrowserCapturePreview,
  };
}
