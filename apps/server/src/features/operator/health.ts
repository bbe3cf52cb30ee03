import type { Health, HealthPeriod, HealthSpan } from '@multipush/contract/operator';
import type { Core } from '../../core.ts';
import { statement } from '../../db/database.ts';
import { longestWait } from '../../delivery/queue.ts';
import type { Unsent } from '../../http/api.ts';
import { currentDate, currentTime, dateIn, DAY, HOUR } from '../../outside/clock.ts';

type Needs = Pick<Core, 'db' | 'clock'>;

const SAMPLES_KEPT = 8 * DAY;
const SPANS = { day: { count: 24, hours: 1 }, week: { count: 28, hours: 6 } };

// Each count reads one partial index, and so nothing that has ended.
const MEASURES = `
  (select count(*) from deliveries where due_at is not null and cause <> 'broadcast' and status <> 'failed')
    + (select count(*) from deliveries where due_at is not null and cause = 'broadcast')
    + (select count(*) from deliveries where position is not null and waits_for = 'earlier') as queued,
  pg_database_size(current_database()) as database_bytes`;

const measure = statement<Pick<Health, 'queued' | 'databaseBytes'>>(`select ${MEASURES}`);

const storeSample = statement(`
  insert into health_samples as s (hour, queued, database_bytes, expires_at)
  select date_trunc('hour', $1::timestamptz, 'UTC'), ${MEASURES}, $2
  on conflict (hour) do update set
    queued = greatest(s.queued, excluded.queued), database_bytes = greatest(s.database_bytes, excluded.database_bytes)`);

export const sampleHealth = ({ db, clock }: Needs) => storeSample(db, currentDate(clock), dateIn(clock, SAMPLES_KEPT));

const selectPeriods = statement<Unsent<HealthPeriod>>(`
  select starts_at, coalesce(delivered, 0) as delivered, coalesce(failed, 0) as failed, queued, database_bytes
  from generate_series($1::timestamptz, $2, $3::interval) as starts_at
  left join (
    select date_bin($3, quarter, $1) as starts_at,
      sum(delivered - silenced) as delivered, sum(failed - superseded) as failed
    from send_counts where quarter >= $1 group by 1
  ) as counts using (starts_at)
  left join (
    select date_bin($3, hour, $1) as starts_at, max(queued) as queued, max(database_bytes) as database_bytes
    from health_samples group by 1
  ) as samples using (starts_at)
  order by 1`);

// Failures are indexed by user and not by time. Each user's count says how far back to read.
const selectFailures = statement<Health['failures'][number]>(`
  select channel, count(*) from (
    select user_id, sum(failed - superseded) as failed from send_counts
    where quarter >= $1 group by 1 having sum(failed - superseded) > 0
  ) as counted, lateral (
    select channel from deliveries
    where user_id = counted.user_id and status = 'failed' and created_at >= $1 and cause <> 'broadcast' and not is_notice
      and is_superseded(status, error) is not true
    order by message_id desc limit counted.failed
  ) as failure
  group by 1 order by 2 desc, 1`);

export async function describeHealth({ db, clock }: Needs, span: HealthSpan): Promise<Unsent<Health>> {
  const { count, hours } = SPANS[span];
  const step = hours * HOUR;
  const start = new Date((Math.floor(clock.now() / step) - count + 1) * step);
  const [current] = await measure(db);
  return {
    queued: current?.queued ?? 0,
    databaseBytes: current?.databaseBytes ?? 0,
    longestWaitSeconds: await longestWait(db, currentTime(clock)),
    periods: await selectPeriods(db, start, currentDate(clock), `${hours} hours`),
    failures: await selectFailures(db, start),
  };
}
