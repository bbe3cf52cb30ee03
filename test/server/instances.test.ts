import { expect } from 'vitest';
import { createInstance, deleteInstance, listInstances, updateInstance } from '@multipush/contract/instances';
import { test } from '../world/fixture.ts';

const url = 'https://example.com/hook';
const defaultsOf = async (user) =>
  (await user.call(listInstances)).items.filter(({ isDefault }) => isDefault).map(({ code }) => code);
const edit = (user, { id }, body) => user.call(updateInstance, { params: { id }, body });

test('the first instance is the default until another asks to be, and the oldest takes over from a deleted one', async ({
  world,
}) => {
  const user = await world.signIn();
  await user.addInstance({ url, code: 'a', isDefault: false });
  await user.addInstance({ url, code: 'b' });
  expect(await defaultsOf(user)).toEqual(['a']);

  const { id } = await user.addInstance({ url, code: 'c', isDefault: true });
  expect(await defaultsOf(user)).toEqual(['c']);
  await user.call(deleteInstance, { params: { id } });
  expect(await defaultsOf(user)).toEqual(['a']);
});

test('a default can step down only if there is another', async ({ world }) => {
  const user = await world.signIn();
  const first = await user.addInstance({ url, code: 'a' });
  expect((await edit(user, first, { isDefault: false })).isDefault).toBe(true);
  await user.addInstance({ url, code: 'b' });
  await edit(user, first, { isDefault: false });
  expect(await defaultsOf(user)).toEqual(['b']);
});

test('a type has exactly one default under concurrent edits', async ({ world }) => {
  const user = await world.signIn();
  const all = await Promise.all(
    Array.from({ length: 12 }, (_, n) => user.addInstance({ url, code: `i${n}`, isDefault: n % 2 === 0 })),
  );
  expect(await defaultsOf(user)).toHaveLength(1);
  await Promise.all(
    all.map(({ id }, n) =>
      n % 3 ? edit(user, { id }, { isDefault: true }) : user.call(deleteInstance, { params: { id } }),
    ),
  );
  expect(await defaultsOf(user)).toHaveLength(1);
});

test('a secret is never given back, is kept by an edit that leaves it out, and can be removed', async ({ world }) => {
  const user = await world.signIn();
  const instance = await user.addInstance({ url, secret: 'hush-hush' });
  expect(JSON.stringify([instance, await user.call(listInstances)])).not.toContain('hush');
  expect(await edit(user, instance, { name: 'Renamed' })).toMatchObject({ name: 'Renamed', url, hasSecret: true });
  expect((await edit(user, instance, { secret: null })).hasSecret).toBe(false);
});

test('a faulty instance is refused by its field', async ({ world }) => {
  const user = await world.signIn();
  await user.addInstance({ url, code: 'ops' });
  const faultOf = async (fields) =>
    (await user.request(createInstance, { body: { type: 'webhook', code: 'db', name: 'DB', url, ...fields } })).body;

  expect(await faultOf({ code: ' OPS ' })).toMatchObject({ code: 'instance_code_taken', field: 'code' });
  expect((await faultOf({ code: 'no spaces' })).field).toBe('code');
  expect((await faultOf({ url: 'example.com/hook' })).field).toBe('url');
  expect((await faultOf({ options: { colour: 'red' } })).field).toBe('options.colour');
  expect((await faultOf({ type: 'sms' })).field).toBe('type');
});
