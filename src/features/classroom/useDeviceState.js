import { logError } from '@chalkbell/client/logger';
import { Camera } from 'expo-camera';
import { useEffect, useRef } from 'react';

import { useIsOnline } from '../../context';
import { useIsForeground } from '../../utils/useIsForeground';

async function readPermissions() {
  const microphone = await Camera.getMicrophonePermissionsAsync();
  const camera = await Camera.getCameraPermissionsAsync();
  return { hasMicrophoneAccess: microphone.granted, hasCameraAccess: camera.granted };
}

/** Asks only where the user has never answered. The system shows one prompt at a time. */
async function requestUndeterminedPermissions() {
  const microphone = await Camera.getMicrophonePermissionsAsync();
  if (microphone.status === 'undetermined') await Camera.requestMicrophonePermissionsAsync();
  const camera = await Camera.getCameraPermissionsAsync();
  if (camera.status === 'undetermined') await Camera.requestCameraPermissionsAsync();
}

/** Tells `session` about the network, the app's state and the capture permissions. */
export function useDeviceState(session) {
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const permissionRequest = useRef(null);

  useEffect(() => session.setOnline(isOnline), [session, isOnline]);

  useEffect(() => {
    session.setInBackground(!isForeground);
    if (!isForeground) return;
    // On Android a prompt itself moves the app to the background, so it is requested only once.
    permissionRequest.current ??= requestUndeterminedPermissions().catch(error =>
      logError('Requesting the capture permissions failed', error)
    );
    // The user may have changed a permission in Settings meanwhile.
    permissionRequest.current
      .then(readPermissions)
      .then(session.setPermissions)
      .catch(error => logError('Reading the capture permissions failed', error));
  }, [session, isForeground]);
}
