import type { Readable } from 'node:stream';
import { Dicer } from '@fastify/busboy';
import { decodeExtended, parse as parseDisposition } from 'content-disposition';
import type { Chunks } from '../files/chunks.ts';
import { ApiError } from './api-error.ts';
import { decodeText, parameter } from './decode.ts';

export interface Part {
  name: string;
  filename?: string;
  type?: string;
  /** To be read to its end before the next part is asked for. */
  chunks: Chunks;
}

type Headers = Partial<Record<string, string[]>>;

const MAX_PARTS = 100;
/** The parser cannot be stopped within a chunk, and takes long over thousands of parts. */
const SLICE_BYTES = 16 * 1024;

const boundaryIn = parameter('boundary');

const malformed = () =>
  new ApiError('invalid_request', { message: `the multipart body is malformed or has more than ${MAX_PARTS} parts` });

function orMalformed<T>(parse: () => T) {
  try {
    return parse();
  } catch {
    throw malformed();
  }
}

async function* inSlices(chunks: Chunks): AsyncGenerator<Buffer, undefined> {
  for await (const chunk of chunks)
    for (let at = 0; at < chunk.length; at += SLICE_BYTES) yield chunk.subarray(at, at + SLICE_BYTES);
}

/** Headers come one character a byte. */
const asUtf8 = (value = '') => decodeText(Buffer.from(value, 'latin1'), { isLossy: true });

function labelsIn(headers: Headers) {
  const { parameters } = parseDisposition(headers['content-disposition']?.[0] ?? '', {
    multipart: true,
    extended: false,
  });
  const filename = decodeExtended(parameters['filename*'] ?? '') ?? asUtf8(parameters.filename);
  return { name: asUtf8(parameters.name), filename: filename || undefined, type: headers['content-type']?.[0] };
}

/** Gives a multipart body's parts in order, reading no further into the body than the caller has. */
export async function* partsOf(body: Chunks, contentType: string | undefined): AsyncGenerator<Part> {
  const boundary = boundaryIn(contentType);
  if (!boundary) throw malformed();
  const slices = inSlices(body);
  const parts: { stream: Readable; headers?: Headers }[] = [];
  const isWellFormed = Promise.withResolvers<boolean>();
  // A part is emptied after every slice, so with this much room the parser never pauses.
  const options = { boundary, maxHeaderPairs: 20, partHwm: 4 * SLICE_BYTES };
  const parser = orMalformed(() => new Dicer(options))
    .on('part', (stream) => {
      const part: (typeof parts)[number] = { stream };
      stream.on('header', (headers) => (part.headers = headers)).on('error', () => {});
      parts.push(part);
    })
    .on('error', () => isWellFormed.resolve(false))
    .on('finish', () => isWellFormed.resolve(true));

  async function readOn() {
    const { value: slice } = await slices.next();
    if (slice) orMalformed(() => parser.write(slice));
    if (parts.length > MAX_PARTS) throw malformed();
    return slice !== undefined;
  }

  async function* bytesOf(stream: Readable) {
    while (stream.readableLength > 0 || (parts.at(-1)?.stream === stream && (await readOn()))) {
      const chunk: Buffer | null = stream.read();
      if (chunk) yield chunk;
    }
  }

  for (let index = 0; ; index++) {
    while (!parts[index]?.headers && !parts[index + 1] && (await readOn()));
    const part = parts[index];
    if (!part) break;
    if (part.headers) yield { ...labelsIn(part.headers), chunks: bytesOf(part.stream) };
    part.stream.resume();
  }
  parser.end();
  if (!(await isWellFormed.promise)) throw malformed();
}
