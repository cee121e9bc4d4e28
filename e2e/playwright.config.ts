import { defineConfig } from '@playwright/test';
import 'dotenv/config';
import { getLaunchOptions, PHONE_VIEWPORT } from './support/browser';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/globalSetup.ts',
  outputDir: process.env.TEST_OUTPUT_DIRECTORY ?? '../test-results',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    // Far from the city, so that code that uses the device's time zone fails.
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
