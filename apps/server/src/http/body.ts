import { MIMEType } from 'node:util';
import { Busboy } from '@fastify/busboy';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './api-error.ts';
import { decodeText, parseForm, parseJson, toFields, type Fields } from './decode.ts';

export type Body = { kind: 'json'; value: unknown } | { kind: 'form'; fields: Fields } | { kind: 'text'; text: string };

const NO_BYTES = Buffer.alloc(0);
const MAX_PARTS = 100;

export const bodyBytes = ({ body }: FastifyRequest) => (Buffer.isBuffer(body) ? body : NO_BYTES);

function charsetOf({ headers }: FastifyRequest) {
  const header = headers['content-type'];
  return header?.includes(';') ? (new MIMEType(header).params.get('charset') ?? undefined) : undefined;
}

export const readText = (request: FastifyRequest) => decodeText(bodyBytes(request), charsetOf(request));

/** Unlike `request.query`, this keeps a stray % among real escapes and refuses bytes that are not UTF-8. */
export function readQuery({ url }: FastifyRequest): Fields {
  const start = url.indexOf('?');
  return start < 0 ? {} : parseForm(url.slice(start + 1));
}

const isJson = ({ mediaType = '' }: FastifyRequest) => /[/+]json$/.test(mediaType);

export function readJsonOnly(request: FastifyRequest) {
  if (bodyBytes(request).length === 0) return {};
  if (!isJson(request)) throw new ApiError('unsupported_media_type');
  return parseJson(readText(request));
}

/** Reads a body as its sender meant it, for routes that take a send token. */
export async function readBody(request: FastifyRequest): Promise<Body> {
  const bytes = bodyBytes(request);
  if (bytes.length === 0) return { kind: 'form', fields: {} };
  if (isJson(request)) return { kind: 'json', value: parseJson(readText(request)) };

  switch (request.mediaType) {
    case 'multipart/form-data':
      return { kind: 'form', fields: await readMultipart(request) };
    // This is curl's label for whatever it is given.
    case 'application/x-www-form-urlencoded':
    case undefined: {
      const undecoded = bytes.toString('latin1');
      if (/^(\xef\xbb\xbf)?\s*'?\{/.test(undecoded)) return { kind: 'json', value: parseJson(readText(request)) };
      if (/^(\xef\xbb\xbf)?[\w.%[\]&-]+=/.test(undecoded)) {
        return { kind: 'form', fields: parseForm(undecoded, charsetOf(request)) };
      }
      break;
    }
  }
  return { kind: 'text', text: readText(request) };
}

async function readMultipart(request: FastifyRequest) {
  const parts: [name: string, chunks: Buffer[]][] = [];
  try {
    await new Promise((resolve, reject) => {
      const headers = { 'content-type': request.headers['content-type'] ?? '' };
      // As files, parts come as bytes, which we decode strictly.
      new Busboy({ headers, isPartAFile: () => true, limits: { parts: MAX_PARTS } })
        .on('file', (name, part) => {
          const chunks: Buffer[] = [];
          parts.push([name, chunks]);
          part.on('data', (chunk: Buffer) => chunks.push(chunk)).on('error', reject);
        })
        .on('partsLimit', reject)
        .on('error', reject)
        .on('finish', () => resolve(undefined))
        .end(bodyBytes(request));
    });
  } catch {
    const message = `the multipart body is malformed or has more than ${MAX_PARTS} parts`;
    throw new ApiError('invalid_request', { message });
  }
  return toFields(parts.map(([name, chunks]) => [name, decodeText(Buffer.concat(chunks), charsetOf(request))]));
}

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>) {
  return headers.authorization?.match(/^bearer\s+(\S+)/i)?.[1];
}
