import { getAlerting } from '@multipush/contract/alerting';
import { button, dialogButton, expect, expectAccessible } from './fixture.ts';
import { expectTitles, row, unreadDots } from './inbox-page.ts';

export const TITLES = ['Deploy finished', 'Disk is fine', '新订单', 'Backup done'];

export async function sendFindable(ops) {
  await ops.send({ title: 'Backup done', content: 'Took 4 minutes', params: { host: 'nas-2' }, tags: ['nightly'] });
  await ops.send({
    title: '新订单',
    content: `${'已付款。\n'.repeat(60)}\n备注：客户申请了退款，请尽快处理`,
    tags: ['商城'],
  });
  const disk = { key: 'disk', tags: ['prod', 'db', 'eu-west', 'postgres'] };
  await ops.send({
    ...disk,
    title: 'Disk almost full',
    content: 'db-1\n\nOut of **inodes** on /var',
    priority: 'high',
  });
  await ops.send({ ...disk, title: 'Disk is fine', content: 'db-1 is at 40%', resolved: true });
  await ops.send({ title: 'Deploy finished', content: 'Build 412 is live' });
}

export async function searchEverywhere(page) {
  const search = page.getByRole('searchbox');
  await search.fill('退款');
  await expect(row(page, '新订单')).toContainText('备注：客户申请了退款');
  await search.fill('NAS-2');
  await expect(row(page, 'Backup done')).toContainText('host: nas-2');
  await search.fill('inodes');
  await expectTitles(page, ['Disk almost full']);
  await expect(row(page, 'Disk almost full')).toContainText('Out of inodes on /var');
  await expectAccessible(page);
}

export const expectMuted = (ops, tag) =>
  expect.poll(async () => (await ops.call(getAlerting)).tagMutes).toEqual([{ tag, until: null }]);

/** "Disk almost full" must have been starred. */
export async function readAndDeleteSeveral(page, ops) {
  const select = async (...titles) => {
    await button(page, 'Select messages').click();
    for (const title of titles) await row(page, title).click();
    await expect(page.getByRole('heading', { name: `${titles.length} selected` })).toBeVisible();
  };
  await select('新订单', 'Disk is fine');
  await expectAccessible(page);
  await button(page, 'Mark read').click();
  await expect(unreadDots(page)).toHaveCount(2);
  await expect.poll(async () => (await ops.inbox()).unreadCount).toBe(2);

  await select('Backup done', 'Disk is fine');
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(/Delete these 2 messages\?.*The starred occurrence keeps/);
  await dialogButton(page, 'Delete').click();
  await expectTitles(page, ['Deploy finished', 'Disk almost full', '新订单']);
  await expect.poll(async () => (await ops.inbox()).items.length).toBe(3);
}

export async function exportAccount(page) {
  const downloads = [];
  const watch = (opened) => opened.on('download', (download) => downloads.push(download));
  watch(page).on('popup', watch);
  await page.getByRole('button', { name: 'Export your data' }).click();
  await dialogButton(page, 'Download').click();
  await expect.poll(() => downloads[0]?.suggestedFilename()).toEqual(expect.stringMatching(/^multipush-.*\.tar\.gz$/));
  expect(await downloads[0].failure()).toBeNull();
}
