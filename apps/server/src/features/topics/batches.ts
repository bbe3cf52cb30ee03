import { NIL } from 'uuid';
import { statement, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { addDeliveries } from '../../delivery/queue.ts';
import { announceInbox } from '../../live/announce.ts';
import type { PostRow } from './tables.ts';

/** A direct send to one of a batch's readers waits for the batch, so it must take only milliseconds. */
export const READERS_PER_BATCH = 1000;

export type OwnedPost = PostRow & { ownerId: string };

const release = statement(`
  with post as (
    update posts p set
      status = 'sending',
      private_revision = coalesce(private_revision, case visibility when 'private' then revision end),
      reaches_owner = subscribed, reached = subscribed::int
    from topics t, lateral (
      select exists (select from subscriptions where topic_id = t.id and user_id = owner_id)) as owner (subscribed)
    where p.id = $1 and t.id = p.topic_id
    returning owner_id, name
  ), dated as (
    update messages set created_at = $2, source = post.name from post where id = $1
  ), inbox as (
    update inboxes set seq = seq + 1, unread = unread + 1 from post where user_id = owner_id returning user_id, seq
  ), entry as (
    insert into inbox_entries (message_id, user_id, seq, from_topic) select $1, user_id, seq, true from inbox
  )
  insert into send_counts as c (user_id, quarter, sent, delivered, failed)
  select user_id, quarter_of($2), 1, 0, 0 from inbox
  on conflict (user_id, quarter, settled_later) do update set sent = c.sent + 1`);

/** Makes a post one send of its owner's, under the name that its topic has now. */
export async function releasePost(tx: Db, { id, ownerId }: Pick<OwnedPost, 'id' | 'ownerId'>, now: Date) {
  await release(tx, id, now);
  await announceInbox(tx, [ownerId]);
}

const fill = statement<{ userIds: string[] | null }>(`
  with reader as materialized (
    select user_id from subscriptions
    where topic_id = $2 and user_id > $3 and user_id <> $4 and since_revision <= coalesce($5, since_revision)
    order by user_id limit ${READERS_PER_BATCH}
  ), inbox as (
    update inboxes set seq = seq + 1, unread = unread + 1
    where user_id = any (array (select user_id from reader))
    returning user_id, seq
  ), entry as (
    insert into inbox_entries (message_id, user_id, seq, from_topic) select $1, user_id, seq, true from inbox
  )
  select json_agg(user_id order by user_id) as user_ids from reader`);

/** Puts a post in the next subscribers' inboxes, and gives their ids in order. */
export async function fillInboxes(tx: Db, { id, topicId, lastUserId, ownerId, privateRevision }: OwnedPost) {
  const [filled] = await fill(tx, id, topicId, lastUserId ?? NIL, ownerId, privateRevision);
  const readers = filled?.userIds ?? [];
  await announceInbox(tx, readers);
  return readers;
}

const selectRingable = statement<{ userId: string }>(`
  select user_id from inbox_entries e
  where message_id = $1 and user_id > $2 and user_id is distinct from $3 and state = 'listed' and read_at is null
    and (select bool_or(enabled) from devices where user_id = e.user_id and push_hash is not null)
  order by user_id limit ${READERS_PER_BATCH}`);

/** Queues a push for the next readers who have a phone to ring, and gives those deliveries in order. */
export async function queuePushes(tx: Db, post: OwnedPost, now: Date) {
  const ringable = await selectRingable(tx, post.id, post.lastUserId ?? NIL, post.reachesOwner ? null : post.ownerId);
  const push = { messageId: post.id, channel: 'app', cause: 'broadcast', status: 'queued', waitsFor: 'slot' } as const;
  const unset = { targetId: null, alertId: null, instanceCode: null, error: null, note: null, loudness: 0 };
  const pushes = ringable.map(({ userId }) => ({ id: newId(), userId, ...push, ...unset }));
  await addDeliveries(tx, now.toISOString(), pushes);
  return pushes;
}
