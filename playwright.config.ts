import { defineConfig } from '@playwright/test';
import { apiPort, apiUrl, previewPort, previewUrl } from './e2e/support/addresses';
import { findChromium } from './e2e/support/findChromium';

const serverEnvironment = { PORT: String(apiPort), PREVIEW_PORT: String(previewPort) };

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    // Far from UTC+7, so that a date taken from the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    // One worker, because parallel sign-ins to the demo account would replace each other's code.
    { name: 'screenshots', testDir: 'e2e/screenshots', workers: 1, timeout: 600_000, use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: 'node --import tsx dev/startTemporaryServer.ts',
      cwd: 'server',
      env: serverEnvironment,
      url: `${apiUrl}/health`,
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    },
    {
      command: 'node --import tsx dev/preview/serve.ts --release',
      env: serverEnvironment,
      wait: { stdout: /Preview: / },
      timeout: 600_000,
    },
  ],
});
