-- The row that orders all that happens to one user's inbox. Lock several in the order of user_id.
create table inboxes (
  user_id uuid primary key references users on delete cascade,
  seq bigint not null default 0,
  oldest_cursor bigint not null default 0, -- removals up to here have been forgotten
  unread integer not null default 0,
  send_version bigint not null default 0, -- moves with everything that a send is planned from
  send_rates text not null default '[]' -- each token's recent sends, as JSON
) with (fillfactor = 50);

create table send_tokens (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  topic_id uuid, -- set on a token that posts to that topic and does nothing else
  name text not null,
  token_hash text not null unique,
  sealed_token text not null,
  last4 text not null,
  default_channels text[] not null,
  created_at timestamptz not null
);
create index on send_tokens (user_id);

create table channel_instances (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  type text not null,
  code text not null,
  name text not null,
  sealed_settings text not null,
  is_default boolean not null,
  problem text,
  created_at timestamptz not null,
  unique (user_id, type, code)
);
create unique index on channel_instances (user_id, type) where is_default;

-- Holds verified bindings only.
create table channel_bindings (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  type text not null,
  target text not null,
  problem text,
  created_at timestamptz not null,
  unique (user_id, type)
);
create index on channel_bindings (type, target);

-- The tables that every send writes have no foreign keys, as each would cost a lookup a row.
create table messages (
  id uuid primary key,
  user_id uuid not null,
  token_id uuid,
  topic_id uuid,
  created_at timestamptz not null,
  deleted_at timestamptz, -- hidden from then on, and erased once its deliveries have ended
  is_notice boolean not null default false, -- from the server to the user, and not one of their sends
  source text,
  title text not null,
  content_type text not null,
  priority text not null,
  requested_channels text[] not null,
  url text,
  params json,
  content text not null
);
create index on messages (deleted_at) where deleted_at is not null;

create table inbox_entries (
  message_id uuid not null,
  user_id uuid not null,
  seq bigint not null,
  changed_seq bigint, -- null until something happens to it after its arrival
  read_at timestamptz,
  from_topic boolean not null default false,
  state text not null default 'listed', -- or folded into a later one; or deleted, which stays for the change feed to report
  primary key (message_id, user_id)
);
create index on inbox_entries (user_id, seq);
create index on inbox_entries (user_id, changed_seq) where changed_seq is not null;

create table deliveries (
  id uuid primary key,
  message_id uuid not null,
  user_id uuid not null, -- the recipient
  target_id uuid, -- the instance or binding
  created_at timestamptz not null,
  updated_at timestamptz not null,
  next_attempt_at timestamptz,
  attempts integer not null default 0,
  turn integer not null default 0, -- only the job that carries this number may run
  claim integer not null default 0, -- only the attempt that holds this number may record its result
  is_notice boolean not null default false,
  cause text not null default 'requested',
  channel text not null,
  instance_code text,
  status text not null,
  error text,
  note text,
  provider_message_id text,
  pushed_devices uuid[]
);
create index on deliveries (message_id);
create index on deliveries (user_id, id) where status = 'failed';
create index on deliveries (provider_message_id) where provider_message_id is not null;

create table delivery_attempts (
  delivery_id uuid not null,
  started_at timestamptz not null,
  claim integer not null,
  duration_ms bigint not null,
  error text,
  primary key (delivery_id, claim)
);

create table idempotency_keys (
  token_id uuid not null references send_tokens on delete cascade,
  key text not null,
  fingerprint text not null,
  reply json not null,
  expires_at timestamptz not null,
  primary key (token_id, key)
);
create index on idempotency_keys (expires_at);

create table paces (
  key text primary key,
  calls timestamptz[] not null default '{}',
  held_until timestamptz,
  expires_at timestamptz not null
);

-- Quarter hours add up to the days of any time zone.
create table send_counts (
  user_id uuid not null,
  quarter timestamptz not null,
  sent integer not null,
  delivered integer not null,
  failed integer not null,
  settled_later boolean not null default false, -- the worker's own row, so that it never waits for a send
  primary key (user_id, quarter, settled_later)
) with (fillfactor = 70);

create function quarter_of(moment timestamptz) returns timestamptz language sql immutable
  return date_bin('15 minutes', moment, timestamptz 'epoch');

create function count_settled_deliveries() returns trigger language plpgsql as $$
begin
  insert into send_counts as counts (user_id, quarter, settled_later, sent, delivered, failed)
  select user_id, quarter_of(created_at), true, 0,
    sum(step * (status = 'delivered')::int), sum(step * (status = 'failed')::int)
  from (select *, 1 as step from new_rows union all select *, -1 from old_rows) as change
  where status in ('delivered', 'failed') and cause <> 'broadcast' and not is_notice
  group by 1, 2
  order by 1, 2
  on conflict (user_id, quarter, settled_later) do update
    set delivered = counts.delivered + excluded.delivered, failed = counts.failed + excluded.failed;
  return null;
end $$;

create trigger count_settled after update on deliveries
  referencing old table as old_rows new table as new_rows
  for each statement execute function count_settled_deliveries();

-- Processes remember a user's tokens and targets between sends. As a trigger, no edit can forget to outdate that.
create function note_setup_change() returns trigger language plpgsql as $$
declare
  owner uuid := coalesce(new.user_id, old.user_id);
begin
  update inboxes set send_version = send_version + 1 where user_id = owner;
  perform pg_notify('live', json_build_object(
    'userIds', array[owner], 'event', json_build_object('type', 'changed', 'subject', tg_argv[0]))::text);
  return null;
end $$;

create trigger note_change after insert or update or delete on send_tokens
  for each row execute function note_setup_change('tokens');
create trigger note_change after insert or update or delete on channel_instances
  for each row execute function note_setup_change('channels');
create trigger note_change after insert or update or delete on channel_bindings
  for each row execute function note_setup_change('channels');
create trigger note_change after insert or update of push_hash, enabled or delete on devices
  for each row execute function note_setup_change('devices');
