-- The sends under one key, or one send that escalates.
create table alerts (
  id uuid primary key,
  user_id uuid not null,
  source_id uuid not null, -- a token or a heartbeat
  key text not null, -- or the id of its only message
  state text not null,
  is_tracked boolean not null, -- someone has to handle it, where otherwise it is only progress
  is_taken boolean not null default false, -- acknowledged on purpose, and not merely by being opened
  must_acknowledge boolean not null default false,

  -- The latest occurrence.
  message_id uuid not null,
  title text not null,
  priority text not null,
  body_hash text,
  members text[], -- what a monitor says is firing; null for a script
  occurred_at timestamptz not null,

  -- Occurrences are counted from 1. These are the latest, and the latest that fired it, was news, or differed at all.
  count integer not null,
  fired_count integer not null,
  news_count integer not null,
  changed_count integer not null,

  paged jsonb not null, -- when each target of this firing last rang, by its id
  steps jsonb not null,
  fired_at timestamptz not null,
  ladder_at timestamptz not null, -- steps are timed from here
  stepped_at timestamptz not null, -- those that were due by now have run
  remind_at timestamptz, -- when a change that was silenced as a repeat rings
  snoozed_until timestamptz,
  acknowledged_at timestamptz,
  acknowledged_by uuid,
  resolved_at timestamptz,
  due_at timestamptz, -- the earliest of its next step, its reminder and the end of its snooze
  open_until timestamptz, -- it is among the open alerts until then
  unique (source_id, key)
) with (fillfactor = 70);
create index on alerts (due_at) where due_at is not null;
create index on alerts (user_id, due_at) where due_at is not null;
create index on alerts (user_id, open_until) where open_until is not null;

create table alert_events (
  id bigint generated always as identity,
  alert_id uuid not null,
  message_id uuid not null, -- the latest occurrence at the time, with which it is erased
  created_at timestamptz not null,
  kind text not null,
  user_id uuid,
  via text,
  primary key (alert_id, id)
);
create index on alert_events (message_id);

alter table messages
  add alert_id uuid,
  add changed_count integer, -- of the occurrence that this one merely repeats, or else its own
  add resolved boolean not null default false;

update messages set alert_id = fold.alert_id, changed_count = fold.changed_count
from (
  select id, first_value(id) over (partition by token_id, key order by count, id) as alert_id,
    min(count) over (partition by token_id, key, title, rang_at) as changed_count
  from messages where key is not null and deleted_at is null
  union all
  select id, id, 1 from messages where key is null and escalate_at is not null and deleted_at is null
) as fold
where messages.id = fold.id;

drop index messages_token_id_key_count_idx;
create index on messages (alert_id, count) where alert_id is not null and deleted_at is null;

-- Each occurrence had an escalation of its own. The alert takes the first that is still to come, or else the latest.
insert into alerts (
  id, user_id, source_id, key, state, is_tracked, message_id, title, priority, members, occurred_at,
  count, fired_count, news_count, changed_count, paged, steps, fired_at, ladder_at, stepped_at, acknowledged_at,
  due_at, open_until)
select m.alert_id, m.user_id, m.token_id, coalesce(m.key, m.id::text),
  case when entry.read_at is null then 'firing' else 'acknowledged' end, step.is_pending is true,
  m.id, m.title, m.priority, m.members, m.created_at, m.count, 1, m.changed_count, m.changed_count,
  (select coalesce(jsonb_object_agg(coalesce(target_id, user_id), round(extract(epoch from coalesce(m.rang_at, m.created_at)) * 1000)), '{}')
    from deliveries where message_id in (m.id, step.id) and (target_id is not null or channel = 'app')),
  coalesce(step.steps, '[]'), coalesce(step.created_at, m.created_at), coalesce(step.created_at, m.created_at),
  coalesce(step.stepped_at, m.created_at), entry.read_at,
  case when step.is_pending then step.escalate_at end, case when step.is_pending then timestamptz 'infinity' end
from (select distinct on (alert_id) * from messages where alert_id is not null order by alert_id, count desc) as m
join inbox_entries entry on entry.message_id = m.id
left join lateral (
  select id, created_at, escalate_at, escalated_at is null and read_at is null as is_pending,
    case when escalated_at is null then created_at else escalate_at end as stepped_at,
    jsonb_build_array(jsonb_build_object(
      'afterSeconds', round(extract(epoch from escalate_at - created_at)), 'channels', escalate_to)) as steps
  from messages join inbox_entries on message_id = id
  where alert_id = m.alert_id and deleted_at is null and escalate_at is not null
  order by case when escalated_at is null and read_at is null then escalate_at end, count desc limit 1
) as step on true;

-- A monitor's last word was that nothing is firing.
update alerts set state = 'resolved', resolved_at = occurred_at, due_at = null, open_until = null where members = '{}';

alter table messages drop members, drop rang_at, drop escalate_to, drop escalate_at, drop escalated_at;

alter table deliveries rename next_attempt_at to due_at;
alter table deliveries
  -- Null once it has ended. Or a free slot, its result, a retry, room in a pace, an earlier delivery of its alert or,
  -- once it has failed, a summary that tells its target what it missed.
  add waits_for text,
  add loudness smallint not null default 1, -- from 0 for low to 3 for urgent
  add alert_id uuid,
  add position bigint, -- among the unfinished deliveries of its alert to its target
  add is_outdated boolean not null default false, -- a later one of those waits for it
  add is_page boolean not null default false, -- it is dropped once its alert is acknowledged or resolved
  add failing_since timestamptz, -- it, or those that it waited for
  add needs_follow_up boolean not null default false; -- a fallback or a notice may be due
create sequence delivery_positions;

update deliveries d set
  waits_for = case when place > 1 then 'earlier' when status = 'sending' then 'result' when is_paced then 'pace'
    when due_at is null then 'slot' else 'retry' end,
  due_at = case when place > 1 then null when status = 'sending' then updated_at + interval '30 seconds'
    else coalesce(due_at, updated_at) end,
  status = case when place > 1 and status = 'sending' then 'queued' else status end,
  loudness = array_position('{low, normal, high, urgent}', priority) - 1,
  position = case when waiting.alert_id is not null then place - line_length - 1 end,
  is_outdated = place < line_length
from (
  select d.id, priority, m.alert_id, row_number() over (line order by m.count, d.id) as place, count(*) over line as line_length
  from deliveries d join messages m on m.id = message_id
  where status in ('queued', 'sending') or due_at is not null
  window line as (partition by coalesce(m.alert_id, d.id), target_id)
) as waiting
where d.id = waiting.id;

update deliveries d set alert_id = m.alert_id from messages m
where m.id = message_id and m.alert_id is not null and note ->> 'code' is distinct from 'repeat';

alter table deliveries drop turn, drop is_paced;
drop index deliveries_created_at_idx;
create index deliveries_due on deliveries (coalesce(target_id, user_id), loudness desc, due_at)
  where due_at is not null and cause <> 'broadcast';
create index deliveries_due_broadcasts on deliveries (due_at) where due_at is not null and cause = 'broadcast';
create index deliveries_gathered on deliveries (coalesce(target_id, user_id), waits_for, id)
  where waits_for in ('pace', 'summary');
create index deliveries_in_line on deliveries (alert_id, coalesce(target_id, user_id), position) where position is not null;
create index on deliveries (alert_id, id) where alert_id is not null;
create index on deliveries (user_id) where needs_follow_up;

alter table posts drop sample_push_id;

-- Schedules, whose queues were the stately ones, now share one.
-- pg-boss makes its schema after the first migration, so a new database has none yet.
do $$
begin
  if to_regclass('pgboss.queue') is not null then
    update deliveries set needs_follow_up = true where status = 'failed' and id in (
      select (data ->> 'deliveryId')::uuid from pgboss.job where name = 'follow-ups' and state <= 'active');
    perform pgboss.delete_queue(name) from unnest(array (
      select name from pgboss.queue where name in ('deliveries', 'rescues', 'follow-ups') or policy = 'stately')) as name;
    update pgboss.queue set notify = false;
  end if;
end $$;

-- Each call is now its time in milliseconds and a mark of its user.
alter table paces rename calls to call_times;
alter table paces add calls json not null default '[]';
update paces set calls = (
  select coalesce(json_agg(json_build_array(round(extract(epoch from call) * 1000), '')), '[]') from unnest(call_times) as call);
alter table paces drop call_times;

alter table send_tokens add last_used_at timestamptz; -- to the minute

-- A version now moves only with the set-up. Following the time, it is not given out again after a rollback or a restore.
create function outdate_account(owner uuid) returns void language sql as $$
  update inboxes set send_version = greatest(send_version + 1, (extract(epoch from clock_timestamp()) * 1e6)::bigint)
  where user_id = owner
$$;

create or replace function note_setup_change() returns trigger language plpgsql as $$
declare
  owner uuid := coalesce(new.user_id, old.user_id);
begin
  perform outdate_account(owner);
  perform pg_notify('live', json_build_object(
    'userIds', array[owner], 'event', json_build_object('type', 'changed', 'subject', tg_argv[0]))::text);
  return null;
end $$;

create function note_user_change() returns trigger language plpgsql as $$
begin
  perform outdate_account(new.id);
  return null;
end $$;

drop trigger note_change on send_tokens;
create trigger note_change after insert or delete on send_tokens
  for each row execute function note_setup_change('tokens');
create trigger note_edit after update on send_tokens
  for each row when (old.last_used_at is not distinct from new.last_used_at) execute function note_setup_change('tokens');
create trigger note_change after insert or update or delete on mutes
  for each row execute function note_setup_change('alerting');
create trigger note_change after update of status, disabled_at, language, time_zone, quiet_hours on users
  for each row execute function note_user_change();
