import { expect, test, vi } from 'vitest';
import { createResolvers } from '@multipush/server/outside/http/resolve';
import { startDns } from '../fakes/dns.ts';
import { closeAfterTest } from './rig.ts';

async function setUp(system = vi.fn(async (_name) => ['127.0.0.2'])) {
  const dns = closeAfterTest(await startDns({ 'hook.example.com': '127.0.0.1' }));
  return { dns, system, ...createResolvers({ servers: [dns.server], system }) };
}

test("names that get no answer hold up no other, and take none of the system resolver's threads", async () => {
  const { dns, system, anyName, publicName } = await setUp();
  const hung = Array.from({ length: 8 }, (_, index) => `hung-${index}.example.com`);
  for (const name of hung) void Promise.allSettled([anyName(name), publicName(name)]);
  await expect.poll(() => new Set(dns.asked)).toEqual(new Set(hung));

  for (const resolve of [anyName, publicName]) expect(await resolve('hook.example.com')).toEqual(['127.0.0.1']);
  expect(system).not.toHaveBeenCalled();
});

test.for(['grafana', 'nas.local', 'alertmanager.monitoring'])(
  'the system finds %s for a webhook, but is not asked for a picture',
  async (name) => {
    const { anyName, publicName } = await setUp();
    expect(await anyName(name)).toEqual(['127.0.0.2']);
    await expect(publicName(name)).rejects.toMatchObject({ code: 'ENOTFOUND' });
  },
);

test("users' local names take one thread between them, and one in the hosts file waits for none", async () => {
  const slow = Promise.withResolvers<string[]>();
  const { dns, system, anyName } = await setUp(vi.fn(async (name) => (name === 'nas.local' ? slow.promise : ['::1'])));
  const answers = [anyName('nas.local')];
  await expect.poll(() => system).toHaveBeenCalled();
  answers.push(anyName('alertmanager.monitoring'));
  await expect.poll(() => dns.asked).toHaveLength(2);
  expect(await anyName('localhost')).toEqual(['::1']);
  expect(system.mock.calls.flat()).toEqual(['nas.local', 'localhost']);

  slow.resolve(['127.0.0.2']);
  expect(await Promise.all(answers)).toEqual([['127.0.0.2'], ['::1']]);
});

test('a local name that is known goes ahead of those that are not', async () => {
  const slow = Promise.withResolvers<string[]>();
  const { system, anyName } = await setUp(vi.fn(async (name) => (name.endsWith('.local') ? slow.promise : ['::1'])));
  await anyName('gotify');
  const answers = Promise.all(['a.local', 'b.local', 'c.local', 'gotify'].map(anyName));
  await expect.poll(() => system).toHaveBeenCalledWith('a.local');
  slow.resolve([]);
  await answers;
  expect(system.mock.calls.flat().slice(-2)).toEqual(['b.local', 'c.local']);
});
