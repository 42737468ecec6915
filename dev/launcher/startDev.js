import os from 'node:os';
import { parseArgs } from 'node:util';

import { startConverter } from '../converter/startConverter.js';
import { LOOPBACK_HOST, PORTS } from '../environment.js';
import { createDevServices } from '../functions/services.js';
import { runSweep } from '../functions/sweep.js';
import { checkJanusInstalled, startJanus } from '../janus/startJanus.js';
import { seedSchool } from '../seed/seedSchool.js';
import { startWebsite } from '../website/server.js';
import { checkPortsAvailable } from './checks.js';
import { startEmulators } from './emulators.js';
import { startExpo } from './expo.js';
import { findLanAddress } from './lanAddress.js';
import {
  printError,
  printLine,
  runCommandLine,
  UsageError,
  waitForAbort,
} from './runCommandLine.js';
import { formatSummary } from './summary.js';
import { warmFunctions } from './warmFunctions.js';

const ALL_INTERFACES_HOST = '0.0.0.0';
const SWEEP_INTERVAL_MS = 60_000;

/** `host` is what the servers bind, and `address` is what a device connects to. */
function parseOptions() {
  const { localhost, media } = parseArgs({
    options: { localhost: { type: 'boolean' }, media: { type: 'string', default: 'fake' } },
  }).values;
  if (!['fake', 'janus'].includes(media)) {
    throw new UsageError(`--media must be "fake" or "janus", not "${media}".`);
  }
  if (localhost) return { media, host: LOOPBACK_HOST, address: LOOPBACK_HOST };

  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress(os.networkInterfaces());
  return { media, host: ALL_INTERFACES_HOST, address };
}

/** Resolves to the variables that select the media server in the functions. */
async function startMediaServer({ addCleanup }, { media, address }) {
  if (media === 'fake') return { CHALKBELL_MEDIA: media };

  await checkJanusInstalled();
  const janus = await startJanus({ host: address });
  addCleanup(janus.stop);
  return { CHALKBELL_MEDIA: media, ...janus.environment };
}

function startSweepTimer({ addCleanup }, services) {
  const timer = setInterval(
    () => runSweep(services).catch(error => printError(`[sweep] ${error.stack}`)),
    SWEEP_INTERVAL_MS
  );
  addCleanup(() => clearInterval(timer));
}

await runCommandLine(async lifecycle => {
  const options = parseOptions();
  await checkPortsAvailable({ expo: PORTS.expo, website: PORTS.website }, options.host);
  const mediaEnvironment = await startMediaServer(lifecycle, options);

  printLine('Starting the Firebase emulators…');
  const emulators = await startEmulators(lifecycle, {
    host: options.host,
    address: options.address,
    environment: mediaEnvironment,
  });
  // The seed and the sweep run in this process.
  Object.assign(process.env, emulators.clientEnvironment, mediaEnvironment);
  const services = createDevServices();
  await seedSchool(services);
  startSweepTimer(lifecycle, services);
  lifecycle.addCleanup(startConverter());

  const [expo] = await Promise.all([
    startExpo(lifecycle, options),
    startWebsite(lifecycle, options),
    warmFunctions(),
  ]);
  printLine(await formatSummary({ ...options, logPath: emulators.logPath }));

  const stoppedServerName = await Promise.race([
    waitForAbort(lifecycle.signal),
    emulators.exitPromise.then(() => 'The emulators'),
    expo.exitPromise.then(() => 'Expo'),
  ]);
  if (!lifecycle.signal.aborted) throw new UsageError(`${stoppedServerName} stopped unexpectedly.`);
  printLine('Stopping…');
});
