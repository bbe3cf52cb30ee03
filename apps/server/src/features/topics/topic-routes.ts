import * as routes from '@multipush/contract/topics';
import type { Core } from '../../core.ts';
import { takePage } from '../../db/page.ts';
import type { Api } from '../../http/api.ts';
import { addTopic, changeTopic, removeMembers, replaceInvite } from './editing.ts';
import { createTopicRemover } from './erase.ts';
import { joinByInvite, leaveTopic, subscribedTopicIds, subscribeTo } from './subscriptions.ts';
import { describeTopic, isListed, mentions, seenBy, selectTopics } from './topics.ts';

type Needs = Pick<Core, 'db' | 'preparedDb' | 'clock' | 'vault' | 'jobs'>;

export function addTopicRoutes(api: Api, core: Needs) {
  const { db, vault } = core;
  const removeTopic = createTopicRemover(core);

  api.on(routes.discoverTopics, ({ userId, query: { category, search, offset, limit } }) => {
    const found = selectTopics(db, userId)
      .where(isListed)
      .where((eb) => eb.and({ category }))
      .where(mentions(search));
    return takePage(
      found.orderBy('subscriberCount', 'desc').orderBy('id').offset(offset),
      limit,
      seenBy(vault, userId),
    );
  });

  api.on(routes.listOwnTopics, async ({ userId }) => {
    const owned = selectTopics(db, userId).where('ownerId', '=', userId);
    return { items: (await owned.orderBy('id', 'desc').execute()).map(seenBy(vault, userId)) };
  });

  api.on(routes.listSubscribedTopics, async ({ userId }) => {
    const subscribed = selectTopics(db, userId).where('id', 'in', subscribedTopicIds(db, userId));
    return { items: (await subscribed.orderBy('name').execute()).map(seenBy(vault, userId)) };
  });

  api.on(routes.createTopic, async ({ userId, body, tx }) => {
    const needs = { ...core, db: tx };
    return describeTopic(needs, userId, await addTopic(needs, userId, body));
  });
  api.on(routes.getTopic, ({ userId, params }) => describeTopic(core, userId, params.id));
  api.on(routes.updateTopic, async ({ userId, params, body }) => {
    await changeTopic(core, userId, params.id, body);
    return describeTopic(core, userId, params.id);
  });
  api.on(routes.deleteTopic, ({ userId, params }) => removeTopic(userId, params.id));

  api.on(routes.subscribe, ({ userId, params }) => subscribeTo(core, userId, params.id));
  api.on(routes.unsubscribe, ({ userId, params }) => leaveTopic(db, userId, params.id));
  api.on(routes.joinTopic, async ({ userId, body }) =>
    describeTopic(core, userId, await joinByInvite(core, userId, body.inviteCode)),
  );
  api.on(routes.removeSubscribers, async ({ userId, params }) => {
    await removeMembers(core, userId, params.id);
    return describeTopic(core, userId, params.id);
  });
  api.on(routes.replaceInviteCode, async ({ userId, params }) => {
    await replaceInvite(core, userId, params.id);
    return describeTopic(core, userId, params.id);
  });
}
