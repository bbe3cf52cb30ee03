import * as routes from '@multipush/contract/heartbeats';
import { withUserLock, type Db } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { preferencesOf } from '../sign-in/users.ts';
import { checkTargets } from '../targets/readiness.ts';
import { maySeeSecrets } from '../teams/acting.ts';
import { listCalls, outputOf } from './calls.ts';
import { pingKeyOf } from './ping-key.ts';
import { checkSchedule } from './schedule.ts';
import { watchedRunOf } from './states.ts';
import { addHeartbeat, editHeartbeat, findHeartbeat, heartbeatsOf, removeHeartbeat } from './store.ts';
import type { HeartbeatRow } from './tables.ts';

export function addHeartbeatRoutes(api: Api, needs: BatchNeeds & Pick<Parts, 'db' | 'vault' | 'worker'>) {
  const { db, vault, settings, worker } = needs;
  const urlOf = (key: string) => `${settings.PUBLIC_URL}/ping/${key}`;

  function describe(heartbeat: HeartbeatRow) {
    const { id, name, slug, schedule, graceSeconds, state, lastPingAt, expectedAt, sealedKey } = heartbeat;
    const { channels, priority, fallback, escalate, mustAcknowledge } = heartbeat;
    const routing = { channels, priority, fallback, escalate, mustAcknowledge };
    const run = watchedRunOf(heartbeat);
    const times = {
      lastPingAt,
      runningSince: run ? new Date(run.startedAt) : null,
      expectedAt: routes.isDown(state) ? null : expectedAt,
    };
    return { id, name, slug, schedule, graceSeconds, ...routing, url: urlOf(vault.open(sealedKey)), state, ...times };
  }

  const describeSaved = async (tx: Db, heartbeat: HeartbeatRow) => ({
    ...describe(heartbeat),
    warnings: await checkTargets(needs, tx, heartbeat.userId, heartbeat),
  });

  async function checked<Typed extends Partial<routes.NewHeartbeat>>(tx: Db, userId: string, typed: Typed) {
    if (!typed.schedule) return typed;
    return { ...typed, schedule: checkSchedule(typed.schedule, (await preferencesOf(tx, userId)).timeZone) };
  }

  api.on(routes.listHeartbeats, async (caller) => {
    const items = (await heartbeatsOf(db, caller.userId).orderBy('id').execute()).map(describe);
    return { items: maySeeSecrets(caller) ? items : items.map((item) => ({ ...item, url: '' })) };
  });

  api.on(routes.createHeartbeat, ({ userId, body, tx }) =>
    withUserLock(tx, userId, async () =>
      describeSaved(tx, await addHeartbeat(needs, tx, userId, await checked(tx, userId, body))),
    ),
  );

  api.on(routes.updateHeartbeat, ({ userId, params, body }) =>
    withUserLock(db, userId, async (tx) => {
      const heartbeat = await findHeartbeat(tx, userId, params.id);
      return describeSaved(tx, await editHeartbeat(needs, tx, heartbeat, await checked(tx, userId, body)));
    }),
  );

  api.on(routes.deleteHeartbeat, async ({ userId, params }) => {
    await withUserLock(db, userId, async (tx) =>
      removeHeartbeat(needs, tx, await findHeartbeat(tx, userId, params.id)),
    );
    worker.wake();
  });

  api.on(routes.listCalls, async ({ userId, params }) => {
    const { id } = await findHeartbeat(db, userId, params.id);
    return { items: await listCalls(db, id) };
  });

  api.on(routes.getCallOutput, async ({ userId, params, query }) => {
    const { id } = await findHeartbeat(db, userId, params.id);
    return outputOf(db, id, query.call);
  });

  const withUrl = (key: string) => ({ key, url: urlOf(key) });
  api.on(routes.getPingKey, async ({ userId }) => withUrl(await pingKeyOf(needs, userId)));
  api.on(routes.regeneratePingKey, async ({ userId }) => withUrl(await pingKeyOf(needs, userId, { renew: true })));
}
