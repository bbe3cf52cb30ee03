import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { listDevices, removeDevice } from '@multipush/contract/devices';
import { createRecoveryLink } from '@multipush/server/features/sign-in/links';
import { launchCameraPhone } from '../camera.ts';
import { openTab } from '../fixture.ts';
import { body, row } from '../inbox-page.ts';
import { loseNextAnswer } from '../lose-answer.ts';
import { button, expect, expectAccessible, field, heading, railLink, test } from './fixture.ts';

const qr = (page) => page.getByRole('img', { name: 'Sign-in QR code' });
const signInTitle = (page) => heading(page, 'Sign in to Multipush');

async function agree(page, url) {
  await page.goto(url);
  await button(page, 'Agree and continue').click();
}

async function enterOperatorCode(page, world, address) {
  await page.getByLabel(/^Email/).fill(address);
  await field(page, '6-digit code').fill(await world.admin('sign-in-code', address));
  await page.keyboard.press('Enter');
}

test('acceptance 10: a scan that is confirmed signs the page in, and the same code is then expired', async ({
  page,
  world,
  openApp,
}) => {
  await agree(page, world.url);
  await using phone = await launchCameraPhone();
  await phone.pointAt(await qr(page).screenshot());
  const ops = await openApp({ page: phone.page });
  await openTab(phone.page, 'Account');
  const scanner = phone.page.getByRole('button', { name: 'QR Scanner' });

  await scanner.click();
  await expect(phone.page.getByText(/^Sign in to web console on Chrome\/\w+\?$/)).toBeVisible();
  await expect(page.getByText('Tap Confirm on your phone.')).toBeVisible();
  await button(phone.page, 'Confirm').click();
  await railLink(page, 'Account').click();
  await expect(page.getByText(ops.address).first()).toBeVisible();

  await scanner.click();
  await expect(phone.page.getByText('QR expired, refresh on the web page')).toBeVisible();
});

test('an expired QR code is replaced without a reload', async ({ page, world }) => {
  await agree(page, world.url);
  const first = await qr(page).innerHTML();
  await world.advance({ seconds: 121 });
  await expect.poll(() => qr(page).innerHTML()).not.toBe(first);
});

test('after the policy, an emailed code signs in with a cookie that scripts cannot read', async ({ page, world }) => {
  await page.goto(`${world.url}/#/tokens`);
  await button(page, 'Privacy policy').click();
  await expect(heading(page, 'Who holds your data')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(qr(page)).toBeHidden();
  await button(page, 'Agree and continue').click();

  await field(page, 'Email').fill('ops@example.com');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /^Resend in/ })).toBeDisabled();
  await expect.poll(() => world.smtp.sent).toHaveLength(1);
  const [code] = world.smtp.sent[0].text.match(/\d{6}/);
  await field(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(field(page, '6-digit code')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await field(page, '6-digit code').fill(code);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Token & Docs')).toBeVisible();
  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
});

test.describe('with no way to send codes', () => {
  test.use({ worldOptions: { settings: { SMTP_URL: undefined, MAIL_FROM: undefined, SIGN_UP: 'closed' } } });

  test("an operator's code signs in", async ({ page, world }) => {
    await agree(page, world.url);
    await button(page, 'Use a code').click();
    await expect(page.getByText("This server can't send codes.")).toBeVisible();
    await enterOperatorCode(page, world, 'ops@example.com');
    await expect(heading(page, 'Get Started')).toBeVisible();
  });
});

test('several tabs sign in, receive, read and sign out together', async ({ page, context, world }) => {
  const ops = await world.signIn();
  await agree(page, `${world.url}/#/inbox`);
  const other = await context.newPage();
  await other.goto(`${world.url}/#/inbox`);
  await expect(qr(other)).toBeVisible();
  await page.bringToFront();
  await button(page, 'I already have a code').click();
  await enterOperatorCode(page, world, ops.address);

  await expect(heading(other, 'Inbox')).toBeVisible();
  await ops.send({ title: 'Disk full' });
  await expect(other).toHaveTitle('(1) Inbox · Multipush');
  await row(page, 'Disk full').click();
  await expect(other).toHaveTitle('Inbox · Multipush');

  await railLink(page, 'Account').click();
  await button(page, 'Sign out').click();
  await expect(signInTitle(other)).toBeVisible();
  await button(page, 'I already have a code').click();
  await enterOperatorCode(page, world, 'colleague@example.com');
  await expect(other.getByText('No messages yet')).toBeVisible();
});

test('a browser that is removed from the devices is signed out at once, and told why', async ({
  page,
  openConsole,
}) => {
  const ops = await openConsole('/inbox');
  const { id } = (await ops.call(listDevices)).items.find(({ isCurrent }) => !isCurrent);
  await ops.call(removeDevice, { params: { id } });
  await expect(page.getByText('This device was removed from your account')).toBeVisible();
});

test('a recovery link sets a password despite a lost answer, and the fifth wrong one shows the lock', async ({
  page,
  world,
}) => {
  const ops = await world.signIn();
  await page.goto((await createRecoveryLink(world.parts, ops.id)).url);
  await expect(field(page, 'Email or phone number')).toHaveValue(ops.address);
  await field(page, 'Password').fill('correct horse battery');
  await loseNextAnswer(page, '/api/auth/link');
  await button(page, 'Agree and sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Agree and sign in').click();

  await railLink(page, 'Account').click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('correct horse battery');
  await field(page, 'New password').fill('another password');
  await button(page, 'Save').click();
  await button(page, 'Sign out').click();
  await field(page, 'Email').fill(ops.address);
  await button(page, 'Use a password').click();
  await field(page, 'Password').fill('correct horse battery');
  for (let attempt = 0; attempt < 5; attempt++) {
    await Promise.all([page.waitForResponse('**/api/auth/password/cookie'), button(page, 'Sign in').click()]);
  }
  await expect(page.getByText('Too many wrong passwords. Try again in 15 minutes')).toBeVisible();
});

/** Serves the world under /push, and nothing else. */
async function startProxy({ url }) {
  const strays = [];
  const inner = (path) => path.match(/^\/push(\/.*)/)?.[1] ?? (strays.push(path) && '/stray');
  const proxy = createServer((from, reply) => {
    const { method, headers } = from;
    const to = request(url + inner(from.url), { method, headers, agent: false }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    from.pipe(to).on('error', () => reply.destroy());
  }).on('upgrade', (from, socket) => {
    const to = connect(Number(new URL(url).port), '127.0.0.1');
    const headers = Object.entries(from.headers).map((header) => header.join(': '));
    to.write([`GET ${inner(from.url)} HTTP/1.1`, ...headers, '\r\n'].join('\r\n'));
    pipeline(socket, to, socket, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${proxy.address().port}/push/`, strays, close: () => void proxy.close() };
}

test('the console works under a sub-path, live connection included', async ({ page, world }) => {
  const proxy = await world.startFake(startProxy);
  const ops = await world.signIn();
  await agree(page, `${proxy.url}#/inbox`);
  await button(page, 'I already have a code').click();
  await enterOperatorCode(page, world, ops.address);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await ops.send({ title: 'Disk full', content: 'db-1' });
  await row(page, 'Disk full').click();
  await expect(body(page).getByText('db-1')).toBeVisible();
  expect(proxy.strays).toEqual([]);
});
