import { listDevices } from '@multipush/contract/devices';
import { button, dialogButton, expect, expectAccessible, openTab, test } from './fixture.ts';
import { body, expectTitles, row, unreadDots } from './inbox-page.ts';

test.use({ serviceWorkers: 'allow' });

/** Opens the app with these messages, waits until it has stored them and itself, and cuts the network. */
async function goOfflineWith(titles, { page, context, world, openApp }) {
  const ops = await world.signIn();
  for (const title of titles) await ops.send({ title, content: `All about ${title}` });
  await Promise.all([page.waitForResponse('**/api/messages/lookup'), openApp({ as: ops })]);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  return ops;
}

test('check 12: in airplane mode, the app opens with the cached messages and the Offline banner', async ({
  page,
  context,
  world,
  openApp,
}) => {
  const ops = await goOfflineWith(['Backup', 'Deploy'], { page, context, world, openApp });
  await expectAccessible(page);
  await page.reload();
  await expectTitles(page, ['Deploy', 'Backup']);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await page.getByRole('searchbox').fill('back');
  await expectTitles(page, ['Backup']);
  await row(page, 'Backup').click();
  await expect(body(page).getByText('All about Backup')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Clear search').click();

  await ops.send({ title: 'Meanwhile' });
  await context.setOffline(false);
  await expectTitles(page, ['Meanwhile', 'Deploy', 'Backup']);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});

test('a read and a deletion made offline survive a restart, and are then replayed', async ({
  page,
  context,
  world,
  openApp,
}) => {
  const ops = await goOfflineWith(['Untouched', 'Read', 'Deleted'], { page, context, world, openApp });
  await row(page, 'Read').click();
  await expect(body(page).getByText('All about Read')).toBeVisible();
  await button(page, 'Back').click();
  await row(page, 'Deleted').click();
  await button(page, 'More').click();
  await dialogButton(page, 'Delete').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText('Message deleted')).toBeVisible();

  await page.reload();
  await expectTitles(page, ['Read', 'Untouched']);
  await expect(unreadDots(page)).toHaveCount(1);
  expect((await ops.inbox()).unreadCount).toBe(3);

  await context.setOffline(false);
  await expect
    .poll(async () => (await ops.inbox()).items)
    .toMatchObject([
      { title: 'Read', readAt: expect.any(String) },
      { title: 'Untouched', readAt: null },
    ]);
});

test('a read made offline in a second tab is sent although that tab is closed', async ({
  page,
  context,
  world,
  openApp,
}) => {
  const ops = await goOfflineWith(['Backup'], { page, context, world, openApp });
  await context.setOffline(false);
  const second = await context.newPage();
  await second.goto(page.url());
  await expectTitles(second, ['Backup']);

  await context.setOffline(true);
  await button(second, 'Mark all read').click();
  await dialogButton(second, 'Mark read').click();
  await expect(unreadDots(second)).toHaveCount(0);
  await second.close();
  expect((await ops.inbox()).unreadCount).toBe(1);

  await context.setOffline(false);
  await expect.poll(async () => (await ops.inbox()).unreadCount).toBe(0);
});

test('signing out offline drops the queue at once, and ends the sign-in once the server is back', async ({
  page,
  context,
  world,
  openApp,
}) => {
  const ops = await goOfflineWith(['Private'], { page, context, world, openApp });
  await button(page, 'Mark all read').click();
  await dialogButton(page, 'Mark read').click();
  await openTab(page, 'Account');
  await button(page, 'Sign out').click();
  await dialogButton(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();

  await world.advance({ hours: 1 });
  await context.setOffline(false);
  await expect.poll(async () => (await ops.call(listDevices)).items).toMatchObject([{ isCurrent: true }]);
  expect((await ops.inbox()).unreadCount).toBe(1);
});

test('the app has the manifest and icons that installing it takes', async ({ page, context, openApp }) => {
  await openApp();
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  for (const { src } of icons)
    expect((await page.request.get(new URL(src, page.url()).href)).headers()['content-type']).toBe('image/png');
});
