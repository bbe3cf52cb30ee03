import { statement } from '../../db/database.ts';
import { currentTime, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { clearInbox, takeOutClosed } from './leaving.ts';
import type { TeamNeeds } from './lock.ts';
import { noteShift } from './shifts.ts';

interface Due {
  teamId: string;
  /** Who is departing, or else it is time for a handover. */
  userId: string | null;
  isMember: boolean;
}

const selectDue = statement<Due>(`
  select team_id, user_id, role is not null as is_member from team_departures left join team_members using (team_id, user_id)
  union all
  select id, null, false from teams where due_at <= $1`);

/** Starts shifts, and sees departures through: those of closed accounts, and any that a restart cut short. */
export function createUpkeep(needs: TeamNeeds & Pick<Parts, 'preparedDb' | 'background' | 'worker' | 'report'>) {
  const { db, preparedDb, clock, background, worker, report } = needs;

  async function settle({ teamId, userId, isMember }: Due) {
    if (!userId) return db.transaction().execute((tx) => noteShift(needs, tx, teamId));
    if (isMember) await takeOutClosed(needs, teamId, userId);
    await clearInbox(db, teamId, userId);
  }

  return background.poll('keeping teams up', SECOND, async () => {
    for (const due of await selectDue(preparedDb, currentTime(clock))) {
      await settle(due).catch((error) => report(error, 'keeping a team up'));
      worker.wake();
    }
    return false;
  });
}
