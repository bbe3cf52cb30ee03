import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { parseForm } from '@multipush/server/http/forms';
import { splitForm } from '@multipush/server/http/split-form';
import { startWorld } from '../world/world.ts';
import { AS_CURL, posterTo, readerIn } from './reader.ts';

let world, user;

beforeAll(async () => {
  world = await startWorld({ settings: { SEND_RATE_PER_MINUTE: '10000' } });
  user = await readerIn(world);
});

afterAll(async () => {
  await world.close();
  expect(world.faults()).toEqual([]);
});

const curl = (path: string, body?: string, headers = {}) =>
  posterTo(world)(path.replace('TOKEN', user.token), body, { ...AS_CURL, ...headers });

async function stored(path: string, body?: string) {
  expect((await curl(path, body)).status).toBe(200);
  return user.latest();
}

test.for([
  ['/serverchan/TOKEN.send', 'title=CI&desp=R&D build failed', { title: 'CI', text: 'R&D build failed' }],
  ['/serverchan/TOKEN.send', 'title=Q&A&desp=make && make test&channel=9', { title: 'Q&A', text: 'make && make test' }],
  ['/serverchan/TOKEN.send', 'desp=down&openid=o1', { text: 'down', params: { 'not applied': 'openid' } }],
  ['/serverchan/TOKEN.send', 'desp=研发&测试=失败', { text: '研发&测试=失败' }],
  ['/serverchan/TOKEN.send?title=AT&T&desp=down&_=1700000000', undefined, { title: 'AT&T', text: 'down' }],
  [
    '/bark/TOKEN',
    'body=See this&sound=alarm&url=https://a.cn/?b=1&c=2',
    { text: 'See this', url: 'https://a.cn/?b=1&c=2' },
  ],
  ['/gotify/message?token=TOKEN&flag', 'message=ran x 2>&1&priority=10', { text: 'ran x 2>&1', priority: 'urgent' }],
  ['/pushplus/send/TOKEN', 'content=a &lt; b', { text: 'a < b' }],
  ['/slack/TOKEN', 'payload={"text":"R&D at a=1&b=2"}', { text: 'R&D at a=1&b=2' }],
  ['/hooks/json/TOKEN', 'title=P&L late&text=Chase it', { title: 'P&L late', text: 'Chase it' }],
] as const)('an & in a text is kept: %s %s', async ([path, body, message]) => {
  expect(await stored(path, body)).toMatchObject(message);
});

const TYPED = [
  'Q&A=done',
  'a&b=c',
  'see https://a.cn/?a=1&page=2&id=7&token=abc&title=x now',
  'GET /find?q=a%20b%26c&channel=%E4%B8%AD took 3 s',
  'https://a.cn/d?var=a%26b+c&flag&from=now-1h',
  'C++ build failed at 10:00+08:00',
  'C++',
  'libstdc++.so.6',
  '+8613800138000',
  '+5%',
  '订单+1',
  'https://a.cn/d?from=now-1h&to=now&timestamp=1700000000',
  '1+1=2',
  "100%dead, 50%50, LIKE '%ab%'",
  'nohup ./run.sh &',
];

test.for([
  ['/api/send?token=TOKEN', 'content'],
  ['/serverchan/TOKEN.send', 'desp'],
  ['/pushplus/send/TOKEN', 'content'],
  ['/gotify/message?token=TOKEN', 'message'],
  ['/bark/TOKEN', 'body'],
] as const)('a text that was never encoded arrives as typed: %s', async ([path, field]) => {
  for (const content of TYPED)
    expect(await stored(path, `title=CI&${field}=${content}`)).toMatchObject({ title: 'CI', content });
});

test.for(['/api/send?token=TOKEN&content=', '/serverchan/TOKEN.send?desp=', '/ntfy/TOKEN/publish?m='])(
  'so does one in a query, of which a client escapes only the spaces: %s',
  async (path) => {
    const content = 'C++ Q&A=done, see https://a.cn/?a=1&p=2&size=9';
    expect(await stored(`${path}${content}&title=CI`)).toMatchObject({ title: 'CI', content, priority: 'normal' });
  },
);

test('what was escaped by hand in a typed text is still read', async () => {
  const { content } = await stored('/serverchan/TOKEN.send', 'desp=%23 R%26D 95%25%0Ahttps://a.cn/%2F%0A满 %E2%9C%85');
  expect(content).toBe('# R&D 95%\nhttps://a.cn/%2F\n满 ✅');
});

test('a field that the service lacks is shown, unless it may be a secret', async () => {
  const { content, params } = await stored('/serverchan/TOKEN.send', 'desp=cats&dogs=5&sendkey=s3cret&noip=1');
  expect([content, params]).toEqual(['cats', { dogs: '5' }]);
  expect((await stored('/gotify/message?token=TOKEN&title=Load', 'load=5 on db-1')).content).toBe('load=5 on db-1');
});

test('a field that may as well be more of a link is both applied and shown', async () => {
  const link = 'https://a.cn/logs?q=db';
  const typed = await stored('/bark/TOKEN', `body=See ${link}&level=critical&volume=3`);
  expect(typed).toMatchObject({
    content: `See ${link}`,
    priority: 'urgent',
    params: { level: 'critical', volume: '3' },
  });
  const encoded = await stored('/bark/TOKEN', `body=${encodeURIComponent(link)}&level=critical`);
  expect(encoded.params).toEqual({});
});

test.for([
  ['/serverchan/TOKEN.send', 'title=CI&text=Build failed', { title: 'CI', text: 'Build failed' }],
  ['/gotify/message?token=TOKEN', '{"title":"CI","body":"Build failed"}', { params: { body: 'Build failed' } }],
  ['/pushplus/send/TOKEN', 'content=<b>db1</b> is down\ndb2 is up', { text: 'db1 is down\ndb2 is up' }],
] as const)('a text under another name, or with one tag in it, is kept whole: %s %s', async ([path, body, message]) => {
  expect(await stored(path, body)).toMatchObject(message);
});

test.for([
  [
    'content=see https://a.cn/?a=1&key=abc',
    { content: 'see https://a.cn/?a=1', alert: { state: 'firing' } },
    /"key".*link/,
  ],
  ['content=see https://a.cn/?a=1&priority=5', { content: 'see https://a.cn/?a=1&priority=5' }, /"priority=5"/],
  [
    'content=https://a.cn/?a=1&url=%2F&priority=high',
    { content: 'https://a.cn/?a=1&url=%2F', priority: 'high' },
    /"priority"/,
  ],
  ['title=Grade&content=A+', { text: 'A' }, /\+ in "content"/],
  ['title=Disk&url=https://a.cn/b&key=disk', { url: 'https://a.cn/b', alert: { state: 'firing' } }, /^$/],
] as const)('what may be meant two ways arrives, with a warning: %s', async ([form, message, warning]) => {
  const { body } = await curl('/api/send?token=TOKEN', form);
  expect(body.warnings?.join() ?? '').toMatch(warning);
  expect(await user.latest()).toMatchObject(message);
});

test.for([
  ['/slack/TOKEN', { text: 'Disks', blocks: [{ type: 'table', rows: [[{ text: 'db1' }, { text: '91%' }]] }] }],
  [
    '/feishu/open-apis/bot/v2/hook/TOKEN',
    {
      card: {
        header: { title: { content: 'Disks' } },
        elements: [{ tag: 'table', rows: [{ host: 'db1', used: '91%' }] }],
      },
    },
  ],
] as const)("a table's cells arrive: %s", async ([path, payload]) => {
  expect((await stored(path, JSON.stringify(payload))).text).toMatch(/db1.*91%/s);
});

test.for([
  ['/serverchan/TOKEN.send', 'title=Grade&desp=A+', { params: { desp: 'A+' } }],
  ['/gotify/message?token=TOKEN', 'title=Votes&message=+1', { params: { message: '+1' } }],
  ['/bark/TOKEN/Backup', 'body=Failed', { content: 'Backup', params: { body: 'Failed' } }],
] as const)('a sender that reads no warning loses no text: %s %s', async ([path, form, message]) => {
  expect(await stored(path, form)).toMatchObject(message);
});

test('a form that was encoded is read exactly, whatever its fields', async () => {
  const names = { isText: (name) => name === 'desp', isKnown: (name) => name !== 'unknown' };
  const value = fc.oneof(fc.string({ unit: 'grapheme-ascii' }), fc.webUrl({ withQueryParameters: true }));
  const isExact = fc.property(fc.record({ desp: value, unknown: value, channel: value }), (fields) => {
    const byComponent = Object.entries(fields).map(([name, text]) => `${name}=${encodeURIComponent(text)}`);
    for (const form of [new URLSearchParams(fields).toString(), byComponent.join('&')])
      expect(parseForm(form, {}, (whole) => splitForm(whole, names))).toEqual(fields);
  });
  await fc.assert(isExact, { seed: 1 });
});

test.for([
  ['/gotify//message?token=TOKEN', 'message=One', { text: 'One' }],
  ['//api/send?token=TOKEN&url=https://a.cn//b', 'content=Two', { text: 'Two', url: 'https://a.cn//b' }],
  ['/ntfy//TOKEN', 'Three', { text: 'Three' }],
  ['/bark//TOKEN//Disk/a%2F%2Fb', undefined, { title: 'Disk', text: 'a//b' }],
  ['/bark/TOKEN/Disk/95%%20of%201%2B1', undefined, { title: 'Disk', text: '95% of 1+1' }],
] as const)('a doubled slash or a bare percent sign is taken: %s', async ([path, body, message]) => {
  expect(await stored(path, body)).toMatchObject(message);
});

test.for([
  ['/gotify/version', { version: '2.0.0', commit: 'multipush', buildDate: 'unknown' }],
  ['/gotify/health', { health: 'green', database: 'green' }],
  ['/ntfy/v1/health', { healthy: true }],
  ['/bark/ping', { code: 200, message: 'pong', timestamp: expect.any(Number) }],
  ['/bark/healthz', 'ok'],
  ['/bark/info', expect.objectContaining({ version: 'v2.0.0' })],
] as const)('%s, which a sender may check first, needs no token', async ([path, reply]) => {
  const { status, body } = await world.anyone.fetch(path);
  expect([status, body]).toEqual([200, reply]);
});

test("ntfy's sequence is the same in the path as in a header", async () => {
  expect((await curl('/ntfy/TOKEN/nightly', 'Started')).body.sequence_id).toBe('nightly');
  await curl('/ntfy/TOKEN', 'Finished', { 'X-Sequence-ID': 'nightly' });
  expect(await user.latest()).toMatchObject({ title: 'Finished', count: 2 });

  await curl('/ntfy/TOKEN/publish', 'One');
  expect(await stored('/ntfy/TOKEN/publish', 'Another')).toMatchObject({ title: 'Another', count: 1 });
});

test.for([{ message: '"满"\n'.repeat(5000) }, { title: '长'.repeat(2000) }, { tags: Array(900).fill('a-tag') }])(
  "ntfy's reply fits in the 4,096 bytes that its command reads: case %#",
  async (fields) => {
    const { headers, body } = await curl('/ntfy', JSON.stringify({ topic: user.token, ...fields }));
    expect(Number(headers.get('content-length'))).toBeLessThanOrEqual(4096);
    expect(body).toMatchObject({ id: (await user.latest()).id, event: 'message', message: expect.any(String) });
  },
);
