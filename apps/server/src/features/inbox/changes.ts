import { acknowledgeSeen, type Actor } from '../../alerts/alert.ts';
import { findAlerts, updateAlerts } from '../../alerts/store.ts';
import type { Core } from '../../core.ts';
import { anyOf, withUserLock, type Db } from '../../db/database.ts';
import { BATCH_SIZE, inBatches } from '../../db/in-batches.ts';
import { changeEntries } from '../../live/entries.ts';
import { currentDate, currentTime, type Clock } from '../../outside/clock.ts';
import { findEntry, laterRowsOf, selectFold, type Entry, type Occurrence } from './occurrences.ts';
import { spareStarred } from './stars.ts';

type Needs = Pick<Core, 'db' | 'clock'>;

/** A phone's clock may be wrong, but nothing was read in the future. */
export const readTime = (clock: Clock, claimed?: string) =>
  new Date(Math.min(claimed ? Date.parse(claimed) : Infinity, clock.now()));

/** A message stands for those before it, and for its mere repeats, but not for anything that says more. */
export async function readOccurrences(tx: Db, userId: string, message: Occurrence, readAt: Date) {
  const unread = tx
    .selectFrom('inboxEntries')
    .select('messageId')
    .where((eb) => eb.and({ userId, readAt: null }))
    .where('messageId', 'in', selectFold(tx, userId, message).where('changedCount', '<=', message.count));
  const others = message.alertId ? await unread.where('messageId', '<>', message.id).execute() : [];
  await changeEntries(
    tx,
    { userId, messageIds: [message.id, ...others.map(({ messageId }) => messageId)] },
    { readAt },
  );
}

async function noteSeen({ db: tx, clock }: Needs, { alertId, count }: Occurrence, actor: Actor) {
  const alerts = alertId ? await findAlerts(tx, [alertId]) : [];
  if (alerts.some((alert) => acknowledgeSeen(alert, count, actor, clock.now())))
    await updateAlerts(tx, currentTime(clock), alerts);
}

export const readMessage = ({ db, clock }: Needs, userId: string, messageId: string, claimed?: string) =>
  withUserLock(db, userId, async (tx) => {
    const entry = await findEntry(tx, userId, messageId);
    const readAt = readTime(clock, claimed);
    // It may have been read by marking all, which acknowledges nothing.
    if (!entry.teamId) await noteSeen({ db: tx, clock }, entry, { userId, via: 'read' });
    if (entry.readAt && entry.readAt <= readAt) return { readAt: entry.readAt };
    await readOccurrences(tx, userId, entry, readAt);
    return { readAt };
  });

async function removeEntries(tx: Db, userId: string, messageIds: string[]) {
  await changeEntries(tx, { userId, messageIds }, { state: 'deleted' });
  await changeEntries(tx, { userId, messageIds: await laterRowsOf(tx, messageIds) });
}

/** A team's leave its members' inboxes too. Housekeeping erases them once their deliveries have ended. */
export async function removeOwnMessages({ db: tx, clock }: Needs, ids: string[]) {
  await changeEntries(tx, { messageIds: ids }, { state: 'deleted' });
  await tx
    .updateTable('messages')
    .set({ deletedAt: currentDate(clock) })
    .where('id', '=', anyOf(ids))
    .execute();
  const shortened = await laterRowsOf(tx, ids);
  if (shortened.length > 0) await changeEntries(tx, { messageIds: shortened });
}

/** Takes the earlier occurrences that have no star, but no later one, which a phone that was offline has not seen. */
export async function removeEntry({ db, clock }: Needs, userId: string, entry: Entry) {
  // A post, or a team's message, lives on for its other readers.
  const isShared = entry.fromTopic || entry.teamId !== null;
  const remove = (tx: Db, ids: string[]) =>
    isShared ? removeEntries(tx, userId, ids) : removeOwnMessages({ db: tx, clock }, ids);

  if (!isShared) await withUserLock(db, userId, (tx) => noteSeen({ db: tx, clock }, entry, { userId, via: 'delete' }));
  const oldest = selectFold(db, userId, entry).select('count').where('count', '<=', entry.count).orderBy('count');
  let after = 0;
  return inBatches(async () => {
    const batch = await oldest.where('count', '>', after).limit(BATCH_SIZE).execute();
    after = batch.at(-1)?.count ?? after;
    const ids = batch.map(({ id }) => id);
    const { earlier = [], named = [] } = Object.groupBy(ids, (id) => (id === entry.id ? 'named' : 'earlier'));
    await withUserLock(db, userId, async (tx) => remove(tx, [...(await spareStarred(tx, earlier, userId)), ...named]));
    return ids.length;
  });
}
