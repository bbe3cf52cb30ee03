import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ClawBotSettings, trustedBase } from '@multipush/server/settings/clawbot';
import { qqSigner } from '@multipush/server/channels/qq/callback';
import { isSignedByWeChat, openCallback } from '@multipush/server/channels/wechat/callback';
import { fillTemplate } from '@multipush/server/channels/wechat/template';
import { TemplateField } from '@multipush/server/settings/wechat';
import { readSettings } from '@multipush/server/settings/settings';
import { compose, parseBody } from '@multipush/render';
import { signAsQq } from '../../fakes/qq.ts';
import { encrypt } from '../../fakes/wechat-callbacks.ts';

test('ClawBot keeps the underscores that WeChat would take for italics', () => {
  const written = (content: string) =>
    compose(
      { body: parseBody({ content, contentType: 'markdown' }), params: {} },
      {
        flavor: 'clawbot',
        limit: { max: 4000, unit: 'utf16' },
        fullUrl: 'https://example.com',
        labels: { full: '', open: '' },
      },
    );
  expect(written('report_final_v2.pdf')).toBe('`report_final_v2.pdf`');
  expect(written('db_1 is down')).toBe('db_1 is down');
  expect(written('https://example.com/a_b_c')).toBe('[https://example.com/a_b_c](https://example.com/a_b_c)');
});

describe('vectors from wechat-crypto and @wecom/crypto', () => {
  const keys = {
    token: 'exampleToken',
    appId: 'wx0123456789abcdef',
    aesKey: 'abcdefghijklmnopqrstuvwxyz0123456789ABCDEFG',
  };
  const query = {
    timestamp: '1700000000',
    nonce: '987654321',
    signature: 'dbd2b914fe0f6a32f1e9292add9a071991c92ab7',
    msg_signature: 'f2e5beb0ee3f534506ed5a67162777ab4982ff36',
  };
  const xml = '<xml><Hi>你好</Hi></xml>';
  const encrypted =
    'Q3stYC6hdFzMh9T8HCvyDNCJWuhQyX6/RDK/g0u3NMyHdKvBOT3dtFVvBDZscwrbza1bXO3DsGL5CSvMvWpdU/2Cwq4SWENte4QRoDl7GG3Drbpc9MU3hW8fQMboNMFr';
  const body = `<xml><Encrypt>${encrypted}</Encrypt></xml>`;

  test('the signature', () => expect(isSignedByWeChat(keys, query)).toBe(true));

  test('the cipher, in the server and in the fake', async () => {
    expect(await openCallback(keys, query, body)).toBe(xml);
    expect(encrypt(keys, xml, Buffer.from('0123456789abcdef'))).toBe(encrypted);
  });
});

describe("vectors from QQ's Node SDK", () => {
  const [secret, timestamp] = ['exampleSecret123', '1700000000'];

  test('the answer to a check of the address', () => {
    expect(qqSigner(secret).sign(timestamp, 'PlainToken0123456789')).toBe(
      '5526ee1cad04d0d5869209b3ad62e668b6ba7aec53b5b80a0e05d1908008003f7849db5861fa74208c0095fc347c36a33bd9374dde578c3822deab55a07cc405',
    );
  });

  test("an event's signature, in the server and in the fake", async () => {
    const body = '{"op":0,"id":"e1","t":"FRIEND_ADD","d":{"openid":"U1"}}';
    const signature =
      'e211ba4d8f36ff1ea31018c864a0b89001a16caaa426424b9a7b0c0ba934890d95a8938cb088de3b3adabb79a46f1f594c9ac110902d3d698a0ce64dc74fa605';
    expect(qqSigner(secret).verifies(timestamp, Buffer.from(body), signature)).toBe(true);
    expect(await signAsQq(secret, timestamp + body)).toBe(signature);
  });
});

describe("a WeChat template's fields", () => {
  const letter: any = {
    messageId: '019b7e3c-52f1-7c3a-9d41-0a1b2c3d4e5f',
    title: '🔥 磁盘\n告警 👩‍💻',
    content: '# db-1\n\nThe **data** volume is at 91%',
    contentType: 'markdown',
    params: { host: 'db-1 主库', used: '91.5%' },
    priority: 'urgent',
    createdAt: new Date('2027-01-01T16:30:00Z'),
    timeZone: 'Asia/Shanghai',
  };
  const fill = (field: string, changes = {}) =>
    Object.values(fillTemplate([TemplateField.parse(field)], { ...letter, ...changes }))[0].value;

  test.for([
    ['thing1=title', '磁盘 告警'],
    ['thing2=content', 'db-1 The data volum…'],
    ['time3=time', '2027-01-02 00:30'],
    ['phrase4=priority', '紧急'],
    ['character_string5=id', '019b7e3c52f17c3a9d410a1b2c3d4e5f'],
    ['character_string6=params.host', 'db-1'],
    ['number7=params.used', '91.5'],
    ['const8=text:服务告警', '服务告警'],
    ['keyword1=params.constructor', '-'],
  ])('%s gives %s', ([field, value]) => expect(fill(field)).toBe(value));

  test.for([
    ['amount1', '已支付 ¥1,299.50元。', '¥1299.50元'],
    ['amount1', '订单 202701020030001 共 88 元', '88'],
    ['number1', '新增 1,200 单', '1200'],
    ['car_number1', '车辆 粤A·8Z888 已入场', '粤A8Z888'],
    ['car_number1', '粤a8z888挂', '粤A8Z888挂'],
    ['short_thing1', '磁盘空间不足', '磁盘空间…'],
  ])('%s takes from %s only %s', ([name, title, value]) => expect(fill(`${name}=title`, { title })).toBe(value));

  test('keep their rules whatever the text', async () => {
    const rules = {
      thing1: /^[^\p{Cc}\p{Cs}\p{Extended_Pictographic}]{1,20}$/u,
      character_string2: /^[!-~]{1,32}$/,
      number3: /^(?=.{1,32}$)\d+(\.\d+)?$/,
      phrase4: /^\p{Script=Han}{1,5}$/u,
      short_thing6: /^[^\p{Cc}\p{Cs}\p{Extended_Pictographic}]{1,5}$/u,
      amount7: /^\p{Sc}?\d{1,10}(\.\d+)?元?$/u,
      car_number8: /^(?=.{1,8}$)\p{Script=Han}?[A-Za-z\d]+\p{Script=Han}?$/u,
      phone_number5: /^[\d+-]{1,17}$/,
    };
    const texts = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 80 }),
      fc.stringMatching(/^[\d. \n\x85告🔥]{0,80}$/u),
    );
    const keepsRules = fc.property(texts, (title) => {
      for (const [name, rule] of Object.entries(rules)) expect(fill(`${name}=title`, { title })).toMatch(rule);
    });
    await fc.assert(keepsRules, { seed: 1, numRuns: 500 });
  });
});

test.for([
  ['https://sz.ilinkai.weixin.qq.com/', 'https://sz.ilinkai.weixin.qq.com'],
  ['https://ilink.example.com', 'https://ilink.example.com'],
  ['http://ilinkai.weixin.qq.com', 'https://ilinkai.weixin.qq.com'],
  ['http://sz.ilinkai.weixin.qq.com', undefined],
  ['https://a.weixin.qq.com.example.com', undefined],
  ['https://a.weixin.qq.com@example.com', undefined],
  ['https://example.com/.weixin.qq.com', undefined],
  ['not an address', undefined],
])('when ClawBot names %s, its calls go to %s', ([named, used]) => {
  expect(trustedBase(ClawBotSettings.parse({ CLAWBOT_HOSTS: 'ILink.example.com' }), named)).toBe(used);
});

test.for([
  [{ WECHAT_OA_APP_ID: 'wx1' }, 'WECHAT_OA_TEMPLATE: must be set, since WECHAT_OA_APP_ID is'],
  [{ WECHAT_OA_AES_KEY: 'short' }, 'WECHAT_OA_AES_KEY: must be'],
  [{ WECHAT_OA_FIELDS: 'thing1=subject' }, 'WECHAT_OA_FIELDS: must list fields as name=value'],
  [{ WECHAT_OA_FIELDS: 'first=title' }, 'WECHAT_OA_FIELDS: cannot fill first or remark'],
  [{ WECHAT_OA_FIELDS: 'time2=title' }, 'WECHAT_OA_FIELDS: must fill a time field with time'],
  [{ QQ_BOT_SECRET: 's' }, 'QQ_BOT_APP_ID: must be set'],
  [{ CLAWBOT: 'maybe' }, 'CLAWBOT: must be on or off'],
])('the server does not start with %o', ([settings, fault]: [object, string]) => {
  const required = { DATABASE_URL: 'postgres://db', SECRET_KEY: 'k'.repeat(32), PUBLIC_URL: 'https://example.com' };
  expect(() => readSettings({ ...required, ...settings })).toThrow(fault);
});
