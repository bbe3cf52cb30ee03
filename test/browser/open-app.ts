import type { Page } from '@playwright/test';
import { builtPages } from '@multipush/server/http/pages';

/** `APP_DIST=/tmp/app npm run build -w apps/mobile` builds elsewhere, and the same variable tests that build. */
export const pages = {
  app: process.env.APP_DIST ?? builtPages.app,
  console: process.env.CONSOLE_DIST ?? builtPages.console,
};

export interface Look {
  language?: 'en' | 'zh';
  theme?: 'light' | 'dark';
}

/** Opens the browser build with consent given and, with a `session`, signed in. */
export async function openAppAt(page: Page, url: string, { language, theme }: Look, session?: unknown) {
  const stored = { settings: { consentAt: new Date().toISOString(), language, theme }, session: { session } };
  await page.goto(`${url}/healthz`);
  await page.evaluate((values) => {
    for (const [key, value] of Object.entries(values)) localStorage.setItem(`multipush.${key}`, JSON.stringify(value));
  }, stored);
  await page.goto(`${url}/app/`);
}
