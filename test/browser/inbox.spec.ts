import { deleteMessage, markRead } from '@multipush/contract/inbox';
import { publishPost } from '@multipush/contract/posts';
import { sendMessage } from '@multipush/contract/send';
import { createToken } from '@multipush/contract/tokens';
import { createTopic } from '@multipush/contract/topics';
import { button, dialogButton, expect, expectAccessible, test } from './fixture.ts';
import { expectTitles, row, rows, unreadDots } from './inbox-page.ts';

const show = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const search = (page, text) => page.getByRole('searchbox').fill(text);

test("a topic's post has its badge, and the Topic filter shows it alone", async ({ page, openApp }) => {
  const ops = await openApp();
  await ops.send({ title: 'Disk almost full' });
  const params = await ops.call(createTopic, { body: { name: 'Releases', visibility: 'private' } });
  await ops.call(publishPost, { params, body: { title: 'Version 2' } });
  await expect(row(page, 'Version 2')).toContainText('Releases');
  await show(page, 'Topic');
  await expectTitles(page, ['Version 2']);
});

test('an empty inbox points to Token & Docs', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByText('No messages yet — send your first one')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Token & Docs').click();
  await expect(page.getByRole('heading', { name: 'Token & Docs' })).toBeVisible();
});

test('the list narrows by unread, topic, token and title, in Chinese too', async ({ page, openApp }) => {
  const ops = await openApp();
  const { token } = await ops.call(createToken, { body: { name: 'CI' } });
  const { id } = await ops.send({ title: 'Disk 95% full', priority: 'urgent' });
  await ops.send({ title: '磁盘告警' });
  await ops.script.call(sendMessage, {
    headers: { authorization: `Bearer ${token}` },
    body: { title: 'Build failed' },
  });
  await ops.call(markRead, { params: { id }, body: {} });
  await expectTitles(page, ['Build failed', '磁盘告警', 'Disk 95% full']);
  await expect(row(page, 'Disk 95% full')).toContainText('Urgent');
  await expect(page.getByRole('tab', { name: 'Inbox, 2 unread' })).toBeVisible();
  await expectAccessible(page);

  await show(page, 'Unread');
  await expectTitles(page, ['Build failed', '磁盘告警']);
  await show(page, 'Topic');
  await expect(page.getByText('No topic messages')).toBeVisible();
  await show(page, 'All');

  await search(page, '告警');
  await expectTitles(page, ['磁盘告警']);
  await search(page, ' DISK  95% ');
  await expectTitles(page, ['Disk 95% full']);
  await button(page, 'Clear search').click();

  await button(page, 'Filters').click();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'CI' }).click();
  await expectTitles(page, ['Build failed']);
  await button(page, 'Show all').click();
  await expect(rows(page)).toHaveCount(3);

  const unbroken = 'x'.repeat(100);
  await ops.send({ title: unbroken });
  await expect(row(page, unbroken).getByText(/^\d\d:\d\d$/)).toBeInViewport({ ratio: 1 });
});

test('deleting and marking all read reach another device live', async ({ page, browser, openApp }) => {
  const ops = await openApp();
  const tablet = await browser.newPage();
  await openApp({ as: ops, page: tablet, theme: 'dark' });
  for (const title of ['Keep', 'Drop']) await ops.send({ title, priority: 'high' });
  await expect(unreadDots(tablet)).toHaveCount(2);
  await expectTitles(page, ['Drop', 'Keep']);

  await row(page, 'Drop').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog', { name: 'Drop' })).toBeVisible();
  await page.mouse.up();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByRole('dialog', { name: 'Delete this message?' })).toBeVisible();
  await expectAccessible(page);
  await dialogButton(page, 'Delete').click();
  await expectTitles(tablet, ['Keep']);

  await button(page, 'Mark all read').click();
  await dialogButton(page, 'Mark read').click();
  await expect(unreadDots(tablet)).toHaveCount(0);
  await tablet.close();
});

test('without a live connection, pulling the list down refreshes it', async ({ page, context, openApp }) => {
  await page.routeWebSocket('**/api/live', (socket) => socket.send('{"type":"pulse"}'));
  const ops = await openApp();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await ops.send({ title: 'Pulled in' });

  const finger = await context.newCDPSession(page);
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 30, y: 320 }] });
  for (const y of [380, 460, 540])
    await finger.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 30, y }] });
  await expect(page.getByRole('progressbar')).toHaveCSS('opacity', '1');
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expectTitles(page, ['Pulled in']);
});

test('the cached list shows while the server hangs, and a retry banner follows the timeout', async ({
  page,
  openApp,
}) => {
  const ops = await openApp();
  const stored = page.waitForResponse('**/api/messages/lookup');
  await ops.send({ title: 'Cached' });
  await stored;

  await page.route('**/api/**', () => {});
  await page.reload();
  await expectTitles(page, ['Cached']);
  await expect(page.getByText('The server is taking too long. Try again.')).toBeVisible();

  await ops.send({ title: 'Missed' });
  await button(page, 'Retry').click();
  await page.unrouteAll();
  await expectTitles(page, ['Missed', 'Cached']);
  await expect(button(page, 'Retry')).toBeHidden();
});

test.describe('with more messages than are kept on the device', () => {
  test.use({ worldOptions: { settings: { SEND_RATE_PER_MINUTE: '10000' } } });

  test('only visible rows are mounted, and scrolling and search reach the oldest', async ({ page, world, openApp }) => {
    const ops = await world.signIn();
    const oldest = await ops.send({ title: 'The very first' });
    for (let batch = 0; batch < 22; batch++) {
      await Promise.all(Array.from({ length: 50 }, (_, index) => ops.send({ title: `Job ${batch * 50 + index}` })));
    }
    await openApp({ as: ops });
    await rows(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 100_000);
      await expect(row(page, 'The very first')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
    await row(page, 'The very first').click();
    await expect(page.getByRole('heading', { name: 'The very first' })).toBeVisible();
    await expect.poll(async () => (await ops.inbox()).unreadCount).toBe(1100);
    expect(await rows(page).count()).toBeLessThan(60);
    await button(page, 'Back').click();
    await expect(row(page, 'The very first')).toBeInViewport();
    await expect(row(page, 'The very first').getByRole('img', { name: 'Unread' })).toBeHidden();

    await search(page, 'very');
    await expectTitles(page, ['The very first']);
    await ops.call(deleteMessage, { params: { id: oldest.id } });
    await expect(page.getByText('No messages match')).toBeVisible();
  });
});

test('an arrival comes into view at the top, and moves nothing further down', async ({ page, openApp }) => {
  const ops = await openApp();
  for (let job = 1; job <= 40; job++) await ops.send({ title: `Job ${job}` });
  await expect(row(page, 'Job 40')).toBeInViewport();

  await row(page, 'Job 40').hover();
  await page.mouse.wheel(0, 1200);
  await expect(row(page, 'Job 20')).toBeInViewport();
  await row(page, 'Job 20').hover();
  const { y } = await row(page, 'Job 20').boundingBox();
  await ops.send({ title: 'Job 41' });
  await expect(page.getByRole('tab', { name: 'Inbox, 41 unread' })).toBeVisible();
  await expect.poll(async () => Math.abs((await row(page, 'Job 20').boundingBox()).y - y)).toBeLessThan(2);
});
