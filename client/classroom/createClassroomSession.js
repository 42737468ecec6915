import { createActivities } from './activities/createActivities.js';
import { createChatHistory } from './chat/chatHistory.js';
import { createChatOutbox } from './chat/chatOutbox.js';
import { startClassroomListeners } from './classroomListeners.js';
import { createClassroomStore } from './classroomStore.js';
import { createConnection } from './connection/connection.js';
import { ConnectionEvent } from './connection/connectionMachine.js';
import { createListenerGroup } from './connection/listenerGroup.js';
import { createPresence } from './connection/presence.js';
import { createInspection } from './inspection/inspection.js';
import { createLeadActions } from './leadActions.js';
import { createDeviceControls } from './media/deviceControls.js';
import { createMediaController } from './media/mediaController.js';
import { createStageConsent } from './media/stageConsent.js';
import { createPlayback } from './playback/createPlayback.js';
import { createRoster } from './roster/roster.js';

/**
 * One visit of the signed-in account to one classroom, from `join` to `leave`. Its state is in
 * `store`. `sessionId` is a new random string. Nothing is captured before `setPermissions`, and
 * `onCaptureError(error)` reports a microphone or camera that could not be opened.
 */
export function createClassroomSession({
  backend,
  createLiveMedia,
  roomId,
  sessionId,
  onCaptureError = () => {},
}) {
  // While signed out, join() rejects with SIGN_IN_REQUIRED before accountId is used.
  const accountId = backend.auth.currentUser?.uid;
  const store = createClassroomStore({ accountId });
  const listeners = createListenerGroup({ onLoss: handleBackendLoss });
  const closeCallbacks = [listeners.stopAll];
  const onClose = callback => closeCallbacks.push(callback);
  const context = { accountId, backend, listeners, onClose, roomId, sessionId, store };

  const connection = createConnection({ store, restore, suspend });
  const presence = createPresence(context, {
    onLoss: handleBackendLoss,
    onRejoin: handleRejoin,
    onDismissal: close,
  });
  const media = createMediaController(context, {
    createLiveMedia,
    onLoss: connection.reportLoss,
    onCaptureError,
  });
  const chatHistory = createChatHistory(context);

  function handleBackendLoss(error) {
    presence.stopHeartbeat();
    connection.reportLoss(error);
  }

  function handleRejoin({ hasFeed }) {
    if (!hasFeed) media.restartPublication();
  }

  async function restore(signal) {
    await presence.restore(signal);
    if (!signal.aborted) await listeners.restartFailed();
    if (!signal.aborted) await media.connect();
  }

  function suspend() {
    presence.stopHeartbeat();
    media.disconnect();
  }

  function close(closeReason) {
    const hasClosed = connection.dispatchEvent(ConnectionEvent.CLOSE_REQUESTED, { closeReason });
    if (hasClosed) closeCallbacks.forEach(callback => callback());
    return hasClosed;
  }

  /** Takes `{classRole, mode, shouldReplaceLead}`. After a rejection it can be called again. */
  async function join(options) {
    if (!connection.dispatchEvent(ConnectionEvent.JOIN_REQUESTED)) return;
    try {
      await presence.join(options);
    } catch (error) {
      connection.dispatchEvent(ConnectionEvent.JOIN_FAILED);
      throw error;
    }
    if (!connection.dispatchEvent(ConnectionEvent.JOIN_SUCCEEDED)) return;
    presence.startHeartbeat();
    startClassroomListeners(context, { onLoss: handleBackendLoss, onDismissal: close });
    chatHistory.start();
    media.connect();
  }

  /** Stops everything at once, and resolves when the server has been told. */
  async function leave() {
    if (close(null)) await presence.leave();
  }

  function retryConnection() {
    connection.dispatchEvent(ConnectionEvent.RETRY_REQUESTED);
  }

  function setOnline(isOnline) {
    if (isOnline) connection.reportNetworkAvailable();
    else handleBackendLoss(new Error('The device has no network connection'));
  }

  function setInBackground(isInBackground) {
    const hasReturned = store.getState().isInBackground && !isInBackground;
    store.setState({ isInBackground });
    // Time in the background must not use up the reconnect timeout.
    if (hasReturned) retryConnection();
  }

  return {
    store,
    join,
    leave,
    retryConnection,
    setOnline,
    setInBackground,
    setLargeVideo: largeVideoParticipantId => store.setState({ largeVideoParticipantId }),
    loadOlderMessages: chatHistory.loadOlderMessages,
    ...createChatOutbox(context),
    ...createRoster(context),
    ...createActivities(context),
    ...createStageConsent(context),
    ...createDeviceControls(context),
    ...createInspection(context),
    ...createPlayback(context),
    ...createLeadActions(context),
  };
}
