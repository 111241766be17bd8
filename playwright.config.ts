import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './e2e/support/chromium';

const port = process.env.PREVIEW_PORT ?? '8790';
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'output/preview';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `output/playwright-${port}`,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    locale: 'en-GB',
    actionTimeout: 15_000,
  },
  webServer: {
    command: `node e2e/support/serve-preview.js ${previewDirectory} ${port}`,
    url: baseURL,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts' },
  ],
});
