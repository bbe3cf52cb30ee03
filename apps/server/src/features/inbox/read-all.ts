import type { ReadAll } from '@multipush/contract/inbox';
import type { Core } from '../../core.ts';
import { statement, withUserLock } from '../../db/database.ts';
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

const moveReadMark = statement(`
  insert into read_marks as mark (user_id, seq) values ($1, $2)
  on conflict (user_id) do update set seq = greatest(mark.seq, $2)`);

/** Works from the newest back to where it last reached. */
export async function readAll({ db, clock }: Pick<Core, 'db' | 'clock'>, userId: string, asked: ReadAll) {
  const readAt = readTime(clock, asked.readAt);
  const newest = asked.upToId ? await seqOf(db, userId, asked.upToId) : (await inboxOf(db, userId)).seq;
  const upToSeq = Math.min(asked.upToSeq ?? Infinity, newest);
  const batchUpTo = async (seq: number) => (await walkingIndexes(db, (tx) => selectBatch(tx, userId, seq)))[0];

  for (let batch = await batchUpTo(upToSeq); batch; batch = await batchUpTo(batch.first - 1)) {
    const { first, last, hasUnread } = batch;
    if (!hasUnread) continue;
    await withUserLock(db, userId, async (tx) => {
      await readRange(tx, userId, first, last, readAt);
      await announceInbox(tx, [userId]);
    });
  }
  await moveReadMark(db, userId, upToSeq);
}
