import { button, expect, expectAccessible, test } from './fixture.ts';

test.use({ serviceWorkers: 'allow' });

test('check 1: on a fresh install, Exit makes no request and stores nothing', async ({ page, context, world }) => {
  const requested: string[] = [];
  context.on('request', (request) => requested.push(request.url()));
  page.on('websocket', (socket) => requested.push(socket.url()));

  await page.goto(`${world.url}/app/`);
  await expect(page.getByRole('heading', { name: 'Privacy policy' })).toBeVisible();
  await button(page, 'Exit').click();
  await expect(page.getByText('Nothing was collected')).toBeVisible();
  await page.waitForLoadState('networkidle');

  expect(requested.filter((url) => !url.startsWith(`${world.url}/app/`))).toEqual([]);
  expect(await context.storageState()).toEqual({ cookies: [], origins: [] });
  expect(context.serviceWorkers()).toEqual([]);
  await expectAccessible(page);
});

test('Agree leads to Sign-In, and is not asked again', async ({ page, world }) => {
  await page.goto(`${world.url}/app`);
  await expect(button(page, 'Agree')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Agree').click();
  await expect(button(page, 'Send code')).toBeVisible();

  await page.reload();
  await expect(button(page, 'Send code')).toBeVisible();
});

test.describe('on a Chinese device in dark mode', () => {
  test.use({ locale: 'zh-CN', colorScheme: 'dark' });

  test('the app follows the device', async ({ page, world }) => {
    await page.goto(`${world.url}/app/`);
    await expect(button(page, '同意')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'zh-CN');
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    await expectAccessible(page);
  });
});
