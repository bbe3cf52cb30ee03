import * as fc from 'fast-check';
import { expect } from 'vitest';
import { updateAccount } from '@multipush/contract/account';
import { callRequest } from '@multipush/contract/questions';
import { readActions } from '@multipush/server/dialects/ntfy-actions';
import { worldWith } from '../world/fixture.ts';
import { test } from './reader.ts';

test('view, copy and http actions become buttons, however they are spelled', async ({ world, user, post }) => {
  const door = await world.startReceiver();
  const [logs, body] = ['https://example.com/logs?a=1', '{"to": "open", "by": 1}'];
  const json = [
    { action: 'view', label: 'Logs, today', url: logs, clear: true },
    { action: 'copy', label: '复制', value: 1234 },
    { action: 'http', label: 'Open', url: door.url, method: 'put', headers: { 'X-Key': 'a b' }, body },
  ];
  const short = `view, "Logs, today", ${logs}, clear=true; copy, 复制, 1234; http, Open, ${door.url}, method=PUT, headers.X-Key=a b, body='${body}';`;
  const named = `action='view', label='Logs, today', url='${logs}'; Action=COPY, value=1234, label=复制; action = http, label=Open, url=${door.url}, method=put, headers.X-Key="a b", body="${body.replaceAll('"', '\\"')}"`;
  const asHeader = (text) => Buffer.from(text).toString('latin1');
  const topic = `/ntfy/${user.token}`;

  for (const request of [
    [topic, 'm', { Actions: asHeader(short) }],
    [topic, 'm', { 'X-Actions': `=?UTF-8?B?${Buffer.from(named).toString('base64')}?=` }],
    [topic, 'm', { Action: asHeader(JSON.stringify(json)) }],
    [`${topic}?actions=${encodeURIComponent(short)}`, 'm'],
    ['/ntfy', { topic: user.token, actions: json }],
  ]) {
    await post(...request);
    const message = await user.latest();
    expect(message.actions).toEqual([
      { label: 'Logs, today', url: logs },
      { label: '复制', copy: '1234' },
      { label: 'Open', request: { method: 'PUT', host: new URL(door.url).host } },
    ]);
    expect(await user.call(callRequest, { params: message, body: { index: 2 } })).toMatchObject({ ok: true });
    expect(door.calls.splice(0)).toMatchObject([{ method: 'PUT', text: body, headers: { 'x-key': 'a b' } }]);
  }
});

test('an option that cannot work here costs nothing else, and the reader is told', async ({ user, post }) => {
  await post(`/ntfy/${user.token}`, 'm', {
    Actions: 'broadcast, Photo, extras.cmd=pic; http, Bad, nowhere; copy, A, 1',
    Template: 'yes',
  });
  expect(await user.latest()).toMatchObject({
    actions: [{ copy: '1' }],
    params: { 'not applied': 'template, actions' },
  });
});

test('any quoted value comes back whole', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a,;="\' 中'.split('')) });
  await fc.assert(
    fc.property(text, fc.constantFrom('"', "'"), (middle, quote) => {
      const copy = `<${middle}>`;
      const written = `copy, A, ${quote}${copy.replaceAll(quote, `\\${quote}`)}${quote}`;
      expect(readActions(`${written}; ${written}`).actions).toEqual(Array(2).fill({ label: 'A', copy }));
    }),
    { seed: 1 },
  );
});

test("a delay is a duration, a Unix time or words on the reader's clock", async () => {
  // A Friday, two days before the clocks go forward in New York, where it is 15:00.
  const world = await worldWith({ startAt: '2030-03-08T20:00:00Z' });
  const user = await world.signIn();
  await user.call(updateAccount, { body: { timeZone: 'America/New_York' } });
  async function timeOf(path, headers = {}, body = 'm') {
    const { time, code } = (await world.anyone.fetch(`/ntfy${path}`, { method: 'POST', headers, body })).body;
    return code ?? new Date(time * 1000).toISOString().slice(5, 16);
  }
  const topic = `/${user.token}`;

  for (const [delay, time] of [
    ['30m', '03-08T20:30'],
    ['1h30m', '03-08T21:30'],
    ['1.5h', '03-08T21:30'],
    ['120 secs', '03-08T20:02'],
    ['2 Days', '03-10T20:00'],
    ['in 3 hours', '03-08T23:00'],
    ['in 48 hours', '03-10T20:00'],
    [String(Date.parse('2030-04-01T00:00Z') / 1000), '04-01T00:00'],
    ['8:30pm', '03-09T01:30'],
    ['10am', '03-09T15:00'],
    ['tomorrow, 10am', '03-09T15:00'],
    ['Tuesday, 7am', '03-12T11:00'],
    ['2030-05-01T08:00:00+08:00', '05-01T00:00'],
    ['soon', 40004],
    ['tomorow 10am', 40004],
    ['30', 40005],
    ['400d', 40006],
  ])
    expect.soft(await timeOf(topic, { delay }), delay).toBe(time);

  for (const name of ['X-Delay', 'At', 'X-At', 'In', 'X-In'])
    expect(await timeOf(topic, { [name]: '1h' })).toBe('03-08T21:00');
  expect(await timeOf(`${topic}?in=1h`)).toBe('03-08T21:00');
  expect(await timeOf('', {}, JSON.stringify({ topic: user.token, delay: '1h' }))).toBe('03-08T21:00');
  expect((await user.inbox()).items).toEqual([]);
});
