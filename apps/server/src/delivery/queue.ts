import type { Db } from '../db/database.ts';
import type { DeliveryCause } from '../db/tables.ts';
import { within, type Jobs } from '../jobs.ts';

/** How many calls one target may have under way, across all processes, so that a dead one holds few slots. */
const SLOTS_PER_TARGET = 8;

export interface DeliveryJob {
  id: string;
  data: { deliveryId: string; turn: number };
}

export interface DueDelivery {
  id: string;
  userId: string;
  targetId: string | null;
  turn?: number;
  cause?: DeliveryCause;
  nextAttemptAt?: Date | null;
}

export type DeliveryQueue = ReturnType<typeof createDeliveryQueue>;

export function createDeliveryQueue(jobs: Jobs) {
  // The process that adds a job wakes its own worker, and the others poll.
  const queue = jobs.queue<DeliveryJob['data']>('deliveries', { notify: false, retryDelay: 0, partition: true });
  return {
    /** Call `worker.wake()` once `tx` has committed. */
    add: (tx: Db, deliveries: DueDelivery[]) =>
      queue.add(
        tx,
        deliveries.map(({ id, userId, targetId, turn = 0, cause, nextAttemptAt }) => ({
          data: { deliveryId: id, turn },
          group: { id: targetId ?? userId },
          priority: cause === 'broadcast' ? 0 : 1,
          startAfter: nextAttemptAt ?? undefined,
        })),
      ),

    take: (batchSize: number): Promise<DeliveryJob[]> =>
      jobs.boss.fetch<DeliveryJob['data']>(queue.name, { batchSize, groupConcurrency: SLOTS_PER_TARGET }),

    finish: (tx: Db, jobIds: string[]) => jobs.boss.deleteJob(queue.name, jobIds, within(tx)),
  };
}
