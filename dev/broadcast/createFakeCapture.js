import { IDLE_CAPTURE_STATUS } from '@chalkbell/client/broadcast/capture/captureStatus';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import { createFakeLiveMedia } from '../liveMedia/createFakeLiveMedia.js';

function getStatus({ settings: { audio, video, facing }, hasCameraFailed }) {
  const openState = hasCameraFailed ? 'failed' : 'on';
  const camera = video ? openState : 'off';
  // expo-camera cannot tell whether a camera has a torch, so every rear camera is taken to have one.
  const hasTorch = camera === 'on' && facing === 'back';
  return { ...IDLE_CAPTURE_STATUS, camera, microphone: audio ? 'on' : 'off', facing, hasTorch };
}

/** A capture that sends nothing. FakeCapturePreview shows the settings in its `store`. */
export function createFakeCapture() {
  const emitter = createNanoEvents();
  const store = createStore(() => ({ settings: {}, hasCameraFailed: false }));
  store.subscribe(state => emitter.emit('status', getStatus(state)));

  return {
    configure: settings => store.setState({ settings }),
    restart: () => store.setState({ hasCameraFailed: false }),
    createLiveMedia: createFakeLiveMedia,
    onStatusChange: listener => emitter.on('status', listener),
    store,
    reportCameraFailure: () => store.setState({ hasCameraFailed: true }),
  };
}
