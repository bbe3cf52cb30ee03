alter table api_keys add is_phone boolean not null default false;

-- The open ntfy subscriptions of keys that are phones. One that a dead process left goes when it fails to answer a ring.
create table phone_connections (
  id uuid primary key,
  user_id uuid not null,
  key_id uuid not null references api_keys on delete cascade,
  tags text[] -- null for the whole inbox
);
create index on phone_connections (user_id);
create index on phone_connections (key_id);
create trigger note_change after insert or delete on phone_connections
  for each row execute function note_setup_change('keys');
