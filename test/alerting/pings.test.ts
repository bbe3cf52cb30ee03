import { expect, test as bare } from 'vitest';
import { MB } from '@multipush/contract/attachments';
import {
  createHeartbeat,
  getCallOutput,
  getPingKey,
  listHeartbeats,
  regeneratePingKey,
} from '@multipush/contract/heartbeats';
import { getMessages } from '@multipush/contract/inbox';
import { passMinutesUntil } from '../account/proofs.ts';
import { test, worldWith } from '../world/fixture.ts';
import { wait } from './scene.ts';
import { backup, skipAhead, watch } from './watch.ts';

const post = (body) => ({ method: 'POST', body });

test('each way of reporting means what its sender meant', async ({ world }) => {
  const { ping, calls } = await watch(world);
  for (const [suffix, expected, init] of [
    ['', { kind: 'success', exitStatus: null, lastLine: '' }, { method: 'HEAD' }],
    ['/1', { kind: 'failure', exitStatus: 1 }, { method: 'HEAD' }],
    ['/0', { kind: 'success', exitStatus: 0, lastLine: '完成' }, post('开始\r\n完成\r\n')],
    ['/-1073741819', { kind: 'failure', exitStatus: -1_073_741_819 }],
    ['/3221225477', { kind: 'failure', exitStatus: 3_221_225_477 }],
    ['/FAIL/', { kind: 'failure', exitStatus: null }],
    ['?status=down&msg=95%%20full', { kind: 'failure', lastLine: '95% full' }],
    ['/0?Status=Down', { kind: 'failure', exitStatus: null }],
    ['/2?status=up', { kind: 'failure', exitStatus: 2 }],
    ['?status=up&msg=OK&ping=&status=down', { kind: 'failure', durationMs: null }],
    ['?status=UP&ping=12.6', { kind: 'success', durationMs: 13 }],
    ['?status=0&rid=', { kind: 'success', runId: null }],
    ['/1', { kind: 'failure', lastLine: expect.stringContaining('not kept') }, post('x'.repeat(20 * MB + 1))],
    ['/1', { lastLine: '磁盘已满' }, post(`${'copied\n'.repeat(MB)}磁盘已满`)],
    ['/1', { lastLine: '磁盘已满' }, post(Buffer.from(`\ufeff${'copied\r\n'.repeat(MB)}磁盘已满`, 'utf16le'))],
  ] as any) {
    expect([await ping(suffix, init), (await calls())[0]], suffix).toMatchObject([200, expected]);
  }
  expect([await ping('/finish'), await ping('/backup/start')]).toEqual([400, 404]);
});

test('a run is timed from its start, and one that never ends raises an alert', async ({ world }) => {
  const { ping, current, calls, told, latest } = await watch(world, { schedule: { periodSeconds: 86_400 } });
  await ping('/start');
  expect(await current()).toMatchObject({ state: 'new', runningSince: new Date(world.now()).toISOString() });
  await wait(world, 20);
  await ping('/log', post('half way'));
  await wait(world, 22);
  await ping();
  expect(await calls()).toMatchObject([
    { durationMs: 42_000 },
    { kind: 'log', lastLine: 'half way' },
    { kind: 'start' },
  ]);

  await ping('/start');
  await wait(world, 30, 29);
  await ping('/log');
  expect(await told()).toEqual([]);
  await wait(world, 1);
  expect(await current()).toMatchObject({ state: 'stuck', runningSince: null });
  expect((await latest()).content).toContain('has not ended');

  await wait(world, 30);
  await ping();
  expect([await told(), (await calls())[0].durationMs]).toEqual([
    ['Backup has not finished', 'Backup has recovered'],
    90_000,
  ]);
});

test("runs that overlap are paired by their ids, and one's success does not hide that another hangs", async ({
  world,
}) => {
  const { ping, calls, told } = await watch(world);
  for (const suffix of ['/start?rid=a', '/start?rid=b', '/start?rid=c', '?rid=b', '/0?rid=a']) {
    await ping(suffix);
    await wait(world, 10);
  }
  expect((await calls()).slice(0, 2)).toMatchObject([
    { runId: 'a', durationMs: 40_000 },
    { runId: 'b', durationMs: 20_000 },
  ]);
  await wait(world, 29);
  expect(await told()).toEqual([]);
  await wait(world, 1);
  expect(await told()).toEqual(['Backup has not finished']);
});

bare('the history keeps the end of the last 100 calls, until retention takes them', async () => {
  const settings = { SEND_RATE_PER_MINUTE: '105', RETENTION_DAYS: '1' };
  const world = await worldWith({ startAt: '2026-03-01T03:00:00Z', settings });
  const { user, params, ping, calls } = await watch(world);
  for (let line = 1; line <= 105; line++) await ping('/log', post(`line ${line}`));
  expect([await ping('/log'), await ping('/1', post(`first\n${'😀'.repeat(4000)}`))]).toEqual([429, 200]);

  const kept = await calls();
  expect([kept.length, kept[0].number, kept.at(-1).lastLine]).toEqual([100, 106, 'line 7']);
  const outputOf = async (query) => (await user.request(getCallOutput, { params, query })).body;
  expect([await outputOf({}), await outputOf({ call: 7 }), await outputOf({ call: 6 })]).toMatchObject([
    { output: '😀'.repeat(4000) },
    { output: 'line 7' },
    { code: 'call_not_found' },
  ]);

  await skipAhead(world, { hours: 24, minutes: 28 });
  await ping();
  await passMinutesUntil(world, async () => (await calls()).length < 100);
  expect(await calls()).toMatchObject([{ number: 107 }]);
});

test('the ping key calls a heartbeat by its slug, and makes it once if asked to', async ({ world }) => {
  const [{ user, current }, other] = [await watch(world, { slug: 'fail' }), await watch(world, { slug: 'theirs' })];
  const { url } = await user.call(getPingKey);
  const call = async (path) => fetch(`${url}/${path}`).then(async (reply) => `${reply.status} ${await reply.text()}`);
  expect([await call('fail'), (await current()).state]).toEqual(['200 OK', 'up']);
  expect([await call('fail/fail'), (await current()).state]).toEqual(['200 OK', 'failed']);
  expect(await call('theirs')).toMatch(/^404 .*create=1/);
  for (const path of ['', '?create=1', 'a%20b?create=1']) expect(await call(path)).toMatch(/^400 .*slug/);

  const replies = await Promise.all(
    ['db-1.lan/start', 'DB-1.lan/start', 'db-1.lan/log'].map((path) => call(`${path}?create=1`)),
  );
  expect(replies.toSorted()).toEqual(['200 OK', '200 OK', '201 Created']);
  expect((await user.call(listHeartbeats)).items.slice(1)).toMatchObject([
    { name: 'db-1.lan', slug: 'db-1.lan', schedule: { periodSeconds: 86_400 }, graceSeconds: 3600 },
  ]);
  expect((await user.request(createHeartbeat, { body: { ...backup, slug: 'fail' } })).body.code).toBe(
    'heartbeat_slug_taken',
  );

  expect((await user.call(getPingKey)).url).toBe(url);
  const renewed = await user.call(regeneratePingKey);
  expect([await call('fail'), (await fetch(`${renewed.url}/fail`)).status]).toEqual([
    expect.stringMatching(/^404/),
    200,
  ]);
  expect(await other.calls()).toEqual([]);
});

test("Uptime Kuma's push URL is answered as Kuma answers it", async ({ world }) => {
  const { heartbeat, told, latest } = await watch(world);
  const path = `/api/push/${heartbeat.url.split('/').at(-1)}`;
  expect(await world.anyone.fetch(`${path}?status=down&msg=No+space`)).toMatchObject({
    status: 200,
    body: { ok: true },
  });
  expect((await latest()).content).toContain('No space');
  await world.anyone.fetch(`${path}?status=up&msg=OK&ping=`, { method: 'PUT' });
  expect(await told()).toEqual(['Backup failed', 'Backup has recovered']);
  expect(await world.anyone.fetch('/api/push/wrong', { method: 'POST' })).toMatchObject({
    status: 404,
    body: { ok: false, msg: 'no such heartbeat' },
  });
});

test("a heartbeat's earlier messages go to the offline cache with its latest", async ({ world }) => {
  const { user, ping } = await watch(world);
  await ping('/fail');
  const [failed] = (await user.inbox()).items;
  await ping();
  const ids = (await user.inbox()).items.map(({ id }) => id);
  const { items } = await user.call(getMessages, { body: { ids, withEarlier: true } });
  expect(items).toMatchObject([{ earlier: [{ id: failed.id }] }]);
});

test('a job that starts and succeeds as often as it may can still report a failure', async ({ world }) => {
  const { ping, told } = await watch(world);
  const statuses = new Set();
  for (let run = 0; run < 60; run++) statuses.add(await ping('/start')).add(await ping());
  expect([...statuses, await ping(), await ping('?status=down')]).toEqual([200, 429, 200]);
  expect(await told()).toEqual(['Backup failed']);
});
