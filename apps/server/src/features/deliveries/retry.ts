import type { SendFilter } from '@multipush/contract/deliveries';
import { statement, withUserLock } from '../../db/database.ts';
import type { DueDelivery } from '../../delivery/queue.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { loadSenders } from '../send/senders.ts';
import { setProblem } from '../targets/problems.ts';
import { resolveTarget } from '../targets/resolve.ts';

const MAX_AT_ONCE = 1000;

const restart = statement<DueDelivery & { status: string }>(`
  update deliveries d set
    target_id = r."targetId", instance_code = r."instanceCode", status = r.status, error = r.error, note = r.note,
    attempts = 0, turn = turn + 1, claim = claim + 1, updated_at = $2
  from jsonb_to_recordset($1) as r (id uuid, "targetId" uuid, "instanceCode" text, status text, error text, note text)
  where d.id = r.id
  returning d.id, d.user_id, d.target_id, d.turn, d.status`);

/** Starts the user's failed deliveries afresh, against their targets as they are now. Gives how many it found. */
export async function retryFailed(
  parts: Parts,
  userId: string,
  { id, channel, tokenId }: SendFilter & { id?: string },
) {
  const { db, clock, channels, deliveryQueue, worker } = parts;
  const retried = await withUserLock(db, userId, async (tx) => {
    const failed = await tx
      .selectFrom('deliveries as d')
      .innerJoin('messages', 'messages.id', 'messageId')
      .select(['d.id', 'channel', 'instanceCode', 'targetId'])
      .where((eb) => eb.and({ 'd.id': id, 'd.userId': userId, status: 'failed', channel, tokenId }))
      .where('cause', '<>', 'broadcast')
      .where('deletedAt', 'is', null)
      .orderBy('d.id', 'desc')
      .limit(MAX_AT_ONCE)
      .execute();
    await setProblem(
      tx,
      userId,
      failed.flatMap(({ targetId }) => targetId ?? []),
      null,
    );

    const [sender] = await loadSenders(tx, [userId]);
    if (!sender) return 0;
    const rerouted = failed.toReversed().map((delivery) => {
      const sameTarget = sender.targets.find((target) => target.id === delivery.targetId);
      const instanceCode = sameTarget?.code ?? delivery.instanceCode ?? undefined;
      return { id: delivery.id, ...resolveTarget(channels.get(delivery.channel), sender, { instanceCode }) };
    });
    const restarted = await restart(tx, JSON.stringify(rerouted), currentDate(clock));
    await deliveryQueue.add(
      tx,
      restarted.filter(({ status }) => status === 'queued'),
    );
    await announceChange(tx, [userId], 'deliveries');
    return restarted.length;
  });
  worker.wake();
  return retried;
}
