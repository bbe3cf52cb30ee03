/**
 * `deliveries` is its own queue, and every change to a row's state is made here. A row is attempted once its due time
 * has come. Claiming it counts the attempt and moves that time past the call's timeout, so a retry, a pause for pacing
 * and the recovery from a dead process are one mechanism.
 */
import { NIL } from 'uuid';
import { jsonStatement, statement, type Connection } from '../db/database.ts';
import { FILES_OF_MESSAGE } from '../files/describe.ts';
import { announcing } from '../live/announce.ts';
import { LOUDNESS, targetOf, type Claim, type Delivery, type NewDelivery } from './delivery.ts';
import type { Result } from './result.ts';
import type { Room } from './slots.ts';

// Every statement takes the time as its first parameter.
const NOW = '$1::timestamptz';
const LEASE_END = `${NOW} + interval '30 seconds'`;
const TARGET = 'coalesce(target_id, user_id)';
const IS_DUE = `due_at <= ${NOW} and cause <> 'broadcast'`;

/** The unfinished deliveries of one alert to one target, of which only the first has a due time. */
const lineOf = (alertId: string, target: string) =>
  `deliveries where coalesce(alert_id, id) = ${alertId} and ${TARGET} = ${target} and position is not null`;
const HAS_LATER = `exists (select from ${lineOf('d.alert_id', 'coalesce(d.target_id, d.user_id)')} and position > d.position)`;

type InLine = Pick<Delivery, 'alertId' | 'targetId' | 'userId'>;

// Sends and results lock the first rows of lines in this same order.
const lineName = (delivery: InLine) => delivery.alertId + targetOf(delivery);
const byLine = (a: InLine, b: InLine) => (lineName(a) < lineName(b) ? -1 : 1);

// The lock that this takes makes the first in line end either before a newcomer looks for it, or after it can be seen.
const hurryLines = statement(`
  update deliveries d set
    is_outdated = true,
    loudness = greatest(d.loudness, n.loudness),
    due_at = case when waits_for = 'pace' or waits_for = 'retry' and not is_outdated then ${NOW} else due_at end
  from rows($2) as n ("alertId" uuid, "targetId" uuid, "userId" uuid, loudness int), lateral (
    select id from ${lineOf('n."alertId"', 'coalesce(n."targetId", n."userId")')}
    order by position limit 1 for no key update
  ) as first
  where d.id = first.id`);

const ENTERING = `
  entering as materialized (
    select *,
      case waits_for when 'slot' then ${NOW} when 'result' then ${LEASE_END} end as due_at,
      case when waits_for is not null and "alertId" is not null then nextval('delivery_positions') end as position,
      (waits_for is not distinct from 'result')::int as claims
    from rows($2) as n (
      id uuid, "messageId" uuid, "userId" uuid, "targetId" uuid, "alertId" uuid, channel text, "instanceCode" text,
      cause text, status text, error jsonb, note jsonb, loudness int, "waitsFor" text, "isNotice" boolean,
      "isPage" boolean, "isOutdated" boolean, "needsFollowUp" boolean, "followsDefault" boolean, "recipientId" uuid
    ), lateral (
      select case
        when "waitsFor" is null or "alertId" is null then "waitsFor"
        when exists (select from ${lineOf('"alertId"', 'coalesce("targetId", "userId")')} offset 0) then 'earlier'
        else "waitsFor" end
      offset 0
    ) as place (waits_for)
  )`;

const inserting = (alongside = 'also as (select)') =>
  jsonStatement<{ id: string }>(
    `select id from (select count(*) from also) as done left join entering on "waitsFor" = 'result' and waits_for = 'earlier'`,
    `${alongside}, ${ENTERING}, stored as (
    insert into deliveries (
      id, message_id, user_id, target_id, alert_id, channel, instance_code, cause, status, error, note, loudness,
      waits_for, due_at, position, attempts, claim, is_notice, is_page, is_outdated, needs_follow_up, follows_default,
      recipient_id, created_at, updated_at)
    select id, "messageId", "userId", "targetId", "alertId", channel, "instanceCode", cause,
      case claims when 1 then 'sending' else status end, error, note, loudness, waits_for, due_at, position, claims, claims,
      "isNotice" is true, "isPage" is true, "isOutdated" is true, "needsFollowUp" is true, "followsDefault" is true,
      "recipientId", ${NOW}, ${NOW}
    from entering
  ), counted as (
    insert into send_counts as c (user_id, quarter, sent, delivered, failed, silenced, superseded)
    select "userId", quarter_of(${NOW}), count(distinct "messageId") filter (where cause = 'requested'),
      count(*) filter (where status = 'delivered'), count(*) filter (where status = 'failed'),
      count(*) filter (where is_silenced(status, note)), count(*) filter (where is_superseded(status, error))
    from entering where "isNotice" is not true and cause <> 'broadcast' group by 1
    on conflict (user_id, quarter, settled_later) do update set
      sent = c.sent + excluded.sent, delivered = c.delivered + excluded.delivered, failed = c.failed + excluded.failed,
      silenced = c.silenced + excluded.silenced, superseded = c.superseded + excluded.superseded
  )`,
  );

const restart = statement(`
  with ${ENTERING}
  update deliveries d set
    target_id = "targetId", alert_id = "alertId", instance_code = "instanceCode", status = n.status, error = n.error,
    note = n.note, loudness = n.loudness, waits_for = n.waits_for, due_at = n.due_at, position = n.position,
    attempts = 0, claim = claim + 1, is_page = "isPage" is true, is_outdated = "isOutdated" is true,
    needs_follow_up = "needsFollowUp" is true, failing_since = null, updated_at = ${NOW}
  from entering n where d.id = n.id`);

function enter(write: ReturnType<typeof inserting>) {
  return (tx: Connection, now: string, deliveries: NewDelivery[], ...parameters: unknown[]) => {
    const lastInLine = new Map<string, NewDelivery>();
    for (const delivery of deliveries) {
      if (!delivery.alertId || !delivery.waitsFor) continue;
      const earlier = lastInLine.get(lineName(delivery));
      if (earlier) [earlier.isOutdated, delivery.waitsFor] = [true, 'earlier'];
      lastInLine.set(lineName(delivery), delivery);
    }
    return Promise.all([
      lastInLine.size > 0 && hurryLines(tx, now, [...lastInLine.values()].sort(byLine)),
      deliveries.length + parameters.length > 0 ? write(tx, now, deliveries, ...parameters) : [],
    ]).then(([, behind]) => {
      const ids = new Set(behind.map(({ id }) => id));
      if (ids.size > 0) for (const delivery of deliveries) if (ids.has(delivery.id)) delivery.waitsFor = 'earlier';
    });
  };
}

/** Their owners must be locked. One that was to be stored as claimed may come to wait for an earlier one instead. */
export const addDeliveries = enter(inserting());

/** The same in one statement with other queries, of which the last is named `also`. Their parameters start at $3. */
export const addDeliveriesWith = (queries: string) => enter(inserting(queries));

/** The same, for deliveries that have ended and are to start again. */
export const restartDeliveries = enter(restart);

/** For one that waits to be retried. It gets its attempts back, and keeps its place among its alert's deliveries. */
export const retryAtOnce = statement(`
  update deliveries set waits_for = 'slot', due_at = ${NOW}, attempts = 0, updated_at = ${NOW} where id = $2`);

const selectOvertaken = jsonStatement<{ id: string }>(`
  select id from rows($1) as n (id uuid, "messageId" uuid, "alertId" uuid, "targetId" uuid, "userId" uuid)
  where exists (
    select from deliveries later
    where alert_id = "alertId" and later.id > "messageId" and message_id > "messageId"
      and ${TARGET} = coalesce("targetId", "userId") and (position is not null or status = 'delivered' and attempts > 0))`);

/** For deliveries that start late: ends those whose target already has, or is about to get, a newer message. */
export async function supersedeOvertaken(tx: Connection, deliveries: NewDelivery[]) {
  const overtaken = new Set((await selectOvertaken(tx, deliveries)).map(({ id }) => id));
  const superseded = { status: 'failed', error: { code: 'superseded' }, waitsFor: undefined } as const;
  return deliveries.map((each): NewDelivery =>
    each.waitsFor && overtaken.has(each.id) ? { ...each, ...superseded } : each,
  );
}

const FIELDS = `
  id, message_id as "messageId", user_id as "userId", target_id as "targetId", alert_id as "alertId", channel, cause,
  status, error, loudness, attempts, claim, is_outdated as "isOutdated", failing_since as "failingSince",
  pushed_devices as "pushedDevices", is_page as "isPage", recipient_id as "recipientId"`;

// A push that has reached some devices stays delivered, and one that waits for a summary stays failed. Summaries count
// no attempts, so one whose result has been lost is claimed for the last time. One that a digest takes from behind
// another goes on waiting for it, so that their line is still in order if the digest's result is lost.
const claiming = (ids: string) => `
  update deliveries d set
    claim = claim + 1,
    is_outdated = case waits_for when 'earlier' then ${HAS_LATER} else is_outdated end,
    attempts = attempts + (status <> 'failed')::int,
    status = case status when 'queued' then 'sending' else status end,
    due_at = case when waits_for <> 'earlier' and (status <> 'failed' or waits_for <> 'result') then ${LEASE_END} end,
    updated_at = case status when 'failed' then updated_at else ${NOW} end,
    waits_for = case waits_for when 'earlier' then waits_for else 'result' end
  where id = any (${ids})
  returning ${FIELDS}`;

const CLAIMS_AT_ONCE = 128;

interface Claimed {
  deliveries: (Delivery & Pick<Claim, 'unread' | 'alertState'>)[];
  versions: { userId: string; version: number }[];
  messages: (Omit<Claim['message'], 'createdAt'> & { createdAt: string })[];
  lastTarget: string | null;
}

// It hops along the index from one target to the next, so no backlog is read to find what is behind it. What waits for
// a pace or a summary is claimed alone, and takes the rest along in one message.
const claim = jsonStatement<Claimed>(
  `select
    (select coalesce(json_agg(d), '[]') from (
      select claimed.*, unread, (select state from alerts where id = "alertId" and "isPage") as "alertState"
      from claimed join inboxes on user_id = coalesce("recipientId", "userId") order by loudness desc, claimed.id
    ) as d) as deliveries,
    array (
      select json_build_object('userId', user_id, 'version', send_version) from inboxes
      where user_id = any (array (select unnest(array["userId", "recipientId"]) from claimed))) as versions,
    (select coalesce(json_agg(m), '[]') from (
      select id as "messageId", title, content, content_type as "contentType", url, coalesce(params, '{}') as params,
        tags, priority, key, resolved, actions, question, created_at as "createdAt", coalesce(topic_id, token_id) as "sourceId",
        ${FILES_OF_MESSAGE} as files
      from messages where id = any (array (select "messageId" from claimed))
    ) as m) as messages,
    (select target from waiting where hops = ${CLAIMS_AT_ONCE}) as "lastTarget"`,
  `recursive waiting (target, hops) as (
    select $2::uuid, 0
    union all
    select (select ${TARGET} from deliveries where ${TARGET} > target and ${IS_DUE} order by 1 limit 1), hops + 1
    from waiting where target is not null and hops < ${CLAIMS_AT_ONCE}
  ), candidate as (
    select id, user_id, loudness, row_number() over (partition by user_id order by loudness desc, place, due_at) as turn
    from waiting, lateral (
      select *, row_number() over () as place from (
        select id, user_id, loudness, due_at, waits_for from deliveries where ${TARGET} = target and ${IS_DUE}
        order by loudness desc, due_at limit greatest(0, $3 - coalesce(($4::jsonb ->> target::text)::int, 0))
      ) as first
    ) as due
    where hops > 0 and (waits_for not in ('pace', 'summary') or place = 1 and not exists (
      select from deliveries
      where ${TARGET} = target and due_at > ${NOW} and cause <> 'broadcast' and waits_for = 'result' offset 0))
  ), direct as (
    select locked.id from (
      select id from candidate where turn + coalesce(($6::jsonb ->> user_id::text)::int, 0) <= $5
      order by turn, loudness desc limit least($7, ${CLAIMS_AT_ONCE})
    ) as chosen, lateral (
      select id from deliveries where id = chosen.id and due_at <= ${NOW} for no key update skip locked
    ) as locked
  ), broadcast as (
    select id from deliveries where due_at <= ${NOW} and cause = 'broadcast'
    order by due_at limit least($8, ${CLAIMS_AT_ONCE} - (select count(*) from direct)) for no key update skip locked
  ), claimed as (${claiming('array (table direct union all table broadcast)')})`,
);

/** Claims what is due at the targets that follow `after`. Gives a `lastTarget` if there are more to look at. */
export async function claimDue(db: Connection, now: string, room: Room, after: string = NIL) {
  const { perTarget, callsByTarget, perUser, callsByUser, direct, broadcasts } = room;
  return (await claim(db, now, after, perTarget, callsByTarget, perUser, callsByUser, direct, broadcasts))[0];
}

export type Listed = Pick<Delivery, 'id' | 'loudness'> & { title: string };

/** What a digest may take along: those of its urgency that wait for the pace, and then those in line behind them. */
export const lockBacklog = (tx: Connection, first: Delivery, limit: number) =>
  selectBacklog(tx, targetOf(first), first.loudness === LOUDNESS.urgent, first.claim > 1 ? first.alertId : null, limit);

/** Any other is left to its own attempt, which silences it. */
const MAY_RING = "(not is_page or (select state = 'firing' from alerts where alerts.id = alert_id))";

const selectBacklog = jsonStatement<Listed>(
  `select id, loudness, (select title from messages where id = message_id)
  from (table paced union all table behind) as backlog limit $4`,
  `paced as materialized (
    select id, loudness, message_id, alert_id from deliveries
    where ${TARGET} = $1 and waits_for = 'pace' and (loudness = ${LOUDNESS.urgent}) = $2 and ${MAY_RING}
    order by id limit $4 for no key update skip locked
  ), behind as (
    select line.* from (select $3::uuid union select alert_id from paced) as alert (id), lateral (
      select id, loudness, message_id, alert_id
      from ${lineOf('alert.id', '$1')} and waits_for = 'earlier' and ${MAY_RING}
      order by position limit $4 for no key update
    ) as line
  )`,
);

export const claimBacklog = jsonStatement<Delivery>('table claimed', `claimed as (${claiming('$2')})`);

const missedAt = (target: string) => `${TARGET} = ${target} and waits_for = 'summary'`;
const joinSummary = statement(`update deliveries set due_at = null where ${missedAt('$1')} and due_at is not null`);

const selectMissed = jsonStatement<Listed & { total: number }>(`
  select id, loudness, title, count(*) over () as total from (
    select distinct on (message_id) d.id, message_id, loudness, title
    from (
      select * from deliveries where ${missedAt('$1')} and due_at is null union all select * from deliveries where id = $2
    ) as d join messages m on m.id = message_id
    where deleted_at is null order by message_id desc
  ) as missed order by loudness desc, message_id desc limit $3`);

/** The loudest and latest messages that this delivery's target has missed. From now on they wait for its summary. */
export async function gatherMissed(db: Connection, delivery: Delivery, limit: number) {
  await joinSummary(db, targetOf(delivery));
  return selectMissed(db, targetOf(delivery), delivery.id, limit);
}

/** For targets whose summary has lost the delivery that carried it: another of those that they missed takes it on. */
export const resumeSummaries = statement(`
  update deliveries set due_at = ${NOW} where id = any (array (
    select (select id from deliveries where ${missedAt('target')} order by id desc limit 1)
    from unnest($2::uuid[]) as target))`);

/** The target can be reached again, so what waits to be retried there need wait no longer. */
export const endSummary = statement(`
  with told as (update deliveries set waits_for = null where ${missedAt('$2')} and due_at is null)
  update deliveries set due_at = ${NOW} where id = any (array (
    select id from deliveries where ${TARGET} = $2 and due_at > ${NOW} and cause <> 'broadcast' and waits_for = 'retry'
    for no key update skip locked))`);

// Matching on the claim makes a late result, from an attempt that has been replaced, change nothing.
const record = statement(`
  with recorded as (
    update deliveries d set
      status = r.status, attempts = r.attempts, error = r.error, note = r.note, waits_for = r."waitsFor",
      due_at = case when r."waitsFor" = 'retry' and is_outdated and r."isOutdated" is not true then ${NOW} else r."dueAt" end,
      position = case when r."waitsFor" in ('retry', 'pace', 'report') and alert_id is not null then coalesce(position, 0) end,
      failing_since = r."failingSince", needs_follow_up = needs_follow_up or r."needsFollowUp" is true,
      provider_message_id = r."providerMessageId", pushed_devices = r."pushedDevices",
      updated_at = case d.status when 'failed' then updated_at else ${NOW} end
    from rows($2) as r (
      id uuid, claim int, status text, attempts int, error jsonb, note jsonb, "waitsFor" text, "dueAt" timestamptz,
      "isOutdated" boolean, "failingSince" timestamptz, "needsFollowUp" boolean, "providerMessageId" text,
      "pushedDevices" uuid[], attempt jsonb)
    where d.id = r.id and d.claim = r.claim
    returning d.*, r.attempt
  ), recovered as (
    delete from failing_targets f using recorded r
    where f.target_id = coalesce(r.target_id, r.user_id) and r.status = 'delivered' and attempt is not null
  ), history as (
    insert into delivery_attempts (delivery_id, claim, started_at, duration_ms, error)
    select id, claim, (attempt ->> 'startedAt')::timestamptz, (attempt -> 'durationMs')::bigint, attempt -> 'error'
    from recorded where attempt is not null
  )
  ${announcing("recorded where cause <> 'broadcast'", { type: 'changed', subject: 'deliveries' })}`);

const advanceLines = jsonStatement(
  'table advanced',
  `advanced as (
  update deliveries d set
    waits_for = 'slot', due_at = ${NOW}, loudness = greatest(d.loudness, r.loudness), failing_since = r."failingSince",
    is_outdated = ${HAS_LATER}
  from rows($2) as r ("alertId" uuid, "targetId" uuid, "userId" uuid, loudness int, "failingSince" timestamptz),
    lateral (select id from ${lineOf('r."alertId"', 'coalesce(r."targetId", r."userId")')} order by position limit 1) as first
  where d.id = first.id and waits_for = 'earlier'
  returning d.id)`,
);

/** Tells whether a delivery that waited behind one of these is now due. */
export function recordResults(tx: Connection, now: string, results: Result[]) {
  const inLine = results.some(({ alertId }) => alertId);
  const rows = inLine ? results.toSorted(byLine) : results;
  return Promise.all([record(tx, now, rows), inLine ? advanceLines(tx, now, rows) : []]).then(
    ([, advanced]) => advanced.length > 0,
  );
}

/** Ends the pushes of these posts. The new claim voids any attempt that is under way. */
export const stopBroadcasts = statement(`
  update deliveries set
    status = case status when 'delivered' then status else 'failed' end,
    waits_for = null, due_at = null, claim = claim + 1
  where id = any (array (
    select id from deliveries where message_id = any ($1) and waits_for is not null order by id for no key update))`);

/** For an alert that is handed over: ends what waits to go to any other member, and outdates their attempts under way. */
export const supersedeOthersPages = statement(`
  with line as materialized (
    select id, recipient_id, status = 'sending' or waits_for = 'result' as is_underway from deliveries
    where coalesce(alert_id, id) = $2 and position is not null order by ${TARGET}, position for no key update
  ), outdated as (
    update deliveries set is_outdated = true
    where id = any (array (select id from line where recipient_id <> $3 and is_underway))
  )
  update deliveries set
    status = case status when 'delivered' then status else 'failed' end,
    error = case when status <> 'delivered' then '{"code": "superseded"}'::jsonb end,
    waits_for = null, due_at = null, position = null, updated_at = ${NOW}
  where id = any (array (select id from line where recipient_id <> $3 and not is_underway))`);

/** For a member who has left: what waits to go to them in a digest or a summary is attempted alone, and so refused. */
export const ungather = statement(`
  update deliveries set waits_for = case waits_for when 'pace' then 'slot' end, due_at = case waits_for when 'pace' then due_at end
  where id = any (array (
    select id from deliveries where user_id = $1 and recipient_id = $2 and waits_for in ('pace', 'summary')
    for no key update skip locked))`);

export type Failure = Delivery & { instanceCode: string | null; createdAt: string; hasLater: boolean };

/** Call it in the transaction that follows them up. */
export const takeFailures = jsonStatement<Failure>(
  'select * from taken order by id',
  `taken as (
    update deliveries d set needs_follow_up = false
    where id = any (array (
      select id from deliveries where user_id = $1 and needs_follow_up limit 20 for no key update skip locked))
    returning ${FIELDS}, instance_code as "instanceCode", created_at as "createdAt", exists (
      select from deliveries where alert_id = d.alert_id and id > d.id and ${TARGET} = coalesce(d.target_id, d.user_id)
        and (position is not null or attempts > 0)
    ) as "hasLater"
  )`,
);

const selectLongestWait = statement<{ seconds: number | null }>(
  `select extract(epoch from ${NOW} - min(due_at))::float as seconds from deliveries where ${IS_DUE}`,
);

export const longestWait = async (db: Connection, now: string) => (await selectLongestWait(db, now))[0]?.seconds ?? 0;
