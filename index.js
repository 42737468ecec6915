import { createBackend } from '@chalkbell/client/backend';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import App from './App';
import { readSettings } from './src/config/settings';
import { getPhoneMediaServices } from './src/services/phoneMediaServices';

const services = {
  backend: createBackend({
    ...readSettings(),
    authPersistence: getReactNativePersistence(AsyncStorage),
  }),
  ...getPhoneMediaServices(),
};

registerRootComponent(() => <App services={services} />);
