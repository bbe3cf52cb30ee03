alter table heartbeats
  drop check_at,
  add slug text,
  add fallback text[] not null default '{}',
  add escalate jsonb,
  add must_acknowledge boolean not null default false,
  add is_alerted boolean not null default false, -- its owner last heard that it is down
  add runs jsonb not null default '[]', -- those that have started and not ended, oldest first
  add call_count integer not null default 0,
  add due_at timestamptz, -- when it is next checked
  add unique (user_id, slug);
drop index heartbeats_user_id_idx;

update heartbeats h set
  due_at = expected_at + make_interval(secs => grace_seconds),
  is_alerted = state in ('silent', 'failed') and u.status = 'active' and u.disabled_at is null
from users u where u.id = h.user_id;

-- These were due on either of their day fields, where cron wants both. The first check works their time out again.
update heartbeats set expected_at = null, due_at = 'epoch'
where expected_at is not null and schedule ->> 'cron' ~ '^\S+ \S+ (\*\S+ \S+ (?!\*$)\S+|(?!\* )\S+ \S+ \*\S+)$';

create index on heartbeats (due_at) where due_at is not null;

-- A closed account is sent nothing, so one that reopens may be owed news.
create function recheck_heartbeats() returns trigger language plpgsql as $$
begin
  update heartbeats set due_at = 'epoch' where user_id = new.id;
  return null;
end $$;
create trigger recheck_heartbeats after update of status, disabled_at on users
  for each row when (new.status = 'active' and new.disabled_at is null) execute function recheck_heartbeats();

create table heartbeat_calls (
  heartbeat_id uuid not null references heartbeats on delete cascade,
  slot smallint not null, -- slots are reused in turn, which bounds the history
  number integer not null,
  created_at timestamptz not null,
  kind text not null,
  exit_status bigint,
  run_id text,
  duration_ms bigint,
  output text not null,
  primary key (heartbeat_id, slot)
) with (fillfactor = 80);

-- An account's key for calling its heartbeats by slug.
create table ping_keys (
  user_id uuid primary key references users on delete cascade,
  key_hash text not null unique,
  sealed_key text not null
);

do $$
begin
  if to_regclass('pgboss.queue') is not null then
    perform pgboss.delete_queue(name) from unnest(array (select name from pgboss.queue where name = 'heartbeat-checks')) as name;
  end if;
end $$;
