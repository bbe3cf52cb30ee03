import type { Core } from '../../core.ts';
import { inTransaction, statement, withUserLock, type Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';
import { revokeKeysOf } from '../api-keys/keys.ts';

interface Roles {
  isOperator?: boolean;
  /** An operator reviews whatever this says. */
  isReviewer?: boolean;
}

export async function setRoles(db: Db, userId: string, roles: Roles) {
  await db.updateTable('users').set(roles).where('id', '=', userId).execute();
  await announceChange(db, [userId], 'account');
}

/** Those who can act as one now. */
export const selectOperators = (db: Db) =>
  db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ isOperator: true, status: 'active' }))
    .where('disabledAt', 'is', null);

// Without it, two operators could each dismiss the other.
const lockOperators = statement("select pg_advisory_xact_lock(hashtextextended('operators', 0))");

/** Undoes `change` if it takes away the last operator of a server that still has accounts. */
export const keepingAnOperator = <T>(db: Db, change: (tx: Db) => Promise<T>) =>
  inTransaction(db, async (tx) => {
    await lockOperators(tx);
    const anyOperator = selectOperators(tx).limit(1);
    const anyAccount = tx
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.and({ status: 'active', isTeam: false }))
      .limit(1);
    const hadOperator = await anyOperator.executeTakeFirst();
    const outcome = await change(tx);
    if (hadOperator && !(await anyOperator.executeTakeFirst()) && (await anyAccount.executeTakeFirst())) {
      throw new ApiError('last_operator');
    }
    return outcome;
  });

/** Disabling ends the account's sign-ins and API keys, and stops its tokens until it is enabled again. */
export const setDisabled = ({ db, clock }: Pick<Core, 'db' | 'clock'>, userId: string, isDisabled: boolean) =>
  withUserLock(db, userId, async (tx) => {
    const disabledAt = isDisabled ? currentDate(clock) : null;
    await tx.updateTable('users').set({ disabledAt }).where('id', '=', userId).execute();
    if (isDisabled) {
      await tx.deleteFrom('devices').where('userId', '=', userId).execute();
      await revokeKeysOf(tx, userId);
    }
    await tx
      .updateTable('inboxes')
      .set((eb) => ({ sendVersion: eb('sendVersion', '+', 1) }))
      .where('userId', '=', userId)
      .execute();
  });
