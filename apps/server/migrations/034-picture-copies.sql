-- A copy of a picture is a file in the state `copy`, which all the messages of its account that show it share.
alter table files add digest text, add fetched_at timestamptz;
create index on files (user_id, digest) where state = 'copy';

create table message_pictures (
  message_id uuid not null references messages on delete cascade,
  url_hash text not null,
  file_id uuid references files on delete set null,
  may_retry boolean not null,
  primary key (message_id, url_hash)
);
create index on message_pictures (file_id);

-- The messages whose pictures have yet to be fetched.
create table picture_fetches (
  message_id uuid primary key references messages on delete cascade,
  user_id uuid not null,
  due_at timestamptz not null,
  attempts smallint not null default 0
);
create index on picture_fetches (user_id, due_at);

insert into picture_fetches (message_id, user_id, due_at)
select id, user_id, created_at from (
  select id, user_id, created_at, row_number() over (partition by user_id order by id desc) as place
  from messages
  where topic_id is null and deleted_at is null
    and created_at > (select created_at from messages order by id desc limit 1) - interval '30 days'
    and (content_type <> 'text' and content ~ '!\[|<[Ii][Mm][Gg]'
      or id in (select message_id from files where state = 'linked'))
) as recent
where place <= 100;
