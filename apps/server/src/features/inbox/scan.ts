import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../../db/database.ts';
import { walkingIndexes } from '../../db/walk.ts';
import { oneAtATime } from '../../one-at-a-time.ts';

/** A scan that finds nothing reads a whole account, so one user's must not take every connection. */
const inUsersTurn = oneAtATime();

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
  const { rows } = await inUsersTurn(userId, () => walkingIndexes(db, (tx) => tx.executeQuery(page)));
  return rows;
}
