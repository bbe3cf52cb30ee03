import * as routes from '@multipush/contract/posts';
import { ApiError, parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import type { Parts } from '../../parts.ts';
import { readPost } from './post-fields.ts';
import { findPost, findPostFor, hasGoneOut, isReadableBy, listBroadcasts, listPosts } from './posts.ts';
import { createPublisher } from './publish.ts';
import { cancelScheduledPost } from './stop.ts';
import { describeTopic } from './topics.ts';

export function addPostRoutes(api: Api, parts: Pick<Parts, 'db' | 'clock' | 'vault' | 'fanOut'>) {
  const { db } = parts;
  const publish = createPublisher(parts, parts.fanOut);

  api.raw(routes.publishPost, async ({ request, userId, tokenId, topicId: tokensTopicId }) => {
    const topicId = parseInput(routes.publishPost.params, request.params).id.toLowerCase();
    if (tokenId && tokensTopicId !== topicId) {
      throw new ApiError('invalid_token', { message: 'this token posts to another topic' });
    }
    const idempotencyKey = request.headers['idempotency-key']
      ? parseInput(routes.publishPost.headers, request.headers)['idempotency-key']
      : undefined;
    const { post, warnings } = await readPost(request);
    return { ...(await publish({ ownerId: userId, topicId, post, tokenId, idempotencyKey })), warnings };
  });

  api.on(routes.listPosts, async ({ userId, params, query }) => {
    const topic = await describeTopic(parts, userId, params.id);
    return listPosts(db, (eb) => eb.and([hasGoneOut(eb), isReadableBy(userId)(eb)]), { topicId: topic.id, ...query });
  });

  api.on(routes.getPost, ({ userId, params }) => findPostFor(db, userId, params.id));

  api.on(routes.listBroadcasts, async ({ userId, params, query }) => {
    const topic = await describeTopic(parts, userId, params.id);
    if (!topic.isOwner) throw new ApiError('topic_not_found');
    return listBroadcasts(db, { topicId: topic.id, ...query });
  });

  api.on(routes.cancelPost, async ({ userId, tokenId, params }) => {
    const { id } = await findPost(db, (eb) => eb.and({ ownerId: userId, 'posts.tokenId': tokenId }), params.id);
    if (!(await cancelScheduledPost(db, userId, id))) throw new ApiError('post_already_sent');
  });
}
