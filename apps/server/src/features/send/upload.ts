import type { FastifyRequest } from 'fastify';
import { limits } from '@multipush/contract/limits';
import { peek, type Chunks, type Opened } from '../../files/chunks.ts';
import { isOnlyAFile, OPENING_BYTES, type FileLabel } from '../../files/identify.ts';
import { ApiError } from '../../http/api-error.ts';
import { readQuery, type Body } from '../../http/body.ts';
import { charsetIn } from '../../http/decode.ts';
import { fieldOf, toFields } from '../../http/forms.ts';
import { partsOf } from '../../http/multipart.ts';
import { declaredLength, openBody, receiveBody } from '../../http/receive.ts';
import type { Upload } from '../../send/uploads.ts';
import { isOurField, tokenIn } from './fields.ts';

interface Sender {
  /** Known unless the token is in the body. */
  userId?: string;
  ownerOf: (token: string) => Promise<string>;
}

const LATE_TOKEN = 'give the token before the files: in the Authorization header, in the query or as an earlier part';

/** Counts what lies between the parts too, which nothing else would. */
async function* upTo(most: number, chunks: Chunks) {
  for await (const chunk of chunks) {
    if ((most -= chunk.length) < 0) throw new ApiError('request_too_large');
    yield chunk;
  }
}

async function readParts(request: FastifyRequest, body: Chunks, upload: Upload, { userId, ownerOf }: Sender) {
  const contentType = request.headers['content-type'];
  const pairs: [name: string, value: string][] = [];
  const filesBeforeToken: [FileLabel, Buffer][] = [];
  let memoryLeft: number = limits.requestBytes;

  async function intoMemory(opened: Opened, refusal: () => ApiError) {
    const { opening } = opened.isWhole ? opened : await peek(opened.chunks, memoryLeft + 1);
    if ((memoryLeft -= opening.length) < 0) throw refusal();
    return Buffer.from(opening);
  }

  for await (const part of partsOf(upTo(upload.bytesLeft + limits.requestBytes, body), contentType)) {
    const opened = await peek(part.chunks, OPENING_BYTES);
    const label = { name: part.filename, type: part.type };
    // `-F content=@notes.md` gives a field its text.
    if (!part.filename || (isOurField(part.name) && !isOnlyAFile(opened.opening, { type: part.type }))) {
      const bytes = await intoMemory(opened, () => new ApiError('content_too_long'));
      pairs.push(fieldOf(part, bytes, { charset: charsetIn(contentType) }));
      const token = !userId && tokenIn(Object.fromEntries(pairs));
      if (!token) continue;
      request.tokenInBody = token;
      userId = await ownerOf(token);
      for (const [earlier, kept] of filesBeforeToken) await upload.add(userId, earlier, [kept]);
    } else if (userId) {
      await upload.add(userId, label, opened.chunks);
    } else {
      filesBeforeToken.push([
        label,
        await intoMemory(opened, () => new ApiError('invalid_token', { message: LATE_TOKEN })),
      ]);
    }
  }
  return toFields(pairs);
}

/** Reads the body of a send that is not JSON. Its files go to `upload` as they arrive, and its other parts are given back. */
export async function readUpload(request: FastifyRequest, upload: Upload, sender: Sender): Promise<Body | undefined> {
  const isMultipart = request.mediaType === 'multipart/form-data';
  upload.expect((declaredLength(request) ?? 0) - (isMultipart ? limits.requestBytes : 0));
  const { opening, chunks } = await openBody(request, sender.userId, isMultipart ? 1 : OPENING_BYTES);
  if (isMultipart) return { kind: 'form', fields: await readParts(request, chunks, upload, sender) };

  const { filename } = request.params as { filename?: string };
  const label = { name: readQuery(request).filename?.toString() || filename, type: request.headers['content-type'] };
  if (sender.userId && opening.length > 0 && (label.name || isOnlyAFile(opening, label))) {
    await upload.add(sender.userId, label, chunks);
    return { kind: 'form', fields: {} };
  }
  await receiveBody(request, sender.userId, chunks);
  return undefined;
}
