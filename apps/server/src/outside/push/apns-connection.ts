import { type ClientHttp2Session, connect, type IncomingHttpHeaders } from 'node:http2';
import { MINUTE } from '../clock.ts';
import { startReply } from '../http/exchange.ts';
import type { HttpReply } from '../http/http.ts';
import { networkReason } from '../http/network-reason.ts';
import { type Failure, retry } from '../outcome.ts';

const MAX_REPLY_BYTES = 4096;

interface Post {
  path: string;
  headers: Record<string, string | number>;
  body: string;
  signal: AbortSignal;
}

/** The one long-lived HTTP/2 connection that Apple asks for, opened at the first push and again once it ends. */
export function apnsConnection(origin: string) {
  let current: ClientHttp2Session | undefined;

  function open() {
    if (current && !current.closed && !current.destroyed) return current;
    // Apple allows one stream until it has seen a good token.
    current = connect(origin, { peerMaxConcurrentStreams: 1 });
    // Routers forget a silent connection, and the next alert would wait out its deadline.
    current.on('connect', (_session, socket) => socket.setKeepAlive(true, MINUTE));
    // Each open stream reports the same error.
    current.on('error', () => {});
    return current;
  }

  return {
    async post({ path, headers, body, signal }: Post): Promise<HttpReply | Failure> {
      const session = open();
      try {
        const stream = session.request({ ':method': 'POST', ':path': path, ...headers }, { signal });
        const answer = await new Promise<IncomingHttpHeaders>((resolve, reject) => {
          stream.on('response', resolve).on('error', reject).on('close', reject).end(body);
        });
        const reply = startReply(Number(answer[':status']), answer, MAX_REPLY_BYTES);
        // The status stands even if the body breaks off.
        await stream.every((chunk: Buffer) => reply.add(chunk)).catch(() => {});
        return reply.end();
      } catch (error) {
        // A connection that left one push unanswered is not trusted with the next.
        if (session.connecting) session.destroy();
        else session.close();
        // A stream that never opened is only cancelled: the connection's own error is its cause.
        return retry(networkReason(error instanceof Error ? (error.cause ?? error) : error, signal));
      }
    },
    /** Pushes under way may finish. */
    close: () => current?.close(),
  };
}
