import * as routes from '@multipush/contract/devices';
import type { Core } from '../../core.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { announceChange } from '../../live/announce.ts';
import { deleteDevice, startPushes, stopPushes } from './devices.ts';
import { findWebPushDevice, recordShown } from './reports.ts';
import { sendTestPush } from './test-push.ts';

export function addDevices(api: Api, core: Pick<Core, 'db' | 'clock' | 'vault' | 'settings' | 'push'>) {
  const { db, push } = core;

  api.on(routes.listDevices, async ({ userId, deviceId }) => {
    const devices = await db
      .selectFrom('devices')
      .select(['id', 'name', 'platform', 'pushProvider', 'enabled', 'pushObstacle', 'shownTestId', 'lastSeenAt'])
      .where('userId', '=', userId)
      .orderBy('lastSeenAt', 'desc')
      .orderBy('id', 'desc')
      .execute();
    return { items: devices.map((device) => ({ ...device, isCurrent: device.id === deviceId })) };
  });

  api.on(routes.registerPush, ({ body, ...caller }) => {
    if (!push.providers.includes(body.provider)) {
      throw new ApiError('method_unavailable', { message: `this server has no ${body.provider} settings` });
    }
    return startPushes(core, caller, body);
  });

  api.on(routes.unregisterPush, (caller) => stopPushes(db, caller));

  api.on(routes.reportPushObstacle, async ({ body: { obstacle }, ...caller }) => {
    if (obstacle !== 'no_service') return stopPushes(db, caller, obstacle);
    await db.updateTable('devices').set({ pushObstacle: obstacle }).where('id', '=', caller.deviceId).execute();
    return announceChange(db, [caller.userId], 'devices');
  });

  api.on(routes.ringDevice, ({ userId, params }) => sendTestPush(core, userId, params.id));

  api.on(routes.reportShownPushes, ({ body, ...caller }) => recordShown(core, caller, body.items));

  api.on(routes.reportShownWebPush, async ({ body: { reportKey, messageId } }) => {
    const device = await findWebPushDevice(db, reportKey);
    await recordShown(core, device, [{ messageId }]);
  });

  api.on(routes.removeDevice, async ({ userId, params }) => {
    if (!(await deleteDevice(db, userId, params.id))) throw new ApiError('device_not_found');
  });
}
