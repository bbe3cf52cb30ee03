import { sql, type ExpressionBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import { takePage } from '../../db/page.ts';
import type { Tables } from '../../db/tables.ts';
import { orFail } from '../../http/api-error.ts';
import { opening, toItem, toMessage } from '../inbox/items.ts';
import { isListed, isReportedBy, subscriptionOf } from './topics.ts';

export type OnPosts = ExpressionBuilder<Tables, 'topics' | 'posts'>;
type Rule = typeof isPublic;

interface PostPage {
  topicId: string;
  before?: string;
  limit: number;
}

export const hasGoneOut = (eb: OnPosts) => eb('posts.status', 'in', ['sending', 'sent']);

/** Whether it has been open to anyone, if only until it was stopped. */
export const isPublic = (eb: OnPosts) =>
  eb.and([eb('privateRevision', 'is', null), hasGoneOut(eb).or('reached', '>', 0)]);

export const isReadableBy =
  (userId: string): Rule =>
  (eb) => {
    const isOpen = eb('privateRevision', 'is', null);
    const since = subscriptionOf(eb, userId).select('sinceRevision');
    const isAudience = eb.or([
      isOpen.and(isListed(eb)),
      eb(since, '<=', eb.fn.coalesce('privateRevision', 'revision')),
    ]);
    const isForReader = hasGoneOut(eb).and('topics.status', '<>', 'suspended').and(isAudience);
    return eb.and([eb('topics.deletedAt', 'is', null), eb('ownerId', '=', userId).or(isForReader)]);
  };

const selectPosts = (db: Db) =>
  db
    .selectFrom('topics')
    .innerJoin('posts', 'posts.topicId', 'topics.id')
    .innerJoin('messages', 'messages.id', 'posts.id')
    .select(['posts.id', 'posts.topicId', 'title', 'priority', 'sendAt', 'contentType']);

/** With just enough of each body for `toItem` to make a preview. */
export const selectSummaries = (db: Db) => selectPosts(db).select(opening);

function selectPage(db: Db, { topicId, before }: PostPage) {
  const newestFirst = selectSummaries(db)
    .where('posts.topicId', '=', topicId)
    .orderBy('sendAt', 'desc')
    .orderBy('posts.id', 'desc');
  const isOlder = sql<boolean>`(send_at, posts.id) < (select send_at, id from posts where id = ${before})`;
  return before ? newestFirst.where(isOlder) : newestFirst;
}

export const listPosts = (db: Db, rule: Rule, page: PostPage) =>
  takePage(selectPage(db, page).where(rule), page.limit, toItem);

const selectWhole = (db: Db, rule: Rule, id: string) =>
  selectPosts(db).select(['source', 'content', 'url', 'params']).where('posts.id', '=', id).where(rule);

export const findPost = (db: Db, rule: Rule, id: string) =>
  selectWhole(db, rule, id).executeTakeFirstOrThrow(orFail('post_not_found')).then(toMessage);

export const findPostFor = (db: Db, userId: string, id: string) =>
  selectWhole(db, isReadableBy(userId), id)
    .select(isReportedBy(userId, 'posts.id'))
    .executeTakeFirstOrThrow(orFail('post_not_found'))
    .then(toMessage);

const readCount = sql<number>`(
  select count(*) from inbox_entries e
  where message_id = posts.id and from_topic and read_at is not null and (e.user_id <> owner_id or reaches_owner))`;

const isPrivate = sql<boolean>`private_revision is not null`;

/** For the topic's owner alone. The few scheduled posts come before the first page, the next one first. */
export async function listBroadcasts(db: Db, page: PostPage) {
  const all = selectPage(db, page).select(['posts.status', 'reached', readCount.as('read'), isPrivate.as('isPrivate')]);
  const scheduled = page.before ? [] : await all.where('posts.status', '=', 'scheduled').execute();
  const { items, hasMore } = await takePage(all.where('posts.status', '<>', 'scheduled'), page.limit, toItem);
  // One may have gone out between the two queries.
  const stillWaiting = scheduled.filter(({ id }) => !items.some((item) => item.id === id));
  return { items: [...stillWaiting.reverse().map(toItem), ...items], hasMore };
}
