import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './testkit/browser/chromium';

export default defineConfig({
  testDir: 'src/__tests__/browser',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { viewport: { width: 915, height: 412 }, hasTouch: true, launchOptions: LAUNCH_OPTIONS },
});
