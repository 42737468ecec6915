const BACKGROUND_COLOR = '#F6F3EE';
const BRAND_COLOR = '#EDC55F';

const permissionTexts = {
  cameraPermission:
    'Chalkbell uses the camera to scan classroom codes, to show you in class, and to take photos for your teacher while photo inspection is on.',
  microphonePermission: 'Chalkbell uses the microphone so that your class can hear you speak.',
};

module.exports = {
  name: 'Chalkbell',
  slug: 'chalkbell',
  scheme: 'chalkbell',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.chalkbell',
    supportsTablet: true,
  },
  android: {
    package: 'app.chalkbell',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // A backup would copy the signed-in session and the device id to another device.
    allowBackup: false,
    // From Android 12, react-native-incall-manager needs this to use a Bluetooth headset.
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    // Expo's template and the WebRTC plugin add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-camera', permissionTexts],
    ['@config-plugins/react-native-webrtc', permissionTexts],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
