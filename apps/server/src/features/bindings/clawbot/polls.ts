import type { Db } from '../../../db/database.ts';
import { newId } from '../../../db/ids.ts';
import { currentDate, dateIn, SECOND, type Clock } from '../../../outside/clock.ts';

/** How long a process keeps its polls without a sign of life. */
export const LEASE = 30 * SECOND;

/** Call the poller's `refresh` once `tx` has committed. */
export const addPoll = (tx: Db, userId: string, subject: { requestId: string } | { bindingId: string }) =>
  tx
    .insertInto('polls')
    .values({ id: newId(), userId, ...subject })
    .execute();

export const endPoll = (tx: Db, id: string) => tx.deleteFrom('polls').where('id', '=', id).execute();

export const pollsOf = (db: Db, pollerId: string) =>
  db.selectFrom('polls').selectAll().where('pollerId', '=', pollerId);

/** Renews one process's lease, gives it the polls that no living process has, and lists all that it then has. */
export const claimPolls = (db: Db, clock: Clock, pollerId: string) =>
  db.transaction().execute(async (tx) => {
    const expiresAt = dateIn(clock, LEASE);
    await tx
      .insertInto('pollers')
      .values({ id: pollerId, expiresAt })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ expiresAt }))
      .execute();

    const dead = tx.selectFrom('pollers').select('id').where('expiresAt', '<', currentDate(clock));
    await tx
      .deleteFrom('pollers')
      .where('id', 'in', dead.where('id', '<>', pollerId).forUpdate().skipLocked())
      .execute();
    const free = tx.selectFrom('polls').select('id').where('pollerId', 'is', null);
    await tx.updateTable('polls').set({ pollerId }).where('id', 'in', free.forUpdate().skipLocked()).execute();
    return pollsOf(tx, pollerId).execute();
  });

export const releasePolls = (db: Db, pollerId: string) => db.deleteFrom('pollers').where('id', '=', pollerId).execute();
