import { defineCallable } from '../callables.js';
import { createDownloadUrlCache } from './downloadUrls.js';
import { downloadBytes, uploadBytes } from './transfers.js';

const createUploadUrl = defineCallable('createUploadUrl');
const removeFile = defineCallable('removeFile');

/**
 * The client's FileStore. The server decides which keys the signed-in account may use, and the bytes
 * travel directly to and from the storage server. Every member rejects with a ClientError.
 */
export function createFileStore(backend) {
  const downloadUrls = createDownloadUrlCache(backend);

  /**
   * `bytes` is a Uint8Array, or a Blob, which a browser streams from disk. `signal` cancels the
   * upload. `onProgress(fraction)` needs XMLHttpRequest, which Node lacks.
   */
  async function put(key, bytes, contentType, { signal, onProgress } = {}) {
    const size = bytes.byteLength ?? bytes.size;
    const { url } = await createUploadUrl(backend, { key, contentType, size });
    await uploadBytes(url, bytes, { contentType, signal, onProgress });
  }

  /** Resolves to the file's content as a Uint8Array. */
  async function get(key, { signal } = {}) {
    return downloadBytes(await downloadUrls.getUrl(key), { signal });
  }

  async function remove(key) {
    await removeFile(backend, { key });
  }

  return { put, get, url: downloadUrls.getUrl, watchUrl: downloadUrls.watchUrl, remove };
}
