import type { Core } from '../core.ts';
import { statement } from '../db/database.ts';
import { JOB_EXPIRY } from '../jobs.ts';
import { currentDate, SECOND } from '../outside/clock.ts';
import type { DeliveryQueue, DueDelivery } from './queue.ts';

const COVER_PER_JOB = 5 * SECOND;

const requeueAbandoned = statement<DueDelivery>(`
  update deliveries set status = 'queued', updated_at = $2
  where id = any (array (
    select id from deliveries where status = 'sending' and claim = 0 and created_at < $1 order by id for update))
  returning id, user_id, target_id`);

/**
 * An express delivery has no job to bring it back if its process dies. One job stands in for those of several seconds,
 * and queues whichever have no result when it comes due. Gives the function to await before storing any.
 */
export function createRescue({ db, jobs, clock }: Core, queue: DeliveryQueue) {
  const rescues = jobs.queue<{ createdBefore: number }>('rescues', { notify: false });
  let coveredUntil = 0;

  rescues.work(
    ({ createdBefore }) =>
      db.transaction().execute(async (tx) => {
        await queue.add(tx, await requeueAbandoned(tx, new Date(createdBefore), currentDate(clock)));
      }),
    { batchSize: 32, burstWhenBatchFull: true },
  );

  return async function cover(createdAt: Date) {
    if (createdAt.getTime() < coveredUntil) return;
    const createdBefore = createdAt.getTime() + COVER_PER_JOB;
    await rescues.addLater({ createdBefore }, COVER_PER_JOB + JOB_EXPIRY);
    coveredUntil = createdBefore;
  };
}
