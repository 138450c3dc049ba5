import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 8099);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'ar',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write', 'screen-wake-lock'],
    launchOptions: chromiumOptions,
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testMatch: '*.bench.ts', workers: 1, timeout: 300_000 },
  ],
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    port,
  },
});
