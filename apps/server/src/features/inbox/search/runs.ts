import { splitTargetName } from '@multipush/contract/message';
import type { Core } from '../../../core.ts';
import { statement, withUserLock, type Db } from '../../../db/database.ts';
import { BATCH_SIZE, inBatches } from '../../../db/in-batches.ts';
import { bloomOf } from './bloom.ts';

/** With titles of a usual length, this many fill one of PostgreSQL's pages. */
export const RUN_LENGTH = 100;
/** An inbox that nobody searches is summarised once it is this far behind. */
const LONGEST_BACKLOG = 5000;

export interface Traits {
  tokenId?: string | null;
  channels?: string[];
  isUnread?: boolean;
  /** Whether a delivery is under way, or may yet be. */
  isUnsettled?: boolean;
}

/** A label may fit more entries than it should, so it need not be taken off, and the end of an id will do. */
export const labelsOf = ({ tokenId, channels = [], isUnread, isUnsettled }: Traits) =>
  [tokenId?.slice(-6).toLowerCase(), ...channels, isUnread && 'unread', isUnsettled && 'unsettled'].flatMap((name) =>
    name ? `<${name}>` : [],
  );

/** As SQL: where the runs of this user end. */
export const endOfRuns = (userId: string) =>
  `coalesce((select last_seq from inbox_runs where user_id = ${userId} order by first_seq desc limit 1), 0)`;

type Entry = Required<Traits> & { seq: number; title: string; followUps: string[] | null };

// WeChat may report that what it accepted has failed after all.
const selectNext = statement<Entry>(`
  select seq, message.*
  from (
    select * from inbox_entries where user_id = $1 and seq > ${endOfRuns('$1')} and state <> 'deleted'
    order by seq limit ${BATCH_SIZE}
  ) as entry, lateral (
    select coalesce(array_agg(channel), '{}') as channels,
      bool_or(status <> 'delivered' or channel = 'wechat') as may_change
    from deliveries where message_id = entry.message_id and not from_topic
  ) as delivery, lateral (
    select case state when 'listed' then replace(lower(title), E'\\n', ' ') else ' ' end as title,
      token_id, channels, fallback || escalate_to as follow_ups, state = 'listed' and read_at is null as is_unread,
      (may_change or escalate_at is not null and escalated_at is null and read_at is null) is true as is_unsettled
    from messages where id = entry.message_id limit 1
  ) as message
  order by seq`);

function labelLineOf(entry: Entry) {
  const mayYetUse = (entry.isUnsettled && entry.followUps?.map((name) => splitTargetName(name).channel)) || [];
  return labelsOf({ ...entry, channels: [...entry.channels, ...mayYetUse] }).join('');
}

function runOf(entries: Entry[]) {
  const titles = entries.map(({ title }) => title);
  const labels = entries.map(labelLineOf);
  return {
    bloom: bloomOf([...titles, ...labels]).toString('base64'),
    seqs: entries.map(({ seq }) => seq),
    titles: titles.join('\n'),
    labels: labels.join('\n'),
  };
}

// The entries were read without the lock, so they count only if none has since been summarised or deleted.
const insertRuns = statement(`
  insert into inbox_runs (user_id, first_seq, last_seq, bloom, seqs, titles, labels)
  select $1, seqs[1], seqs[${RUN_LENGTH}], decode(bloom, 'base64'), seqs, titles, labels
  from json_to_recordset($2) as run (bloom text, seqs bigint[], titles text, labels text)
  where $3::bigint[] = array (
    select seq from inbox_entries where user_id = $1 and seq > ${endOfRuns('$1')} and state <> 'deleted'
    order by seq limit cardinality($3))`);

/** Gathers all but the newest entries of an inbox into runs. */
export const summarise = (db: Db, userId: string) =>
  inBatches(async () => {
    const entries = await selectNext(db, userId);
    const runs = Array.from({ length: Math.floor(entries.length / RUN_LENGTH) }, (_, index) =>
      runOf(entries.slice(index * RUN_LENGTH, (index + 1) * RUN_LENGTH)),
    );
    const seqs = runs.flatMap((run) => run.seqs);
    if (seqs.length > 0) await withUserLock(db, userId, (tx) => insertRuns(tx, userId, JSON.stringify(runs), seqs));
    return seqs.length;
  });

const selectBehind = statement<{ userId: string }>(`
  select user_id from inboxes
  where seq > ${LONGEST_BACKLOG} and seq > ${LONGEST_BACKLOG} + ${endOfRuns('inboxes.user_id')}`);

export function scheduleSummaries({ db, jobs }: Core) {
  jobs.every('37 * * * *', 'summarise-inboxes', async () => {
    for (const { userId } of await selectBehind(db)) await summarise(db, userId);
  });
}

// Bits cannot be taken out of a filter, so it is filled instead, and then says nothing of any title.
const removeLines = statement<{ userId: string; firstSeq: number; isEmpty: boolean }>(`
  update inbox_runs run set bloom = decode(repeat('ff', length(bloom)), 'hex'), (seqs, titles, labels) = (
    select coalesce(array_agg(seq), '{}'), coalesce(string_agg(title, E'\\n'), ''), coalesce(string_agg(label, E'\\n'), '')
    from unnest(run.seqs, string_to_array(titles, E'\\n'), string_to_array(labels, E'\\n')) as line (seq, title, label)
    where seq <> all (gone.seqs))
  from (
    select user_id, first_seq, array_agg(seq) as seqs
    from inbox_entries entry, lateral (
      select first_seq from inbox_runs where user_id = entry.user_id and first_seq <= seq order by first_seq desc limit 1
    ) as holder
    where message_id = any ($1) and (user_id = $2 or $2 is null)
    group by 1, 2 order by 1, 2
  ) as gone
  where run.user_id = gone.user_id and run.first_seq = gone.first_seq and run.seqs && gone.seqs
  returning run.user_id, run.first_seq, run.seqs = '{}' as is_empty`);

const deleteRun = statement('delete from inbox_runs where user_id = $1 and first_seq = $2');

/** Leaves no copy of a deleted entry's title. Without a `userId`, that goes for every reader of the messages. */
export async function removeFromRuns(db: Db, messageIds: string[], userId?: string) {
  for (const run of await removeLines(db, messageIds, userId)) {
    if (run.isEmpty) await deleteRun(db, run.userId, run.firstSeq);
  }
}
