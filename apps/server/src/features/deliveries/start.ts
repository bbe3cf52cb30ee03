import { statement, type Db } from '../../db/database.ts';
import type { DueDelivery } from '../../delivery/queue.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import type { Routed } from '../../send/resolve.ts';

const start = statement<DueDelivery & { status: string }>(`
  update deliveries d set
    target_id = r."targetId", instance_code = r."instanceCode", status = r.status, error = r.error, note = r.note,
    attempts = 0, turn = turn + 1, claim = claim + 1, updated_at = $2
  from jsonb_to_recordset($1) as r (id uuid, "targetId" uuid, "instanceCode" text, status text, error jsonb, note jsonb)
  where d.id = r.id
  returning d.id, d.user_id, d.target_id, d.turn, d.status`);

/** Sets stored deliveries going from their first attempt. Wake the worker once `tx` has committed. */
export async function startDeliveries(
  { clock, deliveryQueue }: Parts,
  tx: Db,
  userId: string,
  routes: (Routed & { id: string })[],
) {
  const started = await start(tx, JSON.stringify(routes), currentDate(clock));
  await deliveryQueue.add(
    tx,
    started.filter(({ status }) => status === 'queued'),
  );
  await announceChange(tx, [userId], 'deliveries');
}
