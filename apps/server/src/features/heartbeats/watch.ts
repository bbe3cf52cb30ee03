import type { Updateable } from 'kysely';
import { withUserLock, type Db } from '../../db/database.ts';
import { currentDate, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { announceChange } from '../../live/announce.ts';
import { sendFromServer } from '../../send/batch.ts';
import { preferencesOf } from '../sign-in/users.ts';
import { wordAlert, type Turn } from './alerts.ts';
import { earlinessOf, nextCall } from './schedule.ts';
import type { HeartbeatRow, HeartbeatTables } from './tables.ts';
import type { Uptime } from './uptime.ts';

type Changes = Updateable<HeartbeatTables['heartbeats']>;
type Check = Pick<HeartbeatRow, 'id' | 'userId'> & { checkAt: number };

const UNWATCHED = { expectedAt: null, checkAt: null };

export const heartbeatsOf = (db: Db, userId: string) =>
  db.selectFrom('heartbeats').selectAll().where('userId', '=', userId);

export type Watch = ReturnType<typeof createWatch>;

/** A heartbeat's states. Every change is made under its owner's lock, with its alert in the same transaction. */
export function createWatch(parts: Parts, uptime: Uptime) {
  const { db, clock, jobs, worker } = parts;
  const checks = jobs.queue<Check>('heartbeat-checks');

  /** A call only moves the deadline on, and the check that is already waiting follows it. */
  async function save(tx: Db, heartbeat: HeartbeatRow, changes: Changes) {
    const { id, userId, expectedAt, graceSeconds, checkAt } = { ...heartbeat, ...changes };
    const deadline = expectedAt && new Date(expectedAt.getTime() + graceSeconds * SECOND);
    const needsCheck = deadline && (!checkAt || deadline < checkAt);
    if (needsCheck) await checks.add(tx, [{ data: { id, userId, checkAt: deadline.getTime() }, startAfter: deadline }]);
    await announceChange(tx, [userId], 'alerting');
    return tx
      .updateTable('heartbeats')
      .set({ ...changes, checkAt: needsCheck ? deadline : checkAt })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async function alert(tx: Db, heartbeat: HeartbeatRow, turn: Turn) {
    const draft = wordAlert(heartbeat, turn, await preferencesOf(tx, heartbeat.userId));
    await sendFromServer(parts, tx, heartbeat.userId, draft, { source: heartbeat.name });
  }

  async function check(tx: Db, { id, userId, checkAt }: Check) {
    const heartbeat = await heartbeatsOf(tx, userId)
      .where('id', '=', id)
      .where('checkAt', '=', new Date(checkAt))
      .executeTakeFirst();
    if (!heartbeat?.expectedAt) return;
    const { schedule, graceSeconds } = heartbeat;
    const expectedAt = heartbeat.expectedAt.getTime();
    const deadline = expectedAt + graceSeconds * SECOND;
    if (deadline > clock.now()) return save(tx, heartbeat, { checkAt: null });

    const outage = await tx
      .selectFrom('outages')
      .select('endedAt')
      .where('beganAt', '<', new Date(deadline))
      .where('endedAt', '>', new Date(expectedAt - earlinessOf(schedule, graceSeconds)))
      .orderBy('endedAt', 'desc')
      .executeTakeFirst();
    if (outage)
      return save(tx, heartbeat, {
        checkAt: null,
        expectedAt: nextCall(schedule, expectedAt, outage.endedAt.getTime()),
      });
    return alert(tx, await save(tx, heartbeat, { state: 'silent', ...UNWATCHED }), { to: 'silent' });
  }

  checks.work(
    async (due) => {
      // An outage that has only just ended is not yet on record.
      await uptime.stamp();
      await withUserLock(db, due.userId, (tx) => check(tx, due));
      worker.wake();
    },
    { batchSize: 20, burstWhenBatchFull: true },
  );

  return {
    async hear(tx: Db, heartbeat: HeartbeatRow, turn: Turn) {
      const { state, schedule } = heartbeat;
      const lastPingAt = currentDate(clock);
      if (state === 'paused') {
        await save(tx, heartbeat, { lastPingAt });
        return;
      }

      const watching = turn.to === 'up' ? { expectedAt: nextCall(schedule, clock.now()) } : UNWATCHED;
      const saved = await save(tx, heartbeat, { state: turn.to, lastPingAt, ...watching });
      const wasDown = state === 'silent' || state === 'failed';
      if (wasDown === (turn.to === 'up')) await alert(tx, saved, turn);
    },

    /** A new schedule counts from now. One that is down stays so until it calls. */
    edit(tx: Db, heartbeat: HeartbeatRow, { paused, ...changes }: Changes & { paused?: boolean }) {
      if (paused) return save(tx, heartbeat, { ...changes, state: 'paused', ...UNWATCHED });
      const { schedule = heartbeat.schedule } = changes;
      const state = paused === false && heartbeat.state === 'paused' ? 'new' : heartbeat.state;
      const keepsTime = heartbeat.expectedAt && JSON.stringify(schedule) === JSON.stringify(heartbeat.schedule);
      const startsAfresh = (state === 'new' || state === 'up') && !keepsTime;
      return save(tx, heartbeat, {
        ...changes,
        state,
        ...(startsAfresh && { expectedAt: nextCall(schedule, clock.now()) }),
      });
    },
  };
}
