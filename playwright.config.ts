import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/e2e/support/browser';

export default defineConfig({
  globalSetup: './test/e2e/support/startStack.ts',
  // The stack has one clock and one database.
  workers: 1,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 15_000 },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screens', testDir: 'test/screens' },
  ],
});
