import { getAccount } from '@multipush/contract/account';
import { startTwilio } from '../../fakes/twilio.ts';
import { button, choose, dialogButton, expect, expectAccessible, field, heading, section, test } from './fixture.ts';

test.use({ worldOptions: { fakes: { sms: startTwilio } } });

async function prove(page, sender) {
  await dialogButton(page, 'Send code').click();
  await expect.poll(() => sender.sent).toHaveLength(1);
  await field(page, '6-digit code').fill(sender.sent[0].text.match(/\b\d{6}\b/)[0]);
}

test('the theme and the language outlast a reload', async ({ page, openConsole }) => {
  const ops = await openConsole('/account');
  await choose(page, 'Dark');
  await choose(page, '简体中文');
  await expect.poll(async () => (await ops.call(getAccount)).language).toBe('zh');
  await page.reload();
  await expect(heading(page, '账号')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('a sign-in method is linked and another unlinked, and the last one stays', async ({
  page,
  world,
  openConsole,
}) => {
  await openConsole('/account');
  await button(page, 'Link Phone').click();
  await field(page, 'Phone number').fill('other@example.com');
  await dialogButton(page, 'Send code').click();
  await expect(page.getByText('Must be a phone number')).toBeVisible();
  await field(page, 'Phone number').fill('+86 138 0013 8000');
  await prove(page, world.sms);
  await dialogButton(page, 'Link').click();
  await expect(section(page, 'Sign-in methods')).toContainText('+8613800138000');
  await button(page, 'Unlink Email').click();
  await dialogButton(page, 'Unlink').click();
  await expect(button(page, 'Link Email')).toBeVisible();
  await expect(button(page, 'Unlink Phone')).toBeHidden();
});

test('removing a device ends its sign-in', async ({ page, world, openConsole }) => {
  const phone = await openConsole('/account', { as: await world.signInOnPhone() });
  await button(page, 'Remove Pixel 9').click();
  await dialogButton(page, 'Remove').click();
  await expect(section(page, 'Devices')).not.toContainText('Pixel 9');
  expect((await phone.request(getAccount)).status).toBe(401);
});

test('a deletion takes a code, and signing in again offers to cancel it', async ({ page, world, openConsole }) => {
  const ops = await openConsole('/account');
  await button(page, 'Delete account').click();
  await prove(page, world.smtp);
  await dialogButton(page, 'Delete account').click();
  await expect(heading(page, 'Sign in to Multipush')).toBeVisible();
  await expect(ops.send({ title: 'Too late' })).rejects.toThrow('401');

  await page.goto('about:blank');
  await openConsole('/account', { as: ops });
  await expect(heading(page, 'This account is being deleted')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel deletion').click();
  await expect(heading(page, 'Account')).toBeVisible();
});
