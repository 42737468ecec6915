import path from 'node:path';

import { execaNode } from 'execa';

import { DEV_DIRECTORY } from '../launcher/paths.js';

/**
 * Starts the converter against the emulators and the file server that this process's environment
 * names. Returns `stop(signalName)`, which resolves when the converter has exited.
 */
export function startConverter(environment) {
  const subprocess = execaNode(path.join(DEV_DIRECTORY, 'converter', 'index.js'), {
    env: environment,
    nodeOptions: [],
    ipc: false,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  return async (signalName = 'SIGTERM') => {
    subprocess.kill(signalName);
    await subprocess;
  };
}
