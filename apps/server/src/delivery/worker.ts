import type { Channels } from '../channels/registry.ts';
import type { Core } from '../core.ts';
import { createBatcher } from '../db/batcher.ts';
import { isOutage } from '../db/database.ts';
import { currentDate, SECOND } from '../outside/clock.ts';
import { retry } from '../outside/outcome.ts';
import { createAttempter, type Attempted } from './attempt.ts';
import { claimDeliveries, type Claim } from './claim.ts';
import { JOBS_PER_TAKE, type DeliveryQueue } from './queue.ts';
import { recordResults, type FinishedJob } from './record.ts';
import { judge } from './verdict.ts';

const SLOTS = 2048;
/** Finds retries that have come due, and jobs that another process has no room for. */
const POLL_INTERVAL = SECOND / 2;

export type Worker = ReturnType<typeof createWorker>;

/**
 * Takes jobs in batches but finishes each on its own, so that a slow call holds back no other.
 * pg-boss's `work()` would wait for a whole batch.
 */
export function createWorker(core: Core, channels: Channels, queue: DeliveryQueue) {
  const { preparedDb, clock, background, metrics, report } = core;
  const attemptDelivery = createAttempter(core, channels, queue);
  let poll: unknown;
  let busySlots = 0;
  let isTaking = false;
  let mayHaveWork = false;

  const record = createBatcher(async (finished: FinishedJob[]) => {
    await preparedDb.transaction().execute((tx) => recordResults(tx, queue, finished, currentDate(clock)));
    return finished;
  }, JOBS_PER_TAKE);

  function blameOurselves(error: unknown): Attempted {
    if (isOutage(error)) throw error;
    report(error, 'attempting a delivery');
    return { outcome: retry('something went wrong on the server: its log has the details') };
  }

  async function attempt(claimed: Claim) {
    const startedAt = clock.now();
    const attempted = await attemptDelivery(claimed).catch(blameOurselves);
    const verdicts = [claimed, ...(attempted.passengers ?? [])].map((each) =>
      judge(each, attempted, startedAt, clock.now()),
    );
    for (const { status, isPaced } of verdicts)
      if (!isPaced) metrics.attempts.inc({ channel: claimed.channel, status });
    return verdicts;
  }

  // If this throws, the job expires and runs again.
  async function work(jobId: string, claimed: Claim | undefined) {
    busySlots++;
    try {
      await record({ jobId, verdicts: claimed ? await attempt(claimed) : [] });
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
        const { taken, mayBeMore } = await queue.take(preparedDb, busySlots);
        if (taken.length === 0) continue;
        mayHaveWork ||= mayBeMore;
        for (const { jobId, claimed } of await claimDeliveries(preparedDb, taken, currentDate(clock))) {
          background.run('recording a delivery', work(jobId, claimed));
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
