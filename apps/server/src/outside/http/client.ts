import { Readable } from 'node:stream';
import { Agent, errors } from 'undici';
import { type Failure, rejected } from '../outcome.ts';
import type { Connector } from './connector.ts';
import { exchange } from './exchange.ts';
import type { Http, HttpReply, HttpRequest } from './http.ts';
import { networkFailure } from './network-reason.ts';

export function createClient(connect: Connector, maxReplyBytes: number): Http {
  const agent = new Agent({ connect });

  async function call(request: HttpRequest): Promise<HttpReply | Failure> {
    const url = typeof request.url === 'string' ? URL.parse(request.url) : request.url;
    if (!url || !isCallable(url)) return rejected({ code: 'invalid_address' });
    const { type, body } = encodeBody(request);
    const headers: Record<string, string | undefined> = { 'user-agent': 'Multipush', 'content-type': type };
    for (const [name, value] of Object.entries(request.headers ?? {})) headers[name.toLowerCase()] = value;

    const { method = 'POST', signal, takeBody } = request;
    const path = url.pathname + url.search;
    return await exchange(agent, { origin: url.origin, path, method, headers, body }, signal, maxReplyBytes, takeBody);
  }

  return {
    request: (request) => call(request).catch((error: unknown) => failureOf(error, request.signal)),
    close: () => agent.destroy(),
  };
}

const isCallable = ({ protocol, username, password }: URL) => /^https?:$/.test(protocol) && !username && !password;

function encodeBody({ json, body }: HttpRequest) {
  if (json !== undefined) return { type: 'application/json', body: JSON.stringify(json) };
  if (body instanceof URLSearchParams) return { type: 'application/x-www-form-urlencoded', body: body.toString() };
  const isStream = typeof body === 'object' && !(body instanceof Uint8Array);
  return { type: undefined, body: isStream ? Readable.from(body, { objectMode: false }) : body };
}

function failureOf(error: unknown, signal: AbortSignal): Failure {
  if (error instanceof errors.InvalidArgumentError) return rejected({ code: 'invalid_header' });
  return networkFailure(error, signal);
}
