/** Whoever may read a message is given signed addresses for its files, and an address is all that a download needs. */
import { sql } from 'kysely';
import { parse, stringify } from 'uuid';
import type { Attachment } from '@multipush/contract/attachments';
import type { Core } from '../core.ts';
import { DAY } from '../outside/clock.ts';
import { isSameSecret, type Vault } from '../vault.ts';

export type AddressNeeds = Pick<Core, 'settings' | 'vault' | 'clock'>;

/** As `Attachment`, but a stored file has no address yet. */
export type FileRow = Attachment;

/** SQL for the files of a row of `messages`, or null if it has none. */
export const FILES_OF_MESSAGE = `case when messages.file_count > 0 then (
  select json_agg(json_build_object('id', f.id, 'name', f.name, 'type', f.type, 'size', f.size, 'url', f.url, 'state', f.state)
    order by f.position)
  from files f where f.message_id = messages.id) end`;

export const filesOfMessage = sql.raw<FileRow[] | null>(FILES_OF_MESSAGE);

/** A file's id, the last day of the address in base 36, perhaps a member's id, and their signature. */
const KEY = /^([\w-]{22})([a-z\d]{4})([\w-]{22})?([a-zA-Z\d]{22})(?:\.[a-z\d]+)?$/;

export const pack = (id: string) => Buffer.from(parse(id)).toString('base64url');
export const unpack = (packed: string) => stringify(Buffer.from(packed, 'base64url'));

interface Validity {
  /** It lasts at least this many. */
  days?: number;
  /** Of a team's file: it lasts only while this reader is in the team. */
  memberId?: string | null;
}

/** A chat app may take a final `-` or `_` for punctuation and leave it out of the link. */
export const sign = (vault: Vault, purpose: string, text: string) =>
  vault.digest(purpose, text).replace(/[-_]/g, '').slice(0, 22);

type Named = Pick<FileRow, 'id' | 'name'> & { type?: string };

/** Some apps know a picture only by the end of its address, whatever its sender called it. */
function extensionOf({ name, type = '' }: Named) {
  const ofPicture = /^image\/(png|jpeg|gif|webp)$/.exec(type)?.[1]?.replace('jpeg', 'jpg');
  return ofPicture ? `.${ofPicture}` : (/\.[a-z\d]{1,8}$/.exec(name.toLowerCase())?.[0] ?? '');
}

/** It stays the same all day, so that caches can keep a picture. */
export function fileUrlOf(
  { settings, vault, clock }: AddressNeeds,
  file: Named,
  { days = 1, memberId }: Validity = {},
) {
  const lastDay = (Math.floor(clock.now() / DAY) + days).toString(36).padStart(4, '0');
  const signed = pack(file.id) + lastDay + (memberId ? pack(memberId) : '');
  return `${settings.PUBLIC_URL}/f/${signed}${sign(vault, 'file', signed)}${extensionOf(file)}`;
}

/** Gives nothing for a key that is forged or has expired. */
export function readFileKey({ vault, clock }: Omit<AddressNeeds, 'settings'>, key: string) {
  const [, packedId = '', lastDay = '', member = '', signature = ''] = KEY.exec(key) ?? [];
  if (!isSameSecret(signature, sign(vault, 'file', packedId + lastDay + member))) return undefined;
  if (Math.floor(clock.now() / DAY) > Number.parseInt(lastDay, 36)) return undefined;
  return { id: unpack(packedId), memberId: member ? unpack(member) : undefined };
}

export const describeFiles = (needs: AddressNeeds, files: FileRow[] | null, validity?: Validity): Attachment[] =>
  files?.map((file) => (file.state === 'stored' ? { ...file, url: fileUrlOf(needs, file, validity) } : file)) ?? [];
