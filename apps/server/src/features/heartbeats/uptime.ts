import type { Core } from '../../core.ts';
import { statement, type Db } from '../../db/database.ts';
import { currentDate, dateIn, DAY, SECOND } from '../../outside/clock.ts';

const STAMP_INTERVAL = 5 * SECOND;
const LONGEST_ORDINARY_GAP = 30 * SECOND;
/** Longer than the longest grace time. */
const OUTAGE_MEMORY = 800 * DAY;

const stampUptime = statement(`
  with gap as (
    insert into outages (began_at, ended_at, expires_at, is_start) select seen_at, $1, $3, $4 from uptime where seen_at < $2
  ), covered as (
    delete from outages where is_start and began_at >= $5 and began_at >= $2
  )
  insert into uptime (seen_at) values ($1) on conflict (id) do update set seen_at = greatest(uptime.seen_at, $1)`);

export interface Outage {
  beganAt: number;
  endedAt: number;
}

// Two processes may both have recorded the same one.
const selectOutages = statement<{ beganAt: Date; endedAt: Date }>(`
  select lower(outage) as began_at, upper(outage) as ended_at
  from unnest((select range_agg(tstzrange(began_at, ended_at)) from outages where ended_at > $1)) as outage`);

/** In order, and none overlaps another. */
export const outagesSince = async (db: Db, time: number): Promise<Outage[]> =>
  (await selectOutages(db, new Date(time))).map(({ beganAt, endedAt }) => ({
    beganAt: beganAt.getTime(),
    endedAt: endedAt.getTime(),
  }));

export type Uptime = ReturnType<typeof createUptime>;

/** Records our own outages, so that a job is not blamed for a call which we were not there to take. */
export function createUptime({ db, clock, background }: Pick<Core, 'db' | 'clock' | 'background'>) {
  let timer: unknown;
  // Even a restart of a second can lose a call.
  let wasAway = true;
  let lastStamp: Date | undefined;

  async function stamp() {
    try {
      const now = currentDate(clock);
      await stampUptime(
        db,
        now,
        dateIn(clock, wasAway ? 0 : -LONGEST_ORDINARY_GAP),
        dateIn(clock, OUTAGE_MEMORY),
        !lastStamp,
        lastStamp,
      );
      wasAway = false;
      lastStamp = now;
    } catch (error) {
      wasAway = true;
      throw error;
    }
  }

  return {
    stamp,
    noteLostCall: () => void (wasAway = true),

    async start() {
      await stamp();
      timer = clock.setInterval(() => background.run('recording uptime', stamp()), STAMP_INTERVAL);
    },

    stop: () => clock.clearInterval(timer),
  };
}
