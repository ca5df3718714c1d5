import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/journeys/support/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  tsconfig: 'tsconfig.base.json',
  globalSetup: './test/journeys/support/buildWebApp.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
