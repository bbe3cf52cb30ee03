import { sql } from 'kysely';
import type { SendFilter } from '@multipush/contract/deliveries';
import { withUserLock } from '../../db/database.ts';
import { restartDeliveries, supersedeOvertaken } from '../../delivery/queue.ts';
import { announceChange } from '../../live/announce.ts';
import { currentTime } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { routeTo } from '../../send/route.ts';
import { lockActiveSender } from '../../send/senders.ts';
import { setProblem } from '../../delivery/problems.ts';

const MAX_AT_ONCE = 1000;

/** Starts the user's failed deliveries afresh, against their targets as they are now. Gives how many it found. */
export async function retryFailed(
  { db, clock, accounts, channels, worker }: Pick<Parts, 'db' | 'clock' | 'accounts' | 'channels' | 'worker'>,
  userId: string,
  { id, channel, tokenId }: SendFilter & { id?: string },
) {
  const retried = await withUserLock(db, userId, async (tx) => {
    const failed = await tx
      .selectFrom('deliveries as d')
      .innerJoin('messages', 'messages.id', 'messageId')
      .select([
        'd.id',
        'channel',
        'instanceCode',
        'targetId',
        'cause',
        'messageId',
        'messages.alertId',
        'priority',
        'tokenId',
      ])
      .where((eb) => eb.and({ 'd.id': id, 'd.userId': userId, status: 'failed', channel, tokenId }))
      .where('cause', '<>', 'broadcast')
      .where(sql<boolean>`error ->> 'code' <> 'superseded'`)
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

    const account = (await lockActiveSender(accounts, tx, userId))?.account;
    if (!account) return 0;
    const rerouted = failed
      .toReversed()
      .map(({ id, channel, instanceCode, targetId, alertId, tokenId, ...message }) => {
        const code = account.targets.find((target) => target.id === targetId)?.code ?? instanceCode;
        const routing = { ...message, account, sourceId: tokenId, now: clock.now() };
        return { ...routeTo(routing, channels.get(channel), code), id, alertId };
      });
    await restartDeliveries(tx, currentTime(clock), await supersedeOvertaken(tx, rerouted));
    await announceChange(tx, [userId], 'deliveries');
    return rerouted.length;
  });
  worker.wake();
  return retried;
}
