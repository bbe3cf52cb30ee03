import { inTransaction, statement, type Db } from '../db/database.ts';
import { announcing } from '../live/announce.ts';
import { byDeliveryId } from './claim.ts';
import type { DeliveryQueue, DueDelivery } from './queue.ts';
import type { Verdict } from './verdict.ts';

export interface Finished {
  jobId?: string;
  verdicts: Verdict[];
}

// Matching on the claim makes a late result, from an attempt that has been replaced, change nothing.
// PostgreSQL runs `announced` only if it is read, hence the join, which gives one row of nulls when nothing is left to do.
const applyVerdicts = statement<Required<DueDelivery> & Pick<Verdict, 'needsFollowUp'>>(`
  with recorded as (
    update deliveries d set
      status = v.status, attempts = v.attempts, error = v.error, note = v.note, next_attempt_at = v."nextAttemptAt",
      provider_message_id = v."providerMessageId", pushed_devices = v."pushedDevices",
      is_paced = v."isPaced" is true, turn = turn + 1, updated_at = $2
    from jsonb_to_recordset($1) as v (
      "deliveryId" uuid, claim int, status text, attempts int, error jsonb, note jsonb, "nextAttemptAt" timestamptz,
      "providerMessageId" text, "pushedDevices" uuid[], "startedAt" timestamptz, "durationMs" bigint,
      "attemptError" jsonb, "isPaced" boolean, "needsFollowUp" boolean)
    where d.id = v."deliveryId" and d.claim = v.claim
    returning d.*, v."startedAt", v."durationMs", v."attemptError", v."needsFollowUp"
  ), recovered as (
    delete from failing_targets f using recorded r
    where f.target_id = coalesce(r.target_id, r.user_id) and r.status = 'delivered'
      and (r.channel <> 'app' or r.pushed_devices is not null)
  ), history as (
    insert into delivery_attempts (delivery_id, claim, started_at, duration_ms, error)
    select id, claim, "startedAt", "durationMs", "attemptError" from recorded where "startedAt" is not null
  ), announced as materialized (
    ${announcing("recorded where cause <> 'broadcast'", { type: 'changed', subject: 'deliveries' })}
  )
  select id, user_id, target_id, turn, cause, next_attempt_at, is_paced, "needsFollowUp"
  from (select count(*) from announced) as always left join recorded on next_attempt_at is not null or "needsFollowUp"`);

/** Results, their retries and the end of their jobs commit together. */
export function recordResults(db: Db, queue: DeliveryQueue, finished: Finished[], now: Date) {
  const verdicts = finished.flatMap((each) => each.verdicts).toSorted(byDeliveryId);
  const jobIds = finished.flatMap(({ jobId }) => jobId ?? []);

  async function write(tx: Db) {
    const unfinished = await applyVerdicts(tx, JSON.stringify(verdicts), now.toISOString());
    await queue.finish(tx, jobIds);
    await queue.add(
      tx,
      unfinished.filter(({ nextAttemptAt }) => nextAttemptAt),
    );
    await queue.followUpFailures(
      tx,
      unfinished.filter(({ needsFollowUp }) => needsFollowUp).map(({ id }) => id),
    );
  }

  const touchesJobs = jobIds.length > 0 || verdicts.some((verdict) => verdict.nextAttemptAt ?? verdict.needsFollowUp);
  return touchesJobs ? inTransaction(db, write) : write(db);
}
