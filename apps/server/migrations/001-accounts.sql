create table users (
  id uuid primary key,
  status text not null default 'active' check (status in ('active', 'deleting')),
  purge_at timestamptz,
  disabled_at timestamptz,
  is_reviewer boolean not null default false,
  language text not null,
  time_zone text not null,
  consent_at timestamptz not null,
  created_at timestamptz not null
);

create table sign_in_methods (
  kind text not null,
  subject text not null, -- the address, or the provider's id for the person
  user_id uuid not null references users on delete cascade,
  sealed_secret text, -- what the provider needs to revoke the sign-in
  primary key (kind, subject),
  unique (user_id, kind)
);

-- A device is one sign-in.
create table devices (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  platform text not null,
  generation integer not null default 0, -- of the newest tokens issued
  seen_generation integer not null default 0, -- of the newest access token used
  refreshed_at timestamptz not null,
  push_provider text,
  push_hash text unique,
  sealed_push text,
  push_registered_at timestamptz,
  enabled boolean not null default true,
  last_seen_at timestamptz not null
);
create index on devices (user_id);

create table codes (
  address text not null,
  purpose text not null,
  digest text, -- null once spent
  sent_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (address, purpose)
);

create table code_failures (
  address text primary key,
  failures integer not null,
  expires_at timestamptz not null
);

-- Counters behind caps and quotas.
create table allowances (
  key text primary key,
  used integer not null,
  expires_at timestamptz not null
);

-- One known text sealed under SECRET_KEY, so that a wrong key is noticed at start.
create table key_check (
  id boolean primary key default true check (id),
  sealed_text text not null
);
