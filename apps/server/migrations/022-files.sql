create table files (
  id uuid primary key,
  user_id uuid not null references users on delete cascade, -- whose room it takes
  message_id uuid, -- null until its send is committed
  position smallint, -- among its message's files
  name text not null,
  type text not null,
  size bigint, -- unknown while it arrives, and for one that is only linked
  url text, -- of one that is only linked
  state text not null default 'arriving', -- or stored, linked, no_room or removed
  is_held boolean not null default false, -- for a send that goes out later
  erase_at timestamptz -- when its pieces go and, if it has no message, this row
);
create index on files (message_id) where message_id is not null;
create index on files (user_id, id);
create index on files (user_id, size, id) where state = 'stored';
create index on files (erase_at) where erase_at is not null;

create table file_pieces (
  file_id uuid not null references files on delete cascade,
  position integer not null,
  bytes bytea not null,
  primary key (file_id, position)
);
-- Most files are compressed already, and trying again is slow.
alter table file_pieces alter bytes set storage external;

-- The sum of a user's stored files.
create table file_usage (
  user_id uuid primary key references users on delete cascade,
  used bigint not null default 0
) with (fillfactor = 50);

create function count_file_usage() returns trigger language plpgsql as $$
begin
  update file_usage set used = used - old.size where user_id = old.user_id and old.state = 'stored';
  insert into file_usage select new.user_id, new.size where new.state = 'stored'
  on conflict (user_id) do update set used = file_usage.used + excluded.used;
  perform pg_notify('live', json_build_object(
    'userIds', array[old.user_id], 'event', json_build_object('type', 'changed', 'subject', 'files'))::text);
  return null;
end $$;

create trigger count_change after update of state, user_id on files
  for each row when ((old.state = 'stored') <> (new.state = 'stored') or old.user_id <> new.user_id)
  execute function count_file_usage();
create trigger count_erasure after delete on files
  for each row when (old.state = 'stored') execute function count_file_usage();

-- It spares a message without files the lookup.
alter table messages add file_count smallint not null default 0;

-- As triggers, no way of deleting a message can forget its files. Their room is free at once, and a sweep erases them.
create function remove_message_files() returns trigger language plpgsql as $$
begin
  update files set state = 'removed', url = null, erase_at = '-infinity', message_id = new.id where message_id = old.id;
  return null;
end $$;

create trigger remove_files after update of deleted_at on messages
  for each row when (old.file_count > 0 and new.deleted_at is not null) execute function remove_message_files();
create trigger erase_files after delete on messages
  for each row when (old.file_count > 0) execute function remove_message_files();
