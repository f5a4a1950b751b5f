import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../../node_modules/.cache/operations-results',
  workers: 1,
  reporter: 'list',
  timeout: 30 * 60_000,
  expect: { timeout: 180_000 },
  projects: [
    { name: 'faults', testMatch: '*.faults.ts' },
    { name: 'release', testMatch: '*.release.ts' },
  ],
});
