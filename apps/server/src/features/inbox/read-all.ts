import type { ReadAll } from '@multipush/contract/inbox';
import type { Core } from '../../core.ts';
import { statement, withUserLock, type Db } from '../../db/database.ts';
import { walkingIndexes } from '../../db/walk.ts';
import { announceInbox } from '../../live/announce.ts';
import { readTime } from './changes.ts';
import { inboxOf, seqOf } from './feed.ts';

/** The user's sends wait for one batch at most. */
const ENTRIES_PER_BATCH = 2000;

const selectBatch = statement<{ first: number; last: number; hasUnread: boolean }>(`
  select min(seq) as first, max(seq) as last, bool_or(read_at is null and state <> 'deleted') as has_unread
  from (
    select seq, read_at, state from inbox_entries
    where user_id = $1 and seq <= $2 and seq > coalesce((select seq from read_marks where user_id = $1), 0)
    order by seq desc limit ${ENTRIES_PER_BATCH}
  ) as batch
  having count(*) > 0`);

// Each entry takes its new number from its place in the range, which leaves gaps in the feed but needs no join.
const readRange = statement(`
  with changed as (
    update inbox_entries set read_at = $4, changed_seq = (select seq from inboxes where user_id = $1) + 1 + seq - $2
    where user_id = $1 and seq between $2 and $3 and read_at is null and state <> 'deleted'
    returning changed_seq, state
  )
  update inboxes set (seq, unread) = (
    select greatest(inboxes.seq, max(changed_seq)), unread - count(*) filter (where state = 'listed') from changed)
  where user_id = $1`);

const addPending = statement('insert into pending_reads values ($1, $2, $3) on conflict do nothing');

const finish = statement(`
  with done as (delete from pending_reads where user_id = $1 and up_to_seq <= $2)
  insert into read_marks as mark (user_id, seq) select id, $2 from users where id = $1
  on conflict (user_id) do update set seq = greatest(mark.seq, $2)`);

interface Reading {
  userId: string;
  upToSeq: number;
  readAt: string;
}

/** Works from the newest entry back to where the last reading reached. Says whether it got there. */
async function readBatches(db: Db, { userId, upToSeq, readAt }: Reading, mostBatches = Infinity) {
  const batchUpTo = async (seq: number) => (await walkingIndexes(db, (tx) => selectBatch(tx, userId, seq)))[0];

  for (let batch = await batchUpTo(upToSeq); batch; batch = await batchUpTo(batch.first - 1)) {
    if (mostBatches-- === 0) return false;
    const { first, last, hasUnread } = batch;
    if (!hasUnread) continue;
    await withUserLock(db, userId, async (tx) => {
      await readRange(tx, userId, first, last, readAt);
      await announceInbox(tx, [userId]);
    });
  }
  await finish(db, userId, upToSeq);
  return true;
}

/** Gives the function that marks an inbox read. It writes the newest entries at once, and leaves any others to a job. */
export function createReadAll({ db, clock, jobs }: Pick<Core, 'db' | 'clock' | 'jobs'>) {
  const queue = jobs.queue<Reading>('read-all', { expireInSeconds: 600 });
  queue.work((reading) => readBatches(db, reading));

  return async (userId: string, asked: ReadAll) => {
    const newest = asked.upToId ? await seqOf(db, userId, asked.upToId) : (await inboxOf(db, userId)).seq;
    const upToSeq = Math.min(asked.upToSeq ?? Infinity, newest);
    const reading = { userId, upToSeq, readAt: readTime(clock, asked.readAt).toISOString() };
    if (await readBatches(db, reading, 1)) return;

    await db.transaction().execute(async (tx) => {
      await addPending(tx, userId, upToSeq, reading.readAt);
      await queue.add(tx, [{ data: reading }]);
      await announceInbox(tx, [userId]);
    });
  };
}
