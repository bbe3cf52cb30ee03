-- A binding on its way to being verified.
create table binding_requests (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  type text not null,
  stage text not null,
  code_digest text unique, -- of the code that a provider's callback must bring; null once spent
  sealed_details text not null,
  expires_at timestamptz not null,
  unique (user_id, type)
);

create table provider_tokens (
  key text primary key, -- a digest of the credentials, so that changed settings never find an old token
  sealed_token text not null,
  expires_at timestamptz not null
);

-- The signatures and events of recent callbacks, so that none counts twice.
create table seen_callbacks (
  key text primary key,
  content_hash text, -- of what a signature first came with
  expires_at timestamptz not null
);

create table clawbot_sessions (
  binding_id uuid primary key references channel_bindings on delete cascade,
  sealed_bot text not null,
  sealed_cursor text,
  sealed_context text, -- from the user's newest message
  wrote_at timestamptz,
  turn integer not null default 0, -- moves each time the user writes
  sent integer not null default 0, -- in this turn
  refused boolean not null default false -- whether the latest send of this turn was
);

-- The processes that are alive to poll.
create table pollers (
  id uuid primary key,
  expires_at timestamptz not null
);

-- A long poll that exactly one process keeps up: for the scan that a request awaits, or for a binding's messages.
create table polls (
  id uuid primary key,
  user_id uuid not null,
  request_id uuid unique references binding_requests on delete cascade,
  binding_id uuid unique references clawbot_sessions on delete cascade,
  poller_id uuid references pollers on delete set null,
  check (num_nonnulls(request_id, binding_id) = 1)
);
create index on polls (poller_id);
