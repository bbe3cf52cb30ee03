import { z } from 'zod';
import { limits } from './limits.ts';
import { AlertStatus, ChannelType, Priority, RuleName } from './message.ts';
import { Reason } from './reasons.ts';
import { routesTagged } from './route.ts';
import { ById, Id, listOf, pageOf, PageQuery, Timestamp } from './text.ts';

const route = routesTagged('Deliveries');

export const DeliveryStatus = z.enum(['queued', 'sending', 'delivered', 'failed']);
export type DeliveryStatus = z.infer<typeof DeliveryStatus>;

export const isUnderway = ({ status }: { status: DeliveryStatus }) => status === 'queued' || status === 'sending';

export const Delivery = z
  .object({
    id: Id,
    channel: ChannelType,
    instanceCode: z.string().nullable().meta({ example: 'ops' }),
    recipient: z
      .object({ userId: Id, name: z.string().nullable() })
      .nullish()
      .meta({ description: 'In a team, the member whose channel it is. One who has left has no name.', example: null }),
    cause: z.enum(['requested', 'fallback', 'escalation', 'answer']),
    status: DeliveryStatus,
    error: z
      .string()
      .nullable()
      .meta({ description: 'Why the latest attempt failed. For people: the wording may change.', example: null }),
    errorCode: Reason.shape.code.nullable().meta({ example: null }),
    note: z.string().nullable().meta({ description: 'Such as why a delivered message did not ring.', example: null }),
    noteCode: Reason.shape.code.nullable().meta({ example: null }),
    reason: Reason.nullable().meta({ description: 'What `error` or `note` is worded from.', example: null }),
    attempts: z.int().meta({ example: 0 }),
    updatedAt: Timestamp,
  })
  .meta({ id: 'Delivery' });
export type Delivery = z.infer<typeof Delivery>;

const Attempt = z.object({
  startedAt: Timestamp,
  durationMs: z.int(),
  error: z.string().nullable(),
  reason: Reason.nullable(),
});

export const DeliveryDetail = Delivery.extend({
  createdAt: Timestamp,
  nextAttemptAt: Timestamp.nullable(),
  history: z.array(Attempt).describe('Every attempt, oldest first, those before a manual retry included.'),
});
export type DeliveryDetail = z.infer<typeof DeliveryDetail>;

export const SendStory = listOf(DeliveryDetail).extend({
  title: z.string(),
  priority: Priority,
  createdAt: Timestamp,
  sendAt: Timestamp.optional().describe('Set while it waits for its time.'),
  readAt: Timestamp.nullable(),
  shownOn: z
    .array(z.object({ deviceName: z.string(), shownAt: Timestamp }))
    .describe('The devices that have reported showing its notification. Not every platform can report.'),
  alert: AlertStatus.nullable(),
  rule: RuleName.optional().describe('The rule that routed it, as it was then.'),
  fallback: z.object({ channels: z.array(z.string()), usedAt: Timestamp.nullable() }).nullable(),
  escalation: z
    .object({ channels: z.array(z.string()), dueAt: Timestamp, state: z.enum(['pending', 'sent', 'cancelled']) })
    .nullable(),
});
export type SendStory = z.infer<typeof SendStory>;

export const SendSummary = z.object({
  id: Id,
  title: z.string(),
  tokenName: z.string().nullable(),
  topicId: Id.nullable().describe('Set on a broadcast, which has no deliveries of its own.'),
  createdAt: Timestamp,
  deliveries: z.array(Delivery),
});
export type SendSummary = z.infer<typeof SendSummary>;

export const SendFilter = z.object({
  channel: ChannelType.regex(/^[a-z]+$/).optional(),
  tokenId: Id.optional(),
  since: Timestamp.optional().describe('Leaves out what was sent before this time.'),
});
export type SendFilter = z.infer<typeof SendFilter>;

export const listDeliveries = route({
  method: 'GET',
  path: '/api/messages/:id/deliveries',
  access: 'userOrToken',
  scope: 'read',
  team: 'member',
  teamFrom: 'message',
  summary: 'See what became of a message',
  description: 'A send token sees only the messages that it sent. Of its escalations, the latest 100 are listed.',
  params: ById,
  reply: SendStory,
  errors: ['message_not_found'],
});

export const listSends = route({
  method: 'GET',
  path: '/api/sends',
  access: 'user',
  team: 'member',
  summary: 'List sends, newest first',
  description: "Of each one's escalations, the latest 10 are listed.",
  query: PageQuery.extend({ ...SendFilter.shape, status: DeliveryStatus.optional() }),
  reply: pageOf(SendSummary),
});

export const retryDelivery = route({
  method: 'POST',
  path: '/api/deliveries/:id/retry',
  access: 'user',
  team: 'admin',
  teamFrom: 'delivery',
  summary: 'Retry a delivery that has failed, or waits for its next attempt',
  description:
    "Resets its attempts and uses the channel as it is set up now: a send that named no instance goes to today's default.",
  params: ById,
  reply: Delivery,
  errors: ['delivery_not_found', 'delivery_not_failed'],
});

export const listFailedDeliveries = route({
  method: 'GET',
  path: '/api/deliveries/failed',
  access: 'user',
  team: 'admin',
  summary: 'Find the latest 1,000 failed deliveries that can be retried',
  query: SendFilter,
  reply: z.object({
    ids: z.array(Id),
    oldestAt: Timestamp.nullable().describe('When the oldest of them was sent.'),
    hasMore: z.boolean(),
  }),
});

export const retryFailedDeliveries = route({
  method: 'POST',
  path: '/api/deliveries/retry',
  access: 'user',
  team: 'admin',
  summary: 'Retry the latest 1,000 failed deliveries',
  body: SendFilter.extend({
    ids: z.array(Id).max(limits.retriesAtOnce).optional().describe('Leaves out all but these.'),
  }),
  reply: z.object({ retried: z.int() }),
});
