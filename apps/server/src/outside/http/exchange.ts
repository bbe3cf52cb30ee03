import type { Dispatcher } from 'undici';
import type { HttpReply } from './http.ts';

/** Gathers a reply, keeping only the start of its body. */
export function startReply(status: number, headers: HttpReply['headers'], maxBytes: number) {
  const chunks: Buffer[] = [];
  let size = 0;
  return {
    /** Tells whether there is room for more. */
    add(chunk: Buffer) {
      chunks.push(chunk);
      size += chunk.length;
      return size < maxBytes;
    },

    end(): HttpReply {
      const text = Buffer.concat(chunks).toString('utf8', 0, maxBytes);
      return { kind: 'answered', status, ok: status >= 200 && status < 300, headers, text };
    },
  };
}

/** As `agent.request`, without the stream that it builds for every reply. */
export const exchange = (
  agent: Dispatcher,
  request: Dispatcher.DispatchOptions,
  signal: AbortSignal,
  maxBytes: number,
  takeBody?: (chunk: Buffer) => boolean,
) =>
  new Promise<HttpReply>((resolve, reject) => {
    let call: Dispatcher.DispatchController | undefined;
    let reply: ReturnType<typeof startReply> | undefined;

    function end(error?: unknown) {
      signal.removeEventListener('abort', abort);
      // Unless the body is what was wanted, it may break off: a receiver that said 200 must not get the message again.
      if (reply && !(takeBody && error)) resolve(reply.end());
      else reject(error);
    }

    function abort() {
      call?.abort(signal.reason);
      end(signal.reason);
    }

    signal.throwIfAborted();
    signal.addEventListener('abort', abort);
    agent.dispatch(request, {
      onRequestStart(controller) {
        call = controller;
        if (signal.aborted) abort();
      },
      onResponseStart(_controller, status, headers) {
        if (status >= 200) reply = startReply(status, headers, maxBytes);
      },
      onResponseData(controller, chunk) {
        if (!(takeBody ?? reply?.add)?.(chunk)) controller.abort(new Error('The rest of the reply is not wanted'));
      },
      onResponseEnd: () => end(),
      onResponseError: (_controller, error) => end(error),
    });
  });
