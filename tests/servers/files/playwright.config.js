import { defineConfig } from '@playwright/test';

import mediaConfig from '../media/playwright.config.js';

export default defineConfig(mediaConfig, {
  outputDir: '../../../test-results/files',
  projects: ['disk', 's3'].map(name => ({ name, use: { storeName: name } })),
});
