import { statement, type Db } from '../db/database.ts';
import { announcing } from '../live/announce.ts';
import type { PlannedMessage } from './plan.ts';
import { isWorthStoring } from './rate.ts';
import type { Sender } from './senders.ts';

// Everything hangs on the first update, which skips a sender whose version has moved since the plan was made.
const store = statement<{ taken: [userId: string, seqBefore: number][] | null }>(`
  with inbox as (
    update inboxes i set
      seq = seq + s.arrivals, unread = unread + s.arrivals, send_version = send_version + 1, send_rates = s.rates
    from jsonb_to_recordset($1) as s (
      "userId" uuid, version bigint, rates text, arrivals int, sent int, delivered int, failed int, messages jsonb)
    where i.user_id = s."userId" and i.send_version = s.version
    returning i.user_id, i.seq - s.arrivals as seq_before, s.arrivals, s.sent, s.delivered, s.failed, s.messages
  ), message as (
    select user_id, seq_before + m.ordinality as seq, m.*
    from inbox, rows from (jsonb_to_recordset(messages) as (
      id uuid, "tokenId" uuid, "isNotice" boolean, source text, title text, content int[], "contentType" text,
      priority text, "requestedChannels" text[], url text, params text, key text, count int, members text[],
      "rangAt" timestamptz, fallback text[], "fellBackAt" timestamptz, "escalateTo" text[], "escalateAt" timestamptz,
      deliveries jsonb)) with ordinality as m
  ), stored_messages as (
    insert into messages (
      id, user_id, token_id, created_at, is_notice, source, title, content, content_type, priority, requested_channels,
      url, params, key, count, members, rang_at, fallback, fell_back_at, escalate_to, escalate_at)
    select id, user_id, "tokenId", $2, "isNotice", source, title,
      convert_from(substring($4::bytea from content[1] for content[2]), 'UTF8'), "contentType", priority, "requestedChannels",
      url, params::json, key, count, members, "rangAt", fallback, "fellBackAt", "escalateTo", "escalateAt"
    from message
  ), stored_entries as (
    insert into inbox_entries (message_id, user_id, seq) select id, user_id, seq from message
  ), stored_deliveries as (
    insert into deliveries (
      id, message_id, user_id, target_id, created_at, updated_at, is_notice, cause, channel, instance_code, status, error, note)
    select d.id, message.id, user_id, "targetId", $2, $2, "isNotice", cause, channel, "instanceCode",
      case when "isExpress" then 'sending' else status end, error, note
    from message, jsonb_to_recordset(deliveries) as d (
      id uuid, "targetId" uuid, cause text, channel text, "instanceCode" text, status text, error jsonb, note jsonb,
      "isExpress" boolean)
  ), counted as (
    insert into send_counts as c (user_id, quarter, sent, delivered, failed)
    select user_id, quarter_of($2), sent, delivered, failed from inbox where sent > 0
    on conflict (user_id, quarter, settled_later) do update set
      sent = c.sent + excluded.sent, delivered = c.delivered + excluded.delivered, failed = c.failed + excluded.failed
  ), announced as materialized (${announcing('inbox where arrivals > 0', { type: 'inbox' }, '$3::text')})
  select json_agg(json_build_array(user_id, seq_before)) as taken from inbox left join announced on true`);

/** Contents travel beside the JSON, end to end, so that neither side has to escape them. */
function createParcel() {
  const contents: string[] = [];
  let size = 0;
  return {
    /** Gives where the content starts, counting from 1, and its length, in bytes. */
    add(content: string) {
      const length = Buffer.byteLength(content);
      contents.push(content);
      size += length;
      return [size - length + 1, length];
    },

    toBytes() {
      const bytes = Buffer.allocUnsafe(size);
      contents.reduce((offset, content) => offset + bytes.write(content, offset), 0);
      return bytes;
    },
  };
}

function tally(messages: PlannedMessage[]) {
  const counts = { sent: 0, delivered: 0, failed: 0 };
  for (const { isNotice, deliveries } of messages) {
    if (isNotice) continue;
    counts.sent++;
    for (const { status } of deliveries) if (status !== 'queued') counts[status]++;
  }
  return counts;
}

/** Stores many senders' messages in one statement. Gives, for each sender it took, where their inbox stood before. */
export async function storeMessages(db: Db, planned: Map<Sender, PlannedMessage[]>, now: Date, origin?: string) {
  const parcel = createParcel();
  const changes = Array.from(planned, ([{ userId, version, tokens }, messages]) => {
    const busyTokens = tokens.filter(({ rate }) => isWorthStoring(rate, now.getTime()));
    const { sent, delivered, failed } = tally(messages);
    return {
      userId,
      version,
      rates: JSON.stringify(busyTokens.map(({ id, rate }) => ({ id, rate }))),
      arrivals: messages.length,
      sent,
      delivered,
      failed,
      messages: messages.map((message) => ({ ...message, content: parcel.add(message.content) })),
    };
  });
  changes.sort((a, b) => (a.userId < b.userId ? -1 : 1));
  const [stored] = await store(db, JSON.stringify(changes), now.toISOString(), origin, parcel.toBytes());
  return new Map(stored?.taken);
}
