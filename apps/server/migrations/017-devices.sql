-- The key pair that the server makes for itself. Keys in the settings win over it.
create table web_push_keys (
  id boolean primary key default true check (id),
  sealed_keys text not null
);

alter table devices
  add column push_obstacle text, -- why it cannot ring, as the device last told us
  add column shown_test_id text; -- the latest test push that it reported having shown

-- Devices of one name are numbered from now on.
update devices set name = devices.name || ' (' || twin.number || ')'
from (select id, row_number() over (partition by user_id, name order by id) as number from devices) as twin
where twin.id = devices.id and twin.number > 1;

-- A device's word that it showed a message's notification. It outlives the device.
create table push_reports (
  message_id uuid not null references messages on delete cascade,
  device_id uuid not null,
  device_name text not null,
  shown_at timestamptz not null,
  primary key (message_id, device_id)
);
