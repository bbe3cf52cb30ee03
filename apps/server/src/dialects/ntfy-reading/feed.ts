// A subscriber's place in an inbox is the `seq` up to which it has been given every arrival.
import { sql } from 'kysely';
import { statement, type Db } from '../../db/database.ts';
import type { NewDelivery } from '../../delivery/delivery.ts';
import { selectMessages } from '../../features/inbox/items.ts';
import { oneAtATime } from '../../one-at-a-time.ts';
import { ALL, type Subscription } from './subscription.ts';

const PAGE_SIZE = 20;

/** A rare tag has the whole inbox read, so one account's subscribers must not take every connection. */
const inUsersTurn = oneAtATime();

/** `offset 0` keeps the planner to the inbox's index, so that it stops once it has enough. */
const entriesWhose = (condition: string) => `
  select message_id, seq from inbox_entries
  where user_id = $1 and state <> 'deleted' and exists (select from messages where id = message_id and ${condition} offset 0)`;

const IN_TOPICS = `($2::text[] is null or exists (
  select from unnest(tags) as tag, unnest($2::text[]) as topic where lower(tag) = lower(topic)))`;
const WANTED = `${entriesWhose(IN_TOPICS)} and ($3::uuid is null or message_id = $3)`;

type Entry = { messageId: string; seq: number };

const selectEnd = statement<Entry>('select seq from inboxes where user_id = $1');
const selectEntry = statement<Entry>('select seq from inbox_entries where user_id = $1 and message_id = $2');
const selectLastBefore = statement<Entry>(`${entriesWhose('created_at < $2')} order by seq desc limit 1`);
const selectFromEnd = statement<Entry>(`${WANTED} order by seq desc offset $4 limit 1`);
const selectPage = statement<Entry>(`${WANTED} and seq > $4 and seq <= $5 order by seq limit ${PAGE_SIZE}`);

export async function startOf(db: Db, subscription: Subscription, since = subscription.since): Promise<number> {
  const { userId, tags, onlyMessageId } = subscription;
  if ('messageId' in since) {
    const [known] = await selectEntry(db, userId, since.messageId);
    return known?.seq ?? startOf(db, subscription, ALL);
  }
  const [before] = await inUsersTurn(userId, () => {
    if ('time' in since) return selectLastBefore(db, userId, since.time);
    return since.latest > 0 ? selectFromEnd(db, userId, tags, onlyMessageId, since.latest) : selectEnd(db, userId);
  });
  return before?.seq ?? 0;
}

/** The latest to this reader's devices. A post has one for each of its readers, so they are not looked through. */
const appDelivery = sql<Pick<NewDelivery, 'id' | 'cause' | 'status' | 'note' | 'recipientId'> | null>`
  case when topic_id is null then (
    select json_build_object('id', d.id, 'cause', cause, 'status', status, 'note', note, 'recipientId', recipient_id)
    from deliveries d
    where d.message_id = messages.id and channel = 'app' and coalesce(recipient_id, d.user_id) = entry.user_id
    order by d.created_at desc, d.id desc limit 1) end`;

export const readMessages = (db: Db, userId: string, ids: string[]) =>
  selectMessages(db, userId)
    .select(['resolved', appDelivery.as('delivery')])
    .where('messageId', 'in', ids)
    .orderBy('seq')
    .execute();

export type Arrival = Awaited<ReturnType<typeof readMessages>>[number];

/** The next arrivals, and the place that they bring a subscriber to. */
export const readPage = (db: Db, { userId, tags, onlyMessageId }: Subscription, after: number) =>
  inUsersTurn(userId, async () => {
    const end = (await selectEnd(db, userId))[0]?.seq ?? after;
    const entries = end > after ? await selectPage(db, userId, tags, onlyMessageId, after, end) : [];
    const ids = entries.map(({ messageId }) => messageId);
    const place = entries[PAGE_SIZE - 1]?.seq ?? end;
    return { arrivals: ids.length > 0 ? await readMessages(db, userId, ids) : [], place, hasMore: place < end };
  });
