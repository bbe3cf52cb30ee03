alter table messages
  add tags text[], -- null if it has none
  add is_past_retention boolean not null default false; -- a star has kept it, while later occurrences may be gone
create index on messages (user_id, id) where tags is not null and deleted_at is null;

alter table inbox_entries add is_starred boolean not null default false;
create index on inbox_entries (user_id, seq) where is_starred;

create table tag_mutes (
  user_id uuid not null references users on delete cascade,
  tag text not null, -- in lower case
  until timestamptz,
  primary key (user_id, tag)
);
create trigger note_change after insert or update or delete on tag_mutes
  for each row execute function note_setup_change('alerting');
