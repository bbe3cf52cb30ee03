-- A row goes when its browser collects the sign-in or its phone cancels, so a missing one reads as expired.
create table web_login_sessions (
  id uuid primary key, -- the value in the QR code
  secret_hash text not null, -- of what only the asking browser holds
  client_info text not null,
  status text not null default 'waiting' check (status in ('waiting', 'scanned', 'confirmed')),
  device_id uuid references devices on delete cascade, -- the phone that scanned
  expires_at timestamptz not null
);
create index on web_login_sessions (device_id) where device_id is not null;

-- Apple's refresh tokens that wait to be revoked. A job names only the id, so a key rotation finds every sealed value.
create table apple_revocations (
  id uuid primary key,
  sealed_token text not null,
  expires_at timestamptz not null -- when we stop trying
);

create index on users (purge_at) where purge_at is not null;
