import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';

/**
 * The real oidc-provider, with PKCE required. Only its login page is ours: it signs in as `visitor` without asking,
 * or declines if there is none.
 */
export async function startOidcProvider({ url: serverUrl }) {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const client = { client_id: 'multipush', client_secret: 'a secret: with odd+characters' };
  const provider = new Provider(issuer, {
    clients: [{ ...client, redirect_uris: [`${serverUrl}/api/auth/oidc/callback`] }],
    jwks: { keys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({ format: 'jwk' })] },
    claims: { email: ['email', 'email_verified'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
    findAccount: (_context, accountId) => ({ accountId, claims: () => fake.visitor }),
  });

  async function logIn(request, reply) {
    if (!fake.visitor) return provider.interactionFinished(request, reply, { error: 'access_denied' });
    const login = { accountId: fake.visitor.sub };
    const grant = new provider.Grant({ ...login, clientId: client.client_id });
    grant.addOIDCScope('openid email');
    await provider.interactionFinished(request, reply, { login, consent: { grantId: await grant.save() } });
  }

  const serve = provider.callback();
  server.on('request', (request, reply) => {
    if (fake.isDown) reply.writeHead(503).end();
    else void (request.url.startsWith('/interaction/') ? logIn : serve)(request, reply);
  });

  const fake = {
    settings: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: client.client_id, OIDC_CLIENT_SECRET: client.client_secret },
    visitor: undefined,
    isDown: false,

    /** Follows redirects as a new browser would, and gives the address that a client of ours is opened with. */
    async visit(url) {
      const cookies = [];
      while (url.startsWith(issuer) || url.includes('/api/auth/oidc/callback?')) {
        const { headers } = await fetch(url, { redirect: 'manual', headers: { cookie: cookies.join('; ') } });
        cookies.unshift(...headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
        url = new URL(headers.get('location') ?? 'about:blank', url).href;
      }
      return url;
    },

    close: () => server.close().closeAllConnections(),
  };
  return fake;
}
