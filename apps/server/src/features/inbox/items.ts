import { sql } from 'kysely';
import type { Action } from '@multipush/contract/actions';
import { EXCERPT_LENGTH, preview, type Source } from '@multipush/render';
import type { Alert } from '../../alerts/alert.ts';
import { describeAlert } from '../../alerts/describe.ts';
import { alertWithId } from '../../alerts/store.ts';
import type { Db } from '../../db/database.ts';
import { filesOfMessage } from '../../files/describe.ts';
import { badgeOfTeam } from '../teams/names.ts';

const excerpt = sql`substr(content, 1, ${sql.lit(EXCERPT_LENGTH)})`;

const MARKUP = String.raw`<(?:head|style|script|svg)\M.*|<!--.*|<[!/a-z][^>]*>?|\]\([^)]*|\s+`;
const ENOUGH_TEXT = 100;

/** What a preview is made from. Listing loads a whole body only if its start is nearly all markup, as a page's is. */
export const opening = sql<string>`case
  when octet_length(content) <= ${sql.lit(EXCERPT_LENGTH)} then content
  when ${excerpt} not like '%<%' and ${excerpt} not like '%](%' then ${excerpt}
  when length(regexp_replace(${excerpt}, ${MARKUP}, '', 'gi')) >= ${sql.lit(ENOUGH_TEXT)} then ${excerpt}
  else content end`.as('content');

const isAlone = sql`messages.count = 1 or entry.is_spared`;

const countLeft = sql<number>`case when ${isAlone} then 1
  else occurrences_left(entry.user_id, messages.alert_id, messages.count) end`.as('count');

const starredBefore = sql<number>`case when ${isAlone} then 0 else (
  select count(*) from inbox_entries as earlier
  where earlier.user_id = entry.user_id and earlier.is_starred and earlier.seq < entry.seq and earlier.state = 'folded'
    and (select alert_id from messages as sent where sent.id = earlier.message_id) = messages.alert_id
) end`.as('starredBefore');

/** Includes a "mark all read" that has yet to be written to the entry. */
const readAt = sql<Date | null>`coalesce(entry.read_at, (
  select min(read_at) from pending_reads where user_id = entry.user_id and up_to_seq >= entry.seq))`;

const actions = sql<Action[]>`coalesce(actions, '[]')`.as('actions');

const selectEntries = (db: Db, userId: string) =>
  db
    .selectFrom('inboxEntries as entry')
    .innerJoin('messages', 'messages.id', 'entry.messageId')
    .select(['id', 'seq', 'title', 'priority', 'requestedChannels', 'tokenId', 'topicId', 'source', 'createdAt'])
    .select([readAt.as('readAt'), countLeft, 'contentType', 'question', alertWithId('messages.alertId').as('alert')])
    .select('fileCount as attachmentCount')
    .select([sql<string[]>`coalesce(tags, '{}')`.as('tags'), 'isStarred', starredBefore])
    .select(badgeOfTeam('entry.teamId').as('team'))
    .where('entry.userId', '=', userId);

export const selectOpenings = (db: Db, userId: string) => selectEntries(db, userId).select(opening);

export const selectItems = (db: Db, userId: string) => selectOpenings(db, userId).where('state', '=', 'listed');

export const selectMessages = (db: Db, userId: string) =>
  selectEntries(db, userId)
    .select(['entry.userId', 'content', 'url', 'params', actions, filesOfMessage.as('files')])
    .where('state', '<>', 'deleted');

type Stored = Source & { alert?: Alert | null };

export const toItem = <Row extends Stored>({ content, contentType, alert, ...item }: Row) => ({
  ...item,
  alert: alert ? describeAlert(alert) : null,
  preview: preview({ title: item.title, content, contentType }),
});

export const toMessage = <Row extends Stored & { params: Record<string, string> | null }>({ alert, ...row }: Row) => ({
  ...row,
  alert: alert ? describeAlert(alert) : null,
  params: row.params ?? {},
  preview: preview(row),
});
