import { RECEIVER_NAME } from '@chalkbell/client/broadcast/capture/capturePage';

import { startCapture } from './src/features/broadcast/capture/startCapture.js';

// Only the app's WebView defines ReactNativeWebView, and only the app can run a script in it. The
// page listens to no "message" event and reads no URL parameter, so nothing else can command it.
if (window.ReactNativeWebView && window.top === window) {
  window[RECEIVER_NAME] = startCapture({
    container: document.body,
    send: text => window.ReactNativeWebView.postMessage(text),
  });
} else {
  document.querySelector('p').hidden = false;
}
