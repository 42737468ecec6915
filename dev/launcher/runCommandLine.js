import { addAbortListener } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** An error that the developer can correct. It is printed without a stack trace. */
export class UsageError extends Error {}

export function printLine(text = '') {
  process.stdout.write(`${text}\n`);
}

export function printError(text) {
  process.stderr.write(`${text}\n`);
}

export function waitForAbort(signal) {
  return new Promise(resolve => addAbortListener(signal, () => resolve()));
}

function reportError(error) {
  const isUsageError = error instanceof UsageError || /^ERR_PARSE_ARGS_/.test(error.code);
  printError(isUsageError ? error.message : error.stack);
  process.exitCode ||= 1;
}

/**
 * Runs `main({signal, addCleanup})` and exits with the code that it returns. Ctrl-C aborts
 * `signal`. The cleanups run in reverse order, however `main` ends.
 */
export async function runCommandLine(main) {
  const controller = new AbortController();
  const cleanups = [];
  for (const signalName of STOP_SIGNALS) process.on(signalName, () => controller.abort());

  try {
    process.exitCode = await main({
      signal: controller.signal,
      addCleanup: cleanup => cleanups.unshift(cleanup),
    });
  } catch (error) {
    if (controller.signal.aborted) process.exitCode = 130;
    else reportError(error);
  }

  for (const cleanup of cleanups) {
    try {
      await cleanup();
    } catch (error) {
      reportError(error);
    }
  }
  process.exit();
}
