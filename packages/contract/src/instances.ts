import { z } from 'zod';
import { idempotent } from './idempotency.ts';
import { limits } from './limits.ts';
import { ChannelType, InstanceCode } from './message.ts';
import { Reason } from './reasons.ts';
import { routesTagged } from './route.ts';
import { ById, Id, line, listOf, Name, paragraph, requiredLine, Timestamp } from './text.ts';
import { withWarnings } from './warnings.ts';

const route = routesTagged('Channels');

export const Instance = z
  .object({
    id: Id,
    type: ChannelType,
    code: z.string(),
    name: z.string(),
    url: z.string().describe('Empty, like `options`, for a member of a team who is no admin.'),
    hasSecret: z.boolean(),
    options: z.record(z.string(), z.string()).describe("The values of a webhook's headers are hidden."),
    isDefault: z.boolean(),
    problem: z.string().nullable().describe('Why it is no longer called. Saving it or a manual retry clears this.'),
    reason: Reason.nullable().meta({ description: 'What `problem` is worded from.', example: null }),
    createdAt: Timestamp,
  })
  .meta({ id: 'Instance' });
export type Instance = z.infer<typeof Instance>;

export const InstanceSettings = z.object({
  url: requiredLine(limits.url).meta({ example: 'https://example.com/hooks/alerts' }),
  secret: line(1024).nullish().describe('When editing: absent keeps the stored one, null or empty removes it.'),
  options: z
    .record(z.string(), z.union([paragraph(8000), z.number().transform(String)]))
    .optional()
    .meta({
      description: "The type's own fields. When editing, an absent one is kept and an empty one removed.",
      example: {},
    }),
});
export type InstanceSettings = z.infer<typeof InstanceSettings>;

export const NewInstance = InstanceSettings.extend({
  type: ChannelType,
  code: InstanceCode,
  name: Name,
  isDefault: z.boolean().optional().describe('Each type has exactly one default: at first, its first instance.'),
});
export type NewInstance = z.infer<typeof NewInstance>;

export const listInstances = route({
  method: 'GET',
  path: '/api/instances',
  access: 'user',
  scope: 'manage',
  team: 'member',
  summary: 'List instances',
  reply: listOf(Instance),
});

export const createInstance = route({
  ...idempotent,
  method: 'POST',
  path: '/api/instances',
  access: 'user',
  scope: 'manage',
  team: 'admin',
  summary: 'Add an instance',
  body: NewInstance,
  reply: withWarnings(Instance),
  errors: ['unknown_channel', 'instance_code_taken', 'too_many_instances'],
});

export const updateInstance = route({
  method: 'PATCH',
  path: '/api/instances/:id',
  access: 'user',
  scope: 'manage',
  team: 'admin',
  summary: 'Edit an instance',
  description: 'Whatever is stored here and names its code follows a new one. Scripts must be changed by hand.',
  params: ById,
  body: NewInstance.omit({ type: true }).partial(),
  reply: withWarnings(Instance),
  errors: ['instance_not_found', 'instance_code_taken'],
});

export const InstanceUse = z.object({
  kind: z.enum(['token', 'heartbeat', 'rule', 'team', 'alert', 'message', 'question', 'scheduled']),
  id: Id.describe('For an alert, that of its latest message.'),
  name: z.string(),
  byCode: z.boolean().describe("False if it reaches the instance only as its type's default."),
});
export type InstanceUse = z.infer<typeof InstanceUse>;

export const listInstanceUses = route({
  method: 'GET',
  path: '/api/instances/:id/uses',
  access: 'user',
  team: 'admin',
  summary: 'List what deleting an instance would affect',
  description: 'Gives up to 100 of each kind. A message is one on its way, whose fallback has not been used.',
  params: ById,
  reply: listOf(InstanceUse).extend({
    nextDefault: Instance.pick({ id: true, code: true, name: true })
      .nullable()
      .describe('What would take over, if this is the default and has a sibling.'),
  }),
  errors: ['instance_not_found'],
});

export const deleteInstance = route({
  method: 'DELETE',
  path: '/api/instances/:id',
  access: 'user',
  scope: 'manage',
  team: 'admin',
  summary: 'Delete an instance',
  description: 'If it was the default, the oldest other instance of its type takes over.',
  params: ById,
  errors: ['instance_not_found'],
});

export const testInstance = route({
  method: 'POST',
  path: '/api/instances/test',
  access: 'user',
  scope: 'manage',
  team: 'admin',
  summary: 'Send a test message with these settings, saved or not',
  body: InstanceSettings.extend({ type: ChannelType, id: Id.optional().describe('Whose stored secret to use.') }),
  reply: z.object({ ok: z.boolean(), error: z.string().nullable(), reason: Reason.optional() }),
  errors: ['unknown_channel', 'instance_not_found', 'too_many_tests'],
});

export const previewWebhook = route({
  method: 'POST',
  path: '/api/instances/preview',
  access: 'user',
  team: 'admin',
  summary: "See the request that a webhook's test would make, without making it",
  body: testInstance.body.omit({ type: true }),
  reply: z.object({ request: z.string() }),
  errors: ['instance_not_found'],
});

export const generateSecret = route({
  method: 'POST',
  path: '/api/instances/secret',
  access: 'user',
  scope: 'manage',
  team: 'admin',
  summary: 'Generate a webhook signing secret',
  reply: z.object({ secret: z.string() }),
});
