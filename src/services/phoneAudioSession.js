import { logError } from '@chalkbell/client/logger';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const FOCUS_RETRY_INTERVAL_MS = 2_000;
const ANDROID_12_API_LEVEL = 31;

// A phone call takes the focus temporarily. AUDIOFOCUS_LOSS comes from a media app and is never
// followed by AUDIOFOCUS_GAIN, so it must not count as an interruption.
const IS_INTERRUPTED_BY_FOCUS_EVENT = new Map([
  ['AUDIOFOCUS_LOSS_TRANSIENT', true],
  ['AUDIOFOCUS_LOSS', false],
  ['AUDIOFOCUS_GAIN', false],
]);

/** The "video" mode uses the loudspeaker unless a headset is connected, and follows changes. */
function startRouting() {
  InCallManager.start({ media: 'video' });
}

/** Neither library reports an interruption on iOS, where the system itself stops the microphone. */
function startIosSession() {
  startRouting();
  return () => InCallManager.stop();
}

function startAndroidSession(onInterruptionChange, requestBluetoothPermission) {
  let isActive = true;
  let retryTimer;

  const focusSubscription = DeviceEventEmitter.addListener(
    'onAudioFocusChange',
    ({ eventText }) => {
      const isInterrupted = IS_INTERRUPTED_BY_FOCUS_EVENT.get(eventText);
      if (isInterrupted !== undefined) onInterruptionChange(isInterrupted);
    }
  );

  // Android refuses the focus during a call that began earlier, and sends no event when it ends.
  async function requestFocus() {
    const isGranted = (await InCallManager.requestAudioFocus()) === 'AUDIOFOCUS_REQUEST_GRANTED';
    if (!isActive) return;
    onInterruptionChange(!isGranted);
    if (!isGranted) retryTimer = setTimeout(requestFocus, FOCUS_RETRY_INTERVAL_MS);
  }

  // InCallManager looks for Bluetooth headsets only if it has the permission when it starts.
  async function startAfterPermission() {
    await requestBluetoothPermission();
    if (!isActive) return;
    startRouting();
    await requestFocus();
  }

  startAfterPermission().catch(error => logError('Audio session', error));

  return () => {
    isActive = false;
    clearTimeout(retryTimer);
    focusSubscription.remove();
    InCallManager.abandonAudioFocus();
    InCallManager.stop();
  };
}

/** `start(onInterruptionChange)` routes the audio for a call and returns a function that ends it. */
export function createPhoneAudioSession() {
  let bluetoothRequest;

  // The system's dialog puts the app in the background, and returning starts the session again.
  // Asking on each start would therefore loop after a refusal.
  function requestBluetoothPermission() {
    if (Platform.Version < ANDROID_12_API_LEVEL) return undefined;
    bluetoothRequest ??= PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT
    ).catch(error => logError('Bluetooth permission', error));
    return bluetoothRequest;
  }

  return {
    start: onInterruptionChange =>
      Platform.OS === 'android'
        ? startAndroidSession(onInterruptionChange, requestBluetoothPermission)
        : startIosSession(),
  };
}
