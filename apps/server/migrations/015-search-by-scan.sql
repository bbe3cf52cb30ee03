drop table inbox_runs;

-- pg-boss makes its schema after the first migration, so a new database has none yet.
do $$
begin
  if to_regclass('pgboss.queue') is not null then
    perform pgboss.delete_queue(name) from pgboss.queue where name = 'summarise-inboxes';
  end if;
end $$;

-- A "mark all read" that a job has yet to write to the older entries. Until then they count as read because of this.
create table pending_reads (
  user_id uuid not null references users on delete cascade,
  up_to_seq bigint not null,
  read_at timestamptz not null,
  primary key (user_id, up_to_seq)
);
