import { defineConfig } from '@playwright/test';

import { PHONE, chromiumOptions } from './tests/e2e/support/browser';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: process.env.E2E_OUTPUT ?? 'test-results',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, actionTimeout: 20_000, launchOptions: chromiumOptions },
});
