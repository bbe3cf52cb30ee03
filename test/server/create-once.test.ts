import { createHeartbeat, listHeartbeats } from '@multipush/contract/heartbeats';
import { createInstance, listInstances } from '@multipush/contract/instances';
import { createToken, listTokens } from '@multipush/contract/tokens';
import { createTopic, listOwnTopics } from '@multipush/contract/topics';
import { expect } from 'vitest';
import { test } from '../world/fixture.ts';

const headers = { 'idempotency-key': 'provision-1' };
const name = 'Backup';

test('whatever is created under an Idempotency-Key is created once, also by overlapping requests', async ({
  world,
}) => {
  const mei = await world.signIn();
  for (const [create, list, body] of [
    [createToken, listTokens, { name }],
    [createInstance, listInstances, { name, type: 'webhook', code: 'ops', url: 'https://example.com/hook' }],
    [createHeartbeat, listHeartbeats, { name, schedule: { cron: '0 3 * * *' }, graceSeconds: 600 }],
    [createTopic, listOwnTopics, { name, visibility: 'private' }],
  ]) {
    // More than the pool has connections.
    const replies = await Promise.all(Array.from({ length: 12 }, () => mei.call(create, { headers, body })));
    expect(replies).toEqual(replies.map(() => replies[0]));
    expect((await mei.call(list)).items.filter((item) => item.name === name)).toHaveLength(1);

    const other = await mei.request(create, { headers, body: { ...body, name: 'Other' } });
    expect(other).toMatchObject({ status: 409, body: { code: 'idempotency_conflict' } });
  }
});

test("a key is its account's for a day, outlives a restart, and is not spent by a refusal", async ({ world }) => {
  const [mei, ada] = [await world.signIn(), await world.signIn()];
  const create = (person, more = {}) => person.call(createToken, { headers, body: { name, ...more } });
  await expect(create(mei, { defaultChannels: ['pigeon'] })).rejects.toThrow('unknown_channel');
  const first = await create(mei);
  expect(JSON.stringify(await world.query('select * from creations'))).not.toContain(first.token);
  expect((await create(ada)).id).not.toBe(first.id);

  await world.restart();
  await world.advance({ hours: 23 });
  expect(await create(mei)).toEqual(first);
  await world.advance({ hours: 2 });
  expect((await create(mei)).id).not.toBe(first.id);
});
