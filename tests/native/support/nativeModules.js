// Stand-ins for the packages whose native side reports the state of the device.
import { createPermissionHook } from 'expo';
import { createNanoEvents } from 'nanoevents';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { deviceState, watchDeviceField } from './deviceState.js';
import { takePictureAsync } from './nativePhotos.js';

export const linkEvents = createNanoEvents();

function createPermissionMethods(kind) {
  async function getMethod() {
    const status = deviceState.getState().permissions[kind];
    return {
      status,
      granted: status === 'granted',
      canAskAgain: status !== 'denied',
      expires: 'never',
    };
  }

  async function requestMethod() {
    const { permissions, promptAnswer } = deviceState.getState();
    if (permissions[kind] === 'undetermined') {
      deviceState.setState({ permissions: { ...permissions, [kind]: promptAnswer } });
    }
    return getMethod();
  }

  return { getMethod, requestMethod };
}

function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: options => takePictureAsync({ ...options, facing: props.facing }),
  }));
  const reportReady = useEffectEvent(() => props.onCameraReady?.());
  useEffect(() => {
    reportReady();
  }, []);
  return <View {...props} />;
}

const cameraMethods = createPermissionMethods('camera');
const microphoneMethods = createPermissionMethods('microphone');

export const expoCamera = {
  CameraView,
  useCameraPermissions: createPermissionHook(cameraMethods),
  useMicrophonePermissions: createPermissionHook(microphoneMethods),
  Camera: {
    getCameraPermissionsAsync: cameraMethods.getMethod,
    requestCameraPermissionsAsync: cameraMethods.requestMethod,
    getMicrophonePermissionsAsync: microphoneMethods.getMethod,
    requestMicrophonePermissionsAsync: microphoneMethods.requestMethod,
  },
};

export const netInfo = {
  configure() {},
  fetch: async () => ({ isConnected: deviceState.getState().isOnline }),
  addEventListener(listener) {
    listener({ isConnected: deviceState.getState().isOnline });
    return watchDeviceField('isOnline', isConnected => listener({ isConnected }));
  },
};

export const appState = {
  get currentState() {
    return deviceState.getState().appState;
  },
  addEventListener: (type, listener) => ({
    remove: type === 'change' ? watchDeviceField('appState', listener) : () => {},
  }),
};

export const expoLinking = {
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
  getLinkingURL: () => deviceState.getState().launchUrl,
  clearInitialURL: () => deviceState.setState({ launchUrl: null }),
  addEventListener: (type, listener) => ({ remove: linkEvents.on(type, listener) }),
};

export const expoClipboard = {
  getStringAsync: async () => deviceState.getState().clipboardText,
};
