import type { Core } from '../core.ts';
import { createBatcher } from '../db/batcher.ts';
import { currentDate } from '../outside/clock.ts';
import { loadExpressClaims, type Claim } from './claim.ts';
import type { Courier } from './courier.ts';
import type { Verdict } from './verdict.ts';

/** Past this many results waiting to be recorded, a delivery keeps its slot until its own has been. */
const MAX_UNRECORDED = 512;

/** The worker's side of an express delivery. It answers once the call has ended, which frees the delivery's slot. */
export function createRush({ preparedDb, clock, background }: Core, courier: Courier) {
  let unrecorded = 0;

  const loadClaim = createBatcher<string, Claim | undefined>(async (ids) => {
    const claims = await loadExpressClaims(preparedDb, currentDate(clock), ids);
    return ids.map((id) => claims.get(id));
  });

  async function attempt(deliveryId: string) {
    const claimed = await loadClaim(deliveryId);
    return claimed ? await courier.attempt(claimed) : [];
  }

  async function record(verdicts: Verdict[]) {
    unrecorded++;
    await courier.record({ verdicts }).finally(() => unrecorded--);
  }

  return async function rush(deliveryId: string) {
    const attempting = attempt(deliveryId);
    const recording = attempting.then(record);
    // If this fails, the delivery is rescued.
    background.run('delivering', recording);
    const [verdict] = await attempting.catch(() => []);
    if (unrecorded > MAX_UNRECORDED) await Promise.allSettled([recording]);
    return verdict?.status === 'delivered';
  };
}
