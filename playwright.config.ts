import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './dev/chromium';

const port = process.env.PREVIEW_PORT ?? '8091';

export default defineConfig({
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 900, height: 892 },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  webServer: {
    command: `tsx test/e2e/support/serve.ts ${port}`,
    url: `http://localhost:${port}/bundle.js`,
    timeout: 600_000,
  },
});
