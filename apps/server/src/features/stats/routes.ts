import { getStats, type DailyStat } from '@multipush/contract/stats';
import type { Core } from '../../core.ts';
import type { Api } from '../../http/api.ts';
import { dateIn, DAY } from '../../outside/clock.ts';
import { preferencesOf } from '../sign-in/users.ts';

const DAYS = 7;

export function addStats(api: Api, { db, clock }: Pick<Core, 'db' | 'clock'>) {
  api.on(getStats, async ({ userId, query }) => {
    const timeZone = query.timeZone ?? (await preferencesOf(db, userId)).timeZone;
    const quarters = await db
      .selectFrom('sendCounts')
      .select(['quarter', 'sent', 'delivered', 'failed'])
      .where('userId', '=', userId)
      .where('quarter', '>', dateIn(clock, -(DAYS + 1) * DAY))
      .execute();

    // Swedish dates are ISO dates.
    const calendar = new Intl.DateTimeFormat('sv', { timeZone });
    const byDate = Map.groupBy(quarters, ({ quarter }) => calendar.format(quarter));
    const today = Date.parse(calendar.format(clock.now()));
    const days = Array.from({ length: DAYS }, (_, index) => {
      const date = new Date(today - (DAYS - 1 - index) * DAY).toISOString().slice(0, 10);
      return { date, ...addUp(byDate.get(date) ?? []) };
    });

    const { delivered, failed } = addUp(days);
    return { days, successRate: delivered + failed > 0 ? delivered / (delivered + failed) : null };
  });
}

function addUp(counts: Omit<DailyStat, 'date'>[]) {
  const total = (name: 'sent' | 'delivered' | 'failed') => counts.reduce((sum, count) => sum + count[name], 0);
  return { sent: total('sent'), delivered: total('delivered'), failed: total('failed') };
}
