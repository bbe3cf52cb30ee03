import { button, expect, test } from './fixture.ts';
import { openAppAt } from './open-app.ts';

test("when the signed-in screens' code does not arrive, the app says so, and Retry opens them", async ({
  page,
  world,
}) => {
  await page.route('**/SignedIn-*.js', (route) => route.abort());
  await openAppAt(page, world.url, {}, (await world.signIn()).session);
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});
