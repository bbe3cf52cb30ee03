import type { Selectable } from 'kysely';
import { reasonSentence } from '@multipush/contract/reasons/word';
import type { Core } from '../../../core.ts';
import { withUserLock, type Db } from '../../../db/database.ts';
import { newId } from '../../../db/ids.ts';
import type { Tables } from '../../../db/tables.ts';
import { HOUR, SECOND, type Clock } from '../../../outside/clock.ts';
import { retry, type Failure } from '../../../outside/outcome.ts';
import { claimPolls, LEASE, pollsOf, releasePolls } from './polls.ts';

const RENEWAL_INTERVAL = 10 * SECOND;
/** A process that cannot renew its lease stops polling this long before another may start. */
const HANDOVER_GAP = 5 * SECOND;
/** As in Tencent's own client. */
const PAUSES = { afterFailure: 2 * SECOND, afterThreeFailures: 30 * SECOND, whileSignedOut: HOUR };
const SHORTEST_QUIET_ROUND = SECOND;

type PollRow = Selectable<Tables['polls']>;

export interface Poll extends PollRow {
  signal: AbortSignal;
  /** Runs `work` under the user's lock, unless the poll has ended or passed to another process. */
  commit(work: (tx: Db) => Promise<unknown>): Promise<unknown>;
}

/** How one call of a poll went. After `ended`, the set of polls has changed. */
export type Round = { kind: 'news' | 'quiet' | 'ended' } | Failure;

function pauseAfter({ kind }: Round, failures: number, tookMs: number) {
  if (kind === 'gone') return PAUSES.whileSignedOut;
  if (failures > 0) return failures < 3 ? PAUSES.afterFailure : PAUSES.afterThreeFailures;
  // A provider that answers at once with nothing must not be called in a tight loop.
  return kind === 'news' ? 0 : SHORTEST_QUIET_ROUND - tookMs;
}

function pause(clock: Clock, ms: number, signal: AbortSignal) {
  const { promise, resolve } = Promise.withResolvers<unknown>();
  const timer = clock.setTimeout(() => resolve(undefined), ms);
  signal.addEventListener('abort', resolve);
  return promise.finally(() => {
    clock.clearTimeout(timer);
    signal.removeEventListener('abort', resolve);
  });
}

export type Poller = ReturnType<typeof createPoller>;

/**
 * Keeps up this process's share of the long polls. One lease covers them all, and none holds a database connection.
 * They never finish, so they are not background work, which stopping waits for.
 */
export function createPoller(
  { db, clock, log, report }: Pick<Core, 'db' | 'clock' | 'log' | 'report'>,
  pollOnce: (poll: Poll) => Promise<Round>,
) {
  const pollerId = newId();
  const stoppers = new Map<string, AbortController>();
  const loops = new Set<Promise<void>>();
  let renewal: unknown;
  let lapse: unknown;
  let refreshed = Promise.resolve();

  function reportOwnFault(error: unknown) {
    report(error, 'polling ClawBot');
    return retry({ code: 'server_fault' });
  }

  async function keepPolling(poll: Poll) {
    let failures = 0;
    while (!poll.signal.aborted) {
      const startedAt = clock.now();
      const round = await pollOnce(poll).catch(reportOwnFault);
      if (round.kind === 'ended') await refresh();
      if (poll.signal.aborted) return;

      failures = 'reason' in round ? failures + 1 : 0;
      if ('reason' in round && failures === 3)
        log.warn({ pollId: poll.id }, `A ClawBot poll is failing: ${reasonSentence(round.reason)}`);
      const waitMs = pauseAfter(round, failures, clock.now() - startedAt);
      if (waitMs > 0) await pause(clock, waitMs, poll.signal);
    }
  }

  function begin(row: PollRow) {
    const stopper = new AbortController();
    const commit: Poll['commit'] = (work) =>
      withUserLock(db, row.userId, async (tx) => {
        const isOurs = await pollsOf(tx, pollerId).where('id', '=', row.id).forUpdate().executeTakeFirst();
        return isOurs && work(tx);
      });
    const loop = keepPolling({ ...row, commit, signal: stopper.signal }).finally(() => loops.delete(loop));
    stoppers.set(row.id, stopper);
    loops.add(loop);
  }

  function runOnly(rows: PollRow[]) {
    const wanted = new Set(rows.map(({ id }) => id));
    for (const [id, stopper] of stoppers) {
      if (wanted.has(id)) continue;
      stopper.abort();
      stoppers.delete(id);
    }
    for (const row of rows) if (!stoppers.has(row.id)) begin(row);
  }

  async function renew() {
    if (!renewal) return;
    const safeUntil = clock.now() + LEASE - HANDOVER_GAP;
    const rows = await claimPolls(db, clock, pollerId);
    if (!renewal) return;
    clock.clearTimeout(lapse);
    lapse = clock.setTimeout(() => runOnly([]), safeUntil - clock.now());
    runOnly(rows);
  }

  /** Starts the polls that have been added and stops those that have gone, without waiting for the next renewal. */
  function refresh() {
    refreshed = refreshed.then(renew).catch((error: unknown) => report(error, 'claiming ClawBot polls'));
    return refreshed;
  }

  return {
    refresh,

    start() {
      renewal = clock.setInterval(() => void refresh(), RENEWAL_INTERVAL);
      return refresh();
    },

    async stop() {
      if (!renewal) return;
      clock.clearInterval(renewal);
      clock.clearTimeout(lapse);
      renewal = undefined;
      runOnly([]);
      await Promise.all([refreshed, ...loops]);
      await releasePolls(db, pollerId).catch((error: unknown) => report(error, 'releasing ClawBot polls'));
    },
  };
}
