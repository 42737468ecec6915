import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import {
  CAPTURE_PAGE_PATH,
  createDeliveryScript,
} from '@chalkbell/client/broadcast/capture/capturePage';
import { createPageCapture } from '@chalkbell/client/broadcast/capture/createPageCapture';
import serveDirectory from 'serve-handler';
import { build } from 'vite';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { installWebRtcProbe } from './webRtcProbe.js';

const WEBSITE_DIRECTORY = fileURLToPath(new URL('../../../website', import.meta.url));

/** Builds and serves the production capture page. It needs none of the website's settings. */
export async function serveCapturePage(outputDirectory) {
  const input = path.join(WEBSITE_DIRECTORY, CAPTURE_PAGE_PATH);
  await build({
    root: WEBSITE_DIRECTORY,
    configFile: false,
    logLevel: 'warn',
    build: { outDir: outputDirectory, emptyOutDir: false, rolldownOptions: { input } },
  });
  const server = http.createServer((request, response) =>
    serveDirectory(request, response, { public: outputDirectory, cleanUrls: false })
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    origin: `http://${LOOPBACK_HOST}:${server.address().port}`,
    close: () => server.close(),
  };
}

/** Chromium's test camera has no torch. This gives the rear one a torch, which `window.isTorchOn` reads. */
function installTorch() {
  const { getCapabilities, applyConstraints } = MediaStreamTrack.prototype;
  const isRear = track =>
    window.probe.captures.some(entry => entry.track === track && entry.facing === 'back');
  let litTrack = null;
  MediaStreamTrack.prototype.getCapabilities = function () {
    return { ...getCapabilities.call(this), torch: isRear(this) };
  };
  MediaStreamTrack.prototype.applyConstraints = async function (constraints) {
    const torch = constraints.advanced?.[0].torch;
    if (torch === undefined) await applyConstraints.call(this, constraints);
    else litTrack = torch ? this : null;
  };
  window.isTorchOn = () => litTrack?.readyState === 'live';
}

/** Loads the capture page in `page` as the app's WebView does, and resolves to the app's capture. */
export async function hostCapturePage(page, origin, { hasTorch = false } = {}) {
  const capture = createPageCapture();
  // Like injectJavaScript, this drops a script when the page is gone.
  const runScript = script => page.evaluate(script).catch(() => {});
  const { receive } = capture.attachPage(text => runScript(createDeliveryScript(origin, text)));

  await page.exposeFunction('postToApp', receive);
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: text => window.postToApp(text) };
  });
  await page.addInitScript(installWebRtcProbe);
  if (hasTorch) await page.addInitScript(installTorch);
  await page.goto(origin + CAPTURE_PAGE_PATH);
  return capture;
}
