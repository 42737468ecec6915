import { logError } from '@chalkbell/client/logger';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';

/**
 * Returns `pending`, `granted` or `denied`. It checks again whenever `isActive` becomes true, since
 * the user may have changed the permission in Settings.
 */
export function useCameraAccess(isActive) {
  const [, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [access, setAccess] = useState('pending');
  const hasRequested = useRef(false);

  useEffect(() => {
    if (!isActive) return;

    async function isPermissionGranted() {
      const { granted, status, canAskAgain } = await getPermission();
      // Android's prompt backgrounds the app, so asking on every return would repeat a refused prompt.
      const shouldRequest = status === 'undetermined' || (canAskAgain && !hasRequested.current);
      if (granted || !shouldRequest) return granted;
      hasRequested.current = true;
      return (await requestPermission()).granted;
    }

    isPermissionGranted()
      .catch(error => logError('Checking the camera permission failed', error))
      .then(isGranted => setAccess(isGranted ? 'granted' : 'denied'));
  }, [getPermission, isActive, requestPermission]);

  return access;
}
