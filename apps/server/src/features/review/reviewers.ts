import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { announceChange } from '../../live/announce.ts';
import { addressOf } from '../sign-in/users.ts';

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
export const accountName = (column: string) => sql<string>`coalesce(${addressOf(column)}, ${sql.ref(column)}::text)`;
