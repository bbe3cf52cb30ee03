import type { Db } from '../../db/database.ts';
import { announceChange } from '../../live/announce.ts';

/** Refreshes every open back office. */
export async function tellReviewers(db: Db) {
  const reviewers = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.or({ isReviewer: true, isOperator: true }))
    .execute();
  const ids = reviewers.map(({ id }) => id);
  await announceChange(db, ids, 'review');
}
