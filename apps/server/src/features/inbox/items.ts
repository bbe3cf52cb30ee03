import { sql } from 'kysely';
import type { ContentType } from '@multipush/contract/message';
import { preview } from '@multipush/render';
import type { Db } from '../../db/database.ts';

/** A preview is made from this much of a body, so that listing never loads a whole one. */
const OPENING_LENGTH = 600;

const selectEntries = (db: Db, userId: string) =>
  db
    .selectFrom('inboxEntries as entry')
    .innerJoin('messages', 'messages.id', 'entry.messageId')
    .select(['id', 'seq', 'title', 'priority', 'requestedChannels', 'tokenId', 'topicId', 'source', 'createdAt'])
    .select(['readAt', 'count', 'contentType'])
    .where('entry.userId', '=', userId);

export const selectOpenings = (db: Db, userId: string) =>
  selectEntries(db, userId).select(sql<string>`substr(content, 1, ${sql.lit(OPENING_LENGTH)})`.as('content'));

export const selectItems = (db: Db, userId: string) => selectOpenings(db, userId).where('state', '=', 'listed');

export const selectMessages = (db: Db, userId: string) =>
  selectEntries(db, userId).select(['entry.userId', 'content', 'url', 'params']).where('state', '<>', 'deleted');

interface WithBody {
  content: string;
  contentType: ContentType;
}

const previewOf = ({ content, contentType }: WithBody) =>
  preview({ content: content.slice(0, OPENING_LENGTH), contentType });

export const toItem = <Row extends WithBody>({ content, contentType, ...item }: Row) => ({
  ...item,
  preview: previewOf({ content, contentType }),
});

export const toMessage = <Row extends WithBody & { params: Record<string, string> | null }>(row: Row) => ({
  ...row,
  params: row.params ?? {},
  preview: previewOf(row),
});
