import { topicLimits } from '@multipush/contract/topics';
import type { Core } from '../../core.ts';
import { refund, spend } from '../../db/allowances.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate, HOUR } from '../../outside/clock.ts';
import { inviteHashOf } from './invite-code.ts';
import type { TopicTables } from './tables.ts';
import { isVisibleTo, lockTopic } from './topics.ts';

type Needs = Pick<Core, 'db' | 'clock'>;

export const subscribedTopicIds = (db: Db, userId: string) =>
  db.selectFrom('subscriptions').select('topicId').where('userId', '=', userId);

/** The topic must be locked. Subscribing again never takes away what an earlier invitation gave. */
function addSubscription(tx: Db, subscription: TopicTables['subscriptions']) {
  const { userId, topicId, sinceRevision } = subscription;
  return withUserLock(tx, userId, async () => {
    const others = await subscribedTopicIds(tx, userId).where('topicId', '<>', topicId).execute();
    if (others.length >= topicLimits.subscriptionsPerUser) throw new ApiError('too_many_subscriptions');
    await tx
      .insertInto('subscriptions')
      .values(subscription)
      .onConflict((conflict) =>
        conflict
          .columns(['topicId', 'userId'])
          .doUpdateSet({ sinceRevision })
          .where('subscriptions.sinceRevision', '>', sinceRevision),
      )
      .execute();
    await announceChange(tx, [userId], 'topics');
  });
}

export const subscribeTo = ({ db, clock }: Needs, userId: string, topicId: string) =>
  db.transaction().execute(async (tx) => {
    const { revision } = await lockTopic(tx)
      .where('id', '=', topicId)
      .where(isVisibleTo(userId))
      .executeTakeFirstOrThrow(orFail('topic_not_found'));
    await addSubscription(tx, { userId, topicId, sinceRevision: revision, createdAt: currentDate(clock) });
  });

/** Gives the topic's id. */
export async function joinByInvite(core: Needs, userId: string, inviteCode: string) {
  // Counted first, so that guesses made at once cannot outrun the cap, and given back if it was right.
  const key = `invite-guesses:${userId}`;
  const waitMs = await spend(core, { key, max: topicLimits.inviteGuessesPerHour, periodMs: HOUR });
  if (waitMs) throw new ApiError('too_many_invite_guesses', { waitMs });

  return core.db.transaction().execute(async (tx) => {
    const { id: topicId, status } = await lockTopic(tx)
      .where('inviteHash', '=', inviteHashOf(inviteCode))
      .executeTakeFirstOrThrow(orFail('invite_not_found'));
    if (status === 'suspended') throw new ApiError('topic_suspended');
    await addSubscription(tx, { userId, topicId, sinceRevision: 0, createdAt: currentDate(core.clock) });
    await refund(tx, [key]);
    return topicId;
  });
}

export const leaveTopic = (db: Db, userId: string, topicId: string) =>
  db.transaction().execute(async (tx) => {
    // The trigger that counts subscribers would lock the topic last, and subscribing locks it first.
    await tx.selectFrom('topics').where('id', '=', topicId).forNoKeyUpdate().execute();
    await tx
      .deleteFrom('subscriptions')
      .where((eb) => eb.and({ userId, topicId }))
      .execute();
    await announceChange(tx, [userId], 'topics');
  });
