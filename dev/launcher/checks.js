import { once } from 'node:events';
import net from 'node:net';

import { execa } from 'execa';
import which from 'which';

import { UsageError } from './runCommandLine.js';

export async function checkPrerequisites() {
  // macOS has a `java` on PATH even without a JDK, so the program has to be run.
  const java = await execa('java', ['-version'], { reject: false });
  if (java.failed) {
    throw new UsageError('Java was not found. Install a JDK (21 or later) and add it to PATH.');
  }
  if (!(await which('firebase', { nothrow: true }))) {
    throw new UsageError('The Firebase CLI was not found. Run: npm install -g firebase-tools');
  }
}

async function isPortInUse(port, host) {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return true;
    throw error;
  }
  await once(server.close(), 'close');
  return false;
}

/** `portsByName` maps a server's name to the port that it will bind on `host`. */
export async function checkPortsAvailable(portsByName, host) {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port, host)) {
      throw new UsageError(`Port ${port} (${name}) is in use. Stop the program that uses it.`);
    }
  }
}
