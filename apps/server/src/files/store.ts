/**
 * A file's bytes go in and out of PostgreSQL a piece at a time, each in a statement of its own, so that no connection
 * is ever held while a client is waited for.
 */
import { createHash } from 'node:crypto';
import pLimit from 'p-limit';
import { MB } from '@multipush/contract/attachments';
import type { Core } from '../core.ts';
import { isOutage, statement } from '../db/database.ts';
import { newId } from '../db/ids.ts';
import { ApiError } from '../http/api-error.ts';
import { oneAtATime } from '../one-at-a-time.ts';
import { dateIn, HOUR } from '../outside/clock.ts';
import { inPieces, peek, type Chunks } from './chunks.ts';
import type { FileHandle } from './handles.ts';
import { identify, OPENING_BYTES, type FileLabel } from './identify.ts';

export const PIECE_BYTES = 256 * 1024;
/** A file that no message has taken after this long was left by a process that died. */
const UNATTACHED_LIFE = HOUR;

const begin = statement<{ used: number }>(`
  with file as (insert into files (id, user_id, name, type, erase_at) values ($1, $2, $3, $4, $5)),
  usage as (insert into file_usage (user_id) values ($2) on conflict do nothing)
  select used from file_usage where user_id = $2`);

// The lock keeps two files from both taking the last of the room.
const finish = statement<Pick<FileHandle, 'state'>>(`
  with usage as (select used from file_usage where user_id = $2 for no key update),
  file as (
    update files set size = $3, state = case when $5 and (table usage) + $3 <= $4 then 'stored' else 'no_room' end
    where id = $1 returning state
  ), dropped as (delete from file_pieces where file_id = $1 and (table file) = 'no_room')
  table file`);

const abandon = statement('delete from files where id = $1');
const insertPiece = statement('insert into file_pieces (file_id, position, bytes) values ($1, $2, $3)');

/** `pg` copies a long row several times as it arrives, so a piece comes as short ones. A multiple of 3 has no padding. */
const ROW_BYTES = 3 * 11 * 1024;
// Bytes would come as hex, which is half as long again.
const selectPiece = statement<{ base64: string }>(`
  select encode(substring(bytes from start for ${ROW_BYTES}), 'base64') as base64
  from file_pieces, generate_series(1, length(bytes), ${ROW_BYTES}) as start
  where file_id = $1 and position = $2 order by start`);

export type FileStore = ReturnType<typeof createFileStore>;

export function createFileStore({ db, clock, settings }: Pick<Core, 'db' | 'clock' | 'settings'>) {
  const room = settings.quotas.FILE_MB_PER_ACCOUNT * MB;
  // Files get half of the general connections, and accounts take turns at them.
  const withConnection = pLimit(Math.floor(settings.DATABASE_CONNECTIONS / 4));
  const inAccountsTurn = oneAtATime();
  const inTurn = <T>(userId: string, query: () => Promise<T>) => inAccountsTurn(userId, () => withConnection(query));

  /** A file that the account has no room for is read to its end all the same, so that its message can go on. */
  async function write(userId: string, label: FileLabel, source: Chunks): Promise<FileHandle> {
    const { opening, chunks } = await peek(source, OPENING_BYTES);
    const { name, type } = await identify(opening, label);
    const id = newId();
    const [usage] = await inTurn(userId, () => begin(db, id, userId, name, type, dateIn(clock, UNATTACHED_LIFE)));
    const hash = createHash('sha256');
    let [size, position] = [0, 0];
    const fits = () => (usage?.used ?? 0) + size <= room;
    try {
      for await (const piece of inPieces(chunks, PIECE_BYTES)) {
        size += piece.length;
        hash.update(piece);
        if (fits()) await inTurn(userId, () => insertPiece(db, id, position++, piece));
      }
      const [file] = await inTurn(userId, () => finish(db, id, userId, size, room, fits()));
      return { id, name, type, size, state: file?.state ?? 'removed', digest: hash.digest('base64url') };
    } catch (error) {
      if (!isOutage(error)) await inTurn(userId, () => abandon(db, id));
      throw error;
    }
  }

  /** Gives the id of a file that takes none of the account's room, and is erased unless the caller takes it over. */
  async function writeAside(userId: string, type: string, bytes: Buffer) {
    const id = newId();
    await inTurn(userId, () => begin(db, id, userId, '', type, dateIn(clock, UNATTACHED_LIFE)));
    let position = 0;
    for await (const piece of inPieces([bytes], PIECE_BYTES))
      await inTurn(userId, () => insertPiece(db, id, position++, piece));
    return id;
  }

  // Apart from `read`, which would keep the text alive while it waits for its client.
  async function readPiece(userId: string, id: string, position: number) {
    // Emptied, since the queue of turns holds on to what it has given until the next full collection.
    const rows = (await inTurn(userId, () => selectPiece(db, id, position))).splice(0);
    if (rows.length === 0) throw new ApiError('file_not_found');
    return Buffer.from(rows.map(({ base64 }) => base64).join(''), 'base64');
  }

  /** Gives a stored file's bytes, or throws if it is removed meanwhile. `userId` says only whose turn it takes. */
  async function* read(userId: string, { id, size }: { id: string; size: number | null }) {
    for (let position = 0, done = 0; done < (size ?? 0); position++) {
      const bytes = await readPiece(userId, id, position);
      done += bytes.length;
      yield bytes;
    }
  }

  return { room, write, writeAside, read };
}
