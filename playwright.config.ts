import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium';

const port = process.env.PORT ?? '4173';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: { command: 'npm run serve', port: Number(port), reuseExistingServer: !process.env.CI },
});
