import type { Failure } from '../outcome.ts';

export interface HttpRequest {
  url: string | URL;
  /** POST unless given. */
  method?: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  headers?: Record<string, string>;
  /** Serialised and labelled as JSON. */
  json?: unknown;
  /** Sent as it is; URLSearchParams are labelled as a form. */
  body?: string | Uint8Array | URLSearchParams | AsyncIterable<Buffer>;
  signal: AbortSignal;
  /** Is given the reply's body in place of `text`, and tells whether it wants more. One that breaks off is a failure. */
  takeBody?: (chunk: Buffer) => boolean;
}

export interface HttpReply {
  kind: 'answered';
  status: number;
  /** True for 2xx. */
  ok: boolean;
  headers: Record<string, string | string[] | undefined>;
  /** The start of the body, up to a fixed size. */
  text: string;
}

/** Never throws and follows no redirect: a call that gets no answer gives the failure that says why. */
export interface Http {
  request(request: HttpRequest): Promise<HttpReply | Failure>;
  close(): Promise<void>;
}
