drop table title_filters;

-- A summary of consecutive inbox entries, which lets a search pass over them. It is added later, so a send pays nothing.
create table inbox_runs (
  user_id uuid not null references users on delete cascade,
  first_seq bigint not null,
  last_seq bigint not null,
  bloom bytea not null,
  seqs bigint[] not null,
  titles text not null, -- a line for each of seqs
  labels text not null, -- likewise
  primary key (user_id, first_seq)
) with (toast_tuple_target = 8160); -- what fits a page is read without unpacking
alter table inbox_runs alter bloom set storage main, alter titles set storage main;

-- How far "mark all read" has come. Nothing up to here is unread.
create table read_marks (
  user_id uuid primary key references users on delete cascade,
  seq bigint not null
);

drop index deliveries_user_id_id_idx;
create index on deliveries (user_id, message_id) where status = 'failed';

create index on failing_targets (user_id);
create index on posts (send_at);

create index on topics (subscriber_count desc, id) where visibility = 'public' and status = 'approved';
create index on topics (category, subscriber_count desc, id) where visibility = 'public' and status = 'approved';
create index on topics (status, id) where status <> 'approved';
