import type { Core } from '../core.ts';
import { statement, type Db } from '../db/database.ts';
import type { DeliveryCause } from '../db/tables.ts';
import { within } from '../jobs.ts';

/** How many jobs one target may have under way, across all processes, so that a dead one holds few slots. */
const SLOTS_PER_TARGET = {
  default: 8,
  // One at a time, so that the first can take the rest along in a digest.
  tiers: { paced: 1 },
};

/** Past this many calls, only a target with none under way gets a slot. */
const CROWDED = 512;
/** A take locks as many jobs as it asks for, even if their target then has room for few. */
const JOBS_PER_TAKE = { usual: 32, afterFull: 256 };

export interface Turn {
  deliveryId: string;
  turn: number;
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

/** The user's own id stands for their devices. */
export const targetOf = ({ targetId, userId }: DueDelivery) => targetId ?? userId;

const jobFor = (delivery: DueDelivery) => ({
  data: { deliveryId: delivery.id, turn: delivery.turn ?? 0 },
  group: { id: targetOf(delivery), ...(delivery.isPaced && { tier: 'paced' }) },
  priority: delivery.cause === 'broadcast' ? 0 : 1,
  startAfter: delivery.nextAttemptAt ?? undefined,
});

export type DeliveryQueue = ReturnType<typeof createDeliveryQueue>;

export function createDeliveryQueue({ preparedDb, jobs }: Core) {
  // The process that adds a job wakes its own worker, and the others poll.
  const queue = jobs.queue<Turn>('deliveries', { notify: false, retryDelay: 0, partition: true });
  const followUps = jobs.queue<FollowUp>('follow-ups');
  let wasFull = false;

  return {
    /** Call `worker.wake()` once `tx` has committed. */
    add: (tx: Db, deliveries: DueDelivery[]) => queue.add(tx, deliveries.map(jobFor)),
    followUps,

    async finish(tx: Db, jobIds: string[]) {
      if (jobIds.length > 0) await jobs.boss.deleteJob(queue.name, jobIds, within(tx));
    },

    /** For deliveries that have failed for good. */
    followUpFailures: (tx: Db, deliveryIds: string[]) =>
      followUps.add(
        tx,
        deliveryIds.map((deliveryId) => ({ data: { kind: 'failure', deliveryId } })),
      ),

    /** `busySlots` is how many jobs this process has under way. */
    async take(busySlots: number) {
      const isCalm = busySlots < SLOTS_PER_TARGET.default;
      const taken = await jobs.boss.fetch<Turn>(queue.name, {
        batchSize: wasFull ? JOBS_PER_TAKE.afterFull : JOBS_PER_TAKE.usual,
        groupConcurrency: busySlots > CROWDED ? 1 : SLOTS_PER_TARGET,
        // Prepared, it is much quicker, but only on its own connections does pg-boss hop over a stuck target's backlog.
        ...(isCalm && within(preparedDb)),
      });
      wasFull = taken.length >= JOBS_PER_TAKE.usual;
      const mayHaveFilledTarget =
        busySlots + taken.length >= SLOTS_PER_TARGET.default || taken.some((job) => job.groupTier);
      return { taken, mayBeMore: taken.length > 0 && mayHaveFilledTarget };
    },

    longestWait: async (db: Db, now: Date) => (await selectLongestWait(db, now))[0]?.seconds ?? 0,
  };
}
