import { once } from 'node:events';
import { connect } from 'node:net';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { BODY_BUDGET, createBodyBudget } from '@multipush/server/http/body-budget';
import { AS_CURL, posterTo, readerIn } from '../dialects/reader.ts';
import { startWorld } from '../world/world.ts';

const MB = 1024 * 1024;
let world, user, post;

beforeAll(async () => {
  world = await startWorld({ settings: { SEND_RATE_PER_MINUTE: '10000', TRUST_PROXY: 'on' } });
  [user, post] = [await readerIn(world), posterTo(world)];
});

afterAll(async () => {
  await world.close();
  expect(world.faults()).toEqual([]);
});

const open = () => connect(Number(new URL(world.url).port), '127.0.0.1');

/** Declares a body, and sends only what it is told to. */
function startUpload(path: string, length: number, ...headers: string[]) {
  const socket = open();
  onTestFinished(() => void socket.destroy());
  socket.write([`POST ${path} HTTP/1.1`, 'Host: a', `Content-Length: ${length}`, ...headers, '\r\n'].join('\r\n'));
  const upload = {
    answer: '',
    write: (bytes) => new Promise((resolve) => socket.write(bytes, resolve)),
  };
  socket.on('data', (chunk) => (upload.answer += chunk));
  return upload;
}

async function pauseBeforeLastByte(path: string, ...headers: string[]) {
  const upload = startUpload(path, 4 * MB, ...headers);
  await upload.write(Buffer.alloc(4 * MB - 1, 'x'));
  return upload;
}

const answerTo = (upload) => expect.poll(() => upload.answer, { timeout: 20_000 });
const droppedAmong = (uploads) =>
  expect.poll(() => uploads.filter(({ answer }) => /^HTTP\/1.1 503.*retry-after/s.test(answer)).length, {
    timeout: 20_000,
  });

const keys = (count: number) => Object.fromEntries(Array.from({ length: count }, (_, n) => [n.toString(36), 0]));

test.for([
  ['/api/send', 'Authorization: Bearer WRONG', 'invalid_token'],
  ['/api/send?token=WRONG', 'Accept: */*', 'invalid_token'],
  ['/hooks/json/WRONG', 'Accept: */*', 'invalid_token'],
  ['/gotify/message', 'X-Gotify-Key: WRONG', '"errorCode":401'],
  ['/gotify/message?token=WRONG', 'Accept: */*', '"errorCode":401'],
  ['/ntfy/WRONG', 'Accept: */*', '"code":40101'],
  ['/ntfy', `Authorization: Basic ${btoa('ops:WRONG')}`, '"code":40101'],
  ['/bark/push?device_key=WRONG', 'Accept: */*', '"code":400'],
  ['/pushplus/send?token=WRONG', 'Accept: */*', '"code":903'],
  ['/mcp', 'Authorization: Bearer WRONG', 'invalid_token'],
  ['/api/topics/1/posts?token=WRONG', 'Accept: */*', 'invalid_token'],
  ['/api/tokens', 'Accept: */*', 'not_signed_in'],
  ['/ping/WRONG/1', 'Accept: */*', 'heartbeat_not_found'],
  ['/api/auth/code', 'Accept: */*', 'request_too_large'],
  ['/api/callbacks/wechat', 'Accept: */*', 'request_too_large'],
  ['/nowhere', 'Accept: */*', 'not_found'],
])('%s with %s is refused before any of its body has come', async ([path, header, refusal]) => {
  await answerTo(startUpload(path, MB, header)).toContain(refusal);
});

test('strangers whose paused uploads fill the budget lose them, and keep nobody from sending', async () => {
  const slowButKnown = await pauseBeforeLastByte(`/hooks/json/${user.token}`);
  const strangers = [];
  for (let n = 0; n < 20; n++) {
    strangers.push(await pauseBeforeLastByte('/gotify/message', `X-Forwarded-For: 203.0.113.${n}`));
  }
  await droppedAmong(strangers).toBeGreaterThanOrEqual(21 - BODY_BUDGET.total / (4 * MB));

  const content = '满'.repeat(50_000);
  expect((await post('/api/send', { token: user.token, title: 'Small' })).status).toBe(200);
  expect((await post('/api/send', { token: user.token, content })).status).toBe(200);
  expect((await post(`/hooks/json/${user.token}`, { text: content.repeat(25) })).status).toBe(200);
  await slowButKnown.write('x');
  await answerTo(slowButKnown).toMatch(/^HTTP\/1.1 200/);
});

test("a user's paused uploads push out their own, and not another user's older one", async () => {
  const greedy = await world.signIn();
  const older = await pauseBeforeLastByte(`/hooks/json/${user.token}`);
  const uploads = [];
  for (let n = 0; n < 14; n++) uploads.push(await pauseBeforeLastByte(`/hooks/json/${greedy.token}`));
  await droppedAmong(uploads).toBeGreaterThanOrEqual(14 - BODY_BUDGET.perUser / (4 * MB));
  await older.write('x');
  await answerTo(older).toMatch(/^HTTP\/1.1 200/);
});

test('a body gives its room back, whether it was taken or refused', async () => {
  const padded = JSON.stringify({ body: 'Hi', sound: 'x'.repeat(4 * MB - 100) });
  const asJson = { 'content-type': 'application/json' };
  for (let sent = 0; sent <= BODY_BUDGET.perUser; sent += 4 * MB) {
    expect((await post(`/bark/${user.token}`, padded, asJson)).status).toBe(200);
    expect((await post(`/bark/${user.token}`, padded.slice(1), asJson)).status).toBe(400);
  }
});

test('a body that is being handled is never dropped, so a newcomer that finds no other room is', () => {
  const budget = createBodyBudget({ total: 10, perUser: 10, perStranger: 10 });
  const [handled, newcomer] = ['a', 'b'].map((id) => budget.hold({ id, isStranger: false }));
  handled.growTo(8);
  handled.keep();
  newcomer.growTo(3);
  expect([handled.signal.aborted, newcomer.signal.aborted]).toEqual([false, true]);
});

test('large sends that come together all arrive, also from senders who hang up', async () => {
  const head = `POST /api/send?token=${user.token}&title=Burst HTTP/1.1\r\nHost: a\r\nTransfer-Encoding: chunked`;
  const chunk = `7530\r\n${'满'.repeat(10_000)}\r\n`;
  const sockets = [1, 2, 3, 4, 5].map((chunks) => open().end(`${head}\r\n\r\n${chunk.repeat(chunks)}0\r\n\r\n`));
  await Promise.all(sockets.map((socket) => once(socket.resume(), 'close')));
  await expect.poll(async () => (await user.inbox({ search: 'Burst' })).items, { timeout: 20_000 }).toHaveLength(5);
});

test('a body of no declared length is refused once it passes the limit', async () => {
  const body = ReadableStream.from([Buffer.alloc(MB, 'x'), Buffer.alloc(MB, 'x')]);
  const answer = await user.script.fetch('/api/send', { method: 'POST', body, duplex: 'half' });
  expect(answer.body.code).toBe('content_too_long');
});

test.for([
  ['90,000 keys', '/api/send', () => keys(90_000), {}, /at most 25000 values/],
  ['90,000 keys', '/bark/push', () => keys(90_000), {}, /at most 25000 values/],
  ['6,000 keys', '/api/auth/code', () => keys(6000), {}, /at most 5000 values/],
  ['6,000 keys', '/mcp?token=TOKEN', () => keys(6000), {}, /at most 5000 values/],
  ['201 fields', '/api/send', () => keys(201), {}, /at most 200 fields/],
  ['endless depth', '/hooks/json/TOKEN', () => '{"a":'.repeat(500_000), AS_CURL, /at most 64 levels/],
  ['200,000 channels', '/api/send?token=TOKEN', () => `title=a&channels=${'app,'.repeat(200_000)}`, AS_CURL, /<=30/],
  ['a million fields', '/gotify/message', () => 'a=1&'.repeat(1_000_000), AS_CURL, /at most 200 fields/],
  [
    '100,000 parts',
    '/api/send',
    () => `${'--x\r\n\r\n\r\n'.repeat(100_000)}--x--`,
    { 'content-type': 'multipart/form-data; boundary=x' },
    /more than 100 parts/,
  ],
  [
    'gzip of 5 MB',
    '/ntfy/TOKEN',
    () => gzipSync(Buffer.alloc(5 * MB)),
    { 'content-encoding': 'gzip' },
    /at most 4194304 bytes/,
  ],
] as const)('a body of %s to %s is refused, with the limit', async ([, path, body, headers, limit]) => {
  const answer = await post(path.replace('TOKEN', user.token), body(), headers);
  expect([answer.status, JSON.stringify(answer.body)]).toEqual([
    expect.toBeOneOf([400, 413]),
    expect.stringMatching(limit),
  ]);
});

test('4 MB of links keep their start and their end, in one value or in many', async () => {
  const links = (count: number) => 'http://a.b/c\n'.repeat(count);
  for (const body of [{ text: `First ${links(290_000)}Last` }, ['First', ...Array(290).fill([links(1000)]), 'Last']]) {
    expect((await post(`/hooks/json/${user.token}`, body)).status).toBe(200);
    expect((await user.latest()).text).toMatch(/First[^]+\[Shortened here[^]+Last$/);
  }
});
