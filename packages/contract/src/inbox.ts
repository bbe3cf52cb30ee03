import { z } from 'zod';
import { Action, Question } from './actions.ts';
import { Attachment } from './attachments.ts';
import { limits } from './limits.ts';
import { AlertStatus, ContentType, Priority } from './message.ts';
import { routesTagged } from './route.ts';
import { Tag } from './tags.ts';
import { ById, Id, line, listOf, pageOf, PageQuery, Timestamp } from './text.ts';

const route = routesTagged('Inbox');

export const TeamBadge = z.object({ id: Id, name: z.string() });

export const InboxItem = z
  .object({
    id: Id,
    seq: z.int().describe('Orders the inbox: a later arrival has a greater one.'),
    title: z.string(),
    preview: z.string(),
    match: z.string().optional().describe('With `search`: the matching line of its body, params or file names.'),
    priority: Priority,
    tags: z.array(z.string()),
    count: z
      .int()
      .describe(
        'Of the sends with its `key` up to this one, less those deleted. The row of the latest replaces the others.',
      ),
    requestedChannels: z.array(z.string()),
    attachmentCount: z.int(),
    tokenId: Id.nullable(),
    topicId: Id.nullable(),
    team: TeamBadge.nullish(),
    source: z.string().nullable().describe('The name that its token or topic had when it was sent.'),
    createdAt: Timestamp,
    readAt: Timestamp.nullable(),
    isStarred: z.boolean(),
    starredBefore: z.int().describe('How many of the earlier sends in `count` are starred.'),
    alert: AlertStatus.nullable().describe('Set on a send that has a key or an escalation, or must be acknowledged.'),
    question: Question.nullable().describe('Set on a send that has answer buttons or allows a reply.'),
  })
  .meta({ id: 'InboxItem' });
export type InboxItem = z.infer<typeof InboxItem>;

/** Apart from `readAt`, stars, `alert`, `question`, its buttons' results, `count` and `attachments`, a message never changes. */
export const Message = InboxItem.extend({
  userId: Id.describe('Whose inbox it is in.'),
  content: z.string(),
  contentType: ContentType,
  url: z.string().nullable(),
  params: z.record(z.string(), z.string()),
  actions: z.array(Action),
  attachments: z.array(Attachment),
}).meta({ id: 'Message' });
export type Message = z.infer<typeof Message>;

export type Provenance = Partial<Pick<Message, 'topicId' | 'contentType'>> & { params?: Message['params'] | null };

/** A post or a mail may be a stranger's, and the hosts of its pictures would learn the reader's IP address. */
export const mayBeAStrangers = ({ topicId, contentType, params }: Provenance) =>
  Boolean(topicId) || (contentType === 'html' && params?.from !== undefined);

export const KeptMessage = Message.extend({
  earlier: z.array(Message).optional().describe('With `withEarlier`: the last few sends with its `key`, newest first.'),
});
export type KeptMessage = z.infer<typeof KeptMessage>;

export const InboxFilter = z.object({
  filter: z.enum(['all', 'unread', 'topic', 'starred']).default('all'),
  search: line(limits.title)
    .optional()
    .describe('Words that must all be in the title, body, params, tags or file names, in any case.'),
  tokenId: Id.optional(),
  tag: Tag.optional(),
  priority: Priority.optional(),
  since: Timestamp.optional().describe('Leaves out what was sent before this time.'),
  until: Timestamp.optional().describe('Leaves out what was sent at or after this time.'),
});
export type InboxFilter = z.infer<typeof InboxFilter>;

/** Such a filter also finds a send whose row a later one with its key has taken over. */
export const looksInOccurrences = ({ filter, search, tag, priority, since, until }: InboxFilter) =>
  filter === 'starred' || [search?.trim(), tag, priority, since, until].some(Boolean);

export const InboxPage = listOf(InboxItem).extend({
  removedIds: z.array(Id).describe('With `after`: the messages that have left the inbox.'),
  cursor: z.string().describe('Pass it as `after` to learn what has changed since this answer.'),
  hasMore: z.boolean(),
  unreadCount: z.int(),
});
export type InboxPage = z.infer<typeof InboxPage>;

export const listMessages = route({
  method: 'GET',
  path: '/api/messages',
  access: 'user',
  scope: 'read',
  summary: 'List the inbox, or what has changed in it',
  description:
    'Gives the newest page, or an older one with `before`. A search, tag, priority or time finds the latest matching send of each key. With `after`, it gives every arrival, read and removal since that cursor, oldest change first and unfiltered. A cursor expires when it is very old, or when the server has been restored to a time before it.',
  query: PageQuery.extend({
    ...InboxFilter.shape,
    after: z
      .string()
      .regex(/^\d{1,15}(\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}){0,2}$/, 'must be a cursor from an earlier answer')
      .optional(),
  }),
  reply: InboxPage,
  errors: ['cursor_expired', 'message_not_found'],
});

const oneMessage = { path: '/api/messages/:id', access: 'user', params: ById, errors: ['message_not_found'] } as const;

export const getMessage = route({
  ...oneMessage,
  method: 'GET',
  scope: 'read',
  summary: 'Get a whole message',
  reply: Message,
});

export const getMessages = route({
  method: 'POST',
  path: '/api/messages/lookup',
  access: 'user',
  scope: 'read',
  summary: 'Get several whole messages',
  description: 'For filling an offline cache. Unknown ids are left out.',
  body: z.object({ ids: z.array(Id).min(1).max(limits.pageSize), withEarlier: z.boolean().optional() }),
  reply: listOf(KeptMessage),
});

export const listOccurrences = route({
  ...oneMessage,
  method: 'GET',
  path: '/api/messages/:id/occurrences',
  scope: 'read',
  summary: "List the sends that share this message's row, newest first",
  query: PageQuery,
  reply: pageOf(InboxItem),
});

export const getTopicAccess = route({
  ...oneMessage,
  method: 'GET',
  path: '/api/messages/:id/topic-access',
  summary: 'Learn whether a post can be reported, and its topic viewed or muted',
  reply: z.object({ canView: z.boolean(), canMute: z.boolean(), canReport: z.boolean() }),
});

const ReadTime = z.object({ readAt: Timestamp.optional().describe('For a read made offline.') });

export const markRead = route({
  ...oneMessage,
  method: 'PATCH',
  path: '/api/messages/:id/read',
  summary: 'Mark a message read',
  description: 'The earliest time is kept.',
  body: ReadTime,
  reply: z.object({ readAt: Timestamp }),
});

const ReadAll = ReadTime.extend({
  upToId: Id.optional().describe('Leaves unread what arrived after this message.'),
  upToSeq: z.int().optional().describe('The same, by its `seq`.'),
});
export type ReadAll = z.infer<typeof ReadAll>;

export const markAllRead = route({
  method: 'POST',
  path: '/api/messages/read',
  access: 'user',
  summary: 'Mark every message read',
  body: ReadAll,
  errors: ['message_not_found'],
});

export const deleteMessage = route({
  ...oneMessage,
  method: 'DELETE',
  summary: 'Delete a message',
  description:
    'Earlier sends with its `key` go with it unless they are starred, and later ones stay. They leave the send log too, while stats go on counting them. Deliveries that are under way still finish.',
});
