import type { Core } from '../core.ts';
import { createBatcher } from '../db/batcher.ts';
import { currentDate } from '../outside/clock.ts';
import { loadExpressClaims, type Claim } from './claim.ts';
import type { Courier } from './courier.ts';
import { targetOf, type DeliveryQueue, type DueDelivery } from './queue.ts';
import { createRescue } from './rescue.ts';

const SLOTS = 1024;
const SLOTS_PER_TARGET = 4;

export type Express = ReturnType<typeof createExpress>;
export type Trip = ReturnType<Express['startTrip']>;

/**
 * A new delivery whose target is not busy skips the queue: it is stored as `sending`, and the process that accepted it
 * makes the first attempt straight after the commit.
 */
export function createExpress(core: Core, queue: DeliveryQueue, courier: Courier) {
  const cover = createRescue(core, queue);
  const callsByTarget = new Map<string, number>();
  let busySlots = 0;

  const loadClaim = createBatcher<string, Claim | undefined>(async (ids) => {
    const claims = await loadExpressClaims(core.preparedDb, currentDate(core.clock), ids);
    return ids.map((id) => claims.get(id));
  });

  function countCall(target: string, step: 1 | -1) {
    const calls = (callsByTarget.get(target) ?? 0) + step;
    if (calls > 0) callsByTarget.set(target, calls);
    else callsByTarget.delete(target);
    busySlots += step;
  }

  // If this throws, the delivery is rescued.
  async function deliver(delivery: DueDelivery) {
    countCall(targetOf(delivery), 1);
    try {
      const claimed = await loadClaim(delivery.id);
      if (claimed) await courier.record({ verdicts: await courier.attempt(claimed) });
    } finally {
      countCall(targetOf(delivery), -1);
    }
  }

  return {
    /** For the deliveries of one commit: `board` each, `prepare` before storing them, and `depart` once committed. */
    startTrip(createdAt: Date) {
      const aboard: DueDelivery[] = [];
      const seatsByTarget = new Map<string, number>();
      return {
        /** Tells whether there is room. */
        board(delivery: DueDelivery) {
          const target = targetOf(delivery);
          const seats = seatsByTarget.get(target) ?? callsByTarget.get(target) ?? 0;
          if (seats >= SLOTS_PER_TARGET || busySlots + aboard.length >= SLOTS) return false;
          seatsByTarget.set(target, seats + 1);
          aboard.push(delivery);
          return true;
        },

        prepare: () => (aboard.length > 0 ? cover(createdAt) : undefined),

        depart(wasStored: (delivery: DueDelivery) => boolean) {
          const leaving = aboard.filter(wasStored);
          if (leaving.length > 0) core.background.run('delivering', Promise.all(leaving.map(deliver)));
        },
      };
    },
  };
}
