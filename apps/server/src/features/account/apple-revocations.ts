import type { Core } from '../../core.ts';
import type { Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { ApiError } from '../../http/api-error.ts';
import { dateIn, DAY, HOUR, MINUTE } from '../../outside/clock.ts';
import type { Apple } from '../../outside/identity/apple.ts';
import { sweepExpired } from '../housekeeping/housekeeping.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'vault' | 'jobs' | 'log'>;

const GIVE_UP_AFTER = 7 * DAY;
const waitAfter = (failures: number) => Math.min(2 ** failures * MINUTE, 6 * HOUR);

/** Gives the function that has Apple forget a user's sign-in once `tx` commits, however long Apple is away. */
export function createAppleRevoker(core: Needs, apple: Apple | undefined) {
  const { db, clock, jobs, vault, log } = core;
  const queue = jobs.queue<{ id: string; failures: number }>('apple-revocations');
  sweepExpired(core, 'apple-revocations', ['appleRevocations']);

  queue.work(async ({ id, failures }) => {
    const waiting = await db.selectFrom('appleRevocations').selectAll().where('id', '=', id).executeTakeFirst();
    if (!waiting) return;
    try {
      if (!apple) throw new ApiError('method_unavailable');
      await apple.revoke(vault.open(waiting.sealedToken));
      await db.deleteFrom('appleRevocations').where('id', '=', id).execute();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      log.warn({ reason: error.code }, 'An Apple sign-in could not be revoked yet');
      await queue.add(db, [{ data: { id, failures: failures + 1 }, startAfter: dateIn(clock, waitAfter(failures)) }]);
    }
  });

  return async function revokeApple(tx: Db, userId: string) {
    const own = { userId, kind: 'apple' } as const;
    const method = await tx
      .selectFrom('signInMethods')
      .select('sealedSecret')
      .where((eb) => eb.and(own))
      .executeTakeFirst();
    if (!method?.sealedSecret) return;

    const id = newId();
    await tx
      .insertInto('appleRevocations')
      .values({ id, sealedToken: method.sealedSecret, expiresAt: dateIn(clock, GIVE_UP_AFTER) })
      .execute();
    await tx
      .updateTable('signInMethods')
      .set({ sealedSecret: null })
      .where((eb) => eb.and(own))
      .execute();
    await queue.add(tx, [{ data: { id, failures: 0 } }]);
  };
}
