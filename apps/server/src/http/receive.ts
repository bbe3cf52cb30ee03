import type { IncomingMessage } from 'node:http';
import { unzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendMessage } from '@multipush/contract/send';
import { peek, whole, type Chunks } from '../files/chunks.ts';
import { ApiError } from './api-error.ts';
import { createBodyBudget, type BodyHold } from './body-budget.ts';
import { createBodyPace } from './body-pace.ts';
import { bodyBytes } from './body.ts';
import { networkOf } from './network.ts';

declare module 'fastify' {
  interface FastifyInstance {
    bodies: { budget: ReturnType<typeof createBodyBudget>; awaitPace: ReturnType<typeof createBodyPace> };
  }
  interface FastifyRequest {
    bodyHold: BodyHold | null;
  }
}

/** A body this small costs little more than its connection, so it is never dropped or kept waiting. */
const SMALL_BYTES = 16 * 1024;
/** About what a body has in memory at any time if it is passed on as it comes. */
const STREAMING_BYTES = 1024 * 1024;

/** A longer one's upload could make its call late. */
const LONGEST_LOG = 20 * 1024 * 1024;
const END_BYTES = 64 * 1024;
const MARK_BYTES = 4;

/** Stops Fastify from reading bodies, which it would do before anyone has asked who is calling. */
export function leaveBodiesUnread(app: FastifyInstance) {
  app.decorate('bodies', { budget: createBodyBudget(), awaitPace: createBodyPace() });
  app.decorateRequest('bodyHold', null);
  app.removeAllContentTypeParsers();
  // Fastify remembers its choice of parser only for a type that has been named.
  for (const type of ['application/json', 'application/x-www-form-urlencoded', '*']) {
    app.addContentTypeParser(type, (_request, _stream, done) => done(null));
  }
}

export const declaredLength = ({ headers }: FastifyRequest) =>
  headers['transfer-encoding'] ? undefined : Number(headers['content-length'] ?? 0);

const uploaderOf = ({ ip }: FastifyRequest, userId?: string) => ({ id: userId ?? networkOf(ip), isStranger: !userId });

const holdFor = (request: FastifyRequest, userId?: string) =>
  (request.bodyHold ??= request.server.bodies.budget.hold(uploaderOf(request, userId)));

/** Takes in the body's bytes for the functions of body.ts, on a user's account or else on a stranger's. */
export async function receiveBody(request: FastifyRequest, userId?: string, opened?: Chunks) {
  if (request.body) return;
  const { raw, headers, server } = request;
  const isZipped = isCompressed(headers['content-encoding']);
  const length = declaredLength(request);
  if (raw.readableLength === length && length <= SMALL_BYTES && !isZipped) {
    request.body = raw.read(length) ?? Buffer.alloc(0);
    return;
  }

  const hold = holdFor(request, userId);
  const { bodyLimit } = request.routeOptions;
  const most = length ?? bodyLimit;
  let bytes = most <= bodyLimit && (await collect(opened ?? chunksOf(raw, hold), most, hold));
  if (!bytes) throw tooLarge(request);

  if (isZipped || bytes.length > SMALL_BYTES) {
    hold.growTo(Math.max(bytes.buffer.byteLength, SMALL_BYTES));
    await server.bodies.awaitPace(uploaderOf(request, userId).id, hold.signal);
  }
  if (isZipped && bytes.length > 0) {
    bytes = unzip(request, bytes);
    hold.growTo(bytes.length);
    hold.signal.throwIfAborted();
  }
  hold.keep();
  request.body = bytes;
}

/** For a log, which may be longer than its route's limit since only its end is wanted. */
export async function receiveEnd(request: FastifyRequest, userId: string) {
  const { raw, headers, routeOptions } = request;
  const length = declaredLength(request) ?? 0;
  if (length <= routeOptions.bodyLimit || isCompressed(headers['content-encoding']))
    return receiveBody(request, userId);
  if (length > LONGEST_LOG) throw tooLarge(request, LONGEST_LOG);
  const hold = holdFor(request, userId);
  request.body = await collect(endOf(chunksOf(raw, hold), length), routeOptions.bodyLimit, hold);
}

/** The first bytes stay too, as they may name the encoding. The cut is even, for UTF-16. */
async function* endOf(chunks: Chunks, length: number) {
  const from = length - END_BYTES - (length % 2);
  let at = 0;
  for await (const chunk of chunks) {
    if (at < MARK_BYTES) yield chunk.subarray(0, MARK_BYTES - at);
    yield chunk.subarray(Math.max(0, from - at));
    at += chunk.length;
  }
}

/**
 * For a body that may be a file, or hold some: gives its first bytes, and all of it to read as it comes. Pass the chunks
 * on to `receiveBody` if it turns out to be text. A compressed body is taken in whole, within the route's usual limit.
 */
export async function openBody(request: FastifyRequest, userId: string | undefined, bytes: number) {
  if (isCompressed(request.headers['content-encoding']) || (declaredLength(request) ?? Infinity) <= SMALL_BYTES) {
    await receiveBody(request, userId);
    return whole(bodyBytes(request));
  }
  return peek(chunksOf(request.raw, holdFor(request, userId)), bytes);
}

/** Happens once a request is handled. A route that goes on to wait should do it sooner. */
export function releaseBody(request: FastifyRequest) {
  // What is left of a refused body is discarded as it arrives.
  if (request.bodyHold) request.raw.on('data', () => {});
  request.bodyHold?.release();
  request.bodyHold = null;
  request.body = undefined;
}

function nextChange(stream: IncomingMessage, signal: AbortSignal) {
  const { promise, resolve } = Promise.withResolvers<void>();
  const wake = () => resolve();
  stream.on('readable', wake).on('close', wake);
  signal.addEventListener('abort', wake);
  return promise.finally(() => {
    stream.off('readable', wake).off('close', wake);
    signal.removeEventListener('abort', wake);
  });
}

async function* chunksOf(stream: IncomingMessage, hold: BodyHold) {
  // Not 'end', which never comes if the sender has hung up without waiting for the answer.
  for (let held = 0; stream.readableLength > 0 || !stream.complete;) {
    const chunk: Buffer | null = stream.read();
    if (chunk && held < STREAMING_BYTES) {
      held = Math.min(held + chunk.length, STREAMING_BYTES);
      if (held > SMALL_BYTES) hold.growTo(held);
    }
    hold.signal.throwIfAborted();
    if (chunk) yield chunk;
    else if (stream.destroyed) throw new ApiError('invalid_request', { message: 'the body was cut short' });
    else await nextChange(stream, hold.signal);
  }
}

/** Gives nothing if more than `most` bytes come. */
async function collect(chunks: Chunks, most: number, hold: BodyHold) {
  // One buffer, since a list of one-byte chunks would take a hundred times their size.
  let bytes = Buffer.alloc(0);
  let length = 0;
  for await (const chunk of chunks) {
    const needed = length + chunk.length;
    if (needed > most) return undefined;
    if (needed > bytes.length) bytes = Buffer.concat([bytes], Math.min(4 * needed, most));
    if (needed > SMALL_BYTES) hold.growTo(bytes.length);
    length += chunk.copy(bytes, length);
  }
  return bytes.subarray(0, length);
}

function tooLarge({ routeOptions: { url, bodyLimit } }: FastifyRequest, limit = bodyLimit) {
  // Nothing else in a send can be that large.
  if (url === sendMessage.path) return new ApiError('content_too_long');
  return new ApiError('request_too_large', { message: `a request may be at most ${limit} bytes` });
}

/** Any other value is passed over, as many Java programs put their charset in this header. */
function isCompressed(coding: string | undefined) {
  if (!coding) return false;
  const [unknown] = /\b(br|zstd|compress|snappy)\b/i.exec(coding) ?? [];
  if (!unknown) return /gzip|deflate/i.test(coding);
  const message = `Content-Encoding: ${unknown} is not supported; use gzip, or no compression`;
  throw new ApiError('unsupported_media_type', { message });
}

function unzip(request: FastifyRequest, bytes: Buffer) {
  try {
    return unzipSync(bytes, { maxOutputLength: request.routeOptions.bodyLimit });
  } catch (error) {
    if (error instanceof RangeError) throw tooLarge(request);
    throw new ApiError('invalid_encoding', { message: 'the body is not the gzip that Content-Encoding says it is' });
  }
}
