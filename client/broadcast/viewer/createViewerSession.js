import { getDocFromServer } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import { createConnection } from '../../classroom/connection/connection.js';
import { ConnectionEvent, ConnectionState } from '../../classroom/connection/connectionMachine.js';
import { createListenerGroup } from '../../classroom/connection/listenerGroup.js';
import { getClassroomReference, getCollectionReference } from '../../classroom/documents.js';
import { createViewerMedia } from './viewerMedia.js';

/**
 * Watches one broadcast classroom from `start` to `stop`, across its lessons. A viewer writes
 * nothing: it listens to the classroom and the feeds, and renews its media token.
 */
export function createViewerSession({ backend, createLiveMedia, roomId }) {
  const store = createStore(() => ({
    connectionState: ConnectionState.IDLE,
    reconnectDeadlineMs: null,
    // Both are null until they have loaded.
    classroom: null,
    feeds: null,
    sources: { audio: null, video: null },
    mediaQuality: 'good',
    isFull: false,
    hasBeenLive: false,
    hasReceivedMedia: false,
  }));
  const context = { backend, roomId, store };
  const listeners = createListenerGroup({ onLoss: handleLoss });
  const media = createViewerMedia(context, { liveMedia: createLiveMedia({}), onLoss: handleLoss });
  const connection = createConnection({ store, restore, suspend: media.disconnect });

  function stop() {
    connection.dispatchEvent(ConnectionEvent.CLOSE_REQUESTED);
    listeners.stopAll();
  }

  function handleLoss(error) {
    media.disconnect();
    // The classroom is another school's, or is no longer a broadcast, or the account is revoked.
    if (error.code === 'permission-denied') stop();
    else connection.reportLoss(error);
  }

  async function restore(signal) {
    // Offline, a listener stays silent, while this read rejects.
    await getDocFromServer(getClassroomReference(context)).catch(handleLoss);
    if (!signal.aborted) await listeners.restartFailed();
    if (!signal.aborted) await media.connect();
  }

  function applyClassroom(classroom) {
    const hasBeenLive = store.getState().hasBeenLive || classroom?.state === 'live';
    store.setState({ classroom, hasBeenLive });
    if (!classroom || classroom.state === 'ended') stop();
  }

  function start() {
    connection.dispatchEvent(ConnectionEvent.JOIN_REQUESTED);
    connection.dispatchEvent(ConnectionEvent.JOIN_SUCCEEDED);
    listeners.watchDocument('classroom', getClassroomReference(context), applyClassroom);
    listeners.watchQuery('feeds', getCollectionReference(context, 'feeds'), feeds =>
      store.setState({ feeds })
    );
    media.connect();
  }

  function retryConnection() {
    connection.dispatchEvent(ConnectionEvent.RETRY_REQUESTED);
  }

  function setOnline(isOnline) {
    if (!isOnline) handleLoss(new Error('The browser has no network connection'));
    else if (store.getState().connectionState === ConnectionState.FAILED) retryConnection();
    else connection.reportNetworkAvailable();
  }

  return { store, start, stop, retryConnection, setOnline };
}
