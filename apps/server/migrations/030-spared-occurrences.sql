-- A star has kept it when the occurrences around it went, so it no longer shares their row.
alter table inbox_entries add is_spared boolean not null default false;
alter table messages drop is_past_retention;

-- Occurrences leave an inbox from the oldest on, so those left are an unbroken run up to `latest`. Its start differs
-- between the members of a team, and is found by halving.
create function occurrences_left(reader uuid, alert uuid, latest integer) returns integer language plpgsql stable as $$
declare
  low integer := 1;
  high integer := latest;
  tried integer := 1; -- most runs are whole
begin
  while low < high loop
    if (
      select (select state <> 'deleted' and not is_spared from inbox_entries where message_id = id and user_id = reader)
      from messages where alert_id = alert and count = tried and deleted_at is null limit 1
    ) then high := tried;
    else low := tried + 1;
    end if;
    tried := (low + high) / 2;
  end loop;
  return latest + 1 - low;
end $$;
