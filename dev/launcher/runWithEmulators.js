import { execa } from 'execa';

import { startEmulators } from './emulators.js';
import { runCommandLine, UsageError } from './runCommandLine.js';

const ONLY_PREFIX = '--only=';

await runCommandLine(async lifecycle => {
  const args = process.argv.slice(2);
  const names = args[0]?.startsWith(ONLY_PREFIX)
    ? args.shift().slice(ONLY_PREFIX.length).split(',')
    : undefined;
  if (args.length === 0) {
    throw new UsageError('Usage: runWithEmulators.js [--only=<emulator,...>] <command...>');
  }

  const { clientEnvironment } = await startEmulators(lifecycle, { names });
  const result = await execa(args[0], args.slice(1), {
    env: clientEnvironment,
    preferLocal: true,
    stdio: 'inherit',
    cancelSignal: lifecycle.signal,
    reject: false,
  });
  if (result.exitCode === undefined) throw new UsageError(result.shortMessage);
  return result.exitCode;
});
