import { deleteMessage } from '@multipush/contract/inbox';
import { createToken } from '@multipush/contract/tokens';
import { fillInbox } from '../../world/inbox.ts';
import { body, row, rows } from '../inbox-page.ts';
import { button, choose, dialogButton, expect, field, heading, railLink, test } from './fixture.ts';

test('you keep your place: past the first page, and through Reload and Back', async ({ page, world, openConsole }) => {
  const ops = await world.signIn();
  await fillInbox(world, ops, 170);
  await openConsole('/inbox', { as: ops });
  await expect(rows(page)).toHaveCount(50);

  const olderPage = Promise.withResolvers<void>();
  await page.route(/before=/, (route) => olderPage.promise.then(() => route.continue()));
  await row(page, 'Message 121').click();
  await expect(heading(page, 'Message 121')).toBeVisible();
  await page.keyboard.press('j');
  olderPage.resolve();
  await expect(heading(page, 'Message 120')).toBeVisible();

  await page.getByRole('searchbox').pressSequentially('message ');
  await expect(page.getByRole('searchbox')).toHaveValue('message ');
  await choose(page, 'Unread');
  await row(page, 'Message 110').click();
  const goAwayAndBack = async () => {
    await railLink(page, 'Channels').click();
    await expect(heading(page, 'Channels')).toBeVisible();
    await page.goBack();
  };
  for (const [index, comeBack] of [() => page.reload(), goAwayAndBack].entries()) {
    await comeBack();
    await expect(page.getByRole('searchbox')).toHaveValue('message');
    await expect(page.getByRole('radio', { name: 'Unread' })).toBeChecked();
    await expect(row(page, `Message ${110 - index}`)).toBeInViewport();
    await page.keyboard.press('j');
    await expect(heading(page, `Message ${109 - index}`)).toBeVisible();
  }

  await page.keyboard.press('Escape');
  await row(page, 'Message 116').evaluate((element) => element.scrollIntoView());
  for (const comeBack of [() => page.reload(), goAwayAndBack]) {
    await comeBack();
    await expect(row(page, 'Message 116')).toBeInViewport({ ratio: 0.9 });
  }
  await page.keyboard.press('j');
  await expect(heading(page, 'Message 116')).toBeVisible();
  expect((await ops.inbox()).items[0]).toMatchObject({ title: 'Message 170', readAt: null });
});

test('you keep your place: the keyboard scrolls a body, and works wherever the last click was', async ({
  page,
  openConsole,
}) => {
  const ops = await openConsole('/inbox');
  await ops.call(createToken, { body: { name: 'CI' } });
  const short = await ops.send({ title: 'Short' });
  await ops.send({ title: 'Long', content: Array.from({ length: 80 }, (_, n) => `Line ${n}.`).join('\n\n') });
  await expect(rows(page)).toHaveCount(2);

  await field(page, 'Filter by token').focus();
  await field(page, 'Filter by token').selectOption('Default');
  await page.keyboard.press('j');
  await expect(body(page).getByText('Line 10.')).toBeInViewport();
  await page.keyboard.press('Space');
  await expect(heading(page, 'Long')).not.toBeInViewport();
  await page.keyboard.press('Shift+Space');
  await expect(heading(page, 'Long')).toBeInViewport();

  await page.keyboard.press('#');
  await expect(dialogButton(page, 'Delete')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('?');
  await expect(dialogButton(page, 'Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await button(page, 'Mute “Default”').click();
  await expect(page.getByRole('menu')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('menu')).toBeHidden();

  await body(page).getByText('Line 2.').click();
  await page.keyboard.press('j');
  await expect(heading(page, 'Short')).toBeVisible();
  await ops.call(deleteMessage, { params: short });
  await expect(page.getByText('Not in your inbox')).toBeVisible();
  await page.keyboard.press('k');
  await expect(heading(page, 'Long')).toBeVisible();
});

test('nothing fails in silence: the inbox warns while its server is away', async ({ page, world, openConsole }) => {
  await openConsole('/inbox?filter=unread');
  const [caughtUp, warning] = [page.getByText("You're all caught up"), page.getByText("Can't reach the server")];
  await expect(caughtUp).toBeVisible();
  await world.restart({
    async whileDown() {
      await expect(warning).toBeVisible();
      await expect(caughtUp).toBeHidden();
    },
  });
  await expect(warning).toBeHidden();
  await expect(caughtUp).toBeVisible();
});
