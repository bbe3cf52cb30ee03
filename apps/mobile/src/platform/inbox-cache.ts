import type { InboxCache, InboxHead } from '@multipush/client/inbox/cache';
import { createMemoryCache } from '@multipush/client/inbox/memory-cache';
import type { InboxItem, Message } from '@multipush/contract/inbox';
import { openDatabaseAsync } from 'expo-sqlite';

// Bodies have a table of their own, so that loading the list reads none of them.
const SCHEMA = `
  pragma secure_delete = on;
  pragma foreign_keys = on;
  create table if not exists head (id integer primary key check (id = 1), json text not null);
  create table if not exists items (id text primary key, seq integer not null, json text not null);
  create table if not exists bodies (id text primary key references items on delete cascade, json text not null);`;

async function openSqliteCache(): Promise<InboxCache> {
  const db = await openDatabaseAsync('inbox.db');
  await db.execAsync(SCHEMA);

  // Any statement that is run while a transaction is open would join it, so they take turns.
  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>) {
    const result = queue.then(work, work);
    queue = result;
    return result;
  }

  async function select<Value>(sql: string, ...params: string[]): Promise<Value[]> {
    const rows = await inTurn(() => db.getAllAsync<{ json: string }>(sql, params));
    return rows.map(({ json }) => JSON.parse(json));
  }

  const transaction = (work: () => Promise<void>) => inTurn(() => db.withTransactionAsync(work));

  async function run(sql: string, value: unknown) {
    await db.runAsync(sql, JSON.stringify(value));
  }

  return {
    isDurable: true,
    async load() {
      const [head] = await select<InboxHead>('select json from head');
      // As one value, since each row costs a call into SQLite.
      const [items = []] = await select<InboxItem[]>(
        'select json_group_array(json(json) order by seq desc) as json from items',
      );
      return { head, items };
    },
    commit: ({ head, changed, removedIds }) =>
      transaction(async () => {
        await run('replace into head values (1, ?)', head);
        await run('delete from items where id in (select value from json_each(?))', removedIds);
        await run(
          `insert into items select value ->> 'id', value ->> 'seq', value from json_each(?) where true
           on conflict do update set json = excluded.json`,
          changed,
        );
      }),
    idsWithoutBody: () =>
      select('select json_quote(id) as json from items where id not in (select id from bodies) order by seq desc'),
    idsWithText: (text) =>
      select(
        `select json_quote(id) as json from items join bodies using (id)
         where instr(lower(bodies.json), ?) order by seq desc`,
        text,
      ),
    saveBodies: (messages) =>
      inTurn(() =>
        run(
          `replace into bodies select value ->> 'id', value from json_each(?)
           where value ->> 'id' in (select items.id from items)`,
          messages,
        ),
      ),
    readBody: async (id) => (await select<Message>('select json from bodies where id = ?', id))[0],
    wipe: () => transaction(() => db.execAsync('delete from head; delete from items;')),
  };
}

let opening: Promise<InboxCache> | undefined;

/** A second tab cannot open SQLite, nor can a page served over plain HTTP. Those do without offline reading. */
export const openInboxCache = () => (opening ??= openSqliteCache().catch(createMemoryCache));
