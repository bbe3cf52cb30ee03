import type { LateFailure } from '../../channels/wechat/callback.ts';
import { lateFailures } from '../../channels/wechat/refusals.ts';
import type { Db } from '../../db/database.ts';
import { overturn } from '../../delivery/overturn.ts';
import { dateIn, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';

/** A report can overtake the reply that tells us its id. One still unmatched after these is of another system's message. */
const MATCH_DELAYS = [SECOND, 5 * SECOND, 60 * SECOND];

/** Gives the function that takes WeChat's report that a message which it had accepted did not arrive. */
export function createLateFailures(parts: Pick<Parts, 'db' | 'clock' | 'jobs'>) {
  const held = parts.jobs.queue<{ failure: LateFailure; holds: number }>('wechat-failures');

  async function record(tx: Db, failure: LateFailure, holds = 0) {
    const wait = MATCH_DELAYS[holds];
    const { providerMessageId, outcome } = failure;
    if ((await overturn(parts.clock, tx, { channel: 'wechat', providerMessageId }, outcome)) || !wait) return;
    await held.add(tx, [{ data: { failure, holds: holds + 1 }, startAfter: dateIn(parts.clock, wait) }]);
  }

  held.work(({ failure, holds }) => parts.db.transaction().execute((tx) => record(tx, failure, holds)), {
    batchSize: 20,
    burstWhenBatchFull: true,
  });
  return record;
}

export async function countLateFailures(db: Db, deliveryId: string) {
  const { count } = await db
    .selectFrom('deliveryAttempts')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('deliveryId', '=', deliveryId)
    .where('error', 'in', [lateFailures.blocked.reason, lateFailures.system.reason])
    .executeTakeFirstOrThrow();
  return count;
}
