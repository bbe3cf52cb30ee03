import { z } from 'zod';
import { ChannelType } from './message.ts';
import { routesTagged } from './route.ts';
import { listOf, Localized } from './text.ts';

const route = routesTagged('Channels');

/** Names from the Lucide set. */
export const ChannelIcon = z.enum([
  'smartphone',
  'message-circle',
  'message-square-text',
  'messages-square',
  'phone-call',
  'mail',
  'webhook',
  'zap',
  'bird',
  'building',
  'bot',
  'send',
  'hash',
  'gamepad',
  'dog',
  'bell',
  'terminal',
  'users',
  'message-square-more',
  'brackets',
  'gauge',
  'bell-ring',
  'radio-tower',
]);
export type ChannelIcon = z.infer<typeof ChannelIcon>;

export const InstanceField = z.object({
  name: z.string().describe('`url`, `secret`, or a key of `options`.'),
  kind: z.enum(['url', 'secret', 'text', 'lines', 'choice']),
  label: Localized,
  required: z.boolean(),
  hint: Localized.optional(),
  placeholder: z.string().optional(),
  initial: z.string().optional(),
  choices: z.array(z.object({ value: z.string(), label: Localized, needsTeam: z.boolean().optional() })).optional(),
  onlyWith: z
    .object({ name: z.string(), values: z.array(z.string()) })
    .optional()
    .describe('It is used only while that option has one of these values.'),
  isAdvanced: z.boolean().optional().describe('An editor folds it away until it is used.'),
  canGenerate: z.boolean().optional().describe('POST /api/instances/secret offers a value.'),
});
export type InstanceField = z.infer<typeof InstanceField>;

export const isFieldInUse = ({ onlyWith }: InstanceField, options: Partial<Record<string, string>>) =>
  !onlyWith || onlyWith.values.includes(options[onlyWith.name] ?? '');

export const ChannelInfo = z
  .object({
    type: ChannelType,
    name: Localized,
    description: Localized.describe('One or two sentences on how to set it up.'),
    icon: ChannelIcon,
    setup: z
      .enum(['devices', 'instances', 'email', 'phone', 'guided'])
      .describe('`email` and `phone` bind an address by a code; `guided` binds by steps that the server gives.'),
    state: z.enum(['unavailable', 'not_set', 'ready']),
    count: z.int().describe('Of its instances, bindings or push devices.'),
    fields: z.array(InstanceField).describe('Of an instance.'),
    warning: Localized.nullable().describe('To be shown before a binding starts.'),
    boundTo: z.string().nullable().describe('The bound address, where there is one to show.'),
    notice: z
      .object({ text: Localized, needsAction: z.boolean() })
      .nullable()
      .describe('Such as that the user must write to the bot again.'),
  })
  .meta({ id: 'Channel' });
export type ChannelInfo = z.infer<typeof ChannelInfo>;

export const listChannels = route({
  method: 'GET',
  path: '/api/channels',
  access: 'user',
  team: 'member',
  summary: 'Describe each channel: its fields, binding method and state',
  reply: listOf(ChannelInfo),
});

export const Target = z.object({
  target: z.string().meta({ description: 'What to put in `channels`.', example: 'webhook:ops' }),
  channel: ChannelType,
  name: z.string(),
  isDefault: z.boolean().describe('Whether the bare channel name reaches it.'),
});
export type Target = z.infer<typeof Target>;

export const listTargets = route({
  method: 'GET',
  path: '/api/targets',
  access: 'userOrToken',
  team: 'member',
  summary: 'List, by name, where a send can go',
  reply: listOf(Target),
});
