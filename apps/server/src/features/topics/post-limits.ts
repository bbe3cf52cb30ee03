import { scheduleLimits } from '@multipush/contract/scheduled';
import { topicLimits } from '@multipush/contract/topics';
import { spend } from '../../db/allowances.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { dateIn, HOUR, MINUTE, type Clock } from '../../outside/clock.ts';
import { selectWaiting } from '../../send/schedule.ts';
import type { TopicRow } from './tables.ts';

const { postsPerHour, scheduledPosts, schedulingsPerHour } = topicLimits;

/** The first time from `wanted` on at which one more post overfills no hour, given the other posts' times. */
function nextRoom(taken: number[], wanted: number) {
  function hasRoom(time: number) {
    const near = [time, ...taken.filter((other) => Math.abs(other - time) < HOUR)].sort((a, b) => a - b);
    return near.every((first, index) => (near[index + postsPerHour] ?? Infinity) - first >= HOUR);
  }
  if (hasRoom(wanted)) return wanted;
  return Math.min(...taken.map((time) => time + HOUR).filter((time) => time > wanted && hasRoom(time)));
}

const tooOften = (rule: string, waitMs: number) =>
  new ApiError('too_many_posts', { waitMs, message: `${rule}; try again in ${Math.ceil(waitMs / MINUTE)} min` });

/** A post counts in the hour in which it goes out, not the one in which it is written. The topic must be locked. */
export async function checkRoom(tx: Db, clock: Clock, { id, ownerId }: TopicRow, later: Date | undefined) {
  const others = await tx
    .selectFrom('posts')
    .select(['sendAt', 'status'])
    .where('topicId', '=', id)
    .where('sendAt', '>', dateIn(clock, -HOUR))
    .where('status', 'in', ['scheduled', 'sending', 'sent'])
    .execute();
  const taken = others.map(({ sendAt }) => sendAt.getTime());
  const wanted = later?.getTime() ?? clock.now();
  const delay = nextRoom(taken, wanted) - wanted;
  if (delay && later) throw new ApiError('send_time_crowded', { field: 'sendAt' });
  if (delay) throw tooOften(`a topic may post ${postsPerHour} times an hour`, delay);
  if (!later) return;

  if (others.filter(({ status }) => status === 'scheduled').length >= scheduledPosts) {
    throw new ApiError('too_many_scheduled_posts');
  }
  const waiting = await withUserLock(tx, ownerId, () => selectWaiting(tx, [ownerId]));
  if (waiting.length >= scheduleLimits.perAccount) throw new ApiError('too_many_scheduled');
  // Cancelled posts are kept, so scheduling and cancelling must have an end too.
  const allowance = { key: `schedulings:${ownerId}:${id}`, max: schedulingsPerHour, periodMs: HOUR };
  const waitMs = await spend({ db: tx, clock }, allowance);
  if (waitMs) throw tooOften(`a topic may schedule ${schedulingsPerHour} posts an hour`, waitMs);
}
