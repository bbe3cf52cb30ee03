import { z } from 'zod';
import { routesTagged } from './route.ts';
import { ById, Id, listOf, Timestamp } from './text.ts';

const route = routesTagged('Scheduled sends');

export const scheduleLimits = { days: 366, perAccount: 1000 } as const;

export const ScheduledSend = z.object({
  id: Id.describe('That of the message which it will be.'),
  title: z.string(),
  sendAt: Timestamp,
  key: z.string().nullable(),
  source: z.string().describe('The name of its token or topic.'),
  tokenId: Id.nullable(),
  topicId: Id.nullable(),
});
export type ScheduledSend = z.infer<typeof ScheduledSend>;

export const listScheduled = route({
  method: 'GET',
  path: '/api/scheduled',
  access: 'userOrToken',
  team: 'member',
  summary: 'List the sends and posts that wait for their time, the next one first',
  description: 'A send token sees only its own.',
  reply: listOf(ScheduledSend),
});

export const cancelScheduled = route({
  method: 'POST',
  path: '/api/messages/:id/cancel',
  access: 'userOrToken',
  team: 'admin',
  summary: 'Cancel a scheduled send or post',
  description: 'A send token can cancel only its own.',
  params: ById,
  errors: ['message_not_found', 'already_sent'],
});
