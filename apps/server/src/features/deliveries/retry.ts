import { sql } from 'kysely';
import type { SendFilter } from '@multipush/contract/deliveries';
import { limits } from '@multipush/contract/limits';
import { anyOf, withUserLock, type Db } from '../../db/database.ts';
import { takePage } from '../../db/page.ts';
import { targetOf } from '../../delivery/delivery.ts';
import { setProblem } from '../../delivery/problems.ts';
import {
  recordResults,
  restartDeliveries,
  resumeSummaries,
  retryAtOnce,
  supersedeOvertaken,
} from '../../delivery/queue.ts';
import { announceChange } from '../../live/announce.ts';
import { currentTime } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { routeAgain } from '../../send/route.ts';
import { lockActiveSender } from '../../send/senders.ts';

type Needs = Pick<Parts, 'db' | 'clock' | 'accounts' | 'channels' | 'worker'>;

// Today's default if the send named no instance, unless that one has a delivery of the message already.
const nextTargetId = sql<string | null>`coalesce((
  select i.id from channel_instances i
  where d.follows_default and i.user_id = d.user_id and i.type = d.channel and i.is_default and not exists (
    select from deliveries where message_id = d.message_id and cause = d.cause and target_id = i.id)
), d.target_id)`.as('nextTargetId');

const carriesSummary = sql<boolean>`status = 'failed' and due_at is not null`.as('carriesSummary');

const selectRetriable = (db: Db, userId: string) =>
  db
    .selectFrom('deliveries as d')
    .innerJoin('messages', 'messages.id', 'messageId')
    .where('d.userId', '=', userId)
    .where('cause', '<>', 'broadcast')
    .where(sql<boolean>`error ->> 'code' <> 'superseded'`)
    .where('deletedAt', 'is', null)
    .where(
      sql<boolean>`(recipient_id is null or recipient_id in (select user_id from team_members where team_id = ${userId}))`,
    )
    .orderBy('messageId', 'desc')
    .orderBy('d.id', 'desc');

/** The failures that the send log shows under this filter. */
const selectFailed = (db: Db, userId: string, { channel, tokenId, since }: SendFilter) =>
  selectRetriable(db, userId)
    .where((eb) => eb.and({ status: 'failed', channel, tokenId, 'messages.isNotice': false }))
    .where('messages.createdAt', '>=', new Date(since ?? 0));

export async function listFailed(db: Db, userId: string, filter: SendFilter) {
  const failed = selectFailed(db, userId, filter).select(['d.id', 'messages.createdAt']);
  const { items, hasMore } = await takePage(failed, limits.retriesAtOnce, (row) => row);
  return { ids: items.map(({ id }) => id), oldestAt: items.at(-1)?.createdAt ?? null, hasMore };
}

/** Starts the chosen deliveries afresh, against their targets as they are now. Gives how many it found. */
async function retry(needs: Needs, userId: string, choose: (tx: Db) => ReturnType<typeof selectRetriable>) {
  const { db, clock, accounts, channels, worker } = needs;
  const retried = await withUserLock(db, userId, async (tx) => {
    const chosen = await choose(tx)
      .select(['d.id', 'd.userId', 'messageId', 'messages.alertId', 'priority', 'tokenId', 'cause', 'loudness'])
      .select(['channel', 'instanceCode', 'recipientId', 'targetId', nextTargetId])
      .select(['status', 'error', 'attempts', 'claim', carriesSummary])
      .limit(limits.retriesAtOnce)
      .forNoKeyUpdate('d')
      .execute();
    const targetIds = chosen.flatMap((delivery) => delivery.nextTargetId ?? []);
    await setProblem(tx, userId, targetIds, null);
    const account = (await lockActiveSender(accounts, tx, userId))?.account;
    if (!account) return 0;

    const now = currentTime(clock);
    const rerouted = [];
    for (const delivery of chosen.toReversed()) {
      const { id, messageId, alertId, priority, cause, status } = delivery;
      if (status === 'queued' && delivery.nextTargetId === delivery.targetId) {
        await retryAtOnce(tx, now, id);
        continue;
      }
      // Ending it first frees whatever waits behind it at its old target.
      if (status === 'queued') await recordResults(tx, now, [{ ...delivery, status: 'failed' }]);
      const routing = { account, messageId, priority, cause, sourceId: delivery.tokenId, now: clock.now() };
      const again = routeAgain(channels, routing, { ...delivery, targetId: delivery.nextTargetId });
      if (again) rerouted.push({ ...again, id, alertId: cause === 'answer' ? null : alertId });
    }
    await restartDeliveries(tx, now, await supersedeOvertaken(tx, rerouted));
    const carriers = chosen.filter((delivery) => delivery.carriesSummary);
    await resumeSummaries(tx, now, carriers.map(targetOf));
    await announceChange(tx, [userId], 'deliveries');
    return chosen.length;
  });
  worker.wake();
  return retried;
}

/** Takes one that has failed, or that waits for its next attempt. */
export const retryOne = (needs: Needs, userId: string, id: string) =>
  retry(needs, userId, (tx) =>
    selectRetriable(tx, userId)
      .where('d.id', '=', id)
      .where((eb) => eb('status', '=', 'failed').or(eb.and({ status: 'queued', waitsFor: 'retry' }))),
  );

export const retryFailed = (needs: Needs, userId: string, { ids, ...filter }: SendFilter & { ids?: string[] }) =>
  retry(needs, userId, (tx) => {
    const failed = selectFailed(tx, userId, filter);
    return ids ? failed.where('d.id', '=', anyOf(ids)) : failed;
  });
