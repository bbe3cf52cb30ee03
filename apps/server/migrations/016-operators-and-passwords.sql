alter table users add column is_operator boolean not null default false, add column password_hash text;
create index on users (id) where is_operator;

-- False for an address that was only typed, on the page of an invite or of the first account.
alter table sign_in_methods add column is_confirmed boolean not null default true;

-- When the device signed in by code, provider or link. Null for a password, a QR login and a pairing.
alter table devices add column proven_at timestamptz;

-- A row goes when its link is used.
create table sign_in_links (
  id uuid primary key,
  secret_hash text not null unique,
  purpose text not null check (purpose in ('first_account', 'invite', 'recovery')),
  user_id uuid unique references users on delete cascade, -- the account that a recovery link opens
  created_by uuid references users on delete cascade, -- null if the server or its shell made the link
  created_at timestamptz not null,
  expires_at timestamptz not null
);
