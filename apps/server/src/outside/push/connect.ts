import { PushProvider } from '@multipush/contract/devices';
import type { Http } from '../http/http.ts';
import type { ProviderAccess } from '../http/provider-http.ts';
import type { ProxySettings } from '../http/proxy.ts';
import { rejected } from '../outcome.ts';
import { apns } from './apns.ts';
import { fcm } from './fcm.ts';
import { jpush } from './jpush.ts';
import type { PushSender } from './push-sender.ts';
import type { PushSettings } from './settings.ts';
import { webPush } from './web-push.ts';

export function connectPush(
  settings: PushSettings,
  access: ProviderAccess & { http: Http; publicUrl: string; proxy?: ProxySettings },
): PushSender {
  const senders = {
    apns: apns(settings, access.clock, access.proxy),
    fcm: fcm(settings, access),
    webpush: webPush(settings, access),
    jpush: jpush(settings, access),
  };
  return {
    providers: PushProvider.options.filter((provider) => senders[provider]),
    send: async (device, payload, options) =>
      senders[device.provider]?.send(device, payload, options) ??
      rejected({ code: 'channel_unavailable', provider: device.provider }),
    close() {
      for (const sender of Object.values(senders)) sender?.close?.();
    },
  };
}
