import { statement, type Connection } from '../db/database.ts';
import type { NewDelivery } from '../delivery/delivery.ts';
import { addDeliveriesWith } from '../delivery/queue.ts';
import { announcing, announcingToMany } from '../live/announce.ts';
import type { Plan } from './plan.ts';
import { isWorthStoring } from './rate.ts';
import type { Sender } from './senders.ts';

const store = addDeliveriesWith(`
  inbox as (
    update inboxes i set seq = s.seq, unread = s.unread, send_rates = s.rates::text
    from rows($3) as s ("userId" uuid, seq bigint, unread int, rates json)
    where user_id = "userId"
  ), message as materialized (
    select "userId" as user_id, * from rows($4) as m (
      id uuid, "userId" uuid, seq bigint, "tokenId" uuid, "isNotice" boolean, source text, title text, content text,
      "contentType" text, priority text, "requestedChannels" text[], url text, params json, key text, resolved boolean,
      "alertId" uuid, count int, "changedCount" int, fallback text[], "fallsBack" boolean, tags text[], rule jsonb)
  ), stored_messages as (
    insert into messages (
      id, user_id, token_id, created_at, is_notice, source, title, content, content_type, priority, requested_channels,
      url, params, key, resolved, alert_id, count, changed_count, tags, rule, fallback, fell_back_at)
    select id, user_id, "tokenId", $1::timestamptz, "isNotice" is true, source, title,
      content, "contentType", priority, "requestedChannels",
      url, params, key, resolved is true, "alertId", coalesce(count, 1), "changedCount", tags, rule, fallback,
      case when "fallsBack" then $1::timestamptz end
    from message
  ), stored_entries as (
    insert into inbox_entries (message_id, user_id, seq) select id, user_id, seq from message
  ), also as materialized (${announcing('message', { type: 'inbox' })})`);

export interface Additions {
  senders: Set<Sender>;
  messages: (Plan['message'] & { seq: number })[];
  deliveries: NewDelivery[];
}

/** Stores many senders' messages, with their deliveries, in one statement. */
export function storeMessages(tx: Connection, now: string, { senders, messages, deliveries }: Additions) {
  const time = Date.parse(now);
  for (const sender of senders) sender.rates = sender.rates.filter(({ rate }) => isWorthStoring(rate, time));
  return store(tx, now, deliveries, [...senders], messages);
}

/** The next two statements take lists of these. `storeMessages` moves their inboxes on to `seq`. */
export interface EntryChange {
  messageId: string;
  userId: string;
  teamId?: string;
  seq: number;
}

export const foldEntries = statement(`
  update inbox_entries set state = 'folded', changed_seq = e.seq
  from rows($1) as e ("messageId" uuid, "userId" uuid, seq bigint)
  where message_id = "messageId" and user_id = "userId" and state <> 'deleted'`);

export const storeMemberEntries = statement(`
  with entry as (
    insert into inbox_entries (message_id, user_id, team_id, seq)
    select * from rows($1) as e ("messageId" uuid, "userId" uuid, "teamId" uuid, seq bigint)
    returning user_id
  )
  ${announcingToMany('entry', { type: 'inbox' })}`);

/** An edit of the token must not hold up the batch, and the next minute's send notes it anyway. */
export const noteTokenUses = statement(`
  update send_tokens set last_used_at = $1
  where id = any (array (select id from send_tokens where id = any ($2) for no key update skip locked))`);
