create table heartbeats (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  name text not null,
  key_hash text not null unique,
  sealed_key text not null,
  schedule json not null,
  grace_seconds integer not null,
  channels text[] not null default '{}',
  priority text not null default 'high',
  state text not null default 'new',
  last_ping_at timestamptz,
  expected_at timestamptz, -- null while it is down or paused
  check_at timestamptz -- only the job that carries this time may check it
);
create index on heartbeats (user_id);

-- When a process was last seen able to take calls.
create table uptime (
  id boolean primary key default true check (id),
  seen_at timestamptz not null
);

-- Times in which a job's call may not have reached us.
create table outages (
  began_at timestamptz not null,
  ended_at timestamptz not null,
  is_start boolean not null, -- a process started, which is no outage if another turns out to have been up
  expires_at timestamptz not null
);
