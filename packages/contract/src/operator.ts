import { z } from 'zod';
import { SignInMethod } from './account.ts';
import { idempotent } from './idempotency.ts';
import { NewLink } from './links.ts';
import { Reason } from './reasons.ts';
import { routesTagged } from './route.ts';
import { ById, Id, line, listOf, pageOf, PageQuery, Timestamp } from './text.ts';

const route = routesTagged('Operator');
const get = { method: 'GET', access: 'operator' } as const;
const post = { method: 'POST', access: 'operator' } as const;

export const Person = z.object({
  id: Id,
  address: z.string().nullable().describe('Null for an account that signs in only through a provider.'),
});
export type Person = z.infer<typeof Person>;

export const Invite = z.object({ id: Id, createdBy: Person.nullable(), createdAt: Timestamp, expiresAt: Timestamp });
export type Invite = z.infer<typeof Invite>;

export const listInvites = route({
  ...get,
  path: '/api/operator/invites',
  summary: 'List the invite links that are still good, newest first',
  reply: listOf(Invite),
});

export const revokeInvite = route({
  method: 'DELETE',
  path: '/api/operator/invites/:id',
  access: 'operator',
  summary: 'Revoke an invite link',
  params: ById,
  errors: ['link_expired'],
});

export const Account = Person.extend({
  methods: z.array(SignInMethod),
  status: z.enum(['active', 'disabled', 'deleting']),
  isOperator: z.boolean(),
  isReviewer: z.boolean().describe('An operator reviews whatever this says.'),
  createdAt: Timestamp,
  lastSeenAt: Timestamp.nullable().describe('On any device that is still signed in.'),
}).meta({ id: 'Account' });
export type Account = z.infer<typeof Account>;

export const listAccounts = route({
  ...get,
  path: '/api/operator/accounts',
  summary: 'List accounts, newest first',
  query: PageQuery.extend({ search: line(254).optional().describe('Part of an address or of an id.') }),
  reply: pageOf(Account),
});

export const AccountChange = z
  .strictObject({ isOperator: z.boolean(), isReviewer: z.boolean(), isDisabled: z.boolean() })
  .partial();
export type AccountChange = z.infer<typeof AccountChange>;

export const changeAccount = route({
  method: 'PATCH',
  path: '/api/operator/accounts/:id',
  access: 'operator',
  summary: 'Disable or enable an account, or change its roles',
  params: ById,
  body: AccountChange,
  reply: Account,
  errors: ['account_not_found', 'last_operator'],
});

export const createRecoveryLink = route({
  ...post,
  ...idempotent,
  path: '/api/operator/accounts/:id/recovery-link',
  summary: 'Make a link that opens an account with a new password',
  description: "It is good for a day, and replaces any earlier one. The account's owner is told.",
  params: ById,
  reply: NewLink,
  errors: ['account_not_found', 'account_inactive'],
});

export const ProviderId = z.enum([
  'webpush',
  'apns',
  'fcm',
  'jpush',
  'smtp',
  'aliyun',
  'tencent',
  'twilio',
  'aliyun-voice',
  'twilio-voice',
  'wechat',
  'qq',
  'clawbot',
  'oidc',
  'apple',
  'wechat-sign-in',
  'sentry',
]);
export type ProviderId = z.infer<typeof ProviderId>;

export const Provider = z.object({
  id: ProviderId,
  kind: z.enum(['push', 'mail_and_sms', 'chat', 'sign_in', 'monitoring']),
  isSetUp: z.boolean(),
  missing: z.array(z.string()).describe('The settings that it lacks. One that is set up can do more with them.'),
  testsWith: z.enum(['email', 'phone']).nullable().describe('The kind of address that its test needs.'),
});
export type Provider = z.infer<typeof Provider>;

export const listProviders = route({
  ...get,
  path: '/api/operator/providers',
  summary: 'See which providers are set up',
  reply: listOf(Provider),
});

export const ProviderTest = z.object({
  result: z
    .enum(['sent', 'reached', 'no_device', 'failed'])
    .describe('`reached`: with nothing to send, it answered and did not refuse the settings.'),
  error: z.string().optional(),
  reason: Reason.optional(),
});
export type ProviderTest = z.infer<typeof ProviderTest>;

export const testProvider = route({
  ...post,
  path: '/api/operator/providers/:provider/test',
  summary: 'Make one real call to a provider',
  description: "A push goes to the caller's own device.",
  params: z.object({ provider: ProviderId }),
  body: z.object({ address: line(254).optional() }),
  reply: ProviderTest,
  errors: ['method_unavailable', 'invalid_address', 'country_not_allowed', 'too_many_tests'],
});

export const HealthSpan = z.enum(['day', 'week']);
export type HealthSpan = z.infer<typeof HealthSpan>;

export const HealthPeriod = z.object({
  startsAt: Timestamp,
  delivered: z.int(),
  failed: z.int().describe('Of the deliveries that began then. A retry that succeeds takes one off.'),
  queued: z.int().nullable().describe('The most that was measured. Null if the server was not running.'),
  databaseBytes: z.int().nullable(),
});
export type HealthPeriod = z.infer<typeof HealthPeriod>;

export const Health = z.object({
  queued: z.int().describe('Deliveries that have not ended, those awaiting a retry included.'),
  longestWaitSeconds: z.number().describe('How long the oldest that is due has waited for a worker.'),
  databaseBytes: z.int(),
  periods: z.array(HealthPeriod).describe('Oldest first: 24 of an hour, or 28 of six hours.'),
  failures: z.array(z.object({ channel: z.string(), count: z.int() })).describe('Most first.'),
});
export type Health = z.infer<typeof Health>;

export const getHealth = route({
  ...get,
  path: '/api/operator/health',
  summary: 'See the queue, failures and storage over time',
  query: z.object({ span: HealthSpan.default('day') }),
  reply: Health,
});

export const Act = z.object({
  id: Id,
  action: z.enum([
    'create_invite',
    'revoke_invite',
    'create_recovery_link',
    'disable_account',
    'enable_account',
    'grant_operator',
    'revoke_operator',
    'grant_reviewer',
    'revoke_reviewer',
    'test_provider',
    'sign_in_code',
    'sign_up_code',
  ]),
  isFromShell: z.boolean().describe('Done with `npm run admin`, by nobody in particular.'),
  operator: Person.nullable(),
  account: Person.nullable().describe('The one that was acted on, until it is purged.'),
  provider: ProviderId.nullable(),
  createdAt: Timestamp,
});
export type Act = z.infer<typeof Act>;

export const listActs = route({
  ...get,
  path: '/api/operator/log',
  summary: "List a year of operators' acts, newest first",
  query: PageQuery,
  reply: pageOf(Act),
});
