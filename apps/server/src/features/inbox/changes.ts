import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Core } from '../../core.ts';
import { anyOf, withUserLock, type Db } from '../../db/database.ts';
import { BATCH_SIZE, inBatches } from '../../db/in-batches.ts';
import type { Tables } from '../../db/tables.ts';
import { announceInbox } from '../../live/announce.ts';
import { currentDate, type Clock } from '../../outside/clock.ts';
import { findEntry, laterRowsOf, selectFold } from './occurrences.ts';

type Needs = Pick<Core, 'db' | 'clock'>;
type Which = (eb: ExpressionBuilder<Tables, 'inboxEntries'>) => Expression<SqlBool>;

export const among =
  (messageIds: string[]): Which =>
  (eb) =>
    eb('messageId', '=', anyOf(messageIds));

interface Change {
  readAt?: Date;
  state?: 'folded' | 'deleted';
}

/**
 * Changes entries under their owners' locks. Each takes the next number of its inbox, so a syncing phone sees changes
 * in order. least() keeps the earliest read, which makes a replayed offline write harmless. An empty change only has
 * the entries reported again.
 */
async function changeAnyEntries(tx: Db, which: Which, change: Change) {
  const chosen = tx.selectFrom('inboxEntries').selectAll().where(which);
  const { rows } = await sql<{ userId: string }>`
    with before as (
      select message_id, user_id, state = 'listed' and read_at is null as unread,
        row_number() over (partition by user_id order by seq) as step
      from ${chosen} as chosen
    ), changed as (
      update inbox_entries as entry set
        read_at = least(read_at, ${change.readAt ?? null}::timestamptz),
        state = coalesce(${change.state ?? null}, state),
        changed_seq = (select seq from inboxes where user_id = before.user_id) + step
      from before where entry.message_id = before.message_id and entry.user_id = before.user_id
      returning before.user_id, before.unread and (state <> 'listed' or read_at is not null) as unread
    )
    update inboxes set seq = seq + total.changes, unread = unread - total.were_unread
    from (
      select user_id, count(*) as changes, count(*) filter (where unread) as were_unread from changed group by user_id
    ) as total
    where inboxes.user_id = total.user_id
    returning total.user_id`.execute(tx);
  await announceInbox(
    tx,
    rows.map(({ userId }) => userId),
  );
}

export const changeEntries = (tx: Db, userId: string, which: Which, change: Change) =>
  changeAnyEntries(tx, (eb) => eb('userId', '=', userId).and(which(eb)), change);

/** Takes sends, each of which is in one inbox, out of its list in favour of a later occurrence. */
export const foldAway = (tx: Db, messageIds: string[]) => changeAnyEntries(tx, among(messageIds), { state: 'folded' });

/** A phone's clock may be wrong, but nothing was read in the future. */
export const readTime = (clock: Clock, claimed?: string) =>
  new Date(Math.min(claimed ? Date.parse(claimed) : Infinity, clock.now()));

export const readMessage = ({ db, clock }: Needs, userId: string, messageId: string, claimed?: string) =>
  withUserLock(db, userId, async (tx) => {
    const entry = await findEntry(tx, userId, messageId);
    const readAt = readTime(clock, claimed);
    if (entry.readAt && entry.readAt <= readAt) return { readAt: entry.readAt };
    await changeEntries(tx, userId, among([messageId]), { readAt });
    if (entry.key) {
      // A notification stands for the silent repeats that followed it, but not for any news.
      const { count, title, rangAt } = entry;
      const seen = selectFold(tx, entry).where((eb) =>
        eb('count', '<', count).or(eb.and({ title, rangAt }).and('createdAt', '<', readAt)),
      );
      await changeEntries(tx, userId, (eb) => eb('messageId', 'in', seen).and('readAt', 'is', null), { readAt });
    }
    return { readAt };
  });

const removeEntries = (tx: Db, userId: string, ids: string[]) =>
  changeEntries(tx, userId, among(ids), { state: 'deleted' });

/** Housekeeping erases the messages once their deliveries have ended. The user must be locked. */
export async function removeOwnMessages({ db: tx, clock }: Needs, userId: string, ids: string[]) {
  await removeEntries(tx, userId, ids);
  await tx
    .updateTable('messages')
    .set({ deletedAt: currentDate(clock) })
    .where('id', '=', anyOf(ids))
    .execute();
  const shortened = await laterRowsOf(tx, ids);
  if (shortened.length > 0) await changeEntries(tx, userId, among(shortened), {});
}

/** Takes earlier occurrences with it, but no later one, which a phone that was offline has not seen. */
export async function removeMessage({ db, clock }: Needs, userId: string, messageId: string) {
  const entry = await findEntry(db, userId, messageId);
  // A topic's post lives on for its other readers.
  if (entry.fromTopic) return withUserLock(db, userId, (tx) => removeEntries(tx, userId, [messageId]));

  const oldest = selectFold(db, entry).where('count', '<=', entry.count).orderBy('count').limit(BATCH_SIZE);
  return inBatches(async () => {
    const ids = (await oldest.execute()).map(({ id }) => id);
    await withUserLock(db, userId, (tx) => removeOwnMessages({ db: tx, clock }, userId, ids));
    return ids.length;
  });
}
