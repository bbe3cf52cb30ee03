// Reads an expression as Vixie cron does, where cron-parser alone would differ.
import { CronExpressionParser } from 'cron-parser';

const FIELDS = ['minute', 'hour', 'dayOfMonth', 'month', 'dayOfWeek'] as const;
const [DAY, WEEKDAY] = [2, 4];
/** Enough for the 29th of February to fall on any weekday. */
const MAX_ROUNDS = 100;

// The seed keeps an H that was stored before it was refused from moving.
const parse = (fields: string[], currentDate?: number, tz?: string) =>
  CronExpressionParser.parse(fields.join(' '), { currentDate, tz, hashSeed: 'fixed' });

/** The parser refuses a list that names a value twice, as `0,7` does Sunday. */
function withoutRepeats(field: string, index: number) {
  const name = FIELDS[index];
  if (!name || !/^[^,#]+(,[^,#]+)+$/.test(field)) return field;
  const valuesOf = (item: string) => parse(FIELDS.map((each) => (each === name ? item : '*'))).fields[name].values;
  const values = field.split(',').flatMap<number | string>(valuesOf);
  return [...new Set(values.map((value) => (index === WEEKDAY && value === 7 ? 0 : value)))].join();
}

/** The first time after `after` at which cron would run the job. Throws if there is none. */
export function nextCronTime(cron: string, after: number, timeZone?: string) {
  const typed = cron.split(' ');
  const fields = typed.map(withoutRepeats);
  const next = (of: string[], from: number) => parse(of, from, timeZone).next().getTime();

  // Either day field suffices, unless one begins with a star. The parser knows this only of a bare star.
  const days = [typed[DAY], typed[WEEKDAY]];
  if (days.includes('*') || !days.some((day) => day?.startsWith('*'))) return next(fields, after);

  for (let round = 0, from = after; round < MAX_ROUNDS; round++) {
    const [byDay, byWeekday] = [next(fields.with(WEEKDAY, '*'), from), next(fields.with(DAY, '*'), from)];
    if (byDay === byWeekday) return byDay;
    from = Math.max(byDay, byWeekday) - 1;
  }
  throw new Error('its day never falls on its weekday');
}
