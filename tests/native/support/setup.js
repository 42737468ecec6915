import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { resetDevice } from './device.js';

for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () => require('./nativeModules.js').netInfo);
jest.mock('expo-camera', () => require('./nativeModules.js').expoCamera);
jest.mock('expo-clipboard', () => require('./nativeModules.js').expoClipboard);
jest.mock('expo-file-system', () => require('./nativePhotos.js').expoFileSystem);
jest.mock('expo-image-manipulator', () => require('./nativePhotos.js').expoImageManipulator);
jest.mock('expo-linking', () => require('./nativeModules.js').expoLinking);
jest.mock('expo-video', () => require('./nativeCourseware.js').expoVideo);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./nativeModules.js').appState,
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({
    addListener: () => ({ remove() {} }),
    pause() {},
    remove() {},
  })),
}));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  return { getRandomBytes: randomBytes, randomUUID };
});
jest.mock('expo-keep-awake');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => require('./deviceState.js').deviceState.getState().isMotionReduced,
}));
// FlashList renders no row until it has measured a size. Its own jestSetup.js fails in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

setUpTests();

// The preset reports version 1000.0, for which React Navigation uses a deprecated API.
Platform.constants.reactNativeVersion = { ...ReactNativeVersion };

// The first call of a function on the emulator takes seconds.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  resetDevice();
  await AsyncStorage.clear();
});
