import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import net from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { execa } from 'execa';

import { UsageError } from '../launcher/runCommandLine.js';

const START_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;

async function isListening(address) {
  const socket = net.connect(address);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/**
 * Runs a server until `stop`, which also deletes `configDirectory`. Resolves when each
 * `{host, port}` of `addresses` accepts TCP connections.
 */
export async function startServerProcess({ command, args, addresses, configDirectory }) {
  const subprocess = execa(command, args, { stdin: 'ignore', all: true, reject: false });

  /** `signal` is SIGKILL to simulate a crash. */
  async function stop(signal = 'SIGTERM') {
    subprocess.kill(signal);
    const result = await subprocess;
    await rm(configDirectory, { recursive: true, force: true });
    return result;
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while ((await Promise.all(addresses.map(isListening))).includes(false)) {
    if (subprocess.exitCode !== null || Date.now() > deadlineMs) {
      const { all: output } = await stop();
      throw new UsageError(`${output}\n\n${command} did not start.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return { stop };
}
