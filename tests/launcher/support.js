import { once } from 'node:events';
import net from 'node:net';
import { createInterface } from 'node:readline';

import { execa } from 'execa';

import { LOOPBACK_HOST } from '../../dev/environment.js';
import { ROOT_DIRECTORY } from '../../dev/launcher/paths.js';

/** Starts a script of the repository. The result resolves when it exits, with any exit code. */
export function runScript(scriptPath, args, env = {}) {
  return execa(process.execPath, [scriptPath, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_UNSTABLE_HEADLESS: '1', ...env },
    reject: false,
  });
}

/** Resolves to the output of `subprocess` up to the first line that contains `text`. */
export function waitForOutput(subprocess, text) {
  return new Promise((resolve, reject) => {
    const lines = [];
    createInterface({ input: subprocess.stdout }).on('line', line => {
      lines.push(line);
      if (line.includes(text)) resolve(lines.join('\n'));
    });
    subprocess.then(({ stderr }) => reject(new Error(`Exited before "${text}":\n${stderr}`)));
  });
}

/** Resolves to a function that frees the port. */
export async function occupyPort(port) {
  const server = net.createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return () => once(server.close(), 'close');
}
