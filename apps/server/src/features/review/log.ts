import { MAX } from 'uuid';
import type { ReviewAction } from '@multipush/contract/review';
import type { Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { takePage } from '../../db/page.ts';
import { currentDate, type Clock } from '../../outside/clock.ts';
import { accountName, tellReviewers } from './reviewers.ts';

interface Act {
  reviewerId: string;
  topicId: string;
  topicName: string;
  ownerId: string;
  action: ReviewAction;
  note?: string;
}

export async function logReview(tx: Db, clock: Clock, act: Act) {
  await tx
    .insertInto('reviewLog')
    .values({ id: newId(), ...act, note: act.note || null, createdAt: currentDate(clock) })
    .execute();
  await tellReviewers(tx);
}

export function listLog(db: Db, { before, limit }: { before?: string; limit: number }) {
  const entries = db
    .selectFrom('reviewLog')
    .select(['id', 'action', accountName('reviewerId').as('reviewer'), 'topicId', 'topicName', 'note', 'createdAt'])
    .where('id', '<', before ?? MAX);
  return takePage(entries.orderBy('id', 'desc'), limit, (entry) => entry);
}
