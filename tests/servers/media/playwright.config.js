import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../../../test-results/media',
  // The tests share Janus's ports and the packet filter.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
});
