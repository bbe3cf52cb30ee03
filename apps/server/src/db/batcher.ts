import { setImmediate as nextTurn } from 'node:timers/promises';
import { isOutage } from './database.ts';

interface Waiting<Item, Result> {
  item: Item;
  key: unknown;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Few enough for one live notice to name all their users. */
const MAX_SIZE = 128;
/** Each batch has a cost of its own, so it starts beside others only with this many for each of them. */
const WORTH_A_BATCH = 10;
/** A batch grows for as long as items keep coming, up to this. */
export const GROWTH = { size: 20, ms: 10 };
const MAX_UNDERWAY = 3;

/**
 * Group commit: whatever arrives while one call to `run` is under way shares the next, with no timer.
 * `run` gives a result or an error for each item, in order. If it throws, it must have changed nothing.
 * With `keyOf`, batches may overlap, but never two that hold the same key.
 */
export function createBatcher<Item, Result>(
  run: (items: Item[]) => Promise<(Result | Error)[]>,
  keyOf?: (item: Item) => unknown,
) {
  let queue: Waiting<Item, Result>[] = [];
  let underway = 0;
  let isGrowing = false;
  const busyKeys = new Set<unknown>();

  async function settle(batch: Waiting<Item, Result>[]) {
    try {
      const results = await run(batch.map(({ item }) => item));
      results.forEach((result, index) => {
        if (result instanceof Error) batch[index]?.reject(result);
        else batch[index]?.resolve(result);
      });
    } catch (error) {
      // Those queued behind an outage would each wait as long again, only to hear the same.
      if (isOutage(error)) for (const waiting of [...batch, ...queue.splice(0)]) waiting.reject(error);
      else if (batch.length === 1) batch[0]?.reject(error);
      else for (const suspect of batch) await settle([suspect]);
    }
  }

  function takeBatch() {
    if (underway === 0) return queue.splice(0, MAX_SIZE);
    if (!keyOf || underway === MAX_UNDERWAY || queue.length < underway * WORTH_A_BATCH) return [];

    const free: typeof queue = [];
    const rest: typeof queue = [];
    for (const waiting of queue) (free.length < MAX_SIZE && !busyKeys.has(waiting.key) ? free : rest).push(waiting);
    if (free.length < underway * WORTH_A_BATCH) return [];
    queue = rest;
    return free;
  }

  async function runBatch(batch: typeof queue) {
    underway++;
    for (const { key } of batch) busyKeys.add(key);
    await settle(batch);
    for (const { key } of batch) busyKeys.delete(key);
    underway--;
    if (!isGrowing) void startOnceGrown();
  }

  function start() {
    for (let batch = takeBatch(); batch.length > 0; batch = takeBatch()) void runBatch(batch);
  }

  async function startOnceGrown() {
    isGrowing = true;
    const end = performance.now() + GROWTH.ms;
    // A request that has arrived takes two turns of the event loop to get here.
    for (let calmTurns = 0; calmTurns < 2 && queue.length < GROWTH.size && performance.now() < end;) {
      const size = queue.length;
      await nextTurn();
      calmTurns = queue.length > size ? 0 : calmTurns + 1;
    }
    isGrowing = false;
    start();
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      queue.push({ item, key: keyOf?.(item), resolve, reject });
      if (queue.length % GROWTH.size === 0) start();
      else if (!isGrowing) void startOnceGrown();
    });
}
