import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { jsonStatement, openPreparedDatabase, statement } from '@multipush/server/db/database';
import { createLog } from '@multipush/server/log';
import { createScratchDatabase } from '../world/database.ts';

const database = await createScratchDatabase();
// One connection, so that each pipeline meets what the one before has left on it.
const db = openPreparedDatabase(database.url, createLog('error'), 1);
afterAll(() => db.destroy().then(database.drop));

test('a list of rows reaches a statement as it was, whichever values it lacks', async () => {
  const echo = statement(`
    select $2::int as extra, * from rows($1) as given (
      id uuid, "isSet" boolean, count int, seq bigint, at timestamptz, title text, tags text[], params json, rule jsonb)`);
  const sign = fc.constantFrom('"', '\\', ',', '{', '}', ' ', '\n', 'NULL', '$1');
  const text = fc.string({ unit: fc.oneof(sign, fc.string({ unit: 'grapheme', maxLength: 2 })) });
  const columns = {
    id: fc.uuid(),
    isSet: fc.boolean(),
    count: fc.integer(),
    seq: fc.maxSafeInteger(),
    at: fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true }),
    title: text,
    tags: fc.array(text),
    params: fc.record({ b: text, a: text }),
    rule: fc.array(text),
  };
  const nulls = Object.fromEntries(Object.keys(columns).map((name) => [name, null]));

  const rows = fc.array(fc.record(columns, { requiredKeys: ['id'] }));
  const arrivesWhole = fc.asyncProperty(rows, async (given) => {
    expect(await echo(db, given, 7)).toEqual(given.map((row) => ({ ...nulls, ...row, extra: 7 })));
  });
  await fc.assert(arrivesWhole, { seed: 1, numRuns: 200 });
});

test('a pipeline that fails commits nothing, and leaves its connection fit for the next', async () => {
  await database.query('create table numbers (n int check (n > 0))');
  const first = statement('insert into numbers select n from rows($1) as first (n int)');
  const second = statement('insert into numbers select n from rows($1) as second (n int)');
  const list = jsonStatement('select n from numbers order by n');
  const insert = (a, b) =>
    db.pipeline((tx) => tx.commitWith(Promise.all([first(tx, [{ n: a }]), second(tx, [{ n: b }]), list(tx)])));

  await expect(insert(-1, 1)).rejects.toThrow('check constraint');
  await expect(insert(2, -2)).rejects.toThrow('check constraint');
  await expect(insert(3, 2 ** 40)).rejects.toThrow('out of range');
  expect(await insert(4, 5)).toEqual([[], [], [{ n: 4 }, { n: 5 }]]);
});
