import type { Delivery, DeliveryStatus, SendFilter } from '@multipush/contract/deliveries';
import type { Db } from '../../db/database.ts';
import { takePage } from '../../db/page.ts';
import { orFail } from '../../http/api-error.ts';
import { describeFollowUps } from '../alerting/describe.ts';
import { seqOf } from '../inbox/feed.ts';

/** A broadcast's deliveries are its subscribers', and its owner may not learn who they are. */
export const selectDeliveries = (db: Db) =>
  db
    .selectFrom('deliveries')
    .select(['id', 'channel', 'instanceCode', 'cause', 'status', 'error', 'note', 'attempts', 'updatedAt'])
    .where('cause', '<>', 'broadcast')
    .$narrowType<Pick<Delivery, 'cause'>>()
    .orderBy('id');

/** With a `tokenId`, only a message that this token sent is found. */
export async function describeDeliveries(
  db: Db,
  { userId, tokenId }: { userId: string; tokenId?: string },
  messageId: string,
) {
  const { topicId, title, priority, createdAt, ...plans } = await db
    .selectFrom('messages')
    .leftJoin('inboxEntries as entry', (join) => join.onRef('messageId', '=', 'id').on('entry.userId', '=', userId))
    .select(['title', 'priority', 'createdAt', 'topicId', 'readAt'])
    .select(['fallback', 'fellBackAt', 'escalateTo', 'escalateAt', 'escalatedAt'])
    .where((eb) => eb.and({ id: messageId, 'messages.userId': userId, tokenId }))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  const message = { title, priority, createdAt, readAt: plans.readAt, ...describeFollowUps(plans) };
  if (topicId) return { ...message, items: [] };

  const deliveries = await selectDeliveries(db)
    .select(['createdAt', 'nextAttemptAt'])
    .where('messageId', '=', messageId)
    .execute();
  const attempts = await db
    .selectFrom('deliveryAttempts as attempt')
    .innerJoin('deliveries', 'deliveries.id', 'deliveryId')
    .select(['deliveryId', 'startedAt', 'durationMs', 'attempt.error'])
    .where('messageId', '=', messageId)
    .orderBy('attempt.claim')
    .execute();
  const historyOf = (id: string) =>
    attempts.flatMap(({ deliveryId, ...attempt }) => (deliveryId === id ? attempt : []));
  return { ...message, items: deliveries.map((delivery) => ({ ...delivery, history: historyOf(delivery.id) })) };
}

type SendPage = SendFilter & { status?: DeliveryStatus; before?: string; limit: number };

/** Every send is in its sender's inbox, whose index therefore orders this log too. */
export async function sendLog(db: Db, userId: string, { tokenId, channel, status, before, limit }: SendPage) {
  let query = db
    .selectFrom('inboxEntries as entry')
    .innerJoin('messages', 'messages.id', 'entry.messageId')
    .select(['id', 'title', 'source as tokenName', 'topicId', 'createdAt'])
    .where((eb) => eb.and({ 'entry.userId': userId, tokenId, isNotice: false }))
    .where((eb) => eb('fromTopic', '=', false).or('messages.userId', '=', userId))
    .where('state', '<>', 'deleted');
  if (before) query = query.where('seq', '<', await seqOf(db, userId, before));
  if (channel || status) {
    const matching = db
      .selectFrom('deliveries')
      .select('messageId')
      .where((eb) => eb.and({ userId, channel, status }));
    query = query.where('fromTopic', '=', false).where('id', 'in', matching);
  }
  const { items: sends, hasMore } = await takePage(query.orderBy('seq', 'desc'), limit, (send) => send);

  const ids = sends.filter(({ topicId }) => !topicId).map(({ id }) => id);
  const deliveries =
    ids.length > 0 ? await selectDeliveries(db).select('messageId').where('messageId', 'in', ids).execute() : [];
  const deliveriesOf = (id: string) =>
    deliveries.flatMap(({ messageId, ...delivery }) => (messageId === id ? delivery : []));
  return {
    items: sends.map((send) => ({ ...send, deliveries: deliveriesOf(send.id) })),
    hasMore,
  };
}
