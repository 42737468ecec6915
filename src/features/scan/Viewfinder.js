import { parseQrPayload } from '@chalkbell/functions/shared/roomCode';
import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { useIsForeground } from '../../utils/useIsForeground';
import WatchButton from '../broadcast/WatchButton';
import { INVALID_CODE_NOTICE } from '../joining/joinSteps';
import CameraUnavailable from './CameraUnavailable';
import ScanFrame from './ScanFrame';
import ScanPill from './ScanPill';
import { useCameraAccess } from './useCameraAccess';
import { useCodeScanner } from './useCodeScanner';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
const HINT_NOTICE = { message: 'Scan classroom code', tone: 'hint' };
const LOADING_NOTICE = { message: 'Finding your class…', tone: 'loading' };

/** Calls `onScan(roomId)` when a QR code comes into view, with null if it is not a classroom's. */
export default function Viewfinder({ notice, isLoading, isPaused, onScan, style }) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const access = useCameraAccess(isFocused && isForeground);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isUnavailable = access === 'denied' || hasCameraFailed;
  // A covered screen stays mounted, and its camera would keep the classroom from opening it.
  const isCameraActive = isFocused && isForeground && access === 'granted' && !hasCameraFailed;

  const { visiblePayload, handleBarcode, handleCameraReady } = useCodeScanner({
    isCameraActive,
    isPaused: isPaused || isLoading,
    onScan: payload => onScan(parseQrPayload(payload)),
  });
  const visibleRoomId = visiblePayload === null ? null : parseQrPayload(visiblePayload);
  const isInvalidCodeVisible = visiblePayload !== null && !visibleRoomId;
  const canRetry = Boolean(visibleRoomId) && !isLoading && !notice?.isFinal;

  function getShownNotice() {
    if (isLoading) return LOADING_NOTICE;
    if (notice) return notice;
    if (isInvalidCodeVisible) return INVALID_CODE_NOTICE;
    return isUnavailable || canRetry ? null : HINT_NOTICE;
  }
  const shownNotice = getShownNotice();

  return (
    <View style={[styles.viewfinder, style]}>
      {isCameraActive && (
        <CameraView
          testID="scanner"
          facing="back"
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onCameraReady={handleCameraReady}
          onMountError={() => setHasCameraFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isUnavailable ? (
        <CameraUnavailable
          isDenied={access === 'denied'}
          onRetry={() => setHasCameraFailed(false)}
        />
      ) : (
        <ScanFrame
          color={shownNotice?.tone === 'error' ? colors.accentBroadcast : colors.accentBrand}
        />
      )}
      {(shownNotice || canRetry) && (
        <View style={styles.footer}>
          {shownNotice && <ScanPill message={shownNotice.message} tone={shownNotice.tone} />}
          {shownNotice?.watchRoomId && <WatchButton roomId={shownNotice.watchRoomId} />}
          {canRetry && (
            <Button
              variant="secondary"
              size="small"
              icon="refresh-cw"
              label="Use this code again"
              onPress={() => onScan(visibleRoomId)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.stage,
    borderRadius: radii.large,
  },
  footer: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
