import type { Core } from '../../core.ts';
import { anyOf, withUserLock, type Db } from '../../db/database.ts';
import { changeEntries } from '../../live/entries.ts';
import { readOccurrences, readTime, removeEntry, removeOwnMessages } from './changes.ts';
import { selectOwnEntries, type Entry } from './occurrences.ts';

type Needs = Pick<Core, 'db' | 'clock'>;

/** Those that are alone in their rows, and their reader's own, can all be changed at once. */
async function findSeveral(db: Db, userId: string, ids: string[]) {
  const entries = await selectOwnEntries(db, userId).where('messageId', '=', anyOf(ids)).execute();
  const isPlain = ({ alertId, fromTopic, teamId }: Entry) => !alertId && !fromTopic && !teamId;
  return { plainIds: entries.filter(isPlain).map(({ id }) => id), others: entries.filter((entry) => !isPlain(entry)) };
}

export const readSeveral = ({ db, clock }: Needs, userId: string, ids: string[], claimed?: string) =>
  withUserLock(db, userId, async (tx) => {
    const readAt = readTime(clock, claimed);
    const { plainIds, others } = await findSeveral(tx, userId, ids);
    await changeEntries(tx, { userId, messageIds: plainIds }, { readAt });
    for (const entry of others) await readOccurrences(tx, userId, entry, readAt);
  });

export async function removeSeveral({ db, clock }: Needs, userId: string, ids: string[]) {
  const { plainIds, others } = await findSeveral(db, userId, ids);
  await withUserLock(db, userId, (tx) => removeOwnMessages({ db: tx, clock }, plainIds));
  for (const entry of others) await removeEntry({ db, clock }, userId, entry);
}
