import { createFakeLiveMedia } from './createFakeLiveMedia.js';
import FakeVideoView from './FakeVideoView.js';
import { toneOutput } from './toneOutput.js';

export function getFakeMediaServices() {
  return {
    createLiveMedia: feedActions =>
      createFakeLiveMedia({ ...feedActions, audioOutput: toneOutput }),
    VideoView: FakeVideoView,
  };
}
