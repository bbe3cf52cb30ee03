import { ApiError } from './api-error.ts';
import { charsetIn, decodeText, type Decoding } from './decode.ts';
import { partsOf, type Part } from './multipart.ts';

/** A name that is given more than once has a list. */
export type Fields = Record<string, string | string[]>;

export const MAX_FIELDS = 200;
const [PERCENT, PLUS, SPACE] = [0x25, 0x2b, 0x20];
/** By a character's code. NaN where it is no hex digit. */
const HEX_VALUES = Array.from({ length: 128 }, (_, code) => Number.parseInt(String.fromCharCode(code), 16));

const hexAt = (text: string, index: number) => HEX_VALUES[text.charCodeAt(index)] ?? Number.NaN;

/** Takes text with one character a byte. A % that starts no escape stays, as people type "95% full". */
export function decodeUrlPart(part: string, decoding?: Decoding) {
  const bytes = Buffer.allocUnsafe(part.length);
  let length = 0;
  for (let at = 0; at < part.length; at++) {
    const code = part.charCodeAt(at);
    const escaped = code === PERCENT ? 16 * hexAt(part, at + 1) + hexAt(part, at + 2) : Number.NaN;
    if (Number.isNaN(escaped)) bytes[length++] = code === PLUS ? SPACE : code;
    else {
      bytes[length++] = escaped;
      at += 2;
    }
  }
  return decodeText(bytes.subarray(0, length), decoding);
}

export function parseForm(form: string, decoding?: Decoding) {
  const pairs = form.split('&', MAX_FIELDS + 1);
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
