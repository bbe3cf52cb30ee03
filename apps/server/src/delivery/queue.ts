import { statement, type Db } from '../db/database.ts';
import type { DeliveryCause } from '../db/tables.ts';
import { within, type Jobs } from '../jobs.ts';

/** How many calls one target may have under way, across all processes, so that a dead one holds few slots. */
const SLOTS_PER_TARGET = {
  default: 8,
  // One at a time, so that the first can take the rest along in a digest.
  tiers: { paced: 1 },
};

/** Past this many calls, only a target with none under way gets a slot. */
const CROWDED = 512;
export const JOBS_PER_TAKE = 256;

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
  isPaced?: boolean;
}

export type FollowUp =
  { kind: 'failure'; deliveryId: string } | { kind: 'escalation'; userId: string; messageId: string };

const selectLongestWait = statement<{ seconds: number }>(`
  select extract(epoch from $1 - coalesce(next_attempt_at, updated_at))::float as seconds
  from pgboss.job join deliveries d on d.id = (data ->> 'deliveryId')::uuid and turn = (data ->> 'turn')::int
  where name = 'deliveries' and state < 'active' and start_after <= $1
  order by start_after limit 1`);

export type DeliveryQueue = ReturnType<typeof createDeliveryQueue>;

export function createDeliveryQueue(jobs: Jobs) {
  // The process that adds a job wakes its own worker, and the others poll.
  const queue = jobs.queue<DeliveryJob['data']>('deliveries', { notify: false, retryDelay: 0, partition: true });
  const followUps = jobs.queue<FollowUp>('follow-ups');
  return {
    followUps,

    /** For deliveries that have failed for good. */
    followUpFailures: (tx: Db, deliveryIds: string[]) =>
      followUps.add(
        tx,
        deliveryIds.map((deliveryId) => ({ data: { kind: 'failure', deliveryId } })),
      ),

    /** Call `worker.wake()` once `tx` has committed. */
    add: (tx: Db, deliveries: DueDelivery[]) =>
      queue.add(
        tx,
        deliveries.map(({ id, userId, targetId, turn = 0, cause, nextAttemptAt, isPaced }) => ({
          data: { deliveryId: id, turn },
          group: { id: targetId ?? userId, ...(isPaced && { tier: 'paced' }) },
          priority: cause === 'broadcast' ? 0 : 1,
          startAfter: nextAttemptAt ?? undefined,
        })),
      ),

    /** `busySlots` is how many calls this process has under way. */
    async take(preparedDb: Db, busySlots: number) {
      const isCalm = busySlots < SLOTS_PER_TARGET.default;
      const taken: DeliveryJob[] = await jobs.boss.fetch<DeliveryJob['data']>(queue.name, {
        batchSize: JOBS_PER_TAKE,
        groupConcurrency: busySlots > CROWDED ? 1 : SLOTS_PER_TARGET,
        // Prepared, it is much quicker, but only on its own connections does pg-boss hop over a stuck target's backlog.
        ...(isCalm && within(preparedDb)),
      });
      return { taken, mayBeMore: taken.length > 0 && busySlots + taken.length >= SLOTS_PER_TARGET.default };
    },

    longestWait: async (db: Db, now: Date) => (await selectLongestWait(db, now))[0]?.seconds ?? 0,

    finish: (tx: Db, jobIds: string[]) => jobs.boss.deleteJob(queue.name, jobIds, within(tx)),
  };
}
