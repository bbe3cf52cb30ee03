import { HOUR, MINUTE } from '../outside/clock.ts';

/** Sends of the last minute, oldest first, as runs of sends with the time of the latest in each. */
export type RateWindow = [at: number, sends: number][];

const MAX_RUNS = 60;

/** Gives 0 if the window holds fewer than `limit` sends, or else the milliseconds until it will. */
function waitForRoom(window: RateWindow, limit: number, now: number) {
  let sendsSince = 0;
  const blocking = window.findLast(([, sends]) => (sendsSince += sends) >= limit);
  return blocking ? Math.max(0, blocking[0] + MINUTE - now) : 0;
}

/**
 * Below a limit of 120, each send is a run and the count is exact. A higher limit has longer runs, to keep the window
 * small: it then never admits too many, and refuses at most a sixtieth of the limit too early.
 */
function countSend(window: RateWindow, limit: number, now: number): RateWindow {
  const recent = window.filter(([at]) => at > now - MINUTE);
  const [at, sends] = recent.at(-1) ?? [now, Infinity];
  // Another process's clock may be ahead of ours.
  const latest = Math.max(at, now);
  return sends + 1 <= limit / MAX_RUNS ? recent.with(-1, [latest, sends + 1]) : [...recent, [latest, 1]];
}

export interface TokenRate {
  sends: RateWindow;
  /** These two are counted apart, so that a sender a little over its rate still gets that rate delivered. */
  urgent?: RateWindow;
  keptPastRate?: RateWindow;
  exceededAt?: number;
  urgentExceededAt?: number;
}

/** With those within the rate, a sender that cannot slow down has ten times the rate stored. */
const KEPT_PAST_RATE = 9;
const CALM_THAT_ENDS_AN_EXCESS = HOUR;

export const lastUseOf = ({ sends, exceededAt = 0 }: TokenRate) => Math.max(sends.at(-1)?.[0] ?? 0, exceededAt);

export const isWorthStoring = (rate: TokenRate, now: number) =>
  now - lastUseOf(rate) < MINUTE || now - (rate.exceededAt ?? 0) < CALM_THAT_ENDS_AN_EXCESS;

interface Counted {
  keepPastRate?: boolean;
  isUrgent?: boolean;
  endsAlert?: boolean;
  /** Kept past the rate, it would never ring, so it is refused. */
  isForLater?: boolean;
}

/** Counts a send in `rate`. Gives nothing if it may be delivered. */
export function countAgainstRate(rate: TokenRate, limit: number, now: number, send: Counted = {}) {
  const { keepPastRate = false, isUrgent, endsAlert, isForLater } = send;
  function take(window: 'sends' | 'urgent' | 'keptPastRate', allowed: number) {
    const hasRoom = waitForRoom(rate[window] ?? [], allowed, now) === 0;
    if (hasRoom) rate[window] = countSend(rate[window] ?? [], allowed, now);
    return hasRoom;
  }
  if (take('sends', limit) || (keepPastRate && (endsAlert || (isUrgent && take('urgent', limit))))) return undefined;

  const isFirst = now - (rate[isUrgent ? 'urgentExceededAt' : 'exceededAt'] ?? 0) >= CALM_THAT_ENDS_AN_EXCESS;
  rate.exceededAt = now;
  if (isUrgent) rate.urgentExceededAt = now;
  const isKept = keepPastRate && !isForLater && take('keptPastRate', limit * KEPT_PAST_RATE);
  return { waitMs: waitForRoom(rate.sends, limit, now), isFirst, isKept };
}
