import { MAX_KEYS_PER_BATCH } from '@chalkbell/functions/shared/fileKeys';

import { defineCallable } from '../callables.js';

const createDownloadUrls = defineCallable('createDownloadUrls');

// Long enough to collect the rows that a list mounts over a few frames.
const BATCH_DELAY_MS = 30;
const RENEWAL_RETRY_DELAY_MS = 5_000;

/** The server refuses a batch as a whole, so a batch holds the keys of one directory only. */
function getDirectory(key) {
  return key.slice(0, key.lastIndexOf('/'));
}

/** Requests download URLs in batches, and reuses each for the first half of its lifetime. */
export function createDownloadUrlCache(backend) {
  const entryByKey = new Map();
  const openBatchByDirectory = new Map();

  function openBatch(directory) {
    const batch = { keys: [] };
    batch.response = new Promise(resolve => setTimeout(resolve, BATCH_DELAY_MS)).then(() => {
      if (openBatchByDirectory.get(directory) === batch) openBatchByDirectory.delete(directory);
      return createDownloadUrls(backend, { keys: batch.keys });
    });
    openBatchByDirectory.set(directory, batch);
    return batch;
  }

  async function requestUrl(key) {
    const directory = getDirectory(key);
    const batch = openBatchByDirectory.get(directory) ?? openBatch(directory);
    const index = batch.keys.push(key) - 1;
    if (batch.keys.length === MAX_KEYS_PER_BATCH) openBatchByDirectory.delete(directory);
    const { urls, lifetimeMs } = await batch.response;
    return { url: urls[index], lifetimeMs };
  }

  /** Returns `{urlPromise, renewAtMs}`. The lifetime is relative, so a wrong clock is harmless. */
  function getEntry(key) {
    const requestedAtMs = Date.now();
    if (entryByKey.get(key)?.renewAtMs > requestedAtMs) return entryByKey.get(key);

    const entry = { renewAtMs: Infinity };
    entry.urlPromise = requestUrl(key).then(
      ({ url, lifetimeMs }) => {
        entry.renewAtMs = requestedAtMs + lifetimeMs / 2;
        return url;
      },
      error => {
        entryByKey.delete(key);
        throw error;
      }
    );
    entryByKey.set(key, entry);
    return entry;
  }

  /**
   * Calls `onUrl(url)` now and with each renewal, until the returned function is called. After
   * `onError(error)` it tries again.
   */
  function watchUrl(key, { onUrl, onError }) {
    let isStopped = false;
    let timer;

    function renew() {
      const entry = getEntry(key);
      const scheduleRenewal = (delayMs, notify) => {
        if (isStopped) return;
        timer = setTimeout(renew, delayMs);
        notify();
      };
      entry.urlPromise.then(
        url => scheduleRenewal(entry.renewAtMs - Date.now(), () => onUrl(url)),
        error => scheduleRenewal(RENEWAL_RETRY_DELAY_MS, () => onError(error))
      );
    }

    renew();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }

  return { getUrl: key => getEntry(key).urlPromise, watchUrl };
}
