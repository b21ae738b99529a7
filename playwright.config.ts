import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const apiPort = (process.env.API_PORT ??= '8765');
const webPort = (process.env.WEB_PORT ??= '8766');
const apiUrl = `http://127.0.0.1:${apiPort}`;
const appUrl = `http://localhost:${webPort}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.output/playwright',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `npm run -s test:serve-api -- --port ${apiPort} --demo-data`,
      url: `${apiUrl}/api/health`,
      env: { APP_URL: appUrl },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: `expo export --platform web --output-dir .output/web && serve .output/web --single --no-clipboard --no-request-logging --listen ${webPort}`,
      url: appUrl,
      env: { EXPO_PUBLIC_API_URL: apiUrl, NO_UPDATE_CHECK: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
