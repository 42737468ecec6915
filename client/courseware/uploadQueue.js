import {
  findUploadFailure,
  getKindFromName,
  getSourceKey,
  SOURCE_CONTENT_TYPE,
} from '@chalkbell/functions/shared/coursewareUploads';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { logError } from '../logger.js';
import { deleteCourseware, queueCourseware } from './callables.js';

const MAX_CONCURRENT_UPLOADS = 3;

export const UploadStatus = Object.freeze({
  WAITING: 'waiting',
  UPLOADING: 'uploading',
  // A request failed with `error`. It can be retried.
  INTERRUPTED: 'interrupted',
  // The file has a `failureReason`, and was not sent.
  REJECTED: 'rejected',
});

export function isUploadActive({ status }) {
  return status === UploadStatus.WAITING || status === UploadStatus.UPLOADING;
}

/**
 * The uploads of one browser tab. The store's `uploads` are `{id, roomId, name, kind, status, percent}`,
 * newest first. An upload leaves it when the server has created the record with its `id`.
 */
export function createUploadQueue({ backend, fileStore, createId }) {
  const store = createStore(() => ({ uploads: [] }));
  const transferById = new Map();
  const limitConcurrency = pLimit(MAX_CONCURRENT_UPLOADS);

  function updateUpload(id, fields) {
    store.setState(({ uploads }) => ({
      uploads: uploads.map(upload => (upload.id === id ? { ...upload, ...fields } : upload)),
    }));
  }

  function forgetUpload(id) {
    transferById.delete(id);
    store.setState(({ uploads }) => ({ uploads: uploads.filter(upload => upload.id !== id) }));
  }

  async function sendFile(transfer) {
    const { address, file, controller } = transfer;
    const id = address.coursewareId;
    if (controller.signal.aborted) return;
    updateUpload(id, { status: UploadStatus.UPLOADING });
    try {
      if (!transfer.isStored) {
        await fileStore.put(getSourceKey(address), file, SOURCE_CONTENT_TYPE, {
          signal: controller.signal,
          onProgress: fraction => updateUpload(id, { percent: Math.floor(fraction * 100) }),
        });
        transfer.isStored = true;
      }
      await queueCourseware(backend, { ...address, name: file.name });
      forgetUpload(id);
    } catch (error) {
      updateUpload(id, { status: UploadStatus.INTERRUPTED, error });
    }
  }

  function startUpload(id) {
    const transfer = transferById.get(id);
    updateUpload(id, { status: UploadStatus.WAITING, percent: transfer.isStored ? 100 : 0 });
    transfer.attempt = limitConcurrency(() => sendFile(transfer));
  }

  /** `file` is a browser's File. */
  function addFile(roomId, file) {
    const id = createId();
    const failureReason = findUploadFailure(file);
    const status = failureReason ? UploadStatus.REJECTED : UploadStatus.WAITING;
    const { name } = file;
    const upload = { id, roomId, name, kind: getKindFromName(name), status, failureReason };
    store.setState(({ uploads }) => ({ uploads: [upload, ...uploads] }));
    if (failureReason) return;

    const address = { roomId, coursewareId: id };
    transferById.set(id, { address, file, controller: new AbortController(), isStored: false });
    startUpload(id);
  }

  /** Stops or dismisses an upload. A call that is already creating its record is undone. */
  async function cancelUpload(id) {
    const transfer = transferById.get(id);
    forgetUpload(id);
    if (!transfer) return;

    transfer.controller.abort();
    await transfer.attempt;
    if (!transfer.isStored) return;
    await deleteCourseware(backend, transfer.address).catch(error =>
      logError(`Failed to withdraw upload ${id}`, error)
    );
  }

  function abortTransfers() {
    transferById.forEach(({ controller }) => controller.abort());
  }

  return { store, addFile, retryUpload: startUpload, cancelUpload, abortTransfers };
}
