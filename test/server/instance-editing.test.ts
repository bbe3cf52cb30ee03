import { testInstance, updateInstance } from '@multipush/contract/instances';
import { expect } from 'vitest';
import { instanceFakes } from '../fakes/instances.ts';
import { startWire } from '../fakes/wire.ts';
import { test } from '../world/fixture.ts';

test('Test waits for a slow webhook as long as a delivery would', async ({ world }) => {
  const ops = await world.signIn();
  const reply = Promise.withResolvers();
  const { url, calls } = await world.startFake(() => startWire(() => reply.promise));
  const tested = ops.call(testInstance, { body: { type: 'webhook', url } });
  await expect.poll(() => calls).toHaveLength(1);
  await world.advance({ seconds: 14 });
  reply.resolve({});
  expect(await tested).toMatchObject({ ok: true });
});

test('an edit keeps the options that it leaves out', async ({ world }) => {
  const ops = await world.signIn();
  const { id, options } = await ops.addInstance((await world.startFake(instanceFakes.telegram)).instance);
  const edited = await ops.call(updateInstance, { params: { id }, body: { name: 'Renamed', options: {} } });
  expect(edited).toMatchObject({ name: 'Renamed', options: { chatId: options.chatId } });
});
