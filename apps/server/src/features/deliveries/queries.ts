import { sql } from 'kysely';
import type { Delivery } from '@multipush/contract/deliveries';
import { RuleName } from '@multipush/contract/message';
import { reasonSentence } from '@multipush/contract/reasons/word';
import { describeAlert, describeEscalation } from '../../alerts/describe.ts';
import { alertWithId } from '../../alerts/store.ts';
import { anyOf, type Db } from '../../db/database.ts';
import { describeDelivery } from '../../delivery/describe.ts';
import { orFail } from '../../http/api-error.ts';
import type { Acting } from '../../http/api.ts';
import { pushReportsOf } from '../devices/reports.ts';
import { describeScheduled } from '../scheduled/queries.ts';
import { personIdOf } from '../teams/acting.ts';
import { nameOfMember } from '../teams/names.ts';

const recipient = sql<Delivery['recipient']>`case when recipient_id is not null then json_build_object(
  'userId', recipient_id, 'name', ${nameOfMember(sql.ref('deliveries.userId'), 'deliveries.recipientId')}) end`;

/** A broadcast's deliveries are its subscribers', and its owner may not learn who they are. */
export const selectDeliveries = (db: Db) =>
  db
    .selectFrom('deliveries')
    .select(['id', 'channel', 'instanceCode', 'cause', 'status', 'error', 'note', 'attempts', 'updatedAt'])
    .select(recipient.as('recipient'))
    .where('cause', '<>', 'broadcast')
    .$narrowType<Pick<Delivery, 'cause'>>()
    .orderBy('id');

/** A step that repeats makes a delivery each time, so only the latest of a message's escalations are listed. */
export const selectDeliveriesOf = (db: Db, messageIds: string[], escalations: number) =>
  selectDeliveries(db).where(sql<boolean>`id = any (array (
    select id from (
      select id, cause, row_number() over (partition by message_id, cause order by id desc) as age
      from deliveries where message_id = any (${messageIds})
    ) as made where cause <> 'escalation' or age <= ${escalations}))`);

const nextAttemptAt = sql<Date | null>`case when waits_for in ('retry', 'pace') then due_at end`.as('nextAttemptAt');

export async function withHistory(db: Db, query: ReturnType<typeof selectDeliveries>) {
  const deliveries = await query.select(['createdAt', nextAttemptAt]).execute();
  const attempts = await db
    .selectFrom('deliveryAttempts')
    .select(['deliveryId', 'startedAt', 'durationMs', 'error'])
    .where('deliveryId', '=', anyOf(deliveries.map(({ id }) => id)))
    .orderBy('claim')
    .execute();
  const byDelivery = Map.groupBy(attempts, ({ deliveryId }) => deliveryId);
  const historyOf = (id: string) =>
    (byDelivery.get(id) ?? []).map(({ startedAt, durationMs, error }) => ({
      startedAt,
      durationMs,
      error: error && reasonSentence(error),
      reason: error,
    }));
  return deliveries.map((delivery) => ({ ...describeDelivery(delivery), history: historyOf(delivery.id) }));
}

/** With a `tokenId`, only a message that this token sent is found, even from before it moved to a team. */
export async function describeDeliveries(
  db: Db,
  { userId, tokenId, member }: Acting & { tokenId?: string },
  messageId: string,
) {
  const scheduled = await describeScheduled(db, { userId, tokenId }, messageId);
  if (scheduled) return scheduled;
  const { topicId, fallback, fellBackAt, alert, rule, ...message } = await db
    .selectFrom('messages')
    .leftJoin('inboxEntries as entry', (join) =>
      join.onRef('messageId', '=', 'id').on('entry.userId', '=', personIdOf({ userId, member })),
    )
    .select(['title', 'priority', 'createdAt', 'topicId', 'readAt', 'fallback', 'fellBackAt', 'rule'])
    .select(alertWithId('messages.alertId').as('alert'))
    .where((eb) => eb.and(tokenId ? { id: messageId, tokenId } : { id: messageId, 'messages.userId': userId }))
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  return {
    ...message,
    alert: alert && describeAlert(alert),
    rule: rule ? RuleName.parse(rule) : undefined,
    escalation: alert && describeEscalation(alert),
    fallback: fallback && { channels: fallback, usedAt: fellBackAt },
    shownOn: await pushReportsOf(db, messageId),
    items: topicId ? [] : await withHistory(db, selectDeliveriesOf(db, [messageId], 100)),
  };
}
