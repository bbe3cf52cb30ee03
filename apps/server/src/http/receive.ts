import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { unzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sendMessage } from '@multipush/contract/send';
import { ApiError } from './api-error.ts';
import { createBodyBudget, type BodyHold } from './body-budget.ts';
import { createBodyPace } from './body-pace.ts';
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

/** Takes in the body's bytes for the functions of body.ts, on a user's account or else on a stranger's. */
export async function receiveBody(request: FastifyRequest, userId?: string) {
  if (request.body) return;
  const { raw, headers, server } = request;
  const isZipped = isCompressed(headers['content-encoding']);
  const length = headers['transfer-encoding'] ? undefined : Number(headers['content-length'] ?? 0);
  if (raw.readableLength === length && length <= SMALL_BYTES && !isZipped) {
    request.body = raw.read(length) ?? Buffer.alloc(0);
    return;
  }

  const uploader = { id: userId ?? networkOf(request.ip), isStranger: !userId };
  const hold = (request.bodyHold = server.bodies.budget.hold(uploader));
  const { bodyLimit } = request.routeOptions;
  const most = length ?? bodyLimit;
  let bytes = most <= bodyLimit && (await collect(raw, most, hold));
  if (!bytes) throw tooLarge(request);

  if (isZipped || bytes.length > SMALL_BYTES) {
    hold.growTo(Math.max(bytes.buffer.byteLength, SMALL_BYTES));
    await server.bodies.awaitPace(uploader.id, hold.signal);
  }
  if (isZipped && bytes.length > 0) {
    bytes = unzip(request, bytes);
    hold.growTo(bytes.length);
    hold.signal.throwIfAborted();
  }
  hold.keep();
  request.body = bytes;
}

/** Happens once a request is handled. A route that goes on to wait should do it sooner. */
export function releaseBody(request: FastifyRequest) {
  request.bodyHold?.release();
  request.bodyHold = null;
  request.body = undefined;
}

/** Gives nothing if more than `most` bytes come. What is left of a refused body is discarded as it arrives. */
function collect(stream: IncomingMessage, most: number, hold: BodyHold) {
  const { promise, resolve, reject } = Promise.withResolvers<Buffer | undefined>();
  // One buffer, since a list of one-byte chunks would take a hundred times their size.
  let bytes = Buffer.alloc(0);
  let length = 0;

  function take() {
    for (let chunk: Buffer | null; (chunk = stream.read());) {
      const needed = length + chunk.length;
      if (needed > most) return resolve(undefined);
      if (needed > bytes.length) bytes = Buffer.concat([bytes], Math.min(4 * needed, most));
      if (needed > SMALL_BYTES) hold.growTo(bytes.length);
      length += chunk.copy(bytes, length);
    }
    // Not 'end', which never comes if the sender has hung up without waiting for the answer.
    if (stream.complete) resolve(bytes.subarray(0, length));
  }

  hold.signal.addEventListener('abort', () => reject(hold.signal.reason));
  const stopWatching = finished(stream.on('readable', take), (error) => {
    take();
    if (error) reject(new ApiError('invalid_request', { message: 'the body was cut short' }));
  });
  return promise.finally(() => {
    stopWatching();
    stream.off('readable', take).on('data', () => {});
    bytes = Buffer.alloc(0);
  });
}

function tooLarge({ routeOptions: { url, bodyLimit } }: FastifyRequest) {
  // Nothing else in a send can be that large.
  if (url === sendMessage.path) return new ApiError('content_too_long');
  return new ApiError('request_too_large', { message: `a request may be at most ${bodyLimit} bytes` });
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
