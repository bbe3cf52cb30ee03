import { sql } from 'kysely';
import { type InboxFilter, looksInOccurrences } from '@multipush/contract/inbox';
import { searchWords } from '@multipush/contract/search';
import { hasTag, mentions, type MessageRow } from './search.ts';

function meets(row: MessageRow, { search, tag, priority, since, until }: InboxFilter) {
  const column = (name: string) => sql.ref(`${row}.${name}`);
  const conditions = [
    priority && sql`${column('priority')} = ${priority}`,
    since && sql`${column('created_at')} >= ${new Date(since)}`,
    until && sql`${column('created_at')} < ${new Date(until)}`,
    tag && hasTag(row, tag),
    search && mentions(row, searchWords(search)),
  ];
  return sql<boolean>`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `)})`;
}

/** Which of the entries that a query calls `entry` are rows of the list. Of one key's sends, the latest to match is. */
export function isRowOf(asked: InboxFilter) {
  if (!looksInOccurrences(asked)) return sql<boolean>`entry.state = 'listed'`;
  const matches = sql<boolean>`entry.state <> 'deleted' and ${meets('messages', asked)}`;
  if (asked.filter === 'starred') return sql<boolean>`entry.is_starred and ${matches}`;

  // In this order, each match is followed only as far as the next.
  const nextMatch = sql`
    select later.id from messages as later
    where later.alert_id = messages.alert_id and later.deleted_at is null and later.count > messages.count
      and ${meets('later', asked)}
    order by later.count limit 1`;
  return sql<boolean>`case when ${matches} then entry.state = 'listed' or (${nextMatch}) is null end`;
}
