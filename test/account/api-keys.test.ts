import { expect } from 'vitest';
import { cancelDeletion } from '@multipush/contract/account';
import { listAlerts } from '@multipush/contract/alerts';
import { createKey, listKeys, revokeKey } from '@multipush/contract/api-keys';
import { createHeartbeat } from '@multipush/contract/heartbeats';
import { getMessage, listMessages, markRead } from '@multipush/contract/inbox';
import { createInstance } from '@multipush/contract/instances';
import { sendMessage } from '@multipush/contract/send';
import { createToken, listTokens } from '@multipush/contract/tokens';
import { isKeyAlive } from '@multipush/server/features/api-keys/keys';
import { test } from '../world/fixture.ts';
import { codeProof, deleteAccount } from './proofs.ts';

async function keyOf(world, person, ...scopes) {
  const made = await person.call(createKey, { body: { name: 'Script', scopes } });
  return { ...made, ...world.withToken(made.key) };
}

const INVALID = { status: 401, body: { code: 'invalid_key' } };

test('a read key reads messages and alerts, and is told what it may not do', async ({ world }) => {
  const mei = await world.signIn();
  const reader = await keyOf(world, mei, 'read');
  const sent = await mei.send({ title: 'Disk full', content: '98%', mustAcknowledge: true });

  expect((await reader.call(listMessages)).items).toMatchObject([{ title: 'Disk full' }]);
  expect(await reader.call(getMessage, { params: sent })).toMatchObject({ content: '98%', readAt: null });
  expect((await reader.call(listAlerts)).items).toMatchObject([{ state: 'firing' }]);

  expect(await reader.request(listTokens)).toMatchObject({
    status: 403,
    body: { code: 'out_of_scope', message: 'this key lacks the scope "manage"' },
  });
  expect((await reader.request(markRead, { params: sent, body: {} })).status).toBe(403);
  expect((await reader.request(sendMessage, { body: { title: 'Hi' } })).status).toBe(403);
});

test('a key, and whatever a manage key creates, is made once under an Idempotency-Key', async ({ world }) => {
  const mei = await world.signIn();
  const manager = await keyOf(world, mei, 'manage');
  for (const [caller, route, body] of [
    [mei, createKey, { name: 'Board', scopes: ['read'] }],
    [manager, createToken, { name: 'CI' }],
    [manager, createInstance, { type: 'webhook', code: 'ops', name: 'Ops', url: 'https://example.com/hook' }],
    [manager, createHeartbeat, { name: 'Backup', schedule: { periodSeconds: 3600 }, graceSeconds: 60 }],
  ]) {
    const create = () => caller.call(route, { body, headers: { 'idempotency-key': 'run-7' } });
    const [first, second] = await Promise.all([create(), create()]);
    expect(second).toEqual(first);
    const { items } = (await mei.fetch(route.path)).body;
    expect(items.filter(({ name }) => name === body.name)).toHaveLength(1);
  }
});

test('a key is shown once, stored as a hash, and shows its last use', async ({ world }) => {
  const mei = await world.signIn();
  const key = await keyOf(world, mei, 'manage', 'read', 'read');
  const listed = async () => (await mei.call(listKeys)).items[0];
  expect(await listed()).toMatchObject({ scopes: ['read', 'manage'], last4: key.key.slice(-4), lastUsedAt: null });

  await world.advance({ minutes: 2 });
  await key.call(listMessages);
  expect(await listed()).toMatchObject({ lastUsedAt: new Date(world.now()).toISOString() });
  expect(JSON.stringify([await listed(), await world.query('table api_keys'), world.logs])).not.toContain(key.key);
});

test('revoking a key stops it at once, and is announced on every server', async ({ world }) => {
  const mei = await world.signIn();
  const [revoked, kept] = [await keyOf(world, mei, 'read'), await keyOf(world, mei, 'read')];
  const live = await mei.live(await world.addServer());

  await mei.call(revokeKey, { params: revoked });
  await live.next(({ subject }) => subject === 'keys');
  expect(await revoked.request(listMessages)).toMatchObject(INVALID);
  expect(await isKeyAlive(world.parts.db, revoked.id)).toBe(false);
  expect(await isKeyAlive(world.parts.db, kept.id)).toBe(true);
});

test('keys end for good when their account is disabled or deleted', async ({ world }) => {
  const [mei, lin] = [await world.signIn(), await world.signIn()];
  const keys = [await keyOf(world, mei, 'read'), await keyOf(world, lin, 'read')];

  await world.admin('disable-account', mei.address);
  await deleteAccount(lin, await codeProof(world, lin, 'delete_account'));
  for (const key of keys) expect(await key.request(listMessages)).toMatchObject(INVALID);

  await world.admin('enable-account', mei.address);
  await (await world.signIn({ address: lin.address })).call(cancelDeletion);
  for (const key of keys) expect(await key.request(listMessages)).toMatchObject(INVALID);
});

test('a key needs a known scope, and an account has at most 50', async ({ world }) => {
  const mei = await world.signIn();
  const create = (scopes) => mei.request(createKey, { body: { name: 'Script', scopes } });
  expect((await create([])).body.message).toBe('scopes: must not be empty');
  expect((await create(['admin'])).body.message).toBe('scopes.0: must be read or manage');

  const answers = await Promise.all(Array.from({ length: 51 }, () => create(['read'])));
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([{ body: { code: 'too_many_keys' } }]);
});
