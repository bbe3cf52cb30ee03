import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { limits } from '@multipush/contract/limits';
import { ApiError } from './api-error.ts';
import { scanJson } from './json-scan.ts';

export interface Decoding {
  charset?: string;
  /** For a sender that cannot adapt: a bad byte costs one character, and an unknown charset means UTF-8. */
  isLossy?: boolean;
}

/** As many as fit in a message's content. */
const MAX_JSON_VALUES = limits.content / 2;
const strictUtf8 = new TextDecoder('utf-8', { fatal: true });

/** A byte-order mark outranks the charset, as in a browser. */
export function encodingOf(bytes: Uint8Array, { charset, isLossy }: Decoding) {
  const declared = charset ? normalizeEncoding(charset) : 'utf-8';
  const encoding = getBOMEncoding(bytes) ?? declared ?? (isLossy && 'utf-8');
  if (!encoding) throw unreadable(charset);
  return encoding;
}

export function decodeText(bytes: Uint8Array, decoding: Decoding = {}) {
  const encoding = encodingOf(bytes, decoding);
  const fatal = !decoding.isLossy;
  try {
    return (fatal && encoding === 'utf-8' ? strictUtf8 : new TextDecoder(encoding, { fatal })).decode(bytes);
  } catch {
    throw unreadable(encoding === 'utf-8' ? decoding.charset : encoding);
  }
}

function unreadable(charset: string | undefined) {
  const message = charset
    ? `the body cannot be read as ${charset.slice(0, 40)}, the charset that it declares`
    : 'the body is not UTF-8: convert it, or name its charset, as in Content-Type: text/plain; charset=gbk';
  return new ApiError('invalid_encoding', { message });
}

/** A number that JavaScript would change, such as a long order id or version 1.10, comes back as the text written. */
export function parseJson(text: string, maxValues: number = MAX_JSON_VALUES): unknown {
  const inexact = scanJson(text, maxValues);
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (error) {
    // V8 quotes the text around the fault, which may be a token.
    const cause = (error as SyntaxError).message.replace(/, (\.\.\.)?".*/s, '');
    const advice = `curl can do the escaping: --data-urlencode 'title=Hi' --data-urlencode "content=$TEXT"`;
    throw new ApiError('invalid_json', { message: `the body is not valid JSON: ${cause}. ${advice}` });
  }
  if (inexact.length === 0) return value;
  // Quoting them takes a fraction of a reviver's time.
  const cuts = [0, ...inexact.flatMap(({ start, end }) => [start, end])];
  return JSON.parse(cuts.map((cut, index) => text.slice(cut, cuts[index + 1])).join('"'));
}

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Gives a reader of one of a header's parameters. */
export function parameter(name: string) {
  const pattern = new RegExp(String.raw`;\s*${name}=(?:"([^"]*)"|([^;\s]+))`, 'i');
  return (header = '') => {
    const found = pattern.exec(header);
    return found?.[1] ?? found?.[2];
  };
}

export const charsetIn = parameter('charset');
