import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { encrypt } from 'web-push';
import { z } from 'zod';
import { type Clock, dateIn, HOUR } from '../clock.ts';
import type { Http } from '../http/http.ts';
import { isTemporary, readJson, retryAfterMs } from '../http/replies.ts';
import { delivered, gone, rejected, retry } from '../outcome.ts';
import { tokenCache } from '../token-cache.ts';
import { fitPayload, type ProviderSender, TTL_SECONDS } from './provider.ts';
import type { PushSettings } from './settings.ts';

/** Encryption brings this to the 4,096 bytes that every push service takes. */
const MAX_BYTES = 3993;

const Subscription = z.object({
  endpoint: z.url({ protocol: /^https?$/ }),
  keys: z.object({ p256dh: z.string(), auth: z.string() }),
});

const UNUSABLE = gone("This browser's push subscription is not valid");

/** A subscription's endpoint comes from the user, so `http` must be the guarded client. */
export function webPush(settings: PushSettings, http: Http, clock: Clock): ProviderSender | undefined {
  const { WEB_PUSH_PUBLIC_KEY: publicKey, WEB_PUSH_PRIVATE_KEY: privateKey, WEB_PUSH_CONTACT: sub } = settings;
  if (!publicKey || !privateKey) return undefined;
  const key = signingKey(publicKey, privateKey);
  const tokensFor = (aud: string) =>
    tokenCache(clock, async () => {
      const jwt = new SignJWT({ aud, sub }).setProtectedHeader({ alg: 'ES256', typ: 'JWT' });
      const value = await jwt.setExpirationTime(dateIn(clock, 12 * HOUR)).sign(key);
      return { kind: 'token', value, renewAt: clock.now() + 6 * HOUR };
    });
  const tokensByOrigin = new LRUCache({ max: 100, memoMethod: tokensFor });

  return {
    async send(device, payload, { priority, badge, signal }) {
      const subscription = readJson({ text: device.token }, Subscription);
      if (!subscription) return UNUSABLE;
      const { messageId } = payload;
      const message = fitPayload(payload, MAX_BYTES, (alert) => ({ ...alert, messageId, priority, badge }));
      const body = seal(JSON.stringify(message), subscription.keys);
      if (!body) return UNUSABLE;

      const url = new URL(subscription.endpoint);
      const token = await tokensByOrigin.memo(url.origin).get(signal);
      if (token.kind !== 'token') return token;
      const headers = {
        authorization: `vapid t=${token.value}, k=${publicKey}`,
        'content-type': 'application/octet-stream',
        'content-encoding': 'aes128gcm',
        ttl: String(TTL_SECONDS),
        urgency: priority === 'low' ? 'normal' : 'high',
      };
      const reply = await http.request({ url, headers, body, signal });
      if (reply.kind !== 'answered') return reply;

      if (reply.ok) return delivered;
      const { status } = reply;
      if (status === 404 || status === 410) return gone(`This browser's push subscription has ended (HTTP ${status})`);
      const refused = status === 401 || status === 403 ? "this server's Web Push key" : 'the push';
      const reason = `The browser's push service refused ${refused} (HTTP ${status})`;
      return isTemporary(reply) ? retry(reason, retryAfterMs(reply, clock.now())) : rejected(reason);
    },
  };
}

function signingKey(publicKey: string, d: string) {
  // A public key is one marker byte, then its two coordinates.
  const point = Buffer.from(publicKey, 'base64url');
  const [x, y] = [point.toString('base64url', 1, 33), point.toString('base64url', 33)];
  return createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y, d } });
}

/** Undefined when the subscription's keys are not real keys. */
function seal(plaintext: string, { p256dh, auth }: z.infer<typeof Subscription>['keys']) {
  try {
    return encrypt(p256dh, auth, plaintext, 'aes128gcm').cipherText;
  } catch {
    return undefined;
  }
}
