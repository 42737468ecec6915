import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import which from 'which';

import { LOOPBACK_HOST } from '../../dev/environment.js';
import { createDevSecrets, describeJanus } from '../../dev/janus/startJanus.js';
import { startEmulators } from '../../dev/launcher/emulators.js';
import { runCommandLine, UsageError } from '../../dev/launcher/runCommandLine.js';
import { configureNetwork, getUnshareArguments } from './support/network.js';

const SCRIPT_PATH = fileURLToPath(import.meta.url);
const NAMESPACE_OPTION = '--inside-namespace';
const ONLY_PREFIX = '--only=';
const SUITE_NAMES = ['files', 'media', 'app'];
const PACKAGE_BY_COMMAND = {
  janus: 'janus',
  turnserver: 'coturn',
  nft: 'nftables',
  ip: 'iproute2',
  unshare: 'util-linux',
  openssl: 'openssl',
};

async function checkCommands() {
  for (const [command, packageName] of Object.entries(PACKAGE_BY_COMMAND)) {
    if (await which(command, { nothrow: true })) continue;
    throw new UsageError(`${command} was not found. These tests need Linux with ${packageName}.`);
  }
}

async function runCommand({ signal }, command, args, env) {
  const options = { env, preferLocal: true, stdio: 'inherit', reject: false };
  // The child needs time to stop the emulators, so it is never killed by force.
  const cancellation = { cancelSignal: signal, forceKillAfterDelay: false };
  const result = await execa(command, args, { ...options, ...cancellation });
  return result.exitCode ?? 1;
}

/** Each test starts its own Janus, at the address and with the secrets that the functions get. */
async function startAppBackend(lifecycle) {
  const { environment } = describeJanus({ host: LOOPBACK_HOST, secrets: createDevSecrets() });
  const { clientEnvironment } = await startEmulators(lifecycle, {
    environment: { ...environment, CHALKBELL_MEDIA: 'janus' },
  });
  return { ...clientEnvironment, ...environment, EXPO_PUBLIC_MEDIA: 'janus' };
}

async function runSuites(lifecycle, args) {
  const suiteNames = args[0]?.startsWith(ONLY_PREFIX)
    ? [args.shift().slice(ONLY_PREFIX.length)]
    : SUITE_NAMES;
  if (!SUITE_NAMES.includes(suiteNames[0])) {
    throw new UsageError(
      'Usage: npm run test:servers -- [--only=files|media|app] [Playwright options]'
    );
  }

  await configureNetwork();
  let exitCode = 0;
  for (const name of suiteNames) {
    lifecycle.signal.throwIfAborted();
    const configPath = path.join(path.dirname(SCRIPT_PATH), name, 'playwright.config.js');
    const environment = name === 'app' ? await startAppBackend(lifecycle) : {};
    const playwrightArguments = ['test', '--config', configPath, ...args];
    exitCode =
      (await runCommand(lifecycle, 'playwright', playwrightArguments, environment)) || exitCode;
  }
  return exitCode;
}

await runCommandLine(async lifecycle => {
  const args = process.argv.slice(2);
  if (args[0] === NAMESPACE_OPTION) return runSuites(lifecycle, args.slice(1));

  // Debian keeps nft out of an ordinary user's PATH.
  process.env.PATH += `${path.delimiter}/usr/sbin`;
  await checkCommands();
  const command = [process.execPath, SCRIPT_PATH, NAMESPACE_OPTION, ...args];
  return runCommand(lifecycle, 'unshare', [...getUnshareArguments(), ...command]);
});
