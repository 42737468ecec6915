import { onSnapshot } from 'firebase/firestore';

import { readDocument } from '../documents.js';

/**
 * The named Firestore listeners of one session. A listener that fails calls `onLoss(error)` and
 * stays stopped until `restartFailed()`. Snapshots from the cache are withheld: offline, the SDK
 * reports an uncached document as missing and an uncached query as empty.
 */
export function createListenerGroup({ onLoss }) {
  const listeners = new Map();

  /** Resolves with the first snapshot from the server, or when the listener fails or stops. */
  function startListener(listener) {
    listener.hasFailed = false;
    return new Promise(resolve => {
      const unsubscribe = onSnapshot(
        listener.target,
        { includeMetadataChanges: true },
        snapshot => {
          listener.onSnapshot(snapshot);
          if (!snapshot.metadata.fromCache) resolve();
        },
        error => {
          listener.hasFailed = true;
          // The denial can arrive before the snapshot that demotes the lead and stops the listener.
          if (!listener.isLeadOnly || error.code !== 'permission-denied') onLoss(error);
          resolve();
        }
      );
      listener.stop = () => {
        unsubscribe();
        resolve();
      };
    });
  }

  function stop(name) {
    listeners.get(name)?.stop();
    listeners.delete(name);
  }

  function addListener(name, listener) {
    // The new listener starts first, so that documents in both results stay in the cache.
    startListener(listener);
    stop(name);
    listeners.set(name, listener);
  }

  /** Calls `onChange(document, snapshot)`, with null for a missing document. */
  function watchDocument(name, reference, onChange, { isLeadOnly = false } = {}) {
    addListener(name, {
      target: reference,
      isLeadOnly,
      onSnapshot(snapshot) {
        if (!snapshot.metadata.fromCache)
          onChange(snapshot.exists() ? readDocument(snapshot) : null, snapshot);
      },
    });
  }

  /** Calls `onChange(documents, snapshot)`. A document that did not change keeps its identity. */
  function watchQuery(name, query, onChange, { isLeadOnly = false } = {}) {
    const documentsById = new Map();
    addListener(name, {
      target: query,
      isLeadOnly,
      onSnapshot(snapshot) {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'removed') documentsById.delete(change.doc.id);
          else documentsById.set(change.doc.id, readDocument(change.doc));
        }
        if (snapshot.metadata.fromCache) return;
        onChange(
          snapshot.docs.map(({ id }) => documentsById.get(id)),
          snapshot
        );
      },
    });
  }

  async function restartFailed() {
    const failedListeners = [...listeners.values()].filter(listener => listener.hasFailed);
    await Promise.all(failedListeners.map(startListener));
  }

  function stopAll() {
    [...listeners.keys()].forEach(stop);
  }

  return { watchDocument, watchQuery, stop, stopAll, restartFailed };
}
