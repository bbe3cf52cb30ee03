alter table users add column quiet_hours json;

create table mutes (
  user_id uuid not null references users on delete cascade,
  source_id uuid not null, -- a token or a topic
  until timestamptz,
  primary key (user_id, source_id)
);

alter table send_tokens
  add column default_priority text not null default 'normal',
  add column default_fallback text[] not null default '{}',
  add column default_escalate json;

alter table messages
  add column key text,
  add column count integer not null default 1, -- of the sends with this token and key so far
  add column members text[], -- the alerts that were firing under the key
  add column rang_at timestamptz, -- when an occurrence of the key last rang
  add column fallback text[],
  add column fell_back_at timestamptz,
  add column escalate_to text[],
  add column escalate_at timestamptz, -- null where an earlier occurrence will escalate for this one too
  add column escalated_at timestamptz;
create index on messages (token_id, key, count) where key is not null and deleted_at is null;

alter table deliveries
  add column is_paced boolean not null default false; -- waiting for room, and so free to join a digest
create index on deliveries (target_id, id) where is_paced;

-- Targets whose owner has been told that they fail. The user's own id stands for their devices.
create table failing_targets (
  target_id uuid primary key,
  user_id uuid not null references users on delete cascade
);
