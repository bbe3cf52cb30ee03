import type { LiveEvent } from '@multipush/contract/live';
import { statement, type Db } from '../db/database.ts';
import type { Hub } from './hub.ts';

const selectTeams = statement<{ teamId: string }>('select team_id from team_members where user_id = $1');

/** Tells a member what changes in their teams. `refresh` must follow each change of membership. */
export function watchTeams(db: Db, hub: Hub, userId: string, tell: (event: LiveEvent) => void) {
  let stops: (() => void)[] = [];
  let latest = 0;

  function stop() {
    latest++;
    for (const each of stops) each();
  }

  async function refresh() {
    const mine = ++latest;
    const teams = await selectTeams(db, userId);
    if (mine !== latest) return;
    stop();
    stops = teams.map(({ teamId }) => hub.watch(teamId, (event) => event.type === 'changed' && tell(event)));
  }

  return { refresh, stop };
}
