import { HOUR } from '../outside/clock.ts';
import { countSend, waitForRoom, withinLastMinute, type RateWindow } from './rate-window.ts';

export interface TokenRate {
  sends: RateWindow;
  /** Counted apart, so that a sender a little over its rate still gets that rate delivered. */
  keptPastRate?: RateWindow;
  exceededAt?: number;
}

/** With those within the rate, a sender that cannot slow down has ten times the rate stored. */
const KEPT_PAST_RATE = 9;
const CALM_THAT_ENDS_AN_EXCESS = HOUR;

const isInExcess = ({ exceededAt = 0 }: TokenRate, now: number) => now - exceededAt < CALM_THAT_ENDS_AN_EXCESS;

export const isWorthStoring = (rate: TokenRate, now: number) =>
  isInExcess(rate, now) || withinLastMinute(rate.sends, now).length > 0;

/** Counts a send in `rate`. Gives nothing if it is within the limit. */
export function countAgainstRate(rate: TokenRate, limit: number, now: number, keepPastRate = false) {
  const waitMs = waitForRoom(rate.sends, limit, now);
  if (waitMs === 0) {
    rate.sends = countSend(rate.sends, limit, now);
    return undefined;
  }

  const isFirst = !isInExcess(rate, now);
  rate.exceededAt = now;
  const { keptPastRate = [] } = rate;
  const isKept = keepPastRate && waitForRoom(keptPastRate, limit * KEPT_PAST_RATE, now) === 0;
  if (isKept) rate.keptPastRate = countSend(keptPastRate, limit * KEPT_PAST_RATE, now);
  return { waitMs, isFirst, isKept };
}
