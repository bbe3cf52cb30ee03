import { androidChannels } from '@multipush/contract/devices';
import { z } from 'zod';
import { MINUTE } from '../clock.ts';
import { basicAuth } from '../http/basic-auth.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import { failureByStatus, quote, readJson, unusableReply } from '../http/replies.ts';
import { gone } from '../outcome.ts';
import { fitPayload, type ProviderSender, TTL_SECONDS } from './provider.ts';
import type { PushSettings } from './settings.ts';

const MAX_BYTES = 4000;
const NO_SUCH_DEVICE = 1011;
/** The default class is marketing, which phone makers ration and silence. */
const SYSTEM_MESSAGE = 1;
const BIG_PICTURE = 3;
const SHOWN_PICTURE = /\.(png|jpg)$/;
const LEVELS = { low: -1, normal: 1, high: 2, urgent: 2 };

const Accepted = z.object({ msg_id: z.union([z.string(), z.number()]) });
const Refused = z.object({ error: z.object({ code: z.number(), message: z.string().default('') }) });

export function jpush(settings: PushSettings, { providerHttp, clock }: ProviderAccess): ProviderSender | undefined {
  const { JPUSH_APP_KEY: appKey, JPUSH_MASTER_SECRET: secret, JPUSH_GENERIC_TEXT: genericText } = settings;
  if (!appKey || !secret) return undefined;
  const url = `${settings.JPUSH_URL}/v3/push`;
  const headers = { authorization: basicAuth(appKey, secret) };

  return {
    async send(device, { messageId, alertId, picture = '', ...own }, { priority, signal }) {
      // JPush shows nothing for an empty alert.
      const alert = genericText ? { title: 'Multipush', body: genericText } : { ...own, body: own.body || own.title };
      const notification = fitPayload(alert, MAX_BYTES, ({ title, body }) => ({
        android: {
          title,
          alert: body,
          channel_id: androidChannels[priority],
          priority: LEVELS[priority],
          ...(!genericText && SHOWN_PICTURE.test(picture) && { style: BIG_PICTURE, big_pic_path: picture }),
          extras: { messageId, alertId },
          intent: { url: `multipush://message/${messageId}` },
        },
      }));
      const json = {
        platform: ['android'],
        audience: { registration_id: [device.token] },
        notification,
        options: {
          time_to_live: TTL_SECONDS,
          classification: SYSTEM_MESSAGE,
          third_party_channel: settings.JPUSH_VENDOR_CHANNELS,
        },
      };
      const reply = await providerHttp.request({ url, headers, json, signal });
      if (reply.kind !== 'answered') return reply;

      const accepted = reply.ok && readJson(reply, Accepted);
      if (accepted) return { kind: 'delivered', providerMessageId: String(accepted.msg_id) };
      const error = readJson(reply, Refused)?.error;
      if (!error) return unusableReply('JPush', reply, clock.now());

      const said = quote('JPush', error.code, error.message, [secret, device.token]);
      if (error.code === NO_SUCH_DEVICE) return gone({ code: 'unknown_device', ...said });
      // Its quota is counted by the minute.
      return failureByStatus(reply, said, reply.status === 429 ? MINUTE : undefined);
    },
  };
}
