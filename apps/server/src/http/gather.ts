import type { onRequestHookHandler } from 'fastify';

/**
 * Holds each request until the event loop has read all that are ready, with no timer. They then go through each step
 * together, while its code is in the processor's cache.
 */
export function gatherRequests(): onRequestHookHandler {
  const held: (() => void)[] = [];

  function release() {
    for (const goOn of held.splice(0)) goOn();
  }

  return (_request, _reply, goOn) => {
    if (held.length === 0) setImmediate(release);
    held.push(goOn);
  };
}
