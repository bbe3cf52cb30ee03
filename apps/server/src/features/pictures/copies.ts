// A copy is a file that an account's messages share. It never takes the room of an upload.
import { hash } from 'node:crypto';
import { statement } from '../../db/database.ts';
import type { PictureFetch } from '../../files/picture-queue.ts';
import { announcing } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';
import type { Fetched } from './fetch.ts';

export type CopyNeeds = Pick<Parts, 'db' | 'clock' | 'files'>;

/** A smaller copy counts as this much, which bounds how many there are. */
const LEAST_BYTES = 100 * 1024;

const reuse = statement<{ id: string }>(`
  update files set fetched_at = $1
  where state = 'copy' and id = (select id from files where user_id = $2 and digest = $3 and state = 'copy' limit 1)
  returning id`);

const adopt = statement(
  `update files set state = 'copy', fetched_at = $1, size = $3, digest = $4, erase_at = null where id = $2`,
);

// Its message may have been erased meanwhile. Whoever waits for the picture watches that message's id.
const link = statement(`
  with linked as (
    insert into message_pictures (message_id, url_hash, file_id, may_retry)
    select id, $2, $3, $4 from messages where id = $1 for key share
    on conflict (message_id, url_hash) do update set file_id = excluded.file_id, may_retry = excluded.may_retry
    where message_pictures.may_retry
    returning message_id as user_id
  )
  ${announcing('linked', { type: 'changed', subject: 'files' })}`);

const removing = (condition: string) =>
  statement(`
    update files set state = 'removed', erase_at = $1
    where id = any (array (select id from files where state = 'copy' and ${condition} for no key update skip locked))`);

// They get what uploads leave free, but at least a tenth of the account's room.
const isPastRoom = (accounts: string) => `id in (
  select id from (
    select id, user_id,
      sum(greatest(size, ${LEAST_BYTES})) over (partition by user_id order by fetched_at desc, id desc) as total
    from files where state = 'copy' and ${accounts}
  ) as copies join file_usage using (user_id)
  where total > greatest($2 - used, $2 / 10))`;

const removePastRoom = removing(isPastRoom('user_id = $3'));
const removeAllPastRoom = removing(isPastRoom('true'));
// One that has just been fetched is about to be linked.
const removeUnused = removing(`
  fetched_at < $1::timestamptz - interval '1 minute' and not exists (select from message_pictures where file_id = files.id)`);

async function saveCopy({ db, clock, files }: CopyNeeds, userId: string, type: string, bytes: Buffer) {
  const digest = hash('sha256', bytes, 'base64url');
  const [known] = await reuse(db, currentDate(clock), userId, digest);
  if (known) return known.id;
  const id = await files.writeAside(userId, type, bytes);
  await adopt(db, currentDate(clock), id, bytes.length, digest);
  return id;
}

export async function recordPicture(needs: CopyNeeds, { messageId, userId }: PictureFetch, url: string, got: Fetched) {
  const fileId = got.kind === 'fetched' ? await saveCopy(needs, userId, got.type, got.bytes) : null;
  await link(needs.db, messageId, fingerprint(url), fileId, got.kind === 'retry');
}

export const makeRoom = ({ db, clock, files }: CopyNeeds, userId: string) =>
  removePastRoom(db, currentDate(clock), files.room, userId);

/** Removes those whose messages have gone, and those whose room uploads have taken. */
export async function sweepCopies({ db, clock, files }: CopyNeeds) {
  await removeUnused(db, currentDate(clock));
  await removeAllPastRoom(db, currentDate(clock), files.room);
}
