import { deleteMessage } from '@multipush/contract/inbox';
import { createReport } from '@multipush/contract/review';
import { sendMessage } from '@multipush/contract/send';
import { createToken, revokeToken } from '@multipush/contract/tokens';
import { unsubscribe } from '@multipush/contract/topics';
import { backUpInboxes, fillInbox } from '../world/inbox.ts';
import { subscribeTo } from './alerting-page.ts';
import { button, dialogButton, expect, test } from './fixture.ts';
import { body, expectTitles, row, rows, unreadDots } from './inbox-page.ts';

async function longPress(page, target) {
  const finger = await page.context().newCDPSession(page);
  const { x, y } = await target.boundingBox();
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 100, y: y + 20 }] });
  await expect(page.getByRole('dialog')).toBeVisible();
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('an action covers what the person saw: marking all read, and deleting a folded row', async ({ page, openApp }) => {
  const ops = await openApp();
  const repeat = () => ops.send({ title: 'Disk full', key: 'disk' });
  for (let sent = 0; sent < 20; sent++) await repeat();
  await expect(rows(page)).toHaveText([/×20/]);

  await button(page, 'Mark all read').click();
  await ops.send({ title: 'Unseen' });
  await expect(rows(page)).toHaveCount(2);
  await dialogButton(page, 'Mark read').click();
  await expect.poll(async () => (await ops.inbox({ filter: 'unread' })).items).toMatchObject([{ title: 'Unseen' }]);

  await row(page, 'Disk full').click();
  await button(page, 'More').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByRole('dialog', { name: 'Delete these 20 messages?' })).toContainText(
    'leave the send log but still count in Send Stats',
  );
  await Promise.all([repeat(), repeat()]);
  await expect(page.getByText('22 occurrences').last()).toBeAttached();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText('20 messages deleted. Newer occurrences stay in the inbox.')).toBeVisible();
  await expect(row(page, 'Disk full').getByText('×2', { exact: true })).toBeVisible();
  await row(page, 'Disk full').click();
  await expect(page.getByRole('listitem')).toHaveCount(2);
});

test("everything can be read: a row's menu stays when the finger lifts", async ({ page, openApp }) => {
  await (await openApp()).send({ title: 'Held' });
  await expectTitles(page, ['Held']);
  await longPress(page, row(page, 'Held'));
  await dialogButton(page, 'Mark read').tap();
  await expect(unreadDots(page)).toHaveCount(0);
  await row(page, 'Held').tap();
  await expect(page.getByRole('heading', { name: 'Message' })).toBeVisible();
});

test('nothing fails in silence: an outage shows, and after a restore what has vanished goes', async ({
  page,
  world,
  openApp,
}) => {
  const ops = await openApp();
  await ops.send({ title: 'Backed up' });
  const restore = await backUpInboxes(world);
  await ops.send({ title: 'Lost' });
  await expectTitles(page, ['Lost', 'Backed up']);

  const warning = page.getByText("Can't reach the server");
  await world.restart({ whileDown: () => expect(warning).toBeVisible() });
  await expect(warning).toBeHidden();

  const url = page.url();
  await page.goto('about:blank');
  await restore();
  for (const title of ['First since', 'Second since']) await ops.send({ title });
  await page.goto(url);
  await expectTitles(page, ['Second since', 'First since', 'Backed up']);
});

test('a message offers only what can be done, and closes when it is deleted elsewhere', async ({
  page,
  world,
  openApp,
}) => {
  const ops = await openApp();
  const { id: tokenId, token } = await ops.call(createToken, { body: { name: 'CI' } });
  const sent = await world.withToken(token).call(sendMessage, { body: { title: 'Build failed' } });
  await row(page, 'Build failed').click();
  await expect(button(page, 'Mute “CI”')).toBeVisible();
  await ops.call(revokeToken, { params: { id: tokenId } });
  await expect(button(page, 'Mute “CI”')).toBeHidden();
  await ops.call(deleteMessage, { params: sent });
  await expect(page.getByText('Not in your inbox')).toBeVisible();
  await button(page, 'Back').click();

  const post = await subscribeTo(world, ops, 'Releases');
  await post('Version 2');
  await row(page, 'Version 2').click();
  const offers = page.getByRole('button', { name: /^(Report|Mute)/ });
  await expect(offers).toHaveCount(2);
  const [{ id: messageId, topicId }] = (await ops.inbox()).items;
  await ops.call(createReport, { body: { topicId, messageId, reason: 'spam' } });
  await ops.call(unsubscribe, { params: { id: topicId } });
  await expect(offers).toHaveCount(0);
  await button(page, 'More').click();
  await expect(dialogButton(page, 'Delete')).toBeVisible();
  await expect(dialogButton(page, 'View topic')).toBeHidden();
});

test.describe('offline after a restart', () => {
  test.use({ serviceWorkers: 'allow' });

  test('you keep your place: bodies, occurrences and tokens stay, and search says what it could not see', async ({
    page,
    context,
    world,
    openApp,
  }) => {
    const ops = await world.signIn();
    await ops.send({ title: 'The very first' });
    const ids = await fillInbox(world, ops, 1200);
    for (const content of ['At 91%', 'At 97%']) await ops.send({ title: 'Disk full', content, key: 'disk' });
    const isFilled = page.waitForResponse((reply) => reply.request().postData()?.includes(ids[201]) ?? false);
    await openApp({ as: ops });
    await isFilled;
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

    await button(page, 'Mark all read').click();
    await dialogButton(page, 'Mark read').click();
    await expect.poll(async () => (await ops.inbox()).unreadCount).toBe(0);
    await Promise.all([page.waitForResponse('**/api/messages/lookup'), ops.send({ title: 'Last' })]);
    await context.setOffline(true);
    await page.reload();

    await page.getByRole('searchbox').fill('very first');
    await expect(page.getByText('Nothing on this device matches')).toBeVisible();
    await page.getByRole('searchbox').fill('Message 300');
    await expect(page.getByText('Older messages load once the server can be reached.')).toBeVisible();
    await row(page, 'Message 300').click();
    await expect(body(page).getByText('Body 300')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Clear search').click();

    await button(page, 'Filters').click();
    await page.getByRole('checkbox', { name: 'Default' }).click();
    await expectTitles(page, ['Last', 'Disk full']);
    await row(page, 'Disk full').click();
    const earlier = page.getByRole('listitem').last();
    await earlier.getByRole('button').click();
    await expect(body(earlier).getByText('At 91%')).toBeVisible();
  });
});
