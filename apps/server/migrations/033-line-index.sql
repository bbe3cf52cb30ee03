-- Only a delivery with an alert has a position. The expression keeps the planner from taking the index on (alert_id, id)
-- for this one, and so from reading every delivery that the alert ever had.
drop index deliveries_in_line;
create index deliveries_in_line on deliveries (coalesce(alert_id, id), coalesce(target_id, user_id), position)
  where position is not null;
