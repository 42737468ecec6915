import { createBackend } from '@chalkbell/client/backend';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { WebView } from 'react-native-webview';

import App from './App';
import { readSettings } from './src/config/settings';
import { preparePhoneImageFiles } from './src/features/inspection/phoneImageFiles';
import PhoneVideoStill from './src/features/inspection/PhoneVideoStill';
import { getPhoneMediaServices } from './src/services/phoneMediaServices';

const services = {
  backend: createBackend({
    ...readSettings(),
    authPersistence: getReactNativePersistence(AsyncStorage),
  }),
  ...getPhoneMediaServices(),
  ...preparePhoneImageFiles(),
  VideoStill: PhoneVideoStill,
  WebView,
};

registerRootComponent(() => <App services={services} />);
