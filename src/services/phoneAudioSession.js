import { logError } from '@chalkbell/client/logger';
import { AppState, DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import CallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';

const CALL_POLL_INTERVAL_MS = 1_000;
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

/** iOS sends JavaScript no event for another app's call, so this polls CallKit's list of calls. */
function startIosSession(onInterruptionChange) {
  let isActive = true;

  async function checkForCall() {
    const calls = await CallKeep.getCalls();
    const hasCall = calls.some(call => !call.hasEnded && (call.hasConnected || call.outgoing));
    if (isActive) onInterruptionChange(hasCall);
  }

  startRouting();
  const pollTimer = setInterval(
    () => checkForCall().catch(error => logError('Listing the phone calls failed', error)),
    CALL_POLL_INTERVAL_MS
  );

  return () => {
    isActive = false;
    clearInterval(pollTimer);
    InCallManager.stop();
  };
}

function startAndroidSession(onInterruptionChange, requestBluetoothPermission) {
  let isActive = true;
  let hasLostFocus = false;
  let retryTimer;

  const focusSubscription = DeviceEventEmitter.addListener(
    'onAudioFocusChange',
    ({ eventText }) => {
      if (eventText === 'AUDIOFOCUS_LOSS') hasLostFocus = true;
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

  // Without the focus, no later call is reported.
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState !== 'active' || !hasLostFocus) return;
    hasLostFocus = false;
    // InCallManager skips a request while it believes that it holds the focus.
    InCallManager.abandonAudioFocus();
    requestFocus().catch(error => logError('Audio focus', error));
  });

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
    appStateSubscription.remove();
    InCallManager.abandonAudioFocus();
    InCallManager.stop();
  };
}

/** `start(onInterruptionChange)` routes the audio for a call and returns a function that ends it. */
export function createPhoneAudioSession() {
  let bluetoothRequest;

  // Each reconnect starts the session again, and must not ask again after a refusal.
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
        : startIosSession(onInterruptionChange),
  };
}
