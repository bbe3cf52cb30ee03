import type { EventEmitter } from 'node:events';
import { pipeline } from 'node:stream';
import { Splitter, type MimeNode, type SplitterChunk } from '@zone-eu/mailsplit';
import type { SMTPServerDataStream } from 'smtp-server';
import type { Chunks } from '../../files/chunks.ts';
import { ApiError } from '../../http/api-error.ts';

/** In order, containers included. Each part's decoded `chunks` must be read to their end before the next is asked for. */
export type MailParts = AsyncGenerator<{ node: MimeNode; chunks: Chunks }>;

const MAX_PARTS = 200;
const HEADER_BYTES = 256 * 1024;

const tooLarge = (message: string) => new ApiError('request_too_large', { message });

/** The splitter's pieces, with any fault of the mail's as an ApiError. */
async function* piecesOf(splitter: Splitter): AsyncGenerator<SplitterChunk, undefined> {
  try {
    yield* splitter;
  } catch (error) {
    const isOverLimit = (error as NodeJS.ErrnoException).code === 'EMAXLEN';
    throw isOverLimit ? tooLarge(`the mail has over ${MAX_PARTS} parts, or headers that are too long`) : error;
  }
}

async function* partsOf(splitter: Splitter): MailParts {
  const pieces = piecesOf(splitter);
  const next = async () => (await pieces.next()).value;
  let piece = await next();
  async function* body() {
    for (piece = await next(); piece?.type === 'body'; piece = await next()) yield piece.value;
  }

  while (piece) {
    const node = piece.type === 'node' ? piece : undefined;
    if (node) yield { node, chunks: node.multipart ? [] : pipeline(body(), node.getDecoder(), () => {}) };
    if (!node || node.multipart) piece = await next();
  }
}

/**
 * Reads little further into the mail than `read` has. Several readers may start at the same moment, and what is left
 * when the last has ended is discarded as it arrives.
 */
export function withParts<Result>(mail: SMTPServerDataStream, read: (parts: MailParts) => Promise<Result>) {
  const splitter = new Splitter({ ignoreEmbedded: true, maxChildNodes: MAX_PARTS, maxHeadSize: HEADER_BYTES });
  mail.on('error', () => splitter.destroy(new ApiError('invalid_request', { message: 'the mail was cut short' })));
  mail.on('data', () => mail.sizeExceeded && splitter.destroy(tooLarge('the mail is larger than SIZE allows')));
  // It may fail before its first part is asked for, which is where that is told.
  (mail.pipe(splitter) as EventEmitter).on('error', () => {});
  return read(partsOf(splitter)).finally(() => mail.unpipe(splitter).resume());
}
