import { PushProvider } from '@multipush/contract/devices';
import type { Db } from '@multipush/server/db/database';
import { announce } from '@multipush/server/live/announce';
import { delivered } from '@multipush/server/outside/outcome';
import type { PushPayload, PushSender } from '@multipush/server/outside/push/push-sender';

export interface LocalPush {
  userId: string;
  deviceId: string;
  token: string;
  payload: PushPayload;
}

/** Records each push and hands it to the app over the live connection, where the app's dev entry shows it. */
export function localPush(db: () => Db, record: (push: LocalPush) => void): PushSender {
  return {
    providers: PushProvider.options,
    async send({ id: deviceId, userId, token }, payload) {
      record({ userId, deviceId, token, payload });
      await announce(db(), [userId], { type: 'push', deviceId, token, payload });
      return delivered;
    },
  };
}
