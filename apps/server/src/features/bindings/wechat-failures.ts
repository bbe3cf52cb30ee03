import type { LateFailure } from '../../channels/wechat/callback.ts';
import { lateFailures } from '../../channels/wechat/refusals.ts';
import type { Core } from '../../core.ts';
import { statement, type Db } from '../../db/database.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate, dateIn, SECOND } from '../../outside/clock.ts';

/** A report can overtake the reply that tells us its id. One still unmatched after these is of another system's message. */
const HOLDS = [SECOND, 5 * SECOND, 60 * SECOND];

const failDelivery = statement<{ userId: string }>(`
  with failed as (
    update deliveries set status = 'failed', error = $2, note = null, updated_at = $3
    where provider_message_id = $1 and channel = 'wechat' and status = 'delivered'
    returning id, user_id, claim
  ), history as (
    update delivery_attempts a set error = $2 from failed where a.delivery_id = failed.id and a.claim = failed.claim
  )
  select user_id from failed`);

/** Gives the function that fails a delivery which WeChat had accepted. */
export function createLateFailures({ db, clock, jobs }: Core) {
  const held = jobs.queue<{ failure: LateFailure; holds: number }>('wechat-failures');

  async function record(tx: Db, failure: LateFailure, holds = 0) {
    const [failed] = await failDelivery(tx, failure.providerMessageId, failure.reason, currentDate(clock));
    const wait = HOLDS[holds];
    if (failed) await announceChange(tx, [failed.userId], 'deliveries');
    else if (wait) await held.add(tx, [{ data: { failure, holds: holds + 1 }, startAfter: dateIn(clock, wait) }]);
  }

  held.work(({ failure, holds }) => db.transaction().execute((tx) => record(tx, failure, holds)));
  return record;
}

export async function countLateFailures(db: Db, deliveryId: string) {
  const { count } = await db
    .selectFrom('deliveryAttempts')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('deliveryId', '=', deliveryId)
    .where('error', 'in', Object.values(lateFailures))
    .executeTakeFirstOrThrow();
  return count;
}
