import { ALERT_CATEGORY } from '@multipush/contract/devices';
import type { Priority } from '@multipush/contract/message';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { type Clock, currentDate, MINUTE, SECOND } from '../clock.ts';
import { createConnector } from '../http/connector.ts';
import type { ProxySettings } from '../http/proxy.ts';
import { isTemporary, providerText, quote, readJson, unusableReply } from '../http/replies.ts';
import { openRouter } from '../http/routes.ts';
import { gone, rejected, retry } from '../outcome.ts';
import { tokenCache } from '../token-cache.ts';
import { apnsConnection } from './apns-connection.ts';
import { fitPayload, type ProviderSender, TTL_SECONDS } from './provider.ts';
import type { PushDevice } from './push-sender.ts';
import type { PushSettings } from './settings.ts';

const MAX_BYTES = 4096;
/** Apple wants a new token after 20 to 60 minutes. It counts by connection, so processes need not share one. */
const TOKEN_LIFE = 45 * MINUTE;

const LEVELS: Record<Priority, { priority: number; interruption: string; sound?: string }> = {
  low: { priority: 5, interruption: 'passive' },
  normal: { priority: 10, interruption: 'active', sound: 'default' },
  high: { priority: 10, interruption: 'time-sensitive', sound: 'default' },
  urgent: { priority: 10, interruption: 'time-sensitive', sound: 'default' },
};

const Refused = z.object({ reason: z.string(), timestamp: z.number().optional() });

export function apns(settings: PushSettings, clock: Clock, proxy?: ProxySettings): ProviderSender | undefined {
  const { APNS_KEY: key, APNS_KEY_ID: kid, APNS_TEAM_ID: iss, APNS_BUNDLE_ID: topic } = settings;
  if (!key || !topic) return undefined;
  const connector = createConnector(openRouter(), proxy, { http2: true });
  const connections = {
    production: apnsConnection(settings.APNS_URL, connector),
    sandbox: apnsConnection(settings.APNS_SANDBOX_URL, connector),
  };
  const tokens = tokenCache(clock, async () => {
    const jwt = new SignJWT({ iss }).setProtectedHeader({ alg: 'ES256', kid }).setIssuedAt(currentDate(clock));
    return { kind: 'token', value: await jwt.sign(key), renewAt: clock.now() + TOKEN_LIFE };
  });

  return {
    async send(device, payload, { priority, badge, signal }) {
      const token = await tokens.get(signal);
      if (token.kind !== 'token') return token;
      const level = LEVELS[priority];
      const { messageId, alertId, picture } = payload;
      const category = payload.acknowledge && ALERT_CATEGORY;
      const headers = {
        authorization: `bearer ${token.value}`,
        'apns-topic': topic,
        'apns-push-type': 'alert',
        'apns-priority': level.priority,
        'apns-expiration': Math.floor(clock.now() / SECOND) + TTL_SECONDS,
        'apns-collapse-id': alertId ?? messageId,
      };
      const notification = fitPayload(payload, MAX_BYTES, (alert) => ({
        aps: {
          alert,
          badge,
          category,
          sound: level.sound,
          'interruption-level': level.interruption,
          // It has iOS run the app's extension, which fetches the picture.
          'mutable-content': picture ? 1 : undefined,
        },
        picture,
        // expo-notifications hands the app this object and nothing else.
        body: { messageId, alertId },
      }));
      const connection = connections[device.environment];
      const path = `/3/device/${encodeURIComponent(device.token)}`;
      const reply = await connection.post({ path, headers, body: JSON.stringify(notification), signal });
      if (reply.kind !== 'answered') return reply;

      const id = reply.headers['apns-id'];
      if (reply.ok && typeof id === 'string') return { kind: 'delivered', providerMessageId: id };
      const refused = readJson(reply, Refused);
      if (!refused) return unusableReply('APNs', reply, clock.now());

      const reason = providerText(refused.reason, [token.value, device.token]);
      if (reason === 'ExpiredProviderToken') tokens.forget(token);
      else if (reason === 'UnrelatedKeyIdInToken' || reason === 'IdleTimeout') connection.close();
      else if (!isTemporary(reply)) return lastingFailure({ ...refused, reason }, device);
      return retry({ code: reply.status === 429 ? 'throttled' : 'provider_busy', ...quote('APNs', reason) });
    },
    close() {
      for (const connection of Object.values(connections)) connection.close();
    },
  };
}

function lastingFailure({ reason, timestamp = Infinity }: z.infer<typeof Refused>, device: PushDevice) {
  const said = quote('APNs', reason);
  if (reason === 'BadDeviceToken') return gone({ code: 'unknown_device', ...said });
  if (reason !== 'Unregistered' && reason !== 'ExpiredToken') {
    return rejected({ code: 'setting_refused', setting: 'APNS_*', ...said });
  }
  // Apple may not yet have seen a registration that is newer than its refusal.
  return (device.registeredAt.getTime() > timestamp ? retry : gone)({ code: 'unknown_device', ...said });
}
