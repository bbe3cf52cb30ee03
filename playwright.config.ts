import { globSync, readFileSync } from 'node:fs';
import { defineConfig } from '@playwright/test';
import { chromiumArgs, chromiumPath, lightChromiumPath } from './test/browser/chromium.ts';
import { workers } from './test/world/workers.ts';

const { APP_DIST, CONSOLE_DIST, CI } = process.env;
const ownBuild = APP_DIST ?? CONSOLE_DIST;
const withNotifications = globSync('test/**/*.spec.ts').filter((file) =>
  readFileSync(file).includes("'notifications'"),
);
// A test's page is gone before optimising its code, or collecting its garbage often, would pay.
const SHORT_LIVED =
  '--js-flags=--no-turbofan --no-maglev --no-wasm-tier-up --no-wasm-dynamic-tiering --min-semi-space-size=32 --single-threaded-gc';
const launching = (executablePath?: string) => ({
  launchOptions: { executablePath, args: [...chromiumArgs, SHORT_LIVED] },
});

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/world/template.ts',
  // A run empties this folder first, so runs against different builds must not share it.
  outputDir: ownBuild ? `${ownBuild}-results` : 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(CI),
  workers,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'full', testMatch: withNotifications, use: launching(chromiumPath) },
    { name: 'light', testIgnore: withNotifications, use: launching(lightChromiumPath) },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    // Requests that pass through a service worker cannot be intercepted. A test that needs it allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
