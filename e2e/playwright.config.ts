import { defineConfig } from '@playwright/test';

import { findChromium } from './support/find-chromium';

const BUILT_PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
// PREVIEW_URL selects a preview that is already running, such as that of `npm run dev`.
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'tests',
  outputDir: 'test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${BUILT_PREVIEW_PORT}`,
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer:
    runningPreviewUrl === undefined
      ? {
          command: `npm run build && npm run serve -- --port ${BUILT_PREVIEW_PORT}`,
          cwd: '../dev',
          env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
          port: BUILT_PREVIEW_PORT,
          timeout: 600_000,
        }
      : undefined,
});
