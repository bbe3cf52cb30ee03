import { sql } from 'kysely';
import { preview, type Source } from '@multipush/render';
import type { Db } from '../../db/database.ts';

/** A preview is made from this much of a body, so that listing never loads a whole one. */
const OPENING_LENGTH = 600;

export const opening = sql<string>`substr(content, 1, ${sql.lit(OPENING_LENGTH)})`.as('content');

// Occurrences are deleted from the oldest on, so the first one left tells how many have gone.
const countLeft = sql<number>`case when messages.count = 1 then 1 else messages.count + 1 - (
  select min(count) from messages as fold
  where fold.token_id = messages.token_id and fold.key = messages.key and fold.deleted_at is null) end`.as('count');

/** Includes a "mark all read" that has yet to be written to the entry. */
const readAt = sql<Date | null>`coalesce(entry.read_at, (
  select min(read_at) from pending_reads where user_id = entry.user_id and up_to_seq >= entry.seq))`;

const selectEntries = (db: Db, userId: string) =>
  db
    .selectFrom('inboxEntries as entry')
    .innerJoin('messages', 'messages.id', 'entry.messageId')
    .select(['id', 'seq', 'title', 'priority', 'requestedChannels', 'tokenId', 'topicId', 'source', 'createdAt'])
    .select([readAt.as('readAt'), countLeft, 'contentType'])
    .where('entry.userId', '=', userId);

export const selectOpenings = (db: Db, userId: string) => selectEntries(db, userId).select(opening);

export const selectItems = (db: Db, userId: string) => selectOpenings(db, userId).where('state', '=', 'listed');

export const selectMessages = (db: Db, userId: string) =>
  selectEntries(db, userId).select(['entry.userId', 'content', 'url', 'params']).where('state', '<>', 'deleted');

const previewOf = ({ title, content, contentType }: Source) =>
  preview({ title, content: content.slice(0, OPENING_LENGTH), contentType });

export const toItem = <Row extends Source>({ content, contentType, ...item }: Row) => ({
  ...item,
  preview: previewOf({ title: item.title, content, contentType }),
});

export const toMessage = <Row extends Source & { params: Record<string, string> | null }>(row: Row) => ({
  ...row,
  params: row.params ?? {},
  preview: previewOf(row),
});
