import { sql } from 'kysely';
import type { InboxFilter } from '@multipush/contract/inbox';
import { statement, type Db } from '../../db/database.ts';
import { orFail } from '../../http/api-error.ts';
import { selectItems, toItem } from './items.ts';
import { stretchesToSearch } from './title-filters.ts';

export const inboxOf = (db: Db, userId: string) =>
  db
    .selectFrom('inboxes')
    .select(['seq', 'oldestCursor', 'unread'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(orFail('not_signed_in'));

/** Where a message stands in the inbox, or stood before it was deleted. */
export async function seqOf(db: Db, userId: string, messageId: string) {
  const { seq } = await db
    .selectFrom('inboxEntries')
    .select('seq')
    .where((eb) => eb.and({ userId, messageId }))
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  return seq;
}

export const containing = (text: string) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

export async function inboxPage(db: Db, userId: string, page: InboxFilter & { before?: string; limit: number }) {
  // The cursor is read first: a change made meanwhile is then reported twice rather than never.
  const inbox = await inboxOf(db, userId);
  const below = page.before ? await seqOf(db, userId, page.before) : inbox.seq + 1;

  let query = selectItems(db, userId).where('seq', '<', below).orderBy('seq', 'desc');
  if (page.filter === 'unread') query = query.where('readAt', 'is', null);
  if (page.filter === 'topic') query = query.where('fromTopic', '=', true);
  if (page.tokenId) query = query.where('tokenId', '=', page.tokenId);

  // Knowing how many are unread saves looking through all the rest for one more.
  const wanted = Math.min(page.limit + 1, page.filter === 'unread' ? inbox.unread : Infinity);
  const rows = page.search ? await search(page.search) : await query.limit(wanted).execute();

  async function search(text: string) {
    const found = [];
    for await (const stretches of stretchesToSearch(db, userId, text, below)) {
      const matches = query
        .where((eb) => eb.or(stretches.map(([first, last]) => eb.between('seq', first, last))))
        .where('title', 'ilike', containing(text))
        // Ordered by the bare column, it would walk the whole inbox rather than these stretches.
        .clearOrderBy()
        .orderBy(sql`seq + 0`, 'desc');
      found.push(...(await matches.limit(wanted).execute()));
      if (found.length >= wanted) break;
    }
    return found;
  }

  return {
    items: rows.slice(0, page.limit).map(toItem),
    removedIds: [],
    cursor: String(inbox.seq),
    hasMore: rows.length > page.limit,
    unreadCount: inbox.unread,
  };
}

// An entry stands in the feed once: at its latest change, or else at its arrival.
const selectChanges = statement<{ messageId: string; position: number }>(`
  (select message_id, seq as position from inbox_entries
    where user_id = $1 and seq > $2 and changed_seq is null order by seq limit $3)
  union all
  (select message_id, changed_seq from inbox_entries
    where user_id = $1 and changed_seq > $2 order by changed_seq limit $3)
  order by position limit $3`);

export async function changesAfter(db: Db, userId: string, after: number, limit: number) {
  const changes = await selectChanges(db, userId, after, limit + 1);
  const page = changes.slice(0, limit);
  const ids = page.map(({ messageId }) => messageId);
  const rows = ids.length > 0 ? await selectItems(db, userId).where('messageId', 'in', ids).execute() : [];
  const listed = new Map(rows.map((row) => [row.id, toItem(row)]));
  return {
    items: ids.flatMap((id) => listed.get(id) ?? []),
    removedIds: ids.filter((id) => !listed.has(id)),
    cursor: page.at(-1)?.position ?? after,
    hasMore: changes.length > limit,
  };
}
