import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MINUTE } from '@multipush/server/outside/clock';
import { connectSms } from '@multipush/server/outside/sms/connect';
import { noticeTitle, plainTitle } from '@multipush/server/outside/sms/notice-title';
import { SmsSettings } from '@multipush/server/outside/sms/settings';
import { signAliyun, signTencent } from '@multipush/server/outside/sms/signatures';
import { LINK, startAliyunSms } from '../fakes/aliyun-sms.ts';
import { startTencentSms } from '../fakes/tencent-sms.ts';
import { startTwilio } from '../fakes/twilio.ts';
import { closeAfterTest, faultsIn, smsRig } from './rig.ts';

const KEY = { id: 'testId', secret: 'testSecret' };
const ABROAD = '+14155550100';

describe('Aliyun', () => {
  test('signs as its SDK does', () => {
    const params = {
      TemplateParam: '{"title":"db (a*b) down~"}',
      PhoneNumbers: '13800138000',
      SignName: '测试',
      TemplateCode: 'SMS_1',
    };
    const call = { host: 'dysmsapi.aliyuncs.com', action: 'SendSms', params, now: Date.UTC(2027, 0), nonce: 'nonce-1' };
    expect(signAliyun(KEY, call).headers.authorization).toBe(
      'ACS3-HMAC-SHA256 Credential=testId,SignedHeaders=host;x-acs-action;x-acs-content-sha256;x-acs-date;x-acs-signature-nonce;x-acs-version,Signature=c34d9042ec089cefdbdcc4a673201c188a8af1eb19c23d9960c1366bc83e4524',
    );
  });

  test('fills the template of each kind', async () => {
    const { fake, send, sendCode } = await smsRig(startAliyunSms, { SMS_SIGN_NAME: '【多推】' });
    await sendCode();
    await send({ title: '【告警】db1.example.com (a*b) 宕机', to: '+85251234567' });
    await sendCode(ABROAD);
    expect(fake.sent).toEqual([
      { to: '13800138000', template: 'SMS_CODE', params: { code: '482913' } },
      { to: '85251234567', template: 'SMS_NOTICE', params: { title: '告警 db1 (a*b) 宕机' } },
      { to: ABROAD, template: 'SMS_CODE', params: { code: '482913' } },
    ]);
  });

  test('a title whose symbols are refused goes again as words alone', async () => {
    const { fake, send } = await smsRig(startAliyunSms);
    expect(await send({ title: '🔥 load>9.5 #7 找13800138000' })).toMatchObject({ kind: 'delivered' });
    expect(fake.sent).toMatchObject([{ params: { title: 'load大于9.5 7 找尾号8000' } }]);
  });

  test('a template may have no variables', async () => {
    const { fake, send } = await smsRig(startAliyunSms, {
      SMS_NOTICE_TEMPLATE: 'SMS_FIXED',
      SMS_NOTICE_VARIABLES: 'none',
    });
    await send();
    expect(fake.sent[0].params).toEqual({});
  });

  test('its verification service sends codes to the mainland, and nothing else', async () => {
    const changes = { ALIYUN_SMS_SERVICE: 'verification', SMS_CODE_TEMPLATE: '100001', SMS_NOTICE_TEMPLATE: undefined };
    const { fake, sender, send, sendCode } = await smsRig(startAliyunSms, changes);
    expect(sender.kinds).toEqual(['code']);
    expect(await sendCode()).toEqual({ kind: 'delivered', providerMessageId: '1^0' });
    expect([await sendCode(ABROAD), await send()]).toMatchObject([{ kind: 'rejected' }, { kind: 'rejected' }]);
    expect(fake.sent).toEqual([{ to: '13800138000', template: '100001', params: { code: '482913', min: '5' } }]);
  });

  test('a daily limit fails at once', async () => {
    const { send } = await smsRig(startAliyunSms);
    for (let count = 0; count < 50; count += 1) await send();
    expect(await send()).toMatchObject({
      kind: 'rejected',
      reason: { code: 'quota_spent', providerCode: 'isv.BUSINESS_LIMIT_CONTROL' },
    });
  });

  test('a refusal never repeats the code', async () => {
    const { fake, sendCode } = await smsRig(startAliyunSms);
    fake.answerOnce({ json: { Code: 'isv.INVALID_PARAMETERS', Message: 'Bad value 482913' } });
    expect((await sendCode()).reason).toEqual({
      code: 'refused',
      provider: 'Aliyun',
      providerCode: 'isv.INVALID_PARAMETERS',
      providerText: 'Bad value [hidden]',
    });
  });
});

describe('Tencent Cloud', () => {
  test('signs as its SDK does, with the UTC day', () => {
    const body =
      '{"PhoneNumberSet":["+8613800138000"],"SmsSdkAppId":"1400000000","SignName":"测试","TemplateId":"1","TemplateParamSet":["123456"]}';
    expect(signTencent(KEY, { host: 'sms.tencentcloudapi.com', body, now: 1_798_747_200_000 }).authorization).toBe(
      'TC3-HMAC-SHA256 Credential=testId/2026-12-31/sms/tc3_request, SignedHeaders=content-type;host, Signature=66480937cfab46480c245fa0ea7064c362ce0c64b7cb1d4c917545c566835e35',
    );
  });

  test('gives variables in the order of the setting', async () => {
    const { fake, sendCode } = await smsRig(startTencentSms, { SMS_CODE_VARIABLES: 'minutes, code' });
    await sendCode();
    expect(fake.sent).toEqual([{ to: '+8613800138000', template: '1001', params: ['5', '482913'] }]);
  });

  test('a title that is too long for the account goes again as six characters', async () => {
    const { fake, send } = await smsRig(startTencentSms);
    expect(await send({ title: '[数据库主库宕机] db1' })).toMatchObject({ kind: 'delivered' });
    expect(fake.sent).toMatchObject([{ params: ['数据库主库宕'] }]);
  });

  test('an hourly limit fails at once', async () => {
    const { send, advance } = await smsRig(startTencentSms);
    for (let count = 0; count < 5; count += 1) {
      await send();
      advance(MINUTE);
    }
    expect(await send()).toMatchObject({
      kind: 'rejected',
      reason: { providerCode: expect.stringContaining('OneHourLimit') },
    });
  });

  test.each([
    ['InternalError.Timeout', 'retry'],
    ['InternalError.SigVerificationFail', 'rejected'],
  ])('%s gives %s', async (Code, kind) => {
    const { fake, send } = await smsRig(startTencentSms);
    fake.answerOnce({ json: { Response: { Error: { Code } } } });
    expect(await send()).toMatchObject({ kind });
  });
});

describe('Twilio', () => {
  test('sends from a messaging service, and drops links only for China', async () => {
    const { fake, send } = await smsRig(startTwilio, (twilio) => ({ TWILIO_FROM: twilio.messagingService }));
    await send({ title: 'Down', body: 'https://example.com/m/1', to: ABROAD });
    await send({ title: 'Down', body: 'https://example.com/m/1' });
    expect(fake.sent.map(({ text }) => text)).toEqual(['Down\nhttps://example.com/m/1', 'Down example']);
  });

  test('beside a mainland provider, it takes the other numbers', async () => {
    const twilio = closeAfterTest(await startTwilio({ now: Date.now }));
    const { fake: aliyun, sendCode } = await smsRig(startAliyunSms, twilio.settings);
    await sendCode();
    await sendCode(ABROAD);
    expect([aliyun.sent, twilio.sent]).toMatchObject([[{ to: '13800138000' }], [{ to: ABROAD }]]);
  });
});

describe('a notice title', () => {
  test.each([
    ['见https://example.com/a?b=1请处理', '见 example 请处理'],
    ['10.0.0.7:9100 down', 'IP尾号7 down'],
    ['node-10.0.0.7 down', 'node- IP尾号7 down'],
    ['fd00::7 at 12:30:45', 'IP尾号7 at 12:30:45'],
    ['www.example.com down', 'example down'],
    ['api.example.com/v1 500', 'api 500'],
    ['v1.2.3 load 9.5', 'v1.2.3 load 9.5'],
    ['https://shop.example.com 无法访问', 'shop 无法访问'],
    ['http://[fd00::7]:80/ 或 http://10.0.0.5/', 'IP尾号7 或 IP尾号5'],
    ['【】', '-'],
    ['回电 +86 138-0013-8000', '回电 尾号8000'],
    ['订单 2027138001380001', '订单 2027138001380001'],
    ['一二三四五六七八九十一二三四五六七八👨‍👩‍👧', '一二三四五六七八九十一二三四五六七八…'],
  ])('%s becomes %s', (title, cleaned) => expect(noticeTitle(title, 20)).toBe(cleaned));

  test.each([
    ['冷库 -18℃', '冷库 负18度'],
    ['冷库-18.5°C', '冷库负18.5度'],
    ['剩余 <5%，节点-1', '剩余 小于5 节点 1'],
    ['余额≤-20, db-1 -> 2', '余额不超过负20 db 1 2'],
    ['【生产】-3号机 超出20度-25度', '生产 3号机 超出20度 25度'],
    ['10.0.0.107 宕机', 'IP尾号107 宕机'],
    ['10.0.0.107 的数据库主从复制已经中断十分钟', '的数据库主从复制已经中断十分钟'],
    ['温度-18℃ 【冷库】-5℃', '温度负18度 冷库 负5度'],
    ['db1.example.com：5分钟无响应', 'db1 5分钟无响应'],
    ['见 https://h.com/d?from=-1h&token=abc', '见 h'],
    ['exit != 0, load>8', 'exit 不等于 0 load大于8'],
    ['一二三四五六七八九十一二三四五六七八 1000', '一二三四五六七八九十一二三四五六七八'],
  ])('%s keeps its meaning in words alone, as %s', (title, words) => expect(plainTitle(title, 20)).toBe(words));

  test('is always one that a provider accepts', async () => {
    const unit = fc.constantFrom(
      'http',
      '://',
      'a',
      'example',
      '.com',
      '.',
      '10.0.0.1',
      '1',
      ':',
      '/',
      '-',
      '_',
      ' ',
      '【',
      '警',
      '🔥',
    );
    const property = fc.property(fc.string({ unit, maxLength: 12 }), (title) => {
      const cleaned = noticeTitle(title, 20);
      expect(cleaned).toMatch(/^.{1,20}$/);
      expect(cleaned).not.toMatch(LINK);
    });
    await fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

describe('settings', () => {
  const aliyun = {
    ALIYUN_SMS_ACCESS_KEY_ID: 'a',
    ALIYUN_SMS_ACCESS_KEY_SECRET: 'b',
    SMS_SIGN_NAME: 'c',
    SMS_CODE_TEMPLATE: 'd',
  };
  const tencent = { TENCENT_SMS_SECRET_ID: 'a', TENCENT_SMS_SECRET_KEY: 'b', TENCENT_SMS_APP_ID: 'c' };

  test.each([
    [['ALIYUN_SMS_ACCESS_KEY_SECRET', 'SMS_SIGN_NAME', 'SMS_CODE_TEMPLATE'], { ALIYUN_SMS_ACCESS_KEY_ID: 'a' }],
    [['TWILIO_ACCOUNT_SID', 'TWILIO_FROM'], { TWILIO_AUTH_TOKEN: 'a' }],
    [['TENCENT_SMS_SECRET_ID'], { ...aliyun, ...tencent }],
    [['SMS_CODE_VARIABLES'], { ...aliyun, SMS_CODE_VARIABLES: 'minutes' }],
    [['SMS_NOTICE_VARIABLES'], { ...aliyun, SMS_NOTICE_VARIABLES: 'name=body' }],
    [['SMS_CODE_TEMPLATE'], { SMS_CODE_TEMPLATE: 'a' }],
  ])('name the fault in %j', (names, settings) => {
    expect(faultsIn(SmsSettings, settings).map((fault) => fault.split(':')[0])).toEqual(names);
  });

  test('without any there is no sender', () => {
    expect(connectSms(SmsSettings.parse({}), {})).toBeUndefined();
  });
});
