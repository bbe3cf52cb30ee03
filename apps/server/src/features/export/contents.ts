/** Every part is read by short queries of its own, so no connection is held while the client is waited for. */
import { describeAlert } from '../../alerts/describe.ts';
import { anyOf, statement, type Db } from '../../db/database.ts';
import { walkingIndexes } from '../../db/walk.ts';
import { peek } from '../../files/chunks.ts';
import type { FileHandle } from '../../files/handles.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Parts } from '../../parts.ts';
import { withoutSecrets } from '../../send/actions.ts';
import { selectDeliveries, withHistory } from '../deliveries/queries.ts';
import { inboxOf } from '../inbox/feed.ts';
import { selectMessages } from '../inbox/items.ts';
import { draftOf, findScheduled } from '../scheduled/queries.ts';
import { scheduledBy } from '../scheduled/routes.ts';
import type { ArchiveEntry } from './archive.ts';
import { setupOf } from './setup.ts';

type Needs = Pick<Parts, 'db' | 'vault' | 'files'>;
type NamedFile = Pick<FileHandle, 'id' | 'name' | 'size' | 'state'>;

const ROWS_PER_PART = 500;
const BYTES_PER_PART = 1_000_000;

const selectPart = statement<{ id: string; seq: number }>(`
  select id, seq from (
    select id, seq, sum(octet_length(content) + coalesce(octet_length(params::text), 0)) over (
      order by seq rows unbounded preceding) as bytes
    from inbox_entries as entry join messages on id = message_id
    where entry.user_id = $1 and seq > $2 and seq <= $3 and state <> 'deleted'
    order by seq limit ${ROWS_PER_PART}
  ) as part
  where bytes <= ${BYTES_PER_PART} order by seq`);

function textEntry(path: string, text: string): ArchiveEntry {
  const bytes = Buffer.from(`${text}\n`);
  return { path, size: bytes.length, bytes: [bytes] };
}

const jsonEntry = (path: string, value: object) => textEntry(path, JSON.stringify(value, null, 2));

/** An entry's size goes before it, so a long list is written in numbered parts. Gives the function that makes the next. */
function numberedParts(folder: string) {
  let number = 0;
  return (rows: object[]) =>
    textEntry(
      `${folder}/${String(++number).padStart(6, '0')}.jsonl`,
      rows.map((row) => JSON.stringify(row)).join('\n'),
    );
}

/** One that every file system takes: Windows refuses these signs, and none takes over 255 bytes. */
const portableName = (name: string) =>
  Array.from(name.replace(/[<>:"/\\|?*]/g, '_'))
    .slice(-60)
    .join('');

/** Gives nothing for a file that is not stored, or has been removed since it was listed. */
async function fileEntry({ files }: Needs, userId: string, path: string, { id, size, state }: NamedFile) {
  if (!id || state !== 'stored') return undefined;
  try {
    return { path, size: size ?? 0, bytes: (await peek(files.read(userId, { id, size }), 1)).chunks };
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}

/** Yields one message's files, and returns them with the paths that they got. */
async function* filesOf(needs: Needs, userId: string, messageId: string, files?: NamedFile[] | null) {
  const attachments = [];
  for (const [index, file] of files?.entries() ?? []) {
    const entry = await fileEntry(needs, userId, `files/${messageId}/${index + 1}-${portableName(file.name)}`, file);
    if (entry) yield entry;
    attachments.push({ ...file, path: entry?.path ?? null });
  }
  return attachments;
}

/** Yields the files of these messages, and returns the messages. */
async function* filesAndMessages(needs: Needs, userId: string, ids: string[]) {
  const part = selectMessages(needs.db, userId).where('messageId', '=', anyOf(ids));
  const messages = [];
  for (const { files, alert, params, ...message } of (await part.execute()).sort((a, b) => a.seq - b.seq)) {
    const attachments = yield* filesOf(needs, userId, message.id, files);
    messages.push({ ...message, params: params ?? {}, alert: alert && describeAlert(alert), attachments });
  }
  return messages;
}

async function* resultsOf(db: Db, userId: string, messageIds: string[]) {
  const all = db.selectFrom('deliveries').select('id').where('messageId', '=', anyOf(messageIds));
  const ids = (await all.where('userId', '=', userId).execute()).map(({ id }) => id).sort();
  for (let from = 0; from < ids.length; from += ROWS_PER_PART) {
    const part = selectDeliveries(db).where('id', '=', anyOf(ids.slice(from, from + ROWS_PER_PART)));
    yield withHistory(db, part.select('messageId'));
  }
}

const selectPost = statement<object>('select content, content_type, priority, url, params from messages where id = $1');

async function* waitingSends(needs: Needs, userId: string) {
  const { db, vault } = needs;
  for (const listed of (await scheduledBy(db, { userId })).items) {
    const path = `scheduled/${listed.id}.json`;
    if (listed.topicId) {
      yield jsonEntry(path, { ...(await selectPost(db, listed.id))[0], ...listed });
      continue;
    }
    const row = await findScheduled(db, { userId }, listed.id);
    if (!row) continue;
    const { files, actions, ...draft } = draftOf(vault, row);
    const attachments = yield* filesOf(needs, userId, listed.id, files);
    yield jsonEntry(path, { ...draft, ...listed, actions: actions?.map(withoutSecrets), attachments });
  }
}

export async function* contentsOf(needs: Needs, userId: string): AsyncGenerator<ArchiveEntry> {
  const { db } = needs;
  const [messagePart, deliveryPart] = [numberedParts('messages'), numberedParts('deliveries')];
  yield jsonEntry('setup.json', await setupOf(db, userId));
  // These come before the messages are counted, so that one which goes out meanwhile is found among those.
  yield* waitingSends(needs, userId);

  const { seq: last } = await inboxOf(db, userId);
  const partAfter = (seq = 0) => walkingIndexes(db, (tx) => selectPart(tx, userId, seq, last));
  for (let part = await partAfter(); part.length > 0; part = await partAfter(part.at(-1)?.seq)) {
    const messages = yield* filesAndMessages(
      needs,
      userId,
      part.map(({ id }) => id),
    );
    if (messages.length > 0) yield messagePart(messages);
    const sentIds = messages.flatMap(({ id, topicId }) => (topicId ? [] : id));
    for await (const results of resultsOf(db, userId, sentIds)) if (results.length > 0) yield deliveryPart(results);
  }
}
