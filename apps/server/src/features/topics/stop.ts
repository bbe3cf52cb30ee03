import { type Db } from '../../db/database.ts';
import { stopBroadcasts } from '../../delivery/queue.ts';
import { dateIn, DAY, type Clock } from '../../outside/clock.ts';

/** Ends for good what a locked topic has scheduled or under way. A batch that is being written finishes first. */
export async function stopPosts(tx: Db, clock: Clock, topicId: string) {
  await tx
    .updateTable('posts')
    .set({ status: 'stopped' })
    .where('topicId', '=', topicId)
    .where('status', 'in', ['scheduled', 'sending'])
    .execute();
  // A push is retried for minutes, so older posts have none left.
  const recent = tx
    .selectFrom('posts')
    .select('id')
    .where('topicId', '=', topicId)
    .where('sendAt', '>', dateIn(clock, -DAY));
  await stopBroadcasts(
    tx,
    (await recent.execute()).map(({ id }) => id),
  );
}
