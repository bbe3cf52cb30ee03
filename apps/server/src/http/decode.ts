import { TextDecoder } from 'node:util';
import { ApiError } from './api-error.ts';

/** A name that is given more than once has a list. */
export type Fields = Record<string, string | string[]>;

const MAX_FIELDS = 200;
const MAX_JSON_DEPTH = 64;
const MAX_JSON_NUMBERS = 150_000;
const utf8 = new TextDecoder('utf-8', { fatal: true });

export function decodeText(bytes: Uint8Array, charset?: string) {
  try {
    return (charset ? new TextDecoder(charset, { fatal: true }) : utf8).decode(bytes);
  } catch {
    const message = charset
      ? `the body cannot be read as ${charset.slice(0, 40)}, the charset that Content-Type names`
      : 'the body is not UTF-8: convert it, or name its charset, as in Content-Type: text/plain; charset=gbk';
    throw new ApiError('invalid_encoding', { message });
  }
}

/** Takes text with one character a byte. A % that starts no escape stays, as people type "95% full". */
export function decodeUrlPart(part: string, charset?: string) {
  const unescaped = part.replace(/\+|%[0-9a-f]{2}/gi, (escape) =>
    escape === '+' ? ' ' : String.fromCharCode(Number.parseInt(escape.slice(1), 16)),
  );
  return decodeText(Buffer.from(unescaped, 'latin1'), charset);
}

export function parseForm(form: string, charset?: string) {
  const pairs = form.split('&', MAX_FIELDS + 1);
  if (pairs.length > MAX_FIELDS) {
    throw new ApiError('invalid_request', { message: `a form may have at most ${MAX_FIELDS} fields` });
  }
  return toFields(
    pairs.filter(Boolean).map((pair) => {
      const [name = ''] = pair.split('=', 1);
      return [decodeUrlPart(name, charset), decodeUrlPart(pair.slice(name.length + 1), charset)];
    }),
  );
}

export function toFields(pairs: [name: string, value: string][]) {
  const fields: Fields = Object.create(null);
  for (const [name, value] of pairs) {
    const earlier = fields[name];
    fields[name] = earlier === undefined ? value : [earlier, value].flat();
  }
  return fields;
}

/** A number that JavaScript would change, such as a long order id or version 1.10, comes back as the text written. */
export function parseJson(text: string): unknown {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    // V8 quotes the text around the fault, which may be a token.
    const cause = (error as SyntaxError).message.replace(/, (\.\.\.)?".*/s, '');
    const advice = `curl can do the escaping: --data-urlencode 'title=Hi' --data-urlencode "content=$TEXT"`;
    throw new ApiError('invalid_json', { message: `the body is not valid JSON: ${cause}. ${advice}` });
  }
  const numbers = countNumbers(value, 0);
  if (numbers > MAX_JSON_NUMBERS) {
    throw new ApiError('request_too_large', { message: `JSON may hold at most ${MAX_JSON_NUMBERS} values` });
  }
  // A reviver is slow, and most bodies hold no number.
  return numbers === 0 ? value : JSON.parse(text, keepAsWritten);
}

const keepAsWritten = (_key: string, value: unknown, context?: { source?: string }) =>
  typeof value === 'number' && String(value) !== context?.source ? context?.source : value;

function countNumbers(value: unknown, depth: number): number {
  if (typeof value !== 'object' || value === null) return typeof value === 'number' ? 1 : 0;
  if (depth === MAX_JSON_DEPTH) {
    throw new ApiError('invalid_json', { message: `JSON may be nested at most ${MAX_JSON_DEPTH} levels deep` });
  }
  return Object.values(value).reduce((sum: number, inner) => sum + countNumbers(inner, depth + 1), 0);
}

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
