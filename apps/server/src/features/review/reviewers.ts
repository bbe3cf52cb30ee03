import { sql } from 'kysely';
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

/** How reviewers know the account whose id is in this column: by its email address, its phone number or that id. */
export const accountName = (column: string) => sql<string>`coalesce(
  (select subject from sign_in_methods where user_id = ${sql.ref(column)} and kind in ('email', 'phone') order by kind limit 1),
  ${sql.ref(column)}::text)`;
