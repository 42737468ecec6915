import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { runCommandWithEmulators } from '../../dev/launcher/commandRunner.js';
import { runCommandLine, UsageError } from '../../dev/launcher/runCommandLine.js';

const CONFIG_PATH = fileURLToPath(new URL('./playwright.config.js', import.meta.url));

await runCommandLine(lifecycle => {
  const [outputDirectory, ...playwrightOptions] = process.argv.slice(2);
  if (!outputDirectory || outputDirectory.startsWith('-')) {
    throw new UsageError('Usage: npm run screenshots -- <outputDirectory> [--grep <pattern>]');
  }
  return runCommandWithEmulators(
    lifecycle,
    ['playwright', 'test', '--config', CONFIG_PATH, ...playwrightOptions],
    { env: { CHALKBELL_SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) } }
  );
});
