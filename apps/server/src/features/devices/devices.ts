import { sql } from 'kysely';
import type { NewDevice, PushObstacle, PushRegistration } from '@multipush/contract/devices';
import { limits } from '@multipush/contract/limits';
import type { Core } from '../../core.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import type { SignedIn } from '../../http/api.ts';
import { currentDate } from '../../outside/clock.ts';
import { pushHashOf } from '../../outside/push/push-sender.ts';
import { storedWebPushKeys } from './web-push-keys.ts';

type PushNeeds = Pick<Core, 'db' | 'clock' | 'vault' | 'settings'>;

const WITHOUT_PUSH = { pushProvider: null, pushHash: null, sealedPush: null, pushRegisteredAt: null, enabled: true };

/** Two browsers or phones of one make describe themselves alike, so the second is "Pixel 9 (2)". */
async function distinctName(db: Db, userId: string, name: string) {
  const others = await db.selectFrom('devices').select('name').where('userId', '=', userId).execute();
  const taken = new Set(others.map((device) => device.name));
  let distinct = name;
  for (let number = 2; taken.has(distinct); number += 1) distinct = `${name} (${number})`;
  return distinct;
}

/** Past the cap, the sign-in that would be missed least makes room: one that does not ring, and has long been idle. */
export async function addDevice(
  core: PushNeeds & Pick<Core, 'push'>,
  userId: string,
  { name, platform, push }: NewDevice,
) {
  const deviceId = newId();
  const now = currentDate(core.clock);
  await withUserLock(core.db, userId, async (db) => {
    const surplus = db
      .selectFrom('devices')
      .select('id')
      .where('userId', '=', userId)
      .orderBy(sql`push_hash is not null and enabled`, 'desc')
      .orderBy('lastSeenAt', 'desc')
      .offset(limits.devicesPerUser - 1);
    await db.deleteFrom('devices').where('id', 'in', surplus).execute();
    await db
      .insertInto('devices')
      .values({
        id: deviceId,
        userId,
        name: await distinctName(db, userId, name),
        platform,
        refreshedAt: now,
        lastSeenAt: now,
      })
      .execute();
  });
  if (push && core.push.providers.includes(push.provider)) await startPushes(core, { userId, deviceId }, push);
  return deviceId;
}

export async function startPushes(
  { db, clock, vault, settings }: PushNeeds,
  { userId, deviceId }: SignedIn,
  push: PushRegistration,
) {
  const pushHash = pushHashOf(push);
  const holder = await db
    .selectFrom('devices')
    .select(['userId', 'id as deviceId'])
    .where('pushHash', '=', pushHash)
    .where('id', '<>', deviceId)
    .executeTakeFirst();
  if (holder) await stopPushes(db, holder);

  const usesStoredKeys = push.provider === 'webpush' && !settings.push.WEB_PUSH_PUBLIC_KEY;
  const webPushKeys = usesStoredKeys ? await storedWebPushKeys({ db, vault }) : undefined;
  const registered = {
    pushProvider: push.provider,
    pushHash,
    sealedPush: vault.seal({ ...push, webPushKeys }),
    pushObstacle: null,
    pushRegisteredAt: currentDate(clock),
    enabled: true,
  };
  await withUserLock(db, userId, (tx) =>
    tx.updateTable('devices').set(registered).where('id', '=', deviceId).execute(),
  );
}

export async function stopPushes(db: Db, { userId, deviceId }: SignedIn, pushObstacle: PushObstacle | null = null) {
  await withUserLock(db, userId, (tx) =>
    tx
      .updateTable('devices')
      .set({ ...WITHOUT_PUSH, pushObstacle })
      .where('id', '=', deviceId)
      .execute(),
  );
}

/** Ends the device's sign-in, pushes and live connections. Gives nothing if the user has no such device. */
export const deleteDevice = (db: Db, userId: string, deviceId: string) =>
  withUserLock(db, userId, (tx) =>
    tx.deleteFrom('devices').where('userId', '=', userId).where('id', '=', deviceId).returning('id').executeTakeFirst(),
  );
