import { createToken } from '@multipush/contract/tokens';
import { fillAccount } from './busy-account.ts';
import { button, expect, expectAccessible, field, heading, railLink, test } from './fixture.ts';

const phone = { width: 320, height: 640 };
const looks = {
  'wide, light and in English': {},
  'at 320 px, dark and in Chinese': { viewport: phone, colorScheme: 'dark', locale: 'zh-CN' },
} as const;

/** Only code may scroll sideways. */
const scrollingSideways = (page) =>
  page
    .locator('html, main div')
    .evaluateAll((all) =>
      all
        .filter(
          (box) =>
            box.scrollWidth > box.clientWidth && (box.matches('html') || getComputedStyle(box).overflowX === 'auto'),
        )
        .map((box) => box.outerHTML.slice(0, 100)),
    );

for (const [name, look] of Object.entries(looks))
  test.describe(name, () => {
    test.use(look);

    for (const area of ['inbox', 'sending', 'topics', 'review'])
      test(`the ${area} pages pass the accessibility scan and fit the window`, async ({ page, world, openConsole }) => {
        const { ops, paths } = await fillAccount(world);
        await openConsole('/inbox', { as: ops });
        for (const path of paths[area])
          await test.step(path, async () => {
            await page.goto('about:blank');
            await page.goto(`${world.url}/#${path}`);
            await expect(page.locator('h1')).toBeAttached();
            await expect(page.getByRole('progressbar', { name: /^(Loading|加载中)/ })).toHaveCount(0);
            await expect(page).toHaveURL(`${world.url}/#${path}`);
            await expectAccessible(page);
            expect(await scrollingSideways(page)).toEqual([]);
          });
      });
  });

test('a narrow window has the rail in a menu, and shows one pane at a time', async ({ page, openConsole }) => {
  await page.setViewportSize(phone);
  await openConsole('/inbox');
  await page.getByRole('button', { name: 'Menu' }).click();
  await railLink(page, 'Channels').click();
  await page.getByRole('link', { name: /^Webhook/ }).click();
  await expect(heading(page, 'Channels')).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(heading(page, 'Channels')).toBeVisible();
});

test('a narrow inbox folds the token filter away, unless it is in use', async ({ page, openConsole }) => {
  const ops = await openConsole('/inbox');
  await ops.call(createToken, { body: { name: 'CI' } });
  const byToken = field(page, 'Filter by token');
  await expect(byToken).toBeVisible();
  await page.setViewportSize(phone);
  await expect(byToken).toBeHidden();
  await button(page, 'Filters').click();
  await byToken.selectOption('CI');
  await button(page, 'Filters').click();
  await expect(field(page, 'Priority')).toBeHidden();
  await expect(byToken).toBeVisible();
});
