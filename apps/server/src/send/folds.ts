import { isLouder, type Priority } from '@multipush/contract/message';
import { statement, type Db } from '../db/database.ts';
import { MINUTE } from '../outside/clock.ts';
import { foldAway } from '../features/inbox/changes.ts';

const REPEAT_SILENCE = 5 * MINUTE;
const NEVER = new Date(0);

interface FoldName {
  tokenId: string;
  key: string;
}

interface Arrival extends FoldName {
  id: string;
  userId: string;
  title: string;
  priority: Priority;
  members: string[] | null;
  escalates: boolean;
}

type Occurrence = Arrival & { count: number; rangAt: Date; isRead: boolean };

const selectLatest = statement<Occurrence>(`
  select latest.*, entry.read_at is not null as is_read
  from unnest($1::uuid[], $2::text[]) as wanted (token_id, key), lateral (
    select id, user_id, token_id, key, title, priority, members, count, rang_at, escalate_to is not null as escalates
    from messages
    where token_id = wanted.token_id and key = wanted.key and deleted_at is null
    order by count desc limit 1
  ) as latest
  join inbox_entries entry on entry.message_id = latest.id`);

const nameOf = ({ tokenId, key }: FoldName) => tokenId + key;

const isNews = (arrival: Arrival, last: Occurrence) =>
  arrival.title !== last.title ||
  isLouder(arrival.priority, last.priority) ||
  !new Set(arrival.members).isSubsetOf(new Set(last.members));

export type Folds = ReturnType<typeof createFolds>;

/** The latest occurrence of each key in a batch, and those whose inbox rows the batch replaces. */
export function createFolds(now: Date) {
  const latest = new Map<string, Occurrence>();
  const replaced: string[] = [];

  return {
    /** The keys' owners must be locked. */
    async load(tx: Db, names: FoldName[]) {
      if (names.length === 0) return;
      const found = await selectLatest(
        tx,
        names.map(({ tokenId }) => tokenId),
        names.map(({ key }) => key),
      );
      for (const occurrence of found) latest.set(nameOf(occurrence), occurrence);
    },

    /** News that may not ring leaves the next occurrence free to. */
    add(arrival: Arrival, mayRing: boolean) {
      const last = latest.get(nameOf(arrival));
      const isRepeat =
        last !== undefined && !isNews(arrival, last) && now.getTime() - last.rangAt.getTime() < REPEAT_SILENCE;
      const ringsAt = mayRing ? now : NEVER;
      const stored = { count: (last?.count ?? 0) + 1, rangAt: isRepeat ? last.rangAt : ringsAt };
      latest.set(nameOf(arrival), { ...arrival, ...stored, isRead: false });
      if (last) replaced.push(last.id);
      return { ...stored, isRepeat, willEscalateAnyway: isRepeat && last.escalates && !last.isRead };
    },

    async replaceRows(tx: Db) {
      if (replaced.length > 0) await foldAway(tx, replaced);
    },
  };
}
