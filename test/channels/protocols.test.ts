import { Webhook } from 'standardwebhooks';
import { describe, expect, test as plainTest } from 'vitest';
import { createInstance, listInstances, updateInstance } from '@multipush/contract/instances';
import { sendMessage } from '@multipush/contract/send';
import { telegramRefusal } from '../fakes/telegram.ts';
import { wecomRefusal } from '../fakes/wecom.ts';
import { bearer, createClient } from '../world/client.ts';
import { test, worldWith } from '../world/fixture.ts';
import { pageLinkIn } from './adapter-suite.ts';
import { withInstance } from './instances.ts';

const DELIVERED = { status: 'delivered', attempts: 1 };
const failedWith = (error: RegExp) => ({ status: 'failed', attempts: 1, error: expect.stringMatching(error) });

/** What the fake accepted for a message of each priority, from low to urgent. */
async function atEachPriority(world, type: string) {
  const { fake, send, wait } = await withInstance(world, type);
  for (const priority of ['low', 'normal', 'high', 'urgent']) {
    await send({ title: priority, priority });
    await wait(2);
  }
  return fake.sent;
}

describe('webhook', () => {
  test('gets the whole message, under one id on every attempt', async ({ world }) => {
    const { fake, deliver, wait } = await withInstance(world, 'webhook');
    const message = { title: '告警', content: '**91%**', url: 'https://example.com/db1', params: { host: 'db1' } };
    fake.answerOnce({ status: 400 });
    const { id } = await deliver(message);
    await wait(10);

    expect(fake.calls.map(({ headers }) => headers['webhook-id'])).toEqual([id, id]);
    expect(fake.calls[1].json()).toEqual({
      type: 'message.created',
      timestamp: new Date(world.now() - 10_000).toISOString(),
      data: {
        ...message,
        id: expect.any(String),
        contentType: 'markdown',
        tags: [],
        priority: 'normal',
        key: null,
        resolved: false,
      },
    });
    expect(fake.sent).toHaveLength(1);
  });

  test('is signed with the bytes of a secret that has no prefix', async ({ world }) => {
    const { fake, send } = await withInstance(world, 'webhook', () => ({ secret: 'any words' }));
    await send();
    const [{ text, headers }] = fake.calls;
    expect(new Webhook('any words', { format: 'raw' }).verify(text, headers)).toMatchObject({
      type: 'message.created',
    });
  });

  test('follows no redirect', async ({ world }) => {
    const { fake, deliver } = await withInstance(world, 'webhook');
    fake.answerOnce({ status: 307, headers: { location: fake.instance.url } });
    expect((await deliver()).error).toMatch(/307: redirects are not followed/);
    expect(fake.calls).toHaveLength(1);
  });
});

describe.for(['dingtalk', 'feishu'])('the security settings of %s', (type) => {
  test('a wrong secret is named, and a robot without one needs none', async ({ world }) => {
    const { fake, user, instance, deliver } = await withInstance(world, type, () => ({ secret: 'SECwrong' }));
    expect(await deliver()).toMatchObject(failedWith(/refused the signature: check this instance's secret \(\d+\)/));

    fake.guards.secret = '';
    await user.call(updateInstance, { params: instance, body: { secret: null } });
    expect(await deliver({ title: 'Again' })).toMatchObject(DELIVERED);
    expect(fake.calls[1].url.search + fake.calls[1].text).not.toContain('sign');
  });

  test('a missing keyword is named, and once set it survives a cut', async ({ world }) => {
    const { fake, user, instance, deliver } = await withInstance(world, type);
    const keyword = `[*监控_]${'😀'.repeat(190)}`;
    fake.guards.keyword = keyword;
    expect(await deliver()).toMatchObject(failedWith(/keywords: set it in this instance/));

    await user.call(updateInstance, { params: instance, body: { options: { keyword } } });
    expect(await deliver({ title: '😀'.repeat(100), content: '长'.repeat(40_000) + keyword })).toMatchObject(DELIVERED);
    expect(fake.calls[1].raw.length).toBeLessThan(19_000);
  });
});

describe('DingTalk', () => {
  plainTest('is signed as in the known example, in place of a signature that was pasted', async () => {
    const world = await worldWith({ startAt: new Date(1700000000005).toISOString() });
    const { fake, deliver } = await withInstance(world, 'dingtalk', ({ instance }) => ({
      url: `${instance.url}&timestamp=1&sign=stale`,
      secret: 'SECexample0123456789',
    }));
    fake.guards.secret = 'SECexample0123456789';
    expect(await deliver()).toMatchObject(DELIVERED);
    expect(fake.calls[0].url.search).toBe(
      `?access_token=${fake.key}&timestamp=1700000000005&sign=Loq%2F%2B0zEmVCRGs5fpiBuhpjcKwLIsBSmz64QbWIFQs8%3D`,
    );
  });

  test('repeats its idempotency key on a retry', async ({ world }) => {
    const { fake, deliver, wait } = await withInstance(world, 'dingtalk');
    fake.answerOnce({ json: { errcode: -1, errmsg: '系统繁忙' } });
    const { id } = await deliver();
    await wait(10);
    expect(fake.calls.map((call) => call.json().msgUuid)).toEqual([id, id]);
  });

  test('holds back every message for a robot that it has blocked', async ({ world }) => {
    const { fake, send, wait } = await withInstance(world, 'dingtalk');
    fake.answerOnce({ json: { errcode: 410100 } });
    await send();
    const later = await send({ title: 'Later' });
    await wait(599);
    expect(fake.calls).toHaveLength(1);
    await wait(1);
    expect(await later()).toMatchObject({ status: 'delivered' });
  });

  test('takes 50 sends in 10 s from two users through two servers without blocking the robot', async ({ world }) => {
    const { fake, user, wait } = await withInstance(world, 'dingtalk');
    const colleague = await world.signIn();
    await colleague.addInstance({ ...fake.instance, url: `${fake.instance.url}&timestamp=1&sign=stale` });
    const servers = [world.url, await world.addServer()];
    const scripts = [user, colleague].flatMap(({ token }) =>
      servers.map((url) => createClient(url, () => bearer(token))),
    );

    const titles = Array.from({ length: 50 }, (_, index) => `Alert ${100 + index}`);
    for (let second = 0; second < 10; second++) {
      const sends = titles.slice(5 * second, 5 * second + 5).map((title) => ({ title, channels: ['dingtalk'] }));
      await Promise.all(sends.map((body, index) => scripts[index % 4].call(sendMessage, { body })));
      await wait(1);
    }
    for (let turn = 0; turn < 15; turn++) await wait(10);

    expect(fake.wasBlocked()).toBe(false);
    expect(await world.query('select status, count(*)::int from deliveries group by 1')).toEqual([
      { status: 'delivered', count: 50 },
    ]);
    const received = fake.sent.map(({ text }) => text).join('\n');
    expect(titles.filter((title) => !received.includes(title))).toEqual([]);
  });
});

describe('Feishu', () => {
  plainTest('is signed as in the known example', async () => {
    const world = await worldWith({ startAt: new Date(1700000000000).toISOString() });
    const { fake, deliver } = await withInstance(world, 'feishu', () => ({ secret: 'example-secret' }));
    fake.guards.secret = 'example-secret';
    expect(await deliver()).toMatchObject(DELIVERED);
    expect(fake.calls[0].json()).toMatchObject({
      timestamp: '1700000000',
      sign: 'Gs3YRutIJpVN2FvEXKXHU6bEj2pVdSriQ0niig9EbUk=',
    });
  });

  test('gets a refused card once more, as a post', async ({ world }) => {
    const { fake, deliver } = await withInstance(world, 'feishu');
    const refuseCard = () => fake.answerOnce({ json: { code: 11246, msg: 'ErrCode: 11310' } });
    refuseCard();
    expect(await deliver({ content: '**91%** <at user_id="all">x</at>' })).toMatchObject(DELIVERED);
    expect(fake.sent).toMatchObject([
      { kind: 'post', text: expect.stringContaining('Disk full\n\n91%'), mentions: [] },
    ]);

    refuseCard();
    refuseCard();
    expect(await deliver()).toMatchObject(failedWith(/11246/));
  });

  test('has delivered only when a code says so', async ({ world }) => {
    const { fake, deliver } = await withInstance(world, 'feishu');
    const statusAfter = async (json) => {
      fake.answerOnce({ json });
      return (await deliver({ title: JSON.stringify(json) })).status;
    };
    expect(await statusAfter({ StatusCode: 0, log_id: '19001' })).toBe('delivered');
    expect(await statusAfter({ msg: 'success' })).toBe('queued');
    expect(await statusAfter({ code: 9499, msg: 'too many request' })).toBe('queued');
  });
});

describe('WeCom', () => {
  test('writes markdown_v2 unless the instance chooses another format', async ({ world }) => {
    const received = [];
    for (const options of [{}, { format: 'markdown' }, { format: 'text' }]) {
      const { fake, send } = await withInstance(world, 'wecom', () => ({ options }));
      await send({ content: '**91%** *used*' });
      received.push(...fake.sent);
    }
    expect(received).toMatchObject([
      { kind: 'markdown_v2', text: '### Disk full\n\n**91%** *used*' },
      { kind: 'markdown', text: '### Disk full\n\n**91%** used' },
      { kind: 'text', text: 'Disk full\n\n91% used' },
    ]);
  });

  test("keeps the server's address out of an error", async ({ world }) => {
    const { fake, deliver } = await withInstance(world, 'wecom');
    fake.answerOnce(wecomRefusal(40008, 'invalid message type'));
    expect((await deliver()).error).toBe('WeCom refused the message (40008 invalid message type)');
  });
});

describe('Telegram', () => {
  test('takes a pasted sendMessage address in either field, and writes to a topic', async ({ world }) => {
    const { fake, deliver } = await withInstance(world, 'telegram', ({ instance, topic }) => {
      const pasted = `${instance.url}/bot${instance.secret}/sendMessage?chat_id=1&text=hi`;
      return { url: pasted, secret: pasted, options: { chatId: Number(instance.options.chatId), threadId: topic } };
    });
    expect(await deliver()).toMatchObject(DELIVERED);
    expect(fake.sent).toMatchObject([{ topic: fake.topic, text: 'Disk full\n\ndb1 is at 91%' }]);
  });

  test('gets plain text after refusing the markup', async ({ world }) => {
    const { fake, deliver } = await withInstance(world, 'telegram');
    fake.answerOnce(telegramRefusal(400, "Bad Request: can't parse entities: Unexpected end tag"));
    expect(await deliver({ content: '**a < b** @oncall' })).toMatchObject(DELIVERED);
    expect(fake.sent).toMatchObject([{ text: 'Disk full\n\na < b @\u200boncall', mentions: [] }]);
  });

  test('follows a group to its new id, and says so', async ({ world }) => {
    const { fake, deliver } = await withInstance(world, 'telegram', () => ({ options: { chatId: '-4567' } }));
    const { chatId } = fake.instance.options;
    fake.answerOnce(
      telegramRefusal(400, 'Bad Request: group chat was upgraded', { migrate_to_chat_id: Number(chatId) }),
    );
    expect(await deliver()).toMatchObject({ ...DELIVERED, note: expect.stringContaining(chatId) });
  });
});

describe('Discord', () => {
  test('keeps a thread, and allows no mention', async ({ world }) => {
    const { fake, send } = await withInstance(world, 'discord', ({ instance }) => ({
      url: `${instance.url}?thread_id=7&wait=false`,
    }));
    await send();
    expect(fake.calls[0].url.search).toBe('?thread_id=7&wait=true');
    expect(fake.calls[0].json().allowed_mentions).toEqual({ parse: [] });
  });

  test('is not called again after a 404, until the instance is saved', async ({ world }) => {
    const { fake, user, instance, deliver } = await withInstance(world, 'discord', ({ url }) => ({
      url: `${url}/api/webhooks/1/deleted`,
    }));
    expect(await deliver()).toMatchObject(failedWith(/10015/));
    expect(await deliver({ title: 'Second' })).toMatchObject({ status: 'failed' });
    expect(fake.calls).toHaveLength(1);
    expect((await user.call(listInstances)).items[0].problem).toMatch(/paste its address again/);

    await user.call(updateInstance, { params: instance, body: { url: fake.instance.url } });
    expect(await deliver({ title: 'Third' })).toMatchObject(DELIVERED);
  });
});

describe('Bark', () => {
  test('takes any address that its app shows', async ({ world }) => {
    for (const sample of [
      '这里改成你自己的推送内容',
      'Title/Body Text',
      '推送铃声?sound=minuet&url=https://example.com',
    ]) {
      const { fake, deliver } = await withInstance(world, 'bark', ({ instance }) => ({ url: instance.url + sample }));
      const { id } = await deliver();
      const sound = sample.includes('sound') ? 'minuet' : undefined;
      expect(fake.sent[0].push, sample).toEqual({
        id,
        title: 'Disk full',
        body: 'db1 is at 91%',
        level: 'active',
        sound,
      });
    }
  });

  test('finds a key that its owner chose', async ({ world }) => {
    const { fake, send } = await withInstance(world, 'bark', ({ url }) => ({ url: `${url}/bark/my-phone/Body Text` }));
    await send();
    expect([fake.calls[0].url.pathname, fake.calls[0].json().device_key]).toEqual(['/bark/push', 'my-phone']);
  });
});

test('a notification shows a lone title once, and opens the link or, for a huge one, the page', async ({ world }) => {
  const { fake, send } = await withInstance(world, 'ntfy');
  await send({ content: '', url: 'https://example.com/db1' });
  await send({ url: `https://example.com/${'a'.repeat(2000)}` });
  expect(fake.sent).toMatchObject([
    { text: 'Disk full', markdown: false, click: 'https://example.com/db1' },
    { text: 'Disk full\n\ndb1 is at 91%', markdown: true, click: pageLinkIn(fake.sent) },
  ]);
});

test("a priority becomes the provider's level, or its silent flag", async ({ world }) => {
  const levels = ['passive', 'active', 'timeSensitive', 'critical'];
  expect((await atEachPriority(world, 'bark')).map(({ push }) => push.level)).toEqual(levels);
  expect((await atEachPriority(world, 'ntfy')).map(({ priority }) => priority)).toEqual([2, 3, 4, 5]);
  for (const type of ['telegram', 'discord']) {
    expect((await atEachPriority(world, type)).map(({ isSilent }) => isSilent)).toEqual([true, false, false, false]);
  }
});

test('settings that cannot work are refused when saved, by the name of the field', async ({ world }) => {
  const user = await world.signIn();
  const { url } = await world.startReceiver();
  const telegram = { type: 'telegram', secret: '1:abc', options: { chatId: '5' } };
  for (const [field, settings] of [
    ['url', { type: 'bark' }],
    ['url', { type: 'ntfy' }],
    ['secret', { type: 'wecom', secret: 'unused' }],
    ['options.format', { type: 'wecom', options: { format: 'html' } }],
    ['secret', { ...telegram, secret: '@my_bot' }],
    ['options.chatId', { ...telegram, options: { chatId: 'My group' } }],
    ['options.threadId', { ...telegram, options: { chatId: '5', threadId: 'General' } }],
  ] as const) {
    const refusal = await user.request(createInstance, { body: { code: 'ops', name: 'Ops', url, ...settings } });
    expect(refusal).toMatchObject({ status: 400, body: { field } });
  }
});

test('Teams, Matrix, Pushover and Gotify each carry the priority in their own way', async ({ world }) => {
  const carried = async (type, read) => (await atEachPriority(world, type)).map(read);
  expect(await carried('teams', ({ color }) => color)).toEqual(['Default', 'Default', 'Warning', 'Attention']);
  expect(await carried('matrix', ({ msgtype }) => msgtype)).toEqual(['m.notice', 'm.text', 'm.text', 'm.text']);
  expect(await carried('pushover', ({ push }) => push.priority)).toEqual([-1, 0, 1, 1]);
  expect(await carried('gotify', ({ priority }) => priority)).toEqual([2, 5, 8, 10]);
});

test("a server's address works with what people paste after it", async ({ world }) => {
  for (const [type, tail] of [
    ['gotify', '/#/applications'],
    ['gotify', '/message?token=APP_TOKEN'],
    ['matrix', '/_matrix/client/v3/'],
    ['pushover', '/1/messages.json'],
  ]) {
    const { deliver } = await withInstance(world, type, ({ instance }) => ({ url: instance.url + tail }));
    expect(await deliver(), tail).toMatchObject(DELIVERED);
  }
});

test("Matrix gets HTML with its lines apart, under one transaction id, and takes only a room's ID", async ({
  world,
}) => {
  const { fake, user, deliver, wait } = await withInstance(world, 'matrix');
  fake.answerOnce({ status: 502 });
  const { id } = await deliver({ content: 'a < b\n**c**\n\n```\nd\ne\n```' });
  await wait(10);
  expect(fake.calls.map(({ url }) => url.pathname.split('/').at(-1))).toEqual([id, id]);
  expect(fake.sent).toMatchObject([
    { formatted: '<b>Disk full</b><br><br>a &lt; b<br><b>c</b><br><br><pre>d\ne</pre>' },
  ]);

  const byAlias = user.addInstance({ ...fake.instance, code: 'alias', options: { roomId: '#ops:example.org' } });
  await expect(byAlias).rejects.toThrow("must be the room's ID");
});

test('Pushover has not delivered what it accepts for a user with no device', async ({ world }) => {
  const { fake, deliver } = await withInstance(world, 'pushover');
  fake.answerOnce({ json: { status: 1, info: 'no active devices to send to' } });
  expect(await deliver()).toMatchObject(failedWith(/no active device/));
});

test('Mattermost keeps an @ in code, in a mail address and in where a link leads', async ({ world }) => {
  const { fake, deliver } = await withInstance(world, 'mattermost');
  await deliver({ content: '`npm i @types/node` ops@example.com https://example.com/@all' });
  expect(fake.sent[0].text).toContain(
    '`npm i @types/node` ops@example.com [`https://example.com/@all`](https://example.com/@all)',
  );
});
