import { expect, test } from 'vitest';
import { listProviders, testProvider } from '@multipush/contract/operator';
import { settingNames } from '@multipush/server/settings/settings';
import { refusal } from '../account/proofs.ts';
import { startAliyunVoice } from '../fakes/aliyun-sms.ts';
import { startApple } from '../fakes/apple.ts';
import { startClawBot } from '../fakes/clawbot.ts';
import { startFcm } from '../fakes/fcm.ts';
import { startOidcProvider } from '../fakes/oidc.ts';
import { startQq } from '../fakes/qq.ts';
import { startSentry } from '../fakes/sentry.ts';
import { startTwilio } from '../fakes/twilio.ts';
import { startWeChatSignIn } from '../fakes/wechat-sign-in.ts';
import { startWeChat } from '../fakes/wechat.ts';
import { worldWith } from '../world/fixture.ts';
import { actsSeenBy, operatorOf } from './scene.ts';

const ADDRESSES = { smtp: 'ops@example.com', aliyun: '138 0013 8000', twilio: '+8613900139000' };

const tryOut = (ops, provider, address = ADDRESSES[provider.replace('-voice', '')]) =>
  ops.request(testProvider, { params: { provider }, body: { address } });

test('a provider that is not set up names the settings that it lacks, and cannot be tested', async () => {
  const ops = await operatorOf(await worldWith({}));
  const { items } = await ops.call(listProviders);
  expect(items.filter(({ isSetUp }) => isSetUp).map(({ id }) => id)).toEqual(['webpush', 'smtp']);
  expect(items.find(({ id }) => id === 'jpush').missing).toEqual(['JPUSH_APP_KEY', 'JPUSH_MASTER_SECRET']);
  expect(settingNames).toEqual(expect.arrayContaining(items.flatMap(({ missing }) => missing)));

  expect(await tryOut(ops, 'oidc')).toMatchObject(refusal('method_unavailable'));
  expect((await tryOut(ops, 'webpush')).body).toEqual({ result: 'no_device' });
  expect((await tryOut(ops, 'smtp', '13800138000')).body.message).toBe('address: must be an email address');
});

test('each test makes a real call, and tells good settings from refused ones', async () => {
  const fakes = {
    fcm: startFcm,
    aliyun: startAliyunVoice,
    twilio: startTwilio,
    sentry: startSentry,
    wechat: startWeChat,
    qq: startQq,
    clawbot: startClawBot,
    oidc: startOidcProvider,
    apple: startApple,
    'wechat-sign-in': startWeChatSignIn,
  };
  const world = await worldWith({ fakes });
  const push = { provider: 'fcm', token: world.fcm.register() };
  const ops = await operatorOf(world, { device: { name: 'Pixel 9', platform: 'android', push } });
  const senders = ['smtp', 'fcm', 'aliyun', 'twilio', 'sentry'];
  const providers = ['smtp', ...Object.keys(fakes)];

  for (const id of providers) {
    expect.soft((await tryOut(ops, id)).body, id).toEqual({ result: senders.includes(id) ? 'sent' : 'reached' });
  }
  for (const id of senders) expect.soft(world[id].sent, id).toHaveLength(1);
  for (const id of ['aliyun', 'twilio']) {
    providers.push(`${id}-voice`);
    expect.soft([(await tryOut(ops, `${id}-voice`)).body, world[id].sent.length], id).toEqual([{ result: 'sent' }, 2]);
  }
  expect(await actsSeenBy(ops)).toContain(`${ops.address} test_provider twilio`);

  const wrong = 'not-the-right-one';
  const secrets = ['ALIYUN_SMS_ACCESS_KEY_SECRET', 'TWILIO_AUTH_TOKEN', 'WECHAT_OA_SECRET', 'QQ_BOT_SECRET'];
  secrets.push('ALIYUN_VOICE_ACCESS_KEY_SECRET', 'OIDC_CLIENT_SECRET', 'APPLE_TEAM_ID', 'WECHAT_SIGN_IN_SECRET');
  const settings = Object.fromEntries(secrets.map((name) => [name, wrong]));
  settings.SENTRY_DSN = world.environment.SENTRY_DSN.replace(/\w+@/, 'wrong@');
  settings.SMTP_URL = world.environment.SMTP_URL.replace(/\/\/(.*@)?/, `//ops:${wrong}@`);
  for (const id of ['fcm', 'clawbot']) world[id].misbehave('error');
  await world.restart({ settings });
  await world.advance({ minutes: 1 });

  for (const id of providers) {
    const { body } = await tryOut(ops, id);
    expect.soft(body, id).toMatchObject({ result: 'failed', error: expect.any(String) });
    expect.soft(JSON.stringify(body), id).not.toContain(wrong);
  }
  expect((await tryOut(ops, 'oidc')).body.error).toContain('OIDC_CLIENT_SECRET');
  expect(JSON.stringify(await ops.call(listProviders))).not.toContain(wrong);
});
