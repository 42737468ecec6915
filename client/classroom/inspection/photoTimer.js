import pTimeout from 'p-timeout';

import { logError } from '../../logger.js';
import { getServerTimeMs } from '../classroomStore.js';
import { watchStore } from '../watchStore.js';
import { getNextPhotoAtMs } from './photoSchedule.js';
import { uploadPhoto } from './photoUpload.js';
import { selectCanTakePhoto, selectInspectionSchedule, selectPhotoSource } from './selectors.js';

const CAPTURE_TIMEOUT_MS = 15_000;

function selectActiveSchedule(state) {
  return selectCanTakePhoto(state) ? selectInspectionSchedule(state) : null;
}

/**
 * Takes and uploads one photo a round while selectCanTakePhoto holds, until the returned function is
 * called. `takePhoto({videoSource, signal})` resolves to a JPEG's bytes, and must release the camera
 * when `signal` aborts. A photo that fails or is cancelled waits for the next round.
 */
export function startPhotoTimer(context, fileStore, takePhoto) {
  const { accountId, store } = context;
  let timer = null;
  let photoController = null;
  let lastPhotoAtMs = 0;

  async function capturePhoto(source, controller) {
    // The stage wins the camera.
    const stopWatchingSource = watchStore(store, selectPhotoSource, () => controller.abort());
    const capture = takePhoto({ ...source, signal: controller.signal });
    return pTimeout(capture, { milliseconds: CAPTURE_TIMEOUT_MS }).finally(stopWatchingSource);
  }

  async function sendPhoto() {
    const source = selectPhotoSource(store.getState());
    if (!source || photoController) return;

    const controller = new AbortController();
    const { signal } = controller;
    photoController = controller;
    try {
      const bytes = await capturePhoto(source, controller);
      if (!signal.aborted) await uploadPhoto(context, fileStore, { bytes, signal });
    } catch (error) {
      if (!signal.aborted) logError('Skipping an inspection photo', error);
    } finally {
      // After a timeout, this closes the camera or the request.
      controller.abort();
      if (photoController === controller) photoController = null;
    }
  }

  function scheduleNextPhoto(schedule) {
    const nowMs = getServerTimeMs(store.getState());
    // A timer can fire early, and a rejoin measures the clock again. Neither may repeat a round.
    const photoAtMs = getNextPhotoAtMs(schedule, accountId, Math.max(nowMs, lastPhotoAtMs));
    timer = setTimeout(() => {
      lastPhotoAtMs = photoAtMs;
      scheduleNextPhoto(schedule);
      sendPhoto();
    }, photoAtMs - nowMs);
  }

  function applySchedule(schedule) {
    clearTimeout(timer);
    photoController?.abort();
    photoController = null;
    if (schedule) scheduleNextPhoto(schedule);
  }

  const stopWatching = watchStore(store, selectActiveSchedule, applySchedule);
  applySchedule(selectActiveSchedule(store.getState()));
  return () => {
    stopWatching();
    applySchedule(null);
  };
}
