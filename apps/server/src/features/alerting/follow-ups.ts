import { setTimeout as pause } from 'node:timers/promises';
import { statement } from '../../db/database.ts';
import { announceChange } from '../../live/announce.ts';
import { currentTime, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { lockSenders } from '../../send/senders.ts';
import { followUpFailures } from './failures.ts';
import { runDueAlerts } from './steps.ts';

/** Longer than a send waits between tries for its user's lock, which one round after another would keep from it. */
const REST_MS = 80;

const selectUsersWithWork = statement<{ userId: string }>(
  'select user_id from alerts where due_at <= $1 union select user_id from deliveries where needs_follow_up',
);

/**
 * Runs alerts' steps and follows up failures. Each is marked as done in the transaction that does it, under its owner's
 * lock, so it happens once, and either wholly before an acknowledgement or not at all.
 */
export function createFollowUps(
  needs: BatchNeeds & Pick<Parts, 'db' | 'preparedDb' | 'background' | 'worker' | 'report'>,
) {
  const { preparedDb, accounts, clock, background, worker, report } = needs;

  const workFor = (userId: string) =>
    preparedDb.transaction().execute(async (tx) => {
      const account = (await lockSenders(accounts, tx, [userId], 'skip')).get(userId)?.account;
      const done = account
        ? (await runDueAlerts(needs, tx, account)) + (await followUpFailures(needs, tx, account))
        : 0;
      if (done > 0) await announceChange(tx, [userId], 'deliveries');
      return done;
    });

  return background.poll('following up alerts', SECOND, async () => {
    const start = performance.now();
    let didWork = false;
    for (const { userId } of await selectUsersWithWork(preparedDb, currentTime(clock))) {
      if (!(await workFor(userId).catch((error) => report(error, 'following up an alert')))) continue;
      didWork = true;
      worker.wake();
    }
    if (didWork) await pause(Math.min(REST_MS, (performance.now() - start) / 4));
    return didWork;
  });
}
