import { Readable } from 'node:stream';
import { create as disposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { kindOf } from '@multipush/contract/attachments';
import { downloadFile } from '@multipush/contract/files';
import { peek } from '../../files/chunks.ts';
import { readFileKey } from '../../files/describe.ts';
import { charsetOfText } from '../../files/identify.ts';
import { PIECE_BYTES, type FileStore } from '../../files/store.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { createBodyBudget } from '../../http/body-budget.ts';
import type { Parts } from '../../parts.ts';

/** One piece is in the socket while the next waits. */
const HELD_BYTES = 2 * PIECE_BYTES;
const SNIFFED_BYTES = 64 * 1024;

/** No file may run as a page or a script of ours, whatever it holds or was labelled. */
const INERT_HEADERS = {
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; sandbox",
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex',
};

function headersOf({ name, type }: { name: string; type: string }, opening: Buffer) {
  const kind = kindOf(type);
  const binaryType = kind === 'picture' ? type : 'application/octet-stream';
  return {
    'content-type': kind === 'text' ? `text/plain; charset=${charsetOfText(opening)}` : binaryType,
    'content-disposition': disposition(name, { type: kind === 'download' ? 'attachment' : 'inline' }),
  };
}

export function createFileSender(files: FileStore) {
  const budget = createBodyBudget();

  return async function sendFile(
    reply: FastifyReply,
    file: { id: string; userId: string; size: number | null },
    headersFor: (opening: Buffer) => Record<string, string>,
  ) {
    // Clients that have stopped reading are cut off to make room for others.
    const hold = budget.hold({ id: file.userId, isStranger: false });
    hold.signal.addEventListener('abort', () => reply.raw.destroy());
    hold.growTo(Math.min(file.size ?? 0, HELD_BYTES));
    try {
      // A failure of the first read must not be answered under the file's own headers, and so be cached.
      const { opening, chunks } = await peek(files.read(file.userId, file), SNIFFED_BYTES);
      return await reply
        .headers({ ...INERT_HEADERS, ...headersFor(opening) })
        .headers({ 'cache-control': 'private, max-age=86400, immutable', 'content-length': file.size ?? 0 })
        .send(Readable.from(chunks, { objectMode: false }));
    } finally {
      hold.release();
    }
  };
}

export function addDownloads(api: Api, parts: Pick<Parts, 'db' | 'vault' | 'clock' | 'files'>) {
  const sendFile = createFileSender(parts.files);

  api.raw(downloadFile, async ({ request, reply }) => {
    const key = readFileKey(parts, downloadFile.params.parse(request.params).key);
    if (!key) throw new ApiError('file_not_found');
    const { id, memberId } = key;
    const file = await parts.db
      .selectFrom('files')
      .innerJoin('users', 'users.id', 'userId')
      .select(['files.id', 'userId', 'files.name', 'files.type', 'size'])
      .where((eb) => eb.and({ 'files.id': id, state: 'stored', status: 'active', disabledAt: null }))
      .$if(memberId !== undefined, (files) =>
        files.where('userId', 'in', (eb) =>
          eb
            .selectFrom('teamMembers as member')
            .select('teamId')
            .where((member) => member.and({ 'member.userId': memberId })),
        ),
      )
      .executeTakeFirstOrThrow(orFail('file_not_found'));
    return sendFile(reply, file, (opening) => headersOf(file, opening));
  });
}
