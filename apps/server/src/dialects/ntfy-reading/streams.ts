import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply } from 'fastify';
import { WebSocketServer, type WebSocket } from 'ws';
import { subscribeAsNtfy, type NtfyEvent } from '@multipush/contract/dialects/ntfy-reading';
import { ApiError } from '../../http/api-error.ts';

export interface EventStream {
  /** Aborts when the connection closes, for whatever reason. */
  closed: AbortSignal;
  /** Resolves once the event has left this process, or the connection has closed. A WebSocket's keepalive is a ping. */
  write(event: NtfyEvent): Promise<unknown>;
  end(): void;
  destroy(): void;
}

/** ntfy's iOS app takes these for the end of a line. */
const toJson = (event: NtfyEvent) =>
  JSON.stringify(event).replace(
    /[\u0085\u2028\u2029]/g,
    (end) => `\\u${end.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const FORMATS = {
  json: (event: NtfyEvent) => `${toJson(event)}\n`,
  sse: (event: NtfyEvent) => `${event.event === 'message' ? '' : `event: ${event.event}\n`}data: ${toJson(event)}\n\n`,
  raw: ({ message = '' }: NtfyEvent) => `${message.replace(/\r\n?|\n/g, ' ')}\n`,
};

const sockets = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: 4096 });

/** Waits for `start` to call back, unless the connection closes first. */
function unlessClosed<Result>(closed: AbortSignal, start: (done: (result?: Result) => void) => void) {
  const { promise, resolve } = Promise.withResolvers<Result | undefined>();
  const giveUp = () => resolve(undefined);
  closed.addEventListener('abort', giveUp);
  if (closed.aborted) giveUp();
  else start(resolve);
  return promise.finally(() => closed.removeEventListener('abort', giveUp));
}

async function overWebSocket({ request: { raw: request }, raw: response }: FastifyReply, closed: AbortSignal) {
  response.detachSocket(request.socket);
  const socket = await unlessClosed<WebSocket>(closed, (done) =>
    sockets.handleUpgrade(request, request.socket, Buffer.alloc(0), (opened) => done(opened.on('error', () => {}))),
  );
  return {
    write: (event: NtfyEvent) =>
      unlessClosed(closed, (done) =>
        event.event === 'keepalive' ? socket?.once('pong', done).ping() : socket?.send(toJson(event), done),
      ),
    end: () => socket?.close(),
  };
}

function overHttp(format: keyof typeof FORMATS, reply: FastifyReply, closed: AbortSignal) {
  // nginx would hold events back until its buffer is full.
  reply.header('x-accel-buffering', 'no').type(`${subscribeAsNtfy[format].replyType}; charset=utf-8`);
  const response = reply.raw.writeHead(200, reply.getHeaders() as OutgoingHttpHeaders);
  return {
    write: (event: NtfyEvent) => unlessClosed(closed, (done) => response.write(FORMATS[format](event), done)),
    end: () => void response.end(),
  };
}

export async function openStream(format: keyof typeof subscribeAsNtfy, reply: FastifyReply): Promise<EventStream> {
  const { socket, headers } = reply.request.raw;
  if (format === 'ws' && !(/^websocket$/i.test(headers.upgrade ?? '') && /\bupgrade\b/i.test(headers.connection ?? '')))
    throw new ApiError('invalid_request', { message: 'this is a WebSocket; a proxy must pass its Upgrade header on' });

  const closing = new AbortController();
  function destroy() {
    socket.destroy();
    closing.abort();
  }
  if (socket.destroyed) destroy();
  socket.once('close', destroy);

  reply.hijack();
  const closed = closing.signal;
  const { write, end } = format === 'ws' ? await overWebSocket(reply, closed) : overHttp(format, reply, closed);
  return {
    closed,
    write,
    destroy,
    end() {
      // The connection may be kept for another request.
      socket.off('close', destroy);
      end();
      closing.abort();
    },
  };
}
