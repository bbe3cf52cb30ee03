import { perTurn } from '../per-turn.ts';
import { isOutage } from './database.ts';

interface Waiting<Item, Result> {
  item: Item;
  key: unknown;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Few enough for one live notice to name all their users. */
const MAX_SIZE = 128;
/** Each batch has a cost of its own, so one that is smaller than this does better to wait and grow. */
const WORTH_OVERLAPPING = 20;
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
    if (!keyOf || underway === MAX_UNDERWAY || queue.length < WORTH_OVERLAPPING) return [];

    const free: typeof queue = [];
    const rest: typeof queue = [];
    for (const waiting of queue) (free.length < MAX_SIZE && !busyKeys.has(waiting.key) ? free : rest).push(waiting);
    if (free.length < WORTH_OVERLAPPING) return [];
    queue = rest;
    return free;
  }

  async function runBatches() {
    for (let batch = takeBatch(); batch.length > 0; batch = takeBatch()) {
      underway++;
      for (const { key } of batch) busyKeys.add(key);
      await settle(batch);
      for (const { key } of batch) busyKeys.delete(key);
      underway--;
    }
  }

  const runAtEndOfTurn = perTurn<void>(() => void runBatches());

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      queue.push({ item, key: keyOf?.(item), resolve, reject });
      // The database can start on these while the rest of this turn's items are on their way here.
      if (keyOf && queue.length % WORTH_OVERLAPPING === 0) void runBatches();
      runAtEndOfTurn();
    });
}
