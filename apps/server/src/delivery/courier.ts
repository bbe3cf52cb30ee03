import { Counter, Registry } from 'prom-client';
import type { Channels } from '../channels/registry.ts';
import type { Core } from '../core.ts';
import { createBatcher } from '../db/batcher.ts';
import { isOutage } from '../db/database.ts';
import { currentDate } from '../outside/clock.ts';
import { retry } from '../outside/outcome.ts';
import { createAttempter, type Attempted } from './attempt.ts';
import type { Claim } from './claim.ts';
import type { DeliveryQueue } from './queue.ts';
import { recordResults, type Finished } from './record.ts';
import { judge } from './verdict.ts';

export type Courier = ReturnType<typeof createCourier>;

/** What is done with a claimed delivery, whichever way it came. */
export function createCourier(core: Core, channels: Channels, queue: DeliveryQueue) {
  const { preparedDb, clock, report } = core;
  const attemptDelivery = createAttempter(core, channels, queue);
  const registry = new Registry();
  const attempts = new Counter({
    registers: [registry],
    name: 'multipush_delivery_attempts_total',
    help: 'Attempts that this process has made, by the status in which each left its delivery.',
    labelNames: ['channel', 'status'],
  });

  function blameOurselves(error: unknown): Attempted {
    if (isOutage(error)) throw error;
    report(error, 'attempting a delivery');
    return { outcome: retry({ code: 'server_fault' }) };
  }

  return {
    metrics: () => registry.metrics(),

    async attempt(claimed: Claim) {
      const startedAt = clock.now();
      const attempted = await attemptDelivery(claimed).catch(blameOurselves);
      const verdicts = [claimed, ...(attempted.passengers ?? [])].map((each) =>
        judge(each, attempted, startedAt, clock.now()),
      );
      for (const { status, isPaced } of verdicts) if (!isPaced) attempts.inc({ channel: claimed.channel, status });
      return verdicts;
    },

    record: createBatcher(async (finished: Finished[]) => {
      await recordResults(preparedDb, queue, finished, currentDate(clock));
      return finished;
    }),
  };
}
