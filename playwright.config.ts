import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './test/support/chromium';
import { stackPorts } from './test/support/ports';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  // The emulator's listen channel can stall on a busy machine. A retried test is reported as flaky.
  retries: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${stackPorts.app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Zurich',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: {
    command: 'node --import tsx dev/start.ts --isolated --release',
    env: { DAYWARD_PORT: String(stackPorts.app) },
    url: `http://127.0.0.1:${stackPorts.devPage}`,
    reuseExistingServer: Boolean(process.env.DAYWARD_PORT),
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 60_000 },
  },
});
