import type { ExpressionBuilder } from 'kysely';
import { NIL } from 'uuid';
import { topicLimits } from '@multipush/contract/topics';
import type { Core } from '../../core.ts';
import { statement, type Db } from '../../db/database.ts';
import { BATCH_SIZE, inBatches } from '../../db/in-batches.ts';
import type { Tables } from '../../db/tables.ts';
import { announceChange, announceInbox } from '../../live/announce.ts';
import { currentDate, dateIn, DAY, type Clock } from '../../outside/clock.ts';
import { eraseMessages } from '../housekeeping/housekeeping.ts';
import { tellReviewers } from '../review/reviewers.ts';
import { openReportsOf } from '../review/topics.ts';
import { stopPosts } from './stop.ts';
import { leaveTopic, subscribedTopicIds } from './subscriptions.ts';
import type { TopicRow } from './tables.ts';
import { revokeTokenOf } from './topic-token.ts';
import { lockTopic, withOwnTopic } from './topics.ts';

type Needs = Pick<Core, 'db' | 'preparedDb' | 'clock'>;

const lockReaders = statement<{ userId: string }>(`
  select i.user_id from inbox_entries e join inboxes i using (user_id)
  where message_id = $1 and e.user_id > $2 and state <> 'deleted'
  order by e.user_id limit ${BATCH_SIZE} for no key update of i`);

const removeEntries = statement<{ userId: string }>(`
  with inbox as (
    update inboxes i set seq = i.seq + 1, unread = unread - (state = 'listed' and read_at is null)::int
    from unnest($2::uuid[]) as reader (user_id) join inbox_entries e using (user_id)
    where i.user_id = reader.user_id and message_id = $1 and state <> 'deleted' and not ($3 and is_starred)
    returning i.user_id, i.seq
  )
  update inbox_entries e set state = 'deleted', changed_seq = inbox.seq
  from inbox where message_id = $1 and e.user_id = inbox.user_id
  returning e.user_id`);

async function removeFromInboxes({ preparedDb }: Needs, postId: string, { sparesStarred = false } = {}) {
  let after: string = NIL;
  await inBatches(() =>
    preparedDb.transaction().execute(async (tx) => {
      const readers = (await lockReaders(tx, postId, after)).map(({ userId }) => userId);
      const emptied = await removeEntries(tx, postId, readers, sparesStarred);
      await announceInbox(
        tx,
        emptied.map(({ userId }) => userId),
      );
      after = readers.at(-1) ?? after;
      return readers.length;
    }),
  );
}

async function erasePost(needs: Needs, postId: string) {
  await removeFromInboxes(needs, postId);
  await eraseMessages(needs.db, [postId]);
  await needs.db.deleteFrom('posts').where('id', '=', postId).execute();
}

/** A post that a reader has starred leaves only the other inboxes. */
export async function expirePost(needs: Needs, postId: string) {
  await removeFromInboxes(needs, postId, { sparesStarred: true });
  const entries = needs.db.selectFrom('inboxEntries').select('userId').where('messageId', '=', postId);
  if (!(await entries.where('state', '<>', 'deleted').limit(1).executeTakeFirst())) await erasePost(needs, postId);
}

const dropSubscribers = statement<{ userId: string }>(`
  delete from subscriptions
  where topic_id = (select id from topics where id = $1 for no key update)
    and user_id = any (array (select user_id from subscriptions where topic_id = $1 limit ${BATCH_SIZE}))
  returning user_id`);

const isReported = (eb: ExpressionBuilder<Tables, 'posts'>) =>
  eb.exists(eb.selectFrom('reports').whereRef('messageId', '=', 'posts.id'));

/** Takes a closed topic from its readers, and erases all but what was reported. Running it again finishes the work. */
async function withdrawTopic(needs: Needs, topicId: string) {
  const { db } = needs;
  await inBatches(async () => {
    const dropped = (await dropSubscribers(db, topicId)).map(({ userId }) => userId);
    await announceChange(db, dropped, 'topics');
    return dropped.length;
  });
  const posts = db.selectFrom('posts').select('id').where('topicId', '=', topicId);
  await inBatches(async () => {
    const unreported = await posts
      .where((eb) => eb.not(isReported(eb)))
      .limit(BATCH_SIZE)
      .execute();
    for (const { id } of unreported) await erasePost(needs, id);
    return unreported.length;
  });
  for (const { id } of await posts.execute()) await removeFromInboxes(needs, id);
}

/** Erases a closed topic with its reports. */
async function eraseTopic(needs: Needs, topicId: string) {
  const { db } = needs;
  await withdrawTopic(needs, topicId);
  const reported = await db.selectFrom('posts').select('id').where('topicId', '=', topicId).execute();
  for (const { id } of reported) await erasePost(needs, id);
  await db.deleteFrom('topics').where('id', '=', topicId).execute();
}

async function eraseOldEvidence(needs: Needs) {
  const settled = await needs.db
    .selectFrom('topics')
    .select('id')
    .where('deletedAt', '<', dateIn(needs.clock, -topicLimits.evidenceDays * DAY))
    .where((eb) => eb.not(eb.exists(openReportsOf(eb))))
    .execute();
  for (const { id } of settled) await eraseTopic(needs, id);
}

/** Hides a locked topic from everyone and stops all that it does. */
async function closeTopic(tx: Db, clock: Clock, topic: TopicRow) {
  await tx
    .updateTable('topics')
    .set({ deletedAt: currentDate(clock) })
    .where('id', '=', topic.id)
    .execute();
  await stopPosts(tx, clock, topic.id);
  await revokeTokenOf(tx, topic);
  await tellReviewers(tx);
}

/** Gives the function by which an owner deletes a topic: it is gone at once, and erased by a job. */
export function createTopicRemover(core: Pick<Core, 'db' | 'preparedDb' | 'clock' | 'jobs'>) {
  const queue = core.jobs.queue<{ topicId: string }>('erase-topic', { expireInSeconds: 600 });
  queue.work(async ({ topicId }) => {
    const report = await core.db
      .selectFrom('reports')
      .select('id')
      .where('topicId', '=', topicId)
      .limit(1)
      .executeTakeFirst();
    await (report ? withdrawTopic : eraseTopic)(core, topicId);
  });
  core.jobs.every('29 3 * * *', 'erase-old-evidence', () => eraseOldEvidence(core));

  return (ownerId: string, topicId: string) =>
    withOwnTopic(core.db, ownerId, topicId, async (tx, topic) => {
      await closeTopic(tx, core.clock, topic);
      await queue.add(tx, [{ data: { topicId } }]);
    });
}

/**
 * For an account's purge: erases the user's topics with their posts, and the user's subscriptions and reports.
 * It commits in batches, so call it outside any transaction. Calling it again is harmless.
 */
export async function eraseTopicsOf(needs: Needs, userId: string) {
  const { db, clock } = needs;
  for (const { id } of await db.selectFrom('topics').select('id').where('ownerId', '=', userId).execute()) {
    await db.transaction().execute(async (tx) => {
      const open = await lockTopic(tx).where('id', '=', id).executeTakeFirst();
      if (open) await closeTopic(tx, clock, open);
    });
    await eraseTopic(needs, id);
  }
  for (const { topicId } of await subscribedTopicIds(db, userId).execute()) await leaveTopic(db, userId, topicId);
  await db.updateTable('reviewLog').set({ topicName: null }).where('ownerId', '=', userId).execute();
  await db.deleteFrom('reports').where('reporterId', '=', userId).execute();
  await tellReviewers(db);
}
