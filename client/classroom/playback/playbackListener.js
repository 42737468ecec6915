import { doc } from 'firebase/firestore';

import { getCollectionReference } from '../documents.js';

/** A command that reaches the server later than this is refused: it would surprise the class. */
export const COMMAND_LIFETIME_MS = 4_000;

export function getPlaybackReference(context) {
  return doc(getCollectionReference(context, 'playback'), 'current');
}

/** Copies `playback/current` into the store's `playback`, which is null while nothing plays. */
export function startPlaybackListener(context) {
  const { listeners, store } = context;

  listeners.watchDocument('playback', getPlaybackReference(context), (playback, snapshot) => {
    if (!playback?.coursewareId) {
      store.setState({ playback: null });
    } else if (snapshot.metadata.hasPendingWrites) {
      // The SDK estimates a pending updatedAt from the device's clock, which may be wrong.
      const updatedAtMs = playback.writeDeadlineMs - COMMAND_LIFETIME_MS;
      store.setState({ playback: { ...playback, updatedAtMs } });
    } else {
      // Transit time makes every sample of the offset too low, so the highest is the most exact.
      const offsetSampleMs = playback.updatedAtMs - Date.now();
      const clockOffsetMs = Math.max(store.getState().clockOffsetMs, offsetSampleMs);
      store.setState({ playback, clockOffsetMs });
    }
  });
}
