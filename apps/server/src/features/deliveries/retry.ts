import type { SendFilter } from '@multipush/contract/deliveries';
import { withUserLock } from '../../db/database.ts';
import type { Parts } from '../../parts.ts';
import { loadSenders } from '../../send/senders.ts';
import { setProblem } from '../../delivery/problems.ts';
import { resolveTarget } from '../../send/resolve.ts';
import { startDeliveries } from './start.ts';

const MAX_AT_ONCE = 1000;

/** Starts the user's failed deliveries afresh, against their targets as they are now. Gives how many it found. */
export async function retryFailed(
  parts: Parts,
  userId: string,
  { id, channel, tokenId }: SendFilter & { id?: string },
) {
  const { db, channels, worker } = parts;
  const retried = await withUserLock(db, userId, async (tx) => {
    const failed = await tx
      .selectFrom('deliveries as d')
      .innerJoin('messages', 'messages.id', 'messageId')
      .select(['d.id', 'channel', 'instanceCode', 'targetId'])
      .where((eb) => eb.and({ 'd.id': id, 'd.userId': userId, status: 'failed', channel, tokenId }))
      .where('cause', '<>', 'broadcast')
      .where('deletedAt', 'is', null)
      .orderBy('messageId', 'desc')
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
    await startDeliveries(parts, tx, userId, rerouted);
    return rerouted.length;
  });
  worker.wake();
  return retried;
}
