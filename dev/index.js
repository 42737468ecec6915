import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserSessionPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import App from '../App.js';
import { preparePhoneImageFiles } from '../src/features/inspection/phoneImageFiles.js';
import { createEmulatorBackend } from './emulatorBackend.js';
import { PORTS } from './environment.js';
import { browserImageFiles } from './inspection/browserImageFiles.js';
import { getBrowserMediaServices } from './janus/browserMediaServices.js';
import { getFakeMediaServices } from './liveMedia/fakeMediaServices.js';
import { prepareQrDecoder } from './qrDecoder.js';
import IframeWebView from './webView/IframeWebView.js';

const isBrowser = Platform.OS === 'web';

// The emulators and the website run on the computer that serves the bundle.
const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];

function createBrowserBackend() {
  // Session storage gives each tab its own account.
  return createEmulatorBackend({ host, authPersistence: browserSessionPersistence });
}

function createPhoneBackend() {
  return createEmulatorBackend({ host, authPersistence: getReactNativePersistence(AsyncStorage) });
}

function getMediaServices() {
  if (process.env.EXPO_PUBLIC_MEDIA !== 'janus') return getFakeMediaServices();
  if (!isBrowser) throw new Error('--media=janus needs a browser: Expo Go has no WebRTC.');
  return getBrowserMediaServices();
}

const services = {
  backend: isBrowser ? createBrowserBackend() : createPhoneBackend(),
  websiteOrigin: `http://${host}:${PORTS.website}`,
  ...getMediaServices(),
  ...(isBrowser ? browserImageFiles : preparePhoneImageFiles()),
  WebView: isBrowser ? IframeWebView : WebView,
};

if (isBrowser) prepareQrDecoder();

registerRootComponent(() => <App services={services} />);
