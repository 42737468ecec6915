import { ConnectionState } from '../classroom/connection/connectionMachine.js';
import { watchStore } from '../classroom/watchStore.js';
import { logError } from '../logger.js';
import { getViewerCount } from './callables.js';

// A listener would cost a read for each viewer's renewal. A count costs one for 1,000 viewers.
const COUNT_INTERVAL_MS = 10_000;

const selectShouldCount = state =>
  state.connectionState === ConnectionState.CONNECTED && !state.isInBackground;

/** Keeps `viewerCount` in the store current while the broadcast is connected and in view. */
export function pollViewerCount({ backend, roomId, store }) {
  let timer = null;

  function updateCount() {
    getViewerCount(backend, { roomId }).then(
      ({ viewerCount }) => store.setState({ viewerCount }),
      error => timer !== null && logError('Counting the viewers failed', error)
    );
  }

  watchStore(store, selectShouldCount, shouldCount => {
    clearInterval(timer);
    timer = shouldCount ? setInterval(updateCount, COUNT_INTERVAL_MS) : null;
    if (shouldCount) updateCount();
  });
}
