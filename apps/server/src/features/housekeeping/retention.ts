import { NIL } from 'uuid';
import type { Core } from '../../core.ts';
import { statement, withUserLock } from '../../db/database.ts';
import { BATCH_SIZE, inBatches } from '../../db/in-batches.ts';
import { dateIn, DAY } from '../../outside/clock.ts';
import { removeOwnMessages } from '../inbox/changes.ts';
import { spareStarred } from '../inbox/stars.ts';
import { expirePost } from '../topics/erase.ts';

type Needs = Pick<Core, 'db' | 'preparedDb' | 'clock' | 'settings' | 'jobs'>;

/** A device further behind than this loads its inbox afresh anyway. */
const REMEMBERED_CHANGES = 10_000;

// Ids follow time, so the oldest messages are found without an index of their own.
const selectOld = statement<{ id: string; userId: string }>(`
  select id, user_id from (
    select * from messages where id > $1 and topic_id is null and deleted_at is null order by id limit ${BATCH_SIZE}
  ) as oldest
  where created_at < $2`);

// Retention works from the oldest entry on, so that is where its removals are. An account's purge finds the pushes of
// a post through its entry, so they go with it.
const forgetOldRemovals = statement(`
  with horizon as (select seq - ${REMEMBERED_CHANGES} from inboxes where user_id = $1),
  oldest as (
    select * from inbox_entries where user_id = $1 and seq < (table horizon) and (state = 'deleted' or not is_starred)
    order by seq limit ${2 * BATCH_SIZE}
  ), forgotten as (
    delete from inbox_entries where user_id = $1 and message_id = any (array (
      select message_id from oldest where state = 'deleted' and changed_seq < (table horizon)))
    returning *
  ), pushes as (
    delete from deliveries
    where user_id = $1 and message_id = any (array (select message_id from forgotten where from_topic))
    returning id
  ), attempts as (delete from delivery_attempts where delivery_id in (select id from pushes))
  update inboxes set oldest_cursor = greatest(oldest_cursor, (select max(changed_seq) from forgotten))
  where user_id = $1`);

async function removeOlderThan(core: Pick<Core, 'db' | 'preparedDb' | 'clock'>, cutoff: Date) {
  const { db, clock } = core;
  let after: string = NIL;
  await inBatches(async () => {
    const old = await selectOld(db, after, cutoff);
    after = old.at(-1)?.id ?? after;
    for (const [userId, messages] of Map.groupBy(old, (message) => message.userId)) {
      const ids = messages.map(({ id }) => id);
      await withUserLock(db, userId, async (tx) => {
        await removeOwnMessages({ db: tx, clock }, await spareStarred(tx, ids));
        const members = await tx.selectFrom('teamMembers').select('userId').where('teamId', '=', userId).execute();
        for (const reader of [{ userId }, ...members]) await forgetOldRemovals(tx, reader.userId);
      });
    }
    return old.length;
  });

  const oldPosts = db
    .selectFrom('posts')
    .select('id')
    .where('sendAt', '<', cutoff)
    .where('status', 'not in', ['scheduled', 'sending']);
  after = NIL;
  await inBatches(async () => {
    const posts = await oldPosts.where('id', '>', after).orderBy('id').limit(BATCH_SIZE).execute();
    after = posts.at(-1)?.id ?? after;
    for (const { id } of posts) await expirePost(core, id);
    return posts.length;
  });
}

export function scheduleRetention(core: Needs) {
  const { RETENTION_DAYS: days } = core.settings;
  core.jobs.every(
    '17 * * * *',
    'retention',
    async () => days && removeOlderThan(core, dateIn(core.clock, -days * DAY)),
  );
}
