import { execa } from 'execa';

import { startEmulators } from './emulators.js';
import { UsageError } from './runCommandLine.js';

/** Starts the emulators in `names`, runs the command against them, and resolves to its exit code. */
export async function runCommandWithEmulators(lifecycle, [command, ...args], { names, env } = {}) {
  const { clientEnvironment } = await startEmulators(lifecycle, { names });
  const result = await execa(command, args, {
    env: { ...clientEnvironment, ...env },
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: lifecycle.signal,
    reject: false,
  });
  if (result.exitCode === undefined) throw new UsageError(result.shortMessage);
  return result.exitCode;
}
