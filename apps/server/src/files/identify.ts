import { extname } from 'node:path';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { lookup } from 'mrmime';
import { FILE_NAME_LENGTH, kindOf } from '@multipush/contract/attachments';
import { singleLine } from '@multipush/contract/text';
import { charsetIn, decodeText } from '../http/decode.ts';

/** What a sender says that a file is. */
export interface FileLabel {
  name?: string;
  type?: string;
}

/** Enough of a file to tell what it is. */
export const OPENING_BYTES = 4096;

const UNKNOWN_TYPE = 'application/octet-stream';
/** Tools put these on whatever they are given. */
const NO_CLAIM = [UNKNOWN_TYPE, 'application/x-www-form-urlencoded', 'text/plain'];
const MEDIA_TYPE = /^[a-z]{1,20}\/([\w.+-]{1,79}|\*)$/;
const NEVER_A_BODY = /^(image|audio|video|font)\/|^application\/(pdf|zip|gzip)$/;
// oxlint-disable-next-line no-control-regex
const NOT_IN_TEXT = /[\x00-\x06\x0e-\x1a\x1c-\x1f]/g;

/** Without its folders, or the marks that would show `gpj.exe` as `exe.jpg`. A long one loses its middle. */
export function cleanName(given = '') {
  const name = singleLine(given.split(/[/\\]/).at(-1) ?? '').replace(/\p{Bidi_Control}|^\.+$/gu, '');
  const characters = Array.from(name);
  const excess = characters.length - FILE_NAME_LENGTH;
  return excess > 0 ? characters.toSpliced(FILE_NAME_LENGTH / 2, excess + 1, '…').join('') : name;
}

function claimedType({ name = '', type = '' }: FileLabel) {
  const declared = type.replace(/;.*/s, '').trim().toLowerCase().replace('/jpg', '/jpeg');
  return MEDIA_TYPE.test(declared) && !NO_CLAIM.includes(declared) ? declared : typeByName(name);
}

// The list is a plain object, in which `constructor` would be found.
const typeByName = (name: string) => (/^\.[a-z\d]{1,8}$/i.test(extname(name)) ? lookup(extname(name)) : undefined);

export function typeOfLink(label: FileLabel) {
  const byName = typeByName(label.name ?? '') ?? UNKNOWN_TYPE;
  return kindOf(byName) === 'picture' ? byName : (claimedType(label) ?? byName);
}

/** A log with a few bad bytes is still text, and so is an unnamed message in an undeclared charset. */
function isBinary(opening: Buffer, { name, type }: FileLabel) {
  if (getBOMEncoding(opening)) return false;
  const start = decodeText(opening.subarray(0, OPENING_BYTES), { charset: charsetIn(type), isLossy: true });
  if (start.startsWith('%PDF-')) return true;
  const controls = start.match(NOT_IN_TEXT)?.length ?? 0;
  const unreadable = controls + start.split('\ufffd').length - 1;
  return (name !== undefined || controls > 0) && unreadable > Math.max(2, start.length / 10);
}

function startsAs(encoding: string, opening: Buffer) {
  try {
    new TextDecoder(encoding, { fatal: true }).decode(opening, { stream: true });
    return true;
  } catch {
    return false;
  }
}

/** Latin-1 may be valid GBK too, but has no such run. */
const TWO_HANZI = /(?:[\xb0-\xf7][\xa1-\xfe]){2}/;

/** PowerShell writes its logs in UTF-16, and Chinese Windows in GBK. */
export function charsetOfText(opening: Buffer) {
  const isGbk = !startsAs('utf-8', opening) && TWO_HANZI.test(opening.toString('latin1')) && startsAs('gbk', opening);
  return getBOMEncoding(opening) ?? (isGbk ? 'gbk' : 'utf-8');
}

/** Whether these bytes could not be read as the body of a message. */
export const isOnlyAFile = (opening: Buffer, label: FileLabel) =>
  opening.length > 0 &&
  (NEVER_A_BODY.test(claimedType(label) ?? '') ||
    typeByName(label.name ?? '') === 'text/html' ||
    isBinary(opening, label));

export async function typeByBytes(opening: Buffer) {
  const { fileTypeFromBuffer } = await import('file-type');
  // It throws if a format's header runs on past the opening.
  return fileTypeFromBuffer(opening.subarray(0, OPENING_BYTES)).catch(() => undefined);
}

/** A file's name and media type. A picture is known by its bytes, and anything else first by its label. */
export async function identify(opening: Buffer, label: FileLabel) {
  const name = cleanName(label.name);
  const claimed = claimedType({ ...label, name });
  if (!isBinary(opening, { ...label, name })) return { name: name || 'attachment.txt', type: claimed ?? 'text/plain' };

  const { mime = UNKNOWN_TYPE, ext = 'bin' } = (await typeByBytes(opening)) ?? {};
  return { name: name || `attachment.${ext}`, type: kindOf(mime) === 'picture' ? mime : (claimed ?? mime) };
}
