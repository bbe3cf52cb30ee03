import { z } from 'zod';
import { Message } from './inbox.ts';
import { Priority } from './message.ts';
import { routesTagged } from './route.ts';
import { sendMessage, SendReply, SendRequest } from './send.ts';
import { ById, Id, pageOf, PageQuery, Timestamp } from './text.ts';
import { oneTopic } from './topics.ts';

const route = routesTagged('Broadcasts');

/** Nobody else may pass a person's quiet hours. */
export const PostPriority = Priority.exclude(['urgent'], 'must be low, normal or high');
export type PostPriority = z.infer<typeof PostPriority>;

export const NewPost = SendRequest.pick({ title: true, content: true, contentType: true, url: true }).extend({
  params: SendRequest.shape.params.describe('Shown with the post.'),
  priority: PostPriority.default('normal').describe('Low never rings.'),
  sendAt: SendRequest.shape.sendAt.describe('Up to a year ahead. Without one, the post goes out now.'),
  delaySeconds: SendRequest.shape.delaySeconds,
});
export type NewPost = z.infer<typeof NewPost>;

export const PostSummary = z.object({
  id: Id.describe('Also the id of the message in each inbox.'),
  topicId: Id,
  title: z.string(),
  preview: z.string(),
  priority: Priority,
  sendAt: Timestamp,
});
export type PostSummary = z.infer<typeof PostSummary>;

export const Post = PostSummary.extend(
  Message.pick({ source: true, content: true, contentType: true, url: true, params: true }).shape,
).meta({ id: 'Post' });
export type Post = z.infer<typeof Post>;

export const PostStatus = z
  .enum(['scheduled', 'sending', 'sent', 'cancelled', 'stopped'])
  .describe('A post is `stopped` if its topic could no longer broadcast before it had reached everyone.');
export type PostStatus = z.infer<typeof PostStatus>;

/** A post as its owner sees it. */
export const Broadcast = PostSummary.extend({
  status: PostStatus,
  reached: z.int().describe("How many subscribers' inboxes it has arrived in."),
  read: z.int(),
  isPrivate: z
    .boolean()
    .describe('Written or sent while the topic was private, so not for those who came later through Discover.'),
}).meta({ id: 'Broadcast' });
export type Broadcast = z.infer<typeof Broadcast>;

export const publishPost = route({
  method: 'POST',
  path: '/api/topics/:id/posts',
  access: 'userOrTopicToken',
  summary: "Broadcast to a topic's subscribers",
  description:
    'A 200 means that the post is committed; it reaches the inboxes moments later. Fields may come as they do for a send.',
  params: ById,
  headers: z.object({
    'idempotency-key': sendMessage.headers.shape['idempotency-key'].describe(
      'For 24 hours, a repeat gets the same post and publishes nothing.',
    ),
  }),
  body: NewPost.meta({ example: { title: 'Morning briefing', content: '**Three things** to know today' } }),
  alsoTakes: sendMessage.alsoTakes,
  reply: Broadcast.pick({ id: true, status: true, sendAt: true }).extend({ warnings: SendReply.shape.warnings }),
  errors: [
    'invalid_json',
    'invalid_encoding',
    'empty_message',
    'send_time_passed',
    'send_time_too_far',
    'send_time_crowded',
    'topic_not_found',
    'topic_not_approved',
    'topic_suspended',
    'too_many_scheduled_posts',
    'too_many_scheduled',
    'idempotency_conflict',
    'content_too_long',
    'too_many_posts',
  ],
});

export const listPosts = route({
  ...oneTopic,
  method: 'GET',
  path: '/api/topics/:id/posts',
  summary: 'List the posts that have gone out, newest first',
  description: 'Posts made while the topic was private are not shown to those who came later through Discover.',
  query: PageQuery,
  reply: pageOf(PostSummary),
});

export const getPost = route({
  method: 'GET',
  path: '/api/posts/:id',
  access: 'user',
  summary: 'Get a whole post',
  params: ById,
  reply: Post.extend({ isReported: z.boolean().describe('Whether you have an open report of it.') }),
  errors: ['post_not_found'],
});

export const listBroadcasts = route({
  ...oneTopic,
  method: 'GET',
  path: '/api/topics/:id/broadcasts',
  summary: 'List every post of your topic with its counts',
  description: 'The first page starts with all scheduled posts, the next one first. The rest follow, newest first.',
  query: PageQuery,
  reply: pageOf(Broadcast),
});

export const cancelPost = route({
  method: 'POST',
  path: '/api/posts/:id/cancel',
  access: 'userOrTopicToken',
  summary: 'Cancel a scheduled post',
  description: "A topic's token can cancel only its own.",
  params: ById,
  errors: ['post_not_found', 'post_already_sent'],
});
