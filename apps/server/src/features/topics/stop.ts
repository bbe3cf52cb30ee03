import { statement, type Db } from '../../db/database.ts';
import { dateIn, DAY, type Clock } from '../../outside/clock.ts';

// A new turn and claim void both the job that waits and the attempt under way. The worker also locks in order of id.
const voidPushes = statement(`
  update deliveries set
    status = case status when 'delivered' then status else 'failed' end,
    error = 'the topic has stopped delivering', next_attempt_at = null, turn = turn + 1, claim = claim + 1
  where id = any (array (
    select id from deliveries
    where message_id = any (array (select id from posts where topic_id = $1 and send_at > $2))
      and (status in ('queued', 'sending') or next_attempt_at is not null)
    order by id for no key update))`);

/** Ends for good what a locked topic has scheduled or under way. A batch that is being written finishes first. */
export async function stopPosts(tx: Db, clock: Clock, topicId: string) {
  await tx
    .updateTable('posts')
    .set({ status: 'stopped' })
    .where('topicId', '=', topicId)
    .where('status', 'in', ['scheduled', 'sending'])
    .execute();
  // A push is retried for minutes, so older posts have none left.
  await voidPushes(tx, topicId, dateIn(clock, -DAY));
}
