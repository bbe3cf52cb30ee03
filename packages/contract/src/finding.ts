import { z } from 'zod';
import { markRead } from './inbox.ts';
import { limits } from './limits.ts';
import { routesTagged } from './route.ts';
import { ById, Id, listOf } from './text.ts';

const route = routesTagged('Inbox');

export const listTags = route({
  method: 'GET',
  path: '/api/tags',
  access: 'user',
  scope: 'read',
  summary: 'List the tags of recent messages, the most used first',
  reply: listOf(z.string()),
});

const star = { path: '/api/messages/:id/star', access: 'user', params: ById, errors: ['message_not_found'] } as const;

export const starMessage = route({
  ...star,
  method: 'PUT',
  summary: 'Star a message',
  description: "It is then kept past the server's retention, with its files and results.",
});

export const unstarMessage = route({ ...star, method: 'DELETE', summary: "Remove a message's star" });

const Several = z.object({ ids: z.array(Id).min(1).max(limits.largestPage).describe('Unknown ones are skipped.') });

export const markSeveralRead = route({
  method: 'POST',
  path: '/api/messages/read-several',
  access: 'user',
  summary: 'Mark several messages read',
  description: 'As with marking all read, no alert is acknowledged.',
  body: Several.extend(markRead.body.shape),
});

export const deleteSeveral = route({
  method: 'POST',
  path: '/api/messages/delete-several',
  access: 'user',
  summary: 'Delete several messages',
  description: 'The same as deleting each.',
  body: Several,
});
