import { MINUTE } from '../outside/clock.ts';

/** A token's sends of the last minute, oldest first, as runs of sends with the time of the latest in each. */
export type RateWindow = [at: number, sends: number][];

const MAX_RUNS = 60;

export const withinLastMinute = (window: RateWindow, now: number) => window.filter(([at]) => at > now - MINUTE);

/** Gives 0 if the window holds fewer than `limit` sends, or else the milliseconds until it will. */
export function waitForRoom(window: RateWindow, limit: number, now: number) {
  let sendsSince = 0;
  const blocking = window.findLast(([, sends]) => (sendsSince += sends) >= limit);
  return blocking ? Math.max(0, blocking[0] + MINUTE - now) : 0;
}

/**
 * Below a limit of 120, each send is a run and the count is exact. A higher limit has longer runs, to keep the window
 * small: it then never admits too many, and refuses at most a sixtieth of the limit too early.
 */
export function countSend(window: RateWindow, limit: number, now: number): RateWindow {
  const recent = withinLastMinute(window, now);
  const [at, sends] = recent.at(-1) ?? [now, Infinity];
  // Another process's clock may be ahead of ours.
  const latest = Math.max(at, now);
  return sends + 1 <= limit / MAX_RUNS ? recent.with(-1, [latest, sends + 1]) : [...recent, [latest, 1]];
}
