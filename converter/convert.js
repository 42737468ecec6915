import path from 'node:path';

import { getFailureMessage } from '@chalkbell/functions/shared/coursewareUploads';

import { ConversionError } from './src/conversion/conversionError.js';
import { convertFile } from './src/conversion/convertFile.js';

async function runCommand(args, signal) {
  if (args.length !== 2) throw new Error('Usage: npm run convert -- <file> <outputDirectory>');
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const [inputPath, outputDirectory] = args.map(argument =>
    path.resolve(process.env.INIT_CWD ?? '', argument)
  );
  const name = path.basename(inputPath);
  const { kind, pageCount } = await convertFile({ inputPath, name, outputDirectory, signal });
  process.stdout.write(`${JSON.stringify({ kind, pageCount })}\n`);
}

const controller = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM']) process.once(signalName, () => controller.abort());

try {
  await runCommand(process.argv.slice(2), controller.signal);
} catch (error) {
  const isConversionError = error instanceof ConversionError;
  process.stderr.write(`${isConversionError ? getFailureMessage(error.reason) : error.message}\n`);
  process.exitCode = 1;
}
