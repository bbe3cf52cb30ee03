import { z } from 'zod';
import { Attachment } from './attachments.ts';
import { routesTagged } from './route.ts';
import { ById, Id, listOf, PageQuery, Timestamp } from './text.ts';

const route = routesTagged('Files');

export const downloadFile = route({
  method: 'GET',
  path: '/f/:key',
  access: 'public',
  summary: 'Download a file',
  description:
    'An address from the API works for one to two days, and one that a channel was sent for 30. Anything but a picture or plain text comes as a download.',
  params: z.object({ key: z.string().describe("From an attachment's `url`.") }),
  reply: z.string().meta({ format: 'binary' }),
  replyType: 'application/octet-stream',
  errors: ['file_not_found'],
});

/** The share of its room at which an account is warned. */
export const NEARLY_FULL = 0.9;

export const StoredFile = Attachment.extend({
  messageId: Id,
  title: z.string().describe("Its message's."),
  createdAt: Timestamp,
});
export type StoredFile = z.infer<typeof StoredFile>;

export const listFiles = route({
  method: 'GET',
  path: '/api/files',
  access: 'user',
  team: 'member',
  summary: 'See how much room files take, and list the largest',
  query: PageQuery.pick({ limit: true }),
  reply: listOf(StoredFile).extend({
    hasMore: z.boolean(),
    used: z.int().describe('In bytes.'),
    room: z.int().describe('What the account may use.'),
  }),
});

export const deleteFile = route({
  method: 'DELETE',
  path: '/api/files/:id',
  access: 'user',
  team: 'admin',
  summary: 'Delete a file',
  description: 'Its message stays, and says that the file was deleted.',
  params: ById,
  errors: ['file_not_found'],
});

export const deleteOldFiles = route({
  method: 'POST',
  path: '/api/files/delete',
  access: 'user',
  team: 'admin',
  summary: 'Delete the files of old messages',
  description: 'The messages stay, and starred ones keep their files.',
  body: z.object({ olderThanDays: z.int().min(1).max(3650) }),
  reply: z.object({ freed: z.int().describe('In bytes.') }),
});
