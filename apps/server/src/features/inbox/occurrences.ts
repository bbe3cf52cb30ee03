import { sql } from 'kysely';
import { statement, type Db } from '../../db/database.ts';
import { takePage } from '../../db/page.ts';
import { orFail } from '../../http/api-error.ts';
import { selectOpenings, toItem } from './items.ts';

export const selectOwnEntries = (db: Db, userId: string) =>
  db
    .selectFrom('inboxEntries as entry')
    .innerJoin('messages', 'messages.id', 'messageId')
    .select(['id', 'count', 'readAt', 'fromTopic', 'teamId'])
    .select(sql<string | null>`case when not is_spared then alert_id end`.as('alertId'))
    .where('entry.userId', '=', userId)
    .where('state', '<>', 'deleted');

export const findEntry = (db: Db, userId: string, messageId: string) =>
  selectOwnEntries(db, userId).where('messageId', '=', messageId).executeTakeFirstOrThrow(orFail('message_not_found'));

export type Entry = Awaited<ReturnType<typeof findEntry>>;

export interface Occurrence {
  id: string;
  alertId: string | null;
  count: number;
}

/** The ids of the messages that share this one's row in an inbox, its own included. */
export function selectFold(db: Db, userId: string, { id, alertId, count }: Occurrence) {
  const messages = db.selectFrom('messages').select('id');
  if (!alertId) return messages.where('id', '=', id);
  return messages
    .where('alertId', '=', alertId)
    .where('deletedAt', 'is', null)
    .where('count', '>', sql<number>`(select ${count} - occurrences_left(${userId}, ${alertId}, ${count}))`);
}

const selectLatestOfKeys = statement<{ id: string }>(`
  select latest.id
  from (select distinct alert_id from messages where id = any ($1) and alert_id is not null) as fold, lateral (
    select id from messages where alert_id = fold.alert_id and deleted_at is null
    order by count desc limit 1
  ) as latest`);

/** The ids of the inbox rows that count these messages among their occurrences, or did. */
export const laterRowsOf = async (db: Db, ids: string[]) => (await selectLatestOfKeys(db, ids)).map(({ id }) => id);

export async function occurrencesOf(
  db: Db,
  userId: string,
  messageId: string,
  page: { before?: string; limit: number },
) {
  let fold = selectFold(db, userId, await findEntry(db, userId, messageId));
  if (page.before) fold = fold.where('count', '<', (await findEntry(db, userId, page.before)).count);
  const newestFirst = selectOpenings(db, userId)
    .where('state', '<>', 'deleted')
    .where('messageId', 'in', fold.orderBy('count', 'desc').limit(page.limit + 1))
    .orderBy('messages.count', 'desc');
  return takePage(newestFirst, page.limit, toItem);
}
