import type { Pace } from '../channels/channel.ts';
import type { Core } from '../core.ts';
import { jsonStatement, statement } from '../db/database.ts';
import { oneAtATime } from '../one-at-a-time.ts';
import { dateIn, SECOND, withDeadline } from '../outside/clock.ts';
import type { Outcome } from '../outside/outcome.ts';
import { fingerprint } from '../vault.ts';

type Needs = Pick<Core, 'preparedDb' | 'clock'>;

interface Caller {
  userId: string;
  isUrgent: boolean;
  /** If it makes more than one. It waits only for room for the first. */
  calls?: number;
}

/** Oldest first. */
type Calls = [at: number, caller: string][];

// A key is often the robot's credential.
const rowKey = ({ key, perMs }: Pace) => fingerprint(`${perMs}:${key}`);
const markOf = ({ userId }: Caller) => userId.slice(-8);

/** The provider counts when a call arrives, which is a varying while after we count it. */
const periodOf = ({ perMs }: Pace) => perMs + Math.min(perMs / 4, 3 * SECOND);

/**
 * The more of a pace a user has taken, the more they must leave free. So users who share one take turns, and whatever
 * is not urgent leaves room for what is: one user gets 16 calls of 20, and 3 more if they are urgent.
 */
function hasRoom(limit: number, used: number, own: number, isUrgent: boolean) {
  const free = limit - used;
  return isUrgent ? own < 10 * free : own < 6 * (free - Math.floor(limit / 10));
}

/** When enough of the recent calls will have left the period. */
function timeOfRoom(pace: Pace, recent: Calls, caller: Caller) {
  let [used, own, time] = [recent.length, recent.filter(([, by]) => by === markOf(caller)).length, 0];
  for (const [at, by] of recent) {
    if (hasRoom(pace.calls, used, own, caller.isUrgent)) break;
    [used, own, time] = [used - 1, by === markOf(caller) ? own - 1 : own, at + periodOf(pace)];
  }
  return time;
}

const lockPaces = jsonStatement<{ key: string; calls: Calls; heldUntil: string | null }>(
  'table locked',
  `locked as (
    insert into paces (key, expires_at) select key, $2 from unnest($1::text[]) as key order by key
    on conflict (key) do update set expires_at = greatest(paces.expires_at, $2)
    returning key, calls, held_until as "heldUntil")`,
);

const saveCalls = statement(
  'update paces set calls = new.calls from rows($1) as new (key text, calls json) where paces.key = new.key',
);

const hold = statement(
  'update paces set held_until = greatest(held_until, $2), expires_at = greatest(expires_at, $2) where key = $1',
);

/** Counts the call under every pace and gives 0, or counts none and gives the milliseconds to wait. */
const countCall = ({ preparedDb, clock }: Needs, paces: Pace[], caller: Caller) =>
  preparedDb.pipeline(async (tx) => {
    const rows = await lockPaces(tx, paces.map(rowKey), dateIn(clock, Math.max(...paces.map(periodOf))));
    const now = clock.now();
    const made = Array.from({ length: caller.calls ?? 1 }, () => [now, markOf(caller)]);
    const windows = paces.map((pace) => {
      const key = rowKey(pace);
      const { calls = [], heldUntil } = rows.find((row) => row.key === key) ?? {};
      const recent = calls.filter(([at]) => at > now - periodOf(pace));
      const roomAt = Math.max(heldUntil ? Date.parse(heldUntil) : 0, timeOfRoom(pace, recent, caller));
      return { key, roomAt, calls: [...recent, ...made] };
    });
    const waitMs = Math.max(0, ...windows.map(({ roomAt }) => roomAt - now));
    await tx.commitWith(waitMs === 0 && saveCalls(tx, windows));
    return waitMs;
  });

/** So that one user's many targets take one connection between them. */
const inUsersTurn = oneAtATime();

/** Makes one outside call under a deadline, if the provider's limits leave room for it. */
export async function callPaced<Answer extends Outcome>(
  needs: Needs,
  paces: Pace[],
  caller: Caller,
  call: (signal: AbortSignal) => Promise<Answer>,
  timeout?: number,
) {
  const [mainPace] = paces;
  const afterMs = mainPace && (await inUsersTurn(caller.userId, () => countCall(needs, paces, caller)));
  if (afterMs) return { kind: 'paced', afterMs } as const;

  const outcome = await withDeadline(needs.clock, call, timeout);
  if (mainPace && outcome.kind === 'retry' && outcome.afterMs) {
    await hold(needs.preparedDb, rowKey(mainPace), dateIn(needs.clock, outcome.afterMs));
  }
  return outcome;
}
