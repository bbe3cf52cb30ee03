import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error.ts';
import { charsetIn, decodeText, encodingOf, parseJson, type Decoding } from './decode.ts';
import { parseForm, parseMultipart, type Fields } from './forms.ts';

export type Body = { kind: 'json'; value: unknown } | { kind: 'form'; fields: Fields } | { kind: 'text'; text: string };

export interface Reading extends Pick<Decoding, 'isLossy'> {
  maxJsonValues?: number;
  /** Splits a form or a query into its fields, where not every & ends one. */
  split?: (form: string) => string[];
}

/** Far more than any route of our own API takes. */
const MAX_API_JSON_VALUES = 5000;
const NO_BYTES = Buffer.alloc(0);
/** Enough of a body to tell JSON, a form and text apart. */
const OPENING_BYTES = 1024;

export const bodyBytes = ({ body }: FastifyRequest) => (Buffer.isBuffer(body) ? body : NO_BYTES);

const decodingOf = ({ headers }: FastifyRequest, { isLossy }: Reading): Decoding => ({
  charset: charsetIn(headers['content-type']),
  isLossy,
});

export const readText = (request: FastifyRequest, reading: Reading = {}) =>
  decodeText(bodyBytes(request), decodingOf(request, reading));

const readFields = (form: string, { isLossy, split }: Reading, charset?: string) =>
  parseForm(form, { charset, isLossy }, split);

/** Unlike `request.query`, this keeps a stray % among real escapes, and treats bad bytes as a body's. */
export function readQuery({ url }: FastifyRequest, reading: Reading = {}): Fields {
  const start = url.indexOf('?');
  return start < 0 ? {} : readFields(url.slice(start + 1), reading);
}

function readForm(request: FastifyRequest, reading: Reading) {
  const encoding = encodingOf(bodyBytes(request), decodingOf(request, reading));
  // A form is split by its bytes, and in UTF-16 an & has two.
  return encoding.startsWith('utf-16')
    ? readFields(Buffer.from(readText(request, reading)).toString('latin1'), reading)
    : readFields(bodyBytes(request).toString('latin1'), reading, encoding === 'utf-8' ? undefined : encoding);
}

export const isJson = ({ mediaType = '' }: FastifyRequest) => /[/+]json$/.test(mediaType);

const readJson = (request: FastifyRequest, reading: Reading) =>
  parseJson(readText(request, reading), reading.maxJsonValues);

export function readJsonOnly(request: FastifyRequest) {
  if (bodyBytes(request).length === 0) return {};
  if (!isJson(request)) throw new ApiError('unsupported_media_type');
  return readJson(request, { maxJsonValues: MAX_API_JSON_VALUES });
}

/** Reads a body that is not multipart as its sender meant it, for routes that take a send token. */
export function readSinglePart(request: FastifyRequest, reading: Reading = {}): Body {
  const bytes = bodyBytes(request);
  if (bytes.length === 0) return { kind: 'form', fields: {} };
  if (isJson(request)) return { kind: 'json', value: readJson(request, reading) };

  // curl labels whatever it is given as a form.
  if (!request.mediaType || request.mediaType === 'application/x-www-form-urlencoded') {
    const opening = decodeText(bytes.subarray(0, OPENING_BYTES), decodingOf(request, { isLossy: true }));
    if (/^\s*'?\{/.test(opening)) return { kind: 'json', value: readJson(request, reading) };
    if (/^[\w.%[\]&-]+=/.test(opening)) return { kind: 'form', fields: readForm(request, reading) };
  }
  return { kind: 'text', text: readText(request, reading) };
}

/** Gives nothing for a body that is not multipart. */
export async function readMultipart(request: FastifyRequest, reading: Reading = {}): Promise<Body | undefined> {
  const bytes = bodyBytes(request);
  if (bytes.length === 0 || request.mediaType !== 'multipart/form-data') return undefined;
  return {
    kind: 'form',
    fields: await parseMultipart(bytes, request.headers['content-type'], decodingOf(request, reading)),
  };
}

export const readBody = async (request: FastifyRequest, reading?: Reading) =>
  (await readMultipart(request, reading)) ?? readSinglePart(request, reading);

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>) {
  return headers.authorization?.match(/^bearer\s+(\S+)/i)?.[1];
}
