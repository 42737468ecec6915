import { runCommandWithEmulators } from './commandRunner.js';
import { runCommandLine, UsageError } from './runCommandLine.js';

const ONLY_PREFIX = '--only=';

await runCommandLine(lifecycle => {
  const args = process.argv.slice(2);
  const names = args[0]?.startsWith(ONLY_PREFIX)
    ? args.shift().slice(ONLY_PREFIX.length).split(',')
    : undefined;
  if (args.length === 0) {
    throw new UsageError('Usage: runWithEmulators.js [--only=<emulator,...>] <command...>');
  }
  return runCommandWithEmulators(lifecycle, args, { names });
});
