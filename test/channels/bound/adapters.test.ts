import { describe } from 'vitest';
import { startAliyunSms, startAliyunVoice } from '../../fakes/aliyun-sms.ts';
import { startClawBot } from '../../fakes/clawbot.ts';
import { startQq } from '../../fakes/qq.ts';
import { startTwilio } from '../../fakes/twilio.ts';
import { startWeChat } from '../../fakes/wechat.ts';
import { adapterSuite } from '../adapter-suite.ts';
import { bindAddress, bindByQr, bindClawBot, bindingOf, eventually } from './binding.ts';

adapterSuite({
  channel: 'wechat',
  world: { fakes: { wechat: startWeChat } },
  setUp: (user, fake, world) => bindByQr(bindingOf(world, user, 'wechat'), fake),
  refuse: (fake) => fake.answerOnce({ json: { errcode: 49999, errmsg: `refused ${fake.secrets().at(-1)}` } }),
  refusal: '49999',
  throttle: (fake) => fake.answerOnce({ json: { errcode: 45011, errmsg: 'api minute-quota reach limit' } }),
  throttledSeconds: 60,
  secrets: (fake) => fake.secrets().map((secret) => secret.slice(0, 30)),
});

/** With a device, since the notice of a failure would otherwise be texted through the same provider. */
const bindingNumberFor = (channel: string) => async (user, fake, world) => {
  await world.signInOnPhone({ address: user.address });
  await bindAddress(bindingOf(world, user, channel), fake, '13800138000');
};

for (const [channel, start] of Object.entries({ sms: startAliyunSms, voice: startAliyunVoice }))
  adapterSuite({
    channel,
    world: { fakes: { [channel]: start } },
    setUp: bindingNumberFor(channel),
    refuse: (fake) => fake.answerOnce({ json: { Code: 'isv.AMOUNT_NOT_ENOUGH', Message: '账户余额不足' } }),
    refusal: 'isv.AMOUNT_NOT_ENOUGH 账户余额不足',
    throttle: (fake) => fake.answerOnce({ json: { Code: 'isv.BUSINESS_LIMIT_CONTROL', Message: '触发分钟级流控' } }),
    throttledSeconds: 60,
    secrets: (fake) => [fake.settings.ALIYUN_SMS_ACCESS_KEY_SECRET],
    longText: 'cut',
  });

describe('through Twilio', () =>
  adapterSuite({
    channel: 'voice',
    world: { fakes: { voice: startTwilio } },
    setUp: bindingNumberFor('voice'),
    refuse: (fake) =>
      fake.answerOnce({
        status: 400,
        json: { code: 21215, message: `Geo permissions of ${fake.settings.TWILIO_ACCOUNT_SID}` },
      }),
    refusal: 'Twilio refused the call (21215',
    throttle: (fake) => fake.answerOnce({ status: 429, json: { code: 20429, message: 'Too Many Requests' } }),
    secrets: ({ settings }) => [settings.TWILIO_ACCOUNT_SID, settings.TWILIO_AUTH_TOKEN],
    longText: 'cut',
  }));

adapterSuite({
  channel: 'email',
  fake: 'smtp',
  async setUp(user, fake, world) {
    await bindAddress(bindingOf(world, user, 'email'), fake, 'ops@example.com');
    // Ends the connection that carried the code, so that the next one is the delivery's.
    fake.misbehave(undefined);
    await eventually(fake.connections).toBe(0);
  },
  refuse: (fake) => fake.refuseOnce(550, '5.1.1 No such mailbox'),
  refusal: '550 5.1.1 No such mailbox',
  throttle: (fake) => fake.refuseOnce(451, '4.7.1 Slow down'),
  secrets: (fake) => [new URL(fake.settings.SMTP_URL).password],
  longText: 'whole',
  isHolding: (fake) => fake.connections() > 0,
});

adapterSuite({
  channel: 'qq',
  world: { fakes: { qq: startQq } },
  setUp: (user, fake, world) => bindByQr(bindingOf(world, user, 'qq'), fake),
  refuse: (fake) =>
    fake.answerOnce({ status: 202, json: { code: 304023, message: 'push message is waiting for audit' } }),
  refusal: '304023',
  throttle: (fake) => fake.answerOnce({ status: 400, json: { code: 100017, err_code: 40023001 } }),
  throttledSeconds: 60,
  secrets: (fake) => fake.secrets(),
});

adapterSuite({
  channel: 'clawbot',
  world: { fakes: { clawbot: startClawBot } },
  async setUp(user, fake, world) {
    await bindClawBot(bindingOf(world, user, 'clawbot'), fake);
    // Once its next poll is held, only sends meet what the suite has the fake do.
    await eventually(() => fake.callsTo('getupdates')).toHaveLength(2);
  },
  refuse: (fake) => fake.answerOnce({ json: { ret: -2, errmsg: 'prepare failed' } }),
  refusal: '(-2)',
  throttle: (fake) => fake.answerOnce({ status: 429, headers: { 'retry-after': '20' } }),
  throttledSeconds: 20,
  secrets: (fake) => fake.secrets(),
});
