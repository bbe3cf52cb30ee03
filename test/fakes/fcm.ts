import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { type Call, openJwt, rateLimit, type Reply, startWire } from './wire.ts';

const PROJECT = 'example-project';
const CLIENT_EMAIL = 'push@example.com';

const Body = z.strictObject({
  message: z.strictObject({
    token: z.string(),
    android: z.strictObject({ priority: z.enum(['NORMAL', 'HIGH']), ttl: z.string().regex(/^\d+s$/) }),
    data: z
      .record(z.string().regex(/^(?!from$|gcm|google)/), z.string())
      .refine((data) => Buffer.byteLength(Object.entries(data).flat().join('')) <= 4096),
  }),
});

function refuse(code: number, status: string, errorCode?: string): Reply {
  const details = errorCode && [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status: code, json: { error: { code, status, message: 'The request was refused.', details } } };
}

/** FCM and Google's token service. It knows only the device tokens that `register` gave out. */
export async function startFcm({ now }: { now: () => number }) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const sent: z.infer<typeof Body>['message'][] = [];
  const devices = new Set<string>();
  const expiryByBearer = new Map<string | undefined, number>();
  const admits = rateLimit(now, 240, 60_000);

  function grant({ text, url }: Call): Reply {
    const form = new URLSearchParams(text);
    const claims = openJwt(form.get('assertion') ?? '', 'RS256', publicKey)?.claims;
    const isValid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims?.iss === CLIENT_EMAIL &&
      claims.aud === url.href &&
      claims.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      claims.exp > now() / 1000 &&
      claims.exp <= claims.iat + 3600;
    if (!isValid) return { status: 400, json: { error: 'invalid_grant', error_description: 'Invalid JWT.' } };
    const token = `ya29.${randomUUID()}`;
    expiryByBearer.set(`Bearer ${token}`, now() + 3_599_000);
    return { json: { access_token: token, expires_in: 3599, token_type: 'Bearer' } };
  }

  function push({ url, headers, json }: Call): Reply {
    if ((expiryByBearer.get(headers.authorization) ?? 0) <= now()) return refuse(401, 'UNAUTHENTICATED');
    if (url.pathname !== `/v1/projects/${PROJECT}/messages:send`) return refuse(404, 'NOT_FOUND');
    const message = Body.safeParse(json()).data?.message;
    if (!message) return refuse(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');
    if (!devices.has(message.token)) return refuse(404, 'NOT_FOUND', 'UNREGISTERED');
    if (!admits(message.token)) return refuse(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED');
    return { json: { name: `projects/${PROJECT}/messages/${sent.push(message)}` } };
  }

  const wire = await startWire((call) => (call.url.pathname === '/token' ? grant(call) : push(call)));
  const account = {
    type: 'service_account',
    project_id: PROJECT,
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${wire.url}/token`,
  };
  return {
    ...wire,
    settings: { FCM_URL: wire.url, FCM_SERVICE_ACCOUNT: JSON.stringify(account) },
    sent,
    register: (token: string = randomUUID()) => {
      devices.add(token);
      return token;
    },
    unregister: (token: string) => void devices.delete(token),
    revokeAccessTokens: () => expiryByBearer.clear(),
  };
}
