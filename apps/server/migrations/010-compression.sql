-- The default method spends longer on a long Chinese body than all the rest of its send.
do $$
begin
  alter table messages alter column content set compression lz4;
exception when feature_not_supported then null; -- a PostgreSQL that was built without it
end $$;
