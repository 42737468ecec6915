import { createJanusLiveMedia } from '@chalkbell/client/media/janus/janusLiveMedia';

import BrowserVideoStill from '../inspection/BrowserVideoStill.js';
import BrowserVideoView from './BrowserVideoView.js';
import { browserAudioOutput, getBrowserWebRtc } from './browserWebRtc.js';

export function getBrowserMediaServices() {
  const webrtc = getBrowserWebRtc();
  return {
    createLiveMedia: feedActions =>
      createJanusLiveMedia({ ...feedActions, webrtc, audioOutput: browserAudioOutput }),
    VideoView: BrowserVideoView,
    VideoStill: BrowserVideoStill,
  };
}
