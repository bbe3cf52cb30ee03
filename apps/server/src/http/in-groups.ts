import type { onRequestHookHandler } from 'fastify';
import { GROWTH } from '../db/batcher.ts';

/**
 * Lets one group of requests go on in each turn of the event loop. They take each step together, while its code is in
 * the processor's cache, and the database works on one group while the next is read.
 */
export function inGroups(): onRequestHookHandler {
  const held: (() => void)[] = [];

  function release() {
    const group = held.splice(0, GROWTH.size);
    if (held.length > 0) setImmediate(release);
    for (const goOn of group) goOn();
  }

  return (_request, _reply, goOn) => {
    if (held.push(goOn) === 1) setImmediate(release);
  };
}
