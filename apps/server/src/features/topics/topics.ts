import { sql, type ExpressionBuilder, type InferResult } from 'kysely';
import type { TopicText } from '@multipush/contract/topics';
import type { Core } from '../../core.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { orFail } from '../../http/api-error.ts';
import { announceChange } from '../../live/announce.ts';
import type { Vault } from '../../vault.ts';
import { containing } from '../inbox/search.ts';
import type { TopicRow } from './tables.ts';

export type OnTopics = ExpressionBuilder<Tables, 'topics'>;

export const textOf = ({ name, description, category, scheduleNote }: TopicText): TopicText => ({
  name,
  description,
  category,
  scheduleNote,
});

export const existingTopics = (db: Db) => db.selectFrom('topics').where('topics.deletedAt', 'is', null);

export const hasActiveOwner = (eb: OnTopics) =>
  eb
    .exists(
      eb
        .selectFrom('users')
        .whereRef('users.id', '=', 'topics.ownerId')
        .where('users.status', '=', 'active')
        .where('users.disabledAt', 'is', null)
        // The offset keeps PostgreSQL from reading every user ahead of time.
        .offset(0),
    )
    .$castTo<boolean>();

/** In Discover, and open to anyone who is signed in. */
export const isListed = (eb: OnTopics) =>
  eb.and({ 'topics.visibility': 'public', 'topics.status': 'approved' }).and(hasActiveOwner(eb));

/** A second report of the same topic or post would be refused. */
export const isReportedBy = (userId: string, subject: 'topics.id' | 'posts.id') =>
  sql<boolean>`exists (
    select from reports r
    where reporter_id = ${userId} and coalesce(r.message_id, r.topic_id) = ${sql.ref(subject)} and r.status = 'open')`.as(
    'isReported',
  );

export const subscriptionOf = (eb: OnTopics, userId: string) =>
  eb
    .selectFrom('subscriptions')
    .whereRef('subscriptions.topicId', '=', 'topics.id')
    .where('subscriptions.userId', '=', userId);

export const isVisibleTo = (userId: string) => (eb: OnTopics) =>
  eb.or([eb('topics.ownerId', '=', userId), isListed(eb), eb.exists(subscriptionOf(eb, userId))]);

export const mentions =
  (search = '') =>
  (eb: OnTopics) =>
    eb('name', 'ilike', containing(search)).or('description', 'ilike', containing(search));

export const selectTopics = (db: Db, userId: string) =>
  existingTopics(db)
    .selectAll()
    .select((eb) => eb.exists(subscriptionOf(eb, userId)).$castTo<boolean>().as('isSubscribed'))
    .select((eb) => [hasActiveOwner(eb).as('isOwnerActive'), isReportedBy(userId, 'topics.id')]);

type SelectedTopic = InferResult<ReturnType<typeof selectTopics>>[number];

export const sharedFields = (row: TopicRow & { isOwnerActive: boolean }) => {
  const { id, ownerId, isOwnerActive, visibility, status, wasListed, subscriberCount, createdAt } = row;
  return { id, ownerId, isOwnerActive, ...textOf(row), visibility, status, wasListed, subscriberCount, createdAt };
};

/** What only the owner and reviewers see. */
export const reviewFields = ({ edit, suspension, rejection }: TopicRow) => ({ edit, reason: suspension ?? rejection });

export const seenBy = (vault: Vault, userId: string) => (row: SelectedTopic) => {
  const isOwner = row.ownerId === userId;
  return {
    ...sharedFields(row),
    ...(isOwner ? reviewFields(row) : { edit: null, reason: null }),
    inviteCode: isOwner && row.sealedInvite ? vault.open(row.sealedInvite) : null,
    isOwner,
    isSubscribed: row.isSubscribed,
    isReported: row.isReported,
  };
};

export const describeTopic = ({ db, vault }: Pick<Core, 'db' | 'vault'>, userId: string, id: string) =>
  selectTopics(db, userId)
    .where('id', '=', id)
    .where(isVisibleTo(userId))
    .executeTakeFirstOrThrow(orFail('topic_not_found'))
    .then(seenBy(vault, userId));

export const lockTopic = (tx: Db) => existingTopics(tx).selectAll().forNoKeyUpdate();

/** Runs `work` while nobody else can change the user's topic, and then tells their other screens. */
export const withOwnTopic = <T>(db: Db, ownerId: string, id: string, work: (tx: Db, topic: TopicRow) => Promise<T>) =>
  db.transaction().execute(async (tx) => {
    const topic = await lockTopic(tx)
      .where((eb) => eb.and({ id, ownerId }))
      .executeTakeFirstOrThrow(orFail('topic_not_found'));
    await announceChange(tx, [ownerId], 'topics');
    return work(tx, topic);
  });
