import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, REPOSITORY_ROOT } from '@remote-drone/test-stack';

process.env.WEBSITE_DIR ??= join(REPOSITORY_ROOT, 'dist/website');

export default defineConfig({
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  // A starved browser really does lose the link, so each has at least a core to itself.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
