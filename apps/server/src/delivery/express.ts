import { LRUCache } from 'lru-cache';
import type { Core } from '../core.ts';
import { SECOND } from '../outside/clock.ts';
import { targetOf, type DeliveryQueue, type DueDelivery } from './queue.ts';
import { createRescue } from './rescue.ts';
import type { Worker } from './worker.ts';

const SLOTS = 1024;
const SLOTS_PER_TARGET = { unproven: 4, keepingUp: 64 };
/** A target is keeping up for this long after it has taken a delivery. */
const TRUST = SECOND;

export type Express = ReturnType<typeof createExpress>;
export type Trip = ReturnType<Express['startTrip']>;

/**
 * A new delivery whose target is not busy skips the queue: it is stored as `sending`, and the process that accepted it
 * makes the first attempt straight after the commit.
 */
export function createExpress(core: Core, queue: DeliveryQueue, worker: Worker) {
  const { clock, background } = core;
  const cover = createRescue(core, queue);
  const callsByTarget = new Map<string, number>();
  const trustedUntil = new LRUCache<string, number>({ max: 1000 });
  let busySlots = 0;

  function countCall(target: string, step: 1 | -1) {
    busySlots += step;
    const calls = (callsByTarget.get(target) ?? 0) + step;
    if (calls > 0) callsByTarget.set(target, calls);
    else callsByTarget.delete(target);
  }

  const slotsOf = (target: string) =>
    SLOTS_PER_TARGET[clock.now() < (trustedUntil.get(target) ?? 0) ? 'keepingUp' : 'unproven'];

  async function deliver(delivery: DueDelivery) {
    const target = targetOf(delivery);
    countCall(target, 1);
    const wasDelivered = await worker.rush(delivery.id);
    countCall(target, -1);
    trustedUntil.set(target, wasDelivered ? clock.now() + TRUST : 0);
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
          if (seats >= slotsOf(target) || busySlots + aboard.length >= SLOTS) return false;
          seatsByTarget.set(target, seats + 1);
          aboard.push(delivery);
          return true;
        },

        prepare: () => (aboard.length > 0 ? cover(createdAt) : undefined),

        depart(wasStored: (delivery: DueDelivery) => boolean) {
          for (const delivery of aboard.filter(wasStored)) background.run('delivering', deliver(delivery));
        },
      };
    },
  };
}
