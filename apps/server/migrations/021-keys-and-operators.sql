create table api_keys (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  scopes text[] not null,
  key_hash text not null unique,
  last4 text not null,
  created_at timestamptz not null,
  last_used_at timestamptz -- to the minute
);
create index on api_keys (user_id);
create trigger note_change after insert or delete on api_keys
  for each row execute function note_setup_change('keys');

-- It holds no address, so a purged account leaves only a blank.
create table operator_acts (
  id uuid primary key,
  action text not null,
  is_from_shell boolean not null,
  operator_id uuid references users on delete set null,
  account_id uuid references users on delete set null, -- the one that was acted on
  provider text, -- the one that was tested
  created_at timestamptz not null,
  expires_at timestamptz not null
);

-- The greatest of each hour's measurements.
create table health_samples (
  hour timestamptz primary key,
  queued integer not null,
  database_bytes bigint not null,
  expires_at timestamptz not null
);

-- Its send named no instance, so a manual retry goes to whichever is the default by then.
alter table deliveries add follows_default boolean not null default false;
