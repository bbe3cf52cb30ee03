import { randomBytes } from 'node:crypto';
import * as routes from '@multipush/contract/heartbeats';
import { limits } from '@multipush/contract/limits';
import { withUserLock, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { announceChange } from '../../live/announce.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';
import { sweepExpired } from '../housekeeping/housekeeping.ts';
import { preferencesOf } from '../sign-in/users.ts';
import { addPings } from './ping.ts';
import { checkSchedule } from './schedule.ts';
import type { HeartbeatRow } from './tables.ts';
import { createUptime } from './uptime.ts';
import { createWatch, heartbeatsOf } from './watch.ts';

/** Gives the part that must be started and stopped with the service. */
export function addHeartbeats(api: Api, parts: Parts) {
  const { db, vault, settings, channels } = parts;
  const uptime = createUptime(parts);
  const watch = createWatch(parts, uptime);
  sweepExpired(parts, 'outages', ['outages']);

  function describe({ sealedKey, keyHash: _hash, userId: _owner, checkAt: _check, ...heartbeat }: HeartbeatRow) {
    return { ...heartbeat, url: `${settings.PUBLIC_URL}/ping/${vault.open(sealedKey)}` };
  }

  async function checked<Typed extends Partial<routes.NewHeartbeat>>(tx: Db, userId: string, typed: Typed) {
    channels.checkTargetNames(typed.channels);
    if (!typed.schedule) return typed;
    return { ...typed, schedule: checkSchedule(typed.schedule, (await preferencesOf(tx, userId)).timeZone) };
  }

  api.on(routes.listHeartbeats, async ({ userId }) => ({
    items: (await heartbeatsOf(db, userId).orderBy('id').execute()).map(describe),
  }));

  api.on(routes.createHeartbeat, async ({ userId, body, tx }) => {
    const key = randomBytes(16).toString('hex');
    const values = {
      ...(await checked(tx, userId, body)),
      id: newId(),
      userId,
      keyHash: fingerprint(key),
      sealedKey: vault.seal(key),
    };
    return withUserLock(tx, userId, async () => {
      const isFull = await heartbeatsOf(tx, userId)
        .offset(limits.heartbeatsPerUser - 1)
        .executeTakeFirst();
      if (isFull) throw new ApiError('too_many_heartbeats');
      const heartbeat = await tx.insertInto('heartbeats').values(values).returningAll().executeTakeFirstOrThrow();
      return describe(await watch.edit(tx, heartbeat, {}));
    });
  });

  api.on(routes.updateHeartbeat, async ({ userId, params, body }) => {
    const changes = await checked(db, userId, body);
    return withUserLock(db, userId, async (tx) => {
      const heartbeat = await heartbeatsOf(tx, userId)
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(orFail('heartbeat_not_found'));
      return describe(await watch.edit(tx, heartbeat, changes));
    });
  });

  api.on(routes.deleteHeartbeat, async ({ userId, params: { id } }) => {
    await db
      .deleteFrom('heartbeats')
      .where((eb) => eb.and({ id, userId }))
      .returning('id')
      .executeTakeFirstOrThrow(orFail('heartbeat_not_found'));
    await announceChange(db, [userId], 'alerting');
  });

  addPings(api, parts, watch, uptime);
  return uptime;
}
