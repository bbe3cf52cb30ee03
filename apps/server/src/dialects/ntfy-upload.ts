import type { FastifyRequest } from 'fastify';
import { limits } from '@multipush/contract/limits';
import { fitsIn } from '@multipush/contract/text';
import { isOnlyAFile } from '../files/identify.ts';
import { charsetIn, decodeText } from '../http/decode.ts';
import { declaredLength, openBody } from '../http/receive.ts';
import type { Upload } from '../send/uploads.ts';

/** More of a text than a message can show of its start, and of its end. */
const START_BYTES = 256 * 1024;
const END_BYTES = 64 * 1024;

/** Gives the text of a body that was published to a topic. What a message cannot show whole goes to `upload`. */
export async function readUpload(request: FastifyRequest, upload: Upload, userId: string, name?: string) {
  upload.expect(declaredLength(request) ?? 0);
  const label = { name, type: request.headers['content-type'] };
  const { opening, isWhole, chunks } = await openBody(request, userId, START_BYTES);
  if (isOnlyAFile(opening, label)) {
    await upload.add(userId, label, chunks);
    return '';
  }

  const decode = (bytes: Buffer) => decodeText(bytes, { charset: charsetIn(label.type), isLossy: true }).trimEnd();
  const start = decode(opening);
  if (isWhole && fitsIn(start, limits.content) && !(name && start.includes('\ufffd'))) return start;

  let end = Buffer.alloc(0);
  async function* notingEnd() {
    for await (const chunk of chunks) {
      if (chunk !== opening) end = Buffer.concat([end, chunk]);
      // Dropping an odd number of bytes would garble UTF-16.
      end = end.subarray(Math.max(0, end.length - END_BYTES) & ~1);
      yield chunk;
    }
  }
  await upload.add(userId, { ...label, name: name ?? 'message.txt' }, notingEnd());
  return decode(Buffer.concat([opening, end]));
}
