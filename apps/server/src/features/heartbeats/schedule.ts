import type { Schedule } from '@multipush/contract/heartbeats';
import { invalidField } from '../../http/api-error.ts';
import { SECOND } from '../../outside/clock.ts';
import { nextCronTime } from './cron.ts';

/** A machine whose clock is this far ahead calls just before its minute, and that call is the one expected. */
const CLOCK_SLACK = 20 * SECOND;

/** The first call that is due after `after`, for a job that called, or was due to, at `last`. */
export function nextCall(schedule: Schedule, last: number, after = last) {
  if ('periodSeconds' in schedule) {
    const period = schedule.periodSeconds * SECOND;
    return new Date(last + period * (Math.floor(Math.max(0, after - last) / period) + 1));
  }
  try {
    return new Date(nextCronTime(schedule.cron, Math.max(last + CLOCK_SLACK, after), schedule.timeZone));
  } catch {
    // One stored expression that names no real time must not stop the check of every other heartbeat.
    return null;
  }
}

/** How long before it is due a healthy job might call. */
export const earlinessOf = (schedule: Schedule, graceSeconds: number) =>
  'cron' in schedule
    ? CLOCK_SLACK
    : Math.min(Math.max(graceSeconds, schedule.periodSeconds / 10), schedule.periodSeconds / 2) * SECOND;

function faultInCron(cron: string, timeZone: string) {
  // The parser would take a sixth field for seconds, and fill in missing ones.
  if (!/^(@\w+|\S+( \S+){4})$/.test(cron)) return 'must have five fields, such as 0 3 * * *';
  if (/(^|[ ,])H/.test(cron)) return 'H stands for a value that only Jenkins knows: write that value instead';
  if (cron === '@reboot') return 'names no time at which a call is due';
  try {
    nextCronTime(cron, 0, timeZone);
    return undefined;
  } catch (error) {
    return (error as Error).message;
  }
}

export function checkSchedule(schedule: Schedule, accountZone: string): Schedule {
  if (!('cron' in schedule)) return schedule;
  const { cron, timeZone = accountZone } = schedule;
  const fault = faultInCron(cron, timeZone);
  if (fault) throw invalidField('schedule.cron', fault);
  return { timeZone, cron };
}
