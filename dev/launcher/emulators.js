import { createWriteStream } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { execa } from 'execa';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment.js';
import { startFileServer } from '../fileStore/fileServer.js';
import { checkPortsAvailable, checkPrerequisites } from './checks.js';
import { startMetadataGuard } from './metadataGuard.js';
import { ROOT_DIRECTORY } from './paths.js';
import { printError, UsageError } from './runCommandLine.js';

const ALL_EMULATORS = ['auth', 'firestore', 'functions'];
const SHUTDOWN_TIMEOUT_MS = 30_000;

const READY_PATTERN = /All emulators ready/;
// The CLI reports readiness even when the functions or the rules did not load.
const LOAD_FAILURE_PATTERN =
  /Failed to load function definition|firestore\.rules.* (ERROR|does not)/;
const FUNCTION_ERROR_PATTERN =
  /"severity":"ERROR"|functions: \w*Error|function (was killed|timed out)/;

const CLIENT_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
};

const CLI_ENVIRONMENT = {
  // Without a limit, each concurrent call starts a process of 110-200 MB.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // Discovery through a file needs no random port. Its default of 10 s is short for a slow machine.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  NO_UPDATE_NOTIFIER: '1',
};

/** The CLI has no host option, and resolves paths against the directory of its config file. */
async function prepareConfig(host) {
  const loopbackConfigPath = path.join(ROOT_DIRECTORY, 'firebase.dev.json');
  if (host === LOOPBACK_HOST) return loopbackConfigPath;

  const config = JSON.parse(await readFile(loopbackConfigPath, 'utf8'));
  for (const name of ALL_EMULATORS) config.emulators[name].host = host;
  const lanConfigPath = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
  await writeFile(lanConfigPath, JSON.stringify(config));
  return lanConfigPath;
}

/** Writes the CLI's output to `logPath` and repeats function errors on stderr. */
function waitUntilReady(subprocess, logPath) {
  const log = createWriteStream(logPath);
  const startupLines = [];
  let isReady = false;

  return new Promise((resolve, reject) => {
    const rejectWithOutput = () =>
      reject(new UsageError(`${startupLines.join('\n')}\n\nThe emulators did not start.`));

    createInterface({ input: subprocess.all }).on('line', coloredLine => {
      const line = stripVTControlCharacters(coloredLine);
      log.write(`${line}\n`);
      if (isReady) {
        if (FUNCTION_ERROR_PATTERN.test(line)) printError(`[functions] ${line}`);
      } else if (!READY_PATTERN.test(line)) {
        startupLines.push(line);
      } else if (startupLines.some(startupLine => LOAD_FAILURE_PATTERN.test(startupLine))) {
        rejectWithOutput();
      } else {
        isReady = true;
        resolve();
      }
    });
    subprocess.then(rejectWithOutput);
  });
}

/**
 * Starts the file server and the emulators in `names` on `host`, with `environment` added to the
 * functions' own. Devices reach the file server at `address`.
 * `lifecycle` comes from runCommandLine. Resolves to the variables that a client process needs,
 * the log's path, and a promise that resolves when the CLI exits.
 */
export async function startEmulators(
  { signal, addCleanup },
  { names = ALL_EMULATORS, host = LOOPBACK_HOST, address = host, environment = {} } = {}
) {
  await checkPrerequisites();
  const portEntries = [...names, 'files'].map(name => [name, PORTS[name]]);
  await checkPortsAvailable(Object.fromEntries(portEntries), host);

  const runDirectory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-'));
  const logPath = path.join(runDirectory, 'emulators.log');
  addCleanup(async () => {
    if (process.exitCode && !signal.aborted) printError(`Emulator log: ${logPath}`);
    else await rm(runDirectory, { recursive: true, force: true });
  });

  const metadataGuard = await startMetadataGuard();
  addCleanup(metadataGuard.stop);
  const fileServer = await startFileServer({ host, address, port: PORTS.files });
  addCleanup(fileServer.stop);
  const sharedEnvironment = { ...metadataGuard.environment, ...fileServer.environment };

  const configPath = await prepareConfig(host);
  const subprocess = execa(
    'firebase',
    ['emulators:start', '--only', names.join(), '--project', PROJECT_ID, '--config', configPath],
    {
      cwd: runDirectory,
      env: {
        ...CLI_ENVIRONMENT,
        ...sharedEnvironment,
        ...environment,
        // Keeps the hub's locator file apart from other runs, and the developer's login out.
        TMPDIR: runDirectory,
        XDG_CONFIG_HOME: runDirectory,
      },
      // In the terminal's process group the CLI would get Ctrl-C and then the launcher's signal.
      // After two signals it exits without stopping Firestore.
      detached: true,
      forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
      stdin: 'ignore',
      all: true,
      buffer: false,
      reject: false,
    }
  );
  addCleanup(() => {
    subprocess.kill();
    return subprocess;
  });

  await waitUntilReady(subprocess, logPath);
  signal.throwIfAborted();
  return {
    clientEnvironment: { ...CLIENT_ENVIRONMENT, ...sharedEnvironment },
    logPath,
    exitPromise: subprocess,
  };
}
