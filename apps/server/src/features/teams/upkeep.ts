import { statement } from '../../db/database.ts';
import { pollDueWork, type DueWorkNeeds } from '../housekeeping/due-work.ts';
import { clearSomeOfInbox, takeOutClosed } from './leaving.ts';
import type { TeamNeeds } from './lock.ts';
import { noteShift } from './shifts.ts';

interface Due {
  /** The team's, or the departing person's once they are out of it. */
  accountId: string;
  teamId: string;
  /** Who is departing, or else a shift starts. */
  userId: string | null;
}

export const selectDueUpkeep = statement<Due>(`
  select case when role is null then user_id else team_id end as account_id, team_id, user_id
  from team_departures left join team_members using (team_id, user_id)
  union all
  select id, id, null from teams where due_at <= $1`);

/** Starts shifts, and sees departures through: those of closed accounts, and any that a restart cut short. */
export const createUpkeep = (needs: TeamNeeds & DueWorkNeeds) =>
  pollDueWork(needs, {
    doing: "updating teams' shifts and members",
    db: needs.db,
    selectDue: selectDueUpkeep,
    async work(tx, { team }, { teamId, userId }) {
      if (!userId) await noteShift(needs, tx, teamId);
      else if (team) await takeOutClosed(needs, tx, teamId, userId);
      else await clearSomeOfInbox(tx, teamId, userId);
      return true;
    },
  });
