import { pipeline } from 'node:stream';
import { Splitter, type MimeNode, type SplitterChunk } from '@zone-eu/mailsplit';
import type { SMTPServerDataStream } from 'smtp-server';
import type { Chunks } from '../../files/chunks.ts';
import { ApiError } from '../../http/api-error.ts';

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

/**
 * Gives a mail's parts in order, containers included, reading little further than the caller has. Each part's decoded
 * `chunks` must be read to their end before the next is asked for.
 */
export async function* partsOf(mail: SMTPServerDataStream): AsyncGenerator<{ node: MimeNode; chunks: Chunks }> {
  const splitter = new Splitter({ ignoreEmbedded: true, maxChildNodes: MAX_PARTS, maxHeadSize: HEADER_BYTES });
  const cutShort = () => splitter.destroy(new ApiError('invalid_request', { message: 'the mail was cut short' }));
  if (mail.destroyed) cutShort();
  mail.on('error', cutShort);
  mail.on('data', () => mail.sizeExceeded && splitter.destroy(tooLarge('the mail is larger than SIZE allows')));

  const pieces = piecesOf(mail.pipe(splitter));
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
