import { defineConfig } from '@playwright/test';
import which from 'which';

import type { ScreenshotOptions } from './test/screenshots/fixtures';

const PHONE_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 430, height: 932 },
];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig<ScreenshotOptions>({
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  retries: 0,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    actionTimeout: 45_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-US',
    timezoneId: 'America/Denver',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    ...PHONE_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'test/screenshots',
      testIgnore: 'console.spec.ts',
      use: { viewport },
    })),
    {
      name: 'screenshots-large-text',
      testDir: 'test/screenshots',
      testIgnore: 'console.spec.ts',
      use: { viewport: PHONE_VIEWPORTS[0], fontScale: 2 },
    },
    { name: 'screenshots-console', testDir: 'test/screenshots', testMatch: 'console.spec.ts' },
  ],
});
