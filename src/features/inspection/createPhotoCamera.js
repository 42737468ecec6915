import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { useToast } from '../../utils/toast';
import { encodePhoto } from './encodePhoto';

// A camera reports that it is ready before its exposure has settled, and its first frames are dark.
const WARM_UP_MS = 700;

// pictureRef keeps the full-size picture in memory instead of in a cache file.
const PICTURE_OPTIONS = { pictureRef: true, shutterSound: false, exif: false };

async function takeSettledPicture(surfaceRef, signal) {
  await new Promise(resolve => setTimeout(resolve, WARM_UP_MS));
  // While iOS reports "inactive", the app switcher or a system panel hides the indicator.
  if (signal.aborted || AppState.currentState !== 'active') {
    throw new Error(`The photo was cancelled with the app ${AppState.currentState}.`);
  }
  // A toast can cover the indicator.
  if (useToast.getState().isVisible) return takeSettledPicture(surfaceRef, signal);
  try {
    return await surfaceRef.current.takePictureAsync({ ...PICTURE_OPTIONS });
  } catch (error) {
    if (error.code !== 'ERR_CAMERA_NOT_READY') throw error;
    return takeSettledPicture(surfaceRef, signal);
  }
}

/**
 * Implements the session's `takePhoto`. While `store` holds a `request`, PhotoCapture mounts a surface
 * for it and calls `request.onReady(surfaceRef)`. Clearing the request closes the camera.
 */
export function createPhotoCamera(consumeImageFile) {
  const store = createStore(() => ({ request: null }));

  async function takePicture({ videoSource, signal }) {
    const request = { videoSource };
    const closeSurface = () => {
      if (store.getState().request === request) store.setState({ request: null });
    };
    try {
      const surfaceRef = await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => {
          closeSurface();
          reject(new Error('The photo was cancelled before the camera was ready.'));
        });
        store.setState({ request: Object.assign(request, { onReady: resolve, onError: reject }) });
      });
      return await takeSettledPicture(surfaceRef, signal);
    } finally {
      closeSurface();
    }
  }

  return {
    store,
    takePhoto: async options => encodePhoto(await takePicture(options), consumeImageFile),
  };
}
