import type { InboxFilter } from '@multipush/contract/inbox';
import { statement, type Db } from '../../db/database.ts';
import { pageOf } from '../../db/page.ts';
import { orFail } from '../../http/api-error.ts';
import { selectItems, toItem } from './items.ts';
import type { Finder } from './search/finder.ts';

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

type InboxPage = InboxFilter & { before?: string; limit: number };

export async function inboxPage(db: Db, find: Finder, userId: string, page: InboxPage) {
  const { filter, search: text, tokenId, before } = page;
  const isUnread = filter === 'unread';
  // The cursor is read first: a change made meanwhile is then reported twice rather than never.
  const inbox = await inboxOf(db, userId);
  const below = before ? await seqOf(db, userId, before) : inbox.seq + 1;

  let query = selectItems(db, userId);
  if (isUnread) query = query.where('readAt', 'is', null);
  if (filter === 'topic') query = query.where('fromTopic', '=', true);
  if (tokenId) query = query.where('tokenId', '=', tokenId);
  if (text) query = query.where('title', 'ilike', containing(text));

  // Knowing how many are unread saves looking through all the rest for one more.
  const limit = Math.min(page.limit + 1, isUnread ? inbox.unread : Infinity);
  const rows = await (text || tokenId || isUnread
    ? find(query, { userId, text, tokenId, isUnread, below, limit })
    : query.where('seq', '<', below).orderBy('seq', 'desc').limit(limit).execute());

  return { ...pageOf(rows, page.limit, toItem), removedIds: [], cursor: String(inbox.seq), unreadCount: inbox.unread };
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
