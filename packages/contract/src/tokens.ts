import { z } from 'zod';
import { idempotent } from './idempotency.ts';
import { Escalation, Priority, TargetNames } from './message.ts';
import { routesTagged } from './route.ts';
import { ById, Id, listOf, Name, Timestamp } from './text.ts';
import { withWarnings } from './warnings.ts';

const route = routesTagged('Tokens');

export const SendToken = z
  .object({
    id: Id,
    name: z.string(),
    last4: z.string(),
    defaultChannels: z.array(z.string()).describe('Used by a send that names no channels.'),
    defaultPriority: Priority,
    defaultFallback: z.array(z.string()),
    defaultEscalate: Escalation.nullable(),
    defaultMustAcknowledge: z.boolean(),
    lastUsedAt: Timestamp.nullable().describe('Of its last send, to within a minute.'),
    createdAt: Timestamp,
  })
  .meta({ id: 'SendToken' });
export type SendToken = z.infer<typeof SendToken>;

const RevealedToken = SendToken.extend({ token: z.string() });

export const NewToken = z.object({
  name: Name.meta({ example: 'CI' }),
  defaultChannels: TargetNames.optional(),
  defaultPriority: Priority.optional(),
  defaultFallback: TargetNames.optional(),
  defaultEscalate: Escalation.nullish(),
  defaultMustAcknowledge: z.boolean().optional(),
});
export type NewToken = z.infer<typeof NewToken>;

export const listTokens = route({
  method: 'GET',
  path: '/api/tokens',
  access: 'user',
  scope: 'manage',
  team: 'member',
  summary: 'List send tokens',
  reply: listOf(SendToken),
});

export const createToken = route({
  ...idempotent,
  method: 'POST',
  path: '/api/tokens',
  access: 'user',
  scope: 'manage',
  team: 'admin',
  summary: 'Create a send token',
  body: NewToken,
  reply: withWarnings(RevealedToken),
  errors: ['unknown_channel', 'too_many_tokens'],
});

const oneToken = {
  path: '/api/tokens/:id',
  access: 'user',
  scope: 'manage',
  params: ById,
  errors: ['token_not_found'],
} as const;

export const revealToken = route({
  ...oneToken,
  method: 'GET',
  team: 'admin',
  summary: 'Get a token, to copy it',
  reply: RevealedToken,
});

export const Refusal = z.object({
  at: Timestamp.describe('When it last happened.'),
  wayIn: z.string().meta({ description: "A method and a route's pattern, or `SMTP`.", example: 'POST /api/send' }),
  code: z.string().meta({ example: 'invalid_json' }),
  message: z.string().describe("The error's, less anything that it quoted from the request."),
  field: z.string().optional(),
  count: z.int().describe('Of the requests refused there for this cause.'),
});
export type Refusal = z.infer<typeof Refusal>;

export const listRefusals = route({
  ...oneToken,
  method: 'GET',
  path: '/api/tokens/:id/refusals',
  team: 'member',
  summary: "See why a token's requests were refused",
  description: 'The last five causes within a week, newest first. No body is kept.',
  reply: listOf(Refusal),
});

export const updateToken = route({
  ...oneToken,
  method: 'PATCH',
  team: 'admin',
  summary: 'Rename a token or change its defaults',
  body: NewToken.partial(),
  reply: withWarnings(SendToken),
});

export const regenerateToken = route({
  ...oneToken,
  method: 'POST',
  path: '/api/tokens/:id/regenerate',
  team: 'admin',
  summary: 'Replace a token; the old one stops working at once',
  reply: RevealedToken,
});

export const revokeToken = route({ ...oneToken, method: 'DELETE', team: 'admin', summary: 'Revoke a token' });
