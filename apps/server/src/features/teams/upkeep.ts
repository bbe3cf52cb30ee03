import { statement } from '../../db/database.ts';
import { currentTime, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { clearSomeOfInbox, takeOutClosed } from './leaving.ts';
import { unlessLocked, type TeamNeeds } from './lock.ts';
import { noteShift } from './shifts.ts';

interface Due {
  teamId: string;
  /** Who is departing, or else it is time for a handover. */
  userId: string | null;
  isMember: boolean;
}

export const selectDueUpkeep = statement<Due>(`
  select team_id, user_id, role is not null as is_member from team_departures left join team_members using (team_id, user_id)
  union all
  select id, null, false from teams where due_at <= $1`);

/**
 * Starts shifts, and sees departures through: those of closed accounts, and any that a restart cut short. A round takes
 * one short step for each, and passes over whoever is locked, so that no team holds up another.
 */
export function createUpkeep(needs: TeamNeeds & Pick<Parts, 'preparedDb' | 'background' | 'worker' | 'report'>) {
  const { preparedDb, clock, background, worker, report } = needs;

  function takeStep({ teamId, userId, isMember }: Due) {
    if (!userId) return unlessLocked(needs, teamId, (tx) => noteShift(needs, tx, teamId));
    if (isMember) return unlessLocked(needs, teamId, (tx) => takeOutClosed(needs, tx, teamId, userId));
    return unlessLocked(needs, userId, (tx) => clearSomeOfInbox(tx, teamId, userId));
  }

  return background.poll('keeping teams up', SECOND, async () => {
    let didWork = false;
    for (const due of await selectDueUpkeep(preparedDb, currentTime(clock))) {
      if (!(await takeStep(due).catch((error) => report(error, 'keeping a team up')))) continue;
      didWork = true;
      worker.wake();
    }
    return didWork;
  });
}
