import { saveAccount } from '@chalkbell/client/account/accountStorage';
import { createQrPayload } from '@chalkbell/functions/shared/roomCode';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import App from '../../../App.js';
import { getFakeMediaServices } from '../../../dev/liveMedia/fakeMediaServices.js';
import { preparePhoneImageFiles } from '../../../src/features/inspection/phoneImageFiles.js';
import { closeBackends, openBackend, signIn } from '../../support/index.js';
import { leaveSessions } from '../../support/sessions.js';
import { scanQrCode } from './device.js';
import { WebView } from './nativeCourseware.js';
import { restoreRequests, waitForRequests } from './network.js';

/** Unmounts the app, lets it finish leaving its classroom, and closes every backend. */
export async function quitApp() {
  restoreRequests();
  await cleanupAsync();
  await leaveSessions();
  await waitForRequests();
  await closeBackends();
}

afterEach(quitApp);

async function openStoredSession(account) {
  const { id, schoolId, loginId, displayName, role } = account;
  await saveAccount(AsyncStorage, { id, schoolId, loginId, displayName, role });
  return signIn(account);
}

/**
 * Starts the real App on the emulators with the fake LiveMedia, and resolves to its services. With
 * `account`, the device has that account's stored session. Other options replace a service.
 */
export async function launchApp({ account, ...serviceOverrides } = {}) {
  // The emulators update the app at any moment, which no act() scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const backend =
    serviceOverrides.backend ?? (account ? await openStoredSession(account) : openBackend());
  const services = {
    ...getFakeMediaServices(),
    ...preparePhoneImageFiles(),
    WebView,
    ...serviceOverrides,
    backend,
  };
  await renderAsync(<App services={services} />);
  await screen.findByRole('button', { name: 'Type a room code' });
  return services;
}

export function scanClassroom({ roomId, mode }) {
  return scanQrCode(createQrPayload({ roomId, mode }));
}

/** Waits for an enabled control with that role and name, then presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
