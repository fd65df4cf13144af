import { defineConfig } from '@playwright/test';

import { CAMERA_PICTURE } from './scripts/paths';
import { requireChromium } from './scripts/preview/chromium';

// Not the preview's own port, so that the tests can run beside it.
const PORT = 8091;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results/runs',
  globalSetup: './e2e/support/prepare.ts',
  fullyParallel: true,
  // The second try only tells a flaky test from a broken one. Either fails the run.
  retries: 1,
  failOnFlakyTests: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}`,
    timeout: 300_000,
  },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireChromium(),
      args: [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_PICTURE}`,
      ],
    },
  },
});
