import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../outside/clock.ts';

const REST_PER_WORK = 4;
/** Less is not worth a timer. */
const LEAST_WORK_MS = 2;
const LONGEST_REST = 2 * SECOND;

/** Between two immediates that are queued together, nothing runs but the first and the promises that it settles. */
function timeOf(start: () => void) {
  let startedAt = 0;
  setImmediate(() => {
    startedAt = performance.now();
    start();
  });
  return new Promise<number>((resolve) => setImmediate(() => resolve(performance.now() - startedAt)));
}

/**
 * Parsing a large body holds up every other request. So an uploader's are parsed one at a time, with rests that leave
 * it a fifth of the processor. These are real time, as that is what was used.
 */
export function createBodyPace() {
  const queues = new Map<string, Set<() => void>>();

  async function serve(uploaderId: string, queue: Set<() => void>) {
    queues.set(uploaderId, queue);
    for (const start of queue) {
      queue.delete(start);
      const work = await timeOf(start);
      if (work >= LEAST_WORK_MS) await sleep(Math.min(work * REST_PER_WORK, LONGEST_REST), undefined, { ref: false });
    }
    queues.delete(uploaderId);
  }

  return function awaitPace(uploaderId: string, signal: AbortSignal) {
    signal.throwIfAborted();
    const { promise, resolve, reject } = Promise.withResolvers<void>();
    const queue = (queues.get(uploaderId) ?? new Set()).add(resolve);
    signal.addEventListener('abort', () => {
      queue.delete(resolve);
      reject(signal.reason);
    });
    if (!queues.has(uploaderId)) void serve(uploaderId, queue);
    return promise;
  };
}
