import { createFakeCapture } from '../broadcast/createFakeCapture.js';
import FakeCapturePreview from '../broadcast/FakeCapturePreview.js';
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
    createBroadcastCapture: createFakeCapture,
    BroadcastPreview: FakeCapturePreview,
  };
}
