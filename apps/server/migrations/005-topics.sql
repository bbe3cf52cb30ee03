-- Lock a topic before its posts, and a post before any inbox.
create table topics (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  description text not null,
  category text not null,
  schedule_note text not null,
  visibility text not null check (visibility in ('public', 'private')),
  review text not null check (review in ('pending', 'approved', 'rejected')), -- approved while private
  was_listed boolean not null default false, -- from its first approval on, only an approval changes the text above
  edit jsonb, -- new text, with its own status
  rejection text,
  suspension text, -- the reason, for as long as it lasts
  status text not null generated always as (case when suspension is null then review else 'suspended' end) stored,
  awaits_review boolean not null generated always as (
    suspension is null and (review = 'pending' or edit ->> 'status' is not distinct from 'pending')) stored,
  revision integer not null default 1, -- moves with every change by the owner
  submitted_at timestamptz not null,
  invite_hash text unique,
  sealed_invite text,
  subscriber_count integer not null default 0,
  created_at timestamptz not null,
  deleted_at timestamptz -- hidden from then on, and erased once its posts have left every inbox
);
create index on topics (owner_id);
create index on topics (submitted_at) where awaits_review;

alter table send_tokens add foreign key (topic_id) references topics on delete cascade;
create unique index on send_tokens (topic_id) where topic_id is not null;

create table subscriptions (
  topic_id uuid not null references topics on delete cascade,
  user_id uuid not null references users on delete cascade,
  since_revision integer not null, -- private posts from this revision on are theirs to read; 0 if they were invited
  created_at timestamptz not null,
  primary key (topic_id, user_id)
);
create index on subscriptions (user_id);

create function count_subscribers() returns trigger language plpgsql as $$
begin
  update topics set subscriber_count = subscriber_count + changed.count * tg_argv[0]::int
  from (select topic_id, count(*) from changed_rows group by topic_id) as changed
  where id = topic_id;
  return null;
end $$;

create trigger count_joined after insert on subscriptions
  referencing new table as changed_rows for each statement execute function count_subscribers('1');
create trigger count_left after delete on subscriptions
  referencing old table as changed_rows for each statement execute function count_subscribers('-1');

-- How far a broadcast has come. Its content is the message with the same id.
create table posts (
  id uuid primary key,
  topic_id uuid not null references topics on delete cascade,
  private_revision integer, -- of the topic, if that was private when this was written or sent
  send_at timestamptz not null,
  status text not null default 'scheduled',
  stage text not null default 'inboxes', -- and then pushes
  last_user_id uuid, -- where that stage resumes
  sample_push_id uuid, -- a delivery of the latest batch, which shows when the workers have got that far
  reached integer not null default 0,
  reaches_owner boolean not null default false -- the owner gets every post, but counts and rings only if subscribed
);
create index on posts (topic_id, send_at, id);
create index on posts (topic_id) where status in ('scheduled', 'sending');

create index on inbox_entries (user_id, seq) where from_topic;
create index on inbox_entries (message_id, user_id) where from_topic and read_at is not null;

create table reports (
  id uuid primary key,
  reporter_id uuid not null references users on delete cascade,
  topic_id uuid not null references topics on delete cascade,
  message_id uuid references posts on delete cascade,
  reason text not null,
  note text,
  reported_text jsonb not null, -- a private topic's text can change before a reviewer looks
  status text not null default 'open',
  created_at timestamptz not null
);
create unique index on reports (reporter_id, coalesce(message_id, topic_id)) where status = 'open';
create index on reports (reporter_id);
create index on reports (topic_id);
create index on reports (message_id);
create index on reports (status, id);

create table review_log (
  id uuid primary key,
  reviewer_id uuid references users on delete set null,
  topic_id uuid references topics on delete set null,
  topic_name text,
  action text not null,
  note text,
  created_at timestamptz not null
);
create index on review_log (reviewer_id);
create index on review_log (topic_id);

create index on users (id) where is_reviewer;
