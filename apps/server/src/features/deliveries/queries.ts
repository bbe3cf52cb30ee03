import type { Delivery } from '@multipush/contract/deliveries';
import { reasonSentence } from '@multipush/contract/reasons/word';
import type { Db } from '../../db/database.ts';
import { describeDelivery } from '../../delivery/describe.ts';
import { orFail } from '../../http/api-error.ts';
import { describeFollowUps } from '../alerting/describe.ts';
import { pushReportsOf } from '../devices/reports.ts';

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
  const shownOn = await pushReportsOf(db, messageId);
  const message = { title, priority, createdAt, shownOn, readAt: plans.readAt, ...describeFollowUps(plans) };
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
    attempts.flatMap(({ deliveryId, error, ...attempt }) =>
      deliveryId === id ? { ...attempt, error: error && reasonSentence(error), reason: error } : [],
    );
  return {
    ...message,
    items: deliveries.map((delivery) => ({ ...describeDelivery(delivery), history: historyOf(delivery.id) })),
  };
}
