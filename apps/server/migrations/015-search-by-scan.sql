drop table inbox_runs;

-- pg-boss makes its schema after the first migration, so a new database has none yet.
do $$
begin
  if to_regclass('pgboss.queue') is not null then
    perform pgboss.delete_queue(name) from pgboss.queue where name = 'summarise-inboxes';
  end if;
end $$;
