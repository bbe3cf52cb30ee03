import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { type Clock, dateIn, HOUR } from '../clock.ts';
import type { Http, HttpReply } from '../http/http.ts';
import { failureByStatus, quote, readJson, retryAfterMs } from '../http/replies.ts';
import { delivered, gone, rejected, retry } from '../outcome.ts';
import { tokenCache } from '../token-cache.ts';
import { fitPayload, type ProviderSender, TTL_SECONDS } from './provider.ts';
import { pushHashOf } from './push-sender.ts';
import type { PushSettings } from './settings.ts';
import { defaultContact, isPublicContact, signingKey, type WebPushKeys } from './vapid.ts';

/** Encryption brings this to the 4,096 bytes that every push service takes. */
const MAX_BYTES = 3993;

const Subscription = z.object({
  endpoint: z.url({ protocol: /^https?$/ }),
  keys: z.object({ p256dh: z.string(), auth: z.string() }),
});

const AppleRefusal = z.object({ reason: z.string().regex(/^\w{1,40}$/) });

const provider = 'Web Push';
const UNUSABLE = gone({ code: 'unknown_device', provider });

/** A subscription's endpoint comes from the user, so `http` must be the guarded client. */
export function webPush(
  settings: PushSettings,
  { http, clock, publicUrl }: { http: Http; clock: Clock; publicUrl: string },
): ProviderSender {
  const { WEB_PUSH_PUBLIC_KEY: publicKey, WEB_PUSH_PRIVATE_KEY: privateKey } = settings;
  const configuredKeys = publicKey && privateKey ? { publicKey, privateKey } : undefined;
  const { WEB_PUSH_CONTACT: contact } = settings;
  const sub = contact && isPublicContact(contact) ? contact : defaultContact(publicUrl);
  const tokenCaches = new LRUCache<string, ReturnType<typeof tokenCache>, { aud: string; keys: WebPushKeys }>({
    max: 100,
    memoMethod: (_name, _stale, { context: { aud, keys } }) =>
      tokenCache(clock, async () => {
        const jwt = new SignJWT({ aud, sub }).setProtectedHeader({ alg: 'ES256', typ: 'JWT' });
        const value = await jwt.setExpirationTime(dateIn(clock, 12 * HOUR)).sign(signingKey(keys));
        return { kind: 'token', value, renewAt: clock.now() + 6 * HOUR };
      }),
  });
  const tokensFor = (aud: string, keys: WebPushKeys) =>
    tokenCaches.memo(`${aud} ${keys.publicKey}`, { context: { aud, keys } });

  return {
    async send(device, payload, { priority, badge, signal }) {
      const subscription = readJson({ text: device.token }, Subscription);
      const keys = device.webPushKeys ?? configuredKeys;
      if (!subscription) return UNUSABLE;
      if (!keys) return rejected({ code: 'missing_setting', setting: 'WEB_PUSH_PRIVATE_KEY' });
      const facts = { ...payload, priority, badge, reportKey: pushHashOf(device) };
      const message = fitPayload(payload, MAX_BYTES, (alert) => ({ ...facts, ...alert }));
      const body = await seal(JSON.stringify(message), subscription.keys);
      if (!body) return UNUSABLE;

      const url = new URL(subscription.endpoint);
      const token = await tokensFor(url.origin, keys).get(signal);
      if (token.kind !== 'token') return token;
      const headers = {
        authorization: `vapid t=${token.value}, k=${keys.publicKey}`,
        'content-type': 'application/octet-stream',
        'content-encoding': 'aes128gcm',
        ttl: String(TTL_SECONDS),
        urgency: priority === 'low' ? 'normal' : 'high',
        // A browser that was closed gets only the last push of an alert. A topic has at most 32 characters.
        ...(payload.alertId && { topic: payload.alertId.replaceAll('-', '') }),
      };
      const reply = await http.request({ url, headers, body, signal });
      return reply.kind === 'answered' ? outcomeOf(reply, clock.now()) : reply;
    },
  };
}

function outcomeOf(reply: HttpReply, now: number) {
  const { status, headers } = reply;
  // Edge's push service tells in a header what became of a push that it answered with success.
  const fate = [headers['x-wns-status'] ?? headers['x-wns-notificationstatus']].flat()[0]?.toLowerCase();
  const appleReason = readJson(reply, AppleRefusal)?.reason;
  const said = quote(provider, `HTTP ${status}`, fate ?? appleReason);
  const afterMs = retryAfterMs(reply, now);

  if (status === 406 || fate === 'channelthrottled') return retry({ code: 'throttled', ...said }, afterMs);
  if (reply.ok) return fate === 'dropped' ? retry({ code: 'dropped', ...said }) : delivered;
  if (status === 404 || status === 410) return gone({ code: 'unknown_device', ...said });
  if (status !== 401 && status !== 403) return failureByStatus(reply, said, afterMs);
  const setting = appleReason === 'BadJwtToken' ? 'WEB_PUSH_CONTACT' : 'WEB_PUSH_PRIVATE_KEY';
  return rejected({ code: 'setting_refused', setting, ...said });
}

/** Undefined when the subscription's keys are not real keys. */
async function seal(plaintext: string, { p256dh, auth }: z.infer<typeof Subscription>['keys']) {
  const { encrypt } = await import('web-push');
  try {
    return encrypt(p256dh, auth, plaintext, 'aes128gcm').cipherText;
  } catch {
    return undefined;
  }
}
