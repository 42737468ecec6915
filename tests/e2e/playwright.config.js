import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

import { VIEWPORTS } from './support/viewports.js';

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

// Paths are absolute so that other Playwright configs can extend this one.
export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: resolvePath('./support/globalSetup.js'),
  outputDir: resolvePath('../../test-results/e2e'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: VIEWPORTS.tabletLandscape,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
