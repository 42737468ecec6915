export { launchApp, pressButton, pressControl, scanClassroom, typeText } from './app.js';
export {
  openLink,
  pressAndroidBack,
  scanQrCode,
  setDevice,
  setWindowSize,
  WINDOW_SIZES,
} from './device.js';
