import type { Core } from '../../core.ts';
import { spend } from '../../db/allowances.ts';
import { statement } from '../../db/database.ts';
import { longestWait } from '../../delivery/queue.ts';
import { currentTime, MINUTE, SECOND, withDeadline } from '../../outside/clock.ts';

/** One process calls for all. The period is under a minute, as no timer is exact. */
const ONCE_A_MINUTE = { key: 'watchdog', max: 1, periodMs: 55 * SECOND };
const STALLED_SECONDS = 60;

const selectAttemptUnderWay = statement(
  "select from deliveries where due_at > $1 and cause <> 'broadcast' and waits_for = 'result' limit 1",
);

/** Calls the operator's URL each minute while sends can be committed and deliveries move, so that something watches us. */
export function createWatchdog(
  url: string,
  {
    preparedDb: db,
    clock,
    providerHttp,
    background,
    log,
  }: Pick<Core, 'preparedDb' | 'clock' | 'providerHttp' | 'background' | 'log'>,
) {
  /** A backlog behind one slow target is no fault of ours. */
  async function isStalled() {
    const now = currentTime(clock);
    return (await longestWait(db, now)) >= STALLED_SECONDS && (await selectAttemptUnderWay(db, now)).length === 0;
  }

  async function call() {
    // This is also a write that commits on the connections that sends use.
    if (await spend({ db, clock }, ONCE_A_MINUTE)) return;
    if (await isStalled()) return log.warn('Deliveries have stalled, so WATCHDOG_URL was not called');
    const reply = await withDeadline(clock, (signal) => providerHttp.request({ url, method: 'GET', signal }));
    if (reply.kind !== 'answered') log.warn({ reason: reply.reason.code }, 'WATCHDOG_URL did not answer');
    else if (!reply.ok) log.warn({ status: reply.status }, 'WATCHDOG_URL refused the call');
  }

  return background.poll('calling the watchdog', MINUTE, () => call().then(() => false));
}
