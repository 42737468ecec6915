import { defineConfig } from '@playwright/test';

import e2eConfig from '../../e2e/playwright.config.js';

export default defineConfig({
  ...e2eConfig,
  outputDir: '../../../test-results/app',
  // The tests share Janus's ports.
  workers: 1,
});
