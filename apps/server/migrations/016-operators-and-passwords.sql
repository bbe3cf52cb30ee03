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

-- A signed-in device shows a code, a phone claims it, and the first device confirms that phone.
create table pairings (
  id uuid primary key,
  device_id uuid not null references devices on delete cascade, -- the one that shows the code
  code_digest text not null unique,
  status text not null default 'waiting' check (status in ('waiting', 'claimed', 'confirmed', 'paired')),
  secret_hash text unique, -- of what only the claiming phone holds
  phone_name text,
  check_number integer, -- shown on both screens
  phone_id uuid references devices on delete cascade,
  expires_at timestamptz not null
);
create index on pairings (device_id);
create index on pairings (phone_id);

-- A collected login is kept for a while, so that a phone whose confirmation went unanswered can ask again.
alter table web_login_sessions drop constraint web_login_sessions_status_check,
  add check (status in ('waiting', 'scanned', 'confirmed', 'collected'));

alter table code_failures rename to wrong_guesses;
alter table wrong_guesses rename column address to key;
