import { sql, type SelectQueryBuilder } from 'kysely';
import { statement, type Db } from '../../db/database.ts';
import { walkingIndexes } from '../../db/walk.ts';
import { oneAtATime } from '../../one-at-a-time.ts';

/** A scan that finds nothing reads a whole account, so one user's must not take every connection. */
const inUsersTurn = oneAtATime();

/** No statement runs long however large the account is, and the user's other lists get their turns in between. */
const POSITIONS_PER_TURN = 25_000;

const selectNewestBelow = statement<{ seq: number }>(
  'select seq from inbox_entries where user_id = $1 and seq < $2 order by seq desc limit 1',
);

interface Scan {
  userId: string;
  below: number;
  limit: number;
  /** A search is abandoned with every further letter that is typed. */
  isAbandoned?: () => boolean;
}

/** Reads one user's inbox entries, which `query` calls `entry`, from the newest until enough of them have matched. */
export async function scanInbox<Schema, Table extends keyof Schema, Row>(
  db: Db,
  query: SelectQueryBuilder<Schema, Table, Row>,
  { userId, below, limit, isAbandoned }: Scan,
) {
  const seq = sql.ref<number>('entry.seq');
  const found: Row[] = [];

  /** Gives the position to go on from, if there is more to find. */
  async function scanFrom(tx: Db, newest: number) {
    const oldest = newest - POSITIONS_PER_TURN;
    const stretch = query.where(sql<boolean>`${seq} between ${oldest} and ${newest}`).orderBy(seq, 'desc');
    found.push(...(await tx.executeQuery(stretch.limit(limit - found.length))).rows);
    return found.length < limit && oldest > 0 ? (await selectNewestBelow(tx, userId, oldest))[0]?.seq : undefined;
  }

  const takeTurn = (newest: number) => inUsersTurn(userId, () => walkingIndexes(db, (tx) => scanFrom(tx, newest)));
  let next = await takeTurn(below - 1);
  while (next && !isAbandoned?.()) next = await takeTurn(next);
  return found;
}
