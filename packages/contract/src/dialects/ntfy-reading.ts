import { z } from 'zod';
import { routesTagged } from '../route.ts';
import { Text } from './lenient.ts';
import { NTFY_REFUSAL } from './ntfy.ts';

const route = routesTagged('Other tools');

export const NtfySubscription = z.object({
  poll: Text.describe('`1` gives the backlog, and closes.'),
  since: Text.describe("`all`, `latest`, `none`, a message's id, a Unix time, or an age such as `10m`."),
  id: Text,
  title: Text,
  message: Text,
  priority: Text.describe('Any of these, such as `4,5`.'),
  tags: Text.describe('All of these.'),
});

export const NtfyEvent = z.object({
  id: z.string(),
  time: z.int(),
  event: z.enum(['open', 'keepalive', 'message']),
  topic: z.string(),
  title: z.string().optional(),
  message: z.string().optional(),
  content_type: z.string().optional(),
  priority: z.int().optional(),
  tags: z.array(z.string()).optional(),
  click: z.string().optional(),
  attachment: z.object({ name: z.string(), url: z.string(), type: z.string(), size: z.int().optional() }).optional(),
  actions: z
    .array(
      z.object({ id: z.string(), action: z.literal('view'), label: z.string(), url: z.string(), clear: z.boolean() }),
    )
    .optional(),
});
export type NtfyEvent = z.infer<typeof NtfyEvent>;

const reading = {
  method: 'GET',
  access: 'key',
  scope: 'read',
  params: z.object({ topic: z.string().describe('Tags with commas between them. `inbox` is every message.') }),
  refusal: NTFY_REFUSAL,
} as const;

const subscribing = (format: string, name: string, replyType: string) =>
  route({
    ...reading,
    path: `/ntfy/:topic/${format}`,
    summary: `Subscribe as to ntfy, ${name}`,
    query: NtfySubscription,
    reply: replyType.endsWith('json') ? NtfyEvent : z.string(),
    replyType,
  });

export const subscribeAsNtfy = {
  json: subscribing('json', 'in lines of JSON', 'application/x-ndjson'),
  sse: subscribing('sse', 'by server-sent events', 'text/event-stream'),
  raw: subscribing('raw', 'in lines of text', 'text/plain'),
  ws: subscribing('ws', 'by WebSocket', 'application/json'),
};

export const checkNtfyAccess = route({
  ...reading,
  path: '/ntfy/:topic/auth',
  summary: 'Check that a key may subscribe, as with ntfy',
  reply: z.object({ success: z.boolean() }),
});

const account = {
  access: 'public',
  description: 'It takes an API key or a send token.',
  refusal: NTFY_REFUSAL,
} as const;

export const getNtfyAccount = route({
  ...account,
  method: 'GET',
  path: '/ntfy/v1/account',
  summary: 'Check a credential as an ntfy account',
  reply: z.object({ username: z.string(), role: z.string(), stats: z.record(z.string(), z.int()) }),
});

export const getNtfyToken = route({
  ...account,
  method: 'POST',
  path: '/ntfy/v1/account/token',
  summary: 'Get the same credential back, in place of a new ntfy token',
  reply: z.object({ token: z.string(), last_access: z.int() }),
});
