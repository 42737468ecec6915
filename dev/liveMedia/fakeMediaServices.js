import FakeVideoStill from '../inspection/FakeVideoStill.js';
import { createFakeLiveMedia } from './createFakeLiveMedia.js';
import FakeVideoView from './FakeVideoView.js';
import { toneOutput } from './toneOutput.js';

export function getFakeMediaServices() {
  return {
    createLiveMedia: feedActions =>
      createFakeLiveMedia({ ...feedActions, audioOutput: toneOutput }),
    VideoView: FakeVideoView,
    VideoStill: FakeVideoStill,
  };
}
