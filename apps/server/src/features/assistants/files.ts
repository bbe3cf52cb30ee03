import { z } from 'zod';
import { FILE_NAME_LENGTH } from '@multipush/contract/attachments';
import { requiredLine } from '@multipush/contract/text';
import type { Parts } from '../../parts.ts';
import type { SendOrder } from '../../send/send.ts';
import { unpacked } from '../send/fields.ts';

const Base64 = z
  .string()
  .overwrite((text) => text.replace(/^data:[^,]*,|\s/g, ''))
  .regex(/^[\w+/-]*={0,2}$/, 'must be base64');

const FileArgument = z
  .strictObject({
    name: requiredLine(FILE_NAME_LENGTH).describe('With its extension, such as build.log.'),
    text: z.string().optional(),
    base64: z.string().pipe(Base64).optional().describe('In place of text, for a picture or any other binary file.'),
  })
  .refine(({ text, base64 }) => !text !== !base64, 'give either text or base64');

export const FilesArgument = z
  .preprocess(unpacked, z.array(FileArgument))
  .optional()
  .describe('Files to attach, such as a log or a diff. The whole call may take 1 MB; send a larger file with curl.');

/** Sends with the files that a call holds. */
export function sendWithFiles(
  { send, withUpload }: Pick<Parts, 'send' | 'withUpload'>,
  order: SendOrder,
  files: z.infer<typeof FilesArgument>,
) {
  if (!files) return send(order);
  return withUpload(async (upload) => {
    const userId = await send.ownerOf(order.token);
    for (const { name, text, base64 = '' } of files)
      await upload.add(userId, { name }, [text ? Buffer.from(text) : Buffer.from(base64, 'base64')]);
    return send({ ...order, files: upload.files });
  });
}
