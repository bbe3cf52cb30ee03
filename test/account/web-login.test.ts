import { expect } from 'vitest';
import { getAccount } from '@multipush/contract/account';
import { listDevices } from '@multipush/contract/devices';
import { signOut } from '@multipush/contract/sign-in';
import * as routes from '@multipush/contract/web-login';
import { createClient } from '../world/client.ts';
import { test } from '../world/fixture.ts';

const CHROME_ON_MAC =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';
const EXPIRED = { status: 410, body: { code: 'qr_expired', message: 'QR expired, refresh on the web page' } };

async function showCode(world) {
  const browser = createClient(world.url, () => ({ origin: world.url, 'user-agent': CHROME_ON_MAC }));
  const { id, secret } = await browser.call(routes.startWebLogin);
  const code = { params: { id: routes.webLoginIdIn(routes.webLoginQr(id)) } };
  const collect = (more = {}) => browser.request(routes.collectWebLogin, { ...code, body: { secret }, ...more });
  return { code, collect, status: async () => (await collect()).body.status };
}

async function approve(phone, code) {
  await phone.call(routes.scanWebLogin, code);
  await phone.call(routes.confirmWebLogin, code);
}

test('a scan and a confirmation sign the browser in, once', async ({ world }) => {
  const phone = await world.signIn();
  const { code, collect, status } = await showCode(world);
  expect(await status()).toBe('waiting');
  expect(await phone.call(routes.scanWebLogin, code)).toEqual({ clientInfo: 'Chrome/macOS' });
  expect(await status()).toBe('scanned');
  await phone.call(routes.confirmWebLogin, code);
  expect(await phone.request(routes.scanWebLogin, code)).toMatchObject(EXPIRED);

  const answers = await Promise.all([collect(), collect(), collect()]);
  const cookies = answers.flatMap(({ headers }) => headers.getSetCookie());
  expect(cookies).toHaveLength(1);
  const browser = createClient(world.url, () => ({ cookie: cookies[0].split(';')[0] }));
  expect(await browser.call(getAccount)).toMatchObject({ id: phone.id });
  expect((await phone.call(listDevices)).items.map(({ name }) => name)).toContain('Chrome/macOS');
  expect(await status()).toBe('expired');

  // A phone that lost the answer to its confirmation asks again.
  await phone.call(routes.confirmWebLogin, code);
  expect(await status()).toBe('expired');
});

test('a second browser that saw the code cannot collect the sign-in, nor spoil it', async ({ world }) => {
  const { code, collect, status } = await showCode(world);
  const other = await world.anyone.call(routes.startWebLogin);
  await approve(await world.signIn(), code);

  for (const secret of ['', code.params.id, other.secret]) {
    const { body, headers } = await collect({ body: { secret } });
    expect([body, headers.getSetCookie()]).toEqual([{ status: 'expired', user: null }, []]);
  }
  expect(await collect({ headers: { origin: 'https://example.com' } })).toMatchObject({ status: 403 });
  expect(await status()).toBe('confirmed');
});

test('only the phone that scanned first can confirm or cancel', async ({ world }) => {
  const phone = await world.signIn();
  const { code, status } = await showCode(world);
  expect(await phone.request(routes.confirmWebLogin, code)).toMatchObject(EXPIRED);
  await phone.call(routes.scanWebLogin, code);

  for (const other of [await world.signIn(), await world.signIn({ address: phone.address })]) {
    for (const route of [routes.scanWebLogin, routes.confirmWebLogin, routes.cancelWebLogin]) {
      expect(await other.request(route, code)).toMatchObject(EXPIRED);
    }
  }
  await approve(phone, code);
  expect(await status()).toBe('confirmed');
});

test('a code lasts 120 seconds, and a confirmation in its last second still arrives', async ({ world }) => {
  const phone = await world.signIn();
  const [unseen, scanned, justInTime] = [await showCode(world), await showCode(world), await showCode(world)];
  await world.advance({ seconds: 119 });
  await phone.call(routes.scanWebLogin, scanned.code);
  await approve(phone, justInTime.code);

  await world.advance({ seconds: 1 });
  expect(await phone.request(routes.scanWebLogin, unseen.code)).toMatchObject(EXPIRED);
  expect(await phone.request(routes.confirmWebLogin, scanned.code)).toMatchObject(EXPIRED);
  expect([await unseen.status(), await justInTime.status()]).toEqual(['expired', 'confirmed']);
});

test('Cancel ends the code, as does signing out before the browser collects', async ({ world }) => {
  const phone = await world.signIn();
  const [cancelled, abandoned] = [await showCode(world), await showCode(world)];
  await phone.call(routes.scanWebLogin, cancelled.code);
  await phone.call(routes.cancelWebLogin, cancelled.code);
  expect(await phone.request(routes.confirmWebLogin, cancelled.code)).toMatchObject(EXPIRED);
  await approve(phone, abandoned.code);
  await phone.call(signOut);
  expect([await cancelled.status(), await abandoned.status()]).toEqual(['expired', 'expired']);
});

test('one network may start 120 logins a minute', async ({ world }) => {
  await Promise.all(Array.from({ length: 120 }, () => world.anyone.call(routes.startWebLogin)));
  expect(await world.anyone.request(routes.startWebLogin)).toMatchObject({ status: 429, body: { retryAfter: 60 } });
  await world.advance({ minutes: 1 });
  expect(await world.anyone.request(routes.startWebLogin)).toMatchObject({ status: 200 });
});
