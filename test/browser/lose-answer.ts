import type { Page } from '@playwright/test';

/** The page's next POST to `path` reaches the server, but its answer never comes back. */
export async function loseNextAnswer(page: Page, path: string) {
  let isLost = false;
  await page.context().route(`**${path}`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort('timedout');
  });
}
