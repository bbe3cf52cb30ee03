import type { Core } from '../core.ts';
import { createBatcher } from '../db/batcher.ts';
import type { Db } from '../db/database.ts';
import { currentDate } from '../outside/clock.ts';
import { claimDeliveries, type Claim } from './claim.ts';
import type { Courier } from './courier.ts';
import { targetOf, type DeliveryQueue, type DueDelivery } from './queue.ts';

const SLOTS = 1024;
const SLOTS_PER_TARGET = 4;

/**
 * A new delivery whose target is not busy is attempted by the process that accepted it, straight after the commit.
 * That spares it a job of its own: all in one commit share a rescue job, which is cancelled once each has a result.
 */
export function createExpress({ preparedDb, clock, background }: Core, queue: DeliveryQueue, courier: Courier) {
  const callsByTarget = new Map<string, number>();
  let busySlots = 0;

  const cancelRescue = createBatcher(async (rescueIds: string[]) => {
    await queue.cancelRescues(preparedDb, rescueIds);
    return rescueIds;
  });

  function countCall(target: string, step: 1 | -1) {
    const calls = (callsByTarget.get(target) ?? 0) + step;
    if (calls > 0) callsByTarget.set(target, calls);
    else callsByTarget.delete(target);
    busySlots += step;
  }

  async function deliver(delivery: DueDelivery, claiming: Promise<Map<string, Claim>>) {
    countCall(targetOf(delivery), 1);
    try {
      const claimed = (await claiming).get(delivery.id);
      if (claimed) await courier.record({ verdicts: await courier.attempt(claimed) });
    } finally {
      countCall(targetOf(delivery), -1);
    }
  }

  async function deliverAll(deliveries: DueDelivery[], rescueId: string) {
    const turns = deliveries.map(({ id }) => ({ deliveryId: id, turn: 0 }));
    const claiming = claimDeliveries(preparedDb, turns, currentDate(clock));
    await Promise.all(deliveries.map((delivery) => deliver(delivery, claiming)));
    await cancelRescue(rescueId);
  }

  /** Takes those that there is room for, and gives the rest. Call `depart` once `tx` has committed. */
  return async function board(tx: Db, deliveries: DueDelivery[]) {
    const aboard: DueDelivery[] = [];
    const rest: DueDelivery[] = [];
    for (const [target, waiting] of Map.groupBy(deliveries, targetOf)) {
      const room = Math.min(SLOTS_PER_TARGET - (callsByTarget.get(target) ?? 0), SLOTS - busySlots - aboard.length);
      aboard.push(...waiting.splice(0, room));
      rest.push(...waiting);
    }
    if (aboard.length === 0) return { rest };
    const rescueId = await queue.addRescue(tx, aboard);
    return { rest, depart: () => background.run('delivering', deliverAll(aboard, rescueId)) };
  };
}
