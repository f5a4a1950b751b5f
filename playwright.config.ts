import fs from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(
        ', ',
      )} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Each worker runs a browser, an API and a job worker.
  workers: process.env.CI ? '50%' : 1,
  reporter: 'list',
  expect: { timeout: 10_000 },
  use: {
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    // The app must show London time whatever the phone's time zone.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', timeout: 90_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      timeout: 240_000,
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});
