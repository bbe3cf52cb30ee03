import type { Core } from '../../core.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';
import { revokeKeysOf } from '../api-keys/keys.ts';

export interface Roles {
  isOperator?: boolean;
  /** An operator reviews whatever this says. */
  isReviewer?: boolean;
}

export async function setRoles(db: Db, userId: string, roles: Roles) {
  await db.updateTable('users').set(roles).where('id', '=', userId).execute();
  await announceChange(db, [userId], 'account');
}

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
