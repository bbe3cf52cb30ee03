import * as oidc from 'openid-client';
import { ApiError } from '../../http/api-error.ts';
import { askerOf, type IdentityAccess } from './ask.ts';

interface Registration {
  issuer: string;
  clientId: string;
  secret: string;
  redirectUri: string;
}

/** What ties the provider's answer to the sign-in that asked for it. */
export interface OidcChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

const CLIENT_SETTINGS = 'OIDC_CLIENT_ID, OIDC_CLIENT_SECRET';

export type OidcClient = ReturnType<typeof createOidcClient>;

export function createOidcClient({ issuer, clientId, secret, redirectUri }: Registration, access: IdentityAccess) {
  const { reach, misconfigured } = askerOf('OpenID Connect', access);
  let discovered: oidc.Configuration | undefined;

  const fetchFromProvider: oidc.CustomFetch = async (url, { method, headers, body }) => {
    const form = body instanceof URLSearchParams ? body : undefined;
    const reply = await reach({ url, method: method === 'GET' ? 'GET' : 'POST', headers, body: form });
    const type = String(reply.headers['content-type']);
    return new Response(reply.text || null, { status: reply.status, headers: { 'content-type': type } });
  };

  // Providers disagree on how a secret is encoded for Basic, so it goes in the body wherever that is allowed.
  const authenticate: oidc.ClientAuth = (server, ...request) => {
    const takesPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (takesPost ? oidc.ClientSecretPost : oidc.ClientSecretBasic)(secret)(server, ...request);
  };

  /** The library wraps what our own fetch threw. */
  const ownCause = ({ cause }: Error) => (cause instanceof ApiError ? cause : undefined);

  async function discover() {
    const execute = issuer.startsWith('http:') ? [oidc.allowInsecureRequests] : [];
    return (discovered ??= await oidc
      .discovery(new URL(issuer), clientId, undefined, authenticate, { execute, [oidc.customFetch]: fetchFromProvider })
      .catch((error: Error) => {
        throw ownCause(error) ?? misconfigured('OIDC_ISSUER');
      }));
  }

  async function readIdentity(answer: string, { state, nonce, codeVerifier }: OidcChecks, config: oidc.Configuration) {
    const expected = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier };
    const tokens = await oidc.authorizationCodeGrant(config, new URL(`${redirectUri}?${answer}`), expected);
    const claims = tokens.claims();
    if (!claims) throw new ApiError('proof_refused');
    const { email, email_verified: isVerified } =
      !('email_verified' in claims) && config.serverMetadata().userinfo_endpoint
        ? await oidc.fetchUserInfo(config, tokens.access_token, claims.sub)
        : claims;
    return {
      /** A subject means something only at its issuer, so the id holds both. */
      id: `${claims.iss}#${claims.sub}`,
      // Cognito writes its booleans as text.
      verifiedEmail: typeof email === 'string' && (isVerified === true || isVerified === 'true') ? email : undefined,
    };
  }

  function refusalFor(error: Error) {
    const reason = error instanceof oidc.ResponseBodyError ? error.error : error.message;
    if (reason === 'invalid_client') return misconfigured(CLIENT_SETTINGS);
    access.log.info({ reason }, 'An OpenID Connect sign-in was refused');
    return new ApiError('proof_refused');
  }

  return {
    /** `label` comes back at the start of `state`. */
    async start(label: string) {
      const state = `${label}.${oidc.randomState()}`;
      const checks: OidcChecks = { state, nonce: oidc.randomNonce(), codeVerifier: oidc.randomPKCECodeVerifier() };
      const url = oidc.buildAuthorizationUrl(await discover(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        state,
        nonce: checks.nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(checks.codeVerifier),
        code_challenge_method: 'S256',
      });
      return { url: url.href, checks };
    },

    /** Tries a code that is known to be wrong. A provider says so only to a client that it knows. */
    async offerCode(code: string) {
      const grant = { code, redirect_uri: redirectUri, code_verifier: oidc.randomPKCECodeVerifier() };
      await oidc.genericGrantRequest(await discover(), 'authorization_code', grant).catch((error: Error) => {
        if (error instanceof oidc.ResponseBodyError && error.error === 'invalid_grant') return;
        throw ownCause(error) ?? misconfigured(CLIENT_SETTINGS);
      });
    },

    finish: async (answer: string, checks: OidcChecks) =>
      readIdentity(answer, checks, await discover()).catch((error: Error) => {
        throw ownCause(error) ?? refusalFor(error);
      }),
  };
}
