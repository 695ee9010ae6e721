import { defineConfig } from '@playwright/test';
import { BUILT_PREVIEW, ON_A_PHONE, ROOT } from '../support/config';

export const DEV_SERVER = 'http://127.0.0.1:4274';

export default defineConfig({
  outputDir: `${ROOT}/test-results`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...ON_A_PHONE, screenshot: 'only-on-failure' },
  webServer: [
    BUILT_PREVIEW,
    {
      // With its own port and cache, it can run beside a developer's server.
      command: `npm run dev -- --port ${new URL(DEV_SERVER).port} --strictPort --mode test --bypass-lock`,
      url: DEV_SERVER,
      cwd: ROOT,
    },
  ],
});
