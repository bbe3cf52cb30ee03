import { getAccount } from '@multipush/contract/account';
import { listDevices } from '@multipush/contract/devices';
import { sendMessage } from '@multipush/contract/send';
import { startAliyunSms } from '../fakes/aliyun-sms.ts';
import { button, dialogButton, expect, expectAccessible, openTab, test } from './fixture.ts';
import { loseNextAnswer } from './lose-answer.ts';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const choose = (page, group, name) =>
  page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
const codeField = (page) => page.getByLabel('6-digit code');
const expectSignedOut = (page) => expect(heading(page, 'Sign in to Multipush')).toBeVisible();

async function openRow(page, name) {
  await openTab(page, 'Account');
  await page.getByRole('button', { name }).click();
}

test('Account says who is signed in, keeps dark mode over a restart, and leads to the server and the policy', async ({
  page,
  world,
  openApp,
}) => {
  const ops = await openApp();
  await openTab(page, 'Account');
  await expect(page.getByText(ops.address)).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Dark mode', 'Dark');
  await expectAccessible(page);
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  await openRow(page, 'Server');
  await expect(page.getByLabel('Server address')).toHaveValue(world.url);
  await dialogButton(page, 'Close').click();
  await openRow(page, 'Privacy policy');
  await expect(heading(page, 'Crash reports')).toBeVisible();
  await expectAccessible(page);
});

test.describe('in Shanghai', () => {
  test.use({ timezoneId: 'Asia/Shanghai' });

  test('the language changes at once, and is saved without the time zone, after a retry if need be', async ({
    page,
    context,
    openApp,
  }) => {
    const ops = await openApp();
    await openTab(page, 'Account');
    await context.setOffline(true);
    await choose(page, 'Language', '简体中文');
    await expect(page.getByText('已在本机切换，但未能保存到账号。')).toBeVisible();

    await context.setOffline(false);
    await button(page, '重试').click();
    await expect.poll(() => ops.call(getAccount)).toMatchObject({ language: 'zh', timeZone: 'UTC' });
  });

  test("the account can take this device's time zone", async ({ page, openApp }) => {
    const ops = await openApp();
    await openRow(page, 'Switch to Asia/Shanghai');
    await expect(page.getByText('Switch to')).toBeHidden();
    expect(await ops.call(getAccount)).toMatchObject({ timeZone: 'Asia/Shanghai' });
  });
});

test('an app in another language than the account says so, and offers to change that', async ({ page, openApp }) => {
  const ops = await openApp({ language: 'zh' });
  await openTab(page, '账号');
  await expect(page.getByText('发给你的验证码和系统通知使用 English。')).toBeVisible();
  await button(page, '改为简体中文').click();
  await expect(page.getByText('使用 English')).toBeHidden();
  await expect.poll(() => ops.call(getAccount)).toMatchObject({ language: 'zh' });
});

test('closing the Server sheet while it connects changes nothing', async ({ page, world, openApp }) => {
  const ops = await openApp();
  const other = await world.addServer();
  const asked = new Promise<any>((resolve) => void page.route(`${other}/api/server`, resolve));
  await openRow(page, 'Server');
  await page.getByLabel('Server address').fill(other);
  await button(page, 'Connect').click();
  const held = await asked;
  await dialogButton(page, 'Close').click();
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().startsWith(other)),
    held.continue(),
  ]);

  await openRow(page, 'Server');
  await expect(page.getByLabel('Server address')).toHaveValue(world.url);
  expect((await ops.call(listDevices)).items).toHaveLength(2);
});

test('a password is set and deletes the account, which is said even if the answer is lost', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openRow(page, 'Sign-in methods');
  await button(page, 'Set a password').click();
  await page.getByLabel('New password').fill('correct horse battery');
  await button(page, 'Save').click();
  await expect(page.getByText('Password saved')).toBeVisible();

  await button(page, 'Back').click();
  await openRow(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse battery');
  await loseNextAnswer(page, '/api/account/deletion');
  await button(page, 'Delete account').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText('Your account is being deleted. To keep it, sign in before')).toBeVisible();
});

test.describe('with SMS', () => {
  test.use({ worldOptions: { fakes: { sms: startAliyunSms } } });

  test('a phone is linked by its code, after which the email can go and the phone cannot', async ({
    page,
    world,
    openApp,
  }) => {
    const ops = await openApp();
    await openRow(page, 'Sign-in methods');
    await expect(button(page, 'Unlink Email')).toBeDisabled();
    await expectAccessible(page);

    await button(page, 'Change Email').click();
    await page.getByRole('textbox', { name: 'Email' }).fill('138 0013 8000');
    await button(page, 'Send code').click();
    await expect(page.getByRole('alert')).toHaveText('Must be an email address');
    await dialogButton(page, 'Close').click();

    await button(page, 'Link Phone').click();
    await page.getByLabel('Phone number').fill('other＠example.com');
    await button(page, 'Send code').click();
    await expect(page.getByRole('alert')).toHaveText('Must be a phone number');
    await page.getByLabel('Phone number').fill('138');
    await button(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText('a phone number with its country code');
    await page.getByLabel('Phone number').fill('138 0013 8000');
    await button(page, 'Send code').click();
    await expect(page.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
    const { code } = world.sms.sent[0].params;
    await codeField(page).fill(code === '000000' ? '111111' : '000000');
    await dialogButton(page, 'Link').click();
    await expect(page.getByRole('alert')).toContainText('That code is wrong');
    await expectAccessible(page);
    await codeField(page).fill(code);
    await dialogButton(page, 'Link').click();

    await button(page, 'Unlink Email').click();
    await dialogButton(page, 'Unlink').click();
    await expect(button(page, 'Unlink Phone')).toBeDisabled();
    expect(await ops.call(getAccount)).toMatchObject({ methods: ['phone'], phone: '+8613800138000' });
  });
});

test('Remove signs the other device out at once', async ({ page, browser, openApp }) => {
  const ops = await openApp();
  await openRow(page, 'Devices');
  await expect(page.getByText('This device')).toBeVisible();
  await using other = await browser.newPage();
  await openApp({ as: ops, page: other });

  await expect(button(page, 'Remove Web app (2)')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove Web app (2)').click();
  await dialogButton(page, 'Remove').click();
  await expectSignedOut(other);
  await expect(button(page, 'Remove Web app (2)')).toBeHidden();
});

test('Sign out asks first, and then ends the device on the server', async ({ page, openApp }) => {
  const ops = await openApp();
  await openRow(page, 'Sign out');
  await dialogButton(page, 'Sign out').click();
  await expectSignedOut(page);
  await expect.poll(async () => (await ops.call(listDevices)).items).toHaveLength(1);
});

test('deletion takes a code and a confirmation, and signing in again offers to cancel it', async ({
  page,
  world,
  openApp,
}) => {
  const ops = await openApp();
  await ops.send({ title: 'Still here' });
  await openRow(page, 'Delete account');
  await button(page, 'Send code').click();
  await expect(codeField(page)).toBeVisible();
  await codeField(page).fill(world.smtp.sent[0].text.slice(0, 6));
  await expectAccessible(page);
  await button(page, 'Delete account').click();
  await dialogButton(page, 'Cancel').click();
  expect(await ops.call(getAccount)).toMatchObject({ status: 'active' });

  await button(page, 'Delete account').click();
  await dialogButton(page, 'Delete').click();
  await expectSignedOut(page);
  expect(await ops.script.request(sendMessage, { body: { title: 'Too late' } })).toMatchObject({ status: 401 });

  await openApp({ as: ops });
  await expect(heading(page, 'This account is being deleted')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel deletion').click();
  await expect(page.getByText('Still here')).toBeVisible();
});
