-- Each of the last five columns is null where the rule leaves that as it was sent.
create table rules (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  position int not null, -- from 1
  name text not null,
  match json not null,
  channels text[],
  priority text,
  fallback text[],
  escalate json,
  inbox_only boolean
);
create index on rules (user_id);

create trigger note_change after insert or update or delete on rules
  for each row execute function note_setup_change('rules');

-- The rule that routed it, as it was then. An alert has that of its latest firing occurrence.
alter table messages add rule jsonb;
alter table alerts add rule jsonb;

alter table team_members add handles jsonb not null default '{}'; -- by channel type

-- Texts and calls go to the same number.
insert into channel_bindings (id, user_id, type, target, created_at)
select gen_random_uuid(), user_id, 'voice', target, created_at from channel_bindings where type = 'sms';
