import path from 'node:path';

import { exportWebBuild } from './expo.js';
import { runCommandLine, UsageError } from './runCommandLine.js';

await runCommandLine(async () => {
  const [outputDirectory] = process.argv.slice(2);
  if (!outputDirectory) throw new UsageError('Usage: npm run export:web -- <outputDirectory>');
  await exportWebBuild(path.resolve(outputDirectory), { media: process.env.EXPO_PUBLIC_MEDIA });
});
