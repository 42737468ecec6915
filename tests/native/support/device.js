import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { deviceState } from './deviceState.js';
import { linkEvents } from './nativeModules.js';

export const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tabletPortrait: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

function applyWindowSize(size) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

export function resetDevice() {
  deviceState.setState(deviceState.getInitialState());
  applyWindowSize(WINDOW_SIZES.phone);
}

/** Changes fields of `deviceState`, before or after rendering. `permissions` may be partial. */
export function setDevice({ permissions, ...fields }) {
  return act(async () =>
    deviceState.setState(state => ({
      ...fields,
      permissions: { ...state.permissions, ...permissions },
    }))
  );
}

export function setWindowSize(size) {
  return act(async () => applyWindowSize(size));
}

/** Has no effect on the iOS preset. */
export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function openLink(url) {
  return act(async () => linkEvents.emit('url', { url }));
}

/** Waits for the scanner, then reports one sighting of a QR code that holds `payload`. */
export async function scanQrCode(payload) {
  const scanner = await screen.findByTestId('scanner', { includeHiddenElements: true });
  await act(async () => scanner.props.onBarcodeScanned({ type: 'qr', data: payload }));
}
