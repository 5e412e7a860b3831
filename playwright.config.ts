import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/findChromiumPath';
import type { ScreenshotOptions } from './dev/screenshots/fixtures';
import { SCREENSHOT_VARIANTS } from './dev/screenshots/variants';
import {
  API_URL,
  BACKEND_ENVIRONMENT,
  PREVIEW_PORT,
  TEST_INSTANCE,
} from './e2e/support/environment';
import type { PreviewOptions } from './e2e/support/fixtures';

const SERVER_START_TIMEOUT_MS = 180_000;

export default defineConfig<PreviewOptions & ScreenshotOptions>({
  outputDir: `test-results/${TEST_INSTANCE}`,
  reporter: 'list',
  workers: 1,
  // The first test also waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 1240, height: 960 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'benchmark', testDir: 'benchmarks' },
    ...SCREENSHOT_VARIANTS.map((variant) => ({
      name: `screenshots-${variant.name}`,
      testDir: 'dev/screenshots',
      use: {
        variant,
        previewParameters: {
          width: String(variant.size.width),
          height: String(variant.size.height),
        },
      },
    })),
  ],
  webServer: [
    {
      command: `expo start dev/preview --no-dev --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      env: { EXPO_OFFLINE: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: 'tsx dev/server/startTestBackend.ts',
      url: `${API_URL}/health`,
      env: BACKEND_ENVIRONMENT,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
