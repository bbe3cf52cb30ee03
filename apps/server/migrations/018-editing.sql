-- The reply to a request that created something under an Idempotency-Key.
create table creations (
  user_id uuid not null references users on delete cascade,
  key_hash text not null, -- of the route and the key
  sealed_outcome text, -- null only until the creating transaction ends
  expires_at timestamptz not null,
  primary key (user_id, key_hash)
);

alter table topics drop fingerprint;

-- The log keeps a deleted topic's name until its owner's account is purged.
alter table review_log add owner_id uuid references users on delete set null;
update review_log set owner_id = topics.owner_id from topics where topics.id = topic_id;
create index on review_log (owner_id);

create index on topics (deleted_at) where deleted_at is not null;

alter table users add last_quiet_hours json; -- kept while quiet hours are off
update users set last_quiet_hours = quiet_hours where quiet_hours is not null;
