import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { getChromiumOptions } from './scripts/chromium';

const SCREENSHOT_DIRECTORY = 'e2e/screens';

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...[
      { name: 'light', use: {} },
      { name: 'dark', use: { colorScheme: 'dark' as const } },
      { name: 'narrow-german', use: { locale: 'de-DE', viewport: { width: 320, height: 640 } } },
    ].map((project) => ({ ...project, testDir: SCREENSHOT_DIRECTORY, testMatch: '*.screens.ts' })),
  ],
  webServer: [
    {
      command: 'npm run --silent dev:server -- --scratch e2e',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/readyz`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 3000 },
    },
    { command: `sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
  ],
});
