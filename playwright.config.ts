import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/web/chromium';

// Set E2E_URL to test a build that is already served. Otherwise Playwright sets it from the server's greeting.
const { CI, E2E_URL } = process.env;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(CI),
  fullyParallel: true,
  reporter: 'list',
  // Without a graphics card the map is drawn in software, which is slow.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: E2E_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: E2E_URL
    ? undefined
    : {
        command: 'npx tsx dev/web/export.ts .build/e2e && npx tsx dev/web/serve.ts .build/e2e',
        env: { TERRAWAKE_WIRING: 'standins' },
        wait: { stdout: /Terrawake is at (?<e2e_url>\S+)/ },
        timeout: 600_000,
      },
});
