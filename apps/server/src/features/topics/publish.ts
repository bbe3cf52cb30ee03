import type { NewPost } from '@multipush/contract/posts';
import { canBroadcast } from '@multipush/contract/topics';
import type { Core } from '../../core.ts';
import type { Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { ApiError } from '../../http/api-error.ts';
import { currentDate, dateIn, DAY, type Clock } from '../../outside/clock.ts';
import { sendTimeOf } from '../../send/schedule.ts';
import { fingerprint } from '../../vault.ts';
import { withTitle } from '../../send/draft.ts';
import { releasePost } from './batches.ts';
import type { FanOut } from './fan-out.ts';
import { checkRoom } from './post-limits.ts';
import type { TopicRow } from './tables.ts';
import { withOwnTopic } from './topics.ts';

interface Order {
  ownerId: string;
  topicId: string;
  post: NewPost;
  tokenId?: string;
  idempotencyKey?: string;
}

async function checkMayPublish(tx: Db, topic: TopicRow) {
  const owner = await tx.selectFrom('users').select('status').where('id', '=', topic.ownerId).executeTakeFirstOrThrow();
  if (owner.status === 'deleting') throw new ApiError('account_deleting');
  if (topic.status === 'suspended') throw new ApiError('topic_suspended');
  if (!canBroadcast(topic)) throw new ApiError('topic_not_approved');
}

const fingerprintOf = (post: NewPost) => fingerprint(JSON.stringify(post));

/** Gives the id of the post that this order repeats, if it does. The topic must be locked. */
async function findEarlier(tx: Db, clock: Clock, { topicId, post, idempotencyKey }: Order) {
  if (!idempotencyKey) return undefined;
  const earlier = await tx
    .selectFrom('posts')
    .innerJoin('messages', 'messages.id', 'posts.id')
    .select(['posts.id', 'posts.fingerprint'])
    .where((eb) => eb.and({ 'posts.topicId': topicId, idempotencyKey }))
    .where('messages.createdAt', '>', dateIn(clock, -DAY))
    .executeTakeFirst();
  if (earlier && earlier.fingerprint !== fingerprintOf(post)) throw new ApiError('idempotency_conflict');
  return earlier?.id;
}

/** Gives the function that commits a post and, unless it waits, the job that takes it to its readers. */
export function createPublisher({ db, clock }: Pick<Core, 'db' | 'clock'>, fanOut: FanOut) {
  async function store(tx: Db, topic: TopicRow, { post, tokenId, idempotencyKey }: Order) {
    const { id: topicId, ownerId } = topic;
    const { sendAt, delaySeconds, params, ...message } = withTitle(post);
    await checkMayPublish(tx, topic);
    const later = sendTimeOf({ sendAt, delaySeconds }, clock.now());
    if (later instanceof ApiError) throw later;
    await checkRoom(tx, clock, topic, later);

    const id = newId();
    const now = currentDate(clock);
    await tx
      .insertInto('messages')
      .values({
        ...message,
        id,
        userId: ownerId,
        topicId,
        source: topic.name,
        requestedChannels: ['app'],
        params: params && JSON.stringify(params),
        createdAt: now,
      })
      .execute();
    const privateRevision = topic.visibility === 'private' ? topic.revision : null;
    await tx
      .insertInto('posts')
      .values({
        id,
        topicId,
        privateRevision,
        sendAt: later ?? now,
        tokenId,
        idempotencyKey,
        fingerprint: idempotencyKey && fingerprintOf(post),
      })
      .execute();
    if (later) return id;
    await fanOut.start(tx, id);
    await releasePost(tx, { id, ownerId }, now);
    return id;
  }

  return (order: Order) =>
    withOwnTopic(db, order.ownerId, order.topicId, async (tx, topic) => {
      const id = (await findEarlier(tx, clock, order)) ?? (await store(tx, topic, order));
      return tx.selectFrom('posts').select(['id', 'status', 'sendAt']).where('id', '=', id).executeTakeFirstOrThrow();
    });
}
