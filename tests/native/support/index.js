export { launchApp, pressButton, pressControl, quitApp, scanClassroom, typeText } from './app.js';
export {
  openLink,
  pressAndroidBack,
  scanQrCode,
  setDevice,
  setWindowSize,
  WINDOW_SIZES,
} from './device.js';
export { findClassroom, findHeading, submitSignIn } from './joining.js';
export { failRequests, holdRequests, restoreRequests } from './network.js';
