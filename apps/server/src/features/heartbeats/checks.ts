import { anyOf, statement, type Db } from '../../db/database.ts';
import { currentDate, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { lockSenders } from '../../send/senders.ts';
import { isStillTold, openAlertsOf } from './alerts.ts';
import { check, earliestCallTime } from './states.ts';
import { saveStates } from './store.ts';
import { outagesSince, type Uptime } from './uptime.ts';

// More than one account has, so that a locked one holds up no other, and few enough for one live notice to name the owners.
const selectDue = statement<{ id: string; userId: string }>(
  'select id, user_id from heartbeats where due_at <= $1 order by due_at limit 150',
);

/** Checks the heartbeats whose time has come, many in one transaction, as a whole fleet can go silent at once. */
export function createChecks(needs: BatchNeeds & Pick<Parts, 'preparedDb' | 'background' | 'worker'>, uptime: Uptime) {
  const { preparedDb, accounts, clock, background, worker } = needs;

  async function checkAll(tx: Db, due: { id: string; userId: string }[]) {
    const userIds = due.map(({ userId }) => userId);
    const locked = await lockSenders(accounts, tx, userIds, 'skip');
    const now = clock.now();
    const heartbeats = await tx
      .selectFrom('heartbeats')
      .selectAll()
      .where('id', '=', anyOf(due.flatMap(({ id, userId }) => (locked.has(userId) ? id : []))))
      .execute();
    const outages = await outagesSince(tx, Math.min(now, ...heartbeats.map(earliestCallTime)));
    const open = await openAlertsOf(tx, heartbeats);
    const changes = heartbeats.map((heartbeat) => ({
      heartbeat,
      news: check(heartbeat, outages, isStillTold(open.get(heartbeat.id), now), now),
    }));
    await saveStates(needs, tx, changes);
    return changes.length;
  }

  return background.poll('checking heartbeats', SECOND, async () => {
    const due = await selectDue(preparedDb, currentDate(clock));
    if (due.length === 0) return false;
    // An outage that has only just ended is not yet on record.
    await uptime.stamp();
    const checked = await preparedDb.transaction().execute((tx) => checkAll(tx, due));
    worker.wake();
    return checked > 0;
  });
}
