import { IDLE_CAPTURE_STATUS } from '@chalkbell/client/broadcast/capture/captureStatus';
import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import { createFakeLiveMedia } from '../liveMedia/createFakeLiveMedia.js';

function getStatus({ settings: { audio, video, facing }, failedPart, failureState }) {
  if (failedPart === 'page') return { ...IDLE_CAPTURE_STATUS, hasPageFailed: true };

  const getOpenState = part => (failedPart === part ? failureState : 'on');
  const camera = video ? getOpenState('camera') : 'off';
  const microphone = audio ? getOpenState('microphone') : 'off';
  // expo-camera cannot tell whether a camera has a torch, so every rear camera is taken to have one.
  const hasTorch = camera === 'on' && facing === 'back';
  return { ...IDLE_CAPTURE_STATUS, camera, microphone, facing, hasTorch };
}

/**
 * A capture that sends nothing. FakeCapturePreview shows the settings in its `store`.
 * `reportFailure(part, state)` takes `camera`, `microphone` or `page`, and `failed` or `interrupted`.
 */
export function createFakeCapture() {
  const emitter = createNanoEvents();
  const store = createStore(() => ({ settings: {}, failedPart: null }));
  store.subscribe(state => emitter.emit('status', getStatus(state)));

  return {
    configure: settings => store.setState({ settings }),
    restart: () => store.setState({ failedPart: null }),
    createLiveMedia: createFakeLiveMedia,
    onStatusChange: listener => emitter.on('status', listener),
    store,
    reportFailure: (failedPart, failureState = 'failed') =>
      store.setState({ failedPart, failureState }),
  };
}
