import { listDevices, removeDevice } from '@multipush/contract/devices';
import type { Route } from '@playwright/test';
import { startAliyunSms } from '../fakes/aliyun-sms.ts';
import { startWorld } from '../world/world.ts';
import { button, expect, expectAccessible, test } from './fixture.ts';
import { expectTitles } from './inbox-page.ts';

const codeField = (page) => page.getByLabel('6-digit code');
const inboxHeading = (page) => page.getByRole('heading', { name: 'Inbox' });

async function enterCode(page, code) {
  await codeField(page).fill(code);
  await button(page, 'Sign in').click();
}

async function requestMailedCode(page, world) {
  await page.getByLabel('Email').fill(' Ops@Example.COM ');
  await button(page, 'Send code').click();
  await expect.poll(() => world.smtp.sent).toHaveLength(1);
  const [code] = world.smtp.sent[0].text.match(/\d{6}/);
  return { code, wrongCode: code === '000000' ? '111111' : '000000' };
}

test('a mailed code signs in once and registers the device, after an inline error for a wrong one', async ({
  page,
  world,
  openSignIn,
}) => {
  await openSignIn();
  const { code, wrongCode } = await requestMailedCode(page, world);
  await expect(page.getByText('If Ops@Example.COM can sign in here, a code should arrive')).toBeVisible();
  await enterCode(page, wrongCode);
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired. Check it, or get a new one.');
  await expectAccessible(page);

  const held: Route[] = [];
  await page.route('**/api/auth/verify', (route) => held.push(route));
  await codeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  for (let press = 0; press < 3; press++) await codeField(page).press('Enter');
  await expect.poll(() => held).not.toHaveLength(0);
  await held[0].continue();
  await expect(inboxHeading(page)).toBeVisible();
  expect(held).toHaveLength(1);
  const ops = await world.signIn({ address: 'ops@example.com' });
  expect((await ops.call(listDevices)).items).toContainEqual(
    expect.objectContaining({ name: expect.stringContaining('Web app'), platform: 'web' }),
  );
});

test('resending waits 60 seconds', async ({ page, world, openSignIn }) => {
  await page.clock.install();
  await openSignIn();
  await requestMailedCode(page, world);
  await expect(page.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();

  await world.advance({ seconds: 60 });
  await page.clock.fastForward(60_000);
  await button(page, 'Resend code').click();
  await expect.poll(() => world.smtp.sent).toHaveLength(2);
});

test('five wrong codes lock sign-in for 15 minutes', async ({ page, world, openSignIn }) => {
  await page.clock.install();
  await openSignIn({ theme: 'dark' });
  const { wrongCode } = await requestMailedCode(page, world);
  for (let attempt = 0; attempt < 5; attempt++) {
    await Promise.all([page.waitForResponse('**/api/auth/verify'), enterCode(page, wrongCode)]);
  }
  await expect(page.getByText('Sign-in is locked for 15 minutes.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeDisabled();
  await expect(page.getByText(/Resend in|a code should arrive/)).toHaveCount(0);
  await expect(button(page, 'Resend code')).toBeDisabled();
  await expectAccessible(page);

  await page.clock.fastForward('15:00');
  await expect(button(page, 'Sign in')).toBeEnabled();
});

test('an unreachable server is said to be so, and the address stays typed', async ({ page, context, openSignIn }) => {
  await openSignIn();
  await page.getByLabel('Email').fill('ops@example.com');
  await context.route('**/api/**', (route) => route.abort());
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");
  await expect(page.getByLabel('Email')).toHaveValue('ops@example.com');
});

test('another server is used only once it has answered', async ({ page, world, openSignIn }) => {
  const notMultipush = await world.startReceiver();
  const other = await startWorld();
  try {
    await openSignIn();
    await page.getByRole('button', { name: 'Server:' }).click();
    await page.getByLabel('Server address').fill(notMultipush.url);
    await button(page, 'Connect').click();
    await expect(page.getByRole('alert')).toContainText('No Multipush server answered there');
    await expectAccessible(page);

    await page.getByLabel('Server address').fill(`${other.url}/app/`);
    await button(page, 'Connect').click();
    await expect(button(page, `Server: ${other.url}`)).toBeVisible();
    await page.getByLabel('Email').fill('ops@example.com');
    await button(page, 'I already have a code').click();
    await enterCode(page, await other.admin('sign-in-code', 'ops@example.com'));
    await expect(inboxHeading(page)).toBeVisible();
  } finally {
    await other.close();
  }
});

test('two tabs renew one sign-in without ending it', async ({ page, context, world, openApp }) => {
  const ops = await openApp();
  const second = await context.newPage();
  await second.goto(page.url());

  const sent: string[] = [];
  for (const title of ['First', 'Second']) {
    await world.advance({ minutes: 20 });
    await ops.send({ title });
    sent.unshift(title);
    await expectTitles(page, sent);
    await expectTitles(second, sent);
  }
});

test('a device that is removed elsewhere returns to Sign-In, is told why, and keeps no message', async ({
  page,
  context,
  world,
  openApp,
}) => {
  const ops = await openApp();
  await ops.send({ title: 'Private' });
  await expectTitles(page, ['Private']);

  await button(page, 'Mark all read').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  const { id } = (await ops.call(listDevices)).items.find(({ name }) => name === 'Web app');
  await ops.call(removeDevice, { params: { id } });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('This device was removed from your account')).toBeVisible();
  await page.getByLabel('Email').fill(ops.address);

  await context.route('**/api/messages?*', (route) => route.abort());
  await button(page, 'I already have a code').click();
  await enterCode(page, await world.admin('sign-in-code', ops.address));
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await expectTitles(page, []);
});

test.describe('with SMS', () => {
  test.use({ worldOptions: { fakes: { sms: startAliyunSms } } });

  test('a phone number signs in', async ({ page, world, openSignIn }) => {
    await openSignIn();
    await page.getByLabel('Email or phone number').fill('138 0013 8000');
    await button(page, 'Send code').click();
    await expect.poll(() => world.sms.sent).toHaveLength(1);
    await enterCode(page, world.sms.sent[0].params.code);
    await expect(inboxHeading(page)).toBeVisible();
  });
});

test.describe('with no way to send codes', () => {
  test.use({ worldOptions: { settings: { SMTP_URL: undefined, MAIL_FROM: undefined, SIGN_UP: 'closed' } } });

  test("an operator's code signs in", async ({ page, world, openSignIn }) => {
    await openSignIn();
    await button(page, 'Use a code').click();
    await expect(page.getByText("This server can't send codes.")).toBeVisible();
    await page.getByLabel('Email or phone number').fill('ops@example.com');
    await enterCode(page, await world.admin('sign-in-code', 'ops@example.com'));
    await expect(inboxHeading(page)).toBeVisible();
  });
});
