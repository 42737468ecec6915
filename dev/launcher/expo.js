import { setTimeout as delay } from 'node:timers/promises';

import { execa } from 'execa';

import { LOOPBACK_HOST, PORTS } from '../environment.js';
import { DEV_DIRECTORY } from './paths.js';
import { UsageError } from './runCommandLine.js';

const POLL_INTERVAL_MS = 250;

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
};

/** Runs the Expo CLI without network access. `options` are execa's. */
export function runExpo(args, { env, ...options }) {
  return execa('expo', args, {
    preferLocal: true,
    env: { ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
}

async function isServerReady() {
  try {
    const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.expo}/status`);
    return response.ok;
  } catch {
    return false;
  }
}

/** Serves the dev entry. `address` is the one that devices use to reach this computer. */
export async function startExpo({ signal, addCleanup }, { address, media }) {
  const hostOption = address === LOOPBACK_HOST ? '--localhost' : '--lan';
  const subprocess = runExpo(['start', '--go', hostOption, '--port', String(PORTS.expo)], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_PUBLIC_MEDIA: media, REACT_NATIVE_PACKAGER_HOSTNAME: address },
    // Without a terminal, Expo prints its logs but no menu that would push the logins off screen.
    stdio: ['ignore', ['pipe', 'inherit'], 'inherit'],
    buffer: false,
    reject: false,
  });
  addCleanup(() => {
    subprocess.kill();
    return subprocess;
  });

  while (!(await isServerReady())) {
    if (subprocess.exitCode !== null) throw new UsageError('Expo did not start.');
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
  return { exitPromise: subprocess };
}

/** Writes a static browser build of the dev entry. `media` is "fake" or "janus". */
export async function exportWebBuild(outputDirectory, { media = 'fake' } = {}) {
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_PUBLIC_MEDIA: media },
  });
}
