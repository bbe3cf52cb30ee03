import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  type ECDH,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { type Call, openJwt, rateLimit, startWire } from './wire.ts';

interface Browser {
  token: string;
  keys: ECDH;
  auth: Buffer;
  /** The server's public key, as the page gave it when it subscribed. */
  serverKey: string;
}

/** Apple is the strictest: it wants a contact on a public domain. */
const isPublicContact = (sub: string) =>
  /^(mailto:\S+@|https:\/\/)[^\s/]+\.(?!(local|localhost|internal|test|invalid)\b)[a-z]+(\/\S*)?$/.test(sub);

function verifyingKey(serverKey: string) {
  const point = Buffer.from(serverKey, 'base64url');
  const [x, y] = [point.toString('base64url', 1, 33), point.toString('base64url', 33)];
  return createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
}

const derive = (secret: Buffer, salt: Buffer, info: string | Buffer, bytes: number) =>
  Buffer.from(hkdfSync('sha256', secret, salt, info, bytes));

/** Opens a message of one record as RFC 8291 has a browser do. */
function decrypt(body: Buffer, { keys, auth }: Browser) {
  const [salt, senderKey, sealed] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86, -16)];
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), keys.getPublicKey(), senderKey]);
  const secret = derive(keys.computeSecret(senderKey), auth, info, 32);
  const key = derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16);
  const cipher = createDecipheriv('aes-128-gcm', key, derive(secret, salt, 'Content-Encoding: nonce\0', 12));
  cipher.setAuthTag(body.subarray(-16));
  const padded = Buffer.concat([cipher.update(sealed), cipher.final()]);
  return padded.toString('utf8', 0, padded.lastIndexOf(2));
}

/** A push service and the browsers behind it. `register` gives a subscription as JSON, which is a device's token. */
export async function startWebPush({ now }: { now: () => number }) {
  const vapid = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const publicKey = vapid.publicKey.export({ type: 'spki', format: 'der' }).subarray(-65).toString('base64url');
  const sent: { token: string; urgency: string; message: any }[] = [];
  const browsers = new Map<string, Browser>();
  const admits = rateLimit(now, 100, 60_000);

  /** In Apple's words. */
  function authorisationFault({ url, headers }: Call, { serverKey }: Browser) {
    const [, jwt = '', key] = headers.authorization?.match(/^vapid t=(\S+), ?k=(\S+)$/) ?? [];
    if (key !== serverKey) return 'VapidPkHashMismatch';
    const claims = openJwt(jwt, 'ES256', verifyingKey(serverKey))?.claims;
    if (!claims) return 'BadJwtToken';
    const secondsLeft = claims.exp - now() / 1000;
    const isGood = claims.aud === url.origin && isPublicContact(claims.sub) && secondsLeft > 0 && secondsLeft <= 86_400;
    return isGood ? undefined : 'BadJwtToken';
  }

  const wire = await startWire((call) => {
    const { url, headers, raw } = call;
    const browser = browsers.get(url.href);
    const urgency = String(headers.urgency ?? 'normal');
    if (!browser) return { status: 410 };
    const reason = authorisationFault(call, browser);
    if (reason) return { status: 403, json: { reason } };
    if (headers['content-encoding'] !== 'aes128gcm') return { status: 415 };
    if (!/^\d+$/.test(String(headers.ttl)) || !/^(very-low|low|normal|high)$/.test(urgency)) return { status: 400 };
    if (raw.length > 4096) return { status: 413 };
    if (!admits(url.href)) return { status: 429, headers: { 'retry-after': '60' } };
    sent.push({ token: browser.token, urgency, message: JSON.parse(decrypt(raw, browser)) });
    return { status: 201 };
  });

  return {
    ...wire,
    settings: {
      WEB_PUSH_PUBLIC_KEY: publicKey,
      WEB_PUSH_PRIVATE_KEY: String(vapid.privateKey.export({ format: 'jwk' }).d),
      WEB_PUSH_CONTACT: 'ops@example.com',
    },
    sent,
    register: (serverKey = publicKey) => {
      const [endpoint, keys, auth] = [`${wire.url}/push/${randomUUID()}`, createECDH('prime256v1'), randomBytes(16)];
      const token = JSON.stringify({
        endpoint,
        keys: { p256dh: keys.generateKeys('base64url'), auth: auth.toString('base64url') },
      });
      browsers.set(endpoint, { token, keys, auth, serverKey });
      return token;
    },
    unregister: (token: string) => void browsers.delete(JSON.parse(token).endpoint),
  };
}
