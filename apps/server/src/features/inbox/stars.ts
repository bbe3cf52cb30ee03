import { statement, withUserLock, type Db } from '../../db/database.ts';
import { changeEntries } from '../../live/entries.ts';
import { findEntry, laterRowsOf } from './occurrences.ts';

export const setStar = (db: Db, userId: string, messageId: string, isStarred: boolean) =>
  withUserLock(db, userId, async (tx) => {
    await findEntry(tx, userId, messageId);
    await tx
      .updateTable('inboxEntries')
      .set({ isStarred })
      .where((eb) => eb.and({ userId, messageId }))
      .execute();
    const messageIds = [...new Set([messageId, ...(await laterRowsOf(tx, [messageId]))])];
    await changeEntries(tx, { userId, messageIds });
  });

const spare = statement<{ id: string; userId: string; isFolded: boolean }>(`
  with starred as (
    select message_id as id, user_id, state = 'folded' as is_folded from inbox_entries
    where message_id = any ($1) and user_id = coalesce($2, user_id) and is_starred and state <> 'deleted'
  ), marked as (
    update inbox_entries set is_spared = true
    where message_id = any (array (select id from starred)) and user_id = coalesce($2, user_id)
      and state = 'folded' and not is_spared
  )
  table starred`);

/**
 * Of these messages that are to go, gives those that have no star from this reader, or else from any. A starred
 * occurrence gets a row of its own. The readers must be locked.
 */
export async function spareStarred(tx: Db, ids: string[], readerId?: string) {
  const starred = await spare(tx, ids, readerId);
  for (const { id, userId, isFolded } of starred)
    if (isFolded) await changeEntries(tx, { userId, messageIds: [id] }, { state: 'listed' });
  const kept = new Set(starred.map(({ id }) => id));
  return ids.filter((id) => !kept.has(id));
}
