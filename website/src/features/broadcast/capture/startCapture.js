import { createChannel, serializeError } from '@chalkbell/client/broadcast/capture/channel';
import { getBrowserWebRtc } from '@chalkbell/client/media/janus/browserWebRtc';
import { createDevices, createJanusLiveMedia } from '@chalkbell/client/media/janus/janusLiveMedia';

import { createAudioPipeline } from './audioPipeline.js';
import { createCaptureInputs } from './captureInputs.js';
import { createVideoPipeline } from './videoPipeline.js';

/**
 * The page's side of createPageCapture. It shows the preview in `container`, sends messages through
 * `send(text)`, and returns the function that receives them. It has no Firebase session: the app
 * makes every server call for it.
 */
export function startCapture({ container, send }) {
  const webrtc = getBrowserWebRtc();
  const pipelines = {
    audio: createAudioPipeline(),
    // After a reload, the app sends the settings again and reconnects.
    video: createVideoPipeline({ container, onContextLost: () => window.location.reload() }),
  };
  const inputs = createCaptureInputs({
    devices: createDevices(webrtc),
    audioPipeline: pipelines.audio,
    videoPipeline: pipelines.video,
    onStatusChange: status => channel.notify('reportStatus', status),
  });
  const liveMedia = createJanusLiveMedia({
    webrtc,
    // What is published is the pipelines' output, which lasts as long as the page.
    devices: { open: async kind => pipelines[kind].stream, close() {} },
    publishFeed: offerSdp => channel.call('publishFeed', offerSdp),
    unpublishFeed: feedId => channel.call('unpublishFeed', feedId),
  });

  let settings = null;

  function applySettings() {
    if (!settings) return;
    const { facing, isBeautyOn, volume } = settings;
    pipelines.audio.setVolume(volume);
    pipelines.video.setAppearance({ isBeautyOn, isMirrored: facing === 'front' });
    // The system can suspend the app before it has told the page about the background.
    inputs.configure(document.hidden ? { ...settings, audio: false, video: false } : settings);
  }

  function configure(nextSettings) {
    settings = nextSettings;
    applySettings();
  }

  const { join, renewToken, publish, unpublish, leave } = liveMedia;
  const channel = createChannel({
    send,
    methods: { configure, join, renewToken, publish, unpublish, leave },
  });
  document.addEventListener('visibilitychange', applySettings);
  liveMedia.onQualityChange(quality => channel.notify('reportQuality', quality));
  liveMedia.onLinkLost(error => channel.notify('reportLinkLost', serializeError(error)));

  channel.notify('ready');
  return channel.receive;
}
