import { parseArgs } from 'node:util';

/** An error that the operator can correct. It is printed without a stack trace. */
export class CommandError extends Error {}

export const printOutput = text => process.stdout.write(`${text}\n`);
export const printStatus = text => process.stderr.write(`${text}\n`);

function parseArguments({ usage, ...config }) {
  try {
    return parseArgs(config);
  } catch (error) {
    throw new CommandError(`${error.message}\n\n${usage}`);
  }
}

/** Runs `main({values, positionals})` on the arguments that `options` describes to parseArgs. */
export async function runCommand({ usage, options, allowPositionals }, main) {
  try {
    const allOptions = { ...options, help: { type: 'boolean' } };
    const commandArguments = parseArguments({ usage, options: allOptions, allowPositionals });
    if (commandArguments.values.help) printOutput(usage);
    else await main(commandArguments);
  } catch (error) {
    const isExpected = error instanceof CommandError || error.details?.reason;
    printStatus(isExpected ? error.message : error.stack);
    process.exitCode = 1;
  }
}
