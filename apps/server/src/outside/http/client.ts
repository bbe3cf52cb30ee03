import { type Dispatcher, errors } from 'undici';
import type { Reason, ReasonCode } from '@multipush/contract/reasons';
import { type Failure, rejected, retry } from '../outcome.ts';
import { exchange } from './exchange.ts';
import type { Http, HttpReply, HttpRequest } from './http.ts';
import { networkReason } from './network-reason.ts';

/** Ends a call that must not be made. */
export class Refusal extends Error {
  readonly reason: Reason;

  constructor(code: ReasonCode) {
    super(code);
    this.reason = { code };
  }
}

interface ClientOptions {
  agent: Dispatcher;
  maxReplyBytes: number;
  /** Throws a Refusal to stop the call. */
  checkUrl?: (url: URL) => void;
}

export function createClient({ agent, maxReplyBytes, checkUrl }: ClientOptions): Http {
  async function call(request: HttpRequest): Promise<HttpReply> {
    const url = parseUrl(request.url);
    checkUrl?.(url);
    const { type, body } = encodeBody(request);
    const headers: Record<string, string | undefined> = { 'user-agent': 'Multipush', 'content-type': type };
    for (const [name, value] of Object.entries(request.headers ?? {})) headers[name.toLowerCase()] = value;

    const { method = 'POST', signal } = request;
    const path = url.pathname + url.search;
    return await exchange(agent, { origin: url.origin, path, method, headers, body }, signal, maxReplyBytes);
  }

  return {
    request: (request) => call(request).catch((error: unknown) => failureOf(error, request.signal)),
    close: () => agent.destroy(),
  };
}

function parseUrl(address: string | URL) {
  const url = typeof address === 'string' ? URL.parse(address) : address;
  if (url?.protocol !== 'https:' && url?.protocol !== 'http:') {
    throw new Refusal('invalid_address');
  }
  if (url.username || url.password) throw new Refusal('invalid_address');
  return url;
}

function encodeBody({ json, body }: HttpRequest) {
  if (json !== undefined) return { type: 'application/json', body: JSON.stringify(json) };
  if (body instanceof URLSearchParams) return { type: 'application/x-www-form-urlencoded', body: body.toString() };
  return { type: undefined, body };
}

function failureOf(error: unknown, signal: AbortSignal): Failure {
  if (error instanceof Refusal) return rejected(error.reason);
  if (error instanceof errors.InvalidArgumentError) return rejected({ code: 'invalid_header' });
  return retry(networkReason(error, signal));
}
