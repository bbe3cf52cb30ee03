import { sql } from 'kysely';
import { MAX } from 'uuid';
import type { ReviewAction } from '@multipush/contract/review';
import type { Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { takePage } from '../../db/page.ts';
import { currentDate, type Clock } from '../../outside/clock.ts';
import { tellReviewers } from './reviewers.ts';

interface Act {
  reviewerId: string;
  topicId: string;
  topicName: string;
  action: ReviewAction;
  note?: string;
}

export async function logAct(tx: Db, clock: Clock, act: Act) {
  await tx
    .insertInto('reviewLog')
    .values({ id: newId(), ...act, note: act.note || null, createdAt: currentDate(clock) })
    .execute();
  await tellReviewers(tx);
}

const reviewer = sql<string | null>`coalesce(
  (select subject from sign_in_methods where user_id = reviewer_id and kind in ('email', 'phone') order by kind limit 1),
  reviewer_id::text)`;

export function listLog(db: Db, { before, limit }: { before?: string; limit: number }) {
  const entries = db
    .selectFrom('reviewLog')
    .select(['id', 'action', reviewer.as('reviewer'), 'topicId', 'topicName', 'note', 'createdAt'])
    .where('id', '<', before ?? MAX);
  return takePage(entries.orderBy('id', 'desc'), limit, (entry) => entry);
}
