import { sql, type SelectQueryBuilder } from 'kysely';
import { statement, type Db } from '../../db/database.ts';
import { walkingIndexes } from '../../db/walk.ts';
import { oneAtATime } from '../../one-at-a-time.ts';

/** A scan that finds nothing reads a whole account, so one user's must not take every connection. */
const inUsersTurn = oneAtATime();

/** No statement runs long however large the account is, and the user's other lists get their turns in between. */
const POSITIONS_PER_STRETCH = 12_500;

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

  /** Also gives the position to go on from, if there is more to find. */
  const readStretch = (newest: number, wanted: number) =>
    walkingIndexes(db, async (tx) => {
      const oldest = newest - POSITIONS_PER_STRETCH + 1;
      const stretch = query.where(sql<boolean>`${seq} between ${oldest} and ${newest}`).orderBy(seq, 'desc');
      const { rows } = await tx.executeQuery(stretch.limit(wanted));
      const [older] = rows.length < wanted && oldest > 1 ? await selectNewestBelow(tx, userId, oldest) : [];
      return { rows, next: older?.seq };
    });

  let { rows: found, next } = await inUsersTurn(userId, () => readStretch(below - 1, limit));
  // Most pages are full by now. The rest may have far to go, and PostgreSQL reads two stretches on two cores.
  while (next && found.length < limit && !isAbandoned?.()) {
    const [from, wanted] = [next, limit - found.length];
    const [newer, older] = await inUsersTurn(userId, () =>
      Promise.all([readStretch(from, wanted), readStretch(from - POSITIONS_PER_STRETCH, wanted)]),
    );
    found = [...found, ...newer.rows, ...older.rows].slice(0, limit);
    next = older.next;
  }
  return found;
}
