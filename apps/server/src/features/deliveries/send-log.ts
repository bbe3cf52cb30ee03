import { sql } from 'kysely';
import { MAX } from 'uuid';
import type { DeliveryStatus, SendFilter } from '@multipush/contract/deliveries';
import type { Db } from '../../db/database.ts';
import { pageOf } from '../../db/page.ts';
import { firstMatches, walkingIndexes } from '../../db/walk.ts';
import { describeDelivery } from '../../delivery/describe.ts';
import { inboxOf, seqOf } from '../inbox/feed.ts';
import { scanInbox } from '../inbox/scan.ts';
import { selectDeliveriesOf } from './queries.ts';

type SendPage = SendFilter & { status?: DeliveryStatus; before?: string; limit: number };

const countsInStats = sql<boolean>`(is_silenced(status, note) or is_superseded(status, error)) is not true`;

/** Every send is in its sender's inbox, whose order and scan therefore serve this log too. */
async function findSends(db: Db, userId: string, { tokenId, channel, status, before, limit }: SendPage) {
  const below = before ? await seqOf(db, userId, before) : (await inboxOf(db, userId)).seq + 1;
  const sends = db
    .selectFrom('inboxEntries as entry')
    .innerJoin('messages', 'messages.id', 'entry.messageId')
    .select(['id', 'title', 'source as tokenName', 'topicId', 'createdAt'])
    .where((eb) => eb.and({ 'entry.userId': userId, tokenId, isNotice: false }))
    .where('messages.userId', '=', userId)
    .where('state', '<>', 'deleted');
  if (!channel && !status) return scanInbox(db, sends, { userId, below, limit });

  const direct = sends.where('fromTopic', '=', false);
  const deliveries = db
    .selectFrom('deliveries')
    .select('messageId')
    .where((eb) => eb.and({ userId, channel, status }))
    .$if(status !== undefined, (query) => query.where(countsInStats));
  // Failures have an index of their own, in the order of message ids, which follow time.
  if (status === 'failed') {
    const failed = deliveries
      .distinct()
      .where('messageId', '<', before ?? MAX)
      .orderBy('messageId', 'desc');
    const match = direct.where(sql<boolean>`entry.message_id = candidate.message_id`).limit(1);
    return walkingIndexes(db, (tx) => firstMatches(tx, failed, match, limit));
  }
  return scanInbox(db, direct.where('entry.messageId', 'in', deliveries), { userId, below, limit });
}

export async function sendLog(db: Db, userId: string, page: SendPage) {
  const found = await findSends(db, userId, { ...page, limit: page.limit + 1 });
  // As a condition of the scan, `since` would have it read the whole account in search of a full page.
  const sends = found.filter(({ createdAt }) => createdAt >= new Date(page.since ?? 0));
  const ids = sends.filter(({ topicId }) => !topicId).map(({ id }) => id);
  const deliveries = await selectDeliveriesOf(db, ids, 10).select('messageId').execute();
  const deliveriesOf = (id: string) =>
    deliveries.flatMap(({ messageId, ...delivery }) => (messageId === id ? describeDelivery(delivery) : []));
  return pageOf(sends, page.limit, (send) => ({ ...send, deliveries: deliveriesOf(send.id) }));
}
