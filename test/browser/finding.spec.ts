import * as flow from './finding-flow.ts';
import { button, expect, expectAccessible, openTab, test } from './fixture.ts';
import { expectTitles, row } from './inbox-page.ts';

test('messages are found, also offline, then starred, muted by tag, cleared and exported', async ({
  page,
  context,
  world,
  openApp,
}) => {
  const ops = await world.signIn();
  await flow.sendFindable(ops);
  await Promise.all([page.waitForResponse('**/api/messages/lookup'), openApp({ as: ops })]);
  await expect(row(page, 'Disk is fine')).toContainText('#prod#db+2');

  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await flow.searchEverywhere(page);
  await context.setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();

  await row(page, 'Disk almost full').click();
  await button(page, 'Star').click();
  await button(page, 'More').click();
  await button(page, 'Mute “#prod”').click();
  await button(page, 'Until I unmute it').click();
  await flow.expectMuted(ops, 'prod');
  await button(page, 'More').click();
  await button(page, 'Change the mute of “#prod”').click();
  await expect(button(page, 'Unmute')).toBeVisible();
  await button(page, 'Close').click();
  await expect(button(page, 'Remove star')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Clear search').click();
  await page.getByRole('radio', { name: 'Starred' }).click();
  await expectTitles(page, ['Disk almost full']);
  await page.getByRole('radio', { name: 'All' }).click();

  for (const name of ['Today', '#nightly']) {
    await button(page, 'Filters').click();
    await page.getByRole('checkbox', { name }).click();
  }
  await expectTitles(page, ['Backup done']);
  await expect(page.getByText('#nightly · Today')).toBeVisible();
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Custom' }).click();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'To' }).fill('2020-01-01T00:00');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await expect(page.getByText('No messages match')).toBeVisible();
  await button(page, 'Show all').click();
  await expectTitles(page, flow.TITLES);

  await flow.readAndDeleteSeveral(page, ops);
  await openTab(page, 'Account');
  await flow.exportAccount(page);
});
