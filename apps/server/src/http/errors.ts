import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Core } from '../core.ts';
import { isOutage } from '../db/database.ts';
import { SECOND } from '../outside/clock.ts';
import { ApiError } from './api-error.ts';
import { presentedToken, wayInOf } from './presented-token.ts';

declare module 'fastify' {
  interface FastifyInstance {
    noteRefusal: (token: string, wayIn: string, refusal: ApiError) => void;
  }
}

/** Says what any error means to the caller, and reports those that are our fault. */
export function toApiError(error: unknown, request: FastifyRequest, report: Core['report']) {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 415) return new ApiError('unsupported_media_type', { message: 'the Content-Type is malformed' });
  if (statusCode < 500) return new ApiError('invalid_request');

  // The route's pattern, as the path itself may hold a token.
  report(error, `answering ${request.method} ${request.routeOptions.url}`, request.id);
  if (isOutage(error)) return new ApiError('unavailable', { waitMs: 2 * SECOND });
  return new ApiError('internal_error', { message: `something went wrong on the server (request ${request.id})` });
}

/** Sets the status and headers of a refusal, whatever its body is to be, and notes it for its token's owner. */
export function refuse(reply: FastifyReply, refusal: ApiError) {
  const { status, retryAfter } = refusal;
  const token = presentedToken(reply.request);
  if (token) reply.server.noteRefusal(token, wayInOf(reply.request), refusal);
  if (retryAfter) reply.header('retry-after', retryAfter);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(status).header('x-request-id', reply.request.id);
}

const UNPARSED_REQUESTS: Record<string, [status: number, message: string]> = {
  HPE_INVALID_URL: [400, "percent-encode the URL's spaces and non-ASCII text, as curl --url-query 'title=…' does"],
  HPE_HEADER_OVERFLOW: [431, 'the URL and headers are too long; put the text in the body'],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'the request took too long to arrive'],
};

/** Node refuses these before any handler runs, and would say nothing of why. */
export function refuseUnparsedRequest({ code = '' }: NodeJS.ErrnoException, socket: Socket) {
  if (code === 'ECONNRESET' || !socket.writable) return void socket.destroy();
  const [status, message] = UNPARSED_REQUESTS[code] ?? [
    400,
    'this is not valid HTTP; percent-encode any spaces in the URL',
  ];
  const body = JSON.stringify(new ApiError('invalid_request', { message }));
  const headers = `connection: close\r\ncontent-type: application/json\r\ncontent-length: ${Buffer.byteLength(body)}`;
  socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`, () => socket.destroy());
}
