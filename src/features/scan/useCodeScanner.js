import { useCallback, useEffect, useRef, useState } from 'react';

import { createScanHistory, OUT_OF_VIEW_TIMEOUT_MS } from './scanHistory';

/**
 * Calls `onScan(payload)` once each time a code comes into view, except while `isPaused`.
 * `visiblePayload` is the handled code that is still in view, or null.
 */
export function useCodeScanner({ isCameraActive, isPaused, onScan }) {
  const [history] = useState(createScanHistory);
  const [visiblePayload, setVisiblePayload] = useState(null);
  const outOfViewTimer = useRef(null);

  // In a browser, CameraView keeps calling the handler that it was first given.
  const latestProps = useRef(null);
  useEffect(() => {
    latestProps.current = { isPaused, onScan };
  });

  const handleBarcode = useCallback(
    ({ data: payload }) => {
      const isNew = !history.hasPayload(payload);
      if (isNew && latestProps.current.isPaused) return;

      history.recordPayload(payload);
      setVisiblePayload(payload);
      clearTimeout(outOfViewTimer.current);
      outOfViewTimer.current = setTimeout(() => setVisiblePayload(null), OUT_OF_VIEW_TIMEOUT_MS);
      if (isNew) latestProps.current.onScan(payload);
    },
    [history]
  );

  useEffect(() => {
    if (!isCameraActive) return undefined;
    return () => {
      history.pauseExpiry();
      clearTimeout(outOfViewTimer.current);
      setVisiblePayload(null);
    };
  }, [history, isCameraActive]);

  return { visiblePayload, handleBarcode, handleCameraReady: history.resumeExpiry };
}
