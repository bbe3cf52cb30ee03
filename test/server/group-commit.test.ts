import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getMessage } from '@multipush/contract/inbox';
import { createBatcher } from '@multipush/server/db/batcher';
import { worldWith } from '../world/fixture.ts';

test('sends that share a commit each keep their own content and their own inbox', async () => {
  const world = await worldWith({ settings: { SEND_RATE_PER_MINUTE: '1000' } });
  const users = await Promise.all(Array.from({ length: 5 }, () => world.signIn()));
  const contents = await fc.sample(fc.string({ unit: 'grapheme', maxLength: 40 }), { seed: 1, numRuns: 200 });
  const sends = contents.map((content, index) => ({ content, user: users[index % users.length] }));

  const ids = await Promise.all(sends.map(async ({ user, content }) => (await user.send({ title: 'Hi', content })).id));
  const stored = await Promise.all(
    sends.map(({ user }, index) => user.call(getMessage, { params: { id: ids[index] } })),
  );
  expect(stored.map(({ content }) => content)).toEqual(contents);
});

test('however batches overlap, the items of one key run once each, in order, and never in two batches at a time', async () => {
  const nextTurn = () => new Promise(setImmediate);
  const burst = fc.record({ key: fc.nat(5), size: fc.nat(150), endsBatch: fc.option(fc.nat(2), { freq: 2 }) });
  let mostAtOnce = 0;

  const holds = fc.asyncProperty(fc.array(burst), async (bursts) => {
    const [given, ran, results, underway]: any[][] = [[], [], [], []];
    const add = createBatcher(
      (items) => {
        const busyKeys = underway.flatMap((batch) => batch.items.map(({ key }) => key));
        expect(items.filter(({ key }) => busyKeys.includes(key))).toEqual([]);
        ran.push(...items);
        mostAtOnce = Math.max(mostAtOnce, underway.length + 1);
        return new Promise((resolve) => underway.push({ items, end: () => resolve(items) }));
      },
      ({ key }) => key,
    );

    for (const { key, size, endsBatch } of bursts) {
      const items = Array.from({ length: size }, (_, index) => ({ key, number: given.length + index }));
      given.push(...items);
      results.push(...items.map(add));
      if (endsBatch !== null) underway.splice(endsBatch, 1)[0]?.end();
      await nextTurn();
    }
    while (underway.length > 0 || ran.length < given.length) {
      underway.pop()?.end();
      await nextTurn();
    }

    expect(await Promise.all(results)).toEqual(given);
    expect(Object.groupBy(ran, ({ key }) => key)).toEqual(Object.groupBy(given, ({ key }) => key));
  });
  await fc.assert(holds, { seed: 1 });
  expect(mostAtOnce).toBe(3);
});
