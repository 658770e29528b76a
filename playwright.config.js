import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './scripts/setup.js';
import { findProgram } from './scripts/shell.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  workers: '100%',
  // Plain JavaScript needs no compiling. Only the tests go through it, for the places of their failures.
  build: { external: ['**/backend/**', '**/domain/**', '**/scripts/**'] },
  timeout: 90_000,
  expect: { timeout: 12_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  use: {
    viewport: { width: 390, height: 844 },
    // English with kilometres. The default, en-US, would show miles.
    locale: 'en-IE',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findProgram(CHROMIUM.names),
      args: ['--disable-background-networking', '--disable-quic'],
    },
  },
});
