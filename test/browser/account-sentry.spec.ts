import { startSentry } from '../fakes/sentry.ts';
import { button, expect, test } from './fixture.ts';

test.use({ worldOptions: { fakes: { sentry: startSentry } } });

const BODY = 'Ask finance@example.com\n    at exportSalaries (https://payroll.example.com/salaries.js:12:3)';

const hasSentry = (page) => page.evaluate(() => '__SENTRY__' in window);

const crash = (page) =>
  Promise.all([
    page.waitForEvent('pageerror'),
    page.evaluate(
      (text) =>
        void setTimeout(() => {
          throw new RangeError(text);
        }),
      BODY,
    ),
  ]);

test('Sentry is neither loaded nor told of a crash before Agree', async ({ browser, world }) => {
  await using page = await browser.newPage();
  await page.goto(`${world.url}/app/`);
  await expect(button(page, 'Agree')).toBeVisible();
  await crash(page);
  expect(await hasSentry(page)).toBe(false);

  await button(page, 'Agree').click();
  await expect.poll(() => hasSentry(page)).toBe(true);
  expect(world.sentry.calls).toEqual([]);
});

test('Sentry receives an API error and a crash, and no body, token or address', async ({ browser, world, openApp }) => {
  await using page = await browser.newPage();
  const ops = await openApp({ page });
  await expect.poll(() => hasSentry(page)).toBe(true);
  const reports = () => world.sentry.sent.map(({ text }) => text);

  await page.route('**/api/devices', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: `${BODY} ${ops.token}` } }),
  );
  await ops.send({ title: 'Payroll export failed', content: BODY });
  await page.getByText('Payroll export failed').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect.poll(reports).toContain('ApiError: internal_error while calling GET /api/devices');
  await crash(page);
  await expect.poll(reports).toContain('RangeError: Failed');

  expect(world.sentry.everything()).not.toMatch(/payroll|salaries|example\.com|mp_[0-9a-f]{32}|eyJ/i);
});
