import { logError } from '@chalkbell/client/logger';
import { PHOTO_CONTENT_TYPE } from '@chalkbell/functions/shared/inspection';
import { fromByteArray } from 'base64-js';
import pTimeout from 'p-timeout';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const DOWNLOAD_TIMEOUT_MS = 30_000;

/**
 * Holds each student's latest image in memory while the gallery is open. An Image that is given a URL
 * would keep the photo in the device's disk cache after the lesson, so it gets a data URI.
 */
export function createPhotoImages(downloadPhoto) {
  // By student id: `{takenAtMs, uri, hasFailed}`.
  const store = createStore(() => ({}));

  async function loadImage(photo) {
    const { id, takenAtMs } = photo;
    const current = store.getState()[id];
    if (current?.takenAtMs === takenAtMs && !current.hasFailed) return;

    // The previous image stays until the new one has arrived, so that the grid does not flicker.
    store.setState({ [id]: { takenAtMs, uri: current?.uri } });
    const settle = fields => {
      if (store.getState()[id].takenAtMs !== takenAtMs) return;
      store.setState({ [id]: { takenAtMs, ...fields } });
    };
    try {
      const bytes = await pTimeout(downloadPhoto(photo), { milliseconds: DOWNLOAD_TIMEOUT_MS });
      settle({ uri: `data:${PHOTO_CONTENT_TYPE};base64,${fromByteArray(bytes)}` });
    } catch (error) {
      logError('Loading an inspection photo failed', error);
      settle({ hasFailed: true });
    }
  }

  return { store, loadImage };
}

/** Loads `photo`, which may be null, through `images` from createPhotoImages. */
export function usePhotoImage(images, photo) {
  const image = useStore(images.store, state => photo && state[photo.id]);
  useEffect(() => {
    if (photo) images.loadImage(photo);
  }, [images, photo]);
  return { uri: image?.uri, hasFailed: image?.hasFailed, retry: () => images.loadImage(photo) };
}
