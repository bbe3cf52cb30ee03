import type { Core } from '../core.ts';
import { invalidField, orFail } from '../http/api-error.ts';
import { DAY, HOUR, MINUTE, SECOND } from '../outside/clock.ts';
import { fingerprint } from '../vault.ts';

const SPAN = /(\d+(?:\.\d+)?)\s*(d(?:ays?)?|h(?:ours?)?|m(?:in(?:ute)?s?)?|s(?:ec(?:ond)?s?)?)\s*/g;
const UNITS: Partial<Record<string, number>> = { d: DAY, h: HOUR, m: MINUTE, s: SECOND };
const LONGEST_DELAY = 100;

/** As in `30m`, `1h30m` or `2 days`. */
function readDuration(text: string) {
  if (text.replace(SPAN, '')) return undefined;
  return text
    .matchAll(SPAN)
    .reduce((sum, [, count, unit = '']) => sum + Number(count) * (UNITS[unit.charAt(0)] ?? 0), 0);
}

/** In minutes. */
function offsetOf(timeZone: string, time: number) {
  const written = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(time);
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(written) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** As in `tomorrow, 10am`. All of the text must be understood, or the message would go out at some other time. */
async function readWords(text: string, now: number, timeZone: string) {
  const { parse } = await import('chrono-node/en');
  const timezone = offsetOf(timeZone, now);
  const [found] = parse(text, { instant: new Date(now), timezone }, { forwardDate: true });
  if (!found || !/^(\s|at|on)*$/.test(text.replace(found.text, ''))) return undefined;
  const time = found.date().getTime();
  // The clocks may change before then.
  return found.start.isCertain('timezoneOffset') ? time : time + (timezone - offsetOf(timeZone, time)) * MINUTE;
}

async function timeZoneOf(db: Core['db'], token: string) {
  const { timeZone } = await db
    .selectFrom('sendTokens')
    .innerJoin('users', 'users.id', 'userId')
    .select('timeZone')
    .where('tokenHash', '=', fingerprint(token.trim()))
    .executeTakeFirstOrThrow(orFail('invalid_token'));
  return timeZone;
}

/** Takes a duration, a Unix time, or a time in words, which is on the clock of the message's reader. */
export async function readDelay({ db, clock }: Pick<Core, 'db' | 'clock'>, given: string, token = '') {
  const text = given.trim().slice(0, LONGEST_DELAY).toLowerCase();
  const duration = readDuration(text);
  if (duration !== undefined) return { delaySeconds: Math.ceil(duration / SECOND) };

  const time = /^\d{1,12}$/.test(text)
    ? Number(text) * SECOND
    : await readWords(text, clock.now(), await timeZoneOf(db, token));
  if (time === undefined) throw invalidField('delay', 'must be like 30m, 2 days, "tomorrow, 10am" or a Unix time');
  return { sendAt: new Date(time).toISOString() };
}
