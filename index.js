import { createBackend } from '@chalkbell/client/backend';
import { createPageCapture } from '@chalkbell/client/broadcast/capture/createPageCapture';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { WebView } from 'react-native-webview';

import App from './App';
import { readSettings } from './src/config/settings';
import WebViewCapturePreview from './src/features/broadcast/WebViewCapturePreview';
import { preparePhoneImageFiles } from './src/features/inspection/phoneImageFiles';
import PhoneVideoStill from './src/features/inspection/PhoneVideoStill';
import { getPhoneMediaServices } from './src/services/phoneMediaServices';

const { websiteOrigin, ...backendSettings } = readSettings();

const services = {
  backend: createBackend({
    ...backendSettings,
    authPersistence: getReactNativePersistence(AsyncStorage),
  }),
  ...getPhoneMediaServices(),
  ...preparePhoneImageFiles(),
  VideoStill: PhoneVideoStill,
  websiteOrigin,
  createBroadcastCapture: createPageCapture,
  BroadcastPreview: WebViewCapturePreview,
  WebView,
};

registerRootComponent(() => <App services={services} />);
