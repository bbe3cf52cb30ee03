import { firstPictureIn, kindOf, linkedPicturesIn, type Attachment } from '@multipush/contract/attachments';
import { mayBeAStrangers, type Provenance } from '@multipush/contract/inbox';
import { holdPictures, mayNamePictures, type Body, type Source } from '@multipush/render';
import type { Outcome } from '../outside/outcome.ts';
import { isPublicDomain } from '../outside/public-domain.ts';
import type { Letter, LetterFile } from './letter.ts';

export type StoredFile = LetterFile & { size: number };

const LINKED = { note: { code: 'files_linked' } } as const;

/** Discord takes no more, and other robots need a call for each. The rest go as links. */
export const MOST_UPLOADS = 10;

const storedFilesUpTo = ({ files = [] }: Letter, mostEach: number) =>
  files.filter(
    (file): file is StoredFile => file.state === 'stored' && (file.size ?? 0) > 0 && (file.size ?? 0) <= mostEach,
  );

export const storedFilesOf = (letter: Letter, mostEach: number) =>
  storedFilesUpTo(letter, mostEach).slice(0, MOST_UPLOADS);

/** Those that a provider could fetch. It may refuse a whole message for an address such as http://grafana:3000. */
export const linkedFilesOf = ({ files }: Letter) =>
  files?.filter(({ state, url }) => state === 'linked' && isPublicDomain(URL.parse(url ?? '')?.hostname ?? ''));

/** The same file, for an app that fetches it if it is a picture. */
export const withCopy = (file: Attachment, addressOf: Letter['addressOf']) =>
  addressOf && file.url && kindOf(file.type) === 'picture' ? { ...file, url: addressOf(file.url) } : file;

export const notificationPictureOf = ({ files, addressOf }: Letter) =>
  firstPictureIn(files?.map((file) => withCopy(file, addressOf)));

/** The addresses of those that the server may copy: a message's linked pictures, and its body's. */
export function picturesNamedBy(message: Provenance & Source & { files?: Attachment[] | null }, body: Body) {
  const inBody = mayNamePictures(message) && !mayBeAStrangers(message) ? holdPictures(body, () => undefined).held : [];
  return [...new Set([...linkedPicturesIn(message.files ?? []), ...inBody])];
}

/** Those that fit in this many bytes together. */
export function storedFilesWithin(letter: Letter, most: number) {
  let room = most;
  return storedFilesUpTo(letter, most).filter(({ size }) => size <= room && (room -= size) >= 0);
}

/** A proxy before the provider refuses a large body in words of its own, which would otherwise be retried. */
const isRefusal = (outcome: Outcome) =>
  outcome.kind === 'rejected' || (outcome.kind === 'retry' && outcome.reason.providerCode === 'HTTP 413');

/** For a message that goes in one call with its files. If that is refused, it goes again with only their links. */
export async function withFilesOrLinks<Said extends Outcome>(
  files: StoredFile[],
  send: (files: StoredFile[]) => Promise<Said>,
): Promise<Said> {
  if (files.length === 0) return send([]);
  if (!files[0]?.goesAsLink) {
    const outcome = await send(files);
    if (!isRefusal(outcome)) return outcome;
  }
  const outcome = await send([]);
  return outcome.kind === 'delivered' ? { ...outcome, ...LINKED } : outcome;
}

/** For files that follow their message. It has their links, and must not come twice, so their failure is only noted. */
export async function followedByFiles<Said extends Outcome>(
  message: Said,
  files: StoredFile[],
  send: (file: StoredFile) => Promise<Outcome>,
) {
  if (message.kind !== 'delivered') return message;
  let outcome: Said = message;
  for (const file of files) {
    const { kind } = await send(file);
    if (kind !== 'delivered') outcome = { ...LINKED, ...message };
    if (kind === 'retry') break;
  }
  return outcome;
}
