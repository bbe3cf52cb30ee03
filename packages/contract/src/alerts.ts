import { z } from 'zod';
import { DeliveryDetail } from './deliveries.ts';
import { reportShownWebPush } from './devices.ts';
import { TeamBadge } from './inbox.ts';
import { limits } from './limits.ts';
import { AlertStatus, Priority, Step } from './message.ts';
import { teamLimits } from './rota.ts';
import { routesTagged } from './route.ts';
import { ById, Id, line, listOf, PageQuery, Timestamp } from './text.ts';

const route = routesTagged('Alerts');

const OpenAlert = AlertStatus.extend({
  key: z.string(),
  title: z.string(),
  priority: Priority,
  source: z.string().nullable(),
  team: TeamBadge.nullable(),
  count: z.int().describe('Of its occurrences since it fired.'),
});

export const AlertEvent = z.object({
  kind: z.enum(['fired', 'reopened', 'acknowledged', 'snoozed', 'handed_over', 'resolved']),
  createdAt: Timestamp,
  userId: Id.nullable().describe('The person who did it.'),
  name: z.string().nullable().describe('Theirs, while they are in its team.'),
  toName: z.string().nullable().describe('Of the member whom it was handed to.'),
  note: z.string().nullable(),
  via: z.string().nullable().describe('`read`, `delete`, or the channel whose link or button was used.'),
});
export type AlertEvent = z.infer<typeof AlertEvent>;

export const listAlerts = route({
  method: 'GET',
  path: '/api/alerts',
  access: 'user',
  scope: 'read',
  team: 'member',
  summary: 'List the open alerts, firing and newest first',
  description: "A person's include those of their teams.",
  query: PageQuery.pick({ limit: true }),
  reply: listOf(OpenAlert).extend({ total: z.int(), firing: z.int() }),
});

const ofMessage = {
  access: 'user',
  team: 'member',
  teamFrom: 'message',
  params: ById,
  errors: ['message_not_found', 'not_an_alert'],
} as const;

export const getAlertTimeline = route({
  ...ofMessage,
  method: 'GET',
  path: '/api/messages/:id/timeline',
  scope: 'read',
  summary: "See who was tried for this message's alert, and what came of it",
  description: 'Gives the latest 200 events and deliveries, oldest first.',
  reply: z.object({
    alert: AlertStatus,
    steps: z.array(Step),
    events: z.array(AlertEvent),
    deliveries: z.array(DeliveryDetail),
  }),
});

const handling = {
  ...ofMessage,
  method: 'POST',
  reply: AlertStatus,
  errors: [...ofMessage.errors, 'alert_fired_again'],
} as const;

export const acknowledgeAlert = route({
  ...handling,
  path: '/api/messages/:id/acknowledge',
  summary: "Acknowledge this message's alert",
  description: 'It pages nobody more until there is news.',
});

export const acknowledgeFromWebPush = route({
  method: 'POST',
  path: '/api/web-push/acknowledge',
  access: 'public',
  summary: "Acknowledge an alert from a browser's notification",
  description: reportShownWebPush.description,
  body: reportShownWebPush.body.extend({ messageId: Id }),
  errors: ['device_not_found', ...handling.errors],
});

export const snoozeAlert = route({
  ...handling,
  path: '/api/messages/:id/snooze',
  summary: "Acknowledge this message's alert for a while",
  description: 'Unless it is resolved by then, it rings again and its escalation starts over.',
  body: z.object({ seconds: z.int().min(1).max(limits.snoozeSeconds).meta({ example: 3600 }) }),
});

export const resolveAlert = route({
  ...handling,
  path: '/api/messages/:id/resolve',
  access: 'userOrToken',
  summary: "Resolve this message's alert",
  description: 'Whoever was paged is told. A send token can resolve only its own.',
});

export const handOverAlert = route({
  ...handling,
  path: '/api/messages/:id/hand-over',
  summary: "Hand a team's alert to another member",
  description: 'It pages them and fires until they acknowledge it. Its ladder starts over, with them as `oncall`.',
  body: z.object({ userId: Id, note: line(teamLimits.note).optional() }),
  errors: [...handling.errors, 'member_not_found', 'alert_over'],
});
