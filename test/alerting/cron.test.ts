import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextCronTime } from '@multipush/server/features/heartbeats/cron';
import { DAY, HOUR, MINUTE } from '@multipush/server/outside/clock';

const range = (from, to, step = 1) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, n) => from + n * step);

/** A list as it is written, with the values that it stands for. Its items may overlap. */
function field(min, max, maxNamed = max) {
  const [value, step] = [fc.integer({ min, max: maxNamed }), fc.integer({ min: 2, max: 4 })];
  const item = fc.oneof(
    fc.constant({ text: '*', values: range(min, max) }),
    step.map((by) => ({ text: `*/${by}`, values: range(min, max, by) })),
    value.map((only) => ({ text: `${only}`, values: [only] })),
    fc.tuple(value, value).map((ends) => {
      const [from, to] = ends.toSorted((a, b) => a - b);
      return { text: `${from}-${to}`, values: range(from, to) };
    }),
  );
  return fc.array(item, { minLength: 1, maxLength: 2 }).map((items) => ({
    text: items.map(({ text }) => text).join(),
    values: items.flatMap(({ values }) => values),
  }));
}

function nextByCrontabRules([minute, hour, day, month, weekday], after) {
  for (let midnight = after - (after % DAY); ; midnight += DAY) {
    const date = new Date(midnight);
    const matches = [
      day.values.includes(date.getUTCDate()),
      weekday.values.some((each) => each % 7 === date.getUTCDay()),
    ];
    const needsBoth = day.text.startsWith('*') || weekday.text.startsWith('*');
    if (!month.values.includes(date.getUTCMonth() + 1) || !matches[needsBoth ? 'every' : 'some'](Boolean)) continue;
    const times = hour.values.flatMap((h) => minute.values.map((m) => midnight + h * HOUR + m * MINUTE));
    const first = Math.min(...times.filter((time) => time > after));
    if (first < Infinity) return first;
  }
}

test('any expression is next due when the rules of crontab(5) say', async () => {
  const fields = fc.tuple(field(0, 59), field(0, 23), field(1, 31, 29), field(1, 12), field(0, 7));
  const time = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  const agrees = fc.property(fields, time, (expression, after) => {
    const cron = expression.map(({ text }) => text).join(' ');
    expect(nextCronTime(cron, after, 'UTC'), cron).toBe(nextByCrontabRules(expression, after));
  });
  await fc.assert(agrees, { seed: 1, numRuns: 200 });
});
