import type { LateFailure } from '../../channels/wechat/callback.ts';
import { lateFailures } from '../../channels/wechat/refusals.ts';
import type { Db } from '../../db/database.ts';
import { recordResults } from '../../delivery/record.ts';
import { judge } from '../../delivery/verdict.ts';
import { currentDate, dateIn, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';

/** A report can overtake the reply that tells us its id. One still unmatched after these is of another system's message. */
const HOLDS = [SECOND, 5 * SECOND, 60 * SECOND];

/** Judges the accepted attempt anew, so that retries and fallbacks follow as usual. False if there is no such attempt. */
async function overturn({ clock, deliveryQueue }: Parts, tx: Db, { providerMessageId, outcome }: LateFailure) {
  const accepted = await tx
    .selectFrom('deliveries')
    .select(['id as deliveryId', 'claim', 'attempts', 'error'])
    .where((eb) => eb.and({ providerMessageId, channel: 'wechat', status: 'delivered' }))
    .forUpdate()
    .executeTakeFirst();
  if (!accepted) return false;

  const { deliveryId, claim, attempts } = accepted;
  // The follow-up finds out for itself whether there is anything to do.
  const before = { ...accepted, attempts: attempts - 1, hasFallback: true, isFailing: false };
  const { startedAt: _alreadyInHistory, ...verdict } = judge(before, { outcome }, clock.now(), clock.now());
  await recordResults(tx, deliveryQueue, [{ verdicts: [verdict] }], currentDate(clock));
  await tx
    .updateTable('deliveryAttempts')
    .set({ error: outcome.reason })
    .where((eb) => eb.and({ deliveryId, claim }))
    .execute();
  return true;
}

/** Gives the function that takes WeChat's report that a message which it had accepted did not arrive. */
export function createLateFailures(parts: Parts) {
  const held = parts.jobs.queue<{ failure: LateFailure; holds: number }>('wechat-failures');

  async function record(tx: Db, failure: LateFailure, holds = 0) {
    const wait = HOLDS[holds];
    if ((await overturn(parts, tx, failure)) || !wait) return;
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
