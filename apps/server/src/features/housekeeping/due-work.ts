import { setTimeout as pause } from 'node:timers/promises';
import type { Db } from '../../db/database.ts';
import type { Account } from '../../delivery/accounts.ts';
import { currentDate, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { lockSenders } from '../../send/senders.ts';

export type DueWorkNeeds = Pick<Parts, 'preparedDb' | 'accounts' | 'clock' | 'background' | 'worker' | 'report'>;

/** Longer than a send waits between tries for its user's lock, which one round after another would keep from it. */
const REST_MS = 80;

interface DueWork<Due> {
  doing: string;
  /** For work that is too slow for the connections that sends use. */
  db?: Db;
  selectDue: (db: Db, now: Date) => Promise<Due[]>;
  /** Does a short part of it, marks that as done in `tx`, and tells whether there was any. */
  work: (tx: Db, account: Account, due: Due) => Promise<boolean>;
}

/**
 * Does what has come due, each part under its account's lock, so that it happens once among all processes. An account
 * that is locked elsewhere is passed over until the next round, and so holds up no other.
 */
export function pollDueWork<Due extends { accountId: string }>(
  { preparedDb, accounts, clock, background, worker, report }: DueWorkNeeds,
  { doing, db = preparedDb, selectDue, work }: DueWork<Due>,
) {
  const workUnlessLocked = (due: Due) =>
    db.transaction().execute(async (tx) => {
      const locked = (await lockSenders(accounts, tx, [due.accountId], 'skip')).get(due.accountId);
      return locked && work(tx, locked.account, due);
    });

  return background.poll(doing, SECOND, async () => {
    const start = performance.now();
    let didWork = false;
    for (const due of await selectDue(preparedDb, currentDate(clock))) {
      if (!(await workUnlessLocked(due).catch((error) => report(error, doing)))) continue;
      didWork = true;
      worker.wake();
    }
    if (didWork) await pause(Math.min(REST_MS, (performance.now() - start) / 4));
    return didWork;
  });
}
