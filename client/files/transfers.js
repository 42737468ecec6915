import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

import { ClientError } from '../errors.js';

/** An upload that was cancelled after it started may still have completed on the server. */
function createCancellation({ hasStarted }) {
  return new ClientError(ErrorReason.TRANSFER_CANCELLED, 'The transfer was cancelled.', {
    details: { hasStarted },
  });
}

function createTransferError(signal, cause) {
  return signal?.aborted
    ? createCancellation({ hasStarted: true })
    : new ClientError(ErrorReason.NETWORK_UNAVAILABLE, 'The transfer failed.', { cause });
}

function requireSuccess(status) {
  if (status >= 200 && status < 300) return;
  throw new ClientError(ErrorReason.FILE_UNAVAILABLE, `The storage server returned ${status}.`, {
    details: { status },
  });
}

/** fetch reports no upload progress. Resolves to `{status}`. */
function putWithProgress(url, bytes, { contentType, signal, onProgress }) {
  const request = new XMLHttpRequest();
  const abort = () => request.abort();
  signal?.addEventListener('abort', abort);
  return new Promise((resolve, reject) => {
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status });
    request.onerror = reject;
    request.onabort = reject;
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', contentType);
    request.send(bytes);
  }).finally(() => signal?.removeEventListener('abort', abort));
}

function putWithFetch(url, bytes, { contentType, signal }) {
  const headers = { 'Content-Type': contentType };
  return fetch(url, { method: 'PUT', headers, body: bytes, signal });
}

export async function uploadBytes(url, bytes, options) {
  if (options.signal?.aborted) throw createCancellation({ hasStarted: false });
  const put = options.onProgress ? putWithProgress : putWithFetch;
  const { status } = await put(url, bytes, options).catch(error => {
    throw createTransferError(options.signal, error);
  });
  requireSuccess(status);
}

export async function downloadBytes(url, { signal }) {
  const rethrow = error => {
    throw createTransferError(signal, error);
  };
  const response = await fetch(url, { signal }).catch(rethrow);
  requireSuccess(response.status);
  return new Uint8Array(await response.arrayBuffer().catch(rethrow));
}
