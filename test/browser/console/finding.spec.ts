import { deleteMessage } from '@multipush/contract/inbox';
import * as flow from '../finding-flow.ts';
import { expectTitles, row } from '../inbox-page.ts';
import { button, choose, expect, expectAccessible, field, railLink, test } from './fixture.ts';

test('messages are found, starred, muted by tag, cleared and exported', async ({ page, openConsole }) => {
  const ops = await openConsole('/inbox');
  await flow.sendFindable(ops);
  await flow.searchEverywhere(page);
  const late = await ops.send({ title: 'Late', params: { cause: 'inodes' } });
  await expectTitles(page, ['Late', 'Disk almost full']);
  await ops.call(deleteMessage, { params: late });
  await expectTitles(page, ['Disk almost full']);

  await row(page, 'Disk almost full').click();
  await expect(button(page, 'Star')).toBeVisible();
  await page.keyboard.press('s');
  await expect(row(page, 'Disk almost full').getByRole('img', { name: 'Starred' })).toBeVisible();
  await page.getByRole('article').getByRole('link', { name: '#prod' }).click();
  await expectTitles(page, ['Disk is fine']);
  await field(page, 'Priority').selectOption('High');
  await field(page, 'To').fill(await page.evaluate(() => new Date().toLocaleDateString('sv')));
  await page.reload();
  await expectTitles(page, ['Disk almost full']);
  await expectAccessible(page);
  await button(page, 'Mute “#prod”').click();
  await page.getByRole('menuitem', { name: 'Until I unmute it' }).click();
  await flow.expectMuted(ops, 'prod');
  await field(page, 'To').fill('2020-01-01');
  await expect(page.getByText('No messages match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await choose(page, 'Starred');
  await expectTitles(page, ['Disk almost full']);
  await choose(page, 'All');
  await expectTitles(page, flow.TITLES);

  await flow.readAndDeleteSeveral(page, ops);
  await railLink(page, 'Account').click();
  await flow.exportAccount(page);
});
