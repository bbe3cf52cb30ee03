import { z } from 'zod';
import { idempotent } from './idempotency.ts';
import { routesTagged, SCOPES } from './route.ts';
import { ById, Id, listOf, Name, Timestamp } from './text.ts';

const route = routesTagged('API keys');

const Scopes = z
  .array(z.enum(SCOPES, 'must be read or manage'))
  .describe('`read` reads messages and alerts. `manage` reads and changes tokens, instances, heartbeats and rules.');

const IsPhone = z.boolean().describe("It counts as a device while ntfy's app is subscribed with it.");

export const ApiKey = z
  .object({
    id: Id,
    name: z.string(),
    scopes: Scopes,
    isPhone: IsPhone,
    isConnected: z.boolean().describe('As a phone.'),
    last4: z.string(),
    createdAt: Timestamp,
    lastUsedAt: Timestamp.nullable().describe('To the minute.'),
  })
  .meta({ id: 'ApiKey' });
export type ApiKey = z.infer<typeof ApiKey>;

export const NewApiKey = z.object({
  name: Name.meta({ example: 'Status board' }),
  scopes: Scopes.min(1, 'must not be empty'),
  isPhone: IsPhone.optional(),
});
export type NewApiKey = z.infer<typeof NewApiKey>;

const all = { path: '/api/keys', access: 'user' } as const;

export const listKeys = route({ ...all, method: 'GET', summary: 'List API keys', reply: listOf(ApiKey) });

export const createKey = route({
  ...all,
  ...idempotent,
  method: 'POST',
  summary: 'Create an API key',
  body: NewApiKey,
  reply: ApiKey.extend({ key: z.string().describe('It cannot be shown again.') }),
  errors: ['too_many_keys'],
});

export const revokeKey = route({
  method: 'DELETE',
  path: '/api/keys/:id',
  access: 'user',
  summary: 'Revoke an API key',
  params: ById,
  errors: ['key_not_found'],
});
