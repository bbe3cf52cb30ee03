// The history of a heartbeat's calls.
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { limits } from '@multipush/contract/limits';
import { clip } from '@multipush/render';
import type { Core } from '../../core.ts';
import { statement, type Db } from '../../db/database.ts';
import { BATCH_SIZE, inBatches } from '../../db/in-batches.ts';
import { orFail } from '../../http/api-error.ts';
import { dateIn, DAY } from '../../outside/clock.ts';
import type { Call, HeartbeatRow } from './tables.ts';

const LAST_LINE = { max: 120, unit: 'characters' } as const;

const callsOf = (db: Db, heartbeatId: string) =>
  db.selectFrom('heartbeatCalls').where('heartbeatId', '=', heartbeatId).orderBy('number', 'desc');

export function recordCall(tx: Db, { id, callCount: number }: HeartbeatRow, call: Call, createdAt: Date) {
  const values = { ...call, number, createdAt };
  return tx
    .insertInto('heartbeatCalls')
    .values({ ...values, heartbeatId: id, slot: number % limits.callsPerHeartbeat })
    .onConflict((conflict) => conflict.columns(['heartbeatId', 'slot']).doUpdateSet(values))
    .execute();
}

export async function listCalls(db: Db, heartbeatId: string) {
  const calls = await callsOf(db, heartbeatId)
    .select(['number', 'createdAt', 'kind', 'exitStatus', 'runId', 'durationMs'])
    .select(sql<string>`split_part(output, chr(10), -1)`.as('lastLine'))
    .execute();
  return calls.map((call) => ({ ...call, lastLine: clip(call.lastLine.trim(), LAST_LINE) }));
}

/** Without a number, that of the latest call. */
export const outputOf = (db: Db, heartbeatId: string, number?: number) =>
  callsOf(db, heartbeatId)
    .select('output')
    .where((eb) => eb.and({ number }))
    .limit(1)
    .executeTakeFirstOrThrow(orFail('call_not_found'));

export const lastFailureOf = (db: Db, heartbeatId: string) =>
  callsOf(db, heartbeatId).select(['exitStatus', 'output']).where('kind', '=', 'failure').limit(1).executeTakeFirst();

const forgetCalls = statement<{ id: string }>(`
  with batch as (select id from heartbeats where id > $1 order by id limit ${BATCH_SIZE}),
  forgotten as (delete from heartbeat_calls where heartbeat_id = any (array (table batch)) and created_at < $2)
  select id from batch order by id`);

export function scheduleCallRetention({ db, clock, jobs, settings }: Pick<Core, 'db' | 'clock' | 'jobs' | 'settings'>) {
  jobs.every('29 3 * * *', 'forget-old-calls', async () => {
    const { RETENTION_DAYS: days } = settings;
    if (!days) return;
    let after: string = NIL;
    await inBatches(async () => {
      const batch = await forgetCalls(db, after, dateIn(clock, -days * DAY));
      after = batch.at(-1)?.id ?? after;
      return batch.length;
    });
  });
}
