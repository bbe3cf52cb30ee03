import type { Clock } from 'pg-boss';

export type { Clock };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Well inside a claim's 30 seconds, so that a hung call is recorded rather than taken for a dead worker. */
const CALL_TIMEOUT = 15 * SECOND;

export const systemClock: Clock = { now: Date.now, setTimeout, clearTimeout, setInterval, clearInterval };

export const dateIn = (clock: Clock, ms: number) => new Date(clock.now() + ms);
export const currentDate = (clock: Clock) => new Date(clock.now());
export const currentTime = (clock: Clock) => currentDate(clock).toISOString();

/** Runs an outside call with a signal that aborts once `ms` have passed on this clock. */
export async function withDeadline<T>(clock: Clock, call: (signal: AbortSignal) => Promise<T>, ms = CALL_TIMEOUT) {
  const deadline = new AbortController();
  const timer = clock.setTimeout(() => deadline.abort(new DOMException('No answer in time', 'TimeoutError')), ms);
  try {
    return await call(deadline.signal);
  } finally {
    clock.clearTimeout(timer);
  }
}
