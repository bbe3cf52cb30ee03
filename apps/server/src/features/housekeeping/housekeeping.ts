import { sql } from 'kysely';
import type { Core } from '../../core.ts';
import { statement } from '../../db/database.ts';
import { BATCH_SIZE, inBatches } from '../../db/in-batches.ts';
import type { Tables } from '../../db/tables.ts';
import { currentDate, dateIn, DAY } from '../../outside/clock.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'jobs'>;

type ExpiringTable = { [Name in keyof Tables]: Tables[Name] extends { expiresAt: Date } ? Name : never }[keyof Tables];

/** Clears rows of these tables once their `expires_at` has passed. */
export function sweepExpired({ db, clock, jobs }: Needs, name: string, tables: ExpiringTable[]) {
  jobs.every('*/10 * * * *', `sweep-${name}`, async () => {
    for (const table of tables.map((tableName) => sql.table(tableName))) {
      await inBatches(async () => {
        const { numAffectedRows } = await sql`
          delete from ${table} where ctid = any (array (
            select ctid from ${table} where expires_at < ${currentDate(clock)} limit ${BATCH_SIZE} for update skip locked
          ))`.execute(db);
        return Number(numAffectedRows);
      });
    }
  });
}

/** Erases messages with their deliveries and attempts. Their inbox entries are the caller's to deal with. */
export const eraseMessages = statement(`
  with erased_deliveries as (delete from deliveries where message_id = any ($1) returning id),
  erased_attempts as (delete from delivery_attempts where delivery_id in (select id from erased_deliveries)),
  erased_events as (delete from alert_events where message_id = any ($1)),
  erased_alerts as (
    delete from alerts where id = any (array (select alert_id from messages where id = any ($1))) and message_id = any ($1))
  delete from messages where id = any ($1)`);

// An answer is kept for a day, for a sender that has yet to fetch it.
const selectErasable = statement<{ id: string }>(`
  select id from messages m
  where deleted_at is not null
    and not exists (select from deliveries where message_id = m.id and (status = 'queued' or due_at is not null))
    and not exists (select from alerts where id = m.alert_id and message_id = m.id and open_until > $1)
    and ((question #>> '{answer, answeredAt}')::timestamptz > $1::timestamptz - interval '1 day') is not true
  limit ${BATCH_SIZE}`);

const COUNTS_KEPT = 10 * DAY;

const forgetCounts = statement(`
  delete from send_counts where ctid = any (array (select ctid from send_counts where quarter < $1 limit ${BATCH_SIZE}))
  returning 1`);

export function scheduleHousekeeping(core: Needs) {
  const { db, clock, jobs } = core;
  sweepExpired(core, 'limits', ['codes', 'allowances', 'idempotencyKeys', 'creations', 'paces', 'tokenRefusals']);

  jobs.every('43 * * * *', 'forget-old-counts', () =>
    inBatches(async () => (await forgetCounts(db, dateIn(clock, -COUNTS_KEPT))).length),
  );

  jobs.every('* * * * *', 'erase-deleted-messages', () =>
    inBatches(async () => {
      const erasable = await selectErasable(db, currentDate(clock));
      await eraseMessages(
        db,
        erasable.map(({ id }) => id),
      );
      return erasable.length;
    }),
  );
}
