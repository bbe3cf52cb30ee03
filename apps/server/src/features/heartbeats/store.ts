// Every change to a heartbeat is made here, under its owner's lock and in one transaction with its alert.
import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { NewHeartbeat } from '@multipush/contract/heartbeats';
import { limits } from '@multipush/contract/limits';
import { statement, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { announceChange, announcing } from '../../live/announce.ts';
import type { Parts } from '../../parts.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { fingerprint } from '../../vault.ts';
import { acknowledgeAlertOf, sendNews } from './alerts.ts';
import { recordCall } from './calls.ts';
import { pause, planCheck, takeCall, untoldNews, type News } from './states.ts';
import type { Call, HeartbeatRow } from './tables.ts';

export const heartbeatsOf = (db: Db, userId: string) =>
  db.selectFrom('heartbeats').selectAll().where('userId', '=', userId);

export const findHeartbeat = (db: Db, userId: string, id: string) =>
  heartbeatsOf(db, userId).where('id', '=', id).executeTakeFirstOrThrow(orFail('heartbeat_not_found'));

export const findBySlug = (db: Db, userId: string, slug: string) =>
  heartbeatsOf(db, userId).where('slug', '=', slug).executeTakeFirst();

/** One that has moved to a team keeps the address that it had under its first owner's ping key. */
export const findMovedBySlug = (db: Db, movedFrom: string, slug: string) =>
  db
    .selectFrom('heartbeats')
    .selectAll()
    .where((eb) => eb.and({ movedFrom, slug }))
    .executeTakeFirst();

// The list of ids keeps the planner, which can only guess how many rows it is given, from reading the whole table.
const updateStates = statement(`
  with saved as (
    update heartbeats h set state = n.state, is_alerted = "isAlerted", runs = n.runs, call_count = "callCount",
      last_ping_at = "lastPingAt", expected_at = "expectedAt", due_at = "dueAt"
    from rows($1) as n (id uuid, state text, "isAlerted" boolean, runs jsonb, "callCount" int,
      "lastPingAt" timestamptz, "expectedAt" timestamptz, "dueAt" timestamptz)
    where h.id = any ($2) and h.id = n.id returning user_id
  )
  ${announcing('saved', { type: 'changed', subject: 'alerting' })}`);

/** Tells whether it sent a message, in which case wake the worker once `tx` has committed. */
export async function saveStates(needs: BatchNeeds, tx: Db, changes: { heartbeat: HeartbeatRow; news?: News }[]) {
  const told = changes.flatMap(({ heartbeat, news = untoldNews(heartbeat) }) => (news ? { heartbeat, news } : []));
  const hasSent = told.length > 0 && (await sendNews(needs, tx, told));
  const states = changes.map(({ heartbeat }) => heartbeat);
  await updateStates(
    tx,
    states,
    states.map(({ id }) => id),
  );
  return hasSent;
}

export async function saveCall(needs: BatchNeeds, tx: Db, heartbeat: HeartbeatRow, call: Call) {
  const now = needs.clock.now();
  const news = takeCall(heartbeat, call, now);
  await recordCall(tx, heartbeat, call, new Date(now));
  return saveStates(needs, tx, [{ heartbeat, news }]);
}

/** The driver would write a list of steps as an array rather than as JSON. */
const asJson = (escalate: NewHeartbeat['escalate']) => escalate && JSON.stringify(escalate);

async function requireFreeSlug(tx: Db, userId: string, slug?: string | null, id?: string) {
  const holder = slug && (await findBySlug(tx, userId, slug));
  if (holder && holder.id !== id) throw new ApiError('heartbeat_slug_taken', { field: 'slug' });
}

export async function requireRoom(tx: Db, userId: string, slug?: string | null) {
  const isFull = await heartbeatsOf(tx, userId)
    .offset(limits.heartbeatsPerUser - 1)
    .executeTakeFirst();
  if (isFull) throw new ApiError('too_many_heartbeats');
  await requireFreeSlug(tx, userId, slug);
}

export async function addHeartbeat(
  needs: BatchNeeds & Pick<Parts, 'vault'>,
  tx: Db,
  userId: string,
  typed: NewHeartbeat,
) {
  await requireRoom(tx, userId, typed.slug);

  const key = randomBytes(16).toString('hex');
  const identity = { id: newId(), userId, keyHash: fingerprint(key), sealedKey: needs.vault.seal(key) };
  const heartbeat = await tx
    .insertInto('heartbeats')
    .values({ ...typed, ...identity, escalate: asJson(typed.escalate) })
    .returningAll()
    .executeTakeFirstOrThrow();
  planCheck(heartbeat, needs.clock.now());
  await saveStates(needs, tx, [{ heartbeat }]);
  return heartbeat;
}

/** A new schedule counts from now. One that is down stays so until it calls. */
export async function editHeartbeat(
  needs: BatchNeeds,
  tx: Db,
  { id, userId, schedule }: HeartbeatRow,
  { paused, ...typed }: Partial<NewHeartbeat> & { paused?: boolean },
) {
  await requireFreeSlug(tx, userId, typed.slug, id);
  const heartbeat = await tx
    .updateTable('heartbeats')
    .set({ ...typed, userId, escalate: asJson(typed.escalate) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (!isDeepStrictEqual(heartbeat.schedule, schedule)) heartbeat.expectedAt = null;
  if (paused === false && heartbeat.state === 'paused') heartbeat.state = 'new';
  if (paused) {
    pause(heartbeat);
    await acknowledgeAlertOf(needs.clock, tx, heartbeat);
  }
  planCheck(heartbeat, needs.clock.now());
  await saveStates(needs, tx, [{ heartbeat }]);
  return heartbeat;
}

export async function removeHeartbeat(needs: BatchNeeds, tx: Db, heartbeat: HeartbeatRow) {
  await tx.deleteFrom('heartbeats').where('id', '=', heartbeat.id).execute();
  await announceChange(tx, [heartbeat.userId], 'alerting');
  await sendNews(needs, tx, [{ heartbeat, news: { kind: 'deleted' } }]);
}
