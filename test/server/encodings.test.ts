import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createHeartbeat } from '@multipush/contract/heartbeats';
import { parseJson } from '@multipush/server/http/decode';
import { AS_CURL, posterTo, readerIn } from '../dialects/reader.ts';
import { startWorld } from '../world/world.ts';

let world, user, post;

beforeAll(async () => {
  world = await startWorld({ settings: { SEND_RATE_PER_MINUTE: '10000' } });
  [user, post] = [await readerIn(world), posterTo(world)];
});

afterAll(async () => {
  await world.close();
  expect(world.faults()).toEqual([]);
});

async function failingPing() {
  const body = { name: 'Backup', schedule: { periodSeconds: 300 }, graceSeconds: 60 };
  return `${new URL((await user.call(createHeartbeat, { body })).url).pathname}/1`;
}

/** What the user reads of the one message that a request must make. */
async function shown(path: string, body, headers = {}) {
  const { cursor } = await user.inbox();
  const answer = await post(path === 'a ping' ? await failingPing() : path.replace('TOKEN', user.token), body, headers);
  expect((await user.inbox({ after: cursor })).items, JSON.stringify(answer.body)).toHaveLength(1);
  return (await user.latest()).text;
}

const gbk = (text: string) => Buffer.from(text.replace('告警', '\xb8\xe6\xbe\xaf'), 'latin1');
const utf16 = (text: string) => Buffer.from(text, 'utf16le');
const FORM = AS_CURL['content-type'];
const mcpCall = {
  jsonrpc: '2.0',
  id: 1,
  method: 'tools/call',
  params: { name: 'send_message', arguments: { content: '告警' } },
};

test.for([
  ['UTF-16 with a byte-order mark, as PowerShell 5 saves it', (text) => utf16(`\ufeff${text}`), ''],
  ['big-endian UTF-16 whose mark belies its charset', (text) => utf16(`\ufeff${text}`).swap16(), '; charset=utf-8'],
  ['UTF-16 that is only declared', utf16, '; charset=utf-16'],
  ['GBK', gbk, '; charset="GB2312"'],
  ['gzip', gzipSync, '', 'gzip'],
  ['deflate', deflateSync, '', 'deflate'],
  ['UTF-8 that is named in Content-Encoding', String, '', 'UTF-8'],
] as const)('every way in reads %s', async ([, encode, charset, coding = 'identity']) => {
  for (const [path, type, text] of [
    ['/api/send?token=TOKEN', 'application/json', '{"content":"告警"}'],
    ['/api/send?token=TOKEN', FORM, '{"content":"告警"}'],
    ['/api/send?token=TOKEN', FORM, 'content=告警&priority=low'],
    ['/api/send?token=TOKEN', 'text/plain', '告警'],
    ['/gotify/message?token=TOKEN', FORM, 'message=告警&priority=1'],
    ['/ntfy/TOKEN', FORM, '告警'],
    ['/hooks/json/TOKEN', 'application/json', '{"text":"告警"}'],
    ['/mcp?token=TOKEN', 'application/json', JSON.stringify(mcpCall)],
    ['a ping', FORM, '告警'],
  ]) {
    const headers = { 'content-type': type + charset, 'content-encoding': coding };
    expect(await shown(path, encode(text), headers), path).toMatch(/(^|\n)告警$/);
  }
});

test("a multipart body's part has its own charset or mark", async () => {
  const form = new FormData();
  form.append('title', new Blob([gbk('告警')], { type: 'text/plain; charset=gbk' }));
  form.append('content', new Blob([utf16('\ufeff磁盘')]), 'name.log');
  form.append('params.主机', 'db');
  await shown('/api/send?token=TOKEN', form);
  expect(await user.latest()).toMatchObject({ title: '告警', content: '磁盘', params: { 主机: 'db' } });
});

test.for([
  ['br', brotliCompressSync('Hi'), 415, /br is not supported; use gzip/],
  ['gzip', 'Hi', 400, /not the gzip/],
] as const)('a body that cannot be unpacked as %s is refused by that name', async ([coding, body, status, message]) => {
  expect(await post(`/api/send?token=${user.token}`, body, { 'content-encoding': coding })).toMatchObject({
    status,
    body: { message: expect.stringMatching(message) },
  });
});

describe('a sender that cannot adapt', () => {
  test.for([
    ['/ntfy/TOKEN', 'caf\xe9 down'],
    ['/ntfy/TOKEN?filename=a.log', 'caf\xe9 down'],
    ['/ntfy/TOKEN?message=caf%E9+down', ''],
    ['/gotify/message?token=TOKEN', '{"message":"caf\xe9 down"}'],
    ['/serverchan/TOKEN.send', 'desp=caf%E9+down'],
    ['/pushplus/send?token=TOKEN&content=caf%E9+down', ''],
    ['/bark/TOKEN/caf%E9%20down', ''],
    ['/slack/TOKEN', '{"text":"caf\xe9 down"}'],
    ['/hooks/uptime-kuma/TOKEN?from=%E9', '{"msg":"caf\xe9 down"}'],
    ['a ping', 'caf\xe9 down'],
  ])('loses one character to a bad byte at %s', async ([path, body]) => {
    expect(await shown(path, Buffer.from(body, 'latin1'), AS_CURL)).toContain('caf\ufffd down');
  });

  test('is read as UTF-8 if its charset is unknown', async () => {
    expect(await shown('/ntfy/TOKEN', '告警', { 'content-type': 'text/plain; charset=utf8mb4' })).toBe('告警');
  });
});

test("a ping's long log is cut between characters", async () => {
  expect(await shown('a ping', `${'😀告'.repeat(5000)}!`)).toMatch(/\n告(😀告){1999}!$/u);
});

test('JSON is read as it was written, with each number that would change kept as text', async () => {
  const number = fc.stringMatching(/^-?(0|[1-9]\d{0,20})(\.\d{1,3})?([eE][+-]?\d)?$/);
  const string = fc
    .string({ unit: fc.constantFrom('"', '\\', '1.0', ',', '[', '{', 'e') })
    .map((text) => JSON.stringify(text));
  const { json } = fc.letrec<{ json: string }>((tie) => ({
    json: fc.oneof(
      { maxDepth: 4 },
      fc.oneof(number, string, fc.constantFrom('true', 'false', 'null')),
      fc.array(tie('json'), { maxLength: 4 }).map((items) => `[${items.join(', ')}]`),
      fc
        .array(fc.tuple(string, tie('json')), { maxLength: 4 })
        .map((pairs) => `{${pairs.map((pair) => pair.join(':')).join()}}`),
    ),
  }));
  const asWritten = (_key, value, context?) =>
    typeof value === 'number' && String(value) !== context.source ? context.source : value;
  await fc.assert(
    fc.property(json, (text) => {
      expect(parseJson(text)).toEqual(JSON.parse(text, asWritten));
    }),
    { seed: 1, numRuns: 500 },
  );
});
