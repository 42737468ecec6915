import { createStore } from 'zustand/vanilla';

/**
 * What the operating system would report. A permission is `granted`, `denied` or `undetermined`, and
 * `promptAnswer` is what the user chooses when asked for an undetermined one.
 */
export const deviceState = createStore(() => ({
  permissions: { camera: 'granted', microphone: 'granted' },
  promptAnswer: 'granted',
  isOnline: true,
  appState: 'active',
  launchUrl: null,
  clipboardText: '',
  isMotionReduced: false,
}));

/** Calls `listener(value)` whenever that field changes. Returns a function that unsubscribes. */
export function watchDeviceField(fieldName, listener) {
  return deviceState.subscribe((state, previousState) => {
    if (state[fieldName] !== previousState[fieldName]) listener(state[fieldName]);
  });
}
