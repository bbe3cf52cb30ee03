-- Neither is a success or a failure of its channel, so Stats counts them apart.
create function is_silenced(status text, note jsonb) returns boolean language sql immutable
  return status = 'delivered' and note ->> 'code' in (
    'low_priority', 'quiet_hours', 'muted', 'maintenance', 'by_rule', 'repeat', 'over_rate', 'acknowledged', 'resolved');

create function is_superseded(status text, error jsonb) returns boolean language sql immutable
  return status = 'failed' and error ->> 'code' = 'superseded';

alter table send_counts
  add silenced integer not null default 0, -- among `delivered`
  add superseded integer not null default 0; -- among `failed`

insert into send_counts (user_id, quarter, settled_later, sent, delivered, failed, silenced, superseded)
select user_id, quarter_of(created_at), true, 0, 0, 0,
  count(*) filter (where is_silenced(status, note)), count(*) filter (where is_superseded(status, error))
from deliveries
where (is_silenced(status, note) or is_superseded(status, error)) and cause <> 'broadcast' and not is_notice
  and (user_id, quarter_of(created_at)) in (select user_id, quarter from send_counts)
group by 1, 2
on conflict (user_id, quarter, settled_later) do update set silenced = excluded.silenced, superseded = excluded.superseded;

create or replace function count_settled_deliveries() returns trigger language plpgsql as $$
begin
  insert into send_counts as counts (user_id, quarter, settled_later, sent, delivered, failed, silenced, superseded)
  select user_id, quarter_of(created_at), true, 0,
    sum(step * (status = 'delivered')::int), sum(step * (status = 'failed')::int),
    sum(step * (is_silenced(status, note) is true)::int), sum(step * (is_superseded(status, error) is true)::int)
  from (select *, 1 as step from new_rows union all select *, -1 from old_rows) as change
  where status in ('delivered', 'failed') and cause <> 'broadcast' and not is_notice
  group by 1, 2
  order by 1, 2
  on conflict (user_id, quarter, settled_later) do update set
    delivered = counts.delivered + excluded.delivered, failed = counts.failed + excluded.failed,
    silenced = counts.silenced + excluded.silenced, superseded = counts.superseded + excluded.superseded;
  return null;
end $$;
