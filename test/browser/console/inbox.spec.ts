import { deleteMessage, markRead } from '@multipush/contract/inbox';
import { body, expectTitles, row, rows, unreadDots } from '../inbox-page.ts';
import { button, choose, dialogButton, expect, heading, railLink, section, test } from './fixture.ts';

async function sendAll(person, titles) {
  for (const title of titles) await person.send({ title });
}

test('the keyboard moves through the inbox, reads, deletes and searches', async ({ page, openConsole }) => {
  const ops = await openConsole('/inbox');
  await sendAll(ops, ['Backup done', 'Job stuck', 'Disk full', 'New order']);
  await expect(unreadDots(page)).toHaveCount(4);

  for (const [key, title] of [
    ['j', 'New order'],
    ['ArrowDown', 'Disk full'],
    ['k', 'New order'],
  ]) {
    await page.keyboard.press(key);
    await expect(heading(page, title)).toBeVisible();
    await expect(row(page, title)).toBeFocused();
  }
  await expect.poll(async () => (await ops.inbox()).unreadCount).toBe(2);

  await page.keyboard.press('#');
  await expect(dialogButton(page, 'Delete')).toBeFocused();
  await page.keyboard.press('Enter');
  await expectTitles(page, ['Disk full', 'Job stuck', 'Backup done']);
  await expect(heading(page, 'Disk full')).toBeVisible();

  await page.keyboard.press('Escape');
  await page.keyboard.type('/job');
  await expectTitles(page, ['Job stuck']);
  await expect(page.getByText('Select a message')).toBeVisible();
  await page.keyboard.press('Enter');
  await page.keyboard.press('j');
  await expect(heading(page, 'Job stuck')).toBeVisible();

  await page.keyboard.press('a');
  await dialogButton(page, 'Mark all read').click();
  await expect.poll(async () => (await ops.inbox()).unreadCount).toBe(0);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('?');
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toBeVisible();
});

test('under Unread, a message keeps its row until the reader moves on', async ({ page, openConsole }) => {
  await sendAll(await openConsole('/inbox'), ['Third', 'Second', 'First']);
  await choose(page, 'Unread');
  await expect(rows(page)).toHaveCount(3);
  await page.keyboard.press('j');
  await expect(unreadDots(page)).toHaveCount(2);
  await expectTitles(page, ['First', 'Second', 'Third']);
  await page.keyboard.press('j');
  await expectTitles(page, ['Second', 'Third']);
});

test('quick key presses each count, and scrolling brings older messages, which stay current unfetched', async ({
  page,
  world,
  openConsole,
}) => {
  const ops = await world.signIn();
  await sendAll(
    ops,
    Array.from({ length: 58 }, (_, index) => `Job ${58 - index}`),
  );
  await openConsole('/inbox', { as: ops });
  await expect(rows(page)).toHaveCount(50);
  await page.keyboard.type('j'.repeat(20));
  await expect(heading(page, 'Job 20')).toBeVisible();
  await expect(row(page, 'Job 20')).toBeInViewport();
  await button(page, 'Load more').scrollIntoViewIfNeeded();
  await expect(rows(page)).toHaveCount(58);

  const refetched: string[] = [];
  page.on('request', (request) => request.url().includes('before=') && refetched.push(request.url()));
  const [read, deleted] = (await ops.inbox({ limit: 58 })).items.slice(-2);
  await ops.call(markRead, { params: { id: read.id }, body: {} });
  await ops.call(deleteMessage, { params: { id: deleted.id } });
  await expect(row(page, deleted.title)).toBeHidden();
  await expect(row(page, read.title).getByRole('img', { name: 'Unread' })).toBeHidden();
  expect(refetched).toEqual([]);
});

test('a body shows its table, runs no script and opens its links in a new tab', async ({
  page,
  world,
  context,
  openConsole,
}) => {
  const ops = await openConsole('/inbox');
  const content = `| Host |\n|---|\n| db-1 |\n\n<script>document.body.remove()</script>\n\n[Status](${world.url}/healthz)`;
  await ops.send({ title: 'Disk full', content, priority: 'urgent', params: { mount: '/var' } });
  await expect(row(page, 'Disk full')).toContainText('Urgent');
  await row(page, 'Disk full').click();
  await expect(body(page).getByRole('cell', { name: 'db-1' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'mount /var' })).toBeVisible();
  const [tab] = await Promise.all([context.waitForEvent('page'), body(page).getByRole('link').click()]);
  await expect(tab).toHaveURL(`${world.url}/healthz`);
});

test('a storm folds into one row, and every occurrence stays readable', async ({ page, openConsole }) => {
  const ops = await openConsole('/inbox');
  for (const [title, content] of [
    ['Firing', 'At 91%'],
    ['Resolved', 'At 60%'],
    ['Firing again', 'At 97%'],
  ])
    await ops.send({ title, content, key: 'disk' });
  await expectTitles(page, ['Firing again']);
  await expect(rows(page)).toContainText('×3');
  await rows(page).click();
  await expect(body(page).getByText('At 97%')).toBeVisible();
  await page.getByRole('button', { name: /^Resolved/ }).click();
  await expect(body(section(page, 'Occurrences')).getByText('At 60%')).toBeVisible();
});

test('offline, the list stays with a banner, catches up afterwards, and loses no read when it is closed', async ({
  page,
  context,
  openConsole,
}) => {
  const ops = await openConsole('/inbox');
  await ops.send({ title: 'Before' });
  await expectTitles(page, ['Before']);
  await context.setOffline(true);
  await expect(page.getByRole('status')).toHaveText('Offline');
  await expectTitles(page, ['Before']);
  await ops.send({ title: 'Meanwhile' });
  await context.setOffline(false);
  await expectTitles(page, ['Meanwhile', 'Before']);

  await context.setOffline(true);
  await page.keyboard.press('a');
  await dialogButton(page, 'Mark all read').click();
  await expect(unreadDots(page)).toHaveCount(0);
  const inboxUrl = page.url();
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto(inboxUrl);
  await expect.poll(async () => (await ops.inbox()).unreadCount).toBe(0);
});

test('a page first opened offline says so, and loads once back online', async ({ page, context, openConsole }) => {
  await openConsole('/account');
  await context.setOffline(true);
  await railLink(page, 'Channels').click();
  await expect(heading(page, 'Account')).toBeHidden();
  await expect(page.getByText('This loads as soon as you are back online.')).toBeVisible();
  await context.setOffline(false);
  await expect(heading(page, 'Channels')).toBeVisible();
});
