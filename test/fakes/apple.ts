import { createHmac, generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { type Call, openJwt, type Reply, startWire } from './wire.ts';

const ISSUER = 'https://appleid.apple.com';
const BUNDLE_ID = 'com.example.multipush';
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';
const CODE_LIFETIME = 300_000;

type Header = { alg?: 'RS256' | 'HS256' | 'none'; kid?: string };

const refuse = (error: string): Reply => ({ status: 400, json: { error } });
const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
const newSigningKey = () => ({ kid: randomUUID(), ...generateKeyPairSync('rsa', { modulusLength: 2048 }) });

/** Sign in with Apple: its keys, the code exchange and revocation. `sent` lists the tokens that it has revoked. */
export async function startApple({ now }: { now: () => number }) {
  const clientKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const grants = new Map<string, { sub: string; expiresAt: number }>();
  const refreshTokens = new Map<string, string>();
  const sent: { to: string; text: string; token: string }[] = [];
  let signingKey = newSigningKey();

  function mint(claims: object, { alg = 'RS256', kid = signingKey.kid }: Header = {}) {
    const iat = Math.floor(now() / 1000);
    const signed = `${encode({ alg, kid })}.${encode({ iss: ISSUER, aud: BUNDLE_ID, iat, exp: iat + 600, ...claims })}`;
    const publicPem = signingKey.publicKey.export({ type: 'spki', format: 'pem' });
    const signatures = {
      RS256: sign('sha256', Buffer.from(signed), signingKey.privateKey),
      HS256: createHmac('sha256', publicPem).update(signed).digest(),
      none: Buffer.alloc(0),
    };
    return `${signed}.${signatures[alg].toString('base64url')}`;
  }

  function isOurClient(form: URLSearchParams) {
    const { header, claims } = openJwt(form.get('client_secret') ?? '', 'ES256', clientKey.publicKey) ?? {};
    return (
      form.get('client_id') === BUNDLE_ID &&
      header?.kid === KEY_ID &&
      claims.iss === TEAM_ID &&
      claims.sub === BUNDLE_ID &&
      claims.aud === ISSUER &&
      claims.exp > now() / 1000 &&
      claims.exp <= claims.iat + 15_777_000
    );
  }

  function exchange(form: URLSearchParams): Reply {
    if (form.get('grant_type') !== 'authorization_code') return refuse('unsupported_grant_type');
    const code = form.get('code') ?? '';
    const grant = grants.get(code);
    grants.delete(code);
    if (!grant || grant.expiresAt <= now()) return refuse('invalid_grant');
    const token = randomUUID();
    refreshTokens.set(token, grant.sub);
    const access = { access_token: randomUUID(), token_type: 'Bearer', expires_in: 3600 };
    return { json: { ...access, refresh_token: token, id_token: mint({ sub: grant.sub }) } };
  }

  /** Apple answers 200 to a token that it does not know, too. */
  function revoke(form: URLSearchParams): Reply {
    const token = form.get('token') ?? '';
    const sub = refreshTokens.get(token);
    if (sub && form.get('token_type_hint') === 'refresh_token') sent.push({ to: sub, text: 'Revoked', token });
    return {};
  }

  const wire = await startWire(({ method, url, headers, text }: Call) => {
    if (method === 'GET' && url.pathname === '/auth/keys') {
      const { kid, publicKey } = signingKey;
      return { json: { keys: [{ ...publicKey.export({ format: 'jwk' }), kid, use: 'sig', alg: 'RS256' }] } };
    }
    const handle = { '/auth/token': exchange, '/auth/revoke': revoke }[url.pathname];
    if (method !== 'POST' || !handle) return { status: 404 };
    const form = new URLSearchParams(text);
    const isForm = headers['content-type'] === 'application/x-www-form-urlencoded';
    return isForm && isOurClient(form) ? handle(form) : refuse('invalid_client');
  });

  return {
    ...wire,
    sent,
    settings: {
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_KEY: String(clientKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
      APPLE_URL: wire.url,
    },
    lastRefreshToken: () => [...refreshTokens.keys()].at(-1),
    rotateKey: () => void (signingKey = newSigningKey()),

    /** The proof that an iPhone hands the app when this person agrees. `claims` carries the nonce, and any fault. */
    authorize(sub: string, claims: object, header?: Header) {
      const authorizationCode = randomUUID();
      grants.set(authorizationCode, { sub, expiresAt: now() + CODE_LIFETIME });
      return { method: 'apple', identityToken: mint({ sub, ...claims }, header), authorizationCode } as const;
    },
  };
}
