import { startWire } from '../fakes/wire.ts';
import { button, dialogButton, expect, expectAccessible, test } from './fixture.ts';
import { body, expectTitles, row, unreadDots } from './inbox-page.ts';

const chart = {
  headers: { 'content-type': 'image/svg+xml' },
  text: '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="300"><rect width="900" height="300" fill="teal"/></svg>',
};

test('check 7: a table and an image are legible in dark mode, and the unread dot clears', async ({
  page,
  world,
  openApp,
}) => {
  const images = await world.startFake(() =>
    startWire(({ url }) => (url.pathname === '/chart' ? chart : { status: 404 })),
  );
  const ops = await openApp({ theme: 'dark' });
  await ops.send({
    title: 'Disk report',
    content: `| Host | Used |\n|---|---|\n| db-1 | 91% |\n\n![Usage](${images.url}/chart) ![Lost](${images.url}/lost)\n\n<p style="color:#000">Black ink</p><p style="background:#fff">White paper</p>`,
  });
  await expect(unreadDots(page)).toHaveCount(1);
  await expectAccessible(page);
  await row(page, 'Disk report').click();

  await expect(body(page).getByRole('cell', { name: '91%' })).toHaveCSS('color', 'rgb(230, 240, 241)');
  await expect(body(page).getByAltText('Usage')).toHaveJSProperty('naturalWidth', 900);
  await expect(body(page).getByAltText('Usage')).toBeInViewport({ ratio: 0.99 });
  await expect(body(page).getByText("Image didn't load · Lost")).toBeVisible();
  await expect(body(page).getByText('White paper')).toBeInViewport();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expectTitles(page, ['Disk report']);
  await expect(unreadDots(page)).toHaveCount(0);
  await expect.poll(async () => (await ops.inbox()).unreadCount).toBe(0);
});

test('plain lines keep their breaks and every character, and only wide blocks scroll sideways', async ({
  page,
  openApp,
}) => {
  const ops = await openApp();
  const lines = 'cpu ok\ndisk ok\nload<5 in <module> List<String> done';
  const table = ['a-rather-wide-column', '---', 'value'].map((cell) => `|${`${cell}|`.repeat(8)}`).join('\n');
  await ops.send({ title: 'Status', content: `${lines}\n${table}\n\n\`\`\`\n${'x'.repeat(600)}\n\`\`\`` });
  await row(page, 'Status').click();

  await expect.poll(() => body(page).locator('p').innerText()).toBe(lines);
  const overflows = (selector) =>
    body(page)
      .locator(selector)
      .evaluate((element) => element.scrollWidth > element.clientWidth);
  expect(await Promise.all(['html', 'pre', ':has(> table)'].map(overflows))).toEqual([false, true, true]);
});

test('a body cannot run, submit or cover the app', async ({ page, world, openApp }) => {
  const listener = await world.startReceiver();
  const ops = await openApp();
  const call = `location='${listener.url}'`;
  await ops.send({
    title: 'Unruly',
    contentType: 'html',
    content: `<script>${call}</script><div style="position:fixed;inset:0;z-index:9999;background:red"><a href="javascript:${call}" onclick="${call}">Press me</a><form action="${listener.url}"><input name="password"><button>Go</button></form></div>`,
  });
  await row(page, 'Unruly').click();
  await body(page).getByText('Press me').click();
  await expect(body(page).locator('form, input')).toHaveCount(0);

  await button(page, 'Back').click();
  await expectTitles(page, ['Unruly']);
  expect(listener.calls).toEqual([]);
});

test('the text and each parameter can be copied, and the message deleted', async ({ page, context, openApp }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const ops = await openApp();
  await ops.send({
    title: 'Order paid',
    content: '**2** items',
    url: 'https://example.com/orders/7',
    params: { order: 'A-1007' },
  });
  await row(page, 'Order paid').click();

  await button(page, 'Copy message').click();
  await expect.poll(clipboard).toBe('2 items');
  await button(page, 'Copy order: A-1007').click();
  await expect.poll(clipboard).toBe('A-1007');
  await expectAccessible(page);

  await button(page, 'More').click();
  await dialogButton(page, 'Delete').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await expect.poll(async () => (await ops.inbox()).items).toEqual([]);
});

test("the browser's Back button returns to the inbox", async ({ page, openApp }) => {
  const ops = await openApp();
  await ops.send({ title: 'There and back', content: 'Text' });
  await row(page, 'There and back').click();
  await expect(body(page).getByText('Text')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});
