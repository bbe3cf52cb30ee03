import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { reasonSentence } from '@multipush/contract/reasons/word';
import { HOUR } from '@multipush/server/outside/clock';
import { startAliyunSms } from '../fakes/aliyun-sms.ts';
import { startApns } from '../fakes/apns.ts';
import { startFcm } from '../fakes/fcm.ts';
import { startJpush } from '../fakes/jpush.ts';
import { startTencentSms } from '../fakes/tencent-sms.ts';
import { startTwilio } from '../fakes/twilio.ts';
import { startWebPush } from '../fakes/web-push.ts';
import { emailRig, pushRig, smsRig } from './rig.ts';

const WRONG = 'not-the-right-secret';
const newKey = (type, options) =>
  generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });
const otherPushService = await startWebPush({ now: Date.now });
await otherPushService.close();

async function sendUntilRefused(send) {
  for (let count = 0; count < 1000; count += 1) {
    const outcome = await send();
    if (outcome.kind !== 'delivered') return outcome;
  }
}

const senders = [
  {
    name: 'SMTP',
    open: emailRig,
    wrongSecret: ({ settings }) => ({ SMTP_URL: settings.SMTP_URL.replace(/:[\w-]+@/, `:${WRONG}@`) }),
    refusal: '535',
    throttle: ({ fake, send }) => {
      fake.refuseOnce(451, '4.7.1 Slow down');
      return send();
    },
  },
  {
    name: 'Aliyun',
    open: (changes) => smsRig(startAliyunSms, changes),
    wrongSecret: { ALIYUN_SMS_ACCESS_KEY_SECRET: WRONG },
    refusal: 'SignatureDoesNotMatch',
    throttle: ({ sendCode }) => sendUntilRefused(sendCode),
  },
  {
    name: 'Tencent Cloud',
    open: (changes) => smsRig(startTencentSms, changes),
    wrongSecret: { TENCENT_SMS_SECRET_KEY: WRONG },
    refusal: 'AuthFailure.SignatureFailure',
    shownTitle: 'Disk a',
  },
  {
    name: 'Twilio',
    open: (changes) => smsRig(startTwilio, changes),
    wrongSecret: { TWILIO_AUTH_TOKEN: WRONG },
    refusal: '20003',
  },
  {
    name: 'APNs',
    open: (changes) => pushRig('apns', startApns, changes),
    wrongSecret: { APNS_KEY: newKey('ec', { namedCurve: 'P-256' }) },
    refusal: 'InvalidProviderToken',
  },
  {
    name: 'FCM',
    open: (changes) => pushRig('fcm', startFcm, changes),
    wrongSecret: ({ settings }) => {
      const account = {
        ...JSON.parse(settings.FCM_SERVICE_ACCOUNT),
        private_key: newKey('rsa', { modulusLength: 2048 }),
      };
      return { FCM_SERVICE_ACCOUNT: JSON.stringify(account) };
    },
    refusal: 'invalid_grant',
  },
  {
    name: 'Web Push',
    open: (changes) => pushRig('webpush', startWebPush, changes),
    wrongSecret: otherPushService.settings,
    refusal: '403',
    // The protocol gives a reply's body no meaning.
    afterUnreadableBody: 'delivered',
  },
  {
    name: 'JPush',
    open: (changes) => pushRig('jpush', startJpush, changes),
    wrongSecret: { JPUSH_MASTER_SECRET: WRONG },
    refusal: '1004',
  },
];

function expectFailure(outcome, kind, { settings, token }) {
  expect(outcome.kind).toBe(kind);
  expect(reasonSentence(outcome.reason)).toMatch(/^\P{C}{10,300}$/u);
  const secrets = Object.keys(settings).filter((name) => /SECRET|KEY|TOKEN|ACCOUNT|URL/.test(name));
  for (const secret of [WRONG, token ?? WRONG, '93% used', ...secrets.map((name) => settings[name])]) {
    expect(JSON.stringify(outcome.reason)).not.toContain(secret);
  }
}

describe.each(senders)('$name', (sender) => {
  const { open, wrongSecret, refusal, afterUnreadableBody = 'retry' } = sender;
  const { throttle = ({ send }) => sendUntilRefused(send) } = sender;

  test('delivers a message once', async () => {
    const { fake, send } = await open();
    expect(await send()).toMatchObject({ kind: 'delivered' });
    expect(fake.sent).toHaveLength(1);
    expect(JSON.stringify(fake.sent)).toContain(sender.shownTitle ?? 'Disk almost full');
  });

  test('fits 50,000 Chinese characters to what the provider takes', async () => {
    const { fake, send } = await open();
    expect(await send({ title: '磁盘告警'.repeat(25), body: '空间不足，'.repeat(10_000) })).toMatchObject({
      kind: 'delivered',
    });
    expect(JSON.stringify(fake.sent)).toContain('磁盘告警');
  });

  test("a wrong secret is rejected with the provider's code", async () => {
    const rig = await open(wrongSecret);
    const outcome = await rig.send();
    expectFailure(outcome, 'rejected', rig);
    expect(reasonSentence(outcome.reason)).toContain(refusal);
    expect(rig.fake.sent).toEqual([]);
  });

  test('a throttled send is tried again, and goes through hours later', async () => {
    const rig = await open();
    expectFailure(await throttle(rig), 'retry', rig);
    rig.advance(13 * HOUR);
    expect(await rig.send()).toMatchObject({ kind: 'delivered' });
  });

  test('a provider that hangs is left when the signal aborts', async () => {
    const { fake, send } = await open();
    const deadline = new AbortController();
    fake.misbehave('hang');
    const outcome = send({ signal: deadline.signal });
    await vi.waitUntil(() => fake.calls?.length ?? fake.connections(), { timeout: 30_000, interval: 5 });
    deadline.abort();
    expect(await outcome).toMatchObject({ kind: 'retry', reason: { code: 'timeout' } });

    fake.misbehave(undefined);
    expect(await send()).toMatchObject({ kind: 'delivered' });
  });

  test.each([
    ['reset', 'retry'],
    ['error', 'retry'],
    ['garbage', afterUnreadableBody],
    ['endless', afterUnreadableBody],
  ])('%s gives %s, and the next send is unharmed', async (mode, kind) => {
    const rig = await open();
    rig.fake.misbehave(mode);
    const outcome = await rig.send();
    expect(outcome.kind).toBe(kind);
    if (kind === 'retry') expectFailure(outcome, kind, rig);

    rig.fake.misbehave(undefined);
    expect(await rig.send()).toMatchObject({ kind: 'delivered' });
  });
});
