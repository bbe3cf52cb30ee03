import type { Updateable } from 'kysely';
import type { Priority } from '@multipush/contract/message';
import type { Core } from '../../core.ts';
import { statement, type Db } from '../../db/database.ts';
import type { Worker } from '../../delivery/worker.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';
import { fillInboxes, queuePushes, READERS_PER_BATCH, releasePost, type OwnedPost } from './batches.ts';
import type { TopicTables } from './tables.ts';

/** After these, a job hands over to a new one, well before it expires and behind any post that is waiting. */
const BATCHES_PER_JOB = 25;

type OpenPost = OwnedPost & { priority: Priority; mayProceed: boolean };

const lockOpenPost = statement<OpenPost>(`
  select p.*, owner_id, priority,
    u.status = 'active' and disabled_at is null and (p.status = 'sending' or t.status = 'approved') as may_proceed
  from posts p
  join messages m on m.id = p.id
  join topics t on t.id = p.topic_id
  join users u on u.id = owner_id
  where p.id = $1 and p.status in ('scheduled', 'sending')
  for no key update of p`);

const lockDuePosts = statement<{ id: string }>(`
  select p.id from topics t join posts p on topic_id = t.id
  where owner_id = $1 and p.status = 'scheduled' and send_at <= $2
  order by send_at, p.id limit 20 for no key update of p skip locked`);

export type FanOut = ReturnType<typeof createFanOut>;

/**
 * Takes a post to every inbox first, and then to the phones. Each batch commits together with the post's place in its
 * list of readers, under the post's lock, so a job that runs twice or dies midway neither repeats nor skips anyone.
 */
export function createFanOut({
  db,
  preparedDb,
  clock,
  jobs,
  worker,
}: Pick<Core, 'db' | 'preparedDb' | 'clock' | 'jobs'> & { worker: Worker }) {
  const queue = jobs.queue<{ postId: string }>('broadcasts');

  /** Does the next batch, and gives what the post becomes. */
  async function advance(tx: Db, post: OpenPost): Promise<Updateable<TopicTables['posts']>> {
    if (!post.mayProceed) return { status: 'stopped' };
    if (post.status === 'scheduled') {
      await releasePost(tx, post, currentDate(clock));
      return { status: 'sending' };
    }
    if (post.stage === 'pushes') {
      const last = (await queuePushes(tx, post, currentDate(clock)))[READERS_PER_BATCH - 1];
      return last ? { lastUserId: last.userId } : { status: 'sent' };
    }
    const readers = await fillInboxes(tx, post);
    const reached = post.reached + readers.length;
    if (readers.length === READERS_PER_BATCH) return { reached, lastUserId: readers.at(-1) };
    return post.priority === 'low' ? { reached, status: 'sent' } : { reached, stage: 'pushes', lastUserId: null };
  }

  async function runBatch(tx: Db, postId: string) {
    const [post] = await lockOpenPost(tx, postId);
    if (!post) return 'finished';
    const change = await advance(tx, post);
    await tx.updateTable('posts').set(change).where('id', '=', postId).execute();
    if (change.status) await announceChange(tx, [post.ownerId], 'topics');
    return 'advanced';
  }

  const start = (tx: Db, postId: string) => queue.add(tx, [{ data: { postId } }]);

  /** Starts the posts of a locked owner whose time has come, and tells how many there were. */
  async function releaseDue(tx: Db, ownerId: string) {
    const due = await lockDuePosts(tx, ownerId, currentDate(clock));
    for (const { id } of due) {
      await runBatch(tx, id);
      await start(tx, id);
    }
    return due.length;
  }

  async function runJob({ postId }: { postId: string }) {
    for (let done = 0; done < BATCHES_PER_JOB; done++) {
      if ((await preparedDb.transaction().execute((tx) => runBatch(tx, postId))) === 'finished') return;
      worker.wake();
    }
    await start(db, postId);
  }

  queue.work(runJob, { localConcurrency: 2 });
  return { start, releaseDue };
}
