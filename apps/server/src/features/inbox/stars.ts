import { statement, withUserLock, type Db } from '../../db/database.ts';
import { changeEntries } from '../../live/entries.ts';
import { findEntry } from './occurrences.ts';

export const setStar = (db: Db, userId: string, messageId: string, isStarred: boolean) =>
  withUserLock(db, userId, async (tx) => {
    await findEntry(tx, userId, messageId);
    await tx
      .updateTable('inboxEntries')
      .set({ isStarred })
      .where((eb) => eb.and({ userId, messageId }))
      .execute();
    await changeEntries(tx, { userId, messageIds: [messageId] });
  });

const keep = statement<{ id: string }>(`
  with starred as (
    select message_id as id from inbox_entries where message_id = any ($1) and is_starred and state <> 'deleted'
  ), marked as (
    update messages set is_past_retention = true where id = any (array (table starred)) and not is_past_retention
  )
  table starred`);

/** Of these messages that are past retention, gives those that no reader has starred. Their readers must be locked. */
export async function spareStarred(tx: Db, ids: string[]) {
  const starred = new Set((await keep(tx, ids)).map(({ id }) => id));
  return ids.filter((id) => !starred.has(id));
}
