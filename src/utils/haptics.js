import * as Haptics from 'expo-haptics';

// Many tablets have no vibration motor, and feedback is never the only signal.
function ignoreUnavailableHaptics() {}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreUnavailableHaptics);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(
    ignoreUnavailableHaptics
  );
}

export function playErrorHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreUnavailableHaptics);
}
