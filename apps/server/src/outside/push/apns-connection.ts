import { addAbortListener } from 'node:events';
import { type ClientHttp2Session, connect, type IncomingHttpHeaders } from 'node:http2';
import type { Connector } from '../http/connector.ts';
import { startReply } from '../http/exchange.ts';
import type { HttpReply } from '../http/http.ts';
import { networkFailure } from '../http/network-reason.ts';
import type { Failure } from '../outcome.ts';

const MAX_REPLY_BYTES = 4096;

interface Post {
  path: string;
  headers: Record<string, string | number>;
  body: string;
  signal: AbortSignal;
}

/** The one long-lived HTTP/2 connection that Apple asks for, opened at the first push and again once it ends. */
export function apnsConnection(origin: string, connector: Connector) {
  const { protocol, host, hostname, port } = new URL(origin);
  let current: ClientHttp2Session | undefined;
  let opening: Promise<ClientHttp2Session> | undefined;

  const startSession = () =>
    new Promise<ClientHttp2Session>((resolve, reject) => {
      connector({ protocol, host, hostname, port }, (error, socket) => {
        if (error) return reject(error);
        // Apple allows one stream until it has seen a good token.
        current = connect(origin, { createConnection: () => socket, peerMaxConcurrentStreams: 1 });
        // Each open stream reports the same error.
        resolve(current.on('error', () => {}));
      });
    });

  async function open() {
    if (current && !current.closed && !current.destroyed) return current;
    return (opening ??= startSession().finally(() => (opening = undefined)));
  }

  return {
    async post({ path, headers, body, signal }: Post): Promise<HttpReply | Failure> {
      let session: ClientHttp2Session | undefined;
      try {
        const deadline = Promise.withResolvers<never>();
        using _listener = addAbortListener(signal, deadline.reject);
        session = await Promise.race([open(), deadline.promise]);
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
        session?.close();
        return networkFailure(error, signal);
      }
    },
    /** Pushes under way may finish. */
    close: () => current?.close(),
  };
}
