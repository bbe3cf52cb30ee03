import { CronExpressionParser } from 'cron-parser';
import type { Schedule } from '@multipush/contract/heartbeats';
import { invalidField } from '../../http/api-error.ts';
import { SECOND } from '../../outside/clock.ts';

/** A machine whose clock is this far ahead calls just before its minute, and that call is the one expected. */
const CLOCK_SLACK = 20 * SECOND;

/** The first call that is due after `after`, for a job that called, or was due to, at `last`. */
export function nextCall(schedule: Schedule, last: number, after = last) {
  if ('cron' in schedule) {
    const currentDate = Math.max(last + CLOCK_SLACK, after);
    return CronExpressionParser.parse(schedule.cron, { currentDate, tz: schedule.timeZone }).next().toDate();
  }
  const period = schedule.periodSeconds * SECOND;
  return new Date(last + period * (Math.floor((after - last) / period) + 1));
}

/** How long before it is due a healthy job might call. */
export const earlinessOf = (schedule: Schedule, graceSeconds: number) =>
  'cron' in schedule ? CLOCK_SLACK : Math.max(graceSeconds, schedule.periodSeconds / 10) * SECOND;

export function checkSchedule(schedule: Schedule, timeZone: string): Schedule {
  if (!('cron' in schedule)) return schedule;
  const zoned = { timeZone, ...schedule };
  // The parser would take a sixth field for seconds, and fill in missing ones.
  if (!/^(@\w+|\S+( \S+){4})$/.test(zoned.cron))
    throw invalidField('schedule.cron', 'must have five fields, such as 0 3 * * *');
  try {
    nextCall(zoned, 0);
  } catch (error) {
    throw invalidField('schedule.cron', (error as Error).message);
  }
  return zoned;
}
