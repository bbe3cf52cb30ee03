import { mkdtempDisposableSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '@multipush/server/outside/clock';
import { fitPayload } from '@multipush/server/outside/push/provider';
import { PushSettings } from '@multipush/server/outside/push/settings';
import { startApns } from '../fakes/apns.ts';
import { startFcm } from '../fakes/fcm.ts';
import { startJpush } from '../fakes/jpush.ts';
import { startWebPush } from '../fakes/web-push.ts';
import { closeAfterTest, faultsIn, MESSAGE_ID, pushRig } from './rig.ts';

const FAKES = { apns: startApns, fcm: startFcm, webpush: startWebPush, jpush: startJpush };
const open = (provider, ...rest) => pushRig(provider, FAKES[provider], ...rest);
const alert = { title: 'Disk almost full', body: '93% used' };

async function sendAtEachPriority(provider) {
  const { fake, send } = await open(provider);
  for (const priority of ['low', 'normal', 'high', 'urgent']) await send({ priority });
  return fake.sent;
}

function saved(contents) {
  const folder = mkdtempDisposableSync(join(tmpdir(), 'multipush-'));
  onTestFinished(() => folder.remove());
  writeFileSync(join(folder.path, 'key'), contents);
  return join(folder.path, 'key');
}

test.each(Object.keys(FAKES))('a device that %s has dropped is gone', async (provider) => {
  const { fake, sender, token, send } = await open(provider);
  expect(new Set(sender.providers)).toEqual(new Set([provider, 'webpush']));
  fake.unregister(token);
  expect(await send()).toMatchObject({ kind: 'gone' });
});

test('a device whose provider has no settings is not gone', async () => {
  const { send } = await open('jpush');
  expect(await send({ provider: 'apns' })).toEqual({
    kind: 'rejected',
    reason: { code: 'channel_unavailable', provider: 'apns' },
  });
});

test('any text fits a payload, cut between graphemes and only when it must be', async () => {
  const graphemes = ['a', '"', '\\', '\u0001', '警', '👨‍👩‍👧', '🇨🇳'];
  const text = fc.string({ unit: fc.constantFrom(...graphemes), maxLength: 60, size: 'max' });
  const property = fc.property(text, text, fc.integer({ min: 100, max: 900 }), (title, body, maxBytes) => {
    const fitted = fitPayload({ title, body }, maxBytes, (fields) => fields);
    const bytes = Buffer.byteLength(JSON.stringify(fitted));
    expect(bytes).toBeLessThanOrEqual(maxBytes);
    expect(fitted.body === body || bytes > maxBytes - 18).toBe(true);
    for (const { segment } of new Intl.Segmenter().segment(fitted.body)) expect([...graphemes, '…']).toContain(segment);
  });
  await fc.assert(property, { seed: 1 });
});

test("a picture's address reaches the app's native code whole, beside the longest text", async () => {
  const [apns, fcm, picture] = [await open('apns'), await open('fcm'), `https://example.com/${'a'.repeat(970)}.png`];
  for (const { send } of [apns, fcm]) await send({ picture, body: '满'.repeat(5000) });
  expect(apns.fake.sent[0].payload).toMatchObject({ aps: { 'mutable-content': 1 }, picture });
  expect(JSON.parse(fcm.fake.sent[0].data.body)).toEqual({ messageId: MESSAGE_ID, picture });
});

describe('APNs', () => {
  test('carries the badge and the message id, and rings for all but low priority', async () => {
    const sent = await sendAtEachPriority('apns');
    expect(sent[1].payload).toEqual({
      aps: { alert, badge: 3, sound: 'default', 'interruption-level': 'active' },
      body: { messageId: MESSAGE_ID },
    });
    expect(sent.map(({ headers, payload }) => [headers['apns-priority'], payload.aps['interruption-level']])).toEqual([
      ['5', 'passive'],
      ['10', 'active'],
      ['10', 'time-sensitive'],
      ['10', 'time-sensitive'],
    ]);
  });

  test('a burst shares one token, which is renewed within the hour', async () => {
    const { fake, send, advance } = await open('apns');
    for (let round = 0; round < 4; round += 1) {
      await Promise.all(Array.from({ length: 10 }, () => send()));
      advance(25 * MINUTE);
    }
    expect(fake.sent).toHaveLength(40);
    expect(new Set(fake.sent.map(({ headers }) => headers.authorization)).size).toBe(2);
  });

  test('two processes each keep a token and a connection of their own, and neither is throttled', async () => {
    const { fake, token, send } = await open('apns');
    const other = await open('apns', fake.settings);
    for (const sendFrom of [send, other.send, send, other.send]) await sendFrom({ token });
    expect(fake.sent).toHaveLength(4);
    expect(new Set(fake.calls.map(({ headers, remotePort }) => headers.authorization + remotePort)).size).toBe(2);
  });

  test('a token that Apple calls expired is replaced', async () => {
    const { fake, send, advance } = await open('apns');
    await send();
    advance(30 * MINUTE);
    fake.answerOnce({ status: 403, json: { reason: 'ExpiredProviderToken' } });
    expect([await send(), await send()]).toMatchObject([{ kind: 'retry' }, { kind: 'delivered' }]);
    expect(fake.sent[1].headers.authorization).not.toBe(fake.sent[0].headers.authorization);
  });

  test('a sandbox device is sent to the sandbox host', async () => {
    const production = closeAfterTest(await startApns({ now: Date.now }));
    const { send } = await open('apns', { APNS_URL: production.url });
    expect(await send({ environment: 'sandbox' })).toMatchObject({ kind: 'delivered' });
    expect(production.calls).toEqual([]);
  });

  test('a device that registered again after its removal is kept', async () => {
    const { fake, token, send, clock } = await open('apns');
    fake.unregister(token);
    expect(await send({ registeredAt: new Date(clock.now() + MINUTE) })).toEqual({
      kind: 'retry',
      reason: { code: 'unknown_device', provider: 'APNs', providerCode: 'Unregistered' },
    });
  });

  test('a connection that cannot be opened says why', async () => {
    const { send } = await open('apns', ({ url }) => ({ APNS_URL: url.replace('http', 'https') }));
    expect(await send()).toEqual({
      kind: 'retry',
      reason: expect.objectContaining({ code: expect.toBeOneOf(['tls_failed', 'connection_closed']) }),
    });
  });

  test('a wrong bundle id keeps the device', async () => {
    const { send } = await open('apns', { APNS_BUNDLE_ID: 'com.example.other' });
    expect(await send()).toEqual({
      kind: 'rejected',
      reason: expect.objectContaining({ providerCode: 'DeviceTokenNotForTopic' }),
    });
  });

  test.each([
    ['a file', saved],
    ['one line', (pem) => pem.replaceAll('\n', '\\n')],
  ])('the key may be given as %s', async (_form, write) => {
    const { send } = await open('apns', ({ settings }) => ({ APNS_KEY: write(settings.APNS_KEY) }));
    expect(await send()).toMatchObject({ kind: 'delivered' });
  });
});

describe('FCM', () => {
  test('sends the data that expo-notifications draws, at high priority unless low', async () => {
    const sent = await sendAtEachPriority('fcm');
    expect(sent[1].data).toMatchObject({ title: alert.title, message: alert.body, tag: MESSAGE_ID, badge: '3' });
    expect(JSON.parse(sent[1].data.body)).toEqual({ messageId: MESSAGE_ID });
    expect(sent.map(({ android }) => android.priority)).toEqual(['NORMAL', 'HIGH', 'HIGH', 'HIGH']);
    expect(sent.map(({ data }) => data.channelId)).toEqual(['normal', 'normal', 'high', 'urgent']);
  });

  test('a burst shares one access token, and a revoked one is replaced within the attempt', async () => {
    const { fake, send } = await open('fcm');
    await Promise.all([send(), send(), send()]);
    fake.revokeAccessTokens();
    await Promise.all([send(), send(), send()]);
    expect(fake.sent).toHaveLength(6);
    expect(fake.calls.filter(({ url }) => url.pathname === '/token')).toHaveLength(2);
  });

  test.each(['garbage', 'endless', 'error'])('%s after the token was granted is tried again', async (mode) => {
    const { fake, send } = await open('fcm');
    await send();
    fake.misbehave(mode);
    expect(await send()).toEqual({
      kind: 'retry',
      reason: expect.objectContaining({ code: 'no_usable_answer', provider: 'FCM' }),
    });
  });

  test('the 404 of a wrong project keeps the device', async () => {
    const { send } = await open('fcm', ({ settings }) => ({
      FCM_SERVICE_ACCOUNT: saved(settings.FCM_SERVICE_ACCOUNT.replace('example-project', 'other-project')),
    }));
    expect(await send()).toEqual({ kind: 'rejected', reason: expect.objectContaining({ providerCode: 'NOT_FOUND' }) });
  });
});

describe('Web Push', () => {
  test("reads Edge's and Apple's own ways to refuse", async () => {
    const { fake, send } = await pushRig('webpush', startWebPush);
    for (const [reply, outcome] of [
      [
        { status: 406, headers: { 'retry-after': '900' } },
        { kind: 'retry', reason: { code: 'throttled' }, afterMs: 900_000 },
      ],
      [
        { headers: { 'x-wns-notificationstatus': 'channelThrottled' } },
        { kind: 'retry', reason: { code: 'throttled' } },
      ],
      [{ headers: { 'x-wns-status': 'dropped' } }, { kind: 'retry', reason: { code: 'dropped' } }],
      [{ status: 410, headers: { 'x-wns-status': 'dropped' } }, { kind: 'gone' }],
      [{ status: 201, headers: { 'x-wns-status': 'received' } }, { kind: 'delivered' }],
      [
        { status: 403, json: { reason: 'BadJwtToken' } },
        { kind: 'rejected', reason: { setting: 'WEB_PUSH_CONTACT' } },
      ],
    ]) {
      fake.answerOnce(reply);
      expect(await send()).toMatchObject(outcome);
    }
  });

  test.each(['admin@nas.local', 'https://192.168.1.7'])(
    'a contact of %s gives way to one that Apple takes',
    async (WEB_PUSH_CONTACT) => {
      const { send } = await pushRig('webpush', startWebPush, { WEB_PUSH_CONTACT });
      expect(await send()).toEqual({ kind: 'delivered' });
    },
  );

  test('the browser decrypts the message, which is urgent unless low', async () => {
    const sent = await sendAtEachPriority('webpush');
    expect(sent[3].message).toEqual({
      ...alert,
      messageId: MESSAGE_ID,
      priority: 'urgent',
      badge: 3,
      reportKey: expect.any(String),
    });
    expect(sent.map(({ urgency }) => urgency)).toEqual(['normal', 'high', 'high', 'high']);
  });

  test('an endpoint on a private address is not called', async () => {
    const { fake, send } = await open('webpush', {}, []);
    expect(await send()).toEqual({ kind: 'rejected', reason: { code: 'address_not_public' } });
    expect(fake.calls).toEqual([]);
  });

  test('a subscription that cannot be used is gone', async () => {
    const { token, send } = await open('webpush');
    const badKeys = JSON.stringify({ ...JSON.parse(token), keys: { p256dh: 'AAAA', auth: 'AAAA' } });
    for (const unusable of ['not JSON', '{}', badKeys])
      expect(await send({ token: unusable })).toMatchObject({ kind: 'gone' });
  });
});

describe('JPush', () => {
  test("sends a system message that opens the app, over the operator's vendor channels", async () => {
    const channels = { huawei: { distribution: 'secondary_push' } };
    const { fake, send } = await open('jpush', { JPUSH_VENDOR_CHANNELS: JSON.stringify(channels) });
    expect(await send({ body: '' })).toEqual({ kind: 'delivered', providerMessageId: '18014398509481985' });
    expect(fake.sent[0]).toMatchObject({
      notification: { android: { alert: alert.title, intent: { url: `multipush://message/${MESSAGE_ID}` } } },
      options: { classification: 1, third_party_channel: channels },
    });
  });

  test('names the notification channel of its priority', async () => {
    const channels = (await sendAtEachPriority('jpush')).map(({ notification }) => notification.android.channel_id);
    expect(channels).toEqual(['normal', 'normal', 'high', 'urgent']);
  });

  test("generic text keeps a message's words from JPush", async () => {
    const { fake, send } = await open('jpush', { JPUSH_GENERIC_TEXT: '你有一条新消息' });
    await send();
    expect(fake.sent[0].notification.android).toMatchObject({ title: 'Multipush', alert: '你有一条新消息' });
  });
});

describe('settings', () => {
  test('half a provider is refused by naming the rest', () => {
    expect(faultsIn(PushSettings, { APNS_KEY_ID: 'a', APNS_TEAM_ID: 'b', JPUSH_APP_KEY: 'c' })).toEqual([
      'APNS_KEY: must be set, since APNS_KEY_ID is',
      'APNS_BUNDLE_ID: must be set, since APNS_KEY_ID is',
      'JPUSH_MASTER_SECRET: must be set, since JPUSH_APP_KEY is',
    ]);
  });

  test.each(['APNS_KEY', 'FCM_SERVICE_ACCOUNT', 'WEB_PUSH_PRIVATE_KEY', 'JPUSH_VENDOR_CHANNELS'])(
    'an unreadable %s is named and not quoted',
    (name) => {
      expect(faultsIn(PushSettings, { [name]: '{hunter2' })).toEqual([
        expect.stringMatching(`^${name}: must (?!.*hunter2)`),
      ]);
    },
  );

  test.each([0, 1])('a Web Push private key of all %is does not match the public key', async (byte) => {
    const { settings } = closeAfterTest(await startWebPush({ now: Date.now }));
    const mismatched = { ...settings, WEB_PUSH_PRIVATE_KEY: Buffer.alloc(32, byte).toString('base64url') };
    expect(faultsIn(PushSettings, mismatched)).toEqual([
      'WEB_PUSH_PUBLIC_KEY: does not belong to WEB_PUSH_PRIVATE_KEY',
    ]);
  });
});
