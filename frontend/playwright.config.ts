import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  // The gallery loads the sample history, which is too slow for every test run.
  testIgnore: process.env.HEFT_SAVE_SCREENSHOTS ? [] : ['gallery.spec.ts'],
  fullyParallel: true,
  // Each worker starts its own backend and database.
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
});
