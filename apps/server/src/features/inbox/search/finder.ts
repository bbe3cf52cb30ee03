import { sql, type Expression, type SqlBool } from 'kysely';
import type { Core } from '../../../core.ts';
import { statement } from '../../../db/database.ts';
import { firstMatches, walkingIndexes } from '../../../db/walk.ts';
import { bitsOf } from './bloom.ts';
import { endOfRuns, labelsOf, RUN_LENGTH, summarise, type Traits } from './runs.ts';

/** A query of one user's inbox entries, which it calls `entry`. */
interface EntryQuery<Row> {
  where(condition: Expression<SqlBool>): { limit(count: number): Expression<Row> };
}

/** `text` and the traits only say where to look. The query decides what matches, so it must ask for them too. */
interface Search extends Traits {
  userId: string;
  text?: string;
  below: number;
  limit: number;
}

// Lower case is the database's, as its `ilike` is.
const selectStart = statement<{ runsEnd: number; needle: string }>(
  `select ${endOfRuns('$1')} as runs_end, lower($2) as needle`,
);

const seqsAfter = (runsEnd: number, { userId, below }: Search) => sql`
  select seq from inbox_entries where user_id = ${userId} and seq > ${runsEnd} and seq < ${below} order by seq desc`;

function seqsInRuns(search: Search, needle: string) {
  const { userId, below } = search;
  const labels = labelsOf(search);
  const lacksBit = sql`exists (select from unnest(${bitsOf([...labels, needle])}::int[]) as n where get_bit(bloom, n) = 0)`;
  const hasText = sql`strpos(unnest(string_to_array(titles, E'\n')), ${needle}) > 0`;
  const hasLabels = sql`unnest(string_to_array(labels, E'\n')) like all (${labels.map((label) => `%${label}%`)})`;
  return sql`
    select seq from (
      select * from inbox_runs
      where user_id = ${userId} and first_seq < ${below}
        and case when ${lacksBit} then false else strpos(titles, ${needle}) > 0 end
      order by first_seq desc
    ) as run, lateral (
      select seq from (
        select unnest(seqs), ${needle ? hasText : sql`true`}, ${labels.length > 0 ? hasLabels : sql`true`}
      ) as line (seq, has_text, has_labels)
      where seq < ${below} and has_text and has_labels
      order by seq desc
    ) as matching`;
}

export type Finder = ReturnType<typeof createFinder>;

/** Gives the function that finds the newest matches of a query, however few and old, without reading the whole inbox. */
export function createFinder({ db, background }: Pick<Core, 'db' | 'background'>) {
  const beingSummarised = new Set<string>();

  function summariseSoon(userId: string) {
    if (beingSummarised.has(userId)) return;
    beingSummarised.add(userId);
    const work = summarise(db, userId).finally(() => beingSummarised.delete(userId));
    background.run('summarising an inbox', work);
  }

  return async <Row>(query: EntryQuery<Row>, search: Search) => {
    const { userId, text = '', below, limit } = search;
    const [{ runsEnd, needle } = { runsEnd: 0, needle: text }] = await selectStart(db, userId, text);
    const match = query.where(sql<boolean>`entry.seq = candidate.seq`).limit(1);
    const found = walkingIndexes(db, async (tx) => {
      const recent = await firstMatches(tx, seqsAfter(runsEnd, search), match, limit);
      if (recent.length === limit || runsEnd === 0) return recent;
      const older = seqsInRuns({ ...search, below: Math.min(below, runsEnd + 1) }, needle);
      return [...recent, ...(await firstMatches(tx, older, match, limit - recent.length))];
    });
    // Twice the length, as reading an entry takes a number too.
    return found.finally(() => below - runsEnd > 2 * RUN_LENGTH && summariseSoon(userId));
  };
}
