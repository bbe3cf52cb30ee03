import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import { walkingIndexes } from '../../db/walk.ts';

const latestScans = new Map<string, Promise<unknown>>();

/** A scan that finds nothing reads a whole account, so one user's must not take every connection. */
async function oneAtATime<Result>(userId: string, work: () => Promise<Result>) {
  const result = latestScans.get(userId)?.then(work, work) ?? work();
  latestScans.set(userId, result);
  try {
    return await result;
  } finally {
    if (latestScans.get(userId) === result) latestScans.delete(userId);
  }
}

/** Reads one user's inbox entries, which `query` calls `entry`, from the newest until enough of them have matched. */
export async function scanInbox<Schema, Table extends keyof Schema, Row>(
  db: Db,
  query: SelectQueryBuilder<Schema, Table, Row>,
  { userId, below, limit }: { userId: string; below: number; limit: number },
) {
  const seq = sql.ref<number>('entry.seq');
  const page = query
    .where(sql<boolean>`${seq} < ${below}`)
    .orderBy(seq, 'desc')
    .limit(limit);
  const { rows } = await oneAtATime(userId, () => walkingIndexes(db, (tx) => tx.executeQuery(page)));
  return rows;
}
