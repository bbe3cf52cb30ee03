import type { Db } from '../../db/database.ts';
import { stopBroadcasts } from '../../delivery/queue.ts';
import { announceChange } from '../../live/announce.ts';
import { dateIn, DAY, type Clock } from '../../outside/clock.ts';

/** Tells whether the post is now cancelled, which one that has gone out cannot be. */
export async function cancelScheduledPost(db: Db, ownerId: string, id: string) {
  const { numUpdatedRows } = await db
    .updateTable('posts')
    .set({ status: 'cancelled' })
    .where('id', '=', id)
    .where('status', 'in', ['scheduled', 'cancelled'])
    .executeTakeFirstOrThrow();
  await announceChange(db, [ownerId], 'topics');
  return numUpdatedRows > 0;
}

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
