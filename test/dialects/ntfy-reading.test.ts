import { once } from 'node:events';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { revokeKey } from '@multipush/contract/api-keys';
import { NtfySubscription } from '@multipush/contract/dialects/ntfy-reading';
import { download, picture, sendFiles } from '../files/samples.ts';
import { bearer } from '../world/client.ts';
import { test } from './reader.ts';
import { eventsIn, keyFor, poll, subscribe } from './subscriber.ts';

const basic = (password: string) => ({ authorization: `Basic ${btoa(`me:${password}`)}` });

test('each format follows the inbox from another process, until its key is revoked', async ({ world, user }) => {
  const [{ id, key }, kept, other] = [await keyFor(user), await keyFor(user), await world.addServer()];
  await user.send({ title: 'Before' });
  const all = await Promise.all(['json', 'ws', 'sse', 'raw'].map((format) => subscribe(other, key, `inbox/${format}`)));
  const [json, ws, sse, raw] = all;
  const bystander = await subscribe(other, kept.key);

  await (await world.signIn()).send({ title: "Someone else's" });
  const url = 'https://example.com/';
  const sent = await user.send({ title: 'Disk', content: '**95%**\nfull', priority: 'urgent', tags: ['db'], url });
  const event = {
    id: sent.id,
    time: Math.floor(world.now() / 1000),
    event: 'message',
    topic: 'inbox',
    title: 'Disk',
    message: '**95%**\nfull',
    content_type: 'text/markdown',
    priority: 5,
    tags: ['db'],
    click: url,
  };
  for (const each of [json, ws])
    await expect.poll(() => eventsIn(each.text)).toEqual([expect.objectContaining({ event: 'open' }), event]);
  await expect.poll(() => sse.text).toMatch(/^event: open\ndata: .+\n\ndata: .+"Disk".+\n\n$/);
  await expect.poll(() => raw.text).toBe('\n**95%** full\n');

  await user.call(revokeKey, { params: { id } });
  await expect.poll(() => all.map(({ isClosed }) => isClosed)).toEqual([true, true, true, true]);
  await user.send({ title: 'After' });
  await expect.poll(bystander.messages).toHaveLength(2);
});

test('a poll picks by topic, start and filter', async ({ world, user }) => {
  const { key } = await keyFor(user);
  const a = await user.send({ title: 'a', tags: ['Prod', 'db'], priority: 'low' });
  await world.advance({ minutes: 20 });
  const b = await user.send({ title: 'b', tags: ['prod'], priority: 'high', key: 'disk' });
  await user.send({ title: 'c', tags: ['数据库'], key: 'disk' });
  const cases = {
    'inbox/json?': 'abc',
    'prod/json?': 'ab',
    'db,数据库/json?': 'ac',
    'nothing/json?': '',
    'inbox/json?since=none': '',
    'prod/json?since=latest': 'b',
    'inbox/json?since=10m': 'bc',
    [`inbox/json?since=${Math.floor(world.now() / 1000)}`]: 'bc',
    [`inbox/json?since=${a.id}`]: 'bc',
    'inbox/json?since=hwQ2YpKdmg12': 'abc',
    [`inbox/json?since=${user.id}`]: 'abc',
    [`inbox/json?id=${b.id}`]: 'b',
    'inbox/json?title=c': 'c',
    'inbox/json?m=a': 'a',
    'inbox/json?priority=low,4': 'ab',
    'inbox/json?tags=prod,db': 'a',
  };
  for (const [path, wanted] of Object.entries(cases))
    expect.soft((await poll(world.url, key, path)).map(({ message }) => message).join(''), path).toBe(wanted);
  expect((await poll(world.url, key, 'PROD,db/json?')).map(({ topic }) => topic)).toEqual(['PROD', 'db', 'PROD']);

  const many = Array.from({ length: 45 }, (_, at) => String(at));
  for (const title of many) await user.send({ title, tags: ['many'] });
  expect((await poll(world.url, key, 'many/json?')).map(({ message }) => message)).toEqual(many);
});

test('an event has HTML as text, a file at a signed address, and links as buttons', async ({ world, user }) => {
  const { key } = await keyFor(user);
  const latest = async () => (await poll(world.url, key, 'inbox/json?since=latest'))[0];
  await sendFiles(
    user,
    { 'a.txt': 'Log', 'b.png': picture() },
    { title: 'Door', content: '<b>Open</b>', contentType: 'html' },
  );
  expect(await latest()).toMatchObject({ message: 'Open', attachment: { name: 'b.png', type: 'image/png' } });
  expect(await download((await latest()).attachment)).toEqual(picture());

  const link = { label: 'Open', url: 'https://example.com/' };
  await user.send({
    title: 'Ask',
    content: 'a\u2028b',
    actions: [link, { label: 'Call', request: { url: 'https://example.com/secret' } }],
  });
  expect((await latest()).actions).toMatchObject([{ action: 'view', ...link }]);
  const reply = await fetch(`${world.url}/ntfy/inbox/json?poll=1`, { headers: bearer(key) });
  expect(await reply.text()).not.toMatch(/\u2028|secret/);
});

test('only a key that may read can subscribe, and the account calls give back what they were given', async ({
  world,
  user,
}) => {
  const [{ key }, manager] = [await keyFor(user), await keyFor(user, { scopes: ['manage'] })];
  const call = async (path, headers = {}, method = 'GET') =>
    (await world.anyone.fetch(`/ntfy/${path}`, { headers, method })).body;

  expect(await call('inbox/auth', basic(key))).toEqual({ success: true });
  expect(await call(`inbox/auth?auth=${Buffer.from(`Bearer ${key}`).toString('base64url')}`)).toEqual({
    success: true,
  });
  expect(await call('inbox/json')).toEqual({ code: 40101, http: 401, error: expect.any(String) });
  expect(await call(`${user.token}/json`)).toMatchObject({ code: 40101 });
  for (const other of [user.token, manager.key])
    expect(await call('inbox/json', basic(other))).toMatchObject({ code: 40301 });
  expect(await call('inbox/json?since=soon', basic(key))).toMatchObject({ code: 40008 });
  await expect(once(new WebSocket(`${world.url}/ntfy/inbox/ws`), 'open')).rejects.toThrow('401');

  for (const token of [key, user.token]) {
    expect(Object.keys((await call('v1/account', basic(token))).stats)).toHaveLength(10);
    expect(await call('v1/account/token', basic(token), 'POST')).toEqual({ token, last_access: expect.any(Number) });
  }
  expect(await call('v1/account/token', basic('wrong'), 'POST')).toMatchObject({ code: 40101 });
});

test('subscribers are few, and one that stops answering is closed while an idle one is kept alive', async ({
  world,
  user,
}) => {
  const { key } = await keyFor(user);
  const deaf = await subscribe(world.url, key, 'inbox/ws', { autoPong: false });
  const [idle] = await Promise.all(Array.from({ length: 29 }, () => subscribe(world.url, key)));
  const tryAnother = async () => (await world.withToken(key).fetch('/ntfy/inbox/raw?poll=1')).status;
  expect(await tryAnother()).toBe(429);

  for (const keepalives of [1, 2]) {
    await world.advance({ seconds: 45 });
    await expect.poll(() => idle.text.match(/keepalive/g)).toHaveLength(keepalives);
  }
  await expect.poll(async () => [deaf.isClosed, idle.isClosed, await tryAnother()]).toEqual([true, false, 200]);
});

test('a subscriber that stops reading is closed, without having been given the rest', async ({ world, user }) => {
  const { key } = await keyFor(user);
  const tags = Array.from({ length: 20 }, (_, at) => `t${at}`);
  for (let sent = 0; sent < 50; sent++) await user.send({ content: 'x'.repeat(32_000), contentType: 'text', tags });
  const slow = await subscribe(world.url, key, `${tags.join()}/json?since=all`);
  slow.source.pause();

  await expect.poll(() => world.advance({ seconds: 45 }).then(() => world.parts.hub.countWatchers(user.id))).toBe(0);
  slow.source.resume();
  await expect.poll(() => slow.isClosed).toBe(true);
  expect(slow.text.split('\n').length).toBeLessThan(50 * tags.length);
});

test('no request to read gives a 500', async ({ world, user }) => {
  const { key } = await keyFor(user);
  await user.send({ title: 'Hi', tags: ['a'] });
  const text = fc.oneof(
    fc.constantFrom(
      'inbox',
      ',',
      '\0',
      'constructor',
      '9'.repeat(10),
      '9'.repeat(30),
      '999999999d',
      user.id,
      'latest',
      '5',
    ),
    fc.string({ unit: 'binary', minLength: 1 }),
  );
  const query = fc.dictionary(fc.constantFrom(...Object.keys(NtfySubscription.shape)), text, { maxKeys: 2 });
  const neverFails = fc.asyncProperty(
    text,
    fc.constantFrom('json', 'sse', 'raw', 'ws', 'auth'),
    query,
    async (topic, format, options) => {
      const search = new URLSearchParams({ ...options, poll: '1' }).toString();
      const reply = await fetch(`${world.url}/ntfy/${encodeURIComponent(topic)}/${format}?${search}`, {
        headers: bearer(key),
      });
      expect(reply.status, await reply.text()).toBeLessThan(500);
    },
  );
  await fc.assert(neverFails, { seed: 1, numRuns: 150 });
});
