-- The reply to a request that created something under an Idempotency-Key.
create table creations (
  user_id uuid not null references users on delete cascade,
  key_hash text not null, -- of the route and the key
  sealed_outcome text, -- null only until the creating transaction ends
  expires_at timestamptz not null,
  primary key (user_id, key_hash)
);

alter table topics drop fingerprint;
