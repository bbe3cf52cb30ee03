import { z } from 'zod';
import { Address, Code, codeRequestErrors, CodeSent, ProviderProof, User } from './account.ts';
import { NewDevice } from './devices.ts';
import { routesTagged } from './route.ts';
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

const CodeSignIn = Arrival.extend({ address: Address, code: Code });
const admissionErrors = ['sign_up_closed', 'account_disabled'] as const;
const codeErrors = ['invalid_address', 'wrong_code', 'sign_in_locked', ...admissionErrors] as const;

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
  body: CodeSignIn,
  reply: Session,
  errors: codeErrors,
});

export const signInToConsole = route({
  method: 'POST',
  path: '/api/auth/cookie',
  access: 'public',
  summary: 'Sign a browser in with a code',
  description: "Sets an HttpOnly cookie in place of tokens. Only this server's own pages may call it.",
  body: CodeSignIn.omit({ device: true }),
  reply: z.object({ user: User }),
  errors: [...codeErrors, 'forbidden'],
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
  summary: 'Sign in with Apple or WeChat',
  body: Arrival.extend({ proof: ProviderProof }),
  reply: Session,
  errors: ['method_unavailable', 'proof_refused', 'provider_unreachable', ...admissionErrors],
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
