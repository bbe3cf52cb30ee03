import { z } from 'zod';
import { routesTagged } from './route.ts';
import { Id, Language, Timestamp, TimeZone } from './text.ts';

const route = routesTagged('Account');

export const SignInMethod = z.enum(['email', 'phone', 'apple', 'wechat', 'oidc']);
export type SignInMethod = z.infer<typeof SignInMethod>;

export const Address = z
  .string()
  .max(320)
  .meta({ description: 'An email address or a phone number.', example: 'ops@example.com' });

export const Code = z
  .string()
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'must be 6 digits')
  .meta({ example: '482913' });

/** As typed to sign in. */
export const Password = z.string().min(1, 'must not be empty').max(200, 'must be at most 200 characters');
export const NewPassword = Password.min(8, 'must be at least 8 characters');

const AppleProof = z.object({
  method: z.literal('apple'),
  identityToken: z.string().max(8192),
  authorizationCode: z.string().max(1024),
});
const WeChatProof = z.object({ method: z.literal('wechat'), code: z.string().max(1024) });
const OidcProof = z.object({
  method: z.literal('oidc'),
  flow: z.string().max(1024).describe('From POST /api/auth/oidc.'),
  answer: z.string().max(8192).describe('The query with which the provider sent the person back.'),
});
const PasswordProof = z.object({ method: z.literal('password'), password: Password });
const CodeProof = z.object({ method: z.literal('code'), address: Address, code: Code });

export const ProviderProof = z.discriminatedUnion('method', [AppleProof, WeChatProof, OidcProof]);
export type ProviderProof = z.infer<typeof ProviderProof>;

/** Shows that the caller holds an address, or an identity at a provider, right now. */
export const Proof = z.discriminatedUnion('method', [CodeProof, ...ProviderProof.options]);
export type Proof = z.infer<typeof Proof>;

/** Shows that the caller owns the account. */
export const OwnerProof = z.discriminatedUnion('method', [PasswordProof, ...Proof.options]);
export type OwnerProof = z.infer<typeof OwnerProof>;

export const User = z
  .object({
    id: Id,
    email: z.string().nullable(),
    phone: z.string().nullable(),
    methods: z.array(SignInMethod),
    unconfirmedMethods: z.array(SignInMethod).describe('Addresses that were only typed, and so need the password.'),
    hasPassword: z.boolean(),
    status: z.enum(['active', 'deleting']),
    purgeAt: Timestamp.nullable().describe('Until then, the deletion can be cancelled.'),
    isReviewer: z.boolean().describe('True of every operator too.'),
    isOperator: z.boolean(),
    language: Language.describe('Of what the server writes to this user.'),
    timeZone: z.string(),
    consentAt: Timestamp,
    createdAt: Timestamp,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof User>;

export const isProvider = (method: SignInMethod) => method !== 'email' && method !== 'phone';

type WaysIn = Pick<User, 'methods' | 'unconfirmedMethods' | 'hasPassword'>;

const canSignIn = ({ methods, unconfirmedMethods, hasPassword }: WaysIn, offered: SignInMethod[]) =>
  methods.some(
    (method) =>
      (hasPassword && !isProvider(method)) || (offered.includes(method) && !unconfirmedMethods.includes(method)),
  );

/** An account keeps one method, and never loses its last way to sign in with the methods that its server offers. */
export function mayRemove(removed: SignInMethod | 'password', user: WaysIn, offered: SignInMethod[]) {
  const methods = user.methods.filter((method) => method !== removed);
  const rest = { ...user, methods, hasPassword: user.hasPassword && removed !== 'password' };
  return methods.length > 0 && (canSignIn(rest, offered) || !canSignIn(user, offered));
}

export const getAccount = route({
  method: 'GET',
  path: '/api/account',
  access: 'user',
  whileDeleting: true,
  summary: 'Get the signed-in account',
  reply: User,
});

export const updateAccount = route({
  method: 'PATCH',
  path: '/api/account',
  access: 'user',
  summary: 'Set the language or time zone',
  body: z.object({ language: Language.optional(), timeZone: TimeZone.optional() }),
  reply: User,
});

export const CodeSent = z.object({ resendIn: z.int().describe('Seconds until another code may be requested.') });

export const codeRequestErrors = [
  'invalid_address',
  'method_unavailable',
  'country_not_allowed',
  'code_too_soon',
  'too_many_codes',
  'sign_in_locked',
  'code_not_sent',
] as const;

const proofErrors = [
  'invalid_address',
  'too_many_codes',
  'method_unavailable',
  'wrong_code',
  'sign_in_locked',
  'proof_refused',
  'provider_unreachable',
] as const;

export const requestAccountCode = route({
  method: 'POST',
  path: '/api/account/code',
  access: 'user',
  summary: 'Request a code to add a sign-in method or to delete the account',
  body: z.object({ purpose: z.enum(['add_method', 'delete_account']), address: Address }),
  reply: CodeSent,
  errors: [...codeRequestErrors, 'method_not_found'],
});

export const addSignInMethod = route({
  method: 'POST',
  path: '/api/account/methods',
  access: 'user',
  summary: 'Add a sign-in method, replacing one of the same kind',
  body: z.object({ proof: Proof }),
  reply: User,
  errors: [...proofErrors, 'method_taken'],
});

export const removeSignInMethod = route({
  method: 'DELETE',
  path: '/api/account/methods/:method',
  access: 'user',
  summary: 'Remove a sign-in method',
  params: z.object({ method: SignInMethod }),
  reply: User,
  errors: ['method_not_found', 'last_method'],
});

export const setPassword = route({
  method: 'PUT',
  path: '/api/account/password',
  access: 'user',
  summary: 'Set or change the password',
  description:
    'Takes the current one, except within ten minutes of signing in by code, provider or link. Devices stay signed in.',
  body: z.object({ password: NewPassword, currentPassword: Password.optional() }),
  reply: User,
  errors: ['sign_in_again', 'wrong_current_password', 'sign_in_locked'],
});

export const removePassword = route({
  method: 'DELETE',
  path: '/api/account/password',
  access: 'user',
  summary: 'Remove the password',
  reply: User,
  errors: ['last_method'],
});

export const requestDeletion = route({
  method: 'POST',
  path: '/api/account/deletion',
  access: 'user',
  summary: 'Delete the account',
  description: 'Revokes every token, key and device at once, and purges everything after 7 days.',
  body: z.object({ proof: OwnerProof }),
  reply: z.object({ purgeAt: Timestamp }),
  errors: [...proofErrors, 'method_not_found', 'wrong_current_password', 'last_operator'],
});

export const cancelDeletion = route({
  method: 'DELETE',
  path: '/api/account/deletion',
  access: 'user',
  whileDeleting: true,
  summary: 'Cancel the deletion',
  description: 'The revoked tokens stay revoked, and the account gets a new first one.',
  reply: User,
  errors: ['account_deleting'],
});
