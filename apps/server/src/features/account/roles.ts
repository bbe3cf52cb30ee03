import type { Core } from '../../core.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';

export interface Roles {
  isOperator?: boolean;
  /** An operator reviews whatever this says. */
  isReviewer?: boolean;
}

export async function setRoles(db: Db, userId: string, roles: Roles) {
  await db.updateTable('users').set(roles).where('id', '=', userId).execute();
  await announceChange(db, [userId], 'account');
}

/** Disabling ends the account's sign-ins, and stops its tokens until it is enabled again. */
export const setDisabled = ({ db, clock }: Pick<Core, 'db' | 'clock'>, userId: string, isDisabled: boolean) =>
  withUserLock(db, userId, async (tx) => {
    const disabledAt = isDisabled ? currentDate(clock) : null;
    await tx.updateTable('users').set({ disabledAt }).where('id', '=', userId).execute();
    if (isDisabled) await tx.deleteFrom('devices').where('userId', '=', userId).execute();
    await tx
      .updateTable('inboxes')
      .set((eb) => ({ sendVersion: eb('sendVersion', '+', 1) }))
      .where('userId', '=', userId)
      .execute();
  });
