import { getStats } from '@multipush/contract/stats';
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
      .select(['quarter', 'sent', 'delivered', 'failed', 'silenced', 'superseded'])
      .where('userId', '=', userId)
      .where('quarter', '>', dateIn(clock, -(DAYS + 1) * DAY))
      .execute();

    // Swedish dates are ISO dates.
    const calendar = new Intl.DateTimeFormat('sv', { timeZone });
    const byDate = Map.groupBy(quarters, ({ quarter }) => calendar.format(quarter));
    const today = Date.parse(calendar.format(clock.now()));
    const dates = Array.from({ length: DAYS }, (_, index) =>
      new Date(today - (DAYS - 1 - index) * DAY).toISOString().slice(0, 10),
    );
    const days = dates.map((date) => {
      const { sent, delivered, failed } = addUp(byDate.get(date) ?? []);
      return { date, sent, delivered, failed };
    });

    const { delivered, failed, silenced, superseded } = addUp(dates.flatMap((date) => byDate.get(date) ?? []));
    return {
      days,
      silenced,
      superseded,
      successRate: delivered + failed > 0 ? delivered / (delivered + failed) : null,
    };
  });
}

type Counts = Record<'sent' | 'delivered' | 'failed' | 'silenced' | 'superseded', number>;

/** As stored, the silenced are among the delivered, and the superseded among the failed. */
function addUp(counts: Counts[]): Counts {
  const total = (name: keyof Counts) => counts.reduce((sum, count) => sum + count[name], 0);
  const [silenced, superseded] = [total('silenced'), total('superseded')];
  return {
    sent: total('sent'),
    delivered: total('delivered') - silenced,
    failed: total('failed') - superseded,
    silenced,
    superseded,
  };
}
