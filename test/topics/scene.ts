import { listBroadcasts, listPosts, publishPost } from '@multipush/contract/posts';
import * as review from '@multipush/contract/review';
import * as topics from '@multipush/contract/topics';

export const at = ({ id }) => ({ params: { id } });

/** The status and code of an answer, such as `404 topic_not_found`. */
export const refusal = async (answer) => {
  const { status, body } = await answer;
  return `${status} ${body.code}`;
};

/** A person, with what they can do about topics. */
export function withTopics(person) {
  const titlesIn = async (page) => (await page).items.map(({ title }) => title);
  return {
    ...person,
    create: (form = {}) =>
      person.call(topics.createTopic, {
        body: { name: 'Morning briefing', description: 'What happened overnight', visibility: 'public', ...form },
      }),
    change: (topic, body) => person.call(topics.updateTopic, { ...at(topic), body }),
    view: (topic) => person.call(topics.getTopic, at(topic)),
    discover: async (query = {}) => (await person.call(topics.discoverTopics, { query })).items.map(({ name }) => name),
    subscribe: (topic) => person.call(topics.subscribe, at(topic)),
    join: ({ inviteCode }) => person.call(topics.joinTopic, { body: { inviteCode } }),
    post: (topic, body) => person.call(publishPost, { ...at(topic), body }),
    tryToPost: (topic, body = {}) =>
      refusal(person.request(publishPost, { ...at(topic), body: { title: 'News', ...body } })),
    broadcasts: async (topic) => (await person.call(listBroadcasts, at(topic))).items,
    postTitles: (topic) => titlesIn(person.call(listPosts, at(topic))),
    inboxTitles: () => titlesIn(person.inbox()),
    report: (topic, more = {}) =>
      person.call(review.createReport, { body: { topicId: topic.id, reason: 'spam', ...more } }),
  };
}

export const someone = async (world) => withTopics(await world.signIn());

export async function appointReviewer(world) {
  const reviewer = await someone(world);
  await world.admin('grant-reviewer', reviewer.address);
  const queue = async () => (await reviewer.call(review.getReviewQueue)).items;
  const asSeen = async (topic) => ({ revision: (await queue()).find(({ id }) => id === topic.id).revision });
  return {
    ...reviewer,
    queue,
    approve: async (topic) => reviewer.call(review.approveTopic, { ...at(topic), body: await asSeen(topic) }),
    reject: async (topic, reason) =>
      reviewer.call(review.rejectTopic, { ...at(topic), body: { ...(await asSeen(topic)), reason } }),
    suspend: (topic, reason = 'Repeated spam') =>
      reviewer.call(review.suspendTopic, { ...at(topic), body: { reason } }),
    restore: (topic) => reviewer.call(review.restoreTopic, at(topic)),
  };
}

/** A topic that can broadcast, with its owner, a subscriber on a phone, a reviewer and a stranger. */
export async function setScene(world, visibility = 'public') {
  const [owner, stranger, reviewer] = await Promise.all([someone(world), someone(world), appointReviewer(world)]);
  const reader = withTopics(await world.signInOnPhone());
  const topic = await owner.create({ visibility });
  if (visibility === 'public') await reviewer.approve(topic);
  await (visibility === 'public' ? reader.subscribe(topic) : reader.join(topic));
  return { topic, owner, reader, reviewer, stranger };
}

/** More subscribers than could sign in one by one. */
export const addCrowd = (query, topic, size) =>
  query(
    `with person as (
       insert into users (id, language, time_zone, consent_at, created_at)
       select gen_random_uuid(), 'en', 'UTC', now(), now() from generate_series(1, $2) returning id
     ), inbox as (insert into inboxes (user_id) select id from person)
     insert into subscriptions (topic_id, user_id, since_revision, created_at) select $1, id, 0, now() from person`,
    [topic.id, size],
  );
