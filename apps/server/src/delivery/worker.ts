import type { Core } from '../core.ts';
import { currentDate, SECOND } from '../outside/clock.ts';
import { claimDeliveries, type Claim } from './claim.ts';
import type { Courier } from './courier.ts';
import type { DeliveryQueue } from './queue.ts';

const SLOTS = 2048;
/** Finds retries that have come due, and jobs that another process has no room for. */
const POLL_INTERVAL = SECOND / 2;

export type Worker = ReturnType<typeof createWorker>;

/**
 * Takes jobs in batches but finishes each on its own, so that a slow call holds back no other.
 * pg-boss's `work()` would wait for a whole batch.
 */
export function createWorker({ preparedDb, clock, background }: Core, queue: DeliveryQueue, courier: Courier) {
  let poll: unknown;
  let busySlots = 0;
  let isTaking = false;
  let mayHaveWork = false;

  // If this throws, the job expires and runs again.
  async function work(jobId: string, claimed: Claim | undefined) {
    busySlots++;
    try {
      await courier.record({ jobId, verdicts: claimed ? await courier.attempt(claimed) : [] });
    } finally {
      busySlots--;
    }
    wake();
  }

  async function takeJobs() {
    isTaking = true;
    try {
      while (poll && mayHaveWork && busySlots < SLOTS) {
        mayHaveWork = false;
        const { taken, mayBeMore } = await queue.take(busySlots);
        if (taken.length === 0) continue;
        mayHaveWork ||= mayBeMore;
        const claims = await claimDeliveries(
          preparedDb,
          taken.map(({ data }) => data),
          currentDate(clock),
        );
        for (const { id, data } of taken) {
          const claimed = claims.get(data.deliveryId);
          // A job that is left over from an earlier turn may come in the same take as the current one.
          background.run('delivering', work(id, claimed?.turn === data.turn ? claimed : undefined));
        }
      }
    } finally {
      isTaking = false;
    }
  }

  function wake() {
    mayHaveWork = true;
    if (!isTaking) background.run('taking deliveries', takeJobs());
  }

  return {
    wake,

    start() {
      poll = clock.setInterval(wake, POLL_INTERVAL);
      wake();
    },

    /** Takes no more jobs. Those under way finish as background work. */
    stop() {
      clock.clearInterval(poll);
      poll = undefined;
    },
  };
}
