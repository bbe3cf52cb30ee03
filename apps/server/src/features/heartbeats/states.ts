// A heartbeat's states. These functions change the heartbeat that they are given, and store.ts saves it.
import { isDown } from '@multipush/contract/heartbeats';
import { HOUR, SECOND } from '../../outside/clock.ts';
import { earlinessOf, nextCall } from './schedule.ts';
import type { Call, HeartbeatRow } from './tables.ts';
import type { Outage } from './uptime.ts';

const MAX_RUNS = 100;

/** What its owner may have to be told. */
export interface News {
  kind: 'silent' | 'stuck' | 'failed' | 'up' | 'deleted';
  /** Of the run that has not ended. */
  startedAt?: number;
  /** How long we were away while a call could have come. */
  awayMs?: number;
}

export const watchedRunOf = ({ runs }: Pick<HeartbeatRow, 'runs'>) => runs.find(({ isWatched }) => isWatched);

/** The grace time counts from when a call is due, or from the start of a run if that is sooner. */
const graceStartOf = (heartbeat: HeartbeatRow) =>
  Math.min(heartbeat.expectedAt?.getTime() ?? Infinity, watchedRunOf(heartbeat)?.startedAt ?? Infinity);

/** One that expects no call starts its schedule from now. */
export function planCheck(heartbeat: HeartbeatRow, now: number) {
  if (heartbeat.state !== 'paused') heartbeat.expectedAt ??= nextCall(heartbeat.schedule, now);
  const deadline = graceStartOf(heartbeat) + heartbeat.graceSeconds * SECOND;
  heartbeat.dueAt = deadline < Infinity ? new Date(deadline) : null;
}

export function pause(heartbeat: HeartbeatRow) {
  Object.assign(heartbeat, { state: 'paused', expectedAt: null });
  for (const run of heartbeat.runs) run.isWatched = false;
}

function startRun(heartbeat: HeartbeatRow, id: string | null, now: number) {
  const others = heartbeat.runs.filter((run) => run.id !== id);
  heartbeat.runs = [...others, { id, startedAt: now, isWatched: heartbeat.state !== 'paused' }].slice(-MAX_RUNS);
}

/** Gives how long it took. A job may put its id on only one of the two calls. */
function endRun(heartbeat: HeartbeatRow, id: string | null, now: number) {
  const { runs } = heartbeat;
  const ended = runs.find((run) => run.id === id) ?? runs.findLast((run) => run.isWatched && !(id && run.id));
  heartbeat.runs = runs.filter((run) => run !== ended);
  return ended && Math.max(0, now - ended.startedAt);
}

/** Also times the call, if it ends a run. */
export function takeCall(heartbeat: HeartbeatRow, call: Call, now: number): News | undefined {
  const isPaused = heartbeat.state === 'paused';
  heartbeat.callCount++;
  if (call.kind === 'start') startRun(heartbeat, call.runId, now);
  else if (call.kind !== 'log') {
    call.durationMs = endRun(heartbeat, call.runId, now) ?? call.durationMs;
    Object.assign(heartbeat, { lastPingAt: new Date(now), expectedAt: null });
    if (!isPaused) heartbeat.state = call.kind === 'success' ? 'up' : 'failed';
  }
  planCheck(heartbeat, now);

  if (call.kind === 'success' && heartbeat.isAlerted) return { kind: 'up' };
  return call.kind === 'failure' && !isPaused ? { kind: 'failed' } : undefined;
}

/** What happened while its account was closed, and so has not been told. */
export function untoldNews({ state, isAlerted }: HeartbeatRow): News | undefined {
  if (isDown(state)) return isAlerted ? undefined : { kind: state };
  return state === 'up' && isAlerted ? { kind: 'up' } : undefined;
}

const timeAway = (outages: Outage[], since = 0) =>
  outages.reduce((sum, { beganAt, endedAt }) => sum + Math.max(0, endedAt - Math.max(beganAt, since)), 0);

/** Stops waiting for the call or the runs whose grace time began at `start`. The next call is the first after `after`. */
function stopWaiting(heartbeat: HeartbeatRow, start: number, after: number) {
  for (const run of heartbeat.runs) if (run.startedAt <= start) run.isWatched = false;
  if (heartbeat.expectedAt?.getTime() === start) heartbeat.expectedAt = nextCall(heartbeat.schedule, start, after);
}

/** The earliest time at which an outage of ours could have lost the call that it waits for. */
export const earliestCallTime = (heartbeat: HeartbeatRow) =>
  Math.min(
    (heartbeat.expectedAt?.getTime() ?? Infinity) - earlinessOf(heartbeat.schedule, heartbeat.graceSeconds),
    watchedRunOf(heartbeat)?.startedAt ?? Infinity,
  );

/** The outage that may have lost the call, if the next one will soon tell us how the job is. */
function outageToWaitOut({ schedule }: HeartbeatRow, start: number, outages: Outage[], now: number) {
  const nextAfter = (time: number) => nextCall(schedule, start, time)?.getTime() ?? Infinity;
  const outage = outages.findLast(({ beganAt }) => beganAt < nextAfter(start));
  return outage && nextAfter(outage.endedAt) - now <= HOUR ? outage : undefined;
}

/** For one whose check is due. `allOutages` are in order. */
export function check(heartbeat: HeartbeatRow, allOutages: Outage[], isTold: boolean, now: number): News | undefined {
  const start = graceStartOf(heartbeat);
  const startedAt = watchedRunOf(heartbeat)?.startedAt;
  const heardAt = startedAt ?? heartbeat.lastPingAt?.getTime() ?? 0;
  const outages = allOutages.filter(({ endedAt }) => endedAt > Math.max(earliestCallTime(heartbeat), heardAt));

  // The grace time stands still while we are away.
  const deadline = start + heartbeat.graceSeconds * SECOND + timeAway(outages, start);
  if (deadline > now) {
    if (deadline < Infinity) heartbeat.dueAt = new Date(deadline);
    else planCheck(heartbeat, now);
    return undefined;
  }

  const outage = outageToWaitOut(heartbeat, start, outages, now);
  // One that stays down is checked now and then, in case its alert is resolved too soon, or forgotten.
  stopWaiting(heartbeat, start, outage?.endedAt ?? now + HOUR);
  planCheck(heartbeat, now);
  if (outage || (isDown(heartbeat.state) && isTold)) return undefined;

  heartbeat.state = startedAt ? 'stuck' : 'silent';
  return { kind: heartbeat.state, startedAt, awayMs: timeAway(outages) };
}
