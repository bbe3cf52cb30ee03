import type { InboxFilter } from '@multipush/contract/inbox';
import { excerptOfMatch, searchWords } from '@multipush/contract/search';
import { statement, type Db } from '../../db/database.ts';
import { pageOf } from '../../db/page.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { cursorAt, positionOf } from './cursor.ts';
import { isRowOf } from './filter.ts';
import { selectItems, selectOpenings, toItem } from './items.ts';
import { scanInbox } from './scan.ts';
import { matchingLine } from './search.ts';

// The stored count includes entries that a pending "mark all read" covers, so meanwhile the later ones are counted.
const selectInbox = statement<{ seq: number; oldestCursor: number; readUpTo: number; unread: number }>(`
  select seq, oldest_cursor, read_up_to, case when read_up_to = 0 then unread else (
    select count(*) from inbox_entries
    where user_id = $1 and seq between read_up_to + 1 and inboxes.seq and state = 'listed' and read_at is null
  ) end as unread
  from inboxes, (select coalesce(max(up_to_seq), 0) as read_up_to from pending_reads where user_id = $1) as pending
  where user_id = $1`);

export async function inboxOf(db: Db, userId: string) {
  const [inbox] = await selectInbox(db, userId);
  if (!inbox) throw new ApiError('not_signed_in');
  return inbox;
}

/** Where a message stands in the inbox, or stood before it was deleted. */
export async function seqOf(db: Db, userId: string, messageId: string) {
  const { seq } = await db
    .selectFrom('inboxEntries')
    .select('seq')
    .where((eb) => eb.and({ userId, messageId }))
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  return seq;
}

type InboxPage = InboxFilter & { before?: string; limit: number };

export async function inboxPage(db: Db, userId: string, page: InboxPage, isAbandoned?: () => boolean) {
  const { filter, tokenId, before } = page;
  const words = searchWords(page.search);
  const isUnread = filter === 'unread';
  // The cursor is read first: a change made meanwhile is then reported twice rather than never.
  const inbox = await inboxOf(db, userId);
  const below = before ? await seqOf(db, userId, before) : inbox.seq + 1;

  let query = selectOpenings(db, userId)
    .$if(words.length > 0, (rows) => rows.select(matchingLine(words).as('line')))
    .where(isRowOf(page));
  if (isUnread) query = query.where('readAt', 'is', null).where('seq', '>', inbox.readUpTo);
  if (filter === 'topic') query = query.where('fromTopic', '=', true);
  if (tokenId) query = query.where('tokenId', '=', tokenId);

  // Knowing how many are unread saves looking through all the rest for one more.
  const limit = Math.min(page.limit + 1, isUnread ? inbox.unread : Infinity);
  const cursor = await cursorAt(db, userId, inbox.seq);
  const rows = await scanInbox(db, query, { userId, below, limit, isAbandoned });
  const found = pageOf(rows, page.limit, ({ line, ...row }) => ({
    ...toItem(row),
    match: line ? excerptOfMatch(line, words, row.contentType) : undefined,
  }));
  return { ...found, removedIds: [], cursor, unreadCount: inbox.unread };
}

// An entry stands in the feed once: at its latest change, or else at its arrival.
const selectChanges = statement<{ messageId: string; position: number }>(`
  (select message_id, seq as position from inbox_entries
    where user_id = $1 and seq > $2 and changed_seq is null order by seq limit $3)
  union all
  (select message_id, changed_seq from inbox_entries
    where user_id = $1 and changed_seq > $2 order by changed_seq limit $3)
  order by position limit $3`);

async function changesAfter(db: Db, userId: string, after: number, limit: number) {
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

export async function catchUp(db: Db, userId: string, after: string, limit: number) {
  const position = await positionOf(db, userId, after);
  const changes = await changesAfter(db, userId, position, limit);
  const cursor = await cursorAt(db, userId, changes.cursor);
  const { oldestCursor, unread } = await inboxOf(db, userId);
  // Checked last, since retention may have forgotten a removal while the changes were read.
  if (position < oldestCursor) throw new ApiError('cursor_expired');
  return { ...changes, cursor, unreadCount: unread };
}
