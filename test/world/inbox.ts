import type { World } from './world.ts';

/** Stores unread messages titled "Message 1" and so on, sooner than they could be sent. Gives their ids, oldest first. */
export async function fillInbox({ query, now }: Pick<World, 'query' | 'now'>, user: { id: string }, count: number) {
  const rows = await query(
    `with inbox as (update inboxes set seq = seq + $2::int, unread = unread + $2 where user_id = $1 returning seq - $2 as before),
    sent as materialized (select gen_random_uuid() as id, n, before + n as seq from inbox, generate_series(1, $2) as n),
    entries as (insert into inbox_entries (message_id, user_id, seq) select id, $1, seq from sent),
    stored as (
      insert into messages (id, user_id, created_at, title, content, content_type, priority, requested_channels)
      select id, $1, $3, 'Message ' || n, 'Body ' || n, 'markdown', 'normal', '{app}' from sent
    )
    select id from sent order by n`,
    [user.id, count, new Date(now())],
  );
  return rows.map(({ id }): string => id);
}

const INBOX_TABLES = ['inboxes', 'inbox_entries', 'read_marks', 'messages', 'deliveries'];

/** Gives the function that puts the rows back as they are now. Like a copy of the files, it leaves no other trace. */
export async function backUpInboxes({ query, restart }: Pick<World, 'query' | 'restart'>) {
  const forEachTable = (statement: (table: string) => string) => query(INBOX_TABLES.map(statement).join(';'));
  await forEachTable((table) => `create table old_${table} as table ${table}`);
  const whileDown = () =>
    forEachTable((table) => `delete from ${table}; insert into ${table} table old_${table}; drop table old_${table}`);
  return () => restart({ whileDown });
}
