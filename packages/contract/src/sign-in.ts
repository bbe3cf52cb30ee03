import { z } from 'zod';
import { Address, Code, codeRequestErrors, CodeSent, Password, ProviderProof, User } from './account.ts';
import { NewDevice } from './devices.ts';
import { routesTagged, type Route } from './route.ts';
import { Language, Timestamp, TimeZone } from './text.ts';

const route = routesTagged('Sign-in');

/** What every way of signing in is told about the person who arrives. */
export const Arrival = z.object({
  consentAt: Timestamp.describe('When the person agreed to the privacy policy.'),
  device: NewDevice.optional(),
  language: Language.optional(),
  timeZone: TimeZone.optional().catch(undefined),
});
export type Arrival = z.infer<typeof Arrival>;

export const SessionTokens = z.object({
  accessToken: z.string().describe('Good for 15 minutes.'),
  refreshToken: z.string().describe('Good once.'),
});
export type SessionTokens = z.infer<typeof SessionTokens>;

export const Session = SessionTokens.extend({ user: User });
export type Session = z.infer<typeof Session>;

const admissionErrors = ['sign_up_closed', 'address_unconfirmed', 'account_disabled'] as const;

/** What a route that signs the console in declares. */
export const settingCookie = <Shape extends z.ZodRawShape>(shape: Shape, errors: Route['errors'] = []) =>
  ({
    method: 'POST',
    access: 'public',
    description: "Sets an HttpOnly cookie in place of tokens. Only this server's own pages may call it.",
    body: Arrival.omit({ device: true }).extend(shape),
    reply: z.object({ user: User }),
    errors: [...errors, 'forbidden'],
  }) as const;

const byCode = { address: Address, code: Code };
const byPassword = { address: Address, password: Password };
const byProvider = { proof: ProviderProof };

export const requestSignInCode = route({
  method: 'POST',
  path: '/api/auth/code',
  access: 'public',
  summary: 'Request a sign-in code',
  description: 'The answer is the same whether or not the address has an account.',
  body: z.object({ address: Address, language: Language.default('en') }),
  reply: CodeSent,
  errors: codeRequestErrors,
});

export const signInWithCode = route({
  method: 'POST',
  path: '/api/auth/verify',
  access: 'public',
  summary: 'Sign in with a code',
  body: Arrival.extend(byCode),
  reply: Session,
  errors: ['invalid_address', 'wrong_code', 'sign_in_locked', ...admissionErrors],
});

export const signInToConsole = route({
  ...settingCookie(byCode, signInWithCode.errors),
  path: '/api/auth/cookie',
  summary: 'Sign a browser in with a code',
});

export const signInWithPassword = route({
  method: 'POST',
  path: '/api/auth/password',
  access: 'public',
  summary: 'Sign in with a password',
  description: 'The wrong guess that sets off the lock carries `retryAfter`, as does that of a code.',
  body: Arrival.extend(byPassword),
  reply: Session,
  errors: ['invalid_address', 'wrong_password', 'sign_in_locked', 'account_disabled'],
});

export const signInToConsoleWithPassword = route({
  ...settingCookie(byPassword, signInWithPassword.errors),
  path: '/api/auth/password/cookie',
  summary: 'Sign a browser in with a password',
});

/** The console, the browser app or a phone's own app. */
export const OidcClient = z.enum(['console', 'app', 'native']);
export type OidcClient = z.infer<typeof OidcClient>;

export const NATIVE_OIDC_RETURN = 'multipush://oidc';

export const startOidc = route({
  method: 'POST',
  path: '/api/auth/oidc',
  access: 'public',
  summary: 'Start an OpenID Connect sign-in',
  description: 'Keep `flow`, and send the person to `url`. With the query that they return with, it is a proof.',
  body: z.object({ client: OidcClient }),
  reply: z.object({ url: z.string(), flow: z.string().describe('Good for ten minutes.') }),
  errors: ['method_unavailable', 'provider_unreachable'],
});

export const returnFromOidc = route({
  method: 'GET',
  path: '/api/auth/oidc/callback',
  access: 'public',
  summary: "Pass the OpenID provider's answer on to the client that started the sign-in",
  refusal: { description: 'A redirect', schema: z.string(), type: 'text/plain' },
});

export const createAppleNonce = route({
  method: 'POST',
  path: '/api/auth/apple/nonce',
  access: 'public',
  summary: 'Get a single-use nonce for Sign in with Apple',
  reply: z.object({ nonce: z.string() }),
  errors: ['method_unavailable'],
});

export const signInWithProvider = route({
  method: 'POST',
  path: '/api/auth/provider',
  access: 'public',
  summary: 'Sign in with Apple, WeChat or OpenID Connect',
  body: Arrival.extend(byProvider),
  reply: Session,
  errors: ['method_unavailable', 'proof_refused', 'provider_unreachable', 'address_taken', ...admissionErrors],
});

export const signInToConsoleWithProvider = route({
  ...settingCookie(byProvider, signInWithProvider.errors),
  path: '/api/auth/provider/cookie',
  summary: 'Sign a browser in with OpenID Connect',
});

export const refreshSession = route({
  method: 'POST',
  path: '/api/auth/refresh',
  access: 'public',
  summary: 'Trade a refresh token for new tokens',
  description: 'Using a spent refresh token ends the sign-in, unless the answer to its first use may have been lost.',
  body: z.object({ refreshToken: z.string().max(1024) }),
  reply: Session,
  errors: ['not_signed_in'],
});

export const signOut = route({
  method: 'POST',
  path: '/api/auth/sign-out',
  access: 'user',
  whileDeleting: true,
  summary: "End this sign-in and this device's pushes",
});

export const explainSignOut = route({
  method: 'POST',
  path: '/api/auth/ended',
  access: 'public',
  summary: 'Learn why a sign-in has ended',
  body: z.object({ refreshToken: z.string().max(1024).optional().describe("The console's cookie does in its place.") }),
  reply: z.object({
    reason: z.enum(['expired', 'removed', 'disabled', 'deleting', 'deleted']).nullable(),
    purgeAt: Timestamp.optional(),
  }),
});
