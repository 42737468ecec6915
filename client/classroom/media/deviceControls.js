import { updateDoc } from 'firebase/firestore';

import { logError } from '../../logger.js';
import { getOwnReference } from '../documents.js';
import { selectIsCapturePaused, selectIsLead } from '../selectors.js';
import { watchStore } from '../watchStore.js';

/** The device fields of the user's participant, or null while they cannot be written. */
function selectDeviceFields(state) {
  if (!state.self?.connected || !state.permissions) return null;
  // Pauses are published only for speakers, so that switching apps costs a listener nothing.
  const isSpeaker = selectIsLead(state) || state.self.stage !== 'none';
  const isPaused = isSpeaker && selectIsCapturePaused(state);
  return {
    ...state.permissions,
    isMuted: state.isMuted || isPaused,
    isCameraOff: state.isCameraOff || isPaused,
  };
}

/** The user's microphone and camera choices, and their copy on the participant document. */
export function createDeviceControls(context) {
  const { store } = context;
  let hasWritten = false;

  function writeDeviceFields(fields) {
    if (!fields) return;
    // Offline, `self` does not show a queued write, so only the first write is compared with it.
    const { self } = store.getState();
    if (!hasWritten && Object.keys(fields).every(name => fields[name] === self[name])) return;
    hasWritten = true;
    updateDoc(getOwnReference(context, 'participants'), fields).catch(error =>
      logError('Writing the device fields failed', error)
    );
  }

  context.onClose(watchStore(store, selectDeviceFields, writeDeviceFields));

  return {
    setMuted: isMuted => store.setState({ isMuted }),
    setCameraOff: isCameraOff => store.setState({ isCameraOff }),
    switchCamera: () =>
      store.setState(({ facing }) => ({ facing: facing === 'front' ? 'back' : 'front' })),
    setPermissions: ({ hasMicrophoneAccess, hasCameraAccess }) =>
      store.setState({ permissions: { hasMicrophoneAccess, hasCameraAccess } }),
  };
}
