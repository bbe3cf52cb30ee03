import * as routes from '@multipush/contract/devices';
import type { Core } from '../../core.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { deleteDevice, startPushes, stopPushes } from './devices.ts';

export function addDevices(api: Api, core: Core) {
  const { db, push } = core;

  api.on(routes.listDevices, async ({ userId, deviceId }) => {
    const devices = await db
      .selectFrom('devices')
      .select(['id', 'name', 'platform', 'pushProvider', 'enabled', 'lastSeenAt'])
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

  api.on(routes.removeDevice, async ({ userId, params }) => {
    if (!(await deleteDevice(db, userId, params.id))) throw new ApiError('device_not_found');
  });
}
