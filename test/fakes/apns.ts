import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { type Call, openJwt, rateLimit, type Reply, startWire } from './wire.ts';

const KEY_ID = 'FAKEKEY123';
const TEAM_ID = 'FAKETEAM12';
const BUNDLE_ID = 'com.example.multipush';

/** APNs passes on any other key or value, and the phone then ignores it. Here that is refused, so that a test notices. */
const Aps = z.strictObject({
  alert: z.strictObject({ title: z.string(), body: z.string() }),
  badge: z.int().min(0),
  category: z.string().optional(),
  sound: z.string().optional(),
  'interruption-level': z.enum(['passive', 'active', 'time-sensitive']),
  'mutable-content': z.literal(1).optional(),
});

const refuse = (status: number, reason: string): Reply => ({ status, json: { reason } });

/** One APNs environment, over HTTP/2 without TLS. It knows only the tokens that `register` gave out. */
export async function startApns({ now }: { now: () => number }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const sent: { token: string; headers: Call['headers']; payload: any }[] = [];
  const devices = new Map<string, { removedAt?: number }>();
  const admits = rateLimit(now, 100, 60_000);
  const newestByConnection = new Map<Call['remotePort'], { jwt: string; iat: number }>();

  function checkProviderToken({ headers, remotePort }: Call) {
    const jwt = headers.authorization?.match(/^bearer (\S+)$/)?.[1];
    if (!jwt) return refuse(403, 'MissingProviderToken');
    const { header, claims } = openJwt(jwt, 'ES256', publicKey) ?? {};
    if (header?.kid !== KEY_ID || claims.iss !== TEAM_ID) return refuse(403, 'InvalidProviderToken');
    if (!(now() / 1000 - claims.iat <= 3600)) return refuse(403, 'ExpiredProviderToken');
    const newest = newestByConnection.get(remotePort) ?? { jwt, iat: claims.iat };
    if (jwt !== newest.jwt && claims.iat - newest.iat < 1200) return refuse(429, 'TooManyProviderTokenUpdates');
    newestByConnection.set(remotePort, { jwt, iat: claims.iat });
    return undefined;
  }

  function push({ method, url, headers, raw, json }: Call): Reply {
    const token = url.pathname.match(/^\/3\/device\/([^/]+)$/)?.[1];
    if (method !== 'POST') return refuse(405, 'MethodNotAllowed');
    if (!token) return refuse(404, 'BadPath');
    if (headers['apns-topic'] !== BUNDLE_ID) return refuse(400, 'DeviceTokenNotForTopic');
    if (headers['apns-push-type'] !== 'alert') return refuse(400, 'InvalidPushType');
    if (!/^(1|5|10)$/.test(String(headers['apns-priority']))) return refuse(400, 'BadPriority');
    if (!/^\d{1,10}$/.test(String(headers['apns-expiration']))) return refuse(400, 'BadExpirationDate');
    if (String(headers['apns-collapse-id']).length > 64) return refuse(400, 'BadCollapseId');
    if (raw.length > 4096) return refuse(413, 'PayloadTooLarge');
    if (!Aps.safeParse(json().aps).success) return refuse(400, 'PayloadEmpty');

    const device = devices.get(token);
    if (!device) return refuse(400, 'BadDeviceToken');
    if (device.removedAt) return { status: 410, json: { reason: 'Unregistered', timestamp: device.removedAt } };
    if (!admits(token)) return refuse(429, 'TooManyRequests');
    sent.push({ token, headers, payload: json() });
    return { headers: { 'apns-id': randomUUID() } };
  }

  const wire = await startWire((call) => checkProviderToken(call) ?? push(call), { http2: true });
  return {
    ...wire,
    settings: {
      APNS_URL: wire.url,
      APNS_SANDBOX_URL: wire.url,
      APNS_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      APNS_KEY_ID: KEY_ID,
      APNS_TEAM_ID: TEAM_ID,
      APNS_BUNDLE_ID: BUNDLE_ID,
    },
    sent,
    register: (token = randomBytes(32).toString('hex')) => {
      devices.set(token, {});
      return token;
    },
    unregister: (token: string) => void devices.set(token, { removedAt: now() }),
  };
}
