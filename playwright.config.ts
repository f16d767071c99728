import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE_SCREEN } from './scripts/browser';

const port = process.env.PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}/`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Limits for a hang, not for speed, which the benchmark measures.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_SCREEN,
    baseURL,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
  webServer: { command: 'npm run -s serve', url: baseURL, env: { PORT: port } },
});
