import { statement, withUserLock, type Db } from '../../db/database.ts';
import { BATCH_SIZE, inBatches } from '../../db/in-batches.ts';
import { eraseFilesOf } from '../../files/handles.ts';
import { currentDate } from '../../outside/clock.ts';
import { eraseMessages } from '../housekeeping/housekeeping.ts';
import { closeTeamsOf } from '../teams/leaving.ts';
import { eraseTopicsOf } from '../topics/erase.ts';
import { revokeAccess } from './deletion.ts';
import type { AccountParts } from './parts.ts';

type Needs = Pick<AccountParts, 'db' | 'preparedDb' | 'clock' | 'jobs' | 'report' | 'revokeApple'>;

const eraseMethods = statement(`
  with methods as (delete from sign_in_methods where user_id = $1 returning subject),
  erased_codes as (delete from codes where address in (select subject from methods) or purpose like '%:' || $1),
  erased_guesses as (
    delete from wrong_guesses using methods
    where strpos(key || ':', ':' || subject || ':') > 0 or strpos(key, $1::text) > 0)
  delete from allowances using methods where strpos(key || ':', ':' || subject || ':') > 0`);

// Messages and deliveries have no index by user, which every send would pay for. The inbox leads to nearly all of them.
const takeEntries = statement<{ messageId: string; fromTopic: boolean; teamId: string | null }>(`
  delete from inbox_entries where user_id = $1 and message_id = any (array (
    select message_id from inbox_entries where user_id = $1 order by seq limit ${BATCH_SIZE}))
  returning message_id, from_topic, team_id`);

const eraseDeliveriesOfPosts = statement(`
  with erased as (delete from deliveries where user_id = $1 and message_id = any ($2) returning id)
  delete from delivery_attempts where delivery_id in (select id from erased)`);

// The rest are deleted messages whose entries retention has forgotten.
const selectStrayMessages = statement<{ messageId: string }>(`
  select id as message_id from messages where user_id = $1 and deleted_at is not null
  order by deleted_at limit ${BATCH_SIZE}`);

// Whatever has a foreign key to the user goes with the user's row.
const eraseUser = statement(`
  with erased_counts as (delete from send_counts where user_id = $1),
  erased_allowances as (delete from allowances where strpos(key, $1::text) > 0),
  erased_jobs as (delete from pgboss.job where strpos(concat(singleton_key, data), $1::text) > 0)
  delete from users where id = $1`);

const idsOf = (rows: { messageId: string }[] = []) => rows.map(({ messageId }) => messageId);

const eraseInboxBatch = (db: Db, userId: string) =>
  withUserLock(db, userId, async (tx) => {
    const entries = await takeEntries(tx, userId);
    const { own, posts } = Object.groupBy(entries, ({ fromTopic, teamId }) => teamId ?? (fromTopic ? 'posts' : 'own'));
    await eraseMessages(tx, idsOf(own));
    await eraseDeliveriesOfPosts(tx, userId, idsOf(posts));
    return entries.length;
  });

async function eraseStrayMessages(db: Db, userId: string) {
  const strays = await selectStrayMessages(db, userId);
  await eraseMessages(db, idsOf(strays));
  return strays.length;
}

/** Their teams must first have passed on their role and their shifts. */
const selectDue = ({ db, clock }: Pick<AccountParts, 'db' | 'clock'>) =>
  db
    .selectFrom('users')
    .select('id')
    .where('purgeAt', '<=', currentDate(clock))
    .where('id', 'not in', db.selectFrom('teamDepartures').select('userId'));

/** The user's row goes last, so a purge that is cut short is taken up again. */
async function purge(parts: Needs, userId: string) {
  const { db, clock } = parts;
  const isStillDue = await withUserLock(db, userId, async (tx) => {
    if (!(await selectDue({ db: tx, clock }).where('id', '=', userId).executeTakeFirst())) return false;
    await revokeAccess(parts, tx, userId);
    await eraseMethods(tx, userId);
    return true;
  });
  if (!isStillDue) return;

  await eraseTopicsOf(parts, userId);
  await closeTeamsOf(db, userId, currentDate(clock));
  await eraseFilesOf(db, userId);
  await inBatches(() => eraseInboxBatch(db, userId));
  await inBatches(() => eraseStrayMessages(db, userId));
  await withUserLock(db, userId, (tx) => eraseUser(tx, userId));
}

export function schedulePurges(parts: Needs) {
  parts.jobs.every('* * * * *', 'purge-accounts', async () => {
    for (const { id } of await selectDue(parts).orderBy('purgeAt').execute()) {
      await purge(parts, id).catch((error) => parts.report(error, 'purging an account'));
    }
  });
}
