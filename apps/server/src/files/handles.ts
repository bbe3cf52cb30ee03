// What becomes of a file between its upload and its erasure. Its message's deletion is a trigger's to pass on.
import { unescape } from 'node:querystring';
import type { Attachment, LinkedFile } from '@multipush/contract/attachments';
import { statement, type Connection } from '../db/database.ts';
import { newId } from '../db/ids.ts';
import { announcing } from '../live/announce.ts';
import { DAY } from '../outside/clock.ts';
import { cleanName, typeOfLink } from './identify.ts';

/** A file that one message of its account is to carry. It is plain JSON. */
export interface FileHandle extends Pick<Attachment, 'name' | 'type' | 'size' | 'state'> {
  /** A linked file has no row, and so no id, until it is attached. */
  id?: string;
  url?: string;
  /** Of its bytes, by which a repeated send is known. */
  digest?: string;
}

export interface Attaching {
  userId: string;
  messageId: string;
  files: FileHandle[];
}

export function linkedFile({ url, name: given, type }: LinkedFile): FileHandle {
  const { href = url, pathname = '', hostname = url } = URL.parse(url) ?? {};
  const inPath = unescape(pathname);
  const name = cleanName(given) || cleanName(inPath) || cleanName(hostname);
  const named = name.includes('.') && given ? name : inPath;
  return { name, type: typeOfLink({ name: named, type }), size: null, state: 'linked', url: href };
}

export function warningsOf(files: FileHandle[]) {
  const lost = files.filter(({ state }) => state === 'no_room');
  return lost.length > 0
    ? lost.map(({ name }) => `"${name}" was not kept, as the account has no room for it`)
    : undefined;
}

const idsOf = (files: FileHandle[]) => files.flatMap(({ id }) => id ?? []);

// A stored file whose row has been swept is still named by its message.
// Its token may have moved to a team since the upload began, so it takes its message's owner.
const attach = statement(`
  with attached as (
    insert into files (id, user_id, message_id, position, name, type, size, url, state)
    select id, "userId", "messageId", position, name, type, size, url, case state when 'stored' then 'removed' else state end
    from rows($1) as file (
      id uuid, "userId" uuid, "messageId" uuid, position int, name text, type text, size bigint, url text, state text)
    on conflict (id) do update
      set user_id = excluded.user_id, message_id = excluded.message_id, position = excluded.position, erase_at = null
      where files.message_id is null
    returning user_id, message_id
  ), counted as (
    update messages set file_count = total
    from (select message_id, count(*) as total from attached group by 1) as totals where id = message_id
  )
  ${announcing('attached', { type: 'changed', subject: 'files' })}`);

/** Must follow the statement that stores their messages, in the same transaction. */
export function attachFiles(tx: Connection, messages: Attaching[]) {
  const rows = messages.flatMap(({ files, ...message }) =>
    files.map((file, position) => ({ ...file, ...message, position, id: file.id ?? newId() })),
  );
  return attach(tx, rows);
}

const hold = statement('update files set is_held = true, erase_at = $2 where id = any ($1) and message_id is null');
/** A server that has been down for this long still finds the files of what it has yet to send. */
const HOLD_MARGIN = 365 * DAY;

/** Keeps files for a send that goes out later. Call it in the transaction that stores their handles. */
export const holdFiles = (tx: Connection, files: FileHandle[], sendAt: Date) =>
  hold(tx, idsOf(files), new Date(sendAt.getTime() + HOLD_MARGIN));

const discard = statement('delete from files where id = any ($1) and message_id is null and not is_held returning 1');

/** Erases those that were neither attached nor held, and tells how many that was. */
export const discardUnused = async (db: Connection, files: FileHandle[]) => (await discard(db, idsOf(files))).length;

/** Few, as each may be many megabytes. */
const ERASED_AT_ONCE = 10;

const eraseDue = statement(`
  with due as (select id, message_id from files where erase_at <= $1 limit ${ERASED_AT_ONCE} for update skip locked),
  pieces as (delete from file_pieces where file_id in (select id from due)),
  named as (update files set erase_at = null where id in (select id from due where message_id is not null)),
  unnamed as (delete from files where id in (select id from due where message_id is null))
  select 1 from due`);

/** Erases what has been removed, or was never attached. A message goes on naming a file that it has lost. */
export async function sweepFiles(db: Connection, now: Date) {
  while ((await eraseDue(db, now)).length === ERASED_AT_ONCE);
}

const eraseOwned = statement(`
  delete from files where id = any (array (select id from files where user_id = $1 limit ${ERASED_AT_ONCE})) returning 1`);

export async function eraseFilesOf(db: Connection, userId: string) {
  while ((await eraseOwned(db, userId)).length === ERASED_AT_ONCE);
}
