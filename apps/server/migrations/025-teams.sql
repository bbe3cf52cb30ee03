-- A team is an account with members in place of sign-in methods. Its inbox is locked before any of theirs.
alter table users add is_team boolean not null default false;

create table teams (
  id uuid primary key references users on delete cascade,
  name text not null,
  invite_hash text not null unique,
  sealed_invite text not null,
  ladder jsonb not null, -- the steps of an alert that brings none
  rota jsonb,
  on_call_id uuid, -- who was last told that they are on call
  due_at timestamptz -- when that may next change
);
create index on teams (due_at) where due_at is not null;

create table team_members (
  team_id uuid not null references teams on delete cascade,
  user_id uuid not null references users on delete cascade,
  name text not null,
  role text not null check (role in ('admin', 'member')),
  feed_hash text not null unique,
  sealed_feed text not null, -- the key of their calendar feed
  joined_at timestamptz not null,
  primary key (team_id, user_id)
);
create index on team_members (user_id);

-- Where two overlap, the later one made wins.
create table overrides (
  id uuid primary key,
  team_id uuid not null,
  user_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  foreign key (team_id, user_id) references team_members on delete cascade
);
create index on overrides (team_id, user_id);

-- Someone who has yet to be taken out of a team, or whose inbox still holds its messages.
create table team_departures (
  team_id uuid not null,
  user_id uuid not null references users on delete cascade,
  primary key (team_id, user_id)
);

alter table inbox_entries add team_id uuid; -- set in a member's inbox
alter table deliveries add recipient_id uuid; -- the member whose channel it is; their id stands for their devices in target_id
alter table sign_in_links add team_id uuid references teams on delete set null; -- which an invite admits into
alter table heartbeats add moved_from uuid references users on delete set null; -- whose ping key still reaches it
create index on heartbeats (moved_from) where moved_from is not null;

alter table alerts
  add handed_to uuid,
  add handover_note text,
  add held_until timestamptz; -- it pages nobody until then, and afresh if it is still firing
create index on alerts (user_id) where is_tracked;
alter table alert_events add to_user_id uuid, add note text;

-- The argument names the column that holds the team's id.
create function note_team_change() returns trigger language plpgsql as $$
declare
  changed jsonb := to_jsonb(coalesce(new, old));
  team uuid := changed ->> tg_argv[0];
begin
  perform outdate_account(team);
  perform pg_notify('live', json_build_object(
    'userIds', array_remove(array[team, (changed ->> 'user_id')::uuid], null),
    'event', json_build_object('type', 'changed', 'subject', 'teams'))::text);
  return null;
end $$;

create trigger note_change after update of name, invite_hash, ladder, rota on teams
  for each row execute function note_team_change('id');
create trigger note_change after insert or update or delete on team_members
  for each row execute function note_team_change('team_id');
create trigger note_change after insert or update or delete on overrides
  for each row execute function note_team_change('team_id');

-- A team's page shows whether each member can be rung.
create function tell_teams() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', json_build_object(
    'userIds', array_agg(team_id), 'event', json_build_object('type', 'changed', 'subject', 'teams'))::text)
  from team_members where user_id = coalesce(new.user_id, old.user_id) having count(*) > 0;
  return null;
end $$;

create trigger tell_teams after insert or update of push_hash, enabled or delete on devices
  for each row execute function tell_teams();
create trigger tell_teams after insert or update or delete on channel_bindings
  for each row execute function tell_teams();

-- Whoever closes an account holds its lock, and so must not wait for a team's.
create function leave_teams() returns trigger language plpgsql as $$
begin
  insert into team_departures select team_id, user_id from team_members where user_id = new.id on conflict do nothing;
  return null;
end $$;

create trigger leave_teams after update of status, disabled_at on users
  for each row when (new.status <> 'active' or new.disabled_at is not null) execute function leave_teams();
