import { limits } from '@multipush/contract/limits';
import { fitsIn } from '@multipush/contract/text';
import type { Chunks, Opened } from '../../files/chunks.ts';
import { isOnlyAFile, type FileLabel } from '../../files/identify.ts';
import { charsetIn, decodeText } from '../../http/decode.ts';

/** More of a text than a message can show of its start, and of its end. */
export const TEXT_START_BYTES = 256 * 1024;
const END_BYTES = 64 * 1024;

/** Gives the text of a body, opened to `TEXT_START_BYTES`. What a message cannot show whole goes to `keep`. */
export async function textOrFile(
  { opening, isWhole, chunks }: Opened,
  label: FileLabel,
  keep: (label: FileLabel, chunks: Chunks) => Promise<unknown>,
) {
  const { name, type } = label;
  if (isOnlyAFile(opening, label)) {
    await keep(label, chunks);
    return '';
  }

  const decode = (bytes: Buffer) => decodeText(bytes, { charset: charsetIn(type), isLossy: true }).trimEnd();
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
  await keep({ type, name: name ?? (type?.startsWith('text/html') ? 'message.html' : 'message.txt') }, notingEnd());
  return decode(Buffer.concat([opening, end]));
}
