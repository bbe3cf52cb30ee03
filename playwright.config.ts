import { defineConfig } from '@playwright/test';
import { chromiumArgs, chromiumPath } from './test/browser/chromium.ts';

const { APP_DIST, CONSOLE_DIST, CI } = process.env;
const ownBuild = APP_DIST ?? CONSOLE_DIST;

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/world/template.ts',
  // A run empties this folder first, so runs against different builds must not share it.
  outputDir: ownBuild ? `${ownBuild}-results` : 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath, args: chromiumArgs },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    // Requests that pass through a service worker cannot be intercepted. A test that needs it allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
