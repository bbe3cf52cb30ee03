import type { Channels } from '../channels/registry.ts';
import type { Core } from '../core.ts';
import { currentDate, SECOND } from '../outside/clock.ts';
import { claimDeliveries, type Claim } from './claim.ts';
import { createCourier } from './courier.ts';
import type { DeliveryQueue } from './queue.ts';
import { createRush } from './rush.ts';

const SLOTS = 2048;
/** Finds retries that have come due, and jobs that another process has no room for. */
const POLL_INTERVAL = SECOND / 2;

/** It may be on another thread, so it takes and gives only plain data. */
export interface Worker {
  start(): Promise<void>;
  /** Takes no more jobs. Those under way finish as background work. */
  stop(): Promise<void>;
  /** Looks for jobs at once. */
  wake(): unknown;
  /** Attempts an express delivery, and tells whether its target took it. */
  rush(deliveryId: string): Promise<boolean>;
  metrics(): Promise<string>;
  /** Answers unless its thread is stuck. */
  ping(): Promise<void>;
}

/**
 * Takes jobs in batches but finishes each on its own, so that a slow call holds back no other.
 * pg-boss's `work()` would wait for a whole batch.
 */
export function createWorker(core: Core, channels: Channels, queue: DeliveryQueue): Worker {
  const { preparedDb, clock, background } = core;
  const courier = createCourier(core, channels, queue);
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
    rush: createRush(core, courier),
    metrics: courier.metrics,
    ping: () => Promise.resolve(),

    async start() {
      poll = clock.setInterval(wake, POLL_INTERVAL);
      wake();
    },

    async stop() {
      clock.clearInterval(poll);
      poll = undefined;
    },
  };
}
