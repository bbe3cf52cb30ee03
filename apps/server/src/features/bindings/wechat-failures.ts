import { sql } from 'kysely';
import type { LateFailure } from '../../channels/wechat/callback.ts';
import { lateFailures } from '../../channels/wechat/refusals.ts';
import type { Db } from '../../db/database.ts';
import { recordResults } from '../../delivery/queue.ts';
import { resultOf } from '../../delivery/result.ts';
import { currentTime, dateIn, SECOND, type Clock } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';

/** A report can overtake the reply that tells us its id. One still unmatched after these is of another system's message. */
const HOLDS = [SECOND, 5 * SECOND, 60 * SECOND];

/** Judges the accepted attempt anew, so that retries and fallbacks follow as usual. False if there is no such attempt. */
async function overturn(clock: Clock, tx: Db, { providerMessageId, outcome }: LateFailure) {
  const accepted = await tx
    .selectFrom('deliveries as d')
    .leftJoin('alerts', 'alerts.id', 'alertId')
    .select(['d.id', 'd.messageId', 'd.userId', 'targetId', 'alertId', 'channel', 'cause', 'status', 'error'])
    .select(['loudness', 'attempts', 'claim', sql<boolean>`alerts.message_id <> d.message_id`.as('isOutdated')])
    .where((eb) => eb.and({ providerMessageId, channel: 'wechat', status: 'delivered' }))
    .forUpdate('d')
    .executeTakeFirst();
  if (!accepted) return false;

  const { id: deliveryId, claim } = accepted;
  const { attempt: _alreadyInHistory, ...result } = resultOf(
    accepted,
    { outcome, startedAt: clock.now() },
    clock.now(),
  );
  await recordResults(tx, currentTime(clock), [result]);
  await tx
    .updateTable('deliveryAttempts')
    .set({ error: outcome.reason })
    .where((eb) => eb.and({ deliveryId, claim }))
    .execute();
  return true;
}

/** Gives the function that takes WeChat's report that a message which it had accepted did not arrive. */
export function createLateFailures(parts: Pick<Parts, 'db' | 'clock' | 'jobs'>) {
  const held = parts.jobs.queue<{ failure: LateFailure; holds: number }>('wechat-failures');

  async function record(tx: Db, failure: LateFailure, holds = 0) {
    const wait = HOLDS[holds];
    if ((await overturn(parts.clock, tx, failure)) || !wait) return;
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
