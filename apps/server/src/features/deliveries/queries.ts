import type { DeliveryStatus, SendFilter } from '@multipush/contract/deliveries';
import type { Db } from '../../db/database.ts';
import { orFail } from '../../http/api-error.ts';
import { seqOf } from '../inbox/feed.ts';

export const selectDeliveries = (db: Db) =>
  db
    .selectFrom('deliveries')
    .select(['id', 'channel', 'instanceCode', 'status', 'error', 'note', 'attempts', 'updatedAt'])
    .orderBy('id');

/** With a `tokenId`, only a message that this token sent is found. */
export async function describeDeliveries(
  db: Db,
  { userId, tokenId }: { userId: string; tokenId?: string },
  messageId: string,
) {
  const { topicId, ...message } = await db
    .selectFrom('messages')
    .select(['title', 'createdAt', 'topicId'])
    .where((eb) => eb.and({ id: messageId, userId, tokenId }))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  // A broadcast's deliveries are its subscribers', and its owner may not learn who they are.
  if (topicId) return { ...message, items: [] };

  const deliveries = await selectDeliveries(db).select('nextAttemptAt').where('messageId', '=', messageId).execute();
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
    .where((eb) => eb.and({ 'entry.userId': userId, 'messages.userId': userId, tokenId }))
    .where('state', '<>', 'deleted');
  if (before) query = query.where('seq', '<', await seqOf(db, userId, before));
  if (channel || status) {
    const matching = db
      .selectFrom('deliveries')
      .select('messageId')
      .where((eb) => eb.and({ userId, channel, status }));
    query = query.where('fromTopic', '=', false).where('id', 'in', matching);
  }
  const found = await query
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();

  const sends = found.slice(0, limit);
  const ids = sends.filter(({ topicId }) => !topicId).map(({ id }) => id);
  const deliveries =
    ids.length > 0 ? await selectDeliveries(db).select('messageId').where('messageId', 'in', ids).execute() : [];
  const deliveriesOf = (id: string) =>
    deliveries.flatMap(({ messageId, ...delivery }) => (messageId === id ? delivery : []));
  return {
    items: sends.map((send) => ({ ...send, deliveries: deliveriesOf(send.id) })),
    hasMore: found.length > limit,
  };
}
