import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

import e2eConfig from '../e2e/playwright.config.js';

export default defineConfig(e2eConfig, {
  outputDir: fileURLToPath(new URL('../../test-results/screenshots', import.meta.url)),
  timeout: 300_000,
});
