import * as Linking from 'expo-linking';

import { showToast } from './toast';

/** Opens the app's page in the system settings, or says where to find it. */
export async function openSettings() {
  try {
    await Linking.openSettings();
  } catch {
    showToast({ message: 'Open your device’s settings and find Chalkbell.', tone: 'error' });
  }
}
