import { DateTime } from 'luxon';
import { getAlertStats, type AlertStats } from '@multipush/contract/rota';
import type { Core } from '../../core.ts';
import { jsonStatement } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { preferencesOf } from '../sign-in/users.ts';

const WEEKS = 8;

const medianUntil = (time: string) =>
  `(select percentile_cont(0.5) within group (order by date_part('epoch', ${time} - fired_at)) from firing)`;

// $2 holds the start of each week.
const selectStats = jsonStatement<Omit<AlertStats, 'weeks'> & { byWeek: Partial<Record<number, number>> | null }>(
  `select
    (select json_object_agg(week, alerts) from (
      select width_bucket(fired_at, $2) - 1 as week, count(*) as alerts from firing group by 1) as weeks) as "byWeek",
    ${medianUntil('acknowledged_at')} as "timeToAcknowledge",
    ${medianUntil('resolved_at')} as "timeToResolve",
    array (
      select json_build_object('key', a.key, 'title', m.title, 'messageId', a.message_id, 'alerts', top.alerts)
      from (
        select alert_id, count(*) as alerts, max(message_id)::uuid as message_id from firing
        group by 1 order by 2 desc, max(fired_at) desc limit 5
      ) as top join alerts a on a.id = top.alert_id join messages m on m.id = top.message_id
      order by top.alerts desc, m.id desc) as noisiest`,
  `event as (
    select e.*, count(*) filter (where kind = 'fired') over (partition by alert_id order by e.id) as firing
    from alerts a join alert_events e on alert_id = a.id
    where a.user_id = $1 and is_tracked and created_at >= ($2::timestamptz[])[1]
  ), firing as (
    select alert_id, min(created_at) as fired_at, min(message_id::text) filter (where kind = 'fired') as message_id,
      min(created_at) filter (where kind in ('acknowledged', 'snoozed')) as acknowledged_at,
      min(created_at) filter (where kind = 'resolved') as resolved_at
    from event where firing > 0 group by alert_id, firing
  )`,
);

export function addAlertStats(api: Api, { db, clock }: Pick<Core, 'db' | 'clock'>) {
  api.on(getAlertStats, async ({ userId, query }) => {
    const zone = query.timeZone ?? (await preferencesOf(db, userId)).timeZone;
    const thisWeek = DateTime.fromMillis(clock.now(), { zone }).startOf('week');
    const starts = Array.from({ length: WEEKS }, (_, index) => thisWeek.minus({ weeks: WEEKS - 1 - index }));
    const [stats] = await selectStats(
      db,
      userId,
      starts.map((start) => start.toJSDate()),
    );
    const { byWeek, timeToAcknowledge = null, timeToResolve = null, noisiest = [] } = stats ?? {};
    const weeks = starts.map((start, index) => ({ date: start.toFormat('yyyy-MM-dd'), alerts: byWeek?.[index] ?? 0 }));
    return { weeks, timeToAcknowledge, timeToResolve, noisiest };
  });
}
