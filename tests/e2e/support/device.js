import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import which from 'which';

import { createCamera } from './camera.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

// No other host resolves, so no request leaves the machine.
const RESOLVER_RULES = 'MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost';
// After a failed request, Firestore's transport tries this image. The SDK has no option against it.
const FIRESTORE_PROBE_URL = 'https://www.google.com/images/cleardot.gif';

export const CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-quic',
];

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found on PATH. Set CHROMIUM_PATH.');
  return executablePath;
}

function isExternalUrl(url) {
  return /^(http|ws)s?:$/.test(url.protocol) && !LOOPBACK_HOSTNAMES.includes(url.hostname);
}

/** Returns a list that collects uncaught errors and requests to hosts other than loopback. */
function recordViolations(page) {
  const violations = [];
  const checkUrl = url => {
    if (url.startsWith(FIRESTORE_PROBE_URL)) return;
    if (isExternalUrl(new URL(url))) violations.push(`Request to ${url}`);
  };
  // A DOMException has an empty stack.
  page.on('pageerror', error => violations.push(error.stack || String(error)));
  page.on('request', request => checkUrl(request.url()));
  page.on('websocket', socket => checkUrl(socket.url()));
  return violations;
}

/**
 * Starts one person's device with a blank page. Each device is a browser of its own, because the
 * camera's file is a launch argument. Permissions that are not in `permissions` are denied.
 */
export async function launchDevice(
  chromium,
  { permissions = ['camera', 'microphone'], chromiumArguments = [], ...contextOptions }
) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-device-'));
  const videoPath = path.join(directory, 'camera.y4m');
  const camera = await createCamera(videoPath);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      ...CHROMIUM_ARGUMENTS,
      `--use-file-for-fake-video-capture=${videoPath}`,
      `--host-resolver-rules=${RESOLVER_RULES}`,
      ...chromiumArguments,
    ],
  });
  const context = await browser.newContext({ hasTouch: true, isMobile: true, ...contextOptions });
  await context.grantPermissions(permissions);
  const page = await context.newPage();

  return {
    page,
    context,
    camera,
    violations: recordViolations(page),
    async close() {
      await context.close();
      await browser.close();
      await rm(directory, { recursive: true });
    },
  };
}
