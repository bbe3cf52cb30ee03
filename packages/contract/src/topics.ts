import { z } from 'zod';
import { idempotent } from './idempotency.ts';
import { routesTagged } from './route.ts';
import { ById, Id, line, listOf, pageOf, PageQuery, paragraph, requiredLine, Timestamp, visibleLine } from './text.ts';

const route = routesTagged('Topics');

/** Lengths are in characters. */
export const topicLimits = {
  name: 30,
  description: 200,
  scheduleNote: 60,
  /** Of a report's note and of a reviewer's reason. */
  note: 500,
  topicsPerUser: 20,
  subscriptionsPerUser: 200,
  postsPerHour: 30,
  scheduledPosts: 50,
  schedulingsPerHour: 100,
  reportsPerDay: 20,
  /** For which reviewers keep what was reported of a deleted topic, and longer while a report is open. */
  evidenceDays: 30,
  inviteGuessesPerHour: 10,
} as const;

export const TopicCategory = z.enum(['briefing', 'weather', 'markets', 'tech', 'status', 'life', 'other']);
export type TopicCategory = z.infer<typeof TopicCategory>;

export const Visibility = z.enum(['public', 'private']);
export type Visibility = z.infer<typeof Visibility>;

export const TopicStatus = z.enum(['pending', 'approved', 'rejected', 'suspended']);
export type TopicStatus = z.infer<typeof TopicStatus>;

/** What a reviewer approves. */
export const TopicText = z.object({
  name: visibleLine(topicLimits.name).meta({ example: 'Morning briefing' }),
  description: paragraph(topicLimits.description),
  category: TopicCategory,
  scheduleNote: line(topicLimits.scheduleNote).meta({ example: 'Weekdays at 08:00' }),
});
export type TopicText = z.infer<typeof TopicText>;

export const TopicEdit = TopicText.extend({ status: z.enum(['pending', 'rejected']) });
export type TopicEdit = z.infer<typeof TopicEdit>;

export const Topic = TopicText.extend({
  id: Id,
  ownerId: Id,
  visibility: Visibility,
  status: TopicStatus.describe('A private topic needs no review, so it is `approved` unless it is suspended.'),
  subscriberCount: z.int(),
  createdAt: Timestamp,
  isOwner: z.boolean(),
  isOwnerActive: z.boolean().describe("While the owner's account is disabled or being deleted, it sends nothing."),
  isSubscribed: z.boolean(),
  isReported: z.boolean().describe('Whether you have an open report of the topic itself.'),
  wasListed: z.boolean().describe('Once it has been in Discover, its text is reviewed even while it is private.'),
  inviteCode: z.string().nullable().describe('For the owner of a private topic.'),
  edit: TopicEdit.nullable().describe('For the owner: new text that nobody else sees until it is approved.'),
  reason: z.string().nullable().describe('For the owner: why the topic is suspended, or it or its edit was rejected.'),
}).meta({ id: 'Topic' });
export type Topic = z.infer<typeof Topic>;

export const canBroadcast = ({ status }: Pick<Topic, 'status'>) => status === 'approved';

/** Whether it is in Discover. */
export const isListed = ({ status, visibility, isOwnerActive }: Topic) =>
  status === 'approved' && visibility === 'public' && isOwnerActive;

export const TopicForm = TopicText.extend({ visibility: Visibility });
export type TopicForm = z.infer<typeof TopicForm>;

export const TopicSearch = line(topicLimits.description).optional().describe('Part of a name or a description.');

export const DiscoverFilter = z.object({ category: TopicCategory.optional(), search: TopicSearch });
export type DiscoverFilter = z.infer<typeof DiscoverFilter>;

export const discoverTopics = route({
  method: 'GET',
  path: '/api/topics',
  access: 'user',
  summary: 'Discover approved public topics, the most subscribed first',
  query: DiscoverFilter.extend({
    offset: z.coerce.number<number>().int().min(0).default(0),
    limit: PageQuery.shape.limit,
  }),
  reply: pageOf(Topic),
});

export const listOwnTopics = route({
  method: 'GET',
  path: '/api/topics/mine',
  access: 'user',
  summary: 'List the topics that you own',
  reply: listOf(Topic),
});

export const listSubscribedTopics = route({
  method: 'GET',
  path: '/api/topics/subscribed',
  access: 'user',
  summary: 'List the topics that you subscribe to',
  reply: listOf(Topic),
});

export const createTopic = route({
  ...idempotent,
  method: 'POST',
  path: '/api/topics',
  access: 'user',
  summary: 'Create a topic',
  description: 'A public topic is pending until a reviewer approves it. A private one can broadcast at once.',
  body: TopicForm.extend({
    description: TopicForm.shape.description.default(''),
    category: TopicCategory.default('other'),
    scheduleNote: TopicForm.shape.scheduleNote.default(''),
  }),
  reply: Topic,
  errors: ['too_many_topics'],
});

export const oneTopic = { path: '/api/topics/:id', access: 'user', params: ById, errors: ['topic_not_found'] } as const;

export const getTopic = route({ ...oneTopic, method: 'GET', summary: 'Get a topic', reply: Topic });

export const updateTopic = route({
  ...oneTopic,
  method: 'PATCH',
  summary: 'Change a topic',
  description:
    'A topic that becomes public is pending again. Once a topic has been in Discover, new text waits in `edit` for a reviewer while the approved text stays in use.',
  body: TopicForm.partial(),
  reply: Topic,
  errors: ['topic_not_found', 'topic_suspended'],
});

export const deleteTopic = route({
  ...oneTopic,
  method: 'DELETE',
  summary: 'Delete a topic',
  description: 'Its posts leave every inbox. Reviewers keep what was reported.',
});

const subscription = { ...oneTopic, path: '/api/topics/:id/subscription' } as const;

export const subscribe = route({
  ...subscription,
  method: 'PUT',
  summary: 'Subscribe to a topic',
  errors: ['topic_not_found', 'too_many_subscriptions'],
});

export const unsubscribe = route({ ...subscription, method: 'DELETE', summary: 'Leave a topic', errors: [] });

export const JoinForm = z.object({ inviteCode: requiredLine(100).meta({ example: '7K2M-Q9XD-4TBN-W6HC' }) });

export const joinTopic = route({
  method: 'POST',
  path: '/api/topics/join',
  access: 'user',
  summary: 'Join a private topic with its invite code',
  description: 'Case, spaces and dashes in the code do not matter.',
  body: JoinForm,
  reply: Topic,
  errors: ['invite_not_found', 'topic_suspended', 'too_many_subscriptions', 'too_many_invite_guesses'],
});

export const replaceInviteCode = route({
  ...oneTopic,
  method: 'POST',
  path: '/api/topics/:id/invite-code',
  summary: 'Replace an invite code',
  description: 'The old code stops working at once. Those who have joined stay.',
  reply: Topic,
});

export const removeSubscribers = route({
  ...oneTopic,
  method: 'DELETE',
  path: '/api/topics/:id/subscribers',
  summary: "Remove a private topic's members, and replace its invite code",
  description: 'They keep the posts that they have received, and can join again with the new code.',
  reply: Topic,
});

const topicToken = { ...oneTopic, path: '/api/topics/:id/token' } as const;

export const getTopicToken = route({
  ...topicToken,
  method: 'GET',
  summary: 'Get the token that posts to a topic, if it has one',
  reply: z.object({ token: z.string().nullable() }),
});

export const issueTopicToken = route({
  ...topicToken,
  method: 'POST',
  summary: 'Issue a token that posts to this topic and does nothing else',
  description: 'It replaces any earlier one.',
  reply: z.object({ token: z.string() }),
});

export const revokeTopicToken = route({ ...topicToken, method: 'DELETE', summary: "Revoke a topic's token" });
