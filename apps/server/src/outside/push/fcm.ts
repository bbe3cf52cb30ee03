import { ALERT_CATEGORY, androidChannels } from '@multipush/contract/devices';
import { z } from 'zod';
import { MINUTE } from '../clock.ts';
import type { HttpReply } from '../http/http.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { failureByStatus, quote, readJson, retryAfterMs, unusableReply } from '../http/replies.ts';
import { type Failure, gone } from '../outcome.ts';
import { fcmTokens } from './fcm-token.ts';
import { fitPayload, type ProviderSender, TTL_SECONDS } from './provider.ts';
import type { PushSettings } from './settings.ts';

const MAX_BYTES = 4096;

const Accepted = z.object({ name: z.string() });
const Refused = z.object({
  error: z.object({
    status: z.string(),
    message: z.string().default(''),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

export function fcm(settings: PushSettings, access: ProviderAccess): ProviderSender | undefined {
  const account = settings.FCM_SERVICE_ACCOUNT;
  if (!account) return undefined;
  const { providerHttp, clock } = access;
  const url = `${settings.FCM_URL}/v1/projects/${account.project_id}/messages:send`;
  const tokens = fcmTokens(account, settings.FCM_TOKEN_URL ?? account.token_uri, access);

  async function post(json: unknown, signal: AbortSignal, mayRenew = true): Promise<HttpReply | Failure> {
    const token = await tokens.get(signal);
    if (token.kind !== 'token') return token;
    const reply = await providerHttp.request({
      url,
      headers: { authorization: `Bearer ${token.value}` },
      json,
      signal,
    });
    if (reply.kind !== 'answered' || reply.status !== 401 || !mayRenew) return reply;
    tokens.forget(token);
    return post(json, signal, false);
  }

  return {
    async send(device, payload, { priority, badge, signal }) {
      const { messageId, alertId, picture } = payload;
      // expo-notifications draws these fields itself. With a `notification` block, a tap can lose its data.
      const data = fitPayload(payload, MAX_BYTES, ({ title, body }) => ({
        title,
        message: body,
        body: JSON.stringify({ messageId, alertId, picture }),
        channelId: androidChannels[priority],
        categoryId: payload.acknowledge && ALERT_CATEGORY,
        tag: alertId ?? messageId,
        badge: String(badge),
      }));
      const android = { priority: priority === 'low' ? 'NORMAL' : 'HIGH', ttl: `${TTL_SECONDS}s` };
      const reply = await post({ message: { token: device.token, android, data } }, signal);
      if (reply.kind !== 'answered') return reply;

      const accepted = reply.ok && readJson(reply, Accepted);
      if (accepted) return { kind: 'delivered', providerMessageId: accepted.name };
      const error = readJson(reply, Refused)?.error;
      if (!error) return unusableReply('FCM', reply, clock.now());

      const code = error.details.find(({ errorCode }) => errorCode)?.errorCode ?? error.status;
      const said = quote('FCM', code, error.message, [device.token]);
      // A bare 404 may be a wrong project, and INVALID_ARGUMENT our own payload.
      if (code === 'UNREGISTERED') return gone({ code: 'unknown_device', ...said });
      return failureByStatus(
        reply,
        said,
        retryAfterMs(reply, clock.now()) ?? (reply.status === 429 ? MINUTE : undefined),
      );
    },
  };
}
