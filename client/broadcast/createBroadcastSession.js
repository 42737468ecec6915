import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

import { ConnectionState } from '../classroom/connection/connectionMachine.js';
import { createClassroomSession } from '../classroom/createClassroomSession.js';
import { watchStore } from '../classroom/watchStore.js';
import { IDLE_CAPTURE_STATUS } from './capture/captureStatus.js';
import { INITIAL_CONTROLS, reduceControls } from './controls.js';
import { pollViewerCount } from './viewerCount.js';

const UNUSABLE_DEVICE_STATES = ['failed', 'interrupted'];
const STOPPED_STATES = [ConnectionState.FAILED, ConnectionState.CLOSED];

/** The argument of the capture's `configure`. */
function selectCaptureSettings({ connectionState, controls, isInBackground, systemAccess }) {
  const isActive = !isInBackground && !STOPPED_STATES.includes(connectionState);
  const { hasTorch, ...choices } = controls;
  return {
    ...choices,
    video: isActive && Boolean(systemAccess?.hasCameraAccess),
    audio: isActive && Boolean(systemAccess?.hasMicrophoneAccess),
  };
}

/** An unusable device is left out of the feed, so that viewers see no frozen picture. */
function selectUsableDevices({ captureStatus, systemAccess }) {
  if (!systemAccess) return null;
  const isUsable = deviceState => !UNUSABLE_DEVICE_STATES.includes(deviceState);
  return {
    hasCameraAccess: systemAccess.hasCameraAccess && isUsable(captureStatus.camera),
    hasMicrophoneAccess: systemAccess.hasMicrophoneAccess && isUsable(captureStatus.microphone),
  };
}

const selectIsDemoted = ({ self }) => Boolean(self?.sessionId) && self.classRole !== 'lead';

/**
 * One teacher's preview and broadcast. The broadcaster is the lead of a classroom session, whose
 * store this extends. Nothing reaches the server before `goLive`, and `leave` ends the broadcast.
 */
export function createBroadcastSession({ backend, capture, roomId, sessionId }) {
  const { createLiveMedia } = capture;
  const session = createClassroomSession({ backend, createLiveMedia, roomId, sessionId });
  const { store } = session;
  store.setState({
    controls: INITIAL_CONTROLS,
    captureStatus: IDLE_CAPTURE_STATUS,
    // `{hasMicrophoneAccess, hasCameraAccess}`, or null until the system has answered.
    systemAccess: null,
    viewerCount: null,
    isTakenOver: false,
  });

  function dispatchControl(action) {
    store.setState(({ controls }) => ({ controls: reduceControls(controls, action) }));
  }

  capture.onStatusChange(captureStatus => {
    const { facing, hasTorch } = captureStatus;
    store.setState({ captureStatus });
    dispatchControl({ type: 'torchReported', facing, hasTorch });
  });
  watchStore(store, selectCaptureSettings, capture.configure);
  watchStore(store, selectUsableDevices, session.setPermissions);
  watchStore(store, selectIsDemoted, isDemoted => {
    if (!isDemoted) return;
    store.setState({ isTakenOver: true });
    session.leave();
  });
  pollViewerCount({ backend, roomId, store });

  return {
    store,
    leave: session.leave,
    retryConnection: session.retryConnection,
    setOnline: session.setOnline,
    setInBackground: session.setInBackground,
    setPermissions: systemAccess => store.setState({ systemAccess }),
    /** Rejects with `lead-taken` while another teacher is live, unless `shouldReplaceLead`. */
    goLive: ({ shouldReplaceLead = false } = {}) =>
      session.join({ classRole: 'lead', mode: 'broadcast', shouldReplaceLead }),
    restartCapture: capture.restart,
    switchCamera: () => dispatchControl({ type: 'cameraSwitched' }),
    toggleFlash: () => dispatchControl({ type: 'flashToggled' }),
    setVolume: volume => dispatchControl({ type: 'volumeChanged', volume }),
    toggleBeauty: () => dispatchControl({ type: 'beautyToggled' }),
  };
}

/** The ErrorReason that closed the session, or null when the teacher ended it. */
export function selectCloseReason({ isTakenOver, closeReason }) {
  return isTakenOver ? ErrorReason.BROADCAST_TAKEN_OVER : closeReason;
}
