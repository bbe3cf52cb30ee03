alter table team_departures add cleared_to bigint; -- the team's entries from this `seq` up have left the inbox
