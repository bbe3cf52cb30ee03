import { type KeyObject, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import {
  createSecureServer,
  createServer as createHttp2Server,
  type Http2ServerRequest,
  type Http2ServerResponse,
} from 'node:http2';
import type { AddressInfo, Server, Socket } from 'node:net';
import { pipeline, Readable, type Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

export interface Call {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  raw: Buffer;
  text: string;
  json: () => any;
  /** Tells one connection from another. */
  remotePort?: number;
}

export interface Reply {
  /** 200 unless given. */
  status?: number;
  headers?: Record<string, string>;
  json?: unknown;
  text?: string | Buffer;
}

export type Misbehaviour = 'hang' | 'reset' | 'garbage' | 'endless' | 'error';
export type Wire = Awaited<ReturnType<typeof startWire>>;

type Request = IncomingMessage | Http2ServerRequest;
type Response = ServerResponse | Http2ServerResponse;

/** A loopback server that records each call and answers it with `handle`. A handler that throws answers 500. */
export async function startWire(handle: (call: Call) => Reply | Promise<Reply>, { http2 = false, pem = '' } = {}) {
  const calls: Call[] = [];
  const cannedReplies: Reply[] = [];
  const sockets = new Set<Socket>();
  let misbehaviour: Misbehaviour | undefined;

  async function serve(request: Request, response: Response) {
    const raw = await buffer(request);
    const text = raw.toString();
    const { method = 'GET', headers } = request;
    const { remotePort } = request.socket;
    const call = {
      method,
      url: new URL(url + request.url),
      headers,
      raw,
      text,
      json: () => JSON.parse(text),
      remotePort,
    };
    calls.push(call);
    if (misbehaviour) misbehaviours[misbehaviour](response);
    else answer(response, cannedReplies.shift() ?? (await handle(call)));
  }

  function onRequest(request: Request, response: Response) {
    serve(request, response).catch((error) => answer(response, { status: 500, text: `The fake failed: ${error}` }));
  }

  const createPlain = () => (http2 ? createHttp2Server(onRequest) : createServer(onRequest));
  // With TLS it offers both versions of HTTP, as providers do.
  const server: Server = pem ? createSecureServer({ key: pem, cert: pem, allowHTTP1: true }, onRequest) : createPlain();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url: string = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    calls,
    /** The next call gets this reply and never reaches the handler. */
    answerOnce: (reply: Reply) => void cannedReplies.push(reply),
    /** Applies to every call until it is called with undefined. */
    misbehave: (mode: Misbehaviour | undefined) => void (misbehaviour = mode),
    close: async () => {
      const closed = new Promise((resolve) => server.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
  };
}

function answer(response: Response, { status = 200, headers, json, text = '' }: Reply) {
  response.statusCode = status;
  if (json !== undefined) response.setHeader('content-type', 'application/json');
  for (const [name, value] of Object.entries(headers ?? {})) response.setHeader(name, value);
  response.end(json === undefined ? text : JSON.stringify(json));
}

function* endlessBody() {
  const chunk = Buffer.alloc(16 * 1024, 'x');
  for (;;) yield chunk;
}

/** Writes until the other side hangs up. */
export const flood = (target: Writable) => void pipeline(Readable.from(endlessBody()), target, () => {});

const misbehaviours: Record<Misbehaviour, (response: Response) => void> = {
  hang: () => {},
  reset: (response) => response.destroy(new Error('reset')),
  garbage: (response) => answer(response, { text: '<html>\u0000\u001b[31m{"unfinished":' }),
  endless: flood,
  error: (response) => answer(response, { status: 500, text: 'Internal Server Error' }),
};

/** Gives a function that counts a call under its key, or says false when `most` were counted in the last `ms`. */
export function rateLimit(now: () => number, most: number, ms: number) {
  const timesByKey = new Map<string, number[]>();
  return (key = '') => {
    const recent = (timesByKey.get(key) ?? []).filter((time) => time > now() - ms);
    if (recent.length >= most) return false;
    timesByKey.set(key, [...recent, now()]);
    return true;
  };
}

/** The `user:password` of a call's Basic authorization. */
export const basicLogin = ({ headers }: Call) => atob(headers.authorization?.match(/^Basic (\S+)$/)?.[1] ?? '');

/** A JWT's header and claims, if this key signed it. Written out, so as to share no library with the product. */
export function openJwt(jwt: string, alg: 'ES256' | 'RS256', key: KeyObject) {
  const [head = '', body = '', signature = ''] = jwt.split('.');
  const signed = Buffer.from(`${head}.${body}`);
  if (!verify('sha256', signed, { key, dsaEncoding: 'ieee-p1363' }, Buffer.from(signature, 'base64url')))
    return undefined;
  const [header, claims] = [head, body].map((part) => JSON.parse(Buffer.from(part, 'base64url').toString()));
  return header.alg === alg ? { header, claims } : undefined;
}
