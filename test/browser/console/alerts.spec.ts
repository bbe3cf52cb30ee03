import { handleAlerts } from '../alert-flow.ts';
import { expect, test } from './fixture.ts';

test('open alerts head the inbox, and are acknowledged, snoozed and resolved from their messages', async ({
  page,
  world,
  openConsole,
}) => {
  const ops = await openConsole('/inbox', { as: await world.signInOnPhone() });
  await handleAlerts(page, world, ops, () => {});
});

test('the list of all open alerts stays open when the window becomes short', async ({ page, openConsole }) => {
  const ops = await openConsole('/inbox');
  for (const key of ['db-1', 'db-2', 'db-3', 'db-4']) await ops.send({ title: key, key, priority: 'urgent' });
  const showAll = await page.getByRole('button', { name: /^Show all/ }).elementHandle();
  await showAll.click();
  await page.setViewportSize({ width: 1280, height: 600 });
  // The alerts behind the dialog are drawn anew, inside the list.
  await showAll.waitForElementState('hidden');
  await expect(page.getByRole('dialog').getByRole('button', { name: /^db-/ })).toHaveCount(4);
});
