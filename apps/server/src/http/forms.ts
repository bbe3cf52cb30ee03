import { Dicer } from '@fastify/busboy';
import { ApiError } from './api-error.ts';
import { charsetIn, decodeText, parameter, type Decoding } from './decode.ts';

/** A name that is given more than once has a list. */
export type Fields = Record<string, string | string[]>;

export const MAX_FIELDS = 200;
const MAX_PARTS = 100;
const [PERCENT, PLUS, SPACE] = [0x25, 0x2b, 0x20];
/** By a character's code. NaN where it is no hex digit. */
const HEX_VALUES = Array.from({ length: 128 }, (_, code) => Number.parseInt(String.fromCharCode(code), 16));

const hexAt = (text: string, index: number) => HEX_VALUES[text.charCodeAt(index)] ?? Number.NaN;
const boundaryIn = parameter('boundary');
const nameIn = parameter('name');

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

interface Part {
  headers: Partial<Record<string, string[]>>;
  chunks: Buffer[];
}

/** The parser cannot be stopped, and takes long over a hundred thousand parts. */
function hasTooManyParts(bytes: Buffer, boundary: string) {
  let at = -1;
  // One more boundary closes the last part.
  for (let found = 0; found <= MAX_PARTS + 1; found++) {
    at = bytes.indexOf(`--${boundary}`, at + 1);
    if (at < 0) return false;
  }
  return true;
}

const splitParts = (bytes: Buffer, boundary = '') =>
  new Promise<Part[]>((resolve, reject) => {
    if (!boundary || hasTooManyParts(bytes, boundary)) return reject(new RangeError('No parts, or too many'));
    const parts: Part[] = [];
    new Dicer({ boundary, maxHeaderPairs: 20 })
      .on('part', (stream) => {
        const chunks: Buffer[] = [];
        stream.on('header', (headers) => parts.push({ headers, chunks }));
        stream.on('data', (chunk: Buffer) => chunks.push(chunk)).on('error', reject);
      })
      .on('error', reject)
      .on('finish', () => resolve(parts))
      .end(bytes);
  });

export async function parseMultipart(bytes: Buffer, contentType: string | undefined, decoding: Decoding) {
  const parts = await splitParts(bytes, boundaryIn(contentType)).catch(() => {
    const message = `the multipart body is malformed or has more than ${MAX_PARTS} parts`;
    throw new ApiError('invalid_request', { message });
  });
  return toFields(
    parts.map(({ headers, chunks }) => {
      const name = Buffer.from(nameIn(headers['content-disposition']?.[0]) ?? '', 'latin1');
      const charset = charsetIn(headers['content-type']?.[0]) ?? decoding.charset;
      return [decodeText(name, { isLossy: true }), decodeText(Buffer.concat(chunks), { ...decoding, charset })];
    }),
  );
}

function toFields(pairs: [name: string, value: string][]) {
  const fields: Fields = Object.create(null);
  for (const [name, value] of pairs) {
    const earlier = fields[name];
    fields[name] = earlier === undefined ? value : [earlier, value].flat();
  }
  return fields;
}
