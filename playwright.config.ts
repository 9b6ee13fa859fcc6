import { defineConfig } from '@playwright/test';

import * as environment from './e2e/support/environment';

const serverOptions = [
  '--test-mode',
  `--api-port ${environment.apiPort}`,
  `--control-port ${environment.controlPort}`,
  `--database-name ${environment.databaseName}`,
  `--redis-index ${environment.redisIndex}`,
];

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${environment.databaseName}`,
  // Every test shares the server's one clock and market.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: environment.appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: environment.findChromium() },
  },
  projects: [
    { name: 'acceptance', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev ${serverOptions.join(' ')}`,
      cwd: 'server',
      url: `${environment.apiUrl}/ready`,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      timeout: 180_000,
    },
    {
      command: `npm run dev:app -- --localhost --port ${environment.appPort}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      // Waiting for the bundle keeps its build time out of the first test.
      url: `${environment.appUrl}/index.ts.bundle?platform=web&dev=true`,
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
  ],
});
