import { ApiError } from './api-error.ts';
import { charsetIn, decodeText, type Decoding } from './decode.ts';
import { partsOf, type Part } from './multipart.ts';

/** A name that is given more than once has a list. */
export type Fields = Record<string, string | string[]>;

export const MAX_FIELDS = 200;
const [LINE_FEED, RETURN, SPACE, PERCENT, PLUS, SLASH] = [0x0a, 0x0d, 0x20, 0x25, 0x2b, 0x2f];
/** By a character's code. NaN where it is no hex digit. */
const HEX_VALUES = Array.from({ length: 128 }, (_, code) => Number.parseInt(String.fromCharCode(code), 16));

const hexAt = (text: string, index: number) => HEX_VALUES[text.charCodeAt(index)] ?? Number.NaN;

/** No encoder leaves a space, a byte beyond ASCII or a link's query as it is. */
const TYPED = /[\t-\r ]\S|[\x80-\xff]|^https?:\/\/(?!.*%(?:20|[89a-f])).*=/i;
/** An encoder could have written `C++` or `+8613800138000` too, but only for one word that is padded with spaces. */
const OWN_PLUSES = /^(?:[a-z][a-z\d/-]{0,30}\+\+(?:[.-][\w.-]+)?|\+(?:\d{8,15}|[\d.]+%))$/i;
/** People escape white space, signs and whole characters. The `%50` of "50%50" would be a letter. */
const ESCAPED_BY_HAND =
  /%(?:0[9ad]|2[\da-f]|3[a-f]|[46]0|5[b-f]|7[b-e]|(?:c[23]|e[\da-f]%[89ab][\da-f]|f0%9f%[89ab][\da-f])%[89ab][\da-f])/iy;

/** Where the escapes end that a typed text has at `at`. Those in an address are its own, but for what ends it. */
function endOfEscapes(text: string, at: number, byte: number, isInAddress: boolean, hasSpace: boolean) {
  if (isInAddress) return byte === LINE_FEED || byte === RETURN || (byte === SPACE && !hasSpace) ? at + 3 : at;
  ESCAPED_BY_HAND.lastIndex = at;
  return ESCAPED_BY_HAND.test(text) ? ESCAPED_BY_HAND.lastIndex : at;
}

/**
 * Takes text with one character a byte. A % that starts no escape stays, as people type "95% full", and a + is a space
 * only where an encoder could have written it, so "C++ build" keeps both.
 */
export function decodeUrlPart(part: string, decoding?: Decoding) {
  const [isTyped, hasSpace] = [TYPED.test(part), part.includes(' ')];
  const plus = isTyped || /%20|=/.test(part) || OWN_PLUSES.test(part) ? PLUS : SPACE;
  const bytes = Buffer.allocUnsafe(part.length);
  let [length, escapesEnd, isInAddress] = [0, isTyped ? 0 : part.length, false];
  for (let at = 0; at < part.length; at++) {
    let byte = part.charCodeAt(at);
    const escaped = byte === PERCENT ? 16 * hexAt(part, at + 1) + hexAt(part, at + 2) : Number.NaN;
    if (escaped >= 0 && at >= escapesEnd) escapesEnd = endOfEscapes(part, at, escaped, isInAddress, hasSpace);
    if (escaped >= 0 && at < escapesEnd) [byte, at] = [escaped, at + 2];
    else if (byte === PLUS) byte = plus;
    else if (byte === SLASH) isInAddress ||= part[at - 1] === ' ' || part[at - 1] === '/';
    isInAddress &&= byte > SPACE && byte < 0x80;
    bytes[length++] = byte;
  }
  return decodeText(bytes.subarray(0, length), decoding);
}

export function parseForm(form: string, decoding?: Decoding, split?: (form: string) => string[]) {
  const pairs = split?.(form) ?? form.split('&', MAX_FIELDS + 1);
  if (pairs.length > MAX_FIELDS) {
    throw new ApiError('invalid_request', { message: `a form may have at most ${MAX_FIELDS} fields` });
  }
  return toFields(
    pairs.filter(Boolean).map((pair) => {
      const [name = ''] = pair.split('=', 1);
      return [decodeUrlPart(name, decoding), decodeUrlPart(pair.slice(name.length + 1), decoding)];
    }),
  );
}

export const fieldOf = ({ name, type }: Part, bytes: Buffer, decoding: Decoding): [name: string, value: string] => [
  name,
  decodeText(bytes, { ...decoding, charset: charsetIn(type) ?? decoding.charset }),
];

export async function parseMultipart(bytes: Buffer, contentType: string | undefined, decoding: Decoding) {
  const pairs = [];
  for await (const part of partsOf([bytes], contentType))
    pairs.push(fieldOf(part, Buffer.concat(await Array.fromAsync(part.chunks)), decoding));
  return toFields(pairs);
}

export function toFields(pairs: [name: string, value: string][]) {
  const fields: Fields = Object.create(null);
  for (const [name, value] of pairs) {
    const earlier = fields[name];
    fields[name] = earlier === undefined ? value : [earlier, value].flat();
  }
  return fields;
}
