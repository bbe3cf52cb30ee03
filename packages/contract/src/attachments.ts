import { z } from 'zod';
import { limits } from './limits.ts';
import { Id, line } from './text.ts';

export const MB = 1024 * 1024;
export const FILE_NAME_LENGTH = 200;
export const LINKED_FILES_PER_MESSAGE = 10;

export const Attachment = z
  .object({
    id: Id,
    name: z.string(),
    type: z.string().meta({ example: 'image/png' }),
    size: z.int().nullable().describe('In bytes. Unknown for a linked file.'),
    url: z
      .string()
      .nullable()
      .describe("A stored file's address needs no credential, and expires. Get the message again for a new one."),
    state: z
      .enum(['stored', 'linked', 'no_room', 'removed'])
      .describe('`linked` is at the address that its sender gave. `no_room` was not kept, as the account was full.'),
  })
  .meta({ id: 'Attachment' });
export type Attachment = z.infer<typeof Attachment>;

export const LinkedFile = z.object({
  url: line(limits.url).regex(/^https?:\/\/[^\s/]/i, 'must be a whole link, such as https://example.com/graph.png'),
  name: line(FILE_NAME_LENGTH).optional().describe("Without one, the end of the link's path is used."),
  type: line(100).optional().describe('Give `image/*` for a picture whose name does not say so.'),
});
export type LinkedFile = z.infer<typeof LinkedFile>;

const PICTURE = /^image\/(png|jpeg|gif|webp|\*)$/;
const TEXT = /^(text\/(?!html$)|application\/(json|x-ndjson|xml|yaml|x-yaml|toml|sql|x-sh)$)/;

/** How a file of this media type is shown. Whatever could run a script, such as SVG or HTML, is a download. */
export function kindOf(type: string) {
  if (PICTURE.test(type)) return 'picture';
  return TEXT.test(type) ? 'text' : 'download';
}

/** The addresses of those that are pictures at their sender's own address. */
export const linkedPicturesIn = (attachments: Attachment[]) =>
  attachments.flatMap(({ state, type, url }) => (state === 'linked' && url && kindOf(type) === 'picture' ? url : []));

/** A push has 4 KB for everything. */
const LONGEST_PICTURE_URL = 1000;

/** The address of the picture that stands for a message in a notification. */
export const firstPictureIn = (attachments: Attachment[] | undefined) =>
  attachments?.find(({ type, url }) => url && url.length <= LONGEST_PICTURE_URL && kindOf(type) === 'picture')?.url ??
  undefined;

const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Such as "1.4 MB". */
export function formatSize(bytes: number) {
  let [amount, unit] = [bytes, 0];
  for (; Math.round(amount) >= 1024; unit++) amount /= 1024;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${UNITS[unit]}`;
}
